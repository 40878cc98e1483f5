/** The notebook on the phone's own adapters, without the interface. */

import { connect } from './native/opSqlite';
import { phone } from './phone';
import { codec } from '../../src/device/codec';
import { files } from '../../src/device/files';
import { openSql } from '../../src/device/sqlite';
import { openNotebook } from '../../src/notebook/openNotebook';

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
export async function reopen() {
  await phone.restart();
  const notebook = await openNotebook({ sql: await openSql(), files, codec, now });
  await phone.settle();
  return notebook;
}

export function incoming(bytes) {
  phone.disk.set('/incoming.jpg', bytes);
  return { uri: 'file:///incoming.jpg', byteLength: bytes.length, release() {} };
}

export const draftIn = (notebook) => notebook.getDraftState().draft;

/** Types into the open draft, and adds images: `{ bytes, kind, crop, turns, masks }`. */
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

/** Every committed row, by table, read from the disk behind the app's back. */
export function tables() {
  const db = connect(phone.read('notebook.db'));
  const read = (name) =>
    Array.from(db.selectObjects(`SELECT * FROM ${name}`), (row) => ({ ...row }));
  const names = db.selectValues(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const all = Object.fromEntries(names.map((name) => [name, read(name)]));
  db.close();
  return all;
}
