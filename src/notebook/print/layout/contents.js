/** What each kind of printout says of an item. Only `answerTo` holds what is hidden until Reveal. */

import { hasRecordedAnswer, revealedLabelOf } from '../../items/answers';
import { leftCompleted } from '../../review/schedule';

/** @import { FontName } from '../page' */
/** @import { Words } from '../printout' */
/** @import { Item } from '../../items/readItems' */
/** @import { SavedSide, SideKind } from '../../items/sides' */
/** @import { Review } from '../../review/reviews' */

/** @typedef {{ text: string, font: FontName } | { side: SavedSide, isRevealed: boolean }} Content */

/** @type {(text: string, font?: FontName) => Content[]} */
export const written = (text, font = 'body') => (text ? [{ text, font }] : []);

/** @type {(item: Item, kind: SideKind, isRevealed: boolean) => Content[]} */
const images = ({ sides }, kind, isRevealed) =>
  sides.filter((side) => side.kind === kind).map((side) => ({ side, isRevealed }));

/** @type {(label: string, contents: Content[]) => Content[]} */
const labelled = (label, contents) =>
  contents.length > 0 ? [...written(label, 'label'), ...contents] : [];

/** @type {(item: Item) => Content[]} */
export const questionOf = (item) => [
  ...written(item.questionText),
  ...images(item, 'question', false),
];

/**
 * The recorded answer, then the page as it was written, then the note.
 * @type {(item: Item, words: Words) => Content[]}
 */
export function answerTo(item, words) {
  const answer = [...written(item.answerText), ...images(item, 'answer', true)];
  const isCorrected = item.sides.some((side) => revealedLabelOf(side) === 'asCorrected');
  return [
    ...(hasRecordedAnswer(item)
      ? labelled(words.answer, answer)
      : written(words.noAnswer, 'caption')),
    // Even a photo with nothing hidden may have the attempt on it.
    ...labelled(isCorrected ? words.asCorrected : words.asWritten, images(item, 'question', true)),
    ...labelled(words.note, written(item.note)),
  ];
}

/** @type {(reviews: Review[], words: Words) => Content[]} */
export function historyOf(reviews, words) {
  const lines = reviews.map((review, n) => words.review(review, leftCompleted(reviews, n)));
  return labelled(words.history, written(lines.join('\n') || words.notReviewed, 'caption'));
}
