import { expect, returnToAppAt, screenPixels, test } from './fixtures';
import { learnerOn } from './learner';
import { AROUND_BOTH, OVER_ANSWER, worksheet } from '../support/pictures';

const emptyDays = (page) => page.getByRole('radio', { name: /, 0 due$/ });
const seen = (page, colour) => expect.poll(async () => (await screenPixels(page)).count(colour));

test('check 1: a first run is empty and offers to add', async ({ learner, page }) => {
  await expect(learner.button('Add a mistake')).toBeVisible();
  await learner.openTab('Upcoming');
  await expect(emptyDays(page)).toHaveCount(30);
  await learner.choose('History');
  await expect(learner.heading('No reviews yet')).toBeVisible();
  await learner.openTab('Stats');
  await expect(learner.heading('No stats yet')).toBeVisible();
  await learner.openTab('All');
  await expect(learner.heading('No items yet')).toBeVisible();
});

test('check 2: a masked photo is due, hidden until Reveal, and there after the browser restarts', async ({
  playwright,
  launchOptions,
  viewport,
  site,
}, testInfo) => {
  async function withBrowser(visit) {
    const profile = testInfo.outputPath('profile');
    const options = { ...launchOptions, viewport };
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    const page = await context.newPage();
    await page.goto(site);
    await visit(learnerOn(page), page);
    await context.close();
  }

  await withBrowser(async (learner) => {
    await learner.photograph(worksheet(), { crop: AROUND_BOTH, masks: [OVER_ANSWER] });
    await learner.save({ Subject: 'Maths' });
    await expect(learner.button('Photo question, Maths, Due today')).toBeVisible();
  });
  await withBrowser(async (learner, page) => {
    await learner.row('Photo question').click();
    await seen(page, 'green').toBeGreaterThan(10_000);
    await seen(page, 'red').toBe(0);
    await learner.tap('Reveal');
    await seen(page, 'red').toBeGreaterThan(10_000);
    await learner.tap(/^4 stars/);
    await learner.tap('Done');
  });
  await withBrowser(async (learner) => {
    await expect(learner.text('0 due · 1 done')).toBeVisible();
  });
});

test('check 3: two stars bring an item back tomorrow, by itself at midnight', async ({
  learner,
  page,
}) => {
  await learner.type('Q');
  await learner.tap('Start review');
  await learner.rate(2);
  await learner.tap('Done');
  await learner.openTab('Upcoming');
  await learner.choose('Wednesday 6 January, 1 due');
  await expect(learner.button('Q, Maths, Due tomorrow, 2 stars')).toBeVisible();
  await learner.choose('History');
  await expect(learner.button('Q, Maths, Reviewed today, 2 stars')).toBeVisible();

  await learner.openTab('Today');
  await returnToAppAt(page, '2027-01-05T23:59:58Z');
  await expect(learner.button('Q, Maths, Due today, 2 stars')).toBeVisible();
});

test('check 4: four stars on three due dates give 7, 14 and 28 days', async ({ learner, page }) => {
  await learner.type('Q');
  for (const [day, days] of [
    ['05', 7],
    ['12', 14],
    ['26', 28],
  ]) {
    await returnToAppAt(page, `2027-01-${day}T12:00Z`);
    await learner.tap(/^Q, Maths, Due today/);
    await learner.tap('Reveal');
    await learner.tap(`4 stars, Good, ${days} days to the next review`);
    await learner.tap('Done');
  }
  await learner.openTab('All');
  await expect(learner.button('Q, Maths, Due 23 Feb, 4 stars')).toBeVisible();
});

test('check 5: three fives complete an item', async ({ learner, page }) => {
  await learner.type('Q');
  await learner.openTab('All');
  await learner.tap(/^Q,/);
  for (let round = 0; round < 3; round++) {
    await learner.tap('Review now');
    await learner.rate(5);
    await learner.tap('Done');
  }
  await learner.tap('Back');
  await learner.tap(/^State filter/);
  await learner.choose('Completed');
  await expect(learner.button('Q, Maths, Completed, 5 stars')).toBeVisible();

  await returnToAppAt(page, '2027-03-02T09:00Z');
  await learner.openTab('Upcoming');
  await expect(page.getByRole('radio', { name: 'Tuesday 2 March' })).toBeChecked();
  await expect(emptyDays(page)).toHaveCount(30);
  await learner.openTab('Today');
  await expect(learner.heading('Nothing to review today')).toBeVisible();
});
