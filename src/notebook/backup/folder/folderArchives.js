/** Reads the automatic backups in a folder, each series as one archive. */

import { partName, seriesIn } from './partNames';
import { renameFields } from '../../merging/mergeNameLists';
import { faultOf, NotebookError } from '../../NotebookError';
import { progressOf, stretchOf } from '../../progress';
import { listArchive } from '../import/listArchive';
import { checkArchive } from '../import/openArchive';

/** @import { Folder } from '../../ports' */
/** @import { Watcher } from '../../progress' */
/** @import { PackedItem } from '../manifestSchema' */
/** @import { Listing } from '../import/listArchive' */
/** @typedef {{ series: string, exportedAt: number, items: number }} FoundBackup */

/** How a part reads that was still being written. */
const UNFINISHED = ['archive-cut-short', 'archive-not-zip'];

/**
 * @param {Folder} folder
 * @param {string} name
 * @returns {Promise<Listing | 'unfinished' | 'damaged'>}
 */
async function listPart(folder, name) {
  const file = await folder.open(name);
  return !file
    ? 'damaged'
    : listArchive(file, {}).catch((error) => {
        const code = faultOf(error)?.code;
        if (!code || code === 'archive-newer') {
          throw error;
        }
        return UNFINISHED.includes(code) ? 'unfinished' : 'damaged';
      });
}

/**
 * Newest first.
 * @param {Folder} folder
 * @returns {Promise<FoundBackup[]>}
 */
export async function findBackups(folder) {
  const found = [];
  for (const [series, numbers] of seriesIn(folder.fileNames)) {
    for (const number of numbers.reverse()) {
      const listing = await listPart(folder, partName(series, number));
      if (typeof listing !== 'string') {
        const { exportedAt, part, items } = listing.manifest;
        found.push({ series, exportedAt, items: part?.items ?? items.length });
        break;
      }
    }
  }
  return found.sort((a, b) => b.exportedAt - a.exportedAt);
}

/**
 * Joins a series: the last version of each item, under its latest names, and the last part's lists. Items that were deleted
 * meanwhile are still there, so that the learner can bring them back.
 * @param {Folder} folder
 * @param {string} series
 * @param {Watcher} watcher
 */
export async function openSeries(folder, series, watcher) {
  const count = seriesIn(folder.fileNames).get(series)?.at(-1) ?? 0;
  const advance = progressOf(stretchOf(watcher, 0, 0.2), count);
  /** @type {Map<string, { packed: PackedItem, stamp: number, renamesSeen: number }>} */
  const items = new Map();
  /** @type {Pick<Listing, 'sizes' | 'readImages'>[]} */
  const parts = [];
  let [manifestBytes, lost] = [0, 0];
  let last;

  for (let number = 1; number <= count; number++) {
    const listing = await listPart(folder, partName(series, number));
    if (typeof listing === 'string') {
      lost += listing === 'unfinished' && number === count ? 0 : 1;
    } else {
      last = listing.manifest;
      const stamp = last.notebook?.stamp ?? 0;
      const renamesSeen = last.notebook?.renames.length ?? 0;
      last.items.forEach((packed) => items.set(packed.id, { packed, stamp, renamesSeen }));
      parts.push({ sizes: listing.sizes, readImages: listing.readImages });
      manifestBytes += listing.manifestBytes;
    }
    advance(1);
  }
  if (!last) {
    throw new NotebookError('folder-empty');
  }

  const { renames = [], deletions = [] } = last.notebook ?? {};
  const upToDate = [...items.values()].map(({ packed, renamesSeen }) =>
    renameFields(packed, packed.stamps ?? { base: [0] }, renames.slice(renamesSeen)),
  );
  /** @type {Listing} */
  const joined = {
    manifest: { ...last, items: upToDate },
    manifestBytes,
    sizes: new Map(parts.flatMap(({ sizes }) => [...sizes])),
    async readImages(wanted, take) {
      for (const { readImages } of parts) {
        await readImages(wanted, take);
      }
    },
  };

  return checkArchive(joined, stretchOf(watcher, 0.2, 1), {
    deletedIds: new Set(
      deletions.flatMap(({ id, stamp }) => (stamp > (items.get(id)?.stamp ?? 0) ? id : [])),
    ),
    fault: lost > 0 ? new NotebookError('archive-parts-lost', { lost, all: count }) : undefined,
  });
}
