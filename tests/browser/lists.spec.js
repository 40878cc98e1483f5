import { expect, test } from './fixtures';
import { plain } from '../support/pictures';

const COLOURS = { red: [255, 0, 0], blue: [0, 0, 255], yellow: [255, 255, 0] };

/** On every frame, notes any row whose loaded thumbnail is not the colour that it is named after. */
function watchThumbnails(colours) {
  const pen = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
  window.thumbnails = { checked: 0, wrong: [] };
  (function check() {
    for (const image of document.querySelectorAll('[aria-label*=Due] img')) {
      const name = image.closest('[role=button]').ariaLabel;
      // One that is still loading has a size already, but draws nothing.
      if (image.complete && image.naturalWidth > 0) {
        pen.drawImage(image, 0, 0, 1, 1);
        const { data } = pen.getImageData(0, 0, 1, 1);
        const isRight = colours[name.split(' ')[0]]?.every((n, at) => Math.abs(n - data[at]) < 20);
        window.thumbnails.checked++;
        if (!isRight || image.naturalWidth > 900) {
          window.thumbnails.wrong.push(name);
        }
      }
    }
    requestAnimationFrame(check);
  })();
}

test('a long list pages, recycles rows truly, and keeps its place through an edit', async ({
  learner,
  page,
}) => {
  test.slow();
  for (let n = 0; n < 48; n++) {
    const colour = Object.keys(COLOURS)[(n / 2) % 3];
    if (colour) {
      await learner.photograph(plain(colour));
      await learner.save({ Subject: 'Art', 'Question text': `${colour} ${n}` });
    } else {
      await learner.type(`text ${n}`);
    }
  }

  await learner.openTab('All');
  await expect(learner.row('text 47')).toBeInViewport();
  await page.evaluate(watchThumbnails, COLOURS);
  await page.mouse.move(200, 500);
  const oldest = learner.row('red 0,');
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(oldest).toBeInViewport({ ratio: 0.99, timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await learner.row(/Due today/).count()).toBeLessThan(30);

  const place = await oldest.boundingBox();
  await oldest.click();
  await learner.tap('Edit');
  await learner.save({ 'Question text': 'red edited' });
  await learner.tap('Back');
  await learner.openTab('Today');
  await learner.openTab('All');
  expect(await learner.row('red edited').boundingBox()).toEqual(place);

  await learner.field('Search').pressSequentially('blue 2');
  await expect(learner.row(/Due today/)).toHaveCount(4);
  await expect(learner.row('blue 32')).toBeInViewport();
  const { checked, wrong } = await page.evaluate(() => window.thumbnails);
  expect([checked > 50, wrong]).toEqual([true, []]);
});
