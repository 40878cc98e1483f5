import { isStorageFull, logUnexpected } from '../NotebookError';
import { dropDeleted, readRecentlyDeletedIds } from './recentlyDeleted';
import { readItemIds } from '../items/readItems';
import { removeSides } from '../pages/sideQueries';
import { NO_ENTITLEMENT } from '../settings/settings';
import { LIST, list } from '../storage/statements';

/** @import { Parts } from '../openNotebook' */
/** @import { Sql } from '../ports' */

/**
 * How much the notebook holds.
 * @param {Sql} sql
 * @returns {Promise<{ items: number, images: number, reviews: number }>}
 */
export async function readTotals(sql) {
  const [totals] = await sql(
    `SELECT (SELECT count(*) FROM items) AS items, (SELECT count(*) FROM sides) AS images,
            (SELECT count(*) FROM reviews) AS reviews`,
  );
  return totals;
}

/** @param {Pick<Parts, 'db' | 'drafts' | 'fileJobs' | 'reservedSpace'>} parts */
async function clearAtOnce({ db, drafts, fileJobs, reservedSpace }) {
  await fileJobs.run(async () => {
    await reservedSpace.write(async (tx) => {
      const items = await tx('SELECT seq, id FROM items');
      await removeSides(
        tx,
        items.map(({ seq }) => seq),
      );
      await dropDeleted(tx, await readRecentlyDeletedIds(tx));
      await tx(`DELETE FROM settings WHERE name NOT IN ${LIST}`, [
        list(['language', ...Object.keys(NO_ENTITLEMENT)]),
      ]);

      // Every other table, so that a new one cannot be forgotten. Those that refer to others first.
      const tables = await tx(
        `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('settings', 'looseFiles')
         ORDER BY rowid DESC`,
      );
      for (const { name } of tables) {
        await tx(`DELETE FROM ${name}`);
      }
      tx.report(
        'items',
        items.map(({ id }) => id),
      );
      tx.report('names');
      tx.report('papers');
      tx.report('settings');
    });
    drafts.reset(null);
    // Deleted text would otherwise linger in the file, which would keep its size.
    await db.read((sql) => sql('VACUUM')).catch(logUnexpected);
  });
}

/**
 * Empties the notebook in one transaction, then removes its files. The language and the
 * subscription stay. On a device that has no room for that, the items go first.
 * @param {Pick<Parts, 'db' | 'deleter' | 'device' | 'drafts' | 'fileJobs' | 'reservedSpace'>} parts
 */
export async function clearAll(parts) {
  await parts.device.exchange.sweep();
  await clearAtOnce(parts).catch(async (error) => {
    if (!isStorageFull(error)) {
      throw error;
    }
    await parts.deleter.deleteNow(await parts.db.read(readRecentlyDeletedIds));
    await parts.deleter.deleteForGood(await parts.db.read(readItemIds));
    await clearAtOnce(parts);
  });
}
