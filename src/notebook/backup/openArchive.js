import * as v from 'valibot';

import { APP, FORMAT_VERSION, manifestSchema } from './manifestSchema';
import { checkEntryCount, readZip } from '../exchange/zip';
import { LIMITS } from '../limits';
import { NotebookError } from '../NotebookError';
import { progressOf } from '../progress';

/** @import { Entry } from '../exchange/zip' */
/** @import { OpenFile } from '../ports' */
/** @typedef {Awaited<ReturnType<typeof openArchive>>} Archive */

/** At the top, or in the folder of an archive that was unpacked and zipped again. */
const MANIFEST = /^(?!(?:.*\/)?__MACOSX\/)(.*\/)?manifest\.json$/;

/** @param {string} name */
const leavesFolder = (name) => /^([/\\]|\w:)|(^|[/\\])\.\.([/\\]|$)/.test(name);

/**
 * Lists an archive, within the limits.
 * @param {OpenFile} file
 * @param {import('../progress').Watcher} watcher
 */
async function listEntries(file, watcher) {
  await checkEntryCount(file);
  const advance = progressOf(watcher, file.byteLength);
  /** @type {Map<string, number>} */
  const sizes = new Map();
  /** @type {Entry[]} */
  const manifests = [];
  let total = 0;

  await readZip(file, (entry) => {
    if (leavesFolder(entry.name)) {
      throw new NotebookError('archive-unsafe-path');
    }
    if ((total += entry.byteLength) > LIMITS.archiveGigabytes * 1e9) {
      throw new NotebookError('archive-too-large', { limit: LIMITS.archiveGigabytes });
    }
    sizes.set(entry.name, entry.byteLength);
    if (MANIFEST.test(entry.name)) {
      manifests.push(entry);
    }
    advance(entry.byteLength);
  });
  return { sizes, manifests };
}

/**
 * @param {Omit<Entry, 'read'>} entry
 * @param {number} megabytes
 */
function checkSize({ name, byteLength }, megabytes) {
  if (byteLength > megabytes * 1e6) {
    throw new NotebookError('archive-entry-too-large', { name, limit: megabytes });
  }
}

/** @param {Uint8Array} bytes */
function parseManifest(bytes) {
  let json;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new NotebookError('archive-unreadable-manifest');
  }
  if (json?.app !== APP) {
    throw new NotebookError('archive-foreign');
  }
  if (json.formatVersion > FORMAT_VERSION) {
    throw new NotebookError('archive-newer');
  }
  const result = v.safeParse(manifestSchema, json, { abortEarly: true });
  if (!result.success) {
    throw new NotebookError('archive-bad-value', { place: v.getDotPath(result.issues[0]) ?? '' });
  }
  return result.output;
}

/**
 * Checks all of an archive that can be checked without reading its images. Writes nothing.
 * @param {OpenFile} file
 * @param {import('../progress').Watcher} watcher
 */
export async function openArchive(file, watcher) {
  const { sizes, manifests } = await listEntries(file, watcher);
  if (manifests.length !== 1) {
    throw new NotebookError(manifests.length === 0 ? 'archive-foreign' : 'archive-several');
  }
  checkSize(manifests[0], LIMITS.manifestMegabytes);
  const manifest = parseManifest(await manifests[0].read());
  const folder = manifests[0].name.slice(0, -'manifest.json'.length);

  const sides = manifest.items.flatMap((item) => item.sides);
  for (const name of sides.flatMap(({ files }) => Object.values(files))) {
    if (name !== null && leavesFolder(name)) {
      throw new NotebookError('archive-unsafe-path');
    }
    if (name !== null) {
      const byteLength = sizes.get(folder + name);
      if (byteLength === undefined) {
        throw new NotebookError('archive-missing-image', { name });
      }
      checkSize({ name, byteLength }, LIMITS.imageMegabytes);
    }
  }

  return {
    manifest,
    manifestBytes: manifests[0].byteLength,

    contents: {
      isBackup: Boolean(manifest.notebook),
      exportedAt: manifest.exportedAt,
      items: manifest.items.length,
      images: sides.length,
      reviews: manifest.items.reduce((sum, { history }) => sum + (history?.reviews.length ?? 0), 0),
      subjects: [...new Set(manifest.items.map(({ subject }) => subject))],
    },

    /** @param {string} name */
    sizeOf: (name) => sizes.get(folder + name) ?? 0,

    /**
     * Reads the wanted images, one at a time, in the archive's order.
     * @param {{ has: (name: string) => boolean, size: number }} wanted
     * @param {(name: string, bytes: Uint8Array) => Promise<void>} take
     */
    async readImages(wanted, take) {
      if (wanted.size > 0) {
        await readZip(file, async (entry) => {
          const name = entry.name.slice(folder.length);
          if (entry.name.startsWith(folder) && wanted.has(name)) {
            await take(name, await entry.read());
          }
        });
      }
    },
  };
}
