/** Many items at a time, shared files, and what each write reports. */

import { readItems } from '../../src/notebook/items/readItems';
import { uneditedStamps } from '../../src/notebook/items/records';
import { writeRecords } from '../../src/notebook/items/writeItems';
import { historyLeadingTo } from '../../src/notebook/schedule/history';
import {
  add,
  changeDatabase,
  draftIn,
  edit,
  EVERYTHING,
  now,
  openDatabaseAlone,
  reopen,
  setNow,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, plain, worksheet } from '../support/pictures';

const FIELDS = {
  subject: 'Maths',
  learningContent: '',
  reasons: [],
  tags: [],
  answerText: '',
  note: '',
};
const record = (id, past = pastOf(1)) => ({
  ...{ id, fields: { ...FIELDS, questionText: id }, sides: [] },
  ...{ stamps: uneditedStamps(past.updatedAt), history: historyLeadingTo(past) },
});
const write = (db, records) =>
  db.write((tx) => writeRecords(tx, records, { now: now(), stamp: 1 }));

const pastOf = (createdAt, ...reviewTimes) => ({
  ...{ state: 'active', stars: 4, intervalDays: 7, streakHigh: 1, streakFive: 0 },
  ...{ dueDay: '2027-02-01', createdAt, updatedAt: createdAt },
  reviews: reviewTimes.map((reviewedAt) => ({
    id: `review-${reviewedAt}`,
    reviewedAt,
    day: '1970-01-01',
    stars: 4,
    intervalAfter: 7,
  })),
});

test('a thousand items go in with their own schedules and times, in a few statements', async () => {
  const db = await openDatabaseAlone();
  const records = Array.from({ length: 1000 }, (_, n) => record(`${n}`, pastOf(n, n)));
  const calls = phone.calls;
  await write(db, records);

  expect(phone.calls - calls).toBeLessThan(50);
  expect(await db.read((sql) => readItems(sql, ['999']))).toMatchObject([
    { questionText: '999', dueDay: '2027-02-01', streakHigh: 1, createdAt: 999 },
  ]);
  expect(tables().reviews).toHaveLength(1000);
});

test('one bad item takes all the others back, and nothing is reported', async () => {
  const db = await openDatabaseAlone();
  const listener = jest.fn();
  db.onChange(listener);
  const records = [record('good'), record('bad', { ...pastOf(1), stars: 9 })];
  await expect(write(db, records)).rejects.toThrow('CHECK');
  expect([Object.values(tables()).flat(), listener.mock.calls]).toEqual([[], []]);
});

test('History and an item’s reviews sort by time, whatever the order of adding', async () => {
  const db = await openDatabaseAlone();
  const records = [record('a', pastOf(1, 30, 10)), record('b', pastOf(1, 20))];
  await write(db, records);

  const notebook = await reopen();
  const history = await notebook.readHistory(EVERYTHING);
  expect(history.map((row) => row.reviewId)).toEqual(['review-30', 'review-20', 'review-10']);
  expect((await notebook.readReviews('a')).map((review) => review.reviewedAt)).toEqual([30, 10]);
});

test('an original that two items use goes with the last of them', async () => {
  const notebook = await reopen();
  const first = await add(notebook, { images: [{ bytes: worksheet() }] });
  const [{ originalPath }] = (await notebook.readItem(first)).sides;
  await notebook.startNew();
  await notebook.addImage({ ...(await notebook.openImage(originalPath)) }, 'question');
  await notebook.replaceSide({ ...draftIn(notebook).sides[0], originalPath, turns: 1 });
  const second = draftIn(notebook).itemId;
  await notebook.save();

  await notebook.deleteForGood([first]);
  await phone.settle();
  expect(phone.imageFiles).toHaveLength(3);
  expect(phone.imageFiles).toContain(originalPath);

  await notebook.deleteForGood([second]);
  await phone.settle();
  expect([phone.imageFiles, tables().looseFiles]).toEqual([[], []]);
});

test('each write reports what it changed and no more', async () => {
  const notebook = await reopen();
  const changes = [];
  notebook.onChange(({ topics, outdatedIds }) =>
    changes.push([[...topics].sort(), [...outdatedIds]]),
  );

  await add(notebook, { questionText: 'New subject' });
  const id = await add(notebook, { questionText: 'Same subject' });
  await notebook.rate(id, 3);
  await edit(notebook, id, { note: 'N' });
  await notebook.deleteItems([id]);
  expect(changes).toEqual([
    [['items', 'names'], []],
    [['items'], []],
    [['schedule'], []],
    [['items'], [id]],
    [['deleted', 'items'], [id]],
  ]);
});

describe('an edit of a side', () => {
  let notebook, id;
  beforeEach(async () => {
    notebook = await reopen();
    id = await add(notebook, { images: [{ bytes: worksheet() }] });
  });

  async function editSide(changes) {
    await notebook.startEdit(id);
    await notebook.replaceSide({ ...draftIn(notebook).sides[0], ...changes });
    await notebook.save();
    return (await notebook.readItem(id)).sides[0];
  }

  test('that changes only a mask is saved, with new files', async () => {
    const [before] = (await notebook.readItem(id)).sides;
    const masks = [{ id: 'new', ...OVER_ANSWER }];
    const after = await editSide({ masks });
    expect(after.masks).toEqual(masks);
    expect(after.thumbnailPath).not.toBe(before.thumbnailPath);
  });

  test('that changes a property of the future fails without its column, and is kept with it', async () => {
    await expect(editSide({ contrast: 2 })).rejects.toThrow('no column named contrast');
    await notebook.discard();

    changeDatabase('ALTER TABLE pages ADD COLUMN contrast INTEGER');
    notebook = await reopen();
    expect(await editSide({ contrast: 2 })).toMatchObject({ contrast: 2 });
    expect(await editSide({ contrast: 3 })).toMatchObject({ contrast: 3 });
  });
});

test('an answer image is never the thumbnail', async () => {
  const notebook = await reopen();
  await add(notebook, { questionText: 'Q', images: [{ bytes: plain('red'), kind: 'answer' }] });
  expect(await notebook.findItems({}, EVERYTHING)).toMatchObject([{ thumbnail: null }]);
});

test('starting an item or an edit never overwrites a waiting draft', async () => {
  let notebook = await reopen();
  const id = await add(notebook, { questionText: 'Saved' });
  await notebook.startNew();
  await notebook.addText('Waiting', 'question');

  notebook = await reopen();
  await expect(notebook.startNew()).rejects.toMatchObject({ code: 'draft-waiting' });
  await expect(notebook.startEdit(id)).rejects.toMatchObject({ code: 'draft-waiting' });
  expect(draftIn(notebook).values.questionText).toBe('Waiting');
});

test('a reset cannot be undone over a later rating', async () => {
  const notebook = await reopen();
  const id = await add(notebook, { questionText: 'Q' });
  const reset = await notebook.resetSchedule(id);
  setNow('2027-01-06T10:00');
  await notebook.rate(id, 4);
  await expect(notebook.undoRescheduling(reset)).rejects.toMatchObject({ code: 'undo-too-late' });
});
