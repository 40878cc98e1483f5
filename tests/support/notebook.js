/** The notebook on the phone's own adapters, without the interface. */

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { bytesOf, connect } from './native/opSqlite';
import { phone } from './phone';
import { openDevice } from '../../src/device/openDevice';
import { files } from '../../src/device/storage/files';
import { openSql } from '../../src/device/storage/sqlite';
import { openNotebook } from '../../src/notebook/openNotebook';
import { openDatabase } from '../../src/notebook/storage/openDatabase';

export const TODAY = '2027-01-05';
export const EVERYTHING = { offset: 0, limit: 10_000 };

const clock = { now: 0 };

/** Sets the clock that the app and the notebook read, to a local or an absolute time. */
export function setNow(time) {
  clock.now = new Date(time).getTime();
}

export const now = () => clock.now;

beforeEach(() => setNow(`${TODAY}T10:00`));

/** Opens the notebook in a new process, as after a kill. */
export async function reopen({ restarts = true } = {}) {
  if (restarts) {
    await phone.restart();
  }
  const notebook = await openNotebook({ ...(await openDevice()), now });
  await phone.settle();
  return notebook;
}

/** The database alone, in a new process. */
export async function openDatabaseAlone() {
  await phone.restart();
  return openDatabase({ sql: await openSql(), files });
}

/** Changes the database on the disk, behind the app's back. It shows at the next start. */
export function changeDatabase(sql) {
  const db = connect(phone.read('notebook.db'));
  db.exec(sql);
  phone.write('notebook.db', bytesOf(db));
  phone.kill();
}

/** Puts a notebook from tests/fixtures on the phone, and gives the paths of its images. */
export function plantFixture(name) {
  const folder = path.join(__dirname, '../fixtures', name);
  const images = readdirSync(`${folder}/images`).map((file) => `images/${file}`);
  for (const file of ['notebook.db', ...images]) {
    phone.write(file, readFileSync(`${folder}/${file}`));
  }
  return images;
}

export function incoming(bytes) {
  phone.disk.set('/incoming.jpg', bytes);
  return { uri: 'file:///incoming.jpg', byteLength: bytes.length, release() {} };
}

/** A pen stroke through points of the page, each `[x, y]`. */
export const strokeThrough = (points, changes) => ({
  id: `stroke-${points.length}`,
  points: points.flat(),
  colour: '#0000FF',
  width: 8,
  isHighlighter: false,
  isHidden: false,
  ...changes,
});

export const draftIn = (notebook) => notebook.getDraftState().draft;

/** Types into the open draft, and adds images: `{ bytes, kind, masks }` and other parts of a side. */
export async function fillDraft(notebook, { images = [], ...values }) {
  for (const { bytes, kind = 'question', masks = [], ...framing } of images) {
    await notebook.addImage(incoming(bytes), kind);
    await notebook.replaceSide({
      ...draftIn(notebook).sides.at(-1),
      ...framing,
      masks: masks.map((mask, index) => ({ id: `mask-${index}`, ...mask })),
    });
  }
  await notebook.setValues({ ...draftIn(notebook).values, ...values });
}

async function saveWith(notebook, content) {
  await fillDraft(notebook, content);
  const { itemId } = draftIn(notebook);
  await notebook.save();
  await phone.settle();
  return itemId;
}

export async function add(notebook, content) {
  await notebook.startNew();
  return saveWith(notebook, { subject: 'Maths', ...content });
}

export async function edit(notebook, itemId, content) {
  await notebook.startEdit(itemId);
  return saveWith(notebook, content);
}

/**
 * Every committed row, by table, read from the disk behind the app's back. Spare copies come
 * and go with the clock, so they are left out unless asked for.
 */
export function tables({ withSpares = false } = {}) {
  const db = connect(phone.read('notebook.db'));
  const read = (name) =>
    Array.from(db.selectObjects(`SELECT * FROM ${name}`), (row) => ({ ...row }));
  const names = db.selectValues(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const wanted = names.filter((name) => withSpares || name !== 'spareCopies');
  const all = Object.fromEntries(wanted.map((name) => [name, read(name)]));
  db.close();
  return all;
}

/** Each committed side's row, with the columns of its page. */
export function storedSides() {
  const { sides, pages } = tables();
  return sides.map((side) => ({ ...pages.find(({ seq }) => seq === side.pageSeq), ...side }));
}
