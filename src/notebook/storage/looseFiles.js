/**
 * A file cannot join a transaction, so `looseFiles` lists each file that no side names: from before
 * it is written until the transaction that saves it, and from the transaction that drops its last
 * user until it is removed. Clearing up reads this list and never the folder. It costs nothing in a
 * large notebook, and it cannot delete a photo that the database has never heard of.
 */

import { LIST, list } from './statements';

/** @import { Sql } from '../ports' */

/** The columns of `sides` that name a file. Any number of sides may name the same one. */
export const FILE_COLUMNS = /** @type {const} */ ([
  'originalPath',
  'editedPath',
  'thumbnailPath',
  'erasedPath',
  'writtenPath',
]);

/**
 * Lists those of the files that no side names.
 * @param {Sql} sql
 * @param {string[]} paths
 */
export function markLoose(sql, paths) {
  const unnamed = FILE_COLUMNS.map(
    (column) => `NOT EXISTS (SELECT 1 FROM sides WHERE ${column} = value)`,
  );
  return sql(
    `INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?) WHERE ${unnamed.join(' AND ')}`,
    [list(paths)],
  );
}

/**
 * Takes files off the list, because a side names them now or because they are gone.
 * @param {Sql} sql
 * @param {string[]} paths
 */
export function unmarkLoose(sql, paths) {
  return sql(`DELETE FROM looseFiles WHERE path IN ${LIST}`, [list(paths)]);
}

/**
 * @param {Sql} sql
 * @returns {Promise<string[]>}
 */
export async function readLooseFiles(sql) {
  return (await sql('SELECT path FROM looseFiles')).map((row) => row.path);
}
