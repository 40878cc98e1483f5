import { storageFull } from './storageFull';

/**
 * Reduces an op-sqlite connection to one function. Its `transaction` is left unused: it commits on
 * the JavaScript thread, and lets a plain `execute` land inside.
 *
 * @param {import('@op-engineering/op-sqlite').DB} db
 * @returns {import('../notebook/ports').Sql}
 */
export function toSql(db) {
  return async (statement, params) => {
    try {
      return (await db.execute(statement, params)).rows;
    } catch (error) {
      throw String(error).includes('disk is full') ? storageFull(error) : error;
    }
  };
}
