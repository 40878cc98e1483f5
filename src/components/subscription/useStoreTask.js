import { useTranslation } from 'react-i18next';

import { useMessage } from '../hooks/useMessage';
import { useTask } from '../hooks/useTask';

/** @import { StoreOutcome } from '../../notebook/subscription/createSubscription' */

/** `useTask` for a question to the store. Its answer becomes `news`, or an `error`. */
export function useStoreTask() {
  const { t } = useTranslation();
  const task = useTask();
  /** @type {ReturnType<typeof useMessage<StoreOutcome>>} */
  const [outcome, setOutcome] = useMessage();

  /** @returns {{ news?: string, error?: string }} */
  function describe() {
    switch (outcome?.type) {
      case 'subscribed':
      case 'pending':
        return { news: t(`subscription.outcomes.${outcome.type}`) };
      case 'none':
      case 'ownedElsewhere':
      case 'unreachable':
        return { error: t(`subscription.outcomes.${outcome.type}`) };
      case 'refused':
        return { error: t('subscription.outcomes.refused', { message: outcome.message }) };
      default:
        return {};
    }
  }
  const { news, error } = describe();

  return {
    isBusy: task.isBusy,
    news,
    error: task.error ?? error,

    /** @param {() => Promise<StoreOutcome | void>} ask */
    run: (ask) =>
      task.run(async () => {
        setOutcome(null);
        setOutcome((await ask()) ?? null);
      }),
  };
}
