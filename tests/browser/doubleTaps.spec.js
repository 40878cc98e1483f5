import { expect, test } from './fixtures';
import { worksheet } from '../support/pictures';

test.use({ hasTouch: true, viewport: { width: 430, height: 932 } });

for (const gap of [80, 280]) {
  test.describe(`with touches ${gap} ms apart`, () => {
    async function doubleTap(control) {
      const page = control.page();
      await control.tap({ trial: true });
      const { x, y, width, height } = await control.boundingBox();
      await page.touchscreen.tap(x + width / 2, y + height / 2);
      // The clock stands still in between, so that a busy machine cannot stretch the gap.
      await page.clock.runFor(gap);
      await page.waitForTimeout(100);
      await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 5);
      await page.clock.runFor(500);
    }

    async function withClockStopped(page, act) {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
      await act();
      await page.clock.resume();
    }
    const twice = (control) => withClockStopped(control.page(), () => doubleTap(control));

    test('nothing that comes under the finger is pressed', async ({ learner, page }) => {
      const { button, heading, text } = learner;
      await twice(page.getByRole('tab', { name: 'Add' }));
      await learner.tap('Type');
      await learner.save({ 'Question text': 'Q', Subject: 'Maths', Tags: 'one' });
      await learner.openTab('All');
      await twice(learner.row(/^Q,/));
      await expect(text('Active')).toBeVisible();

      await twice(button('Delete'));
      await expect(heading('Delete this item?')).toBeVisible();
      await twice(button('Cancel'));
      await learner.tap('Review now');
      await learner.rate(4);
      await twice(button('Done'));
      await expect(text('Active')).toBeVisible();

      await learner.tap('Edit');
      await learner.fill({ 'Question text': 'Unwanted' });
      await learner.tap('Back');
      await twice(button('Keep editing'));
      await expect(learner.field('Question text')).toHaveValue('Unwanted');
      await learner.tap('Back');
      await twice(button('Discard'));
      await expect(text('Active')).toBeVisible();

      await twice(button('Mark completed'));
      await expect(text('Marked as completed.')).toBeVisible();
      await learner.tap('Undo');
      await expect(text('Due 12 Jan')).toBeVisible();
    });

    test('two taps on Rotate are two turns', async ({ learner }) => {
      await learner.openTab('Add');
      await learner.pickFile('Camera', worksheet());
      await learner.photoBox();
      await twice(learner.button('Rotate'));
      await expect(
        learner.image('Photo').locator('xpath=ancestor::*[contains(@style, "rotate(180deg)")]'),
      ).toHaveCount(1);
    });
  });
}
