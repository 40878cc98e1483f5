import { readFile } from 'node:fs/promises';

import { findFaults } from './accessibility';
import { expect, screenPixels, test } from './fixtures';
import { AROUND_BOTH, OVER_ANSWER, pixelsOf, worksheet } from '../support/pictures';
import { MILLIMETRE, readOdt, readPdf } from '../support/printed';

async function exportFile(learner) {
  const started = learner.page.waitForEvent('download');
  await learner.tap('Export');
  const download = await started;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function selectAll(learner) {
  await learner.openTab('All');
  await learner.tap('Select');
  await learner.tap('Select all');
}

/** Adds questions "Q1" and so on, of which the first has a masked photo, and selects them all. */
async function select(learner, count) {
  await learner.photograph(worksheet(), { crop: AROUND_BOTH, masks: [OVER_ANSWER] });
  await learner.save({ Subject: 'Maths', 'Question text': 'Q1', 'Answer text': 'A1' });
  for (let n = 2; n <= count; n++) {
    await learner.type(`Q${n}`, { 'Answer text': `A${n}` });
  }
  await selectAll(learner);
}

test('check 7: an A4 PDF of 3 questions and their answers, offline', async ({
  learner,
  context,
}) => {
  await select(learner, 3);
  await context.setOffline(true);
  await learner.tap('Export PDF');
  await learner.choose('Answers');
  const { name, bytes } = await exportFile(learner);

  const { pages, lines, jpegs } = readPdf(bytes);
  expect(name).toBe('Maths answers 2027-01-05.pdf');
  expect(pages[0].width / MILLIMETRE).toBeCloseTo(210);
  expect(pages[0].height / MILLIMETRE).toBeCloseTo(297);
  const entry = (n) => [`${n}. Q${n}`, 'Answer', `A${n}`];
  expect(lines).toEqual([...entry(1), 'As written on the page', ...entry(2), ...entry(3)]);
  expect(pixelsOf(jpegs[0]).count('red')).toBeGreaterThan(5000);
});

test('neither a PDF of questions nor a preview holds the answer', async ({ learner, page }) => {
  await select(learner, 1);
  await learner.tap('Build exam paper');
  await learner.tap('Preview');
  await learner.image('Page 1').waitFor();
  await expect.poll(async () => (await screenPixels(page)).count('green')).toBeGreaterThan(1000);
  expect((await screenPixels(page)).count('red')).toBe(0);

  await page.reload();
  await selectAll(learner);
  await learner.tap('Export PDF');
  const { lines, jpegs } = readPdf((await exportFile(learner)).bytes);
  expect(lines).toEqual(['1. Q1']);
  expect(jpegs.map(pixelsOf).map(({ count }) => [count('green') > 5000, count('red')])).toEqual([
    [true, 0],
  ]);
});

test('check 10: an ODT has 5 numbered questions in the order that they were dragged into', async ({
  learner,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1100 });
  await select(learner, 5);
  await learner.tap('Build exam paper');
  await learner.fill({ Title: 'Mock <exam>' });
  await learner.choose('None');
  await learner.choose('ODT');

  const rowOf = (text) => page.getByTestId('question').filter({ hasText: text });
  // The rows can be dragged from a moment after they show, which is sooner than a hand gets there.
  await expect(async () => {
    await page.mouse.up();
    await rowOf('Q1').getByTestId('handle').hover();
    const [from, to] = [await rowOf('Q1').boundingBox(), await rowOf('Q3').boundingBox()];
    await page.mouse.down();
    await page.mouse.move(from.x + 22, to.y + to.height / 2, { steps: 30 });
    await expect
      .poll(async () => (await rowOf('Q3').boundingBox()).y, { timeout: 3000 })
      .toBeLessThan(to.y - 20);
  }).toPass();
  await page.mouse.up();
  await expect(page.getByRole('group', { name: '3. Q1' })).toBeVisible();
  await learner.tap('Move question 5 up');

  const { name, bytes } = await exportFile(learner);
  const { headings, lists, jpegs } = readOdt(bytes);
  expect([name, headings[0]]).toEqual(['Mock exam 2027-01-05.odt', 'Mock <exam>']);
  expect(lists).toEqual([[['Q2'], ['Q3'], ['Q1', '[picture]'], ['Q5'], ['Q4']]]);
  expect(pixelsOf(jpegs[0]).count('red')).toBe(0);
});

test('other scripts are drawn whole, and never as question marks', async ({ learner }) => {
  const typed = ['求三角形的面积', 'حل المعادلة', 'समीकरण हल कीजिए', '🍎🍐', '∫√π ≠ ∞'];
  await learner.type(['Translate', ...typed].join('\n'));
  await selectAll(learner);
  await learner.tap('Export PDF');
  const { pages, lines, jpegs } = readPdf((await exportFile(learner)).bytes);

  expect(lines).toEqual(['1. Translate']);
  const [{ width, images }] = pages;
  expect(images.map(({ x }) => x > width / 2)).toEqual([false, true, false, false, false]);
  for (const strip of jpegs.map(pixelsOf)) {
    const isInked = (x, y) => Math.min(...strip.rgbAt(x, y)) < 128;
    const across = [...Array(strip.width).keys()];
    const down = [...Array(strip.height).keys()];
    expect(across.some((x) => isInked(x, Math.floor(strip.height / 2)))).toBe(true);
    expect(across.some((x) => isInked(x, 0) || isInked(x, strip.height - 1))).toBe(false);
    expect(down.some((y) => isInked(0, y) || isInked(strip.width - 1, y))).toBe(false);
  }
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 568 } });

    test('the printing screens pass axe, with targets of 44 pt', async ({ learner, page }) => {
      async function check(name, landmark) {
        await landmark.waitFor();
        expect.soft(await findFaults(page), name).toEqual([]);
      }
      const { button, heading, tap } = learner;

      await select(learner, 2);
      await tap('Export PDF');
      await check('Export PDF', button('Export'));
      await tap('Cancel');
      await tap('Build exam paper');
      await check('builder', button('Remove question 2'));
      await tap('Preview');
      await check('preview', learner.image('Page 1'));
      await exportFile(learner);
      await page.reload();
      await learner.openTab('All');
      await tap('Exam papers');
      await check('papers', learner.row('practice paper'));
      await tap(/practice paper/);
      await check('past paper', button('Mark this paper'));
      await tap('Delete paper');
      await tap('Delete');
      await check('no papers', heading('No papers yet'));
    });
  });
}
