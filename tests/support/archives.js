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

export async function share(notebook, ids, withHistory = false) {
  let bytes;
  await notebook.shareItems('Shared', { ids, withHistory }, async ({ uri }) =>
    Boolean((bytes = phone.readUri(uri))),
  );
  return bytes;
}

export async function importZip(notebook, bytes, watcher) {
  phone.disk.set('/incoming.zip', Buffer.from(bytes));
  const result = await notebook.importArchive(
    await notebook.inspectArchive('file:///incoming.zip'),
    watcher,
  );
  await phone.settle();
  return result;
}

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
  const all = tables();
  const idOf = new Map(all.items.map(({ seq, id }) => [seq, id]));
  const hashOf = (path) => createHash('sha1').update(phone.read(path)).digest('hex');
  const owner = (row) => `${idOf.get(row.itemSeq) ?? row.sideId ?? row.paperId ?? ''}`;

  const pageOf = new Map(all.pages.map((page) => [page.seq, page]));
  const comparable = ({ seq, itemSeq, pageSeq, position, ...row }) => ({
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
    (a.position ?? a.seq) - (b.position ?? b.seq) ||
    `${a.id ?? a.name}`.localeCompare(b.id ?? b.name);

  return {
    files: phone.imageFiles.map(hashOf).sort(),
    ...Object.fromEntries(
      Object.entries(all).map(([name, rows]) => [name, rows.sort(inOrder).map(comparable)]),
    ),
    pages: all.pages.map((page) => JSON.stringify(comparable(page))).sort(),
  };
}
