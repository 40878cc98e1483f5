import { useCallback } from 'react';

import { useNotebook } from '../components/data/useNotebook';
import { useForeground } from '../components/hooks/useForeground';
import { logUnexpected } from '../notebook/NotebookError';

// By then the first screen is drawn, and loading the store's library holds nothing up.
const DELAY_MS = 1500;

/** Asks the store shortly after each start and each return to the app. */
export function useFreshSubscription() {
  const { keepSubscriptionFresh } = useNotebook();
  useForeground(
    useCallback(
      () => setTimeout(() => keepSubscriptionFresh().catch(logUnexpected), DELAY_MS),
      [keepSubscriptionFresh],
    ),
  );
}
