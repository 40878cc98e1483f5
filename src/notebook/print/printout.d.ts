/** What is printed, before it is laid on pages. Both writers start from it. Lengths are in points. */

import type { Design } from './design';
import type { FontName } from './a4';
import type { Line } from './text/createTypesetter';
import type { Day } from '../days';
import type { Size, UnitRect } from '../geometry/geometry';
import type { SavedSide } from '../pages/sides';
import type { Review } from '../review/reviews';

/** The printed words that the learner has not typed, in their language. */
export type Words = {
  language: string;
  name: string;
  date: string;
  answerKey: string;
  /** In the name of a paper's file. */
  withAnswers: string;
  answer: string;
  note: string;
  noAnswer: string;
  asWritten: string;
  asCorrected: string;
  history: string;
  notReviewed: string;
  imageUnavailable: string;
  questionImage: (number: number) => string;
  answerImage: (number: number) => string;
  day: (day: Day) => string;
  review: (review: Review, leftCompleted: boolean) => string;
  /** The title of a list, or of a paper that was given none. */
  title: (kind: ListKind | 'paper', subjects: string[]) => string;
};

export type ListKind = 'questions' | 'answers' | 'history';

/** What to print: a list from Export PDF, or an exam paper. */
export type Order =
  { kind: ListKind; itemIds: string[] } | ({ kind: 'paper'; numbers: number[] } & Design);

export type Picture = Size & {
  side: SavedSide;
  /** In framed space. Less than the whole only for an image that is split over pages. */
  part: UnitRect;
  isRevealed: boolean;
  description: string;
};

/** Each has the gap above it, and its own height. */
export type Block = { gap: number; height: number } & (
  | { type: 'text'; text: string; font: FontName; lines: Line[] }
  | { type: 'picture'; picture: Picture }
  | { type: 'ruledLine' }
  | { type: 'nameLine' }
);

export type Entry = { number: number; subject: string; blocks: Block[] };

export type Section = { opening: Block[]; entries: Entry[]; startsPage: boolean };

export type Printout = {
  title: string;
  day: Day;
  words: Words;
  /** The items that are in it, in order, and the number of each. */
  itemIds: string[];
  numbers: number[];
  /** From the margin to a question, which leaves room for its number. */
  indent: number;
  sections: Section[];
};
