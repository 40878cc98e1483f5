import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Calls back now, when the callback changes, and each time that the app returns to the foreground.
 * @param {() => unknown} callback
 */
export function useForeground(callback) {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        callback();
      }
    });
    return () => subscription.remove();
  }, [callback]);
}
