import { dequal } from 'dequal/lite';

import { readItems } from './readItems';
import { writeItems } from './writeItems';
import { withoutRenditions } from '../pages/sides';
import { batchesOf } from '../storage/statements';

/** @import { SavedSide, Side } from '../pages/sides' */
/** @import { ItemRecord } from './writeItems' */
/** @import { Parts } from '../openNotebook' */
/** @import { Transaction } from '../storage/database' */
/** @typedef {ReturnType<typeof createItemWriter>} ItemWriter */

const ITEMS_PER_BATCH = 200;

/**
 * Saves any number of items with their files, each call in one transaction.
 * @param {Pick<Parts, 'db' | 'device' | 'fileJobs' | 'renderer'>} parts
 */
export function createItemWriter({ db, device, fileJobs, renderer }) {
  /**
   * A side keeps its files only if all of it is as it was saved, whatever properties it has.
   * @param {ItemRecord<Side | SavedSide>} record
   * @returns {Promise<ItemRecord>}
   */
  async function withRenditions(record) {
    const sides = [];
    let saved;
    for (const side of record.sides) {
      if ('editedPath' in side) {
        sides.push(side);
      } else {
        saved ??= (await db.read((sql) => readItems(sql, [record.id])))[0]?.sides ?? [];
        const same = saved.find((each) => dequal(withoutRenditions(each), side));
        sides.push(same ?? (await renderer.render(side)));
      }
    }
    return { ...record, sides };
  }

  return {
    /**
     * @param {() => Promise<ItemRecord<Side | SavedSide>[]>} gather May write the items' files.
     * @param {object} [options]
     * @param {(tx: Transaction) => Promise<unknown>} [options.first] Joins the transaction.
     * @param {(count: number) => void} [options.onWritten] May throw, to take it all back.
     */
    saveItems: (gather, { first, onWritten } = {}) =>
      fileJobs.run(async () => {
        /** @type {ItemRecord[]} */
        const records = [];
        for (const record of await gather()) {
          records.push(await withRenditions(record));
        }
        await db.write(async (tx) => {
          await first?.(tx);
          for (const batch of batchesOf(records, ITEMS_PER_BATCH)) {
            await writeItems(tx, batch, device.now());
            onWritten?.(batch.length);
          }
        });
      }),
  };
}
