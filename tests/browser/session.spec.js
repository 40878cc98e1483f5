import { expect, returnToAppAt, test } from './fixtures';
import { OVER_ANSWER, plain, worksheet } from '../support/pictures';

test('working stays in view after Reveal, even beside a long answer', async ({ learner, page }) => {
  await learner.type('First', { 'Answer text': 'A line\n'.repeat(60) });
  await learner.type('Second');
  await learner.tap('Start review');
  const pad = learner.image('Your working');
  const stroke = page.getByTestId('stroke');
  await pad.hover();
  await learner.drag([0.2, 0.1], [0.9, 0.95], await pad.boundingBox());

  await learner.tap('Reveal');
  await expect(learner.heading('Answer')).toBeInViewport();
  await expect(stroke).toBeInViewport({ ratio: 0.99 });
  await learner.tap(/^3 stars/);
  await expect(learner.text('Second')).toBeVisible();
  await expect(stroke).toHaveCount(0);
});

test('the next image has loaded before the rating, out of sight', async ({ learner, page }) => {
  await learner.type('First');
  await learner.photograph(worksheet(), { masks: [OVER_ANSWER] });
  await learner.save();
  await learner.tap('Start review');
  const waiting = page.getByAltText('Question image 1');
  await expect(waiting).toHaveJSProperty('complete', true);
  await expect(waiting).not.toBeInViewport();
  const source = await waiting.getAttribute('src');

  await learner.rate(3);
  await expect(learner.image('Question image 1')).toBeInViewport();
  await expect(learner.image('Question image 1')).toHaveAttribute('src', source);
});

test('of many images, each opens as it is scrolled near', async ({ learner, page }) => {
  await learner.photograph(worksheet());
  for (let more = 0; more < 6; more++) {
    await learner.tap('Add question image');
    await learner.pickFile('Photos', plain('green'));
    await learner.tap('Next');
  }
  await learner.save({ Subject: 'Maths' });
  await learner.tap('Start review');
  await expect(learner.image('Question image 2')).toBeInViewport();
  await expect(learner.image('Question image 7')).toHaveCount(0);
  await page.getByTestId('figure').last().scrollIntoViewIfNeeded();
  await expect(learner.image('Question image 7')).toBeInViewport();
});

test('the chosen day is in view when Upcoming returns to it, and as the date moves on', async ({
  learner,
  page,
}) => {
  const day = (name) => page.getByRole('radio', { name });
  await learner.openTab('Upcoming');
  await day('Saturday 30 January').click();
  await learner.choose('History');
  await learner.choose('Next 30 days');
  await expect(day('Saturday 30 January')).toBeInViewport({ ratio: 1 });
  await returnToAppAt(page, '2027-02-01T09:00Z');
  await expect(day('Monday 1 February')).toBeInViewport({ ratio: 1 });
});

test('a Save that began on another tab ends with Today in sight', async ({ learner }) => {
  for (const tab of ['Upcoming', 'Stats', 'All']) {
    await learner.openTab(tab);
    await learner.type(`From ${tab}`);
    await expect(learner.heading('Today')).toBeVisible();
    await expect(learner.row(`From ${tab}`)).toBeVisible();
  }
});

test('on a small phone, a whole page leaves room for the hint under it', async ({
  learner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await learner.photograph(worksheet(), { masks: [OVER_ANSWER] });
  await learner.save({ Subject: 'Maths' });
  await learner.tap('Start review');
  await expect(learner.button('Zoom in')).toBeInViewport({ ratio: 1 });
});

test('on a small phone, Clear, the selection’s actions and the ratings all fit', async ({
  learner,
  page,
}) => {
  const expectInView = (name) => expect(learner.button(name)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  await learner.type('Q');
  await learner.openTab('All');
  await learner.tap(/^Created filter/);
  await learner.choose('Today');
  await expectInView('Clear');
  await expectInView('Created filter: Today');

  await learner.tap('Select');
  for (const name of [
    'Practise',
    'Export PDF',
    'Export ZIP',
    'Build exam paper',
    'Retag',
    'Delete',
  ]) {
    await expectInView(name);
  }
  await learner.tap('Done');
  await learner.tap(/^Q,/);
  for (let round = 0; round < 2; round++) {
    await learner.tap('Review now');
    await learner.rate(5);
    await learner.tap('Done');
  }
  await learner.tap('Review now');
  await learner.reveal();
  await expectInView(/^1 star/);
  await expectInView('5 stars, Easy, Completed');
});

test('“More of the answer” lies under the page, not over it', async ({ learner, page }) => {
  await learner.photograph(worksheet(), { masks: [{ x: 0.1, y: 0.85, w: 0.8, h: 0.1 }] });
  await learner.tap('Add answer image');
  await learner.pickFile('Camera', worksheet());
  await learner.photoBox();
  await learner.tap('Next');
  await learner.save({ Subject: 'Maths' });
  await learner.tap('Start review');
  await learner.reveal();

  const more = learner.button('More of the answer');
  const scroller = page.locator('[tabindex="0"]', { has: learner.image('Answer image 1') }).last();
  const [button, view] = [await more.boundingBox(), await scroller.boundingBox()];
  expect(button.y).toBeGreaterThanOrEqual(view.y + view.height);
  await expect(async () => {
    await more.click({ timeout: 1000 }).catch(() => {});
    await expect(more).toBeHidden({ timeout: 1000 });
  }).toPass();
  await page.waitForTimeout(600);
  await expect(more).toBeHidden();
  await expect(learner.heading('As written on the page')).toBeInViewport();
});
