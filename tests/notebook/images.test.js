import { add, draftIn, incoming, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { orientedPhoto, pixelsOf, pngClaiming, worksheet } from '../support/pictures';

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
  const large = await saved({ bytes: worksheet({ width: 4000, height: 1000 }) });
  expect(large.original).toMatchObject({ width: 2400, height: 600 });
  expect(large.thumbnail).toMatchObject({ width: 240, height: 60 });

  const small = await saved({ bytes: worksheet({ width: 90, height: 1 }) });
  expect([small.original.width, small.edited.width, small.thumbnail.width]).toEqual([90, 90, 90]);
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
