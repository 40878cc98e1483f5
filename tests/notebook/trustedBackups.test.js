/** The app imports all that it writes, says what was missing, and saves what it can of a damaged ZIP. */

import { exchange } from '../../src/device/exchange/exchange';
import {
  altered,
  backUp,
  everything,
  importChecked,
  importZip,
  inspect,
  manifestOf,
  share,
  unzip,
  zip,
} from '../support/archives';
import { createDevices } from '../support/devices';
import { add, strokeThrough } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';

let on, notebook, id, side;

const photo = (more) => ({
  bytes: worksheet({ width: 400, height: 300 }),
  crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
  ...more,
});
const zeroed = (bytes) => Buffer.from(bytes).fill(0, 0, Math.min(4096, bytes.length - 2));
const refusalOf = (bytes) =>
  inspect(notebook, bytes).then(
    () => null,
    (error) => error,
  );

async function backUpWithLosses() {
  let bytes;
  const result = await notebook.backUp('Backup', async ({ uri }) =>
    Boolean((bytes = phone.readUri(uri))),
  );
  return { bytes, ...result };
}

beforeEach(async () => {
  ({ on } = createDevices());
  notebook = await on('phone');
  await add(notebook, { questionText: 'Typed' });
  id = await add(notebook, { questionText: 'The area', images: [photo()] });
  [side] = (await notebook.readItem(id)).sides;
});

test.each([
  ['zeroed at the start', zeroed],
  ['cut short', (bytes) => bytes.subarray(0, 900)],
  ['missing', () => null],
])('an original that is %s is counted as lost, and the backup imports', async (_how, damage) => {
  phone.write(side.originalPath, damage(phone.read(side.originalPath)));
  const { bytes, lostImages } = await backUpWithLosses();
  expect(lostImages).toBe(1);
  expect(await importZip(await on('tablet'), bytes)).toEqual({ added: 2, alreadyHere: 0 });
});

test('a crop that is zeroed at the start is made again for the backup', async () => {
  const edited = phone.read(side.editedPath);
  phone.write(side.editedPath, zeroed(edited));
  const { bytes, lostImages } = await backUpWithLosses();
  expect([lostImages, unzip(bytes)[`images/${side.id}.jpg`].equals(edited)]).toEqual([0, true]);
});

test('one changed byte in a thumbnail is refused, even where its item is here, and the rest can be imported', async () => {
  const bytes = Buffer.from(await backUp(notebook));
  bytes[bytes.indexOf(phone.read(side.thumbnailPath)) + 700] += 1;
  const before = everything();
  expect(await refusalOf(bytes)).toMatchObject({ code: 'archive-damaged' });
  expect(everything()).toEqual(before);

  notebook = await on('tablet');
  const { intact } = await refusalOf(bytes);
  expect([intact.lostImages, await importChecked(notebook, intact)]).toEqual([
    [],
    { added: 2, alreadyHere: 0 },
  ]);
  const [{ thumbnailPath }] = (await notebook.readItem(id)).sides;
  expect(await notebook.openImage(thumbnailPath)).not.toBeNull();
});

test('what cannot be made again is named', async () => {
  const bytes = await backUp(notebook);
  const without = async (...folders) => {
    const damaged = altered(bytes, (_, files) =>
      folders.forEach((folder) => delete files[`${folder}/${side.id}.jpg`]),
    );
    return (await refusalOf(damaged)).intact.lostImages;
  };
  const item = { subject: 'Maths', questionText: 'The area', number: 2 };
  expect(await without('images')).toEqual([]);
  expect(await without('originals')).toEqual([{ ...item, keepsCrop: true }]);
  expect(await without('originals', 'images')).toEqual([{ ...item, keepsCrop: false }]);
});

test('bytes after the end of a JPEG are no damage', async () => {
  const original = phone.read(side.originalPath);
  const padded = altered(await backUp(notebook), (_, files) => {
    files[`originals/${side.id}.jpg`] = Buffer.concat([
      original,
      Buffer.from('\0\0 a motion photo'),
    ]);
  });
  notebook = await on('tablet');
  await importZip(notebook, padded);
  expect(phone.read((await notebook.readItem(id)).sides[0].originalPath).equals(original)).toBe(
    true,
  );
});

test('a ZIP inside a ZIP and a repeated id are named', async () => {
  const bytes = await backUp(notebook);
  expect(await refusalOf(zip({ 'Download/backup.zip': bytes }))).toMatchObject({
    code: 'archive-nested',
    details: { name: 'Download/backup.zip' },
  });
  expect(await refusalOf(altered(bytes, ({ items }) => items.push(items[1])))).toMatchObject({
    code: 'archive-repeated-id',
    details: { id },
  });
});

test('a backup is one moment, and Save, rating and Delete do not wait for it', async () => {
  const order = [];
  let work;
  const bytes = await backUp(notebook, {
    onProgress() {
      work ??= notebook.rate(id, 4);
    },
  });
  await work;
  const { history } = manifestOf(bytes).items[1];
  expect([history.intervalDays, history.reviews.length]).toEqual([7, 1]);

  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  const { create } = exchange;
  jest.spyOn(exchange, 'create').mockImplementationOnce(async (name) => {
    const file = await create(name);
    return { ...file, append: (piece) => held.then(() => file.append(piece)) };
  });
  const backingUp = backUp(notebook).finally(() => order.push('backed up'));
  await phone.settle();
  await add(notebook, { images: [photo()] });
  await notebook.deleteForGood([id]);
  order.push('saved and deleted');
  goOn();
  const second = await backingUp;
  expect(order).toEqual(['saved and deleted', 'backed up']);
  expect(await importZip(await on('tablet'), second)).toEqual({ added: 2, alreadyHere: 0 });
});

describe('Export ZIP', () => {
  test('leaves out what was erased or wiped, unless the sender turns it on', async () => {
    const wiped = {
      brushStrokes: [{ id: 'wipe', mode: 'wipe', points: [0, 0.1, 0.5, 0.1], width: 60 }],
      erasedAreas: [{ x: 0, y: 0, w: 0.5, h: 0.2 }],
    };
    const itemId = await add(notebook, { images: [photo(wiped)] });
    const [{ editedPath, writtenPath }] = (await notebook.readItem(itemId)).sides;
    const picturesIn = (bytes) =>
      Object.entries(unzip(bytes)).flatMap(([name, data]) => (name.endsWith('.jpg') ? [data] : []));

    const plain = await share(notebook, [itemId]);
    expect(picturesIn(plain)).toEqual([phone.read(editedPath)]);
    expect(manifestOf(plain).items[0].sides[0].erasedAreas).toEqual([]);
    expect(picturesIn(await share(notebook, [itemId], false, true))).toEqual([
      phone.read(editedPath),
      phone.read(writtenPath),
    ]);
  });

  test('cuts strokes at the crop', async () => {
    const outAndBack = strokeThrough([
      [0.1, 0.1],
      [0.9, 0.1],
      [0.9, 0.4],
      [0.1, 0.4],
    ]);
    const itemId = await add(notebook, { images: [photo({ strokes: [outAndBack] })] });
    const { strokes } = manifestOf(await share(notebook, [itemId])).items[0].sides[0];
    expect(strokes.map(({ points }) => points.map((n) => Number(n.toFixed(2))))).toEqual([
      [0.2, 0.2, 1.02, 0.2],
      [1.02, 0.8, 0.2, 0.8],
    ]);
  });
});
