/** What must wait for what. */

import { ZipWriter } from '@zip.js/zip.js/index-native.cjs';

import { writeZip } from '../../src/notebook/exchange/zip';
import { backUp, manifestOf } from '../support/archives';
import { add, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { plain } from '../support/pictures';

test('a write ends only when its listeners have dealt with it', async () => {
  const notebook = await reopen();
  const id = await add(notebook, { questionText: 'Q' });
  let release;
  notebook.onChange(() => new Promise((resolve) => (release = resolve)));
  const onRated = jest.fn();
  const rating = notebook.rate(id, 3).then(onRated);
  await phone.settle();
  expect([tables().reviews.length, onRated.mock.calls.length]).toEqual([1, 0]);
  release();
  await rating;
  expect(onRated).toHaveBeenCalled();
});

test('a delete during a backup takes no image from it', async () => {
  const notebook = await reopen();
  const ids = [];
  for (let n = 0; n < 6; n++) {
    ids.push(await add(notebook, { images: [{ bytes: plain('red') }] }));
  }
  let deleting;
  const onProgress = () => (deleting ??= notebook.deleteItems(ids));
  const { items } = manifestOf(await backUp(notebook, { onProgress }));
  await deleting;
  expect(items.flatMap(({ sides }) => Object.values(sides[0].files)).filter(Boolean)).toHaveLength(
    18,
  );
});

test('zip.js still keeps its entries in the private fields that the writer trims', async () => {
  const adding = jest.spyOn(ZipWriter.prototype, 'add');
  const zip = writeZip({ append: async () => {} }, 0);
  for (const name of ['a', 'b']) {
    await zip.add(name, [new Uint8Array(3)]);
  }
  const [writer] = adding.mock.contexts;
  adding.mockRestore();
  expect([writer.pendingErrors, [...writer.fileEntries.keys()]]).toEqual([[], ['a', 'b']]);
  expect(Object.keys(writer.fileEntries.get('b')).length).toBeLessThan(20);
});
