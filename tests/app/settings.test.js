import { screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { add, reopen, tables } from '../support/notebook';

const subjects = () =>
  screen
    .getAllByRole('button', { name: /\d items?$/ })
    .map((row) => row.props.accessibilityLabel)
    .sort();

beforeEach(async () => {
  const notebook = await reopen();
  for (const subject of ['Mahts', 'Mahts', 'Maths']) {
    await add(notebook, { questionText: 'Q', subject });
  }
  await app.launch();
  await app.tap('Settings');
});

describe('subjects', () => {
  beforeEach(() => app.tap('Subjects'));

  test('renaming to a name that exists merges the two, after asking', async () => {
    await app.tap('Mahts, 2 items');
    await app.save({ Name: 'maths' });
    expect(screen.getByText('2 items move to “Maths”, and “Mahts” is deleted.')).toBeOnTheScreen();
    await app.tap('Merge');
    expect(subjects()).toEqual(['Maths, 3 items']);
    await app.tap('Back');
    await app.tap('Back');
    expect(screen.getByRole('heading', { name: 'Maths, 3 due · 0 done' })).toBeOnTheScreen();
  });

  test('one is created with a colour, and deleting one in use moves its items', async () => {
    await app.tap('New subject');
    await app.save({ Name: 'MATHS' });
    expect(screen.getByText('That name exists already.')).toBeOnTheScreen();
    await app.choose('Teal');
    await app.save({ Name: 'Algebra' });
    expect(tables().subjects.at(-1)).toMatchObject({ name: 'Algebra', colour: '#1F9DB0' });

    await app.tap('Mahts, 2 items');
    await app.tap('Delete');
    await app.choose('Algebra');
    await app.tap('Merge');
    expect(subjects()).toEqual(['Algebra, 2 items', 'Maths, 1 item']);
  });
});

test('learning content is created under a subject, offered there, and deleted', async () => {
  await app.tap('Learning content');
  await app.tap('New learning content');
  await app.choose('Maths');
  await app.save({ Name: 'Sets' });
  await app.launch();
  await app.openTab('Add');
  await app.tap('Type');
  expect(screen.getByRole('checkbox', { name: 'Sets' })).toBeOnTheScreen();

  await app.tap('Back');
  await app.tap('Settings');
  await app.tap('Learning content');
  await app.tap('Sets, Maths, 0 items');
  await app.tap('Delete');
  await app.tap('Delete');
  expect(screen.getByText('None yet')).toBeOnTheScreen();
});

test('the language can differ from the phone’s, from the first frame of the next start', async () => {
  expect(screen.getByText(/^\d+\.\d MB$/)).toBeOnTheScreen();
  await app.tap('Language');
  await app.choose('简体中文');
  expect(app.button('清除全部数据')).toBeOnTheScreen();
  await app.launch();
  await app.tap('设置');
  await app.tap('语言');
  await app.choose('跟随系统');
  expect(app.button('Back up')).toBeOnTheScreen();
});
