import { cutAtEdges } from '../../geometry/strokes';
import { cutOut } from '../../images/cutOut';
import { withoutRenditions } from '../../pages/sides';
import { readAll, wholeJpegIn } from '../../storage/jpegFiles';

/** @import { PackedSide } from '../manifestSchema' */
/** @import { SavedSide } from '../../pages/sides' */

/** @type {(side: SavedSide, files: PackedSide['files']) => PackedSide} */
function describeSide(saved, files) {
  const { originalPath, erasedPath, brushStrokes, ...side } = withoutRenditions(saved);
  return { ...side, files };
}

/**
 * Adds sides' images to an archive, and gives their descriptions.
 * @param {Pick<import('../../openNotebook').Parts, 'images'>} parts
 * @param {ReturnType<typeof import('../../exchange/zip').writeZip>} zip
 * @param {(path: string) => Promise<boolean>} [isInEarlierPart] Given for an automatic backup, whose
 *   entries are named by their paths so that a later part can refer to them.
 */
export function createSidePacker({ images }, zip, isInEarlierPart) {
  /** @type {Map<string, string | null>} The entry of each file, which sides may share. */
  const entries = new Map();

  /** @type {(path: string, known?: { isDamaged: boolean }) => Promise<Uint8Array | null>} */
  async function readJpeg(path, known) {
    const file = await images.open(path, known);
    const jpeg = file && wholeJpegIn(await readAll(file));
    return jpeg ?? (file && !known ? readJpeg(path, { isDamaged: true }) : null);
  }

  /** @type {(path: string, name: string) => Promise<string | null>} */
  async function write(path, name) {
    if (await isInEarlierPart?.(path)) {
      return name;
    }
    const jpeg = await readJpeg(path);
    if (jpeg) {
      await zip.add(name, [jpeg]);
    }
    return jpeg && name;
  }

  /** @type {(path: string, folder: string, side: SavedSide) => Promise<string | null>} Null if it is lost. */
  async function add(path, folder, { id }) {
    if (!entries.has(path)) {
      entries.set(path, await write(path, isInEarlierPart ? path : `${folder}/${id}.jpg`));
    }
    return entries.get(path) ?? null;
  }

  /** @param {SavedSide} side */
  const addWritten = async (side) => side.writtenPath && add(side.writtenPath, 'written', side);

  return {
    packedPaths: () => [...entries].flatMap(([path, name]) => (name ? path : [])),

    /** @param {SavedSide} side */
    async whole(side) {
      const edited = await add(side.editedPath, 'images', side);
      const written = await addWritten(side);
      return describeSide(side, {
        edited,
        original: await add(side.originalPath, 'originals', side),
        thumbnail: await add(side.thumbnailPath, 'thumbnails', side),
        ...(side.erasedPath && { erased: await add(side.erasedPath, 'erased', side), written }),
      });
    },

    /**
     * Only what the crop shows. Even a thumbnail's edge is blended from pixels outside it.
     * @param {SavedSide} side
     * @param {boolean} withErased Whether what was erased or wiped goes too.
     */
    async cropOnly(side, withErased) {
      const edited = await add(side.editedPath, 'images', side);
      const cut = cutOut(side);
      const shown = { ...cut, strokes: cut.strokes.flatMap((stroke) => cutAtEdges(stroke, cut)) };
      if (withErased && side.erasedPath) {
        const written = await addWritten(side);
        return describeSide(shown, {
          edited,
          thumbnail: null,
          original: written,
          erased: edited,
          written,
        });
      }
      return describeSide(
        { ...shown, erasedAreas: [] },
        { edited, thumbnail: null, original: edited },
      );
    },
  };
}
