import { expect, test } from './fixtures';
import { fileOf } from './images';
import { ontoQuad } from '../../src/notebook/geometry/perspective';
import { ON_PAGE, photoOfPage, picture, pixelsOf, QUESTION } from '../support/pictures';

const ON_DESK = [
  { x: 0.25, y: 0.1 },
  { x: 0.8, y: 0.07 },
  { x: 0.94, y: 0.92 },
  { x: 0.06, y: 0.88 },
];

async function open(learner, bytes) {
  await learner.openTab('Add');
  await learner.pickFile('Photos', bytes);
  await learner.photoBox();
}

async function savedPixels(learner) {
  await learner.tap('Next');
  await learner.save({ Subject: 'Maths' });
  await learner.tap('Start review');
  return pixelsOf(await fileOf(learner.image('Question image 1')));
}

test('a tilted photo of paper comes out square and white, with a magnifier on the way', async ({
  learner,
  page,
}) => {
  await open(learner, photoOfPage({ width: 1500, height: 2000, matrix: ontoQuad(ON_DESK) }));
  await expect(learner.button('Clean paper')).toHaveAttribute('aria-pressed', 'true');
  await learner.tap('Straighten');
  await expect(page.getByTestId('handle')).toHaveCount(4);

  const photo = await learner.photoBox();
  for (const [n, { x, y }] of ON_DESK.entries()) {
    const knob = await page.getByTestId('handle').nth(n).boundingBox();
    await page.mouse.move(knob.x + knob.width / 2, knob.y + knob.height / 2);
    await page.mouse.down();
    await page.mouse.move(knob.x + 30, knob.y + 30, { steps: 3 });
    await page.mouse.move(photo.x + x * photo.width, photo.y + y * photo.height, { steps: 3 });
    await expect(page.getByTestId('magnifier')).toBeVisible();
    await page.mouse.up();
  }
  await learner.tap('Apply');

  const saved = await savedPixels(learner);
  const greenAt = (x, y) =>
    saved.rgbAt(Math.floor(x * saved.width), Math.floor(y * saved.height))[1];
  const { x, y, w, h } = ON_PAGE.solid;
  const cornersOfSolid = (by) =>
    [x - by, x + w + by].flatMap((across) =>
      [y - by, y + h + by].map((down) => greenAt(across, down)),
    );
  expect(Math.max(...cornersOfSolid(-0.01))).toBeLessThan(40);
  expect(
    Math.min(...cornersOfSolid(0.01), greenAt(0.05, 0.05), greenAt(0.95, 0.3)),
  ).toBeGreaterThanOrEqual(245);
});

test('a long screenshot is sharp in the Editor and in the question cut from it', async ({
  learner,
  page,
}) => {
  const lines = Array.from({ length: 600 }, (_, n) => [
    'black',
    { x: 0, y: 0.4 + n / 3000, w: 1, h: 1 / 6000 },
  ]);
  await open(
    learner,
    picture({ width: 1080, height: 12_000, background: 'white', patches: lines, format: 'PNG' }),
  );
  await learner.tap('Zoom in');
  const widths = () =>
    page
      .getByTestId('canvas')
      .locator('img')
      .evaluateAll((all) => all.map((image) => image.naturalWidth));
  await expect.poll(widths).toContain(1080);
  await learner.dragAcross({ x: -0.01, y: 0.48, w: 1.02, h: 0.04 });

  const saved = await savedPixels(learner);
  const isDark = [100, 101, 102, 103].map((y) => saved.rgbAt(500, y)[0] < 60);
  expect([saved.width, isDark.sort()]).toEqual([1080, [false, false, true, true]]);
});

test('white ink on a transparent PNG stays readable', async ({ learner }) => {
  await open(
    learner,
    picture({ width: 400, height: 200, patches: [['white', QUESTION]], format: 'PNG' }),
  );
  const saved = await savedPixels(learner);
  expect([saved.at(0.5, 0.3), saved.rgbAt(10, 190)[1] < 50]).toEqual(['white', true]);
});

test('every control of every tool fits a 320 pt phone, upright and on its side', async ({
  learner,
  page,
}) => {
  await open(learner, photoOfPage());
  for (const size of [
    { width: 320, height: 568 },
    { width: 568, height: 320 },
  ]) {
    await page.setViewportSize(size);
    for (const tool of ['Straighten', 'Mask', 'Pen', 'Crop']) {
      await learner.tap(tool);
      const boxes = await page
        .locator(':is(button, [role=radio], [role=switch]):not([inert] *)')
        .evaluateAll((all) => all.map((control) => control.getBoundingClientRect().toJSON()));
      const overlaps = (a, b) =>
        a !== b &&
        a.left < b.right - 1 &&
        b.left < a.right - 1 &&
        a.top < b.bottom - 1 &&
        b.top < a.bottom - 1;
      const misfits = boxes.filter(
        (box) =>
          Math.min(box.width, box.height) < 44 ||
          box.left < 0 ||
          box.right > size.width ||
          box.bottom > size.height ||
          boxes.some((other) => overlaps(box, other)),
      );
      expect([tool, boxes.length > 10, misfits]).toEqual([tool, true, []]);
    }
  }
});
