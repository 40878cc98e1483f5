import { createSidePacker } from './createSidePacker';
import { takeSnapshot } from './takeSnapshot';
import { writeZip } from '../../exchange/zip';
import { readItemIds } from '../../items/readItems';
import { progressOf, stretchOf } from '../../progress';
import { replay } from '../../schedule/history';
import { LIST, list } from '../../storage/statements';
import { APP, FORMAT_VERSION } from '../manifestSchema';

/** @import { Parts } from '../../openNotebook' */
/** @import { OutgoingFile, Sql } from '../../ports' */
/** @import { Watcher } from '../../progress' */
/** @import { Stamp } from '../../stamps' */
/** @import { PackedItem } from '../manifestSchema' */

/** @typedef {{ ids: string[], withHistory: boolean, withErased?: boolean }} Choice Items to share. */

/**
 * One part of an automatic backup: the items that have changed `since` the part before, if there is one.
 * @typedef {{ number: number, items: number, since?: Stamp }} Part
 */

/** @typedef {{ lostItems: number, lostImages: number }} Losses What could not be read, and is left out. */

const SNAPSHOT_SHARE = 0.05;

/** @type {(sql: Sql, ids: string[]) => Promise<string[]>} */
const readChosenIds = async (sql, ids) =>
  (await sql(`SELECT id FROM items WHERE id IN ${LIST} ORDER BY seq`, [list(ids)])).map(
    ({ id }) => id,
  );

/**
 * Streams an archive into a file: the chosen items, a part, or with neither the whole notebook.
 * @param {Pick<Parts, 'db' | 'device' | 'fileJobs' | 'images'>} parts
 * @param {OutgoingFile} file
 * @param {{ choice?: Choice, part?: Part }} wanted
 * @param {Watcher} watcher
 */
export const exportArchive = (parts, file, { choice, part }, watcher) =>
  parts.fileJobs.keepingFiles(async () => {
    const { db, device } = parts;
    /** @param {Sql} sql */
    const readIds = (sql) =>
      choice ? readChosenIds(sql, choice.ids) : readItemIds(sql, part?.since);
    /** @param {string} path */
    const isInEarlierPart = async (path) =>
      (await db.read((sql) => sql('SELECT 1 FROM backedUpFiles WHERE path = ?', [path]))).length >
      0;

    const snapshot = await takeSnapshot(
      db,
      { readIds, withLists: !choice },
      stretchOf(watcher, 0, SNAPSHOT_SHARE),
    );
    const exportedAt = device.now();
    const advance = progressOf(stretchOf(watcher, SNAPSHOT_SHARE, 1), snapshot.count);
    const zip = writeZip(file, exportedAt);
    const packer = createSidePacker(parts, zip, part && isInEarlierPart);
    const encoder = new TextEncoder();
    /** @type {Uint8Array[]} An item a line, which takes less memory than objects and reads well. */
    const lines = [];
    let lostImages = 0;

    for (const { id, fields, sides, stamps, history } of snapshot.takeRecords()) {
      /** @type {PackedItem} */
      const packed = { id, ...fields, sides: [], stamps };
      for (const side of sides) {
        packed.sides.push(
          await (choice ? packer.cropOnly(side, Boolean(choice.withErased)) : packer.whole(side)),
        );
      }
      if (!choice || choice.withHistory) {
        packed.history = { ...replay(history), ...history };
      }
      lines.push(encoder.encode(`${lines.length > 0 ? ',' : ''}\n${JSON.stringify(packed)}`));
      lostImages += packed.sides.filter(({ files: { thumbnail, ...needed } }) =>
        Object.values(needed).includes(null),
      ).length;
      advance(1);
    }

    const head = JSON.stringify({
      app: APP,
      formatVersion: FORMAT_VERSION,
      exportedAt,
      part: part && { number: part.number, items: part.items },
      notebook: snapshot.notebook,
    });
    const [opening, closing] = [`${head.slice(0, -1)},"items":[`, '\n]}\n'];
    await zip.add('manifest.json', [encoder.encode(opening), ...lines, encoder.encode(closing)]);
    await zip.close();
    advance(0);
    const losses = { lostItems: snapshot.lostItems, lostImages };
    return { exportedAt, stamp: snapshot.stamp, losses, packedPaths: packer.packedPaths };
  });
