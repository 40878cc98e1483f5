import { usePlan } from './usePlan';

/** Whether the free limit would stop a new item from being saved. */
export const useIsFull = () => usePlan()?.itemsLeft === 0;
