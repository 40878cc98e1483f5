import { BackHandler } from 'react-native';

/**
 * Listens to the system's Back. The latest listener is asked first.
 * @param {() => boolean} listener True if it went back. If none does, the app is left.
 * @returns {() => void} Stops listening.
 */
export function onBackButton(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
