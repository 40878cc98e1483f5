import { dequal } from 'dequal';

import { cutOut } from '../images/cutOut';
import { readItems } from '../items/readItems';
import { NOT_ERASED } from '../pages/erasure';
import { progressOf } from '../progress';
import { readAll } from '../storage/jpegFiles';
import { newId, nextIdAfter } from '../storage/newId';
import { batchesOf } from '../storage/statements';
import { cleanText } from '../text/cleaning';

/** @import { PackedItem } from './manifestSchema' */
/** @import { Archive } from './openArchive' */
/** @import { Item } from '../items/readItems' */
/** @import { Parts } from '../openNotebook' */

/**
 * An item of the archive with an id that is free. Each candidate is an item here that may be the same
 * one: it is if each of its pairs, an entry and a file, holds the same picture.
 * @typedef {{ packed: PackedItem, id: string, candidates: Candidate[] }} Arrival
 * @typedef {{ id: string, pairs: [entry: string, path: string][] }} Candidate
 */

const ITEMS_PER_READ = 200;
const NOT_CONTENT = /^(id|files|\w+Path)$/;

/**
 * All that a learner would call an item's content, but the pixels. It is the same for an item and
 * for its shared copy, which has lost what was outside the crops.
 * @param {Item | PackedItem} item
 */
function contentOf({ questionText, answerText, note, sides }) {
  const shown = sides.map((side) => cutOut({ originalPath: '', ...NOT_ERASED, ...side }));
  const json = JSON.stringify(
    [[questionText, answerText, note].map(cleanText), shown],
    (key, value) =>
      NOT_CONTENT.test(key)
        ? undefined
        : typeof value === 'number'
          ? Math.round(value * 1e4)
          : value,
  );
  return JSON.parse(json);
}

/**
 * Where an id is taken, the next one follows from it. So an item that needed a new id the last time
 * is found again under that one.
 * @param {Parts['db']} db
 * @param {Arrival[]} arrivals
 */
async function compareWithSameIds(db, arrivals) {
  const here = await db.read((sql) =>
    readItems(
      sql,
      arrivals.map(({ id }) => id),
    ),
  );
  const byId = new Map(here.map((item) => [item.id, item]));
  const clashing = arrivals.filter(({ id }) => byId.has(id));

  for (const arrival of clashing) {
    const { packed } = arrival;
    const itemHere = /** @type {Item} */ (byId.get(arrival.id));
    if (dequal(contentOf(itemHere), contentOf(packed))) {
      /** @type {Candidate['pairs']} */
      const pairs = packed.sides.flatMap(({ files: { edited } }, index) =>
        edited ? [[edited, itemHere.sides[index].editedPath]] : [],
      );
      arrival.candidates.push({ id: itemHere.id, pairs });
    }
    arrival.id = nextIdAfter(arrival.id);
  }
  if (clashing.length > 0) {
    await compareWithSameIds(db, clashing);
  }
}

/**
 * The archive's items that are not here yet, each with an id that is free. `idsHere` leads from
 * the id of any item in the archive to the one that it has, or will have, in this notebook.
 * @param {Pick<Parts, 'db' | 'images'>} parts
 * @param {Archive} archive
 * @param {import('../progress').Watcher} watcher
 * @returns {Promise<{ newItems: PackedItem[], idsHere: Map<string, string> }>}
 */
export async function findNewItems({ db, images }, archive, watcher) {
  /** @type {Arrival[]} */
  const arrivals = archive.manifest.items.map((packed) => ({
    packed,
    id: packed.id,
    candidates: [],
  }));
  for (const batch of batchesOf(arrivals, ITEMS_PER_READ)) {
    await compareWithSameIds(db, batch);
  }

  /** @type {Map<string, string[]>} */
  const pathsToCompare = new Map();
  for (const [entry, path] of arrivals.flatMap(({ candidates }) =>
    candidates.flatMap(({ pairs }) => pairs),
  )) {
    pathsToCompare.set(entry, [...(pathsToCompare.get(entry) ?? []), path]);
  }
  const advance = progressOf(watcher, pathsToCompare.size);
  const equalPairs = new Set();
  await archive.readImages(pathsToCompare, async (entry, bytes) => {
    for (const path of pathsToCompare.get(entry) ?? []) {
      const file = await images.openInJob(path);
      if (file && dequal(await readAll(file), bytes)) {
        equalPairs.add([entry, path].join());
      }
    }
    advance(1);
  });

  const newItems = [];
  const idsHere = new Map();
  const usedIds = new Set();
  for (const { packed, id: freeId, candidates } of arrivals) {
    const same = candidates.find(({ pairs }) => pairs.every((pair) => equalPairs.has(pair.join())));
    // The id that follows another may be that of a later item of this very archive.
    const id = same?.id ?? (usedIds.has(freeId) ? newId() : freeId);
    idsHere.set(packed.id, id);
    if (!same) {
      usedIds.add(id);
      newItems.push({ ...packed, id });
    }
  }
  return { newItems, idsHere };
}
