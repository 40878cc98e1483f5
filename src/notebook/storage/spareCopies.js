/**
 * The file libraries cannot flush a file to the medium, and SQLite does flush. So a new original is
 * also kept in the database until the system has surely written it, in case the power fails first.
 * Edited images and thumbnails need no copy: they are made again from the original.
 */

import { openWholeJpeg } from './jpegFiles';
import { insert, LIST, list } from './statements';

/** @import { Database } from './database' */
/** @import { Files, Sql } from '../ports' */

// Android and iOS write a file out within about 30 seconds.
const KEPT_MS = 90_000;

/**
 * @param {Sql} sql
 * @param {string} path
 * @param {Uint8Array} bytes
 * @param {number} now
 */
export const keepSpareCopy = (sql, path, bytes, now) =>
  insert(sql, 'spareCopies', [{ path, writtenAt: now, bytes }]);

/**
 * The files whose copies have served their time.
 * @param {Sql} sql
 * @param {number} now
 * @returns {Promise<string[]>}
 */
export async function readSettledFiles(sql, now) {
  const rows = await sql('SELECT path FROM spareCopies WHERE abs(? - writtenAt) > ?', [
    now,
    KEPT_MS,
  ]);
  return rows.map((row) => row.path);
}

/**
 * @param {Sql} sql
 * @param {string[]} paths
 */
export const dropSpareCopies = (sql, paths) =>
  sql(`DELETE FROM spareCopies WHERE path IN ${LIST}`, [list(paths)]);

/**
 * Writes again each file that did not reach the medium whole.
 * @param {Database} db
 * @param {Files} files
 * @param {number} now
 */
export async function restoreSpareCopies(db, files, now) {
  for (const { path } of await db.read((sql) => sql('SELECT path FROM spareCopies'))) {
    const file = await openWholeJpeg(files, path);
    file?.release();
    if (!file) {
      const [{ bytes }] = await db.write((tx) =>
        tx('UPDATE spareCopies SET writtenAt = ? WHERE path = ? RETURNING bytes', [now, path]),
      );
      await files.write(path, new Uint8Array(bytes));
    }
  }
}
