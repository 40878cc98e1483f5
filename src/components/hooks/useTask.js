import { useCallback, useRef, useState } from 'react';

import { describeError } from '../language/wording';

/**
 * Runs what a tap starts. A tap while it runs is ignored, and a failure becomes a message.
 */
export function useTask() {
  // A ref, because both halves of a double tap can arrive before the next render.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(/** @type {string | null} */ (null));

  const run = useCallback(async (/** @type {() => Promise<unknown>} */ work) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError(describeError(failure));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }, []);

  return { run, isBusy, error };
}
