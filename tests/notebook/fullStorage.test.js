/** Deleting on a full phone. tests/browser has the same on a real journal. */

import { add, reopen, storedSides, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';

let notebook, ids;

beforeEach(async () => {
  notebook = await reopen();
  ids = [];
  for (let n = 0; n < 9; n++) {
    ids.push(await add(notebook, { images: [{ bytes: worksheet() }] }));
  }
});

/** The journal has no room for deleting more than two items at once. */
function allowOnlySmallDeletes() {
  phone.onStatement = (statement, [seqs] = []) => {
    if (statement.startsWith('DELETE FROM sides WHERE') && JSON.parse(seqs).length > 2) {
      throw new Error('database or disk is full');
    }
  };
}

test.each([
  ['Delete for good', () => notebook.deleteForGood(ids)],
  ['Clear all data', () => notebook.clearAll()],
])('%s goes a few at a time when all at once does not fit', async (_name, remove) => {
  allowOnlySmallDeletes();
  await remove();
  await phone.settle();
  expect([tables().items, tables().subjects, phone.imageFiles]).toEqual([[], [], []]);
});

test('with the reserve gone too, a delete makes room from the item’s own files', async () => {
  const { editedPath } = storedSides()[0];
  phone.write(editedPath, Buffer.alloc(400_000));
  phone.write('reserve/space', null);
  phone.leaveFree(10_000);
  await notebook.deleteForGood([ids[0]]);
  expect(tables().items).toHaveLength(8);
});

test('with no room, nothing moves to Recently deleted, but what is there can be restored or deleted', async () => {
  await notebook.deleteItems(ids.slice(0, 2));
  phone.leaveFree(0);
  await expect(notebook.deleteItems([ids[2]])).rejects.toMatchObject({ code: 'storage-full' });
  await notebook.restoreItems([ids[0]]);
  await notebook.deleteNow([ids[1]]);
  await phone.settle();
  expect([tables().items.length, phone.imageFiles.length]).toEqual([8, 24]);
});
