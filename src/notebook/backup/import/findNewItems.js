import { dequal } from 'dequal';

import { unpackItem } from './unpackItem';
import { cutOut } from '../../images/cutOut';
import { readRecords } from '../../items/readItems';
import { fieldValue, ITEMS_PER_BATCH, lastStampOf, stampsOf } from '../../items/records';
import { NOT_ERASED } from '../../pages/erasure';
import { progressOf } from '../../progress';
import { readAll } from '../../storage/jpegFiles';
import { idFrom, newId } from '../../storage/newId';
import { batchesOf } from '../../storage/statements';
import { cleanText } from '../../text/cleaning';

/** @import { PackedItem } from '../manifestSchema' */
/** @import { Archive } from './openArchive' */
/** @import { ItemRecord } from '../../items/records' */
/** @import { Parts } from '../../openNotebook' */

/**
 * An item of the archive with an id that is free. Each candidate is an item here that may be the same
 * one: it is if each of its pairs, an entry and a file, holds the same picture.
 * @typedef {{ packed: PackedItem, id: string, candidates: Candidate[] }} Arrival
 * @typedef {{ id: string, pairs: [entry: string, path: string][] }} Candidate
 */

const CONTENT_FIELDS = /** @type {const} */ ([
  'questionText',
  'answerText',
  'note',
  'question',
  'answer',
]);
const NOT_CONTENT = /^(id|files|\w+Path)$/;

/**
 * All that a learner would call an item's content, but the pixels. It is the same for an item and
 * for its shared copy, which has lost what was outside the crops.
 * @param {Pick<PackedItem, 'questionText' | 'answerText' | 'note'> & Pick<ItemRecord | PackedItem, 'sides'>} item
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
 * Whether an item's content is, or was edited from, that of one that arrives.
 * @type {(here: ItemRecord, arriving: ItemRecord) => boolean}
 */
const knowsVersion = (here, arriving) =>
  CONTENT_FIELDS.every((field) => {
    const stamp = lastStampOf(arriving.stamps, field);
    const text = fieldValue(arriving, field);
    const isAltered =
      typeof text === 'string' &&
      stamp === lastStampOf(here.stamps, field) &&
      text !== fieldValue(here, field);
    return stampsOf(here.stamps, field).includes(stamp) && !isAltered;
  });

/**
 * Where an id is taken, the next one follows from it. So an item that needed a new id the last time
 * is found again under that one.
 * @param {Parts['db']} db
 * @param {Archive} archive
 * @param {Arrival[]} arrivals
 */
async function compareWithSameIds(db, archive, arrivals) {
  const here = await db.read((sql) =>
    readRecords(
      sql,
      arrivals.map(({ id }) => id),
    ),
  );
  const byId = new Map(here.map((item) => [item.id, item]));
  const clashing = arrivals.filter(({ id }) => byId.has(id));

  for (const arrival of clashing) {
    const { packed } = arrival;
    const itemHere = /** @type {ItemRecord} */ (byId.get(arrival.id));
    if (knowsVersion(itemHere, unpackItem(packed, archive, 0))) {
      arrival.candidates.push({ id: itemHere.id, pairs: [] });
    } else if (dequal(contentOf({ ...itemHere.fields, ...itemHere }), contentOf(packed))) {
      /** @type {Candidate['pairs']} */
      const pairs = packed.sides.flatMap(({ files: { edited } }, index) =>
        edited ? [[edited, itemHere.sides[index].editedPath]] : [],
      );
      arrival.candidates.push({ id: itemHere.id, pairs });
    }
    arrival.id = idFrom(arrival.id);
  }
  if (clashing.length > 0) {
    await compareWithSameIds(db, archive, clashing);
  }
}

/**
 * The items of a shared ZIP that have not been here before, each with an id that is free. One that
 * the sender has changed since it last came counts as new.
 * @param {Pick<Parts, 'db' | 'device'>} parts
 * @param {Archive} archive
 * @param {import('../../progress').Watcher} watcher
 * @returns {Promise<{ packed: PackedItem, id: string }[]>}
 */
export async function findNewItems({ db, device }, archive, watcher) {
  /** @type {Arrival[]} */
  const arrivals = archive.manifest.items.map((packed) => ({
    packed,
    id: packed.id,
    candidates: [],
  }));
  for (const batch of batchesOf(arrivals, ITEMS_PER_BATCH)) {
    await compareWithSameIds(db, archive, batch);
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
      const file = await device.files.open(path);
      if (file && dequal(await readAll(file), bytes)) {
        equalPairs.add([entry, path].join());
      }
    }
    advance(1);
  });

  const usedIds = new Set();
  return arrivals
    .filter(({ candidates }) =>
      candidates.every(({ pairs }) => !pairs.every((pair) => equalPairs.has(pair.join()))),
    )
    .map(({ packed, id: freeId }) => {
      // The id that follows another may be that of a later item of this very archive.
      const id = usedIds.has(freeId) ? newId() : freeId;
      usedIds.add(id);
      return { packed, id };
    });
}
