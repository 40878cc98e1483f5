import fc from 'fast-check';

import { coversOf, pageToPixels, toFramed, toPage } from '../../src/notebook/geometry/geometry';
import { mapPoint, UNIT_SQUARE } from '../../src/notebook/geometry/perspective';
import { pointsOf } from '../../src/notebook/geometry/strokes';
import { cutOut } from '../../src/notebook/images/cutOut';
import { hidesAnything } from '../../src/notebook/pages/hidden';
import { newCut, newPage } from '../../src/notebook/pages/sides';
import { canStraighten, revertSide, straightenSide } from '../../src/notebook/pages/straightening';
import { add, draftIn, fillDraft, reopen, strokeThrough } from '../support/notebook';
import { phone } from '../support/phone';
import { contains, picture, pixelsOf, worksheet } from '../support/pictures';

const fraction = fc.integer({ min: 0, max: 997 }).map((n) => n / 997);
const rect = fc
  .tuple(fraction, fraction, fraction, fraction)
  .map(([x, y, w, h]) => [x, y, 0.1 + w * 0.9, 0.1 + h * 0.9])
  .map(([x, y, w, h]) => ({ x: x * (1 - w), y: y * (1 - h), w, h }));
const turns = fc.integer({ min: 0, max: 3 });

test('framing a mask and taking it back gives the same mask', () => {
  const edge = fc.integer({ min: 1, max: 2400 });
  const framings = fc.record({ width: edge, height: edge, crop: rect, turns });
  fc.assert(
    fc.property(rect, framings, (mask, framing) => {
      const back = toPage(toFramed(mask, framing), framing);
      return Object.keys(mask).every((key) => Math.abs(back[key] - mask[key]) < 1e-12);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('after any crop and rotation a mask lies on its own ink, and on no more', async () => {
  const notebook = await reopen();
  await fc.assert(
    fc.asyncProperty(rect, rect, turns, async (answer, crop, quarterTurns) => {
      const bytes = worksheet({ width: 301, height: 203, answer });
      const images = [{ bytes, crop, turns: quarterTurns, masks: [answer] }];
      const [side] = (await notebook.readItem(await add(notebook, { images }))).sides;

      const edited = pixelsOf(phone.read(side.editedPath));
      const { width, height } = edited;
      const [cover] = coversOf(side.masks, side, edited);
      const ink = edited.where('red').map(({ x, y }) => ({ x: x * width, y: y * height }));
      expect(ink.filter((point) => !contains(cover, point))).toHaveLength(0);

      // JPEG blurs colour at the edges, so only the inside must be all ink.
      const inside = (start, length, limit) =>
        Math.max(0, Math.min(start + length - 5, limit) - Math.max(start + 5, 0));
      const area = inside(cover.x, cover.w, width) * inside(cover.y, cover.h, height);
      expect(ink.length).toBeGreaterThanOrEqual(area);
      expect(pixelsOf(phone.read(side.thumbnailPath)).count('red')).toBe(0);
    }),
    { seed: 2, numRuns: 40 },
  );
});

const shift = fraction.map((n) => n * 0.45 - 0.15);
const quad = fc
  .array(fc.tuple(shift, shift), { minLength: 4, maxLength: 4 })
  .map((shifts) =>
    UNIT_SQUARE.map(({ x, y }, n) => ({
      x: x + (1 - 2 * x) * shifts[n][0],
      y: y + (1 - 2 * y) * shifts[n][1],
    })),
  )
  .filter(canStraighten);
const change = fc.oneof(
  { weight: 3, arbitrary: quad.map((corners) => (side) => straightenSide(side, corners)) },
  {
    weight: 2,
    arbitrary: rect.map(({ x, y }) => (side) => ({
      ...side,
      crop: { x: x / 3, y: y / 3, w: 0.65, h: 0.65 },
    })),
  },
  { weight: 2, arbitrary: turns.map((count) => (side) => ({ ...side, turns: count })) },
  { weight: 1, arbitrary: fc.constant(revertSide) },
);

test('through any straightening, crop and turn, marks stay on their ink and hide it', async () => {
  const notebook = await reopen();
  const seen = { answers: 0, strokes: 0 };
  const green = { x: 0.3, y: 0.3, w: 0.4, h: 0.04 };
  const strokes = [
    strokeThrough(
      [
        [0.32, 0.32],
        [0.5, 0.32],
        [0.68, 0.32],
      ],
      { colour: '#000000', width: 2 },
    ),
    strokeThrough(
      [
        [0.3, 0.4],
        [0.7, 0.4],
      ],
      { isHidden: true },
    ),
  ];
  const lowerHalf = rect.map(({ x, y, w, h }) => ({ x, y: 0.5 + y / 2, w, h: h / 2 }));

  const play = async (answer, changes) => {
    const patches = [
      ['green', green],
      ['red', answer],
    ];
    const bytes = picture({ width: 401, height: 303, background: 'white', patches });
    await notebook.startNew();
    await fillDraft(notebook, { subject: 'Maths', images: [{ bytes, masks: [answer], strokes }] });
    const { itemId, sides } = draftIn(notebook);
    await notebook.replaceSide(changes.reduce((side, apply) => apply(side), sides[0]));
    await notebook.save();
    const [saved] = (await notebook.readItem(itemId)).sides;
    const edited = pixelsOf(phone.read(saved.editedPath));
    const ink = edited
      .where('red')
      .map(({ x, y }) => ({ x: x * edited.width, y: y * edited.height }));
    seen.answers += ink.length > 0;

    for (const side of [saved, cutOut(saved)]) {
      const covers = coversOf(side.masks, side, edited);
      expect(ink.filter((point) => !covers.some((cover) => contains(cover, point)))).toEqual([]);
      const inCrop = side.strokes
        .filter(({ isHidden }) => !isHidden)
        .flatMap(pointsOf)
        .map((point) => mapPoint(point, pageToPixels(side, { width: 1, height: 1 })))
        .filter((point) => contains({ x: 0.01, y: 0.01, w: 0.98, h: 0.98 }, point));
      expect(inCrop.map(({ x, y }) => edited.at(x, y))).toEqual(inCrop.map(() => 'green'));
      seen.strokes += inCrop.length > 0;
    }
    const thumbnail = pixelsOf(phone.read(saved.thumbnailPath));
    expect([thumbnail.count('red'), thumbnail.count('blue')]).toEqual([0, 0]);
  };
  await fc.assert(
    fc.asyncProperty(lowerHalf, fc.array(change, { minLength: 1, maxLength: 5 }), play),
    { seed: 9, numRuns: 50 },
  );
  expect(Math.min(seen.answers, seen.strokes)).toBeGreaterThan(30);
});

test('a thumbnail shows the strokes that are not hidden, under its masks', async () => {
  const notebook = await reopen();
  const strokes = [
    strokeThrough([
      [0.1, 0.9],
      [0.9, 0.9],
    ]),
  ];
  const masks = [{ x: 0.5, y: 0.8, w: 0.5, h: 0.2 }];
  const id = await add(notebook, { images: [{ bytes: worksheet(), strokes, masks }] });
  const thumbnail = pixelsOf(phone.read((await notebook.readItem(id)).sides[0].thumbnailPath));
  expect([thumbnail.at(0.3, 0.9), thumbnail.at(0.7, 0.9)]).toEqual(['blue', undefined]);
});

test('only a mask or a hidden stroke inside the crop hides anything, or is cut out with it', () => {
  const side = {
    ...newPage('', { width: 400, height: 400 }),
    ...newCut('question'),
    crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
  };
  const mask = (x) => ({ masks: [{ id: 'mask', x, y: 0.1, w: 0.2, h: 0.1 }] });
  const stroke = (isHidden, ...points) => ({ strokes: [strokeThrough(points, { isHidden })] });
  const aroundCrop = stroke(true, [0.1, 0.8], [0.8, 0.8], [0.8, 0.1]);
  const sides = [
    {},
    mask(0.4),
    mask(0.6),
    stroke(true, [0.2, 0.2]),
    stroke(false, [0.2, 0.2]),
    aroundCrop,
  ].map((marks) => ({ ...side, ...marks }));

  expect(sides.map(hidesAnything)).toEqual([false, true, false, true, false, false]);
  expect(sides.map(cutOut).map(({ masks, strokes }) => masks.length + strokes.length)).toEqual([
    0, 1, 0, 1, 1, 0,
  ]);
});

test('50 rounds of open, turn and save leave coordinates identical and the original untouched', async () => {
  let notebook = await reopen();
  const masks = [{ x: 1 / 3, y: 0.1 + 0.2, w: Math.PI / 10, h: 1e-3 / 7 }];
  const crop = { x: 1 / 7, y: 1 / 9, w: 2 / 3, h: 5 / 7 };
  const bytes = worksheet({ width: 120, height: 160 });
  const id = await add(notebook, { images: [{ bytes, crop, masks }] });
  const [first] = (await notebook.readItem(id)).sides;
  const original = phone.read(first.originalPath);
  const editedPaths = new Set([first.editedPath]);

  for (let round = 1; round <= 50; round++) {
    await notebook.startEdit(id);
    await notebook.replaceSide({ ...draftIn(notebook).sides[0], turns: round % 4 });
    notebook = await reopen();
    await notebook.save();
    editedPaths.add((await notebook.readItem(id)).sides[0].editedPath);
  }
  await phone.settle();

  const [last] = (await notebook.readItem(id)).sides;
  expect(last.masks).toStrictEqual([{ id: 'mask-0', ...masks[0] }]);
  expect(last.crop).toStrictEqual(crop);
  expect(phone.read(last.originalPath)).toBe(original);
  expect(editedPaths.size).toBe(51);
  expect(phone.imageFiles).toHaveLength(3);
});
