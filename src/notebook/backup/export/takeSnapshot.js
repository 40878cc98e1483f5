import { readItemIds, readRecords, readRecordsWithoutRatings } from '../../items/readItems';
import { ITEMS_PER_BATCH } from '../../items/records';
import { unlessDamaged } from '../../NotebookError';
import { progressOf } from '../../progress';
import { readLastStamp } from '../../storage/clock';
import { batchesOf } from '../../storage/statements';
import { packNotebook } from '../packedNotebook';

/** @import { ItemRecord } from '../../items/records' */
/** @import { Sql } from '../../ports' */

/** @param {Sql} sql */
const countRenames = async (sql) =>
  (await unlessDamaged(sql('SELECT count(*) AS count FROM renames')))?.[0].count;

/**
 * Some items, and the notebook's lists, as they all were at one moment. The items are read a batch at
 * a time, with the learner's own writes in between. One last read then takes what those changed.
 * Of a damaged notebook it gives what still reads.
 *
 * @param {import('../../storage/database').Database} db
 * @param {{ readIds: (sql: Sql) => Promise<string[]>, withLists: boolean }} wanted
 * @param {import('../../progress').Watcher} watcher
 */
export async function takeSnapshot(db, { readIds, withLists }, watcher) {
  /** @type {Map<string, string>} As JSON, which takes less memory than objects. */
  const records = new Map();
  const damagedIds = new Set();

  /** @type {(sql: Sql, ids: string[]) => Promise<void>} */
  async function read(sql, ids) {
    let found = await unlessDamaged(readRecords(sql, ids));
    if (!found && ids.length > 1) {
      for (const id of ids) {
        await read(sql, [id]);
      }
    } else if (!found) {
      damagedIds.add(ids[0]);
      found = await unlessDamaged(readRecordsWithoutRatings(sql, ids));
    }
    found?.forEach((record) => records.set(record.id, JSON.stringify(record)));
  }

  const [begun, renamesAtFirst, idsAtFirst] = await db.read((sql) =>
    Promise.all([readLastStamp(sql), countRenames(sql), readIds(sql)]),
  );
  const advance = progressOf(watcher, idsAtFirst.length);
  for (const batch of batchesOf(idsAtFirst, ITEMS_PER_BATCH)) {
    await db.read((sql) => read(sql, batch));
    advance(batch.length);
  }

  return db
    .read(async (sql) => {
      const stamp = await readLastStamp(sql);
      const ids = stamp === begun ? idsAtFirst : await readIds(sql);
      // A rename changes items without writing them.
      const since = (await countRenames(sql)) === renamesAtFirst ? begun : undefined;
      const changed = new Set(stamp === begun ? [] : await readItemIds(sql, since));
      for (const batch of batchesOf(
        ids.filter((id) => changed.has(id)),
        ITEMS_PER_BATCH,
      )) {
        await read(sql, batch);
      }
      const jsons = ids.flatMap((id) => records.get(id) ?? []);
      return {
        stamp,
        notebook: withLists ? await packNotebook(sql, stamp) : undefined,
        count: jsons.length,
        lostItems: damagedIds.size,
        /**
         * Gives each item once, and lets go of it.
         * @returns {Generator<ItemRecord>}
         */
        *takeRecords() {
          for (const [n, json] of jsons.entries()) {
            jsons[n] = '';
            yield JSON.parse(json);
          }
        },
      };
    })
    .finally(() => records.clear());
}
