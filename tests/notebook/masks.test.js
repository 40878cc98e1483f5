import fc from 'fast-check';

import { coversOf, toFramed, toOriginal } from '../../src/notebook/images/geometry';
import { add, draftIn, reopen } from '../support/notebook';
import { phone } from '../support/phone';
import { contains, pixelsOf, worksheet } from '../support/pictures';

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
      const back = toOriginal(toFramed(mask, framing), framing);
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
