/**
 * What the model made of each tile of a draft's photos. The draft's brush strokes paint with these,
 * so they outlast a kill, and they go when the draft lets go of the photo.
 */

import { insert, LIST, list } from './statements';

/** @import { Tile } from '../erasing/tiles' */
/** @import { Sql } from '../ports' */

/**
 * The tiles that need not be run again.
 * @type {(sql: Sql, originalPath: string) => Promise<Tile[]>}
 */
export const readTilesDone = (sql, originalPath) =>
  sql('SELECT x, y, edge FROM patches WHERE originalPath = ?', [originalPath]);

/**
 * The tiles that had handwriting, each with the picture that paints it out.
 * @type {(sql: Sql, originalPath: string) => Promise<(Tile & { png: ArrayBuffer })[]>}
 */
export const readPatches = (sql, originalPath) =>
  sql('SELECT x, y, edge, png FROM patches WHERE originalPath = ? AND png IS NOT NULL', [
    originalPath,
  ]);

/** @type {(sql: Sql, originalPath: string, tile: Tile, png: Uint8Array | null) => Promise<void>} */
export const writePatch = (sql, originalPath, tile, png) =>
  insert(sql, 'patches', [{ originalPath, ...tile, png }], 'ON CONFLICT DO NOTHING');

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
