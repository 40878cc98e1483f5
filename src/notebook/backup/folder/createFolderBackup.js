import { faultOf, isStorageFull, logUnexpected, NotebookError } from '../../NotebookError';
import { readSettings, writeSettings } from '../../settings/settings';
import { createQueue } from '../../storage/createQueue';
import { createSignal } from '../../storage/createSignal';
import { load } from '../load';
import { extendBackup } from './extendBackup';

/** @import { Fault } from '../../NotebookError' */
/** @import { Parts } from '../../openNotebook' */
/** @import { Watcher } from '../../progress' */
/** @import { FolderBackup } from './extendBackup' */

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

  async function bringUpToDate() {
    const backup = await readStored();
    if (backup) {
      await extendBackup(parts, backup, () => setState({ isRunning: true }));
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
