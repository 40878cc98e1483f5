import { reminders } from '../../src/device/reminders/reminders.web';

const NOW = Date.parse('2027-01-05T10:00Z');
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const on = (day) => ({
  id: `day-${day}`,
  at: NOW + day * DAY,
  title: 'Review',
  body: `Day ${day}`,
});

let shown;
const bodies = () => [...shown].map(({ body }) => body);

function sleepUntil(time) {
  jest.setSystemTime(time);
  jest.advanceTimersByTime(MINUTE);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  shown = new Set();
  global.focus = jest.fn();
  global.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => (this.permission = 'granted');

    constructor(_title, { body } = {}) {
      this.body = body;
      if (this.constructor.permission === 'granted') {
        shown.add(this);
      }
    }

    close() {
      shown.delete(this);
    }
  };
});

test('a reminder comes on time, also beyond the longest timer', async () => {
  await reminders.replace([on(30), on(-1)], '');
  jest.advanceTimersByTime(30 * DAY - 1);
  expect(bodies()).toEqual([]);
  jest.advanceTimersByTime(1);
  expect([bodies(), jest.getTimerCount()]).toEqual([['Day 30'], 0]);
});

test('an empty list cancels everything', async () => {
  await reminders.replace([on(1)], '');
  await reminders.replace([], '');
  expect(jest.getTimerCount()).toBe(0);
});

test("after sleep, only that day's reminder comes", async () => {
  await reminders.replace([on(1), on(2), on(3)], '');
  sleepUntil(on(2).at + 90 * MINUTE);
  expect(bodies()).toEqual(['Day 2']);
  await reminders.dismiss();
  sleepUntil(on(4).at);
  expect(bodies()).toEqual([]);
});

test('a click brings the page forward and tells the listener', async () => {
  const listener = jest.fn();
  const stop = reminders.onOpened(listener);
  await reminders.replace([on(1)], '');
  sleepUntil(on(1).at);
  [...shown][0].onclick();
  stop();
  expect([listener.mock.calls.length, global.focus.mock.calls.length, bodies()]).toEqual([
    1,
    1,
    [],
  ]);
});

test('asking gives the permission, and shows nothing', async () => {
  global.Notification.permission = 'default';
  expect([await reminders.isAllowed(), await reminders.ask(), bodies()]).toEqual([false, true, []]);
});

test('a browser without notifications never allows them', async () => {
  delete global.Notification;
  expect([await reminders.isAllowed(), await reminders.ask()]).toEqual([false, false]);
});
