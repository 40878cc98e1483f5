import { truncate, writeFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { fileOf } from './images';
import * as pictures from '../support/pictures';

const stored = async (learner) => pictures.pixelsOf(await fileOf(learner.image('Photo')));

test.beforeEach(({ learner }) => learner.openTab('Add'));

test('all eight EXIF orientations come out upright, without their EXIF', async ({ learner }) => {
  for (let orientation = 1; orientation <= 8; orientation++) {
    await learner.pickFile('Photos', pictures.orientedPhoto(orientation));
    const photo = await stored(learner);
    expect([photo.width, photo.height, photo.corners()]).toEqual([300, 200, pictures.UPRIGHT]);
    expect((await fileOf(learner.image('Photo'))).includes('Exif')).toBe(false);
    await learner.tap('Next');
    await learner.tap('Add question image');
  }
});

test('Camera asks for capture, and a large photo shrinks to 2400 px', async ({ learner, page }) => {
  const chooser = page.waitForEvent('filechooser');
  await learner.tap('Camera');
  expect(await (await chooser).element().getAttribute('capture')).toBe('environment');
  const buffer = pictures.worksheet({ width: 3000, height: 4000 });
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
  await learner.tap('Next');
  await learner.save({ Subject: 'Maths' });
  await learner.tap('Start review');
  const saved = pictures.pixelsOf(await fileOf(learner.image('Question image 1')));
  expect([saved.width, saved.height]).toEqual([1800, 2400]);
});

test('files that cannot be used are named, and the next one works', async ({
  learner,
  page,
}, testInfo) => {
  for (const [bytes, message] of [
    [Buffer.from('words'), 'not an image'],
    [pictures.heicHeader(), 'This HEIC image'],
    [Buffer.alloc(0), 'not an image'],
    [pictures.pngClaiming(16_000, 16_000), 'over 250 megapixels'],
  ]) {
    await learner.pickFile('Photos', bytes);
    await expect(page.getByRole('alert')).toContainText(message);
  }

  const huge = testInfo.outputPath('huge.jpg');
  await writeFile(huge, pictures.worksheet());
  await truncate(huge, 100e6 + 1);
  const chooser = page.waitForEvent('filechooser');
  await learner.tap('Photos');
  await (await chooser).setFiles(huge);
  await expect(page.getByRole('alert')).toContainText('over 100 MB');

  await learner.pickFile('Photos', pictures.transparentPng());
  expect((await stored(learner)).at(0.5, 0.8)).toBe('white');
});

test('Paste reads the clipboard: nothing, text, then an image', async ({
  learner,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await learner.tap('Paste');
  await expect(page.getByRole('alert')).toContainText('Nothing to paste');

  await page.evaluate(() => navigator.clipboard.writeText('<b>a < b</b>'));
  await learner.tap('Paste');
  await expect(learner.field('Question text')).toHaveValue('<b>a < b</b>');

  await page.evaluate(
    (bytes) =>
      navigator.clipboard.write([
        new ClipboardItem({
          'image/png': new Blob([new Uint8Array(bytes)], { type: 'image/png' }),
        }),
      ]),
    [...pictures.transparentPng()],
  );
  await learner.tap('Add answer image');
  await learner.tap('Paste');
  expect((await stored(learner)).at(0.5, 0.3)).toBe('green');
});
