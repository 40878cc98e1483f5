import { Linking, Platform } from 'react-native';

import { reminders } from '../../src/device/reminders/reminders';
import { notifications } from '../support/native/notifications';
import { phone } from '../support/phone';

const NOW = Date.parse('2027-01-05T10:00Z');
const DAY = 86_400_000;
const isAndroid = Platform.OS === 'android';

const on = (day, body = '3 due') => ({
  id: `day-${day}`,
  at: NOW + day * DAY,
  title: 'Review',
  body,
});
const days = (first, count) => Array.from({ length: count }, (_, index) => on(first + index));
const replace = (list) => reminders.replace(list, 'Daily reminder');
const setNow = (time) => jest.spyOn(Date, 'now').mockReturnValue(time);

beforeEach(() => setNow(NOW));

describe('permission', () => {
  test.each([
    ['granted', true],
    ['denied', false],
  ])('is asked for only by ask, and %s', async (answer, isAllowed) => {
    notifications.answer = answer;
    expect([await reminders.isAllowed(), notifications.prompts]).toEqual([false, 0]);
    expect([await reminders.ask(), await reminders.isAllowed()]).toEqual([isAllowed, isAllowed]);
  });

  test("is lost when revoked, or when Android's channel is blocked", async () => {
    await reminders.ask();
    notifications.isChannelBlocked = true;
    expect([await reminders.isAllowed(), await reminders.ask()]).toEqual([!isAndroid, !isAndroid]);
    Object.assign(notifications, { isChannelBlocked: false, permission: 'denied' });
    expect(await reminders.isAllowed()).toBe(false);
  });

  test('can be changed in system settings', async () => {
    await reminders.openSettings();
    expect(isAndroid ? notifications.settingsOpened : Linking.openSettings.mock.calls.length).toBe(
      1,
    );
  });
});

describe('replace', () => {
  test('leaves exactly the list, less the times that have passed or are about to', async () => {
    await replace([on(1), on(2), on(3)]);
    await replace([on(-1), on(0), { ...on(1), at: NOW + 1 }, on(2, '1 due'), on(4)]);
    expect(notifications.pending).toEqual([on(2, '1 due'), on(4)]);
    await replace([]);
    expect(notifications.pending).toEqual([]);
  });

  test('writes only what changed', async () => {
    await replace(days(1, 60));
    notifications.writes = 0;
    await replace(days(1, 60));
    await replace([on(1, '2 due'), ...days(2, 59)]);
    expect(notifications.writes).toBe(1);
  });

  test("stays within iOS's limit when every reminder is new", async () => {
    await replace(days(1, 60));
    await replace(days(61, 60));
    expect(notifications.pending).toEqual(days(61, 60));
  });

  test.each([0, 1, 3, 8])(
    'ends with the last list when called again after %i steps',
    async (steps) => {
      const first = replace(days(1, 10));
      for (let step = 0; step < steps; step++) {
        await phone.call(() => {});
      }
      await Promise.all([first, replace(days(5, 10)), replace([on(2, 'last')])]);
      expect(notifications.pending).toEqual([on(2, 'last')]);
    },
  );

  test('keeps to the given instants after a change of zone', async () => {
    await replace([on(1)]);
    global.setTimeZone('Asia/Shanghai');
    await replace([on(1)]);
    expect(notifications.pending).toEqual([on(1)]);
  });

  test('reports a failure, and makes up for it next time', async () => {
    await replace([on(1)]);
    notifications.isFailing = true;
    await expect(replace([on(1, 'new')])).rejects.toThrow('could not be scheduled');
    notifications.isFailing = false;
    await replace([on(1, 'new')]);
    expect(notifications.pending).toEqual([on(1, 'new')]);
  });

  test("renames Android's channel", async () => {
    await replace([on(1)]);
    await reminders.replace([on(1)], '每日提醒');
    expect(notifications.channelName).toBe(isAndroid ? '每日提醒' : null);
  });
});

describe('a delivered reminder', () => {
  function deliver(day) {
    setNow(on(day).at);
    notifications.deliverDue();
  }

  beforeEach(async () => {
    await reminders.ask();
    await replace([on(1), on(2)]);
  });

  test('stays until it is dismissed, which leaves the pending ones', async () => {
    deliver(1);
    await replace([on(1), on(2)]);
    expect(notifications.delivered).toEqual([on(1)]);
    await reminders.dismiss();
    expect([notifications.delivered, notifications.pending]).toEqual([[], [on(2)]]);
  });

  test.each([true, false])('tells of a tap (in the background: %s)', async (isInBackground) => {
    const listener = jest.fn();
    const stop = reminders.onOpened(listener);
    deliver(1);
    await notifications.tap({ isInBackground });
    stop();
    deliver(2);
    await notifications.tap({ isInBackground });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
