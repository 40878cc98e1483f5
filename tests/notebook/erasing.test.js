/** The AI brush, with the real model. */

import { models } from '../../src/device/models/models';
import { hidesAnything } from '../../src/notebook/pages/hidden';
import { revertSide, straightenSide } from '../../src/notebook/pages/straightening';
import { backUp, importZip, share, unzip } from '../support/archives';
import { runtime } from '../support/native/tflite';
import { draftIn, EVERYTHING, fillDraft, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { cutTo, picture, pixelsOf, stacked, turnedBack } from '../support/pictures';
import { ERASE_ALL, inkIn, SAMPLE, samplePage, strokeAlong, within } from '../support/samplePage';

const WRITTEN = Object.fromEntries(
  Object.entries(SAMPLE).map(([name, area]) => [name, inkIn(samplePage(), area)]),
);
let notebook;

const side = () => draftIn(notebook).sides[0];
const change = (changes) => notebook.replaceSide({ ...side(), ...changes });

async function begin(image = {}) {
  await notebook.startNew();
  const images = [{ bytes: samplePage(), isCleaned: false, ...image }];
  await fillDraft(notebook, { subject: 'Maths', images });
}

async function paint(...strokes) {
  const brush = notebook.openBrush();
  let painted;
  for (const stroke of strokes) {
    painted = await brush.paint(side(), stroke);
    await change(painted?.erasure);
  }
  await brush.close();
  return painted;
}

async function save(how = 'save') {
  const { itemId } = draftIn(notebook);
  await notebook[how]();
  await phone.settle();
  return { itemId, ...(await notebook.readItem(itemId)).sides[0] };
}

const fileOf = async (path) => phone.readUri((await notebook.openImage(path)).uri);
const preview = async () =>
  phone.readUri((await notebook.openPage(side(), { x: 0, y: 0, w: 1, h: 1 })).uri);

/** The share of each area's ink that a picture of the page, or of a crop of it, still has. */
function expectInk(bytes, expected, crop = { x: 0, y: 0, w: 1, h: 1 }) {
  const scale = (crop.w * 1240) / pixelsOf(bytes).width;
  const found = Object.keys(expected).map((name) => {
    const left = (inkIn(bytes, within(crop, SAMPLE[name])) * scale ** 2) / WRITTEN[name];
    return [name, left < 0.01 ? 'gone' : left > 0.8 ? 'there' : left];
  });
  expect(Object.fromEntries(found)).toEqual(expected);
}

const ERASED = { working1: 'gone', print1: 'there' };
const AS_WRITTEN = { working1: 'there', print1: 'there' };

beforeEach(async () => {
  notebook = await reopen();
});

test.each([false, true])(
  'Erase all takes the handwriting, leaves the print and no ghost, with Clean paper %s',
  async (isCleaned) => {
    await begin({ isCleaned });
    await paint(ERASE_ALL);
    const saved = await save();
    const erased = { ...ERASED, working3: 'gone', figure: 'there', title: 'there' };
    expectInk(await fileOf(saved.editedPath), erased);
    expectInk(await fileOf(saved.editedPath), { topOfRing: 'gone', ringedOption: 'there' });
    expectInk(await fileOf(saved.thumbnailPath), erased);
    expectInk(await fileOf(saved.writtenPath), AS_WRITTEN);
    expect(hidesAnything(saved)).toBe(true);
    expect([tables().patches, runtime.open]).toEqual([[], 0]);
  },
);

test('a stroke changes nothing outside its paint, and runs each tile under it once', async () => {
  await begin();
  await paint(strokeAlong(SAMPLE.firstLine));
  const { runs } = runtime;
  expect(runs).toBe(1 + tables().patches.length);
  expect(tables().patches.length).toBeLessThanOrEqual(4);

  const [before, after] = [samplePage(), await preview()].map(pixelsOf);
  let farthest = 0;
  for (let y = 0; y < 1650; y++) {
    for (let x = 0; x < 1240; x++) {
      if (y < 280 || y > 380 || x < 125 || x > 645) {
        farthest = Math.max(farthest, Math.abs(before.rgbAt(x, y)[1] - after.rgbAt(x, y)[1]));
      }
    }
  }
  // Encoding the photo twice more moves a pixel this far.
  expect(farthest).toBeLessThan(20);
  expectInk(await preview(), { firstLine: 'gone', lastLine: 'there', print1: 'there' });

  await paint(strokeAlong(SAMPLE.firstLine, 'restore'), {
    ...strokeAlong(SAMPLE.firstLine),
    id: 'again',
  });
  expect(runtime.runs).toBe(runs);
});

test("writing that the photo's edge cuts goes too, and the model never sees a sliver alone", async () => {
  const size = { width: 820, height: 1050 };
  const crop = { x: 0, y: 0, w: size.width / 1240, h: size.height / 1650 };
  const isOpaqueAt = (rgba, x, y) => rgba[4 * (512 * y + x) + 3] === 255;
  const reachesCorner = [];
  runtime.onRun = (rgba) => reachesCorner.push(isOpaqueAt(rgba, 474, 474));
  await begin({ bytes: cutTo(samplePage(), size) });
  await paint(ERASE_ALL);
  expect(new Set(reachesCorner)).toEqual(new Set([true]));

  const erased = await fileOf((await save()).editedPath);
  const { x, y } = within(crop, SAMPLE.working3);
  const corner = { x, y, w: 1 - x, h: 1 - y };
  expect(inkIn(erased, corner)).toBeLessThan(0.01 * inkIn(cutTo(samplePage(), size), corner));
  expectInk(erased, { print1: 'there', title: 'there', firstLine: 'gone' }, crop);
});

test.each([1, 2])('after %i quarter turns, the model sees the photo upright', async (turns) => {
  async function firstSeen(image) {
    const seen = [];
    runtime.onRun = (rgba) => seen.push(rgba);
    await begin(image);
    await paint(ERASE_ALL);
    return seen[0];
  }
  const turned = await firstSeen({ bytes: turnedBack(samplePage(), turns), turns });
  expectInk(await fileOf((await save()).editedPath), {
    firstLine: 'gone',
    print1: 'there',
    figure: 'there',
  });

  const upright = await firstSeen();
  expect(turned.filter((level, at) => Math.abs(level - upright[at]) > 40)).toHaveLength(0);
});

test('Bring back returns what is under it, and Wipe takes even print', async () => {
  await begin();
  await paint(strokeAlong(SAMPLE.working1), strokeAlong(SAMPLE.lastLine, 'restore'));
  expectInk(await preview(), { firstLine: 'gone', lastLine: 'there', print1: 'there' });
  await paint(strokeAlong(SAMPLE.print1, 'wipe'));
  expectInk(await preview(), { firstLine: 'gone', lastLine: 'there', print1: 'gone' });
});

test('print alone is left as it is, and blank tiles never reach the model', async () => {
  await begin();
  const triangle = { ...SAMPLE.figure, x: 0.2, w: 0.15 };
  expect(await paint(strokeAlong(SAMPLE.title), strokeAlong(triangle))).toBeNull();
  expect(side().brushStrokes).toEqual([]);

  await notebook.discard();
  runtime.runs = 0;
  await begin({ bytes: picture({ width: 1800, height: 2400, background: [220, 215, 200] }) });
  expect(await paint(ERASE_ALL)).toBeNull();
  // The one run looks for the size of the type.
  expect(runtime.runs).toBe(1);
});

test('it outlasts a kill, an edit, a new crop and straightening, all without the model', async () => {
  await begin({ crop: SAMPLE.question3 });
  await paint(ERASE_ALL);
  runtime.canLoad = false;
  notebook = await reopen();
  const { itemId } = await save();

  await notebook.startEdit(itemId);
  await change({ crop: SAMPLE.question1 });
  expectInk(await fileOf((await save()).editedPath), ERASED, SAMPLE.question1);

  const { x, y, w, h } = SAMPLE.working1;
  const corners = [
    { x, y },
    { x: x + w, y },
    { x: x + w - 0.01, y: y + h },
    { x, y: y + h },
  ];
  await notebook.startEdit(itemId);
  await change(straightenSide(side(), corners));
  const saved = await save();
  expect(inkIn(await fileOf(saved.editedPath))).toBeLessThan(0.01 * WRITTEN.working1);
  expect(hidesAnything(saved)).toBe(true);

  await notebook.startEdit(itemId);
  await change(revertSide(side()));
  expectInk(await fileOf((await save()).editedPath), AS_WRITTEN);
  expect(phone.imageFiles).toHaveLength(3);
});

test('the questions of one page share one erasure, which goes with the last of them', async () => {
  await begin({ crop: SAMPLE.question3 });
  await paint(ERASE_ALL);
  const first = await save('saveAndNext');
  await change({ crop: SAMPLE.title });
  expect(hidesAnything(side())).toBe(false);
  await change({ crop: SAMPLE.question1 });
  await notebook.deleteForGood([first.itemId]);

  const second = await save();
  expect(second.erasedPath).toBe(first.erasedPath);
  expectInk(await fileOf(second.editedPath), ERASED, SAMPLE.question1);
  await notebook.deleteForGood([second.itemId]);
  await phone.settle();
  expect(phone.imageFiles).toEqual([]);
});

test('lost renditions are made again, and a lost erasure never shows the handwriting', async () => {
  await begin();
  await paint(strokeAlong(SAMPLE.working1));
  const { editedPath, writtenPath, thumbnailPath, erasedPath } = await save();
  [editedPath, writtenPath].forEach((path) => phone.write(path, null));
  expectInk(await fileOf(editedPath), ERASED);
  expectInk(await fileOf(writtenPath), AS_WRITTEN);

  [thumbnailPath, erasedPath].forEach((path) => phone.write(path, null));
  expect(await notebook.openImage(thumbnailPath)).toBeNull();
});

test('a backup and a shared copy keep it hidden, and can bring it back', async () => {
  const crop = SAMPLE.question1;
  await begin({ crop });
  await paint(strokeAlong(SAMPLE.working1));
  const { itemId } = await save();
  const [backup, shared] = [await backUp(notebook), await share(notebook, [itemId], false, true)];
  expect(await importZip(notebook, shared)).toEqual({ added: 0, alreadyHere: 1 });
  const sizes = Object.entries(unzip(shared)).flatMap(([name, bytes]) =>
    name.endsWith('.jpg') ? pixelsOf(bytes).width : [],
  );
  expect(sizes).toEqual([818, 818]);

  for (const zip of [backup, shared]) {
    await notebook.clearAll();
    await importZip(notebook, zip);
    const [{ id }] = await notebook.findItems({}, EVERYTHING);
    const [arrived] = (await notebook.readItem(id)).sides;
    expectInk(await fileOf(arrived.editedPath), ERASED, crop);
    expectInk(await fileOf(arrived.thumbnailPath), ERASED, crop);
    expectInk(await fileOf(arrived.writtenPath), AS_WRITTEN, crop);
    expect(hidesAnything(arrived)).toBe(true);
  }
});

test('a question cut from a long screenshot keeps its erasure', async () => {
  const onThird = ({ x, y, w, h }) => ({ x, y: (2 + y) / 3, w, h: h / 3 });
  await begin({ bytes: stacked(samplePage(), 3), crop: onThird(SAMPLE.question1) });
  await paint({ ...strokeAlong(onThird(SAMPLE.working1)), width: SAMPLE.working1.h * 1650 });
  const saved = await save();
  expectInk(await fileOf(saved.editedPath), ERASED, SAMPLE.question1);
  expectInk(await fileOf(saved.writtenPath), AS_WRITTEN, SAMPLE.question1);
  expect(hidesAnything(saved)).toBe(true);
});

test('a cancelled run stops at the next tile, and the next run goes on from there', async () => {
  await begin();
  const brush = notebook.openBrush();
  const controller = new AbortController();
  runtime.onRun = () => runtime.runs === 3 && controller.abort();
  await expect(brush.paint(side(), ERASE_ALL, { signal: controller.signal })).rejects.toThrow(
    'cancelled',
  );
  const begun = runtime.runs;
  await phone.settle();
  expect([begun <= 2 + models.threads, runtime.runs]).toEqual([true, begun]);

  const progress = [];
  await brush.paint(side(), ERASE_ALL, { onProgress: (done) => progress.push(done) });
  expect(progress).toEqual([...progress].sort());
  expect([progress[0], progress.at(-1)]).toEqual([0, 1]);
  // The probe, and the runs that Cancel did not wait for.
  expect(runtime.runs).toBeLessThanOrEqual(1 + models.threads + tables().patches.length);
  await brush.close();
});

test('a photo that was erased sideways is run again once it is upright', async () => {
  const sideways = { bytes: turnedBack(samplePage(), 1) };
  await begin({ ...sideways, turns: 1 });
  await paint(ERASE_ALL);
  const upright = await preview();
  await notebook.discard();

  await begin(sideways);
  await paint(ERASE_ALL);
  expect((await preview()).equals(upright)).toBe(false);
  await change({ turns: 1 });
  await paint({ ...ERASE_ALL, id: 'again' });
  expect((await preview()).equals(upright)).toBe(true);
});

test('a phone runs two copies of the model at once, and closes both', async () => {
  await begin();
  await paint(ERASE_ALL);
  await phone.settle();
  expect([runtime.loads, runtime.open]).toEqual([2, 0]);
});

test('an erased photo comes back from its spare copy after a power cut', async () => {
  await begin();
  await paint(strokeAlong(SAMPLE.firstLine));
  const { erasedPath } = await save();
  const bytes = phone.read(erasedPath);
  phone.write(erasedPath, bytes.subarray(0, 100));
  await reopen();
  expect(Buffer.from(phone.read(erasedPath)).equals(Buffer.from(bytes))).toBe(true);
});

test('a full disk refuses the stroke, and the draft stays as it was', async () => {
  await begin();
  const before = side();
  phone.isFull = true;
  await expect(paint(strokeAlong(SAMPLE.firstLine))).rejects.toMatchObject({
    code: 'storage-full',
  });
  expect(side()).toEqual(before);
});
