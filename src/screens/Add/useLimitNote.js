import { useTranslation } from 'react-i18next';

import { usePlan } from '../../components/subscription/usePlan';
import { FREE, isNearLimit } from '../../notebook/subscription/plan';

/** What to say of the free limit before any work is put into a new item, if anything. */
export function useLimitNote() {
  const { t } = useTranslation();
  const plan = usePlan();
  if (!plan || plan.itemsLeft === null || !isNearLimit(plan.itemCount)) {
    return undefined;
  }
  return plan.itemsLeft > 0
    ? t('subscription.near', { count: plan.itemsLeft })
    : t('subscription.full', { limit: FREE.items });
}
