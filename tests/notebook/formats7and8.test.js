/**
 * tests/fixtures/format-7 was made through the app's interface, in Chromium, by release 0.2.0: a
 * notebook, its backup and a shared ZIP, both of version 1. format-8 is that notebook's database once
 * the app had opened it in format 8, and format-11 the same in format 11, with its items deleted and a rating undone. Every later release must open them whole.
 * Never regenerate them: a new format gets a new fixture.
 */

import { readFileSync } from 'node:fs';

import { readItemIds, readRecords } from '../../src/notebook/items/readItems';
import { replay } from '../../src/notebook/schedule/history';
import { scheduleOf } from '../../src/notebook/schedule/schedule';
import expected from '../fixtures/format-7/expected.json';
import { importZip } from '../support/archives';
import { runtime } from '../support/native/tflite';
import {
  changeDatabase,
  draftIn,
  edit,
  openDatabaseAlone,
  plantFixture,
  reopen,
  setNow,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import { pixelsOf } from '../support/pictures';
import { inkIn } from '../support/samplePage';

let notebook;

const fileOf = async (path) => phone.readUri((await notebook.openImage(path)).uri);
const importFixture = (name) =>
  importZip(notebook, readFileSync(`tests/fixtures/format-7/${name}`));

async function readItems() {
  const ids = (await notebook.findItemIds({})).reverse();
  return Promise.all(ids.map((id) => notebook.readItem(id)));
}

/** Everything that a backup holds. A path means something on one device only. */
async function contents() {
  const items = await readItems();
  const all = {
    items,
    reviews: await Promise.all(items.map(({ id }) => notebook.readReviews(id))),
    papers: await notebook.readPapers(),
    tags: await notebook.readNameList('tags'),
  };
  return JSON.parse(
    JSON.stringify(all, (key, value) => (key.endsWith('Path') ? undefined : value)),
  );
}

/** The first item's red answer was erased, and the second has a blue answer image. */
async function expectImages() {
  const [erased, masked] = await readItems();
  const { editedPath, thumbnailPath, writtenPath, originalPath } = erased.sides[0];
  const inks = [];
  for (const path of [
    editedPath,
    thumbnailPath,
    writtenPath,
    originalPath,
    masked.sides[1].editedPath,
  ]) {
    const { count } = pixelsOf(await fileOf(path));
    inks.push(['green', 'red', 'blue'].filter((colour) => count(colour) > 0).join());
  }
  expect(inks).toEqual(['green', 'green', 'green,red', 'green,red', 'blue']);
}

beforeEach(() => setNow('2027-01-05T12:00Z'));

test.each([7, 8])(
  'format %i opens with every item, review, paper, name, setting and image',
  async (format) => {
    const images = plantFixture('format-7');
    phone.write('notebook.db', readFileSync(`tests/fixtures/format-${format}/notebook.db`));
    notebook = await reopen();
    expect(await contents()).toMatchObject(expected);
    expect(await notebook.readSettings()).toMatchObject({ entitlementActive: true });
    await expectImages();
    expect(phone.imageFiles).toEqual(images.sort());
  },
);

test('Stats counts the reviews that were there before the totals of each day', async () => {
  plantFixture('format-7');
  notebook = await reopen();
  const { days } = await notebook.readStats({}, '2027-01-05');
  const reviews = expected.reviews.flat();
  const on = (day) => reviews.filter((review) => review.day === day);
  expect(days).toEqual(
    [...new Set(reviews.map(({ day }) => day))].sort().map((day) => ({
      day,
      ratings: on(day).length,
      misses: on(day).filter(({ stars }) => stars <= 2).length,
    })),
  );
  expect(days).not.toEqual([]);
});

test('its unfinished item saves with its handwriting erased, without the model', async () => {
  plantFixture('format-7');
  notebook = await reopen();
  const { itemId } = draftIn(notebook);
  await notebook.save();
  const { note, sides } = await notebook.readItem(itemId);
  const working = { x: 0.3, y: 0.55, w: 0.65, h: 0.35 };
  const [edited, written] = [await fileOf(sides[0].editedPath), await fileOf(sides[0].writtenPath)];
  expect([note, runtime.loads]).toEqual(['Unfinished', 0]);
  expect(inkIn(edited, working)).toBeLessThan(inkIn(written, working) / 20);
});

test('its backup restores all of it but the subscription', async () => {
  notebook = await reopen();
  await importFixture('backup.zip');
  expect(await contents()).toMatchObject(expected);
  expect(await notebook.readSettings()).toMatchObject({ entitlementActive: false });
  await expectImages();
});

test('its shared ZIP arrives as new items', async () => {
  notebook = await reopen();
  await importFixture('shared.zip');
  expect(await readItems()).toMatchObject(
    expected.items.map(({ questionText, subject, tags }) => ({
      questionText,
      subject,
      tags,
      stars: null,
    })),
  );
  await expectImages();
});

test('its own backup changes nothing in it, and doubles nothing after an edit', async () => {
  plantFixture('format-7');
  notebook = await reopen();
  await notebook.discard();
  const alreadyHere = expected.items.length;
  expect(await importFixture('backup.zip')).toEqual({ added: 0, alreadyHere });
  expect(await contents()).toMatchObject(expected);

  await edit(notebook, (await readItems())[0].id, { questionText: 'Fixed' });
  expect(await importFixture('backup.zip')).toEqual({ added: 0, alreadyHere });
});

test('every schedule comes through the upgrade exactly, as the replay of its history', async () => {
  plantFixture('format-7');
  changeDatabase(`
    UPDATE items SET intervalDays = 0, streakHigh = 0, dueDay = '2027-01-04' WHERE seq = 1;
    UPDATE items SET state = 'completed' WHERE seq = 2`);
  const before = tables().items.map(scheduleOf);
  const db = await openDatabaseAlone();
  const records = await db.read(async (sql) => readRecords(sql, await readItemIds(sql)));
  expect([tables().items.map(scheduleOf), records.map(({ history }) => replay(history))]).toEqual([
    before,
    before,
  ]);
});

test('format 11 opens, and gives back the items in its Recently deleted', async () => {
  plantFixture('format-7');
  phone.write('notebook.db', readFileSync('tests/fixtures/format-11/notebook.db'));
  notebook = await reopen();
  await notebook.restoreItems(await notebook.readRecentlyDeletedIds());
  const { items, reviews, papers } = await contents();
  expect({ items, reviews, papers }).toMatchObject({
    items: expected.items.map(({ subjectId, ...item }) => item),
    reviews: expected.reviews,
    papers: expected.papers,
  });
  await expectImages();
});
