import { screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { add, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, worksheet } from '../support/pictures';

beforeEach(async () => {
  const notebook = await reopen();
  await add(notebook, {
    images: [{ bytes: worksheet(), masks: [OVER_ANSWER] }],
    answerText: 'Twelve',
  });
  await app.launch();
});

async function deleteIt() {
  await app.openTab('All');
  await app.tap(/^Photo question/);
  await app.tap('Delete');
  await app.tap('Delete');
}

async function openRecentlyDeleted() {
  await app.tap('Settings');
  await app.tap('Recently deleted');
}

test('Delete offers Undo on the screen that it returns to, for a moment', async () => {
  await deleteIt();
  expect([screen.getByRole('status').props.children, app.rows()]).toEqual(['1 item deleted.', []]);
  await app.tap('Undo');
  expect([app.rows().length, app.findsButton('Undo')]).toEqual([1, null]);

  await deleteIt();
  await app.wait(10_000);
  expect(app.findsButton('Undo')).toBeNull();
});

test('Settings lists it without its answer, and restores it', async () => {
  await deleteIt();
  await openRecentlyDeleted();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  expect([
    screen.queryByText(/Twelve/),
    app.visiblePixels('red'),
    app.visiblePixels('green') > 0,
  ]).toEqual([null, 0, true]);

  await app.tap('Restore');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  await app.tap('Back');
  await app.tap('Back');
  expect(app.rows()).toHaveLength(1);
});

test('Delete now asks, and frees the space', async () => {
  await deleteIt();
  await openRecentlyDeleted();
  await app.tap('Delete now');
  expect(phone.imageFiles).toHaveLength(3);
  await app.tap('Delete now');
  expect([tables().deletedItems, phone.imageFiles]).toEqual([[], []]);
});

test('it goes by itself on its 31st day, also while the app runs', async () => {
  await deleteIt();
  await app.returnToAppAt('2027-02-05T09:00');
  expect([tables().deletedItems, phone.imageFiles]).toEqual([[], []]);
});

test('a full device offers to delete for good', async () => {
  await app.wait(100_000);
  phone.leaveFree(0);
  await deleteIt();
  expect(screen.getByText(/too full to keep it/)).toBeOnTheScreen();
  await app.tap('Delete for good');
  expect([tables().items, phone.imageFiles, app.findsButton('Undo')]).toEqual([[], [], null]);
});
