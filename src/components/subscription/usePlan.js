import { planAt } from '../../notebook/subscription/plan';
import { useNotebook } from '../data/useNotebook';
import { useRead } from '../data/useRead';

/** The learner's subscription status, and what is left of the free limits. */
export const usePlan = () => planAt(useRead('readPlan'), useNotebook().now());
