import { NavigationContext } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { use, useCallback, useEffect, useState } from 'react';

// Long enough to read two lines.
const BRIEF_MS = 8000;

/**
 * A message that does not outlive its moment. It goes when its screen is left, and when what it is
 * about changes.
 * @template T
 * @param {unknown} [about]
 * @param {{ isBrief?: boolean }} [options] A brief one also goes by itself.
 * @returns {[message: T | null, show: (message: T | null) => void]}
 */
export function useMessage(about, { isBrief = false } = {}) {
  const navigation = use(NavigationContext);
  const [shown, setShown] = useState(/** @type {{ message: T, about?: unknown } | null} */ (null));
  const show = useCallback(
    (/** @type {T | null} */ message) => setShown(message === null ? null : { message }),
    [],
  );

  // Taken from its first render, since the tap that shows it may also change what it is about.
  if (shown && !('about' in shown)) {
    setShown({ ...shown, about });
  } else if (shown && !dequal(shown.about, about)) {
    setShown(null);
  }

  useEffect(() => {
    if (shown) {
      const clear = () => setShown(null);
      const timer = isBrief ? setTimeout(clear, BRIEF_MS) : undefined;
      const stopListening = navigation?.addListener('blur', clear);
      return () => {
        clearTimeout(timer);
        stopListening?.();
      };
    }
  }, [shown, isBrief, navigation]);

  return [shown?.message ?? null, show];
}
