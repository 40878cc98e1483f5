import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '../hooks/useTask';

/** @import { StoreOutcome } from '../../notebook/subscription/createSubscription' */

/** `useTask` for a question to the store. Its answer becomes `news`, or an `error`. */
export function useStoreTask() {
  const { t } = useTranslation();
  const task = useTask();
  const [outcome, setOutcome] = useState(/** @type {StoreOutcome | null} */ (null));
  // Another screen may ask the store something else.
  useFocusEffect(useCallback(() => () => setOutcome(null), []));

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
