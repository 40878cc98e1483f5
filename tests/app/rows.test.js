import { screen, within } from '@testing-library/react-native';

import * as app from '../support/app';
import { add, reopen, setNow } from '../support/notebook';
import { OVER_ANSWER, worksheet } from '../support/pictures';

const row = () => within(app.button(/^Photo question/));
const words = () =>
  row()
    .queryAllByText(/\w/)
    .map((text) => `${text.props.children}`.trim());

beforeEach(async () => {
  const notebook = await reopen();
  const images = [
    { bytes: worksheet(), crop: { x: 0, y: 0.2, w: 1, h: 0.25 }, masks: [OVER_ANSWER] },
  ];
  await notebook.rate(await add(notebook, { images, learningContent: 'Sets' }), 2);
  setNow('2027-01-06T10:00');
  await app.launch();
});

test('a row is its crop, captioned with what its list does not say already', async () => {
  expect(row().getByTestId('thumbnail')).toHaveStyle({ aspectRatio: 3, width: '100%' });
  expect(row().getByRole('img', { name: '2 stars' })).toBeOnTheScreen();
  expect([words(), app.rows()]).toEqual([
    ['Sets'],
    ['Photo question, Sets, Maths, Due today, 2 stars'],
  ]);

  await app.openTab('Upcoming');
  expect(words()).toEqual(['Maths · Sets']);
  await app.openTab('All');
  expect(words()).toEqual(['Maths · Sets', 'Due today']);
});

test('overdue is said in the caption’s own colour', async () => {
  await app.returnToAppAt('2027-01-09T10:00');
  const { color } = app.styleOf(row().getByText('Sets'));
  expect(screen.getByText('Overdue since 6 Jan')).toHaveStyle({ color });
});

test('on a day with nothing due, Today does not greet the learner as new', async () => {
  await app.tap('Start review');
  await app.rate(4);
  await app.tap('Done');
  await app.returnToAppAt('2027-01-07T10:00');
  expect(screen.getByText(/Upcoming shows what comes next/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Photograph a question/)).toBeNull();
});
