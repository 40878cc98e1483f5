import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useLatest } from '../hooks/useLatest';

/**
 * Covers a revealed answer again when the calling screen is left.
 * @param {() => void} cover
 * @returns {() => void} Skips that once, for a learner who leaves to add to what they have revealed.
 */
export function useCoverOnLeaving(cover) {
  const latest = useLatest(cover);
  const staysRevealed = useRef(false);
  useFocusEffect(
    useCallback(() => {
      staysRevealed.current = false;
      return () => staysRevealed.current || latest.current();
    }, [latest]),
  );
  return useCallback(() => {
    staysRevealed.current = true;
  }, []);
}
