import { useCallback, useEffect, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { logUnexpected } from '../../notebook/NotebookError';

/**
 * Both are missing while the store is being asked.
 * @typedef {{ offer?: import('../../notebook/subscription/billing').Offer, trouble?: 'notSold' | 'unreachable' }} Answer
 */

/** What the store sells. Asking also finds a subscription that the account has already. */
export function useOffer() {
  const { readOffer, checkSubscription } = useNotebook();
  const [answer, setAnswer] = useState(/** @type {Answer} */ ({}));

  const ask = useCallback(() => {
    setAnswer({});
    checkSubscription().catch(logUnexpected);
    readOffer().then(
      (offer) => setAnswer(offer ? { offer } : { trouble: 'notSold' }),
      () => setAnswer({ trouble: 'unreachable' }),
    );
  }, [readOffer, checkSubscription]);
  useEffect(ask, [ask]);

  return { ...answer, retry: ask };
}
