import { findNewItems } from './findNewItems';
import { unpackNames, unpackPapers, unpackSettings } from './packedNotebook';
import { cleanFields, EMPTY_FORM } from '../items/fields';
import { NotebookError } from '../NotebookError';
import { progressOf, stretchOf } from '../progress';
import { isWholeJpeg } from '../storage/jpegFiles';
import { newId } from '../storage/newId';
import { isSmallThumbnail } from '../storage/smallThumbnails';
import { LIST, list } from '../storage/statements';

/** @import { PackedItem } from './manifestSchema' */
/** @import { Archive } from './openArchive' */
/** @import { ItemRecord } from '../items/writeItems' */
/** @import { Parts } from '../openNotebook' */
/** @import { Watcher } from '../progress' */

// Rows, their indexes and the journal, for each byte of the manifest.
const DATABASE_SHARE = 3;

/**
 * Describes the items as they will be stored, with a new loose path for each file. A file that the
 * archive lacks gets one too: a thumbnail is made there when it is first shown.
 * @param {Pick<Parts, 'db' | 'fileJobs'>} parts
 * @param {PackedItem[]} items
 */
async function plan({ db, fileJobs }, items) {
  const sides = items.flatMap((item) => item.sides);
  const entries = sides.flatMap(({ files }) => Object.values(files));
  const names = [...new Set(entries.filter((name) => name !== null))];
  const paths = await fileJobs.newPaths(
    names.length + entries.filter((name) => name === null).length,
  );
  const pathOf = new Map(names.map((name, index) => [name, paths[index]]));
  let spare = names.length;
  /** @param {string | null} name */
  const pathFor = (name) => (name !== null && pathOf.get(name)) || paths[spare++];

  const here = await db.read((sql) =>
    sql(`SELECT id FROM sides WHERE id IN ${LIST}`, [list(sides.map(({ id }) => id))]),
  );
  const takenIds = new Set(here.map(({ id }) => id));
  /** @param {string} wanted */
  function sideIdFor(wanted) {
    const id = takenIds.has(wanted) ? newId() : wanted;
    takenIds.add(id);
    return id;
  }

  /** @type {ItemRecord[]} */
  const records = items.map(({ id, sides: packedSides, history, ...fields }) => ({
    id,
    fields: cleanFields({ ...EMPTY_FORM, ...fields }),
    past: history,
    sides: packedSides.map(({ files, ...side }) => ({
      ...side,
      id: sideIdFor(side.id),
      originalPath: pathFor(files.original),
      editedPath: pathFor(files.edited),
      thumbnailPath: pathFor(files.thumbnail),
      erasedPath: files.erased === undefined ? null : pathFor(files.erased),
      writtenPath: files.written === undefined ? null : pathFor(files.written),
      brushStrokes: [],
    })),
  }));
  return { records, pathOf };
}

/**
 * @param {Pick<Parts, 'device'>} parts
 * @param {Archive} archive
 * @param {Map<string, string>} pathOf
 * @param {Watcher} watcher
 */
async function unpackImages({ device }, archive, pathOf, watcher) {
  const byteLength = [...pathOf.keys()].reduce((sum, name) => sum + archive.sizeOf(name), 0);
  const needed = byteLength + DATABASE_SHARE * archive.manifestBytes;
  if (needed > (await device.exchange.freeSpace())) {
    throw new NotebookError('archive-no-room', { megabytes: Math.ceil(needed / 1e6) });
  }

  const remakeable = new Set(
    archive.manifest.items.flatMap(({ sides }) =>
      sides.flatMap(({ files: { thumbnail, original, edited } }) =>
        original && thumbnail !== original && thumbnail !== edited ? [thumbnail] : [],
      ),
    ),
  );
  const advance = progressOf(watcher, byteLength);
  await archive.readImages(pathOf, async (name, bytes) => {
    if (!isWholeJpeg(bytes)) {
      throw new NotebookError('archive-bad-image', { name });
    }
    if (!(remakeable.has(name) && isSmallThumbnail(bytes))) {
      await device.files.write(/** @type {string} */ (pathOf.get(name)), bytes);
    }
    advance(bytes.length);
  });
}

/**
 * Adds what is new in an archive: its files first, as loose ones, then everything else in one
 * transaction. No item that is here changes.
 * @param {Parts} parts
 * @param {Archive} archive
 * @param {Watcher} watcher
 */
export async function importArchive(parts, archive, watcher) {
  const { items, notebook, exportedAt } = archive.manifest;
  const advance = progressOf(stretchOf(watcher, 0.9, 1), items.length);
  /** @type {ItemRecord[]} */
  let records = [];
  /** @type {Map<string, string>} */
  let idsHere;

  await parts.writer.saveItems(
    async () => {
      const found = await findNewItems(parts, archive, stretchOf(watcher, 0, 0.1));
      idsHere = found.idsHere;
      const planned = await plan(parts, found.newItems);
      await unpackImages(parts, archive, planned.pathOf, stretchOf(watcher, 0.1, 0.9));
      return (records = planned.records);
    },
    {
      async first(tx) {
        advance(0);
        if (notebook) {
          await unpackSettings(tx, notebook, exportedAt);
          await unpackPapers(tx, notebook, idsHere);
          await unpackNames(
            tx,
            notebook,
            records.map(({ fields }) => fields),
            parts.device.now(),
          );
        }
      },
      onWritten: advance,
    },
  );
  return { added: records.length, alreadyHere: items.length - records.length };
}
