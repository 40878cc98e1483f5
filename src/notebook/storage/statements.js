/** Table and column names come from the code. Only the values are the learner's, and they are bound. */

/** @import { Sql, SqlValue } from '../ports' */
/** @typedef {Record<string, SqlValue>} TableRow */

// Well under SQLite's 32,766, which keeps each statement quick to compile.
const VALUES_PER_STATEMENT = 4000;

/** A list of any length as one parameter: `id IN ${LIST}`, bound to `list(ids)`. */
export const LIST = '(SELECT value FROM json_each(?))';

/** @param {unknown[]} values */
export const list = (values) => JSON.stringify(values);

/**
 * @template T
 * @param {T[]} all
 * @param {number} size
 */
export const batchesOf = (all, size) =>
  Array.from({ length: Math.ceil(all.length / size) }, (_, n) =>
    all.slice(n * size, (n + 1) * size),
  );

/**
 * Every property of a row is a column, so one that the table lacks is an error, never dropped.
 * @param {Sql} sql
 * @param {string} table
 * @param {TableRow[]} rows
 * @param {string} [onConflict]
 */
export async function insert(sql, table, rows, onConflict = '') {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const slots = `(${columns.map(() => '?').join(', ')})`;
  for (const batch of batchesOf(rows, Math.floor(VALUES_PER_STATEMENT / columns.length))) {
    await sql(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => slots).join(', ')} ${onConflict}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/**
 * Adds rows, and rewrites those that exist.
 * @param {Sql} sql
 * @param {string} table
 * @param {TableRow[]} rows Which all have the same columns.
 * @param {string[]} [fixed] The columns that never change. The first is the one to find a row by.
 */
export function upsert(sql, table, rows, fixed = ['id']) {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => !fixed.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return insert(sql, table, rows, `ON CONFLICT (${fixed[0]}) DO UPDATE SET ${assignments}`);
}

/**
 * @param {Sql} sql
 * @param {string} table
 * @param {string} id
 * @param {TableRow} changes
 */
export function update(sql, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return sql(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

/**
 * Groups rows by a column, in their order, and leaves that column out of them.
 * @param {any[]} rows
 * @param {string} column
 * @returns {(key: string | number) => any[]}
 */
export function groupedBy(rows, column) {
  const groups = new Map();
  for (const { [column]: key, ...row } of rows) {
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(row);
  }
  return (key) => groups.get(key) ?? [];
}
