/** One pass over a list of items. Review, practice and marking differ only by `MODES`. */

import { MISSED_UP_TO } from '../schedule/schedule';
import { shuffle } from '../shuffle';

/** @import { Rating } from './reviews' */
/** @import { Stars } from '../schedule/schedule' */

export const MODES = {
  review: { isRecorded: true, isShuffled: false, showsAnswers: false },
  practice: { isRecorded: false, isShuffled: true, showsAnswers: false },
  marking: { isRecorded: true, isShuffled: false, showsAnswers: true },
};

/** @typedef {keyof typeof MODES} Mode */

/**
 * What became of an item. A skip has no stars, and practice has no rating to take back.
 * @typedef {{ itemId: string, stars?: Stars, rating?: Rating }} Outcome
 */

/**
 * The place in the list and whether it is revealed are one value, so the next item cannot arrive
 * uncovered.
 * @typedef {object} Session
 * @property {Mode} mode
 * @property {string[]} itemIds
 * @property {Outcome[]} outcomes One for each item before the current one.
 * @property {boolean} isRevealed
 * @property {boolean} canUndo
 */

/**
 * Hides the answer again, in the modes that hide it.
 * @template {{ mode: Mode }} T
 * @param {T} session
 */
export const coverAnswer = (session) => ({
  ...session,
  isRevealed: MODES[session.mode].showsAnswers,
});

/**
 * @param {Mode} mode
 * @param {string[]} ids
 * @param {() => number} random From 0 up to 1.
 * @returns {Session}
 */
export function startSession(mode, ids, random) {
  const itemIds = MODES[mode].isShuffled ? shuffle(ids, random) : ids;
  return coverAnswer({ mode, itemIds, outcomes: [], canUndo: false });
}

/**
 * The current item, which is undefined at the end, and those on either side of it.
 * @param {Session} session
 * @returns {Record<'previous' | 'current' | 'next', string | undefined>}
 */
export const placeOf = ({ itemIds, outcomes: { length }, canUndo }) => ({
  previous: canUndo ? itemIds[length - 1] : undefined,
  current: itemIds[length],
  next: itemIds[length + 1],
});

/** @param {Session} session */
export const nearbyIds = (session) => Object.values(placeOf(session)).flatMap((id) => id ?? []);

/** @type {(session: Session, outcome: Outcome) => Session} */
export const addOutcome = (session, outcome) =>
  coverAnswer({ ...session, outcomes: [...session.outcomes, outcome], canUndo: true });

/** @type {(session: Session) => Session} */
export const undoOutcome = (session) =>
  coverAnswer({ ...session, outcomes: session.outcomes.slice(0, -1), canUndo: false });

/**
 * Leaves out items that turn out to have been deleted, with what became of them.
 * @type {(session: Session, itemIds: string[]) => Session}
 */
export function withoutItems(session, itemIds) {
  const deleted = new Set(itemIds);
  const { previous = '', current = '' } = placeOf(session);
  return {
    ...(deleted.has(current) ? coverAnswer(session) : session),
    itemIds: session.itemIds.filter((id) => !deleted.has(id)),
    outcomes: session.outcomes.filter(({ itemId }) => !deleted.has(itemId)),
    canUndo: session.canUndo && !deleted.has(previous),
  };
}

/**
 * Goes on with the items that were skipped. The ratings so far stay in the summary.
 * @type {(session: Session) => Session}
 */
export function returnToSkipped(session) {
  const rated = session.outcomes.filter(({ stars }) => stars);
  const skipped = session.outcomes.filter(({ stars }) => !stars);
  const itemIds = [...rated, ...skipped].map(({ itemId }) => itemId);
  return coverAnswer({ ...session, itemIds, outcomes: rated, canUndo: false });
}

/** @param {Session} session */
export function summaryOf({ outcomes }) {
  const ratings = outcomes.flatMap(({ stars }) => stars ?? []);
  /** @type {(outcome: Outcome) => boolean} */
  const completes = ({ rating }) =>
    rating?.before.state === 'active' && rating.after.state === 'completed';
  return {
    ratings,
    skipped: outcomes.length - ratings.length,
    completed: outcomes.filter(completes).length,
    /** The stars that each missed item got here, which in practice are stored nowhere. */
    missed: new Map(
      outcomes.flatMap(({ itemId, stars }) =>
        stars && stars <= MISSED_UP_TO ? [/** @type {const} */ ([itemId, stars])] : [],
      ),
    ),
  };
}
