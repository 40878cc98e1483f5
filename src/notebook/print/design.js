/** What the learner chooses for an exam paper, and its rules. */

import { LIMITS } from '../limits';
import { shuffle } from '../shuffle';
import { cleanText } from '../text/cleaning';
import { isLongerThan } from '../text/isLongerThan';

/** @import { Fault } from '../NotebookError' */

export const FORMATS = /** @type {const} */ (['pdf', 'odt']);
export const WORKING_SPACES = /** @type {const} */ (['none', 'some', 'plenty']);

export const MIME_TYPES = {
  pdf: 'application/pdf',
  odt: 'application/vnd.oasis.opendocument.text',
};

/** @typedef {(typeof FORMATS)[number]} Format */
/** @typedef {(typeof WORKING_SPACES)[number]} WorkingSpace */

/**
 * @typedef {object} Design
 * @property {string} title
 * @property {string[]} itemIds In the order of the questions.
 * @property {boolean} withAnswers
 * @property {WorkingSpace} workingSpace
 * @property {Format} format
 */

/** @type {(itemIds: string[]) => Design} */
export const newDesign = (itemIds) => ({
  title: '',
  itemIds,
  withAnswers: false,
  workingSpace: 'some',
  format: 'pdf',
});

/** @type {(paper: Design) => Design} */
export const designOf = ({ title, itemIds, withAnswers, workingSpace, format }) => ({
  title,
  itemIds,
  withAnswers,
  workingSpace,
  format,
});

/** @param {string} title */
export const cleanTitle = (title) => cleanText(title.replace(/[\n\v\f\r\x85\u2028\u2029]+/g, ' '));

/** @type {(title: string) => Fault | null} */
export const faultInTitle = (title) =>
  isLongerThan(cleanTitle(title), LIMITS.paperTitle)
    ? { code: 'title-too-long', details: { limit: LIMITS.paperTitle } }
    : null;

/** @type {(count: number, limit?: number) => Fault | null} */
export function faultInCount(count, limit = LIMITS.paperItems) {
  if (count > limit) {
    return { code: 'too-many-to-print', details: { limit } };
  }
  return count === 0 ? { code: 'nothing-to-print' } : null;
}

/** @param {{ subject: string }[]} items */
export const subjectsOf = (items) => [...new Set(items.map(({ subject }) => subject))];

/** @type {(ids: string[], id: string, index: number) => string[]} */
export function moveTo(ids, id, index) {
  const others = ids.filter((other) => other !== id);
  return [...others.slice(0, index), id, ...others.slice(index)];
}

/**
 * Any other order, each as likely: a shuffle that changed nothing would look broken.
 * @param {string[]} ids
 * @returns {string[]}
 */
export function shuffleOrder(ids) {
  const order = shuffle(ids, Math.random);
  return ids.length > 1 && order.every((id, n) => id === ids[n]) ? shuffleOrder(ids) : order;
}
