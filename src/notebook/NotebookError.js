/**
 * What can go wrong that is no bug. The interface has a sentence for each. Adapters give
 * theirs as the `code` of an ordinary error.
 */
const CODES = /** @type {const} */ ([
  'storage-full',
  'database-damaged',
  'database-missing',
  'database-newer',
  'draft-waiting',
  'item-deleted',
  'item-inactive',
  'undo-too-late',
  'question-required',
  'subject-required',
  'too-long',
  'reason-too-long',
  'tag-too-long',
  'too-many-reasons',
  'too-many-tags',
  'not-an-image',
  'image-unreadable',
  'image-too-heavy',
  'image-too-large',
  'original-lost',
  'eraser-unavailable',
  'item-limit',
  'paper-limit',
  'title-too-long',
  'nothing-to-print',
  'too-many-to-print',
  'name-required',
  'name-exists',
  'one-tag-only',
  'subject-in-use',
  'cancelled',
  'archive-not-zip',
  'archive-cut-short',
  'archive-damaged',
  'archive-locked',
  'archive-compression',
  'archive-foreign',
  'archive-several',
  'archive-newer',
  'archive-unreadable-manifest',
  'archive-bad-value',
  'archive-missing-image',
  'archive-bad-image',
  'archive-unsafe-path',
  'archive-too-many',
  'archive-too-large',
  'archive-entry-too-large',
  'archive-no-room',
  'archive-nested',
  'archive-repeated-id',
  'archive-one-part',
  'archive-parts-lost',
  'folder-unreachable',
  'folder-full',
  'folder-empty',
]);

/** @typedef {(typeof CODES)[number]} FaultCode */
/** @typedef {{ code: FaultCode, details?: Record<string, string | number> }} Fault */

/** A refusal that the learner can act on. */
export class NotebookError extends Error {
  name = 'NotebookError';

  /**
   * @param {FaultCode} code
   * @param {Fault['details']} [details] What its sentence needs, such as a limit.
   */
  constructor(code, details) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

/**
 * @param {any} error
 * @returns {Fault | null} Null for what is unexpected.
 */
export const faultOf = (error) => (CODES.includes(error?.code) ? error : null);

/** @param {unknown} error */
export const isStorageFull = (error) => faultOf(error)?.code === 'storage-full';

/**
 * @template T
 * @param {Promise<T>} read
 * @returns {Promise<T | null>} Null if it meets a damaged part of the database.
 */
export const unlessDamaged = (read) =>
  read.catch((error) =>
    faultOf(error)?.code === 'database-damaged' ? null : Promise.reject(error),
  );

/** @param {unknown} error */
export function logUnexpected(error) {
  if (!faultOf(error)) {
    console.error(error);
  }
}
