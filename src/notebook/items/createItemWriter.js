import { dequal } from 'dequal/lite';

import { readItems } from './readItems';
import { writeItems } from './writeItems';
import { withoutRenditions } from '../pages/sides';

/** @import { ItemContent } from './records' */
/** @import { Parts } from '../openNotebook' */
/** @import { SavedSide, Side } from '../pages/sides' */
/** @import { Transaction } from '../storage/database' */
/** @typedef {ReturnType<typeof createItemWriter>} ItemWriter */

/**
 * Saves any number of items with their files, each call in one transaction.
 * @param {Pick<Parts, 'db' | 'device' | 'fileJobs' | 'renderer'>} parts
 */
export function createItemWriter({ db, device, fileJobs, renderer }) {
  /**
   * A side keeps its files only if all of it is as it was saved, whatever properties it has.
   * @param {ItemContent<Side>} content
   * @returns {Promise<ItemContent>}
   */
  async function withRenditions(content) {
    /** @type {SavedSide[]} */
    const sides = [];
    let saved;
    for (const side of content.sides) {
      saved ??= (await db.read((sql) => readItems(sql, [content.id])))[0]?.sides ?? [];
      const same = saved.find((each) => dequal(withoutRenditions(each), side));
      sides.push(same ?? (await renderer.render(side)));
    }
    return { ...content, sides };
  }

  return {
    /**
     * @param {() => Promise<ItemContent<Side>[]>} gather May write the items' files.
     * @param {(tx: Transaction) => Promise<unknown>} first Joins the transaction.
     */
    saveItems: (gather, first) =>
      fileJobs.run(async () => {
        /** @type {ItemContent[]} */
        const contents = [];
        for (const content of await gather()) {
          contents.push(await withRenditions(content));
        }
        await db.write(async (tx) => {
          await first(tx);
          await writeItems(tx, contents, device.now());
        });
      }),
  };
}
