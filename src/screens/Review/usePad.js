import { useState } from 'react';

/** @typedef {ReturnType<typeof usePad>} Pad */

/**
 * Whether the scratch pad shows. It takes whatever room an item leaves, until the learner opens or
 * closes it, and that choice holds for the session.
 */
export function usePad() {
  const [choice, setChoice] = useState(/** @type {'open' | 'closed' | null} */ (null));
  const [hasRoom, setHasRoom] = useState(false);
  const isOpen = choice ? choice === 'open' : hasRoom;
  return { choice, isOpen, setHasRoom, toggle: () => setChoice(isOpen ? 'closed' : 'open') };
}
