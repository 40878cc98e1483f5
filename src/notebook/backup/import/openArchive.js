import { checkSize, leavesFolder, listArchive } from './listArchive';
import { LIMITS } from '../../limits';
import { NotebookError } from '../../NotebookError';
import { progressOf, stretchOf } from '../../progress';
import { wholeJpegIn } from '../../storage/jpegFiles';

/** @import { Listing } from './listArchive' */
/** @import { Watcher } from '../../progress' */
/** @import { PackedItem, PackedSide } from '../manifestSchema' */

/**
 * An image that is damaged in the archive, and cannot be made again. Where `keepsCrop`, it still
 * shows, and only the whole photo is gone.
 * @typedef {Pick<PackedItem, 'subject' | 'questionText'> & { number: number, keepsCrop: boolean }} LostImage
 */

/**
 * An archive that has been checked in full.
 * @typedef {Listing & { contents: ReturnType<typeof contentsOf>, lostImages: LostImage[] }} Archive
 */

/**
 * @param {Listing['manifest']} manifest
 * @param {Set<string>} deletedIds
 */
function contentsOf({ notebook, exportedAt, items: all }, deletedIds) {
  const items = all.filter(({ id }) => !deletedIds.has(id));
  return {
    isBackup: Boolean(notebook),
    exportedAt,
    items: items.length,
    images: items.reduce((sum, { sides }) => sum + sides.length, 0),
    reviews: items.reduce((sum, { history }) => sum + (history?.reviews.length ?? 0), 0),
    subjects: [...new Set(items.map(({ subject }) => subject))],
  };
}

/**
 * Reads every image that the manifest names, and gives what is wrong with each that is not sound.
 * @param {Listing} listing
 * @param {Watcher} watcher
 */
async function findFaults({ manifest, sizes, readImages }, watcher) {
  const names = new Set(
    manifest.items.flatMap(({ sides }) =>
      sides.flatMap(({ files }) => Object.values(files).filter((name) => name !== null)),
    ),
  );
  /** @type {Map<string, NotebookError>} */
  const faults = new Map();
  for (const name of names) {
    if (leavesFolder(name)) {
      throw new NotebookError('archive-unsafe-path');
    }
    checkSize({ name, byteLength: sizes.get(name) ?? 0 }, LIMITS.imageMegabytes);
    if (!sizes.has(name)) {
      faults.set(name, new NotebookError('archive-missing-image', { name }));
    }
  }
  const advance = progressOf(watcher, names.size);
  await readImages(names, (name, bytes) => {
    if (!bytes || !wholeJpegIn(bytes)) {
      faults.set(
        name,
        new NotebookError(bytes ? 'archive-bad-image' : 'archive-damaged', { name }),
      );
    }
    advance(1);
  });
  return faults;
}

/**
 * The items as if the notebook that exported them had lacked the damaged files.
 * @param {PackedItem[]} all
 * @param {{ has: (name: string) => boolean }} damaged
 */
function withoutDamaged(all, damaged) {
  /** @type {LostImage[]} */
  const lostImages = [];
  const items = all.map((item, index) => {
    const sides = item.sides.map((side) => {
      const files = /** @type {PackedSide['files']} */ (
        Object.fromEntries(
          Object.entries(side.files).map(([role, name]) => [
            role,
            name && damaged.has(name) ? null : name,
          ]),
        )
      );
      const source = 'erased' in files ? files.erased : files.original;
      const keepsCrop = Boolean(files.edited ?? source);
      const losesPhoto =
        files.original !== side.files.original || files.erased !== side.files.erased;
      if (losesPhoto || (!keepsCrop && side.files.edited)) {
        const { subject, questionText } = item;
        lostImages.push({ subject, questionText, number: index + 1, keepsCrop });
      }
      return { ...side, files };
    });
    return { ...item, sides };
  });
  return { items, lostImages };
}

/**
 * Checks every image. If any is damaged it rejects, and the error's `intact` is the rest of the archive.
 * @param {Listing} listing
 * @param {Watcher} watcher
 * @param {{ deletedIds?: Set<string>, fault?: NotebookError }} [known] Of an automatic backup.
 * @returns {Promise<Archive>}
 */
export async function checkArchive(listing, watcher, { deletedIds = new Set(), fault } = {}) {
  const faults = await findFaults(listing, watcher);
  const archive = {
    ...listing,
    contents: contentsOf(listing.manifest, deletedIds),
    lostImages: [],
  };
  const first = fault ?? faults.values().next().value;
  if (first) {
    const { items, lostImages } = withoutDamaged(listing.manifest.items, faults);
    const intact = { ...archive, manifest: { ...listing.manifest, items }, lostImages };
    throw Object.assign(first, { intact });
  }
  return archive;
}

/**
 * Checks all of a ZIP. Writes nothing.
 * @param {import('../../ports').OpenFile} file
 * @param {Watcher} watcher
 */
export async function openArchive(file, watcher) {
  const listing = await listArchive(file, stretchOf(watcher, 0, 0.2));
  if ((listing.manifest.part?.number ?? 1) > 1) {
    throw new NotebookError('archive-one-part');
  }
  return checkArchive(listing, stretchOf(watcher, 0.2, 1));
}
