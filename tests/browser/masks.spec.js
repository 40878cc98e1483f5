import { expect, returnToAppAt, screenPixels, test } from './fixtures';
import { framesDuring } from './frames';
import { loaded } from './images';
import { AROUND_BOTH, OVER_ANSWER, picture, worksheet } from '../support/pictures';

async function pinch(page, { x, y }, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap ? [-1, 1].map((side) => ({ id: side + 1, x: x + side * gap, y })) : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 12; step++) {
    await touch('touchMove', from + ((to - from) * step) / 12);
  }
  await touch('touchEnd');
}

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

async function openInMaskTool(learner) {
  await learner.openTab('Add');
  await learner.pickFile('Camera', worksheet());
  await learner.tap('Mask');
}

const RED_PEN = [216, 38, 28];

test.use({ hasTouch: true });

test('no frame shows a masked answer or a hidden stroke: lists, the next item, zoom, resizing, detail', async ({
  learner,
  page,
}) => {
  // The first item's answer is yellow and elsewhere, and is revealed. The red one never is.
  const corner = { x: 0.1, y: 0.1, w: 0.3, h: 0.1 };
  const patches = [['yellow', corner]];
  const first = picture({ width: 800, height: 600, background: 'white', patches });
  await learner.photograph(first, { masks: [corner] });
  await learner.save({ Subject: 'Maths', 'Question text': 'First' });
  await learner.photograph(worksheet({ width: 3000, height: 4000 }), {
    crop: AROUND_BOTH,
    masks: [OVER_ANSWER],
  });
  await learner.tap('Open question image 1');
  await learner.tap('Pen');
  await learner.choose('Thick');
  await page.getByRole('switch', { name: 'Hide until Reveal' }).click();
  await learner.drag([0.2, 0.42], [0.8, 0.42]);
  await learner.tap('Rotate');
  await learner.tap('Next');
  await learner.save({ 'Question text': 'Second' });

  const question = learner.image('Question image 1');
  const frames = await framesDuring(page, async () => {
    await page.reload();
    await learner.tap('Start review');
    await loaded(question);
    await learner.rate(3);
    await loaded(question);
    await pinch(page, centreOf(await learner.image('Question image 1').boundingBox()), 20, 120);
    await learner.drag([0.5, 0.4], [0.8, 0.2], { x: 0, y: 0, width: 390, height: 800 });
    for (const [width, height] of [
      [320, 480],
      [1280, 500],
      [701, 333],
      [390, 800],
    ]) {
      await page.setViewportSize({ width, height });
      await page.screenshot();
    }
    await learner.tap('Zoom out');
    await learner.tap('Undo');
    await learner.tap('Back');
    await learner.openTab('Upcoming');
    await learner.openTab('All');
    await learner.row('Second').click();
    await loaded(question);
    await learner.tap('Edit');
    await loaded(learner.button('Open question image 1').locator('img'));
    await page.screenshot();
  });

  expect(frames.filter((frame) => frame.count('green') > 1000).length).toBeGreaterThan(5);
  expect(frames.filter((frame) => frame.count('red') > 0)).toHaveLength(0);
  expect(frames.filter((frame) => frame.countNear(RED_PEN) > 0)).toHaveLength(0);

  await learner.tap('Back');
  await learner.tap('Reveal');
  await expect.poll(async () => (await screenPixels(page)).countNear(RED_PEN)).toBeGreaterThan(500);
});

test('no frame shows a masked answer: Undo, lifting another mask, zoom, Skip, Edit, the summary, Stats, practice', async ({
  learner,
  page,
}) => {
  const blanks = {
    yellow: { x: 0.1, y: 0.1, w: 0.2, h: 0.2 },
    red: { x: 0.4, y: 0.4, w: 0.4, h: 0.3 },
  };
  const around = ({ x, y, w, h }) => ({ x: x - 0.04, y: y - 0.04, w: w + 0.08, h: h + 0.08 });
  await learner.type('First');
  await learner.photograph(
    picture({ width: 800, height: 600, background: 'white', patches: Object.entries(blanks) }),
    { masks: Object.values(blanks).map(around) },
  );
  await learner.save({ 'Question text': 'Blanks' });
  await learner.tap('Start review');
  await learner.rate(1);
  await learner.rate(1);
  await learner.tap('Done');
  await returnToAppAt(page, '2027-01-06T10:00Z');
  await learner.tap('Start review');
  await learner.rate(1);
  await learner.rate(1);
  await expect.poll(async () => (await screenPixels(page)).count('red')).toBe(0);

  const masks = page.getByTestId('mask').and(page.locator(':not([inert] *)'));
  const pause = () => page.waitForTimeout(900);
  /** Sent without waiting, since a slowed page would stretch the gap between them. */
  async function tapsAt(...points) {
    const session = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await Promise.all(
      points.flatMap((point) => [send('touchStart', [point]), send('touchEnd', [])]),
    );
    await pause();
  }

  const frames = await framesDuring(page, async () => {
    await learner.tap('Undo');
    await expect(masks).toHaveCount(2);
    await pause();
    const [yellow, red] = await Promise.all(
      [0, 1].map((n) => masks.nth(n).boundingBox().then(centreOf)),
    );
    await tapsAt(yellow);
    await expect(masks).toHaveCount(1);

    await tapsAt(red, red);
    await learner.tap('Zoom out');
    await tapsAt(red, { x: red.x + 25, y: red.y });
    await pinch(page, red, 20, 20);
    await pause();
    await pinch(page, red, 20, 90);
    await pause();
    await learner.tap('Zoom out');
    await learner.tap('Scratch pad');

    await learner.tap('Edit');
    await learner.button('Save').waitFor();
    await learner.tap('Back');
    await expect(masks).toHaveCount(2);
    await learner.tap('Edit');
    await learner.save({ Note: 'Edited' });
    await learner.tap('Skip');
    await learner.tap('Done');

    await learner.openTab('Stats');
    await learner.row('Blanks').click();
    await learner.tap('Clear');
    await learner.tap('Practise');
    await learner.tap('Skip');
    await learner.tap('Skip');
    await learner.heading('0 items practised').waitFor();
  });

  expect(frames.filter((frame) => frame.count('yellow') > 1000).length).toBeGreaterThan(0);
  expect(frames.filter((frame) => frame.count('red') > 0)).toHaveLength(0);
});

test('a pinch in the Editor zooms about the fingers and draws nothing', async ({
  learner,
  page,
}) => {
  await openInMaskTool(learner);
  const before = await learner.photoBox();
  await pinch(page, centreOf(before), 20, 140);

  const after = await learner.photoBox();
  expect(after.width).toBeGreaterThan(before.width * 2);
  expect(Math.abs(centreOf(after).y - centreOf(before).y)).toBeLessThan(15);
  await expect(learner.button('Undo')).toBeDisabled();

  const tiny = { x: 0.48, y: 0.49, w: 0.04, h: 0.02 };
  await learner.dragAcross(tiny);
  await learner.tap('Zoom out');
  const mask = await page.getByTestId('clear mask').boundingBox();
  expect((mask.x - before.x) / before.width).toBeCloseTo(tiny.x, 2);
  expect(mask.height / before.height).toBeCloseTo(tiny.h, 2);
});

test('with the pen, a pinch draws nothing, and a zoomed stroke lands under the finger', async ({
  learner,
  page,
}) => {
  await openInMaskTool(learner);
  await learner.tap('Pen');
  const centre = centreOf(await learner.photoBox());
  await pinch(page, centre, 30, 30);
  await pinch(page, centre, 20, 140);
  await expect(learner.button('Undo')).toBeDisabled();

  await page.mouse.click(centre.x + 40, centre.y - 60);
  const dot = centreOf(await page.getByTestId('stroke').boundingBox());
  expect(Math.hypot(dot.x - centre.x - 40, dot.y - centre.y + 60)).toBeLessThan(1.5);
});

test('a mask stays on its ink through each turn, a new crop and Revert', async ({
  learner,
  page,
}) => {
  await openInMaskTool(learner);
  await learner.dragAcross(OVER_ANSWER);
  await learner.tap('Crop');
  await learner.dragAcross({ x: 0.15, y: 0.2, w: 0.4, h: 0.35 });

  for (const name of ['Rotate', 'Mask', 'Rotate', 'Rotate', 'Revert']) {
    await learner.tap(name);
    const pixels = await screenPixels(page);
    // In the Editor the answer shows through its mask, tinted.
    expect([pixels.count('red'), pixels.countNear([249, 100, 36]) > 500]).toEqual([0, true]);
  }
});

for (const delay of [0, 120]) {
  test(`double taps ${delay} ms apart act once, and reveal nothing`, async ({ learner, page }) => {
    async function doubleTap(name) {
      const { x, y } = centreOf(await learner.button(name).boundingBox());
      await page.touchscreen.tap(x, y);
      await page.waitForTimeout(delay);
      await page.touchscreen.tap(x, y);
      await page.waitForTimeout(300);
    }

    await learner.type('A', { 'Answer text': 'Secret' });
    await learner.openTab('Add');
    await learner.pickFile('Camera', worksheet());
    await doubleTap('Next');
    await learner.fill({ 'Answer text': 'Secret' });
    await doubleTap('Save');
    await expect(page.getByText('2 due · 0 done').first()).toBeAttached();
    await page.reload();

    await learner.tap('Start review');
    await doubleTap('Reveal');
    await expect(learner.text('2 left')).toBeVisible();
    await doubleTap(/^3 stars/);
    await expect(learner.text('1 left')).toBeVisible();
    await expect(learner.text('Secret')).toHaveCount(0);
    await learner.tap('Reveal');
    await doubleTap(/^3 stars/);
    await expect(learner.heading('2 items reviewed')).toBeVisible();
  });
}
