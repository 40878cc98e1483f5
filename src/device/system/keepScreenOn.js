import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lastTag = 0;

/**
 * Stops the device from locking by itself. A browser may refuse, and Android does so while it has
 * no activity; the work then goes on as it would have.
 * @returns {() => void} Lets it lock again.
 */
export function keepScreenOn() {
  const tag = `work ${++lastTag}`;
  const activation = activateKeepAwakeAsync(tag);
  activation.catch(() => {});
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
