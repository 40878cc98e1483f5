import { entryOf, isUnpacked } from './unpackItem';
import { NotebookError } from '../../NotebookError';
import { filesOf, isCropOnly, withFilesReplaced } from '../../pages/sides';
import { progressOf } from '../../progress';
import { wholeJpegIn } from '../../storage/jpegFiles';
import { isSmallThumbnail } from '../../storage/smallThumbnails';

/** @import { ItemRecord } from '../../items/records' */

// Rows, their indexes and the journal, for each byte of the manifest.
const DATABASE_SHARE = 3;

/**
 * Writes the files that some records need, as loose ones, and repairs lost photos. A file that the
 * archive lacks gets a path too: a thumbnail is made there when it is first shown. Run it in a file job.
 *
 * @param {Pick<import('../../openNotebook').Parts, 'device' | 'fileJobs'>} parts
 * @param {import('./openArchive').Archive} archive
 * @param {import('./planImport').ImportPlan} plan
 * @param {ItemRecord[]} records
 * @param {import('../../progress').Watcher} watcher
 * @returns {Promise<(record: ItemRecord) => ItemRecord>} Gives a record the paths of those files.
 */
export async function unpackFiles({ device, fileJobs }, archive, plan, records, watcher) {
  const sides = records.flatMap((record) => record.sides);
  const wanted = [...new Set(sides.flatMap(filesOf))].filter(
    (path) => !isUnpacked(path) && !plan.photosHere.has(path),
  );
  const paths = await fileJobs.newPaths(wanted.length);
  const pairs = wanted.map((there, n) => ({ there, here: paths[n] }));

  /** @type {Map<string, string[]>} */
  const targets = new Map();
  let byteLength = 0;
  for (const { there, here } of [...pairs, ...plan.repairs]) {
    const entry = entryOf(there);
    if (entry) {
      targets.set(entry, [...(targets.get(entry) ?? []), here]);
      byteLength += archive.sizes.get(entry) ?? 0;
    }
  }
  const share = Math.min(records.length / (archive.manifest.items.length || 1), 1);
  const needed = byteLength + DATABASE_SHARE * archive.manifestBytes * share;
  if (needed > (await device.exchange.freeSpace())) {
    throw new NotebookError('archive-no-room', { megabytes: Math.ceil(needed / 1e6) });
  }

  const remakeable = new Set(
    sides
      .filter((side) => entryOf(side.originalPath) && !isCropOnly(side))
      .flatMap(({ thumbnailPath, originalPath, editedPath }) =>
        [originalPath, editedPath].includes(thumbnailPath) ? [] : entryOf(thumbnailPath),
      ),
  );
  const advance = progressOf(watcher, byteLength);
  await archive.readImages(targets, async (name, bytes) => {
    const jpeg = bytes && wholeJpegIn(bytes);
    if (!jpeg) {
      // It was sound when it was checked.
      throw new NotebookError('archive-damaged');
    }
    for (const path of remakeable.has(name) && isSmallThumbnail(jpeg)
      ? []
      : (targets.get(name) ?? [])) {
      await device.files.write(path, jpeg);
    }
    advance(jpeg.length);
  });

  const pathOf = new Map([
    ...plan.photosHere,
    ...pairs.map(({ there, here }) => /** @type {const} */ ([there, here])),
  ]);
  return (record) => ({
    ...record,
    sides: record.sides.map((side) => withFilesReplaced(side, (path) => pathOf.get(path) ?? path)),
  });
}
