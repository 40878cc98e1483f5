import { newStorageFullError } from './storageErrors';

/** @param {unknown} error op-sqlite passes on SQLite's message, without its code. */
function withCode(error) {
  if (/disk is full/.test(String(error))) {
    return newStorageFullError(error);
  }
  return /disk image is malformed|malformed database|not a database/.test(String(error))
    ? Object.assign(new Error(String(error), { cause: error }), { code: 'database-damaged' })
    : error;
}

/**
 * Reduces an op-sqlite connection to one function. Its `transaction` is left unused: it commits on
 * the JavaScript thread, and lets a plain `execute` land inside.
 *
 * @param {Promise<import('@op-engineering/op-sqlite').DB>} opening
 * @returns {Promise<import('../../notebook/ports').Sql & { close: () => Promise<void> }>}
 */
export async function toSql(opening) {
  const db = await opening.catch((error) => Promise.reject(withCode(error)));

  /** @type {import('../../notebook/ports').Sql} */
  async function sql(statement, params) {
    try {
      return (await db.execute(statement, params)).rows;
    } catch (error) {
      throw withCode(error);
    }
  }
  return Object.assign(sql, { close: () => db.closeAsync() });
}
