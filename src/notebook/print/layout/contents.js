/** What each kind of printout says of an item. Only `answerTo` holds what is hidden until Reveal. */

import { hasRecordedAnswer, revealedLabelOf } from '../../items/answers';
import { leftCompleted } from '../../schedule/schedule';

/** @import { FontName } from '../a4' */
/** @import { Words } from '../printout' */
/** @import { Item } from '../../items/readItems' */
/** @import { SavedSide, SideKind } from '../../pages/sides' */
/** @import { Review } from '../../schedule/history' */

/** @typedef {{ text: string, font: FontName } | { side: SavedSide, isRevealed: boolean }} Content */

/** @type {(text: string, font?: FontName) => Content[]} */
export const textContent = (text, font = 'body') => (text ? [{ text, font }] : []);

/** @type {(item: Item, kind: SideKind, isRevealed: boolean) => Content[]} */
const images = ({ sides }, kind, isRevealed) =>
  sides.filter((side) => side.kind === kind).map((side) => ({ side, isRevealed }));

/** @type {(label: string, contents: Content[]) => Content[]} */
const withLabel = (label, contents) =>
  contents.length > 0 ? [...textContent(label, 'label'), ...contents] : [];

/** @type {(item: Item) => Content[]} */
export const questionOf = (item) => [
  ...textContent(item.questionText),
  ...images(item, 'question', false),
];

/**
 * The recorded answer, then the page as it was written, then the note.
 * @type {(item: Item, words: Words) => Content[]}
 */
export function answerTo(item, words) {
  const answer = [...textContent(item.answerText), ...images(item, 'answer', true)];
  const isCorrected = item.sides.some((side) => revealedLabelOf(side) === 'asCorrected');
  return [
    ...(hasRecordedAnswer(item)
      ? withLabel(words.answer, answer)
      : textContent(words.noAnswer, 'caption')),
    // Even a photo with nothing hidden may have the attempt on it.
    ...withLabel(isCorrected ? words.asCorrected : words.asWritten, images(item, 'question', true)),
    ...withLabel(words.note, textContent(item.note)),
  ];
}

/** @type {(reviews: Review[], words: Words) => Content[]} */
export function historyOf(reviews, words) {
  const lines = reviews.map((review, n) => words.review(review, leftCompleted(reviews, n)));
  return withLabel(words.history, textContent(lines.join('\n') || words.notReviewed, 'caption'));
}
