/**
 * A file cannot join a transaction, so `looseFiles` lists each file that no item owns: from before
 * it is written until the transaction that saves it, and from the transaction that drops it until
 * it is removed. Clearing up reads this list and never the folder. It costs nothing in a large
 * notebook, and it cannot delete a photo that the database has never heard of.
 */

/** @import { Sql } from '../ports' */

/**
 * @param {Sql} sql
 * @param {string[]} paths
 */
export function markLoose(sql, paths) {
  return sql('INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);
}

/**
 * Takes files off the list, because an item owns them now or because they are gone.
 * @param {Sql} sql
 * @param {string[]} paths
 */
export function unmarkLoose(sql, paths) {
  return sql('DELETE FROM looseFiles WHERE path IN (SELECT value FROM json_each(?))', [
    JSON.stringify(paths),
  ]);
}

/**
 * @param {Sql} sql
 * @returns {Promise<string[]>}
 */
export async function readLooseFiles(sql) {
  return (await sql('SELECT path FROM looseFiles')).map((row) => row.path);
}
