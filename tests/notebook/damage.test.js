import {
  add,
  changeDatabase,
  draftIn,
  fillDraft,
  reopen,
  setNow,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, pixelsOf, plain, worksheet } from '../support/pictures';

const HARMS = {
  missing: () => null,
  empty: () => Buffer.alloc(0),
  'cut short': (bytes) => bytes.subarray(0, bytes.length * 0.7),
  zeroed: (bytes) => Buffer.alloc(bytes.length),
};

let notebook, id, side;
beforeEach(async () => {
  notebook = await reopen();
  id = await add(notebook, { images: [{ bytes: worksheet(), masks: [OVER_ANSWER], turns: 1 }] });
  [side] = (await notebook.readItem(id)).sides;
});

describe.each(Object.keys(HARMS))('a file that is %s', (harm) => {
  const spoil = (path) => phone.write(path, HARMS[harm](phone.read(path)));

  test.each(['editedPath', 'thumbnailPath'])('as the %s is made again, the same', async (file) => {
    const bytes = phone.read(side[file]);
    spoil(side[file]);
    expect(phone.readUri((await notebook.openImage(side[file])).uri)).toEqual(bytes);
  });

  test('after a power cut is put back, even as the original', async () => {
    const disk = new Map(phone.disk);
    phone.imageFiles.forEach(spoil);
    setNow('2027-01-06T10:00');
    notebook = await reopen();
    expect(await notebook.openImage(side.editedPath)).not.toBeNull();
    expect(phone.read(side.originalPath)).toEqual(
      disk.get(`${phone.notebookFolder}/${side.originalPath}`),
    );
  });

  test('as an old original is not drawn from', async () => {
    setNow('2027-01-06T10:00');
    notebook = await reopen();
    [side.originalPath, side.editedPath].forEach(spoil);
    expect(await notebook.openImage(side.editedPath)).toBeNull();
  });
});

test('the spare copy of a photo goes once the photo has settled, or is deleted', async () => {
  await reopen();
  expect(tables({ withSpares: true }).spareCopies).toHaveLength(1);
  setNow('2027-01-05T10:02');
  notebook = await reopen();
  await notebook.deleteForGood([await add(notebook, { images: [{ bytes: plain('blue') }] })]);
  await phone.settle();
  expect(tables({ withSpares: true }).spareCopies).toEqual([]);
});

test.each([
  `'{"itemId":"a","val'`,
  `'null'`,
  `'{"sides":7}'`,
  `json_remove(json, '$.questions[0].values.tags')`,
  `json_remove(json, '$.pages[0]')`,
])('a draft that reads %s leaves the notebook open, and its photo is offered', async (json) => {
  await notebook.startNew();
  await fillDraft(notebook, { images: [{ bytes: plain('blue') }] });
  changeDatabase(`UPDATE draft SET json = ${json}`);

  await reopen();
  notebook = await reopen();
  expect(await notebook.readItem(id)).not.toBeNull();
  const { sides, isSalvaged } = draftIn(notebook);
  expect([isSalvaged, sides.length]).toEqual([true, 1]);
  expect(pixelsOf(phone.read(sides[0].originalPath)).at(0.5, 0.5)).toBe('blue');
});

test('an unreadable draft without photos is dropped', async () => {
  changeDatabase(`INSERT INTO draft VALUES (1, 'junk')`);
  expect([draftIn(await reopen()), tables().draft]).toEqual([null, []]);
});

describe('with no room left', () => {
  test('items can be deleted for good, one after another', async () => {
    const typed = [
      await add(notebook, { questionText: 'A' }),
      await add(notebook, { questionText: 'B' }),
    ];
    phone.leaveFree(0);
    for (const each of [...typed, id]) {
      await notebook.deleteForGood([each]);
      await phone.settle();
    }
    expect([tables().items, phone.imageFiles]).toEqual([[], []]);
  });

  test('an edit can be discarded', async () => {
    await notebook.startEdit(id);
    await notebook.addText('Unwanted', 'question');
    phone.leaveFree(100_000);
    await notebook.discard();
    expect([draftIn(notebook), tables().draft]).toEqual([null, []]);
  });

  test('an edit can be left even when nothing at all can be written', async () => {
    await notebook.startEdit(id);
    await notebook.addText('Unwanted', 'question');
    phone.isFull = true;
    await notebook.discard();
    expect(notebook.getDraftState()).toMatchObject({ draft: null, hasWork: false });
  });
});
