import { planImport } from './planImport';
import { unpackFiles } from './unpackFiles';
import { dropDeleted, keepDeleted } from '../../deleting/recentlyDeleted';
import { addedAt, ITEMS_PER_BATCH, lastWorkOn } from '../../items/records';
import { removeItems, writeRecords } from '../../items/writeItems';
import { writeNameRecords } from '../../names/nameRecords';
import { deleteUnusedNames } from '../../names/names';
import { writeRenames } from '../../names/renames';
import { removePapers, writePaperRecords } from '../../print/paperRecords';
import { progressOf, stretchOf } from '../../progress';
import { readStoredSettings, writeSettings } from '../../settings/settings';
import { latestOf } from '../../stamps';
import { readLastStamp, takeMoment } from '../../storage/clock';
import { writeDeletions } from '../../storage/deletions';
import { batchesOf, LIST, list } from '../../storage/statements';

/** @import { Archive } from './openArchive' */
/** @import { Counts, ImportPlan } from './planImport' */
/** @import { ItemRecord } from '../../items/records' */
/** @import { ItemPlan, ListsPlan } from '../../merging/planMerge' */
/** @import { Parts } from '../../openNotebook' */
/** @import { Watcher } from '../../progress' */
/** @import { Moment } from '../../storage/clock' */
/** @import { Transaction } from '../../storage/database' */

/**
 * @typedef {object} ImportOptions
 * @property {ImportPlan} [plan] The one that the learner was shown.
 * @property {boolean} [bringsBack] Whether deleted items that the backup has come back.
 */

/** @type {(tx: Transaction, lists: ListsPlan) => Promise<void>} */
async function writeLists(tx, lists) {
  await writeRenames(tx, lists.renames);
  await writeNameRecords(tx, lists.names, lists.storedNames);
  await writeDeletions(tx, lists.newDeletions);
  await removePapers(tx, lists.deletedPaperIds);
  await writePaperRecords(tx, lists.changedPapers);
}

/**
 * Only a notebook that is empty is being restored, and so counts as backed up. What has been set on
 * this device stands.
 * @type {(tx: Transaction, archive: Archive, moment: Moment) => Promise<void>}
 */
async function restoreSettings(tx, { manifest: { notebook, exportedAt } }, { stamp }) {
  if (notebook && (await tx('SELECT 1 FROM items LIMIT 1')).length === 0) {
    const own = await readStoredSettings(tx);
    await writeSettings(tx, {
      ...notebook.settings,
      ...own,
      lastBackupAt: exportedAt,
      lastBackupStamp: stamp,
    });
  }
}

/**
 * @param {Transaction} tx
 * @param {ItemPlan[]} items
 * @param {(item: ItemPlan, record: ItemRecord) => ItemRecord} finish
 * @param {Moment} moment
 */
async function writePlanned(tx, items, finish, moment) {
  const { now } = moment;
  /** @param {boolean} isDeleted */
  const recordsThat = (isDeleted) =>
    items
      .filter(({ action }) => (action === 'delete') === isDeleted)
      .map((item) => finish(item, item.record));
  const [kept, deleted] = [recordsThat(false), recordsThat(true)];
  const replaced = items.flatMap((item) => item.replaced.map((record) => finish(item, record)));

  await keepDeleted(tx, replaced, { now, isReplaced: true });
  await keepDeleted(tx, deleted, { now });
  await removeItems(
    tx,
    deleted.map(({ id }) => id),
  );
  await writeRecords(tx, kept, moment);
}

/**
 * Carries out a plan: the files first, as loose ones, then everything else in one transaction.
 * @param {Parts} parts
 * @param {Archive} archive
 * @param {{ plan: ImportPlan, bringsBack: boolean }} options
 * @param {Watcher} watcher
 * @returns {Promise<boolean>} False, with nothing changed, if the notebook has moved on since the plan.
 */
async function carryOut(parts, archive, { plan, bringsBack }, watcher) {
  const items = plan.items.filter(({ action }) => bringsBack || action !== 'offer');
  const records = items.flatMap(({ record, replaced }) => [record, ...replaced]);
  const withFiles = await unpackFiles(parts, archive, plan, records, stretchOf(watcher, 0, 0.9));
  const advance = progressOf(stretchOf(watcher, 0.9, 1), items.length);
  const seen = latestOf([archive.manifest.notebook?.stamp ?? 0, ...records.map(lastWorkOn)]);

  return parts.db.write(async (tx) => {
    advance(0);
    if ((await readLastStamp(tx)) !== plan.stamp) {
      return false;
    }
    const moment = await takeMoment(tx, parts.device.now(), seen);
    await restoreSettings(tx, archive, moment);
    if (plan.lists) {
      await writeLists(tx, plan.lists);
    }

    /**
     * What the learner chooses to add outlasts any earlier deletion.
     * @type {(item: ItemPlan, record: ItemRecord) => ItemRecord}
     */
    const finish = ({ action }, record) =>
      withFiles(action === 'offer' || !plan.lists ? addedAt(record, moment.stamp) : record);
    for (const batch of batchesOf(items, ITEMS_PER_BATCH)) {
      await writePlanned(tx, batch, finish, moment);
      advance(batch.length);
    }
    // A backup's item has been merged with its deleted self. A shared one has not.
    const backIds = items.flatMap(({ action, record }) =>
      plan.lists && ['add', 'offer'].includes(action) ? record.id : [],
    );
    await dropDeleted(tx, backIds);

    const repairedIds = plan.repairs.map(({ itemId }) => itemId);
    await tx(`UPDATE items SET changeStamp = ? WHERE id IN ${LIST}`, [
      moment.stamp,
      list(repairedIds),
    ]);
    await deleteUnusedNames(tx);
    tx.report('items', repairedIds);
    tx.report('schedule');
    return true;
  });
}

/**
 * Merges a backup into the notebook, or adds what is new in a shared ZIP.
 * @param {Parts} parts
 * @param {Archive} archive
 * @param {Watcher} watcher
 * @param {ImportOptions} options
 * @returns {Promise<Counts>}
 */
export const importArchive = (parts, archive, watcher, { plan: shown, bringsBack = false }) =>
  parts.fileJobs.run(async () => {
    let plan = shown?.stamp === (await parts.db.read(readLastStamp)) ? shown : null;
    for (;;) {
      plan ??= await planImport(parts, archive, stretchOf(watcher, 0, 0.1));
      if (await carryOut(parts, archive, { plan, bringsBack }, stretchOf(watcher, 0.1, 1))) {
        const { added, offered } = plan.counts;
        return { ...plan.counts, ...(bringsBack && { added: added + offered, offered: 0 }) };
      }
      plan = null;
    }
  });
