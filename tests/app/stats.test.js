import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import * as app from '../support/app';
import { add, reopen, setNow, tables, TODAY } from '../support/notebook';

const statsRows = () =>
  screen
    .queryAllByRole('button', { name: /, (\d+ items?$|[\d.]+ stars, |Missed )/ })
    .map((row) => row.props.accessibilityLabel);
const questions = () => app.rows().map((name) => name.split(',')[0]);

/** One item from long ago, two of this week, and one that has never been rated. */
beforeEach(async () => {
  const notebook = await reopen();
  async function addOn(day, fields, ratings) {
    setNow(`${day}T09:00`);
    const id = await add(notebook, fields);
    for (const stars of ratings) {
      await notebook.rate(id, stars);
    }
  }
  const algebra = { learningContent: 'Algebra', reasons: ['Slip'] };
  await addOn('2026-10-01', { questionText: 'Old', subject: 'Art', reasons: ['Slip'] }, [1]);
  await addOn('2027-01-02', { questionText: 'Hard', ...algebra }, [1, 2, 3]);
  await addOn('2027-01-04', { questionText: 'Easy', ...algebra }, [4]);
  await addOn(TODAY, { questionText: 'New', subject: 'Physics', reasons: ['Method'] }, []);
  await app.launch();
  await app.openTab('Stats');
});

test('the figures follow the period and the subject, and what is unrated is not called weak', async () => {
  expect(statsRows()).toEqual([
    'Slip, 2 items',
    'Method, 1 item',
    'Maths, 2.5 stars, 4 ratings',
    'Maths · Algebra, 2.5 stars, 4 ratings',
    'Hard, Maths · Algebra, Missed 2 of 3, 3 stars',
  ]);
  expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
    'Chart of daily reviews. yesterday: 1 rating, 0 missed. 2 Jan: 3 ratings, 2 missed.',
  );

  await app.choose('All time');
  await app.tap('Subject filter: any');
  await app.choose('Art');
  expect(statsRows()).toEqual([
    'Slip, 1 item',
    'Art, 1.0 stars, 1 rating',
    'Old, Art, Missed 1 of 1, 1 star',
  ]);

  await app.choose('7 days');
  expect([statsRows(), app.findsButton('A paper from my weak areas')]).toEqual([[], null]);
  expect(screen.getByText(/^No ratings in this period/)).toBeOnTheScreen();
});

test.each([
  ['Slip, 2 items', ['Easy', 'Hard']],
  [/^Maths, /, ['Hard', 'Easy']],
  [/^Maths · Algebra, /, ['Hard', 'Easy']],
  [/^Hard, /, ['Hard']],
])('the row %s opens its items in All, in place of an earlier search', async (row, shown) => {
  await app.openTab('All');
  await app.fill({ Search: 'New' });
  await app.openTab('Stats');
  await app.tap(row);
  expect(questions()).toEqual(shown);
  await app.wait(200);
  expect(screen.getByText(new RegExp(`^${shown.length} items?$`))).toBeOnTheScreen();

  await app.tap('Clear');
  expect([questions().length, app.findsButton('Clear')]).toEqual([4, null]);
  await app.openTab('Stats');
  await app.tap(row);
  expect(questions()).toEqual(shown);
});

test('a row opens a name that All has not seen yet', async () => {
  await app.openTab('All');
  await app.type('Newest', { Reasons: 'Rushed' });
  await app.openTab('Stats');
  await app.tap('Rushed, 1 item');
  expect(questions()).toEqual(['Newest']);
  expect(app.button('Reason filter: Rushed')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the system’s Back leads from the items of a row to Stats', async () => {
    await app.tap('Slip, 2 items');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await app.settle();
    expect(screen.getByRole('tab', { name: 'Stats' })).toBeSelected();
  });
}

test('a paper from weak areas holds the rated items of the filter, the weakest first', async () => {
  await app.tap('A paper from my weak areas');
  expect(
    screen.getAllByText(/^(Old|Hard|Easy|New)\b/).map((text) => text.children[0].trim()),
  ).toEqual(['Hard', 'Easy']);
});

test('a subject that has gone no longer filters Stats', async () => {
  await app.tap('Subject filter: any');
  await app.choose('Physics');
  await app.openTab('All');
  await app.tap(/^New,/);
  await app.tap('Delete');
  await app.tap('Delete');
  await app.openTab('Stats');
  expect(app.button('Subject filter: any')).toBeOnTheScreen();
  expect(statsRows()).toContain('Slip, 2 items');
});

test('All filters by last rating and learning content, and sorts', async () => {
  async function set(chip, option) {
    await app.tap(chip);
    await app.choose(option);
    return questions();
  }
  await app.openTab('All');
  expect(await set(/^Sort by/, 'Weakest')).toEqual(['Old', 'Hard', 'Easy', 'New']);
  expect(await set(/^Sort by/, 'Due date')).toEqual(['Old', 'Hard', 'New', 'Easy']);
  expect(await set(/^Last rating/, '2 stars or fewer')).toEqual(['Old']);
  expect(await set(/^Last rating/, 'Not rated yet')).toEqual(['New']);
  await app.tap('Clear');
  expect(await set(/^Learning content/, 'Maths · Algebra')).toEqual(['Hard', 'Easy']);
  // Learning content stays behind with its subject.
  expect(await set(/^Subject/, 'Art')).toEqual(['Old']);
});

test('History has a heading for each day, and Upcoming names the day that it lists', async () => {
  const headings = () => screen.getAllByRole('heading').map((each) => each.props['aria-label']);
  await app.openTab('Upcoming');
  await app.choose('Monday 11 January, 1 due');
  await app.choose('History');
  expect(headings().filter(Boolean)).toEqual([
    'Yesterday · Monday 4 January',
    'Saturday 2 January',
    'Thu 1 Oct 2026',
  ]);
  await app.choose('Next 30 days');
  expect(headings()).toContain('Monday 11 January, 1 due');
});

test('marking a paper brings back a completed item that went wrong, and Undo completes it again', async () => {
  const stateOfHard = () => tables().items.find((item) => item.questionText === 'Hard').state;
  await app.tap(/^Hard, /);
  await app.tap(/^Hard, /);
  await app.tap('Mark completed');
  await app.tap('Back');
  await app.longPress(/^Hard, /);
  await app.tap('Build exam paper');
  await app.tap('Export');
  await app.tap('Mark this paper');

  expect([app.findsButton('Reveal'), app.findsButton('Scratch pad')]).toEqual([null, null]);
  await app.tap('2 stars, Wrong, 1 day to the next review');
  expect(stateOfHard()).toBe('active');
  await app.tap('Undo');
  await app.tap('4 stars, Good, Completed');
  expect([stateOfHard(), tables().reviews.length]).toEqual(['completed', 6]);
});

test('weeks on, Top reasons counts what was missed in the period, and its row opens just that', async () => {
  await app.returnToAppAt('2027-02-20T09:00');
  expect(screen.getByText('Nothing was added or missed in this period.')).toBeOnTheScreen();

  await app.openTab('Today');
  await app.tap(/^Old, /);
  await app.rate(1);
  await app.tap('Back');
  await app.openTab('Stats');
  await app.tap('Slip, 1 item');
  expect(questions()).toEqual(['Old']);
  await app.tap('Added or missed in 30 days filter: remove');
  expect(questions()).toEqual(['Easy', 'Hard', 'Old']);
});
