/** An archive's items as records. Until its files are unpacked, a record's paths name entries. */

import { cleanFields, EMPTY_FORM } from '../../items/fields';
import { uneditedStamps } from '../../items/records';
import { historyLeadingTo, newHistory } from '../../schedule/history';
import { idFrom } from '../../storage/newId';

/** @import { ItemRecord, Stamps } from '../../items/records' */
/** @import { PackedItem } from '../manifestSchema' */
/** @import { Archive } from './openArchive' */

const IN_ARCHIVE = 'entry:';
const LOST = 'lost:';
const EARLIER_THAN_ANY_ITEM = -1e15;

/** @param {string} path */
export const isUnpacked = (path) => !path.startsWith(IN_ARCHIVE) && !path.startsWith(LOST);

/**
 * The entry that a path names. Null for a file that the archive lacks.
 * @param {string} path
 */
export const entryOf = (path) =>
  path.startsWith(IN_ARCHIVE) ? path.slice(IN_ARCHIVE.length) : null;

/**
 * Release 0.2.0 wrote no stamps. An item that it shared gets one that follows from its content, by
 * which it is known when it arrives again.
 * @type {(packed: PackedItem, archive: Archive) => Stamps}
 */
function stampsOfPacked(packed, { manifest, sizes }) {
  const { stamps, history, questionText, answerText, note, sides } = packed;
  if (stamps) {
    return stamps;
  }
  if (manifest.notebook) {
    return uneditedStamps(history?.updatedAt ?? 0);
  }
  const images = sides.map(({ files, ...side }) => [side, sizes.get(files.edited ?? '')]);
  const hash = idFrom(encodeURIComponent(JSON.stringify([questionText, answerText, note, images])));
  return { base: [EARLIER_THAN_ANY_ITEM - parseInt(hash.slice(-12), 16)] };
}

/**
 * @param {PackedItem} packed
 * @param {Archive} archive
 * @param {number} now
 * @returns {ItemRecord}
 */
export function unpackItem(packed, archive, now) {
  const { id, sides, history, stamps, ...fields } = packed;
  return {
    id,
    fields: cleanFields({ ...EMPTY_FORM, ...fields }),
    stamps: stampsOfPacked(packed, archive),
    history: history ? historyLeadingTo(history) : newHistory(now),
    sides: sides.map(({ files, ...side }, n) => {
      /** @param {keyof typeof files} role */
      const pathOf = (role) =>
        files[role] ? IN_ARCHIVE + files[role] : `${LOST}${id}/${n}/${role}`;
      const isErased = files.erased !== undefined;
      return {
        ...side,
        originalPath: pathOf('original'),
        editedPath: pathOf('edited'),
        thumbnailPath: pathOf('thumbnail'),
        erasedPath: isErased ? pathOf('erased') : null,
        writtenPath: isErased ? pathOf('written') : null,
        brushStrokes: [],
      };
    }),
  };
}
