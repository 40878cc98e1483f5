import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { faultOf } from '../../notebook/NotebookError';
import { useLatest } from '../hooks/useLatest';

/** @type {Partial<Record<string, 'items' | 'paper'>>} */
const LIMITS = { 'item-limit': 'items', 'paper-limit': 'paper' };

/**
 * Gives a handler for a rejection, which opens the paywall if a free limit was the cause.
 * @param {() => unknown} retry Called on the return, with or without a subscription. It should let
 *   the limit's error show, if that still holds.
 */
export function usePaywall(retry) {
  const navigation = useNavigation();
  const latestRetry = useLatest(retry);
  const isBlocked = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isBlocked.current) {
        isBlocked.current = false;
        latestRetry.current();
      }
    }, [latestRetry]),
  );

  return (/** @type {unknown} */ error) => {
    const limit = LIMITS[faultOf(error)?.code ?? ''];
    if (!limit) {
      throw error;
    }
    isBlocked.current = true;
    navigation.navigate('Paywall', { limit });
  };
}
