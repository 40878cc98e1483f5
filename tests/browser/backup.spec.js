import { readFile } from 'node:fs/promises';

import { filesInFolder, pickPrivateFolder } from './chosenFolder';
import { expect, screenPixels, test } from './fixtures';
import { readFiles } from './storage';
import { AROUND_BOTH, OVER_ANSWER, worksheet } from '../support/pictures';

async function download(learner, name) {
  const started = learner.page.waitForEvent('download');
  await learner.tap(name);
  return readFile(await (await started).path());
}

const confirm = (learner, name) =>
  learner.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

const outgoingFiles = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('outgoing')).keys());
  });

async function imagesIn(page) {
  const files = Object.entries(await readFiles(page)).filter(([path]) => path.endsWith('.jpg'));
  await page.goto(new URL('/', page.url()).href);
  return files.map(([, bytes]) => bytes.toString('base64')).sort();
}

test.describe('with a reviewed photo', () => {
  test.beforeEach(async ({ learner }) => {
    await learner.photograph(worksheet(), { crop: AROUND_BOTH, masks: [OVER_ANSWER] });
    await learner.save({ Subject: 'Maths' });
    await learner.tap('Start review');
    await learner.rate(2);
    await learner.tap('Done');
  });

  test('check 8: back up, clear all data and import restore it, offline', async ({
    learner,
    page,
    context,
  }) => {
    const images = await imagesIn(page);
    await learner.tap('Settings');
    await context.setOffline(true);
    const zip = await download(learner, 'Back up');
    await expect(learner.text(/^Last saved/)).toBeVisible();
    await learner.tap('Clear all data');
    await confirm(learner, 'Clear all data');
    await learner.tap('Back');
    // A large backup would still be downloading from this file.
    expect(await outgoingFiles(page)).toHaveLength(1);
    await page.clock.fastForward('01:00');
    await expect.poll(() => outgoingFiles(page)).toEqual([]);
    await learner.pickFile('Import ZIP', zip, 'renamed');
    await learner.tap('Import');
    await expect(learner.text('1 item added.')).toBeVisible();
    await learner.tap('Done');

    await learner.openTab('Upcoming');
    await learner.choose('History');
    await learner.row('Reviewed today, 2 stars').click();
    await expect.poll(async () => (await screenPixels(page)).count('green')).toBeGreaterThan(5000);
    expect((await screenPixels(page)).count('red')).toBe(0);
    await context.setOffline(false);
    expect(await imagesIn(page)).toEqual(images);
  });

  test('automatic backup keeps its folder over a restart, restores, and says when the folder is gone', async ({
    learner,
    page,
    context,
  }) => {
    await pickPrivateFolder(context);
    const images = await imagesIn(page);
    await learner.tap('Settings');
    await learner.tap('Automatic backup');
    await expect.poll(() => filesInFolder(page)).toHaveLength(1);
    await expect(learner.text('On, in “Backups”')).toBeVisible();

    await page.reload();
    await learner.type('Later');
    await page.clock.fastForward('01:00');
    await expect.poll(() => filesInFolder(page)).toHaveLength(2);

    await learner.tap('Settings');
    await learner.tap('Clear all data');
    await confirm(learner, 'Clear all data');
    await learner.tap('Back');
    await learner.tap('Restore from a folder');
    await learner.tap('Import');
    await expect(learner.text('2 items added.')).toBeVisible();
    await expect.poll(() => filesInFolder(page)).toHaveLength(3);
    expect(await imagesIn(page)).toEqual(images);

    await page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('Backups', { recursive: true }),
    );
    await page.reload();
    await expect(learner.text(/can no longer reach its folder/)).toBeVisible();
  });

  test('check 9: a corrupt ZIP shows an error, and the items stay', async ({ learner, page }) => {
    await learner.openTab('All');
    await learner.row('Photo question').click({ delay: 800 });
    await learner.tap('Export ZIP');
    const zip = await download(learner, 'Export');
    zip[300] = 255 - zip[300];
    await learner.tap('Settings');
    await learner.pickFile('Import ZIP', zip);
    await expect(page.getByRole('alert')).toContainText('damaged');
    await learner.tap('Done');
    await learner.tap('Back');
    await expect(learner.row('Photo question')).toHaveCount(1);
  });
});

test('check 6: with notifications denied, the switch stays off', async ({ learner, page }) => {
  await page.evaluate(() => (Notification.requestPermission = async () => 'denied'));
  await learner.tap('Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(learner.text('Allow notifications in system settings')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

test('the reminder comes at its time while the page is open', async ({
  learner,
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await learner.type('Q');
  await page.evaluate(() => {
    window.Notification = new Proxy(Notification, {
      construct: (Real, [title, options]) => (window.shown = new Real(title, options)),
    });
  });
  await learner.tap('Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByLabel('Reminder time').fill('10:30');
  await expect(async () => {
    await page.clock.runFor('10:00');
    expect(await page.evaluate(() => window.shown?.body)).toBe('1 item to review today');
  }).toPass();
  expect(await page.evaluate(() => new Date().getHours())).toBe(10);
});
