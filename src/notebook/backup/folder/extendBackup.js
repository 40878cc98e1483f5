/** Adds a part to the automatic backup, and decides when a series begins and when an old one may go. */

import { newSeries, partName, seriesIn } from './partNames';
import { readSettings, writeSettings } from '../../settings/settings';
import { readLastStamp } from '../../storage/clock';
import { list } from '../../storage/statements';
import { load } from '../load';

/** @import { Parts } from '../../openNotebook' */
/** @import { ChosenFolder, Folder } from '../../ports' */
/** @import { Transaction } from '../../storage/database' */
/** @import { Part } from '../export/exportArchive' */

/**
 * @typedef {object} Series
 * @property {string} name
 * @property {number} begun The number of the last part that this notebook has begun.
 * @property {number} finished The number of the last one that it has finished.
 * @property {number} lastBytes The size of that part.
 * @property {number} stamp Where the clock stood for it.
 * @property {number} mostItems The most that the notebook has had meanwhile.
 * @property {Series | null} earlier The one that it follows, until its own first part is finished.
 */

/** @typedef {ChosenFolder & { series: Series | null, lostImages: number }} FolderBackup */

/** After this many a new series begins, which leaves out what has been replaced or deleted. */
const MOST_PARTS = 500;

/**
 * The parts of a series in the folder. Null if there are more than this notebook has begun: it is
 * then an older copy of the one that wrote them, and must leave them alone.
 * @type {(folder: Folder, series: Series) => number[] | null}
 */
function ownPartsIn(folder, { name, begun }) {
  const numbers = seriesIn(folder.fileNames).get(name) ?? [];
  return numbers.some((number) => number > begun) ? null : numbers;
}

/**
 * Whether another part can follow. The last one is measured, since the power may have failed under it.
 * @type {(folder: Folder, series: Series) => Promise<boolean>}
 */
async function canContinue(folder, series) {
  const { name, finished, lastBytes } = series;
  const numbers = ownPartsIn(folder, series);
  if (!numbers || finished >= MOST_PARTS) {
    return false;
  }
  return (
    finished === 0 ||
    (numbers[finished - 1] === finished &&
      (await folder.open(partName(name, finished)))?.byteLength === lastBytes)
  );
}

/**
 * A part that fails is not left behind.
 * @param {Parts} parts
 * @param {import('../../ports').OutgoingFile} file
 * @param {Part} part
 */
async function writePart(parts, file, part) {
  let byteLength = 0;
  /** @param {Uint8Array} bytes */
  function append(bytes) {
    byteLength += bytes.length;
    return file.append(bytes);
  }
  try {
    const written = await load.exportArchive()(parts, { ...file, append }, { part }, {});
    await file.finish();
    return { ...written, byteLength };
  } catch (error) {
    await file.discard();
    throw error;
  }
}

/**
 * Writes what has changed, if anything has. An empty notebook writes nothing.
 * @param {Parts} parts
 * @param {FolderBackup} backup
 * @param {() => void} onWriting
 */
export async function extendBackup(parts, backup, onWriting) {
  const { db, device } = parts;

  /**
   * Does nothing if the backup has been turned off or moved meanwhile, or all data cleared.
   * @param {Series | null} known
   * @param {(tx: Transaction, stored: FolderBackup) => Promise<unknown>} work
   */
  const writeIfCurrent = (known, work) =>
    db.write(async (tx) => {
      const stored = (await readSettings(tx)).folderBackup;
      const isCurrent = stored?.address === backup.address && stored.series?.name === known?.name;
      if (isCurrent) {
        await work(tx, stored);
      }
      return isCurrent;
    });

  const folder = await device.folders.open(backup.address);
  const [{ items }] = await db.read((sql) => sql('SELECT count(*) AS items FROM items'));
  const last =
    backup.series && (await canContinue(folder, backup.series))
      ? backup.series
      : {
          name: newSeries(device.now()),
          finished: 0,
          lastBytes: 0,
          stamp: 0,
          mostItems: 0,
          earlier: backup.series,
        };
  if (items === 0 || (last.finished > 0 && last.stamp === (await db.read(readLastStamp)))) {
    return;
  }

  // It is noted first, so that a part which a kill cuts short is known to be this notebook's own.
  const number = last.finished + 1;
  const series = { ...last, begun: number };
  const isBegun = await writeIfCurrent(backup.series, async (tx, stored) => {
    if (number === 1) {
      await tx('DELETE FROM backedUpFiles');
    }
    await writeSettings(tx, { folderBackup: { ...stored, series } });
  });
  if (!isBegun) {
    return;
  }
  onWriting();
  const { exportedAt, stamp, losses, packedPaths, byteLength } = await writePart(
    parts,
    await folder.create(partName(series.name, number)),
    { number, items, since: number > 1 ? series.stamp : undefined },
  );
  const isFinished = await writeIfCurrent(series, async (tx, stored) => {
    await tx('INSERT OR IGNORE INTO backedUpFiles SELECT value FROM json_each(?)', [
      list(packedPaths()),
    ]);
    const mostItems = Math.max(series.mostItems, items);
    await writeSettings(tx, {
      lastBackupAt: exportedAt,
      lastBackupStamp: stamp,
      folderBackup: {
        ...stored,
        series: {
          ...series,
          finished: number,
          lastBytes: byteLength,
          stamp,
          mostItems,
          earlier: null,
        },
        lostImages: stored.lostImages + losses.lostImages,
      },
    });
  });

  // A notebook that is damaged, or has lost half of its items, replaces nothing.
  const { earlier } = series;
  const isSound = losses.lostItems + losses.lostImages === 0;
  if (isFinished && earlier && isSound && 2 * items > earlier.mostItems) {
    for (const each of ownPartsIn(folder, earlier)?.reverse() ?? []) {
      await folder.remove(partName(earlier.name, each));
    }
  }
}
