import { addDays, dayOf, monthsBetween, startOfDay } from '../../src/notebook/days';
import { add, EVERYTHING, now, reopen, setNow } from '../support/notebook';

const HOUR = 3_600_000;

describe.each([
  { zone: 'America/New_York', day: '2027-03-14', hours: 23, starts: '2027-03-14T05:00Z' },
  { zone: 'America/New_York', day: '2027-11-07', hours: 25, starts: '2027-11-07T04:00Z' },
  { zone: 'Australia/Lord_Howe', day: '2027-10-03', hours: 23.5, starts: '2027-10-02T13:30Z' },
  // This day has no midnight: it starts at 01:00.
  { zone: 'America/Santiago', day: '2027-09-05', hours: 23, starts: '2027-09-05T04:00Z' },
])('$day in $zone', ({ zone, day, hours, starts }) => {
  const start = Date.parse(starts);
  beforeEach(() => global.setTimeZone(zone));

  test(`lasts ${hours} hours`, () => {
    expect(startOfDay(day)).toBe(start);
    expect(startOfDay(addDays(day, 1)) - start).toBe(hours * HOUR);
    expect([dayOf(start - 1), dayOf(start)]).toEqual([addDays(day, -1), day]);
  });

  test('is the due date of a low rating given just before it, and holds what was created in it', async () => {
    const notebook = await reopen();
    setNow(start - 1);
    const before = await add(notebook, { questionText: 'Before' });
    expect((await notebook.rate(before, 1)).after.dueDay).toBe(day);

    setNow(start + hours * HOUR - 1);
    await add(notebook, { questionText: 'During' });
    expect((await notebook.rate(before, 1)).after.dueDay).toBe(addDays(day, 1));
    const created = await notebook.findItems({ created: { from: day, to: day } }, EVERYTHING);
    expect(created.map((row) => row.questionText)).toEqual(['During']);
  });
});

test.each([
  ['Asia/Tokyo', 'America/Los_Angeles'],
  ['America/Los_Angeles', 'Pacific/Kiritimati'],
])('due on 13 January stays so after a flight from %s to %s', async (from, to) => {
  global.setTimeZone(from);
  setNow('2027-01-06T23:30');
  const notebook = await reopen();
  await notebook.rate(await add(notebook, { questionText: 'Q' }), 4);

  global.setTimeZone(to);
  setNow('2027-01-12T23:59');
  expect(await notebook.readDueCount(dayOf(now()))).toBe(0);
  setNow('2027-01-13T00:00');
  expect(await notebook.readDueCount(dayOf(now()))).toBe(1);
  expect((await notebook.readHistory(EVERYTHING))[0].day).toBe('2027-01-06');
});

test('months are listed latest first, whole', () => {
  expect(monthsBetween('2027-12-31', '2028-02-01')).toEqual([
    { from: '2028-02-01', to: '2028-02-29' },
    { from: '2028-01-01', to: '2028-01-31' },
    { from: '2027-12-01', to: '2027-12-31' },
  ]);
});
