/** Work that was done while the clock was a year ahead, seen once it has been corrected. */

import { dueDayOf } from '../../src/notebook/review/dueDay';
import { add, EVERYTHING, now, reopen, setNow, tables, TODAY } from '../support/notebook';

let notebook, rated, added, usual;

const ids = (rows) => rows.map(({ id }) => id);

beforeEach(async () => {
  notebook = await reopen();
  usual = await add(notebook, { questionText: 'Usual' });
  await notebook.rate(usual, 4);
  rated = await add(notebook, { questionText: 'Rated' });
  setNow('2028-01-05T10:00');
  await notebook.rate(rated, 5);
  added = await add(notebook, { questionText: 'Added' });
  setNow(`${TODAY}T10:00`);
});

test('is offered today by every list, count and reminder, and nothing is rewritten', async () => {
  await notebook.changeSettings({ reminderOn: true });
  const before = tables();
  const due = [rated, added];
  expect(ids(await notebook.readToday(TODAY, EVERYTHING))).toEqual(due);
  expect(ids(await notebook.readDueOn(TODAY, TODAY, EVERYTHING))).toEqual(due);
  expect(await notebook.readDueIds(TODAY)).toEqual(due);
  expect(await notebook.findItemIds({ order: 'due', today: TODAY })).toEqual([...due, usual]);
  expect(await notebook.readTodayCounts(TODAY)).toMatchObject([{ due: 2 }]);
  expect(await notebook.readSoonestDue(TODAY)).toBe(TODAY);
  expect((await notebook.readUpcomingCounts(TODAY)).filter(({ count }) => count > 0)).toEqual([
    { day: TODAY, count: 2 },
    { day: '2027-01-12', count: 1 },
  ]);
  expect((await notebook.readReminderPlan(TODAY))[0]).toMatchObject({ day: TODAY, count: 2 });
  expect(tables()).toEqual(before);
});

test('goes back to its schedule once it is rated', async () => {
  await notebook.rate(rated, 3);
  expect(await notebook.readDueIds(TODAY)).toEqual([added]);
});

test.each([
  ['2028-01-02', true],
  ['2028-01-03', false],
])('on %s, which a flight could explain or not, is offered: %s', async (today, isOffered) => {
  expect((await notebook.readDueIds(today)).includes(rated)).toBe(isOffered);
  expect(dueDayOf(await notebook.readItem(rated), today) === today).toBe(isOffered);
});

test.each(['lastBackupAt', 'backupHintDismissedAt'])(
  'a %s from the future does not silence the backup hint',
  async (setting) => {
    await add(notebook, { questionText: 'Fourth' });
    await add(notebook, { questionText: 'Fifth' });
    await notebook.changeSettings({ [setting]: Date.parse('2028-01-05') });
    expect(await notebook.readNeedsBackup(TODAY)).toBe(true);
    await notebook.changeSettings({ [setting]: now() });
    expect(await notebook.readNeedsBackup(TODAY)).toBe(false);
  },
);
