import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as app from '../support/app';
import { backUp } from '../support/archives';
import { documents } from '../support/native/documents';
import { notifications } from '../support/native/notifications';
import { pickTime } from '../support/native/timePicker';
import { add, reopen } from '../support/notebook';

const BLOCKED = 'Allow notifications in system settings';
const reminder = () => screen.getByRole('switch', { name: 'Daily reminder' });

/** The first pending reminders, as "day of month, local time: count". */
const coming = (count) =>
  notifications.pending.slice(0, count).map(({ at, body }) => {
    const time = new Date(at);
    return `${time.getDate()} ${time.toTimeString().slice(0, 5)}: ${parseInt(body, 10)}`;
  });

let backup;

beforeEach(async () => {
  const notebook = await reopen();
  await add(notebook, { questionText: 'Due' });
  await notebook.rate(await add(notebook, { questionText: 'In three days' }), 3);
  backup = await backUp(notebook);
  await app.launch();
  await app.tap('Settings');
});

test('check 6: with notifications denied, the switch stays off and says what to do', async () => {
  notifications.answer = 'denied';
  await app.flip('Daily reminder');
  expect(reminder()).not.toBeChecked();
  expect(screen.getByText(BLOCKED)).toBeOnTheScreen();
  expect([app.findsButton('Open settings') !== null, notifications.pending]).toEqual([true, []]);
});

describe('once it is on', () => {
  beforeEach(() => app.flip('Daily reminder'));

  test('each day for weeks ahead has its own count, and turning it off ends them', async () => {
    expect(coming(5)).toEqual([
      '5 19:00: 1',
      '6 19:00: 1',
      '7 19:00: 1',
      '8 19:00: 2',
      '9 19:00: 2',
    ]);
    expect(notifications.pending.at(-1)).toMatchObject({
      id: '2027-03-05',
      body: '2 items to review today',
    });
    await app.flip('Daily reminder');
    expect(notifications.pending).toEqual([]);
  });

  test('there is none once the day is done, nor on days with nothing due', async () => {
    await app.tap('Back');
    await app.tap('Start review');
    await app.rate(4);
    expect(coming(5)).toEqual([
      '8 19:00: 1',
      '9 19:00: 1',
      '10 19:00: 1',
      '11 19:00: 1',
      '12 19:00: 2',
    ]);
  });

  test('it follows a change of time, and of zone', async () => {
    if (Platform.OS === 'android') {
      await app.tap('Reminder time');
    }
    act(() => pickTime(7, 5));
    await app.settle();
    expect(coming(1)).toEqual(['6 07:05: 1']);

    global.setTimeZone('Asia/Shanghai');
    await app.wait(60_000);
    expect(coming(1)).toEqual(['6 07:05: 1']);
  });

  test('Clear all data ends it, and an import is counted', async () => {
    await app.tap('Clear all data');
    await app.tap('Clear all data');
    expect([reminder().props.accessibilityState.checked, notifications.pending]).toEqual([
      false,
      [],
    ]);

    await app.flip('Daily reminder');
    documents.nextPick = { bytes: backup };
    await app.tap('Import ZIP');
    await app.tap('Import');
    expect(coming(1)).toEqual(['5 19:00: 1']);
  });

  async function tapReminder() {
    await app.returnToAppAt('2027-01-05T18:59');
    await app.wait(90_000);
    notifications.deliverDue();
    await act(async () => notifications.tap());
    await app.settle();
  }

  test('a tap on it opens Today', async () => {
    await tapReminder();
    expect(app.button('Start review')).toBeOnTheScreen();
  });

  test('a tap on it leaves a paper that is being arranged', async () => {
    await app.tap('Back');
    await app.openTab('All');
    await app.tap('Select');
    await app.tap('Select all');
    await app.tap('Build exam paper');
    await app.fill({ Title: 'Half done' });
    await tapReminder();
    expect(app.field('Title')).toHaveDisplayValue('Half done');
  });

  test('a permission that is revoked later turns the switch off', async () => {
    notifications.permission = 'denied';
    await app.returnToAppAt('2027-01-05T11:00');
    expect(reminder()).not.toBeChecked();
    expect([screen.queryByText(BLOCKED) !== null, notifications.pending]).toEqual([true, []]);
  });
});
