import { useState } from 'react';

/** @type {Set<string>} */
const NONE = new Set();

/**
 * In an Editor that was reached before Reveal, the masks and hidden strokes that the side came with
 * go on hiding until the learner asks. What is drawn since is no secret.
 * @param {import('../../notebook/pages/sides').Side} side
 * @param {boolean} hidesAnswer
 * @returns {Set<string>} Their ids.
 */
export function useCovered({ masks, strokes }, hidesAnswer) {
  const [ids] = useState(
    () => new Set([...masks, ...strokes.filter(({ isHidden }) => isHidden)].map(({ id }) => id)),
  );
  return hidesAnswer ? ids : NONE;
}
