/** Reads the notebook, and works out what importing an archive will do to it. Writes nothing. */

import { findNewItems } from './findNewItems';
import { entryOf, unpackItem } from './unpackItem';
import { readDeleted } from '../../deleting/recentlyDeleted';
import { inParallel } from '../../inParallel';
import { readItemIds, readRecords } from '../../items/readItems';
import { ITEMS_PER_BATCH } from '../../items/records';
import { planItem, planLists } from '../../merging/planMerge';
import { progressOf, stretchOf } from '../../progress';
import { readLastStamp } from '../../storage/clock';
import { sizeIfSound } from '../../storage/jpegFiles';
import { batchesOf } from '../../storage/statements';
import { readLists, unpackLists } from '../packedNotebook';

/** @import { Archive } from './openArchive' */
/** @import { ItemRecord } from '../../items/records' */
/** @import { Action, ItemPlan, ListsPlan } from '../../merging/planMerge' */
/** @import { Parts } from '../../openNotebook' */
/** @import { Watcher } from '../../progress' */
/** @import { PackedNotebook } from '../manifestSchema' */

/**
 * What the learner is told. Each counts items, but for `papers`, `renames` and `repaired` photos.
 * @typedef {Record<'added' | 'changedBySender' | 'updated' | 'alreadyHere' | 'deleted' | 'replaced'
 *   | 'offered' | 'repaired' | 'papers' | 'deletedPapers' | 'renames', number>} Counts
 */

/**
 * @typedef {object} ImportPlan
 * @property {import('../../stamps').Stamp} stamp It holds for as long as the clock stays at this.
 * @property {ListsPlan | null} lists Null for a shared ZIP.
 * @property {ItemPlan[]} items Those of which something changes, or may.
 * @property {Map<string, string>} photosHere The file that an entry's path already is.
 * @property {ItemPlan['samePhotos']} repairs Photos that are lost here, and that the archive has.
 * @property {Counts} counts
 */

const FILES_AT_ONCE = 32;

/** @type {Counts} */
const NOTHING = {
  added: 0,
  changedBySender: 0,
  updated: 0,
  alreadyHere: 0,
  deleted: 0,
  replaced: 0,
  offered: 0,
  repaired: 0,
  papers: 0,
  deletedPapers: 0,
  renames: 0,
};

/** @type {(records: ItemRecord[]) => Map<string, ItemRecord>} */
const byId = (records) => new Map(records.map((record) => [record.id, record]));

/**
 * @param {Parts} parts
 * @param {Archive} archive
 * @param {ItemPlan['samePhotos']} pairs
 * @param {Watcher} watcher
 */
async function comparePhotos({ device }, { sizes }, pairs, watcher) {
  const unique = [...new Map(pairs.map((pair) => [pair.here, pair])).values()];
  const advance = progressOf(watcher, unique.length);
  const photosHere = new Map();
  /** @type {typeof pairs} */
  const repairs = [];
  await inParallel(unique, FILES_AT_ONCE, async (pair) => {
    const entry = entryOf(pair.there);
    const size = await sizeIfSound(device.files, pair.here);
    if (!entry || size === null || size === sizes.get(entry)) {
      photosHere.set(pair.there, pair.here);
    }
    if (entry && size === null) {
      repairs.push(pair);
    }
    advance(1);
  });
  return { photosHere, repairs };
}

/** @type {(parts: Parts, archive: Archive, packed: PackedNotebook, watcher: Watcher) => Promise<Omit<ImportPlan, 'stamp'>>} */
async function planBackup(parts, archive, notebook, watcher) {
  const { db, device } = parts;
  const lists = planLists(
    await db.read(readLists),
    unpackLists(notebook, archive.manifest.exportedAt),
  );
  const packedItems = new Map(archive.manifest.items.map((packed) => [packed.id, packed]));
  const idsHere = await db.read(readItemIds);
  const allIds = [...new Set([...packedItems.keys(), ...idsHere])];
  const advance = progressOf(stretchOf(watcher, 0, 0.5), allIds.length);

  /** @type {ItemPlan[]} */
  const items = [];
  const samePhotos = [];
  let alreadyHere = 0;
  for (const ids of batchesOf(allIds, ITEMS_PER_BATCH)) {
    const here = byId(await db.read((sql) => readRecords(sql, ids)));
    const deleted = byId(
      (await db.read((sql) => readDeleted(sql, ids))).map(({ record }) => record),
    );
    // An item may have been deleted since the list was read. The import then plans again.
    for (const id of ids.filter((each) => here.has(each) || packedItems.has(each))) {
      const packed = packedItems.get(id);
      const there = packed && unpackItem(packed, archive, device.now());
      const plan = planItem({ here: here.get(id), deleted: deleted.get(id), there }, lists);
      samePhotos.push(...plan.samePhotos);
      alreadyHere += there && (plan.action === 'keep' || plan.action === 'restamp') ? 1 : 0;
      if (plan.action !== 'keep') {
        items.push(plan);
      }
    }
    advance(ids.length);
  }

  const photos = await comparePhotos(parts, archive, samePhotos, stretchOf(watcher, 0.5, 1));
  /** @param {Action} wanted */
  const count = (wanted) => items.filter(({ action }) => action === wanted).length;
  const counts = {
    ...NOTHING,
    added: count('add'),
    updated: count('update'),
    alreadyHere,
    deleted: count('delete'),
    replaced: items.flatMap(({ action, replaced }) => (action === 'offer' ? [] : replaced)).length,
    offered: count('offer'),
    repaired: photos.repairs.length,
    papers: lists.changedPapers.length,
    deletedPapers: lists.deletedPaperIds.length,
    renames: idsHere.length > 0 ? lists.renames.length : 0,
  };
  return { lists, items, ...photos, counts };
}

/** @type {(parts: Parts, archive: Archive, watcher: Watcher) => Promise<Omit<ImportPlan, 'stamp'>>} */
async function planShared(parts, archive, watcher) {
  const found = await findNewItems(parts, archive, watcher);
  /** @type {ItemPlan[]} */
  const items = found.map(({ packed, id }) => ({
    action: 'add',
    record: { ...unpackItem(packed, archive, parts.device.now()), id },
    replaced: [],
    samePhotos: [],
  }));
  const counts = {
    ...NOTHING,
    added: found.length,
    changedBySender: found.filter(({ packed, id }) => id !== packed.id).length,
    alreadyHere: archive.manifest.items.length - found.length,
  };
  return { lists: null, items, photosHere: new Map(), repairs: [], counts };
}

/** @type {(parts: Parts, archive: Archive, watcher: Watcher) => Promise<ImportPlan>} */
export async function planImport(parts, archive, watcher) {
  const stamp = await parts.db.read(readLastStamp);
  const { notebook } = archive.manifest;
  const plan = notebook
    ? planBackup(parts, archive, notebook, watcher)
    : planShared(parts, archive, watcher);
  return { stamp, ...(await plan) };
}
