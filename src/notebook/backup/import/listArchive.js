import * as v from 'valibot';

import { checkEntryCount, readZip } from '../../exchange/zip';
import { LIMITS } from '../../limits';
import { faultOf, NotebookError } from '../../NotebookError';
import { progressOf } from '../../progress';
import { APP, FORMAT_VERSION, manifestSchema } from '../manifestSchema';

/** @import { Entry } from '../../exchange/zip' */
/** @import { OpenFile } from '../../ports' */
/** @import { Watcher } from '../../progress' */
/** @import { Manifest } from '../manifestSchema' */

/**
 * An archive whose manifest is sound. Its images have not been looked at.
 * @typedef {object} Listing
 * @property {Manifest} manifest
 * @property {number} manifestBytes
 * @property {Map<string, number>} sizes Of each entry, by the name that the manifest uses.
 * @property {(wanted: { has: (name: string) => boolean, size: number }, take: TakeImage) => Promise<void>} readImages
 *   One at a time, in the archive's order.
 */

/** @typedef {(name: string, bytes: Uint8Array | null) => Promise<void> | void} TakeImage Null if it is damaged. */

/** At the top, or in the folder of an archive that was unpacked and zipped again. */
const MANIFEST = /^(?!(?:.*\/)?__MACOSX\/)(.*\/)?manifest\.json$/;

/** @param {string} name */
export const leavesFolder = (name) => /^([/\\]|\w:)|(^|[/\\])\.\.([/\\]|$)/.test(name);

/**
 * Lists an archive, within the limits.
 * @param {OpenFile} file
 * @param {Watcher} watcher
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
export function checkSize({ name, byteLength }, megabytes) {
  if (byteLength > megabytes * 1e6) {
    throw new NotebookError('archive-entry-too-large', { name, limit: megabytes });
  }
}

/** @param {{ id: string }[]} all */
function checkIds(all = []) {
  const seen = new Set();
  for (const { id } of all) {
    if (seen.has(id)) {
      throw new NotebookError('archive-repeated-id', { id });
    }
    seen.add(id);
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
  const { items, notebook } = result.output;
  [items, notebook?.papers ?? [], notebook?.renames ?? []].forEach(checkIds);
  return result.output;
}

/**
 * @param {OpenFile} file
 * @param {Watcher} watcher
 * @returns {Promise<Listing>}
 */
export async function listArchive(file, watcher) {
  const { sizes, manifests } = await listEntries(file, watcher);
  if (manifests.length === 0) {
    const name = [...sizes.keys()].find(
      (each) => /\.zip$/i.test(each) && !each.includes('__MACOSX'),
    );
    throw name
      ? new NotebookError('archive-nested', { name })
      : new NotebookError('archive-foreign');
  }
  if (manifests.length > 1) {
    throw new NotebookError('archive-several');
  }
  checkSize(manifests[0], LIMITS.manifestMegabytes);
  const folder = manifests[0].name.slice(0, -'manifest.json'.length);
  const inFolder = [...sizes].filter(([name]) => name.startsWith(folder));

  return {
    manifest: parseManifest(await manifests[0].read()),
    manifestBytes: manifests[0].byteLength,
    sizes: new Map(inFolder.map(([name, size]) => [name.slice(folder.length), size])),

    async readImages(wanted, take) {
      /** @param {unknown} error */
      const nullIfDamaged = (error) =>
        faultOf(error)?.code === 'archive-damaged' ? null : Promise.reject(error);
      if (wanted.size > 0) {
        await readZip(file, async (entry) => {
          const name = entry.name.slice(folder.length);
          if (entry.name.startsWith(folder) && wanted.has(name)) {
            await take(name, await entry.read().catch(nullIfDamaged));
          }
        });
      }
    },
  };
}
