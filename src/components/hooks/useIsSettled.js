import { startTransition, useEffect, useState } from 'react';

const SETTLE_MS = 120;

/**
 * False for a moment after `topic` changes. What is only made ready for later waits for it, so as
 * not to slow what has just been asked for.
 * @param {unknown} topic
 */
export function useIsSettled(topic) {
  const [settled, setSettled] = useState(/** @type {{ topic: unknown } | null} */ (null));
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled({ topic })), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [topic]);
  return settled !== null && settled.topic === topic;
}
