import { createQueue } from './createQueue';

/** @import { Sql } from '../ports' */
/** @typedef {ReturnType<typeof createDatabase>} Database */

/**
 * The only way to the connection. Reads wait in the same queue as writes, so none can land inside
 * a transaction and see rows that are later rolled back.
 *
 * @param {Sql} sql
 */
export function createDatabase(sql) {
  const enqueue = createQueue();

  return {
    /**
     * @template T
     * @param {(sql: Sql) => Promise<T>} work
     */
    read: (work) => enqueue(() => work(sql)),

    /**
     * Runs `work` in a transaction: all of it is kept, or none.
     * @template T
     * @param {(sql: Sql) => Promise<T>} work
     */
    write: (work) =>
      enqueue(async () => {
        try {
          await sql('BEGIN IMMEDIATE');
          const result = await work(sql);
          await sql('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and ROLLBACK's error would hide the cause.
          await sql('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}

/**
 * Table and column names come from the code. Only the values are the learner's, and they are bound.
 *
 * @param {Sql} sql
 * @param {string} table
 * @param {Record<string, string | number | null>} row
 */
export function insert(sql, table, row) {
  const columns = Object.keys(row);
  return sql(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(row),
  );
}

/**
 * @param {Sql} sql
 * @param {string} table
 * @param {string} id
 * @param {Record<string, string | number | null>} changes
 */
export function update(sql, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return sql(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}
