import { expect, screenPixels, test } from './fixtures';
import { framesDuring } from './frames';
import { fileOf, loaded } from './images';
import { worksheet } from '../support/pictures';
import { inkIn, SAMPLE, samplePage } from '../support/samplePage';

async function openInBrush(learner, photo) {
  await learner.openTab('Add');
  await learner.pickFile('Camera', photo);
  await learner.photoBox();
  await learner.tap('AI brush');
}

const brushAlong = (learner, { x, y, w, h }) => learner.drag([x, y + h / 2], [x + w, y + h / 2]);

/** Polls which of some areas have writing in the Editor's photo. */
const writing = (learner, ...areas) =>
  expect.poll(async () => {
    const photo = await fileOf(learner.image('Photo').last());
    return areas.map((area) => inkIn(photo, area) > 50);
  });

test('check 12: with no outside request the brush erases what is painted, and Revert restores it', async ({
  learner,
  page,
}) => {
  const requests = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await learner.openTab('Add');
  await learner.pickFile('Camera', samplePage());
  await learner.photoBox();
  expect(requests.filter((url) => /tflite|litert|eraser/.test(url))).toEqual([]);

  await learner.tap('AI brush');
  await brushAlong(learner, SAMPLE.firstLine);
  const { firstLine, lastLine, print1 } = SAMPLE;
  await writing(learner, firstLine, lastLine, print1).toEqual([false, true, true]);

  await page.reload();
  await learner.tap('Resume');
  await writing(learner, firstLine, lastLine).toEqual([false, true]);
  await learner.tap('Revert');
  await writing(learner, firstLine, lastLine).toEqual([true, true]);
});

test('Erase all leaves no ghost, Compare shows the original, and the model goes with the Editor', async ({
  learner,
  page,
}) => {
  const { working1, working3, figure } = SAMPLE;
  await openInBrush(learner, samplePage());
  await learner.tap('Erase all handwriting');
  await writing(learner, working1, working3, figure).toEqual([false, false, true]);
  await learner.tap('Clean paper');
  await learner.button(/^Compare/).hover();
  await page.mouse.down();
  await writing(learner, working1, working3).toEqual([true, true]);
  await page.mouse.up();
  await writing(learner, working1, working3, figure).toEqual([false, false, true]);

  const modelWorkers = () => page.workers().filter((worker) => /modelWorker/.test(worker.url()));
  expect(modelWorkers()).toHaveLength(1);
  await learner.tap('Next');
  await learner.save({ Subject: 'Maths' });
  await expect.poll(() => modelWorkers().length).toBe(0);
});

test('the brush lands under the finger on a turned, straightened and zoomed page', async ({
  learner,
  page,
}) => {
  const answer = { x: 0.47, y: 0.48, w: 0.06, h: 0.04 };
  await learner.openTab('Add');
  await learner.pickFile('Camera', worksheet({ answer }));
  await learner.tap('Straighten');
  await learner.drag([0, 0], [0.12, 0.06]);
  await learner.tap('Apply');
  await learner.tap('Rotate');
  await learner.tap('AI brush');
  await learner.tap('Zoom in');
  await learner.choose('Wipe');
  await learner.choose('Thick');

  const red = async () => (await screenPixels(page)).where('red');
  await expect.poll(async () => (await red()).length).toBeGreaterThan(500);
  const spots = await red();
  const [first, last] = [spots[0], spots.at(-1)];
  const screen = { x: 0, y: 0, ...page.viewportSize() };
  const middle = (first.y + last.y) / 2;
  await learner.drag([first.x - 0.15, middle], [last.x + 0.15, middle], screen);
  await page.getByTestId('traces').waitFor();
  await page.getByTestId('traces').waitFor({ state: 'detached' });
  expect(await red()).toEqual([]);
});

test('no frame shows what was erased before Reveal', async ({ learner, page }) => {
  const answer = { x: 0.4, y: 0.5, w: 0.2, h: 0.04 };
  await openInBrush(learner, worksheet({ answer }));
  await learner.choose('Wipe');
  await learner.choose('Thick');
  await brushAlong(learner, answer);
  await learner.tap('Next');
  await learner.save({ Subject: 'Maths', 'Question text': 'Erased' });

  const frames = await framesDuring(page, async () => {
    await page.reload();
    await learner.tap('Start review');
    await loaded(learner.image('Question image 1'));
    await learner.tap('Zoom in');
    await learner.tap('Back');
    await learner.openTab('All');
    await learner.row('Erased').click();
    await loaded(learner.image('Question image 1'));
    await learner.tap('Edit');
    await learner.tap('Open question image 1');
    await learner.photoBox();
    await page.screenshot();
  });
  expect(frames.filter((frame) => frame.count('green') > 1000).length).toBeGreaterThan(5);
  expect(frames.filter((frame) => frame.count('red') > 0)).toHaveLength(0);

  await page.reload();
  await learner.tap('Start review');
  await learner.tap('Reveal');
  await expect.poll(async () => (await screenPixels(page)).count('red')).toBeGreaterThan(500);
});

test('without its model the brush is disabled with a message', async ({ learner, page }) => {
  await page.context().route('**/*.tflite', (route) => route.abort());
  await openInBrush(learner, samplePage());
  await expect(page.getByRole('alert')).toContainText('AI brush could not start');
  await expect(learner.button('AI brush')).toBeDisabled();
  await learner.tap('Rotate');
  await expect(learner.button('Undo')).toBeEnabled();
});

test('lifting a mask shows what was erased under it, and nothing else that was', async ({
  learner,
  page,
}) => {
  const answer = { x: 0.2, y: 0.5, w: 0.6, h: 0.04 };
  await openInBrush(learner, worksheet({ answer }));
  await learner.choose('Wipe');
  await learner.choose('Thick');
  await brushAlong(learner, answer);
  await learner.tap('Mask');
  await learner.dragAcross({ x: 0.15, y: 0.47, w: 0.25, h: 0.1 });
  await learner.tap('Next');
  await learner.save({ Subject: 'Maths' });
  await learner.tap('Start review');

  const mask = await page.getByTestId('mask').boundingBox();
  await page.mouse.click(mask.x + mask.width / 2, mask.y + mask.height / 2);
  await expect.poll(async () => (await screenPixels(page)).count('red')).toBeGreaterThan(300);
  const rightmost = Math.max(...(await screenPixels(page)).where('red').map(({ x }) => x));
  expect(rightmost * page.viewportSize().width).toBeLessThan(mask.x + mask.width + 1);
});
