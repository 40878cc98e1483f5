/** The size of the window, and the browser's own Back. */

import { expect, screenPixels, test } from './fixtures';
import { OVER_ANSWER, worksheet } from '../support/pictures';

const TOP = { x: 0.3, y: 0.05, w: 0.4, h: 0.1 };

test('the browser’s Back closes a sheet, goes back a screen, asks, and at last leaves', async ({
  learner,
  page,
}) => {
  const back = () => page.evaluate(() => history.back());
  await learner.photograph(worksheet());
  await back();
  await expect(learner.button('Rotate')).toBeVisible();
  await back();
  await expect(learner.button('Keep editing')).toBeVisible();
  await back();
  await expect(learner.button('Rotate')).toBeVisible();
  await back();
  await learner.tap('Discard');
  await expect(learner.heading('Nothing to review today')).toBeVisible();
  await back();
  await expect(page).toHaveURL('about:blank');
});

for (const [width, height] of [
  [844, 390],
  [1280, 800],
]) {
  test(`at ${width}×${height} the photo is large, and no covered screen shows`, async ({
    learner,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await learner.photograph(worksheet(), { masks: [OVER_ANSWER] });
    // The form's own small preview, and nothing of the Editor behind it.
    await expect.poll(async () => (await screenPixels(page)).count('green')).toBeLessThan(1000);
    await learner.tap('Back');
    expect((await learner.photoBox()).height).toBeGreaterThan(0.65 * height);
    await learner.tap('Next');
    await learner.save({ Subject: 'Maths' });
    await learner.tap('Start review');
    expect((await learner.image('Question image 1').boundingBox()).height).toBeGreaterThan(
      0.6 * height,
    );
    await learner.rate(3);
  });
}

test.describe('Reveal', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('shows the answer first, and offers the way to a note below a tall photo', async ({
    learner,
  }) => {
    await learner.photograph(worksheet({ answer: TOP }), { masks: [TOP] });
    await learner.save({ Subject: 'Maths', 'Answer text': 'Forty-two', Note: 'Carry the one' });
    await learner.tap('Start review');
    await learner.tap('Reveal');
    await expect(learner.text('Forty-two')).toBeInViewport({ ratio: 1 });
    await expect(async () => {
      await learner.tap('More of the answer');
      await expect(learner.text('Carry the one')).toBeInViewport({ ratio: 1, timeout: 1500 });
    }).toPass();
    await expect(learner.button('More of the answer')).toHaveCount(0);
  });

  test('scrolls to a mask on a second image', async ({ learner, page }) => {
    await learner.photograph(worksheet({ answer: { x: 0, y: 0, w: 0, h: 0 } }));
    await learner.tap('Add question image');
    await learner.pickFile('Photos', worksheet());
    await learner.tap('Mask');
    await learner.dragAcross(OVER_ANSWER);
    await learner.tap('Next');
    await learner.save({ Subject: 'Maths' });
    await learner.tap('Start review');
    await learner.tap('Reveal');
    await expect.poll(async () => (await screenPixels(page)).count('red')).toBeGreaterThan(4000);
  });

  test('zooms out to an answer outside the frame, and a zoomed photo lets the page scroll', async ({
    learner,
    page,
  }) => {
    await learner.photograph(worksheet(), { masks: [OVER_ANSWER] });
    await learner.save({ Subject: 'Maths', 'Question text': `${'Line\n'.repeat(6)}Last` });
    await learner.tap('Start review');
    await learner.tap('Zoom in');
    await expect(async () => {
      await learner.drag([0.5, 0.35], [0.5, 0.01], { x: 0, y: 0, width: 360, height: 640 });
      await expect(learner.text('Last')).toBeInViewport({ ratio: 0.9, timeout: 200 });
    }).toPass({ timeout: 15_000 });

    await learner.tap('Reveal');
    await expect(learner.button('Zoom in')).toBeAttached();
    await expect.poll(async () => (await screenPixels(page)).count('red')).toBeGreaterThan(4000);
  });
});
