/** Archives made by the app, and taken apart and put together again by another library. */

import { createHash } from 'node:crypto';

import { unzipSync, zipSync } from 'fflate';

import { tables } from './notebook';
import { phone } from './phone';

export async function backUp(notebook, watcher) {
  let bytes;
  await notebook.backUp(
    'Backup',
    async ({ uri }) => Boolean((bytes = phone.readUri(uri))),
    watcher,
  );
  return bytes;
}

export async function share(notebook, ids, withHistory = false, withErased = false) {
  let bytes;
  await notebook.shareItems('Shared', { ids, withHistory, withErased }, async ({ uri }) =>
    Boolean((bytes = phone.readUri(uri))),
  );
  return bytes;
}

export function inspect(notebook, bytes) {
  phone.disk.set('/incoming.zip', Buffer.from(bytes));
  return notebook.inspectArchive('file:///incoming.zip');
}

/** What an import has done: `added`, `alreadyHere`, and any other count that is not 0. */
export async function importChecked(notebook, archive, { bringsBack, ...watcher } = {}) {
  const { added, alreadyHere, ...others } = await notebook.importArchive(archive, watcher, {
    bringsBack,
  });
  await phone.settle();
  return {
    added,
    alreadyHere,
    ...Object.fromEntries(Object.entries(others).filter(([, count]) => count > 0)),
  };
}

export const importZip = async (notebook, bytes, options) =>
  importChecked(notebook, await inspect(notebook, bytes), options);

/** A ZIP as release 0.2.0 would have written it, which is also all that that release reads of it. */
export const asRelease2 = (bytes) =>
  altered(bytes, ({ items, notebook }) => {
    const drop = (object, ...keys) => keys.forEach((key) => delete object?.[key]);
    for (const item of items) {
      drop(item, 'stamps');
      drop(item.history, 'addedDay', 'events');
      item.history?.reviews.forEach((review) => drop(review, 'stamp'));
    }
    drop(notebook, 'stamp', 'renames', 'deletions');
    for (const list of ['subjects', 'learningContents', 'reasons', 'tags', 'papers']) {
      notebook?.[list].forEach((entry) => drop(entry, 'stamp', 'markStamps', 'numbers'));
    }
  });

export const unzip = (bytes) =>
  Object.fromEntries(
    Object.entries(unzipSync(new Uint8Array(bytes))).map(([name, data]) => [
      name,
      Buffer.from(data),
    ]),
  );

export const zip = (files, level = 6) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(files).map(([name, data]) => [name, new Uint8Array(data)])),
      { level },
    ),
  );

export const manifestOf = (bytes) => JSON.parse(unzip(bytes)['manifest.json']);

/** The archive again, after `change` has been at its manifest and its files. */
export function altered(bytes, change) {
  const files = unzip(bytes);
  const manifest = manifestOf(bytes);
  change(manifest, files);
  return zip({ ...files, 'manifest.json': Buffer.from(JSON.stringify(manifest)) });
}

export const outgoingFiles = () =>
  [...phone.disk.keys()].filter((path) => path.includes('/outgoing/'));

/**
 * Every column of every table, and every file. What only means something on one device is replaced
 * by what it stands for: a path by its file's hash, and a counter or a position by its order.
 */
export function everything() {
  const { clock, ...all } = tables();
  all.settings = all.settings.filter(({ name }) => name !== 'lastBackupStamp');
  const idOf = new Map(all.items.map(({ seq, id }) => [seq, id]));
  const hashOf = (path) => createHash('sha1').update(phone.read(path)).digest('hex');
  const owner = (row) => `${idOf.get(row.itemSeq) ?? row.sideId ?? row.paperId ?? ''}`;

  const pageOf = new Map(all.pages.map((page) => [page.seq, page]));
  const comparable = ({ seq, itemSeq, pageSeq, position, changeStamp, ...row }) => ({
    page: pageSeq && comparable(pageOf.get(pageSeq)),
    ...Object.fromEntries(
      Object.entries(row).map(([column, value]) => [
        column,
        value && column.endsWith('Path') ? hashOf(value) : value,
      ]),
    ),
    item: idOf.get(itemSeq),
  });
  const inOrder = (a, b) =>
    owner(a).localeCompare(owner(b)) ||
    (a.position ?? a.number ?? a.seq) - (b.position ?? b.number ?? b.seq) ||
    `${a.id ?? a.name}`.localeCompare(b.id ?? b.name);

  return {
    files: phone.imageFiles.map(hashOf).sort(),
    ...Object.fromEntries(
      Object.entries(all).map(([name, rows]) => [name, rows.sort(inOrder).map(comparable)]),
    ),
    pages: all.pages.map((page) => JSON.stringify(comparable(page))).sort(),
  };
}
