/** What a backup holds beside its items: the names, the papers, what was deleted, and the settings. */

import { byKind, readNameRecords } from '../names/nameRecords';
import { readRenames } from '../names/renames';
import { unlessDamaged } from '../NotebookError';
import { cleanTitle } from '../print/design';
import { readPaperRecords } from '../print/paperRecords';
import { readStoredSettings } from '../settings/settings';
import { LAST_TIME } from '../stamps';
import { readDeletions } from '../storage/deletions';
import { cleanName } from '../text/cleaning';

/** @import { PackedNotebook } from './manifestSchema' */
/** @import { Lists } from '../merging/planMerge' */
/** @import { Sql } from '../ports' */

/** The other settings belong to the device. */
const PACKED_SETTINGS = ['reminderOn', 'reminderTime', 'backupHintDismissedAt'];

/**
 * @param {Sql} sql
 * @param {<T>(read: Promise<T>) => Promise<T | null>} [attempt] May give up on a list.
 * @returns {Promise<Lists>}
 */
export const readLists = async (sql, attempt = (read) => read) => ({
  names: (await attempt(readNameRecords(sql))) ?? byKind(() => []),
  renames: (await attempt(readRenames(sql))) ?? [],
  papers: (await attempt(readPaperRecords(sql))) ?? [],
  deletions: (await attempt(readDeletions(sql))) ?? [],
});

/**
 * @param {Sql} sql
 * @param {import('../stamps').Stamp} stamp
 */
export async function packNotebook(sql, stamp) {
  const { names, papers, ...lists } = await readLists(sql, unlessDamaged);
  const settings = Object.entries(await readStoredSettings(sql));
  return {
    ...names,
    papers: papers.map(({ places, ...paper }) => ({
      ...paper,
      itemIds: places.map(({ itemId }) => itemId),
      numbers: places.map(({ number }) => number),
      reviewIds: places.map(({ reviewId }) => reviewId),
      markStamps: places.map(({ markStamp }) => markStamp),
    })),
    ...lists,
    stamp,
    settings: Object.fromEntries(settings.filter(([name]) => PACKED_SETTINGS.includes(name))),
  };
}

/**
 * @param {PackedNotebook} packed
 * @param {number} exportedAt
 * @returns {Lists}
 */
export function unpackLists(packed, exportedAt) {
  // Names from 0.2.0 have no stamp. They yield to those of this release, and to a later backup's.
  const stamp = exportedAt - LAST_TIME - 1;
  return {
    names: byKind((kind) =>
      packed[kind].map((name) => ({
        ...name,
        name: cleanName(name.name),
        stamp: name.stamp ?? stamp,
      })),
    ),
    renames: packed.renames.map((rename) => ({ ...rename, newName: cleanName(rename.newName) })),
    papers: packed.papers.map(({ itemIds, numbers, reviewIds, markStamps, ...paper }) => ({
      ...paper,
      title: cleanTitle(paper.title),
      places: itemIds.map((itemId, n) => ({
        itemId,
        number: numbers?.[n] ?? n + 1,
        reviewId: reviewIds[n] ?? null,
        markStamp: markStamps[n] ?? 0,
      })),
    })),
    deletions: packed.deletions,
  };
}
