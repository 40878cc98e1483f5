import { load } from './load';
import { dayOf } from '../days';
import { shareOutgoing, writeOutgoing } from '../exchange/outgoing';
import { logUnexpected, NotebookError } from '../NotebookError';
import { writeSettings } from '../settings/settings';

/** @import { Choice } from './export/exportArchive' */
/** @import { ImportOptions } from './import/importArchive' */
/** @import { Archive } from './import/openArchive' */
/** @import { Counts, ImportPlan } from './import/planImport' */
/** @import { Deliver } from '../exchange/outgoing' */
/** @import { Parts } from '../openNotebook' */
/** @import { Exchange } from '../ports' */
/** @import { Watcher } from '../progress' */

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

/**
 * What can still be imported of an archive that has been refused as damaged.
 * @type {(error: any) => Archive | null}
 */
export const intactPartOf = (error) => error?.intact ?? null;

/** @param {Parts} parts */
export function createArchives(parts) {
  const { db, device } = parts;

  /**
   * @param {string} title
   * @param {Choice | undefined} choice
   * @param {Watcher} watcher
   */
  const write = (title, choice, watcher) =>
    writeOutgoing(
      device.exchange,
      { name: `${title} ${dayOf(device.now())}.zip`, mimeType: 'application/zip' },
      (file) => load.exportArchive()(parts, file, { choice }, watcher),
    );

  return {
    /**
     * Counts as a backup only if `save` says that the file was saved.
     * @param {string} title Begins the file's name.
     * @param {Deliver} save
     * @param {Watcher} [watcher]
     */
    async backUp(title, save, watcher = {}) {
      const { file, discard, exportedAt, stamp, losses } = await write(title, undefined, watcher);
      const isSaved = await save(file).finally(discard);
      if (isSaved) {
        // The backup is good even if the notebook is too damaged or too full to note it.
        await db
          .write((tx) => writeSettings(tx, { lastBackupAt: exportedAt, lastBackupStamp: stamp }))
          .catch(logUnexpected);
      }
      return { isSaved, ...losses };
    },

    /**
     * @param {string} title
     * @param {Choice} choice
     * @param {Deliver} share
     * @param {Watcher} [watcher]
     */
    async shareItems(title, choice, share, watcher = {}) {
      const { losses, ...outgoing } = await write(title, choice, watcher);
      await shareOutgoing(outgoing, share);
      return losses;
    },

    /** @type {(uri: string, watcher?: Watcher) => Promise<Archive>} */
    inspectArchive: (uri, watcher) => inspectArchive(device.exchange, uri, watcher),

    /** @type {(archive: Archive, watcher?: Watcher) => Promise<ImportPlan>} */
    planImport: (archive, watcher = {}) => load.planImport()(parts, archive, watcher),

    /** @type {(archive: Archive, watcher?: Watcher, options?: ImportOptions) => Promise<Counts>} */
    importArchive: (archive, watcher = {}, options = {}) =>
      load.importArchive()(parts, archive, watcher, options),
  };
}
