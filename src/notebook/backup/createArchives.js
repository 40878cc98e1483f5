import { dayOf, daysBetween } from '../days';
import { shareOutgoing, writeOutgoing } from '../exchange/outgoing';
import { NotebookError } from '../NotebookError';
import { DAYS_OF_TRAVEL } from '../review/dueDay';
import { readSettings, writeSettings } from '../settings/settings';

/** @import { Choice } from './exportArchive' */
/** @import { Archive } from './openArchive' */
/** @import { Parts } from '../openNotebook' */
/** @import { Deliver } from '../exchange/outgoing' */
/** @import { Exchange, Sql } from '../ports' */
/** @import { Watcher } from '../progress' */

// The ZIP library is large, and most runs never need it.
const load = {
  exportArchive: () => require('./exportArchive').exportArchive,
  importArchive: () => require('./importArchive').importArchive,
  openArchive: () => require('./openArchive').openArchive,
};

const QUIET_DAYS = 14;
const ITEMS_WORTH_LOSING = 5;

/**
 * Whether to mention backing up: several items have changed since the last backup, and neither that
 * nor the hint's dismissal is recent. A time that is still days ahead came from a wrong clock, and
 * counts as never.
 * @param {Sql} sql
 * @param {import('../days').Day} today
 */
export async function readNeedsBackup(sql, today) {
  /** @param {number} time */
  const daysSince = (time) => daysBetween(dayOf(time), today);
  const settings = await readSettings(sql);
  const [lastBackupAt, dismissedAt] = [settings.lastBackupAt, settings.backupHintDismissedAt].map(
    (time) => (time && daysSince(time) >= -DAYS_OF_TRAVEL ? time : null),
  );
  if ([lastBackupAt, dismissedAt].some((time) => time && daysSince(time) <= QUIET_DAYS)) {
    return false;
  }
  const changed = await sql('SELECT 1 FROM items WHERE updatedAt > ? LIMIT ?', [
    lastBackupAt ?? 0,
    ITEMS_WORTH_LOSING,
  ]);
  return changed.length === ITEMS_WORTH_LOSING;
}

/**
 * Says what is in a ZIP, or what is wrong with it. It needs no notebook, and changes nothing.
 * @param {Exchange} exchange
 * @param {string} uri
 * @param {Watcher} [watcher]
 * @returns {Promise<Archive>}
 */
export async function inspectArchive(exchange, uri, watcher = {}) {
  const file = await exchange.open(uri);
  if (!file) {
    throw new NotebookError('archive-not-zip');
  }
  return load.openArchive()(file, watcher);
}

/** @param {Parts} parts */
export function createArchives(parts) {
  const { db, device, fileJobs } = parts;

  /**
   * @param {string} title
   * @param {Choice | null} choice
   * @param {Watcher} watcher
   */
  const write = (title, choice, watcher) =>
    writeOutgoing(
      device.exchange,
      { name: `${title} ${dayOf(device.now())}.zip`, mimeType: 'application/zip' },
      (file) => fileJobs.run(() => load.exportArchive()(parts, file, choice, watcher)),
    );

  return {
    /**
     * Counts as a backup only if `save` says that the file was saved.
     * @param {string} title Begins the file's name.
     * @param {Deliver} save
     * @param {Watcher} [watcher]
     */
    async backUp(title, save, watcher = {}) {
      const { file, discard, exportedAt, lostImages } = await write(title, null, watcher);
      const isSaved = await save(file).finally(discard);
      if (isSaved) {
        await db.write((tx) => writeSettings(tx, { lastBackupAt: exportedAt }));
      }
      return { isSaved, lostImages };
    },

    /**
     * @param {string} title
     * @param {Choice} choice
     * @param {Deliver} share
     * @param {Watcher} [watcher]
     */
    async shareItems(title, choice, share, watcher = {}) {
      const { lostImages, ...outgoing } = await write(title, choice, watcher);
      await shareOutgoing(outgoing, share);
      return { lostImages };
    },

    /** @type {(uri: string, watcher?: Watcher) => Promise<Archive>} */
    inspectArchive: (uri, watcher) => inspectArchive(device.exchange, uri, watcher),

    /** @type {(archive: Archive, watcher?: Watcher) => Promise<{ added: number, alreadyHere: number }>} */
    importArchive: (archive, watcher = {}) => load.importArchive()(parts, archive, watcher),
  };
}
