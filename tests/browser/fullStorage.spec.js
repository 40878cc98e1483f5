import { expect, test } from './fixtures';
import { dataUrl, plantFiles, readFiles } from './storage';
import { seedDatabase } from '../../bench/seed';
import { worksheet } from '../support/pictures';

/** Leaves the site 10 KB. */
async function fillStorage({ page, context, site }) {
  // The app's reserve is written just after its start.
  await page.waitForTimeout(1000);
  const session = await context.newCDPSession(page);
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin: site });
  await session.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: usage + 10_000 });
}

const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name }).click();

test.describe('with 1,000 items and 10 KB free', () => {
  test.slow();

  test.beforeEach(async ({ learner, page, context, site }) => {
    await plantFiles(page, { 'notebook.db': dataUrl(Buffer.from(await seedDatabase(1000))) });
    await learner.button('Start review').waitFor();
    await fillStorage({ page, context, site });
  });

  for (const [search, count] of [
    ['no999', 1],
    ['no1', 111],
    ['', 1000],
  ]) {
    test(`${count} can be deleted for good`, async ({ learner, page }) => {
      await learner.openTab('All');
      await learner.fill({ Search: search });
      await learner.tap('Select');
      await learner.tap('Select all');
      await learner.tap('Delete');
      await confirm(page, 'Delete');
      await learner.tap('Delete for good');
      const outcome = new RegExp(`^${count.toLocaleString('en')} items? deleted`);
      await expect(learner.text(outcome)).toBeVisible({ timeout: 240_000 });
    });
  }

  test('all data can be cleared', async ({ learner, page }) => {
    await learner.tap('Settings');
    await learner.tap('Clear all data');
    await confirm(page, 'Clear all data');
    await expect(learner.text('Everything has been cleared.')).toBeVisible({ timeout: 240_000 });
  });
});

test('a full device is named as such, however often Save and next is tried', async ({
  learner,
  page,
  context,
  site,
}) => {
  await learner.photograph(worksheet());
  await learner.fill({ Subject: 'Maths' });
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: 1 });
  for (let attempt = 0; attempt < 6; attempt++) {
    await learner.fill({ Note: `${attempt}` });
    await learner.tap('Save and next');
    await expect(learner.text(/^There is not enough storage/)).toBeVisible();
    // Past the time for which a second tap is ignored.
    await page.waitForTimeout(400);
  }
});

test('the swap file that a kill leaves in the middle of a write goes with its file', async ({
  learner,
  page,
}) => {
  await learner.photograph(worksheet());
  await learner.save({ Subject: 'Maths' });
  const images = Object.keys(await readFiles(page)).filter((path) => path.endsWith('.jpg'));
  await plantFiles(page, { [`${images[0]}.crswap`]: dataUrl(Buffer.from('half')) });
  await learner.openTab('All');
  await learner.tap(/^Photo question/);
  await learner.tap('Delete');
  await confirm(page, 'Delete');
  await expect(learner.heading('No items yet')).toBeVisible();
  for (const name of ['Settings', 'Recently deleted', 'Delete now']) {
    await learner.tap(name);
  }
  await confirm(page, 'Delete now');
  await page.waitForTimeout(1000);
  expect(Object.keys(await readFiles(page))).toEqual(['notebook.db']);
});
