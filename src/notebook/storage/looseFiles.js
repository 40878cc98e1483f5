/**
 * A file cannot join a transaction, so `looseFiles` lists each file that no row names: from before
 * it is written until the transaction that saves it, and from the transaction that drops its last
 * user until it is removed. Clearing up reads this list and never the folder. It costs nothing in a
 * large notebook, and it cannot delete a photo that the database has never heard of.
 */

import { LIST, list } from './statements';

/** @import { Sql } from '../ports' */

/** The columns that name a side's files, by table. Any number of rows may name the same one. */
export const FILE_COLUMNS = {
  pages: ['originalPath', 'erasedPath'],
  sides: ['editedPath', 'thumbnailPath', 'writtenPath'],
};

/**
 * Lists those of the files that no row names.
 * @param {Sql} sql
 * @param {string[]} paths
 */
export function markLoose(sql, paths) {
  const tables = Object.entries({ ...FILE_COLUMNS, deletedFiles: ['path'] });
  const unnamed = tables.flatMap(([table, columns]) =>
    columns.map((column) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${column} = value)`),
  );
  return sql(
    `INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?) WHERE ${unnamed.join(' AND ')}`,
    [list(paths)],
  );
}

/**
 * Takes files off the list, because a row names them now or because they are gone.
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
