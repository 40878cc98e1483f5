import { altered, backUp, importZip } from '../support/archives';
import {
  add,
  draftIn,
  fillDraft,
  incoming,
  reopen,
  storedSides,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import {
  orientedPhoto,
  OVER_ANSWER,
  picture,
  pixelsOf,
  pngClaiming,
  QUESTION,
  worksheet,
} from '../support/pictures';

let notebook;
beforeEach(async () => {
  notebook = await reopen();
});

async function saved(image) {
  const [side] = (await notebook.readItem(await add(notebook, { images: [image] }))).sides;
  const [original, edited, thumbnail] = [
    side.originalPath,
    side.editedPath,
    side.thumbnailPath,
  ].map((path) => pixelsOf(phone.read(path)));
  return { side, original, edited, thumbnail };
}

test('a large photo shrinks to 2400 px and a small one is never enlarged', async () => {
  const large = await saved({ bytes: worksheet({ width: 4000, height: 2000 }) });
  expect(large.original).toMatchObject({ width: 2400, height: 1200 });
  expect(large.thumbnail).toMatchObject({ width: 900, height: 450 });

  const small = await saved({ bytes: worksheet({ width: 90, height: 1 }) });
  expect([small.original.width, small.edited.width, small.thumbnail.width]).toEqual([90, 90, 90]);
});

test.each([
  ['white', 'dark'],
  ['yellow', 'dark'],
  ['black', 'light'],
])('%s ink on a transparent PNG gets a %s background', async (ink, expected) => {
  const bytes = picture({ width: 200, height: 100, patches: [[ink, QUESTION]], format: 'PNG' });
  const { edited } = await saved({ bytes });
  expect([edited.at(0.5, 0.3), edited.rgbAt(5, 90)[1] < 50 ? 'dark' : 'light']).toEqual([
    ink,
    expected,
  ]);
});

test('a thumbnail from the first release is left out of an import, and made larger', async () => {
  await saved({ bytes: worksheet(), masks: [OVER_ANSWER] });
  const backup = altered(await backUp(notebook), ({ items }, files) => {
    files[items[0].sides[0].files.thumbnail] = worksheet({ width: 180, height: 240 });
  });
  await notebook.clearAll();
  await importZip(notebook, backup);
  const { uri } = await notebook.openImage(storedSides()[0].thumbnailPath);
  const large = pixelsOf(phone.readUri(uri));
  expect([large.height, large.count('red')]).toEqual([800, 0]);
});

describe('a long screenshot', () => {
  // Lines two pixels high, across the join of two strips.
  const lines = Array.from({ length: 50 }, (_, n) => [
    'black',
    { x: 0, y: (4640 + 4 * n) / 12_000, w: 1, h: 2 / 12_000 },
  ]);
  const answer = { x: 0.25, y: 0.41, w: 0.5, h: 0.005 };
  const crop = { x: 0, y: 0.38, w: 1, h: 0.05 };
  const screenshot = () =>
    picture({
      width: 400,
      height: 12_000,
      background: 'white',
      patches: [...lines, ['red', answer]],
      format: 'PNG',
    });
  const longestStored = () =>
    Math.max(
      ...phone.imageFiles
        .map((path) => pixelsOf(phone.read(path)))
        .flatMap(({ width, height }) => [width, height]),
    );

  test('keeps the pixels of its crop through a kill, in images of 2400 px at most', async () => {
    await notebook.startNew();
    await fillDraft(notebook, {
      subject: 'Maths',
      images: [{ bytes: screenshot(), crop, masks: [answer] }],
    });
    notebook = await reopen();
    expect(longestStored()).toBe(2400);
    const { itemId } = draftIn(notebook);
    await notebook.saveAndNext();
    expect(draftIn(notebook).sides).toMatchObject([{ width: 400, height: 12_000 }]);
    await notebook.discard();
    await phone.settle();

    const [side] = (await notebook.readItem(itemId)).sides;
    const edited = pixelsOf(phone.read(side.editedPath));
    expect(edited).toMatchObject({ width: 400, height: 600 });
    const isDark = Array.from({ length: 200 }, (_, n) => edited.rgbAt(200, 80 + n)[0] < 60);
    expect(isDark).toEqual(isDark.map((_, n) => n % 4 < 2));
    expect([
      edited.count('red') > 10_000,
      pixelsOf(phone.read(side.thumbnailPath)).count('red'),
    ]).toEqual([true, 0]);
    expect([phone.imageFiles.length, longestStored()]).toEqual([3, 2400]);
  });

  test('is saved whole when it is not cropped', async () => {
    const { edited, thumbnail } = await saved({ bytes: screenshot(), masks: [answer] });
    expect([edited.width, edited.height, edited.at(0.5, 0.4125), thumbnail.count('red')]).toEqual([
      80,
      2400,
      'red',
      0,
    ]);
  });
});

test('the original is a JPEG without EXIF', async () => {
  const { side } = await saved({ bytes: orientedPhoto(6) });
  const bytes = phone.read(side.originalPath);
  expect(bytes.toString('hex', 0, 2)).toBe('ffd8');
  expect(bytes.includes('Exif')).toBe(false);
});

test.each([
  [1, ['blue', 'red', 'yellow', 'green']],
  [2, ['yellow', 'blue', 'green', 'red']],
  [3, ['green', 'yellow', 'red', 'blue']],
])('%i quarter turns go clockwise', async (turns, corners) => {
  expect((await saved({ bytes: orientedPhoto(1), turns })).edited.corners()).toEqual(corners);
});

test.each([
  ['image-too-large', () => incoming(pngClaiming(16_000, 16_000))],
  ['image-too-heavy', () => ({ ...incoming(worksheet()), byteLength: 100e6 + 1 })],
  ['image-unreadable', () => incoming(Buffer.from('not a photo'))],
  ['image-unreadable', () => incoming(Buffer.alloc(0))],
  ['image-unreadable', () => incoming(worksheet().subarray(0, 100))],
])('a file refused as %s is released, and leaves nothing', async (code, make) => {
  const image = { ...make(), release: jest.fn() };
  await notebook.startNew();
  await expect(notebook.addImage(image, 'question')).rejects.toMatchObject({ code });
  await phone.settle();

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(draftIn(notebook).sides).toEqual([]);
  expect([phone.imageFiles, Object.values(tables()).flat()]).toEqual([[], []]);
});

test('a lost original blocks a new crop with a message, but not an edit of the text', async () => {
  const id = await add(notebook, { images: [{ bytes: worksheet() }] });
  await notebook.startEdit(id);
  const [side] = draftIn(notebook).sides;
  phone.write(side.originalPath, null);

  await notebook.replaceSide({ ...side, turns: 1 });
  await expect(notebook.save()).rejects.toMatchObject({ code: 'original-lost' });

  await notebook.replaceSide(side);
  await notebook.addText('Still editable', 'question');
  await notebook.save();
  expect((await notebook.readItem(id)).questionText).toBe('Still editable');
});
