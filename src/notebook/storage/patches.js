/**
 * What the model made of each tile of a draft's photos. The draft's brush strokes paint with these,
 * so they outlast a kill, and they go when the draft lets go of the photo.
 */

import { insert, LIST, list } from './statements';

/** @import { Tile } from '../erasing/tiles' */
/** @import { Sql } from '../ports' */

/**
 * A photo as the model was shown it. What it made of one that was sideways is no use once it is upright.
 * @typedef {{ originalPath: string, turns: number }} ShownPhoto
 */

const OF_PHOTO = 'FROM patches WHERE originalPath = ? AND turns = ?';

/**
 * The tiles that need not be run again.
 * @type {(sql: Sql, photo: ShownPhoto) => Promise<Tile[]>}
 */
export const readTilesDone = (sql, { originalPath, turns }) =>
  sql(`SELECT x, y, edge ${OF_PHOTO}`, [originalPath, turns]);

/**
 * The tiles that had handwriting, each with the picture that paints it out.
 * @type {(sql: Sql, photo: ShownPhoto) => Promise<(Tile & { png: ArrayBuffer })[]>}
 */
export const readPatches = (sql, { originalPath, turns }) =>
  sql(`SELECT x, y, edge, png ${OF_PHOTO} AND png IS NOT NULL`, [originalPath, turns]);

/** @type {(sql: Sql, photo: ShownPhoto, tile: Tile, png: Uint8Array | null) => Promise<void>} */
export const writePatch = (sql, { originalPath, turns }, tile, png) =>
  insert(sql, 'patches', [{ originalPath, turns, ...tile, png }], 'ON CONFLICT DO NOTHING');

/**
 * @param {Sql} sql
 * @returns {Promise<string[]>}
 */
export async function readPatchedPhotos(sql) {
  return (await sql('SELECT DISTINCT originalPath FROM patches')).map((row) => row.originalPath);
}

/** @type {(sql: Sql, originalPaths: string[]) => Promise<unknown>} */
export const dropPatches = (sql, originalPaths) =>
  sql(`DELETE FROM patches WHERE originalPath IN ${LIST}`, [list(originalPaths)]);
