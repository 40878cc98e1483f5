import { dropDeleted, keepDeleted, readDeleted } from './recentlyDeleted';
import { readRecords } from '../items/readItems';
import { addedAt, ITEMS_PER_BATCH } from '../items/records';
import { writeRecords } from '../items/writeItems';
import { mergeItems } from '../merging/mergeItems';
import { deleteUnusedNames, ensureNames } from '../names/names';
import { newHistory } from '../schedule/history';
import { takeMoment } from '../storage/clock';
import { batchesOf } from '../storage/statements';

/**
 * Brings items back from Recently deleted, whatever the free limit. A replaced version becomes a new
 * item, and one that has been added again meanwhile is merged with that.
 * @param {import('../storage/database').Transaction} tx
 * @param {number} now
 * @param {string[]} allIds
 */
export async function restoreItems(tx, now, allIds) {
  const moment = await takeMoment(tx, now);
  for (const ids of batchesOf(allIds, ITEMS_PER_BATCH)) {
    const deleted = await readDeleted(tx, ids);
    const here = new Map((await readRecords(tx, ids)).map((record) => [record.id, record]));
    const subjects = deleted.map(({ record, colour }) => ({
      name: record.fields.subject,
      colour: colour ?? undefined,
    }));
    await ensureNames(tx, 'subjects', subjects, now);

    const results = deleted.map(({ record, isReplaced }) => {
      const again = here.get(record.id);
      const history = isReplaced ? newHistory(now) : record.history;
      return again ? mergeItems(again, record) : { merged: { ...record, history }, replaced: [] };
    });
    await writeRecords(
      tx,
      results.map(({ merged }) => addedAt(merged, moment.stamp)),
      moment,
    );
    await keepDeleted(
      tx,
      results.flatMap(({ replaced }) => replaced),
      { now, isReplaced: true },
    );
    await dropDeleted(tx, ids);
  }
  await deleteUnusedNames(tx);
  tx.report('schedule');
}
