import { screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { manifestOf } from '../support/archives';
import { documents } from '../support/native/documents';
import { add, reopen, tables } from '../support/notebook';

const expectSelected = (count) =>
  expect(screen.getByRole('heading', { name: `${count} selected` })).toBeOnTheScreen();

async function launchWith(count) {
  const notebook = await reopen();
  for (let n = 0; n < count; n++) {
    await add(notebook, { questionText: `${n % 10 ? 'common' : 'rare'} ${n}`, tags: ['old'] });
  }
  await app.launch();
  await app.openTab('All');
}

test('Select all takes every match, loaded or not, and Delete says how many', async () => {
  await launchWith(50);
  await app.fill({ Search: 'common' });
  await app.tap('Select');
  expect(app.button('Delete')).toBeDisabled();
  await app.tap('Select all');
  await app.tap(/^common 49,/);
  expectSelected(44);

  await app.tap('Delete');
  expect(screen.getByText('Delete 44 items?')).toBeOnTheScreen();
  await app.tap('Delete');
  expect([app.rows().length, tables().items.length]).toEqual([1, 6]);
  expect(screen.getByText('44 items deleted.')).toBeOnTheScreen();
});

describe('from a long press', () => {
  beforeEach(async () => {
    await launchWith(3);
    await app.longPress(/^common 1,/);
    await app.tap(/^common 2,/);
  });

  test('Retag adds and removes tags, and moves', async () => {
    await app.tap('Retag');
    await app.fill({ 'Add tags': 'a; b', 'Remove tags': 'OLD' });
    await app.toggle('Physics');
    await app.save({ 'Learning content': 'Forces' });
    expect(app.rows().filter((row) => row.includes('Physics · Forces'))).toHaveLength(2);
    expect(tables().itemTags).toHaveLength(5);
  });

  test('Retag asks before it drops what was typed', async () => {
    await app.tap('Retag');
    await app.fill({ 'Add tags': 'exam' });
    await app.tap('Cancel');
    await app.tap('Keep editing');
    expect(app.field('Add tags')).toHaveDisplayValue('exam');
    await app.tap('Cancel');
    await app.tap('Discard');
    expect(app.findsButton('Retag')).toBeOnTheScreen();
  });

  test.each([false, true])(
    'Export ZIP shares the chosen items, with history %s',
    async (withHistory) => {
      await app.tap('Export ZIP');
      if (withHistory) {
        await app.flip('Include review history');
      }
      await app.tap('Export');
      const [{ name, bytes }] = documents.shared;
      expect(name).toBe('2 mistakes 2027-01-05.zip');
      expect(manifestOf(bytes).items.map((item) => [item.questionText, 'history' in item])).toEqual(
        [
          ['common 1', withHistory],
          ['common 2', withHistory],
        ],
      );
    },
  );

  test('the selection outlasts a search, and ends with the tab', async () => {
    await app.fill({ Search: 'rare' });
    await app.tap(/^rare 0,/);
    expectSelected(3);
    await app.openTab('Today');
    await app.openTab('All');
    expect(app.button('Select')).toBeOnTheScreen();
  });
});

test('Select all adds up over searches, and the selection outlasts the screens that it opens', async () => {
  await launchWith(12);
  await app.tap('Select');
  for (const search of ['rare', 'common 3']) {
    await app.fill({ Search: search });
    await app.tap('Select all');
  }
  expectSelected(3);

  await app.tap('Build exam paper');
  await app.wait(500);
  await app.tap('Back');
  await app.tap('Practise');
  await app.rate(1);
  await app.rate(4);
  await app.rate(4);
  await app.tap(/, 1 star$/);
  await app.tap('Delete');
  await app.tap('Delete');
  await app.tap('Done');
  expectSelected(2);
});

describe('Retag', () => {
  beforeEach(async () => {
    await launchWith(2);
    await app.tap('Select');
    await app.tap('Select all');
    await app.tap('Retag');
  });

  test('says when nothing changed, until the next search', async () => {
    await app.tap('Save');
    expect(screen.getByText('Nothing needed changing.')).toBeOnTheScreen();
    await app.fill({ Search: 'rare' });
    expect(screen.queryByText('Nothing needed changing.')).toBeNull();
  });

  test('shows an error once', async () => {
    await app.fill({ 'Add tags': 'x'.repeat(31) });
    await app.tap('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });
});
