import { planAt } from '../../notebook/subscription/plan';
import { useNotebook } from '../data/useNotebook';
import { useRead } from '../data/useRead';

/** The learner's subscription status, and what is left of the free limits. Undefined until read. */
export function usePlan() {
  const stored = useRead('readPlan');
  const { now } = useNotebook();
  return stored && planAt(stored, now());
}
