/** expo-keep-awake: the screen stays on while any tag is held. */

import { phone } from '../phone';

export const screenLock = { tags: new Set(), reset: () => screenLock.tags.clear() };

export const activateKeepAwakeAsync = (tag) => phone.call(() => screenLock.tags.add(tag));
export const deactivateKeepAwake = (tag) => phone.call(() => screenLock.tags.delete(tag));
