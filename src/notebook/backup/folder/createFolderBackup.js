import { newSeries, partName, seriesIn } from './partNames';
import { faultOf, isStorageFull, logUnexpected, NotebookError } from '../../NotebookError';
import { readSettings, writeSettings } from '../../settings/settings';
import { readLastStamp } from '../../storage/clock';
import { createQueue } from '../../storage/createQueue';
import { createSignal } from '../../storage/createSignal';
import { list } from '../../storage/statements';
import { load } from '../load';

/** @import { Fault } from '../../NotebookError' */
/** @import { Parts } from '../../openNotebook' */
/** @import { ChosenFolder, Folder } from '../../ports' */
/** @import { Watcher } from '../../progress' */
/** @import { Transaction } from '../../storage/database' */

/**
 * @typedef {object} Series
 * @property {string} name
 * @property {number} parts How many are finished.
 * @property {number} lastBytes The size of the last of them.
 * @property {number} stamp Where the clock stood for it.
 * @property {number} mostItems The most that the notebook has had meanwhile.
 * @property {Series | null} earlier The one that it follows, until its own first part is finished.
 */

/** @typedef {ChosenFolder & { series: Series | null, lostImages: number }} FolderBackup */

/** After this many a new series begins, which leaves out what has been replaced or deleted. */
const MOST_PARTS = 500;

/**
 * Whether another part can follow. The last one is measured, since the power may have failed under it.
 * @type {(folder: Folder, series: Series) => Promise<boolean>}
 */
async function canContinue(folder, { name, parts, lastBytes }) {
  const numbers = seriesIn(folder.fileNames).get(name) ?? [];
  return (
    parts === 0 ||
    (parts < MOST_PARTS &&
      numbers[parts - 1] === parts &&
      (await folder.open(partName(name, parts)))?.byteLength === lastBytes)
  );
}

/**
 * Keeps a backup in the folder that the learner has chosen.
 * @param {Parts} parts
 */
export function createFolderBackup(parts) {
  const { db, device } = parts;
  const enqueue = createQueue();
  const changed = createSignal();
  /** @type {{ isRunning: boolean, fault: Fault | null }} */
  let state = { isRunning: false, fault: null };

  /** @param {Partial<typeof state>} changes */
  function setState(changes) {
    state = { ...state, ...changes };
    changed.emit();
  }

  const readStored = async () => (await db.read(readSettings)).folderBackup;

  /**
   * Does nothing if the backup has been turned off or moved meanwhile, or all data cleared.
   * @param {FolderBackup} known
   * @param {(tx: Transaction, stored: FolderBackup) => Promise<unknown>} work
   */
  const writeIfCurrent = (known, work) =>
    db.write(async (tx) => {
      const stored = (await readSettings(tx)).folderBackup;
      const isCurrent =
        stored?.address === known.address && stored.series?.name === known.series?.name;
      if (isCurrent) {
        await work(tx, stored);
      }
      return isCurrent;
    });

  /**
   * Its name is stored first, so that a part which a kill cuts short is written over.
   * @param {FolderBackup} backup
   */
  async function beginSeries(backup) {
    const name = newSeries(device.now());
    const series = { name, parts: 0, lastBytes: 0, stamp: 0, mostItems: 0, earlier: backup.series };
    await writeIfCurrent(backup, async (tx, stored) => {
      await tx('DELETE FROM backedUpFiles');
      await writeSettings(tx, { folderBackup: { ...stored, series } });
    });
    return series;
  }

  /** @type {(folder: Folder, backup: FolderBackup & { series: Series }, items: number) => Promise<void>} */
  async function writePart(folder, backup, items) {
    const { series } = backup;
    const number = series.parts + 1;
    const part = { number, items, since: number > 1 ? series.stamp : undefined };
    const file = await folder.create(partName(series.name, number));
    let lastBytes = 0;
    /** @param {Uint8Array} bytes */
    const append = (bytes) => file.append(bytes).then(() => void (lastBytes += bytes.length));
    const { exportedAt, stamp, losses, packedPaths } = await load
      .exportArchive()(parts, { ...file, append }, { part }, {})
      .then((result) => file.finish().then(() => result))
      .catch(async (error) => {
        await file.discard();
        throw error;
      });

    const mostItems = Math.max(series.mostItems, items);
    const isNoted = await writeIfCurrent(backup, async (tx, stored) => {
      await tx('INSERT OR IGNORE INTO backedUpFiles SELECT value FROM json_each(?)', [
        list(packedPaths()),
      ]);
      await writeSettings(tx, {
        lastBackupAt: exportedAt,
        lastBackupStamp: stamp,
        folderBackup: {
          ...stored,
          series: { name: series.name, parts: number, lastBytes, stamp, mostItems, earlier: null },
          lostImages: stored.lostImages + losses.lostImages,
        },
      });
    });

    // A notebook that is damaged, or has lost half of its items, replaces nothing.
    const { earlier } = series;
    if (
      isNoted &&
      earlier &&
      losses.lostItems + losses.lostImages === 0 &&
      2 * items > earlier.mostItems
    ) {
      for (const each of seriesIn(folder.fileNames).get(earlier.name)?.reverse() ?? []) {
        await folder.remove(partName(earlier.name, each));
      }
    }
  }

  async function bringUpToDate() {
    const backup = await readStored();
    if (!backup) {
      return;
    }
    const folder = await device.folders.open(backup.address);
    const [{ items }] = await db.read((sql) => sql('SELECT count(*) AS items FROM items'));
    const current =
      backup.series && (await canContinue(folder, backup.series)) ? backup.series : null;
    const isUpToDate = current?.parts && current.stamp === (await db.read(readLastStamp));
    if (items > 0 && !isUpToDate) {
      setState({ isRunning: true });
      await writePart(folder, { ...backup, series: current ?? (await beginSeries(backup)) }, items);
    }
  }

  /** Writes what has changed, if anything has. It never rejects: a fault shows in the state. */
  const keepFolderBackup = () =>
    enqueue(bringUpToDate).then(
      () => setState({ isRunning: false, fault: null }),
      (error) => {
        logUnexpected(error);
        const fault = isStorageFull(error) ? new NotebookError('folder-full') : faultOf(error);
        setState({ isRunning: false, fault: fault ?? new NotebookError('folder-unreachable') });
      },
    );

  /** @param {FolderBackup | null} folderBackup */
  async function store(folderBackup) {
    await db.write((tx) => writeSettings(tx, { folderBackup }));
    setState({ fault: null });
  }

  return {
    canChooseFolder: device.folders.canChoose,
    onFolderBackupChange: changed.subscribe,
    getFolderBackupState: () => state,
    keepFolderBackup,

    /**
     * Asks for a folder, and starts the backup without waiting for it. Where the series is found in
     * that folder, it goes on.
     * @param {{ isAgain?: boolean }} [options] Access to the present folder is asked for first.
     */
    async chooseBackupFolder({ isAgain = false } = {}) {
      const before = await readStored();
      const chosen = await device.folders.choose(isAgain ? before?.address : undefined);
      if (chosen) {
        await store({ series: null, lostImages: 0, ...(await readStored()), ...chosen });
        keepFolderBackup();
      }
    },

    /** The files stay. */
    stopFolderBackup: () => store(null),

    async forgetLostImages() {
      const backup = await readStored();
      await store(backup && { ...backup, lostImages: 0 });
    },

    /** Asks for a folder, and gives the backups in it, newest first. Null if none is chosen. */
    async findFolderBackups() {
      const chosen = await device.folders.choose();
      if (!chosen) {
        return null;
      }
      const { findBackups, openSeries } = load.folderArchives();
      const folder = await device.folders.open(chosen.address);
      const found = await findBackups(folder);
      if (found.length === 0) {
        throw new NotebookError('folder-empty');
      }
      return found.map((backup) => ({
        ...backup,
        /** @param {Watcher} watcher */
        inspect: (watcher) => openSeries(folder, backup.series, watcher),
        /** Has this notebook back up to the same folder, and gives its name, unless it has a folder. */
        async adoptFolder() {
          if (await readStored()) {
            return null;
          }
          await store({ ...chosen, series: null, lostImages: 0 });
          keepFolderBackup();
          return chosen.name;
        },
      }));
    },
  };
}
