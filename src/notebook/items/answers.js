/** What was written on the page is mostly the mistake, so it is kept apart from the recorded answer. */

import { hasHiddenStrokes, hidesAnything } from '../pages/hidden';

/** @import { Side } from '../pages/sides' */
/** @typedef {{ answerText: string, sides: Side[] }} Answered An item, or a draft of one. */

/** @param {Answered} item */
export const hasAnswerSection = ({ answerText, sides }) =>
  answerText !== '' || sides.some(({ kind }) => kind === 'answer');

/**
 * Whether the learner has recorded the right answer: as text, as an image, or as corrections with
 * the pen that are hidden until Reveal.
 * @param {Answered} item
 */
export const hasRecordedAnswer = (item) =>
  hasAnswerSection(item) || item.sides.some(hasHiddenStrokes);

/**
 * What to call an image after Reveal. Null for an answer, and where Reveal shows nothing new.
 * @param {Side} side
 * @returns {'asWritten' | 'asCorrected' | null}
 */
export function revealedLabelOf(side) {
  if (side.kind === 'answer' || !hidesAnything(side)) {
    return null;
  }
  return hasHiddenStrokes(side) ? 'asCorrected' : 'asWritten';
}
