import { APP, FORMAT_VERSION } from './manifestSchema';
import { packNotebook } from './packedNotebook';
import { writeZip } from '../exchange/zip';
import { cutOut } from '../images/cutOut';
import { fieldsOf } from '../items/fields';
import { readItems } from '../items/readItems';
import { withoutRenditions } from '../pages/sides';
import { progressOf } from '../progress';
import { readReviewsOf } from '../review/reviews';
import { scheduleOf } from '../review/schedule';
import { readAll } from '../storage/jpegFiles';
import { batchesOf, LIST, list } from '../storage/statements';

/** @import { PackedItem, PackedSide } from './manifestSchema' */
/** @import { SavedSide } from '../pages/sides' */
/** @import { Parts } from '../openNotebook' */
/** @import { OutgoingFile } from '../ports' */
/** @import { Watcher } from '../progress' */

/**
 * The chosen items, to share. Without one, the whole notebook is backed up.
 * @typedef {{ ids: string[], withHistory: boolean }} Choice
 */

const ITEMS_PER_READ = 100;

/**
 * Adds sides' images to an archive, and gives their descriptions.
 * @param {Pick<Parts, 'images'>} parts
 * @param {ReturnType<typeof writeZip>} zip
 */
function createSidePacker({ images }, zip) {
  /** @type {Map<string, string | null>} The entry of each whole photo, which sides may share. */
  const photos = new Map();

  /** @type {(path: string, name: string) => Promise<string | null>} Null for a file that is lost. */
  async function add(path, name) {
    const file = await images.openInJob(path);
    if (file) {
      await zip.add(name, [await readAll(file)]);
    }
    return file && name;
  }

  /** @type {(side: SavedSide, files: PackedSide['files']) => PackedSide} */
  const describeSide = (saved, files) => {
    const { originalPath, erasedPath, brushStrokes, ...side } = withoutRenditions(saved);
    return { ...side, files };
  };

  /** @param {SavedSide} side */
  const addCrops = async ({ id, editedPath, writtenPath }) => ({
    edited: await add(editedPath, `images/${id}.jpg`),
    written: writtenPath && (await add(writtenPath, `written/${id}.jpg`)),
  });

  return {
    /** @param {SavedSide} side */
    async whole(side) {
      const { edited, written } = await addCrops(side);
      // An item that was shared has its crops for photos.
      const crops = new Map([
        [side.editedPath, edited],
        [side.writtenPath, written],
      ]);
      /** @type {(path: string, folder: string) => Promise<string | null>} */
      async function addPhoto(path, folder) {
        if (!photos.has(path)) {
          photos.set(path, crops.get(path) ?? (await add(path, `${folder}/${side.id}.jpg`)));
        }
        return photos.get(path) ?? null;
      }
      return describeSide(side, {
        edited,
        original: await addPhoto(side.originalPath, 'originals'),
        thumbnail: await add(side.thumbnailPath, `thumbnails/${side.id}.jpg`),
        ...(side.erasedPath && { erased: await addPhoto(side.erasedPath, 'erased'), written }),
      });
    },

    /**
     * Only what the crop shows. Even a thumbnail's edge is blended from pixels outside it.
     * @param {SavedSide} side
     */
    async cropOnly(side) {
      const { edited, written } = await addCrops(side);
      const whole = side.erasedPath
        ? { original: written, erased: edited, written }
        : { original: edited };
      return describeSide(cutOut(side), { edited, thumbnail: null, ...whole });
    },
  };
}

/**
 * Streams an archive into a file. Run it as a file job, so that no image goes meanwhile.
 * @param {Pick<Parts, 'db' | 'device' | 'images'>} parts
 * @param {OutgoingFile} file
 * @param {Choice | null} choice
 * @param {Watcher} watcher
 */
export async function exportArchive(parts, file, choice, watcher) {
  const { db, device } = parts;
  const exportedAt = device.now();
  const rows = await db.read((sql) =>
    choice
      ? sql(`SELECT id FROM items WHERE id IN ${LIST} ORDER BY seq`, [list(choice.ids)])
      : sql('SELECT id FROM items ORDER BY seq'),
  );
  const advance = progressOf(watcher, rows.length);
  const zip = writeZip(file, exportedAt);
  const packSide = createSidePacker(parts, zip)[choice ? 'cropOnly' : 'whole'];
  const encoder = new TextEncoder();
  /** @type {Uint8Array[]} An item a line, which takes less memory than objects and reads well. */
  const lines = [];
  let lostImages = 0;

  for (const ids of batchesOf(
    rows.map(({ id }) => id),
    ITEMS_PER_READ,
  )) {
    const reviewsOf = await db.read((sql) => readReviewsOf(sql, ids));
    for (const item of await db.read((sql) => readItems(sql, ids))) {
      const { id, createdAt, updatedAt } = item;
      /** @type {PackedItem} */
      const packed = { id, ...fieldsOf(item), sides: [] };
      for (const side of item.sides) {
        packed.sides.push(await packSide(side));
      }
      if (!choice || choice.withHistory) {
        packed.history = { ...scheduleOf(item), createdAt, updatedAt, reviews: reviewsOf(id) };
      }
      lines.push(encoder.encode(`${lines.length > 0 ? ',' : ''}\n${JSON.stringify(packed)}`));
      lostImages += packed.sides.filter(({ files }) => !files.edited).length;
      advance(1);
    }
  }

  const notebook = choice ? undefined : await db.read(packNotebook);
  const head = JSON.stringify({ app: APP, formatVersion: FORMAT_VERSION, exportedAt, notebook });
  const [opening, closing] = [`${head.slice(0, -1)},"items":[`, '\n]}\n'];
  await zip.add('manifest.json', [encoder.encode(opening), ...lines, encoder.encode(closing)]);
  await zip.close();
  advance(0);
  return { exportedAt, lostImages };
}
