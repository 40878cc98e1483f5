import { PDFCrossRefSection, PDFRawStream, PDFTrailer, PDFTrailerDict } from '@cantoo/pdf-lib';

/** @import { PDFContext, PDFRef } from '@cantoo/pdf-lib' */
/** @import { OutgoingFile } from '../../ports' */
/** @typedef {Pick<PDFRef, 'sizeInBytes' | 'copyBytesInto'>} Piece */

const CHUNK_BYTES = 4 * 2 ** 20;

/** @type {(bytes: Uint8Array) => Piece} */
const raw = (bytes) => ({
  sizeInBytes: () => bytes.length,
  copyBytesInto(buffer, offset) {
    buffer.set(bytes, offset);
    return bytes.length;
  },
});

/** @param {string} text */
const ascii = (text) => raw(new TextEncoder().encode(text));

/**
 * pdf-lib would copy an image a byte at a time, which is slow without a JIT.
 * @param {Piece} object
 * @returns {Piece[]}
 */
function piecesOf(object) {
  if (!(object instanceof PDFRawStream)) {
    return [object];
  }
  object.updateDict();
  return [object.dict, ascii('\nstream\n'), raw(object.getContents()), ascii('\nendstream')];
}

/**
 * Writes a document's objects to a file as they are finished. pdf-lib's own `save` needs them all
 * in memory, twice.
 * @param {PDFContext} context
 * @param {OutgoingFile} file
 */
export function createPdfStream(context, file) {
  /** @type {[PDFRef, number][]} */
  const offsets = [];
  /** @type {Piece[]} */
  let waiting = [];
  let [flushedLength, length] = [0, 0];

  /** @param {Piece[]} pieces */
  function add(...pieces) {
    waiting.push(...pieces);
    length += pieces.reduce((sum, piece) => sum + piece.sizeInBytes(), 0);
  }

  async function flush() {
    const bytes = new Uint8Array(length - flushedLength);
    waiting.reduce((offset, piece) => offset + piece.copyBytesInto(bytes, offset), 0);
    [waiting, flushedLength] = [[], length];
    await file.append(bytes);
  }

  /**
   * Moves an object out of the document. It can still be referred to.
   * @param {PDFRef} ref
   */
  async function write(ref) {
    const object = /** @type {Piece} */ (context.lookup(ref));
    offsets.push([ref, length]);
    add(ascii(`${ref.objectNumber} 0 obj\n`), ...piecesOf(object), ascii('\nendobj\n'));
    context.delete(ref);
    if (length - flushedLength >= CHUNK_BYTES) {
      await flush();
    }
  }

  add(context.header, ascii('\n'));

  return {
    write,
    flush,

    /** Writes the other objects, and the table that finds them all. */
    async close() {
      for (const [ref] of context.enumerateIndirectObjects()) {
        await write(ref);
      }
      const table = PDFCrossRefSection.create();
      offsets.sort(([a], [b]) => a.objectNumber - b.objectNumber);
      offsets.forEach(([ref, offset]) => table.addEntry(ref, offset));
      const { Root, Info } = context.trailerInfo;
      const trailer = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
      const end = PDFTrailer.forLastCrossRefSectionOffset(length);
      add(table, PDFTrailerDict.of(trailer), ascii('\n'), end, ascii('\n'));
      await flush();
    },
  };
}
