/** Work that is done on two devices meets through their backups. */

import {
  altered,
  asRelease2,
  backUp,
  everything,
  importZip,
  inspect,
  share,
} from '../support/archives';
import { createDevices, seenIn } from '../support/devices';
import { add, draftIn, edit, EVERYTHING, tables, TODAY } from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, worksheet } from '../support/pictures';
import { exportPaper } from '../support/printing';

const DAY = 86_400_000;
const CROP = { x: 0.1, y: 0.1, w: 0.6, h: 0.6 };
const NO_RETAG = { tags: [], newTag: '', removedTags: [], subject: '', learningContent: '' };

let on, backUpOf, wait, notebook, id, other;

const photo = (more) => ({ bytes: worksheet({ width: 120, height: 90 }), crop: CROP, ...more });
const deletedRows = () => notebook.readRecentlyDeleted(TODAY, EVERYTHING);
const named = async (kind, name) =>
  (await notebook.readNameList(kind)).find((each) => each.name === name);
const namesOf = async (kind) => (await notebook.readNameList(kind)).map(({ name }) => name);

/** Imports one device's backup on another, whose notebook is then the open one. */
async function carry(from, to, options) {
  const zip = await backUpOf(from);
  notebook = await on(to);
  return importZip(notebook, zip, options);
}

async function addMask(itemId) {
  await notebook.startEdit(itemId);
  await notebook.replaceSide({
    ...draftIn(notebook).sides[0],
    masks: [{ id: 'm', ...OVER_ANSWER }],
  });
  await notebook.save();
}

beforeEach(async () => {
  ({ on, backUpOf, wait } = createDevices());
  notebook = await on('phone');
  id = await add(notebook, { questionText: 'Teh area', tags: ['exam'], images: [photo()] });
  other = await add(notebook, { questionText: 'Other', learningContent: 'Areas' });
  await notebook.rate(id, 3);
});

describe('a backup', () => {
  test('brings home the ratings, retagging, masks and marks of another device', async () => {
    const { paperId } = await exportPaper(notebook, [id, other]);
    await carry('phone', 'tablet');
    await notebook.rate(id, 4);
    await notebook.retag([id], { ...NO_RETAG, tags: ['hard'], subject: 'Geometry' });
    await addMask(id);
    await notebook.markQuestion(paperId, other, 2);
    const onTablet = await seenIn(notebook);

    expect(await carry('tablet', 'phone')).toEqual({
      added: 0,
      alreadyHere: 0,
      updated: 2,
      papers: 1,
    });
    expect(await seenIn(notebook)).toEqual(onTablet);
    expect([phone.imageFiles.length, await deletedRows()]).toEqual([3, []]);
  });

  test('from before a typo was fixed changes nothing, however often it is imported', async () => {
    const earlier = await backUp(notebook);
    await edit(notebook, id, { questionText: 'The area' });
    const before = everything();
    for (const zip of [earlier, earlier, asRelease2(earlier)]) {
      expect(await importZip(notebook, zip)).toMatchObject({ added: 0, alreadyHere: 2 });
    }
    const { items, reviews } = everything();
    expect([items.map((item) => item.questionText), reviews]).toEqual([
      ['The area', 'Other'],
      before.reviews,
    ]);
  });

  test('gives the same notebook whether the older or the newer comes first', async () => {
    const older = await backUp(notebook);
    await edit(notebook, id, { note: 'Halve it' });
    await notebook.undoRescheduling(await notebook.rate(id, 1));
    await notebook.markCompleted(other);
    const newer = await backUpOf('phone');
    const expected = await seenIn(notebook);

    for (const [device, zips] of Object.entries({ a: [older, newer], b: [newer, older] })) {
      notebook = await on(device);
      for (const zip of zips) {
        await importZip(notebook, zip);
      }
      expect(await seenIn(notebook)).toEqual(expected);
    }
  });

  test('replays both devices’ ratings in order, and drops one that was undone after it left', async () => {
    await carry('phone', 'tablet');
    await notebook.rate(id, 4);
    notebook = await on('phone');
    await notebook.rate(id, 4);
    const slip = await notebook.rate(id, 1);
    const withSlip = await backUp(notebook);
    await notebook.undoRescheduling(slip);
    await importZip(await on('tablet'), withSlip);

    await carry('phone', 'tablet');
    expect(await notebook.readItem(id)).toMatchObject({
      stars: 4,
      streakHigh: 2,
      intervalDays: 14,
    });
    expect((await notebook.readReviews(id)).map(({ stars }) => stars)).toEqual([4, 4, 3]);
    expect(tables().ratingTotals).toMatchObject([{ ratings: 3, misses: 0 }]);
  });

  test('keeps edits of different fields, and puts the earlier edit of one field in Recently deleted', async () => {
    await carry('phone', 'tablet');
    await edit(notebook, id, { questionText: 'Earlier', answerText: '12' });
    await edit(await on('phone'), id, { questionText: 'Later', note: 'Halve it' });

    expect(await carry('tablet', 'phone')).toEqual({
      added: 0,
      alreadyHere: 1,
      updated: 1,
      replaced: 1,
    });
    expect(await notebook.readItem(id)).toMatchObject({
      questionText: 'Later',
      answerText: '12',
      note: 'Halve it',
    });
    const [lost] = await deletedRows();
    expect(lost).toMatchObject({ questionText: 'Earlier', isReplaced: true });

    await notebook.restoreItems([lost.id]);
    const { sides } = await notebook.readItem(lost.id);
    expect([await notebook.readTotals(), Boolean(phone.read(sides[0].editedPath))]).toEqual([
      { items: 3, images: 2, reviews: 1 },
      true,
    ]);
    expect(await carry('tablet', 'phone')).toEqual({ added: 0, alreadyHere: 2 });
  });

  test('never leaves an item without a question', async () => {
    await carry('phone', 'tablet');
    await edit(notebook, id, { questionText: '' });
    notebook = await on('phone');
    await notebook.startEdit(id);
    await notebook.removeSide(draftIn(notebook).sides[0].id);
    await notebook.save();

    await carry('phone', 'tablet');
    expect(await notebook.readItem(id)).toMatchObject({ questionText: 'Teh area', sides: [] });
    expect(await carry('tablet', 'phone')).toEqual({ added: 0, alreadyHere: 2 });
  });

  test.each([400 * DAY, -400 * DAY])(
    'lets the later edit win though a clock is out by %d ms',
    async (clockError) => {
      await on('tablet', { clockError });
      await carry('phone', 'tablet');
      await carry('tablet', 'phone');
      for (const [first, last] of [
        ['tablet', 'phone'],
        ['phone', 'tablet'],
        ['tablet', 'phone'],
      ]) {
        wait(DAY);
        await edit(await on(first), id, { note: `Early, on the ${first}` });
        wait(DAY);
        await edit(await on(last), id, { note: `Late, on the ${last}` });
        await carry(first, last);
        await carry(last, first);
        expect((await notebook.readItem(id)).note).toBe(`Late, on the ${last}`);
        await (await on('tablet', { clockError: 0 })).rate(other, 3);
      }
    },
  );

  test('repairs a photo that is missing or damaged here', async () => {
    const zip = await backUp(notebook);
    const [{ originalPath }] = (await notebook.readItem(id)).sides;
    const original = phone.read(originalPath);
    for (const damaged of [
      null,
      original.subarray(0, 500),
      Buffer.from(original).fill(0, 0, 400),
    ]) {
      phone.write(originalPath, damaged);
      expect(await importZip(notebook, zip)).toEqual({ added: 0, alreadyHere: 2, repaired: 1 });
      expect(phone.read(originalPath).equals(original)).toBe(true);
    }
  });

  test('does not switch the language', async () => {
    const zip = altered(
      await backUp(notebook),
      (manifest) => (manifest.notebook.settings.language = 'zh'),
    );
    notebook = await on('tablet');
    await importZip(notebook, zip);
    expect((await notebook.readSettings()).language).toBeNull();
  });

  test('plans again when the notebook has changed since the preview', async () => {
    await carry('phone', 'tablet');
    await edit(notebook, id, { note: 'From the tablet' });
    const zip = await backUp(notebook);
    notebook = await on('phone');
    const archive = await inspect(notebook, zip);
    const plan = await notebook.planImport(archive);
    await notebook.rate(id, 5);
    await notebook.importArchive(archive, {}, { plan });
    expect(await notebook.readItem(id)).toMatchObject({ note: 'From the tablet', stars: 5 });
  });

  test('is not taken back by an edit that was waiting', async () => {
    await carry('phone', 'tablet');
    await addMask(id);
    notebook = await on('phone');
    await notebook.startEdit(id);
    await notebook.setValues({ ...draftIn(notebook).values, note: 'Waiting' });
    await carry('tablet', 'phone');
    await notebook.save();
    expect(await notebook.readItem(id)).toMatchObject({
      note: 'Waiting',
      sides: [{ masks: [OVER_ANSWER] }],
    });
  });
});

describe('a deletion', () => {
  test('moves the item to Recently deleted on the other device, and restoring it travels too', async () => {
    await carry('phone', 'tablet');
    await notebook.deleteItems([id]);
    expect(await carry('tablet', 'phone')).toEqual({ added: 0, alreadyHere: 1, deleted: 1 });
    expect(await deletedRows()).toMatchObject([{ id, isReplaced: false }]);

    await notebook.restoreItems([id]);
    expect(await carry('phone', 'tablet')).toEqual({ added: 1, alreadyHere: 1 });
    expect([await deletedRows(), phone.imageFiles.length]).toEqual([[], 3]);
  });

  test('holds against an older backup unless the learner asks, and the item returns to its paper', async () => {
    await exportPaper(notebook, [id, other]);
    const [zip, before] = [await backUp(notebook), await seenIn(notebook)];
    await notebook.deleteForGood([id]);
    expect(await importZip(notebook, zip)).toEqual({ added: 0, alreadyHere: 1, offered: 1 });
    expect(await notebook.readItem(id)).toBeNull();

    expect(await importZip(notebook, zip, { bringsBack: true })).toEqual({
      added: 1,
      alreadyHere: 1,
    });
    expect(await seenIn(notebook)).toEqual(before);
  });

  test('gives way to later work on another device', async () => {
    await carry('phone', 'tablet');
    await (await on('phone')).deleteItems([id]);
    await edit(await on('tablet'), id, { note: 'Still wanted' });
    await carry('tablet', 'phone');
    expect([(await notebook.readItem(id)).note, await deletedRows()]).toEqual(['Still wanted', []]);
  });

  test('of a paper travels', async () => {
    const { paperId } = await exportPaper(notebook, [id]);
    await carry('phone', 'tablet');
    await notebook.deletePaper(paperId);
    await carry('phone', 'tablet');
    expect(await notebook.readPapers()).toEqual([]);
    expect(await carry('tablet', 'phone')).toMatchObject({ deletedPapers: 1 });
  });
});

describe('names', () => {
  test('are renamed, merged and deleted on items that the other device added meanwhile', async () => {
    await add(notebook, { questionText: 'Third', tags: ['test', 'old'] });
    await carry('phone', 'tablet');
    const added = await add(notebook, {
      questionText: 'New',
      learningContent: 'Areas',
      tags: ['test', 'old'],
    });
    notebook = await on('phone');
    await notebook.saveName(
      'subjects',
      { name: 'Mathematics', colour: '#B45BCF' },
      await named('subjects', 'Maths'),
    );
    await notebook.mergeNames('tags', await named('tags', 'test'), await named('tags', 'exam'));
    await notebook.deleteName('tags', await named('tags', 'old'));
    const fromPhone = await backUp(notebook);

    await carry('tablet', 'phone');
    const merged = await seenIn(notebook);
    expect(await notebook.readItem(added)).toMatchObject({
      ...{ subject: 'Mathematics', colour: '#B45BCF', learningContent: 'Areas', tags: ['exam'] },
    });
    expect([await namesOf('subjects'), await namesOf('tags')]).toEqual([['Mathematics'], ['exam']]);

    notebook = await on('tablet');
    await importZip(notebook, fromPhone);
    expect([await seenIn(notebook), await deletedRows()]).toEqual([merged, []]);
  });

  test('that two devices renamed differently take the later name', async () => {
    await carry('phone', 'tablet');
    for (const [device, name] of [
      ['phone', 'Zeta'],
      ['tablet', 'Alpha'],
    ]) {
      notebook = await on(device);
      await notebook.saveName('subjects', { name }, await named('subjects', 'Maths'));
      await add(notebook, { questionText: device, subject: name });
    }
    await carry('phone', 'tablet');
    expect(await namesOf('subjects')).toEqual(['Alpha']);
    await carry('tablet', 'phone');
    expect(await namesOf('subjects')).toEqual(['Alpha']);
  });
});

describe('backups from 0.2.0', () => {
  test('keep a schedule that was reset or completed, and the newer one’s edits and names', async () => {
    const older = asRelease2(await backUp(notebook));
    notebook = await on('phone');
    await notebook.resetSchedule(id);
    await notebook.markCompleted(other);
    await edit(notebook, id, { questionText: 'The area' });
    await notebook.saveName('subjects', { name: 'Algebra' }, await named('subjects', 'Maths'));
    const [newer, expected] = [asRelease2(await backUpOf('phone')), await seenIn(notebook)];

    for (const [device, zips] of Object.entries({ a: [older, newer, older], b: [newer, older] })) {
      notebook = await on(device);
      for (const zip of zips) {
        await importZip(notebook, zip);
      }
      expect(await seenIn(notebook)).toEqual(expected);
    }
  });
});

describe.each([
  ['this release', (zip) => zip],
  ['0.2.0', asRelease2],
])('a ZIP shared by %s', (_release, asSent) => {
  test('is skipped the second time, however its items were edited here', async () => {
    const zip = asSent(await share(notebook, [id, other]));
    notebook = await on('friend');
    await importZip(notebook, zip);
    await edit(notebook, id, { questionText: 'My own words' });
    await addMask(id);
    expect(await importZip(notebook, zip)).toEqual({ added: 0, alreadyHere: 2 });
  });

  test('adds, once, an item that the sender has changed since', async () => {
    const first = asSent(await share(notebook, [id, other]));
    await edit(notebook, id, { answerText: '12' });
    const second = asSent(await share(notebook, [id, other]));
    notebook = await on('friend');
    await importZip(notebook, first);
    expect(await importZip(notebook, second)).toEqual({
      added: 1,
      alreadyHere: 1,
      changedBySender: 1,
    });
    expect(await importZip(notebook, second)).toEqual({ added: 0, alreadyHere: 2 });
    expect((await notebook.readItem(id)).answerText).toBe('');
  });

  test('gets its whole photos and its history from the full backup', async () => {
    await addMask(id);
    const [zip, expected] = [asSent(await share(notebook, [id, other])), await seenIn(notebook)];
    await importZip(await on('tablet'), zip);
    await carry('phone', 'tablet');
    expect((await seenIn(notebook)).items).toEqual(expected.items);
    expect([await deletedRows(), phone.imageFiles.length]).toEqual([[], 3]);
  });
});
