import { openBilling } from '../../src/device/billing/billing';
import { codec } from '../../src/device/drawing/codec';
import { exchange } from '../../src/device/exchange/exchange';
import { folders } from '../../src/device/exchange/folders';
import { files } from '../../src/device/storage/files';
import { openSql } from '../../src/device/storage/sqlite';
import { openNotebook } from '../../src/notebook/openNotebook';
import { add, changeDatabase, fillDraft, incoming, now, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { plain, worksheet } from '../support/pictures';

let id;

/** A notebook with an item, and a leftover file that the next start would clear. */
beforeEach(async () => {
  const notebook = await reopen();
  id = await add(notebook, { images: [{ bytes: worksheet() }] });
  await notebook.startNew();
  phone.planMishap('kill', 2);
  notebook.addImage(incoming(plain('blue')), 'question').catch(() => {});
  await phone.settle();
});

test('a start clears the leftover', async () => {
  expect(phone.imageFiles).toHaveLength(4);
  await reopen();
  expect(phone.imageFiles).toHaveLength(3);
});

test.each([
  ['database-newer', () => changeDatabase('PRAGMA user_version = 99')],
  ['database-damaged', () => phone.write('notebook.db', Buffer.alloc(8192, 'junk'))],
  ['database-missing', () => phone.write('notebook.db', null)],
  ['database-missing', () => phone.write('notebook.db', Buffer.alloc(0))],
  [
    'database-damaged',
    () => phone.write('notebook.db', phone.read('notebook.db').subarray(0, 20_000)),
  ],
])('a notebook refused with "%s" is left untouched, leftovers included', async (code, spoil) => {
  spoil();
  const disk = new Map(phone.disk);
  await expect(reopen()).rejects.toMatchObject({ code });
  await phone.settle();
  expect(phone.disk).toEqual(disk);
});

test('the notebook and its draft open whole after the folder moves', async () => {
  let notebook = await reopen();
  await notebook.startNew();
  await fillDraft(notebook, { images: [{ bytes: plain('blue') }] });
  const item = await notebook.readItem(id);

  phone.moveHome('/var/mobile/Application/B2 (new)');
  notebook = await reopen();
  await notebook.save();

  expect(await notebook.readItem(id)).toEqual(item);
  const { uri } = await notebook.openImage(item.sides[0].editedPath);
  expect(phone.readUri(uri)).toBeDefined();
  expect(tables().items).toHaveLength(2);
});

test('foreign keys and full flushes are on', async () => {
  await phone.restart();
  const sql = await openSql();
  expect(await sql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  await openNotebook({ sql, files, exchange, folders, codec, billing: openBilling(), now });
  expect(await sql('PRAGMA fullfsync')).toEqual([{ fullfsync: 1 }]);
  await expect(sql('DELETE FROM subjects')).rejects.toThrow('FOREIGN KEY');
});

test('a first start that is killed at any write leaves a notebook that opens', async () => {
  let write = 0;
  for (let hasStruck = true; hasStruck; write++) {
    phone.wipe();
    const mishap = phone.planMishap('kill', write);
    openNotebook({
      sql: await openSql(),
      files,
      exchange,
      folders,
      codec,
      billing: openBilling(),
      now,
    });
    await phone.settle();
    hasStruck = mishap.hasStruck;
    await add(await reopen(), { questionText: 'Q' });
    expect(tables().items).toHaveLength(1);
  }
  expect(write).toBeGreaterThan(20);
});
