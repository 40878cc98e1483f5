import { expect, screenPixels, test } from './fixtures';
import { learnerOn } from './learner';
import { dataUrl, plantFiles, readFiles } from './storage';
import { AROUND_BOTH, OVER_ANSWER, worksheet } from '../support/pictures';

test('a crash before Save loses nothing', async ({ learner, page, context, site }) => {
  await learner.photograph(worksheet(), { crop: AROUND_BOTH, masks: [OVER_ANSWER] });
  await learner.fill({ Subject: 'Maths', Note: 'Half a thou' });
  // The last keystroke is still on its way to the disk.
  await page.waitForTimeout(1000);
  (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
  await page.waitForEvent('crash');
  await page.close();

  const again = learnerOn(await context.newPage());
  await again.page.goto(site);
  await again.tap('Resume');
  await expect(again.field('Note')).toHaveValue('Half a thou');
  await again.save();
  await again.tap('Start review');
  const image = again.image('Question image 1');
  await expect(image).toHaveJSProperty('naturalWidth', 420);
  expect((await screenPixels(again.page)).count('red')).toBe(0);
});

test('with storage full, Save shows an error, then succeeds once there is room', async ({
  learner,
  page,
  context,
  site,
}) => {
  await learner.photograph(worksheet());
  await learner.fill({ Subject: 'Maths' });
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: 1 });
  await learner.tap('Save');
  await expect(learner.text(/^There is not enough storage/)).toBeVisible();

  await session.send('Storage.overrideQuotaForOrigin', { origin: site });
  await learner.save();
  await expect(learner.row('Photo question')).toHaveCount(1);
});

test('with storage all but full, an edit can be left and an item deleted', async ({
  learner,
  page,
  context,
  site,
}) => {
  await learner.type('Q');
  await learner.openTab('All');
  await learner.tap(/^Q,/);
  await learner.tap('Edit');
  await learner.fill({ Note: 'Unwanted' });
  await page.waitForTimeout(500);
  await page.reload();
  await learner.tap('Resume');

  const session = await context.newCDPSession(page);
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin: site });
  await session.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: usage + 20_000 });
  await learner.tap('Back');
  await learner.tap('Discard');
  await learner.tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await learner.tap('Delete for good');
  await expect(learner.heading('Nothing to review today')).toBeVisible();
});

test('a second tab waits, harms nothing, and takes over', async ({ learner, page, context }) => {
  await learner.type('First');
  const second = learnerOn(await context.newPage());
  await second.page.goto(page.url());
  await expect(second.heading('Open in another tab')).toBeVisible();

  await learner.type('Second');
  await page.close();
  await expect(second.row(/^(First|Second)/)).toHaveCount(2);
});

test('quick reloads keep the notebook, and the app asks that storage persist', async ({
  learner,
  page,
}) => {
  await learner.type('Kept');
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  for (const pause of [0, 30, 60, 100, 150, 250]) {
    await page.reload();
    await page.waitForTimeout(pause);
  }
  await expect(learner.row('Kept')).toBeVisible();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('a damaged database is left as it is, also when a new notebook is started', async ({
  learner,
  page,
}) => {
  await learner.photograph(worksheet());
  await learner.save({ Subject: 'Maths' });
  const files = { ...(await readFiles(page)), 'notebook.db': Buffer.alloc(8192, 'junk') };
  await plantFiles(page, { 'notebook.db': dataUrl(files['notebook.db']) });
  await expect(learner.heading('Your notebook could not be opened')).toBeVisible();
  await learner.tap('Start a new notebook');
  await learner.tap('Set it aside');
  await learner.photograph(worksheet());
  await learner.save({ Subject: 'Afresh' });
  await page.reload();
  await expect(learner.row('Afresh')).toBeVisible();
  expect(await readFiles(page)).toEqual(files);
});

for (const [fault, source] of [
  ['missing', null],
  ['damaged', dataUrl(Buffer.from('junk'))],
]) {
  test(`a ${fault} image shows a placeholder when its original is too`, async ({
    learner,
    page,
  }) => {
    await learner.photograph(worksheet());
    await learner.save({ Subject: 'Maths' });
    // Past the time for which the database holds a spare copy.
    await page.clock.fastForward('05:00');
    await learner.type('Later');
    await page.waitForTimeout(500);
    const images = Object.keys(await readFiles(page)).filter((path) => path.endsWith('.jpg'));
    await plantFiles(page, Object.fromEntries(images.map((path) => [path, source])));

    await expect(learner.row('Photo question').getByTestId('placeholder')).toBeVisible();
    await learner.tap('Start review');
    await expect(learner.text('Image unavailable')).toBeVisible();
    await learner.rate(3);
  });
}
