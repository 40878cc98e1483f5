import { importZip } from '../support/archives';
import { createDevices, seenIn } from '../support/devices';
import { add, EVERYTHING, reopen, setNow, tables, TODAY } from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, worksheet } from '../support/pictures';
import { exportPaper } from '../support/printing';

let notebook, id;

const photo = () => ({ bytes: worksheet({ width: 120, height: 90 }), masks: [OVER_ANSWER] });
const rows = (today = TODAY) => notebook.readRecentlyDeleted(today, EVERYTHING);

async function startOn(time) {
  setNow(time);
  notebook = await reopen();
  await notebook.deleteExpired();
  await phone.settle();
}

beforeEach(async () => {
  notebook = await reopen();
  await add(notebook, { questionText: 'Stays', subject: 'Art' });
  id = await add(notebook, {
    learningContent: 'Areas',
    reasons: ['Slip'],
    tags: ['exam'],
    images: [photo()],
  });
});

test('a deleted item counts nowhere, and comes back with its images, history, names and paper places', async () => {
  const { paperId } = await exportPaper(notebook, await notebook.findItemIds({}));
  await notebook.markQuestion(paperId, id, 2);
  await notebook.resetSchedule(id);
  const [before, files] = [await seenIn(notebook), phone.imageFiles];

  await notebook.deleteItems([id]);
  notebook = await reopen();
  expect(await notebook.readTotals()).toEqual({ items: 1, images: 0, reviews: 0 });
  expect([tables().tags, tables().dayTotals, (await notebook.readPaper(paperId)).numbers]).toEqual([
    [],
    [],
    [2],
  ]);
  expect(await rows()).toMatchObject([{ id, subject: 'Maths', daysLeft: 30 }]);

  await notebook.restoreItems([id]);
  await phone.settle();
  expect([await seenIn(notebook), phone.imageFiles, await rows()]).toEqual([before, files, []]);
});

test('it comes back under the names that have been given meanwhile', async () => {
  await add(notebook, { questionText: 'Same subject' });
  await notebook.deleteItems([id]);
  const maths = (await notebook.readNameList('subjects')).find(({ name }) => name === 'Maths');
  await notebook.saveName('subjects', { name: 'Algebra' }, maths);
  await notebook.restoreItems([id]);
  expect(await notebook.readItem(id)).toMatchObject({ subject: 'Algebra', subjectId: maths.id });
});

test('Delete now frees its files, but for a photo that another item was cut from', async () => {
  await notebook.startOnPageOf(id);
  await notebook.save();
  await notebook.deleteItems([id]);
  await phone.settle();
  expect(phone.imageFiles).toHaveLength(5);

  await notebook.deleteNow([id]);
  await phone.settle();
  expect([phone.imageFiles.length, await rows()]).toEqual([3, []]);
});

test('it goes after 30 days', async () => {
  await notebook.deleteItems([id]);
  await startOn('2027-02-04T23:00');
  expect(await rows('2027-02-04')).toMatchObject([{ id, daysLeft: 0 }]);
  await startOn('2027-02-05T01:00');
  expect([await rows(), phone.imageFiles]).toEqual([[], []]);
});

test('a clock that is years out for a day does not end its time', async () => {
  await notebook.deleteItems([id]);
  await startOn('2037-01-05T10:00');
  await startOn('2027-01-06T10:00');
  expect(await rows('2027-01-06')).toMatchObject([{ id, daysLeft: 30 }]);
});

test('Clear all data empties it, and forgets the deletions', async () => {
  const { on, backUpOf } = createDevices();
  notebook = await on('phone');
  id = await add(notebook, { images: [photo()] });
  const zip = await backUpOf('phone');
  await notebook.deleteItems([id]);
  await notebook.clearAll();
  await phone.settle();
  expect([await rows(), phone.imageFiles]).toEqual([[], []]);
  expect(await importZip(notebook, zip)).toEqual({ added: 1, alreadyHere: 0 });
});
