import { act, screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { backUp, everything, manifestOf, outgoingFiles } from '../support/archives';
import { documents } from '../support/native/documents';
import { screenLock } from '../support/native/keepAwake';
import { add, reopen, setNow, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { AROUND_BOTH, OVER_ANSWER, worksheet } from '../support/pictures';

let notebook;

beforeEach(async () => {
  notebook = await reopen();
  const images = [{ bytes: worksheet(), crop: AROUND_BOTH, masks: [OVER_ANSWER] }];
  await notebook.rate(await add(notebook, { images, tags: ['exam'] }), 2);
  await add(notebook, { questionText: 'Typed', subject: 'Physics' });
});

async function importZip(bytes) {
  documents.nextPick = { bytes, name: 'renamed.bin' };
  await app.tap('Import ZIP');
}

test('check 8: back up, clear all data and import restore everything', async () => {
  await app.launch();
  await app.tap('Settings');
  await app.tap('Clear all data');
  expect(screen.getByText('2 items · 1 image · 1 review')).toBeOnTheScreen();
  await app.tap('Back up first');
  expect(screen.getByText('Backup saved.')).toBeOnTheScreen();
  const before = everything();
  const [{ name, bytes }] = documents.saved;
  expect(name).toBe('Mistake Notebook backup 2027-01-05.zip');

  await app.tap('Clear all data');
  expect(Object.values(everything()).flat()).toEqual([]);
  await app.tap('Back');
  await importZip(bytes);
  expect(screen.getByText('Maths · Physics')).toBeOnTheScreen();
  await app.tap('Import');
  expect(screen.getByText('2 items added.')).toBeOnTheScreen();
  await app.tap('Done');

  expect([everything(), outgoingFiles(), documents.incomingFiles]).toEqual([before, [], []]);
  expect(app.rows()).toEqual(['Typed, Physics, Due today']);
});

test('check 9: a corrupt ZIP shows an error and changes nothing', async () => {
  const bytes = await backUp(notebook);
  const before = everything();
  await app.launch();
  await app.tap('Settings');
  await importZip(bytes.subarray(0, 5000));
  expect(screen.getByRole('alert')).toHaveTextContent(/cut short/);
  await app.tap('Done');
  expect([everything(), documents.incomingFiles]).toEqual([before, []]);
});

test('only a backup that was saved counts as the last', async () => {
  await app.launch();
  await app.tap('Settings');
  documents.saveAnswer = 'cancel';
  await app.tap('Back up');
  expect([screen.queryByRole('alert'), outgoingFiles()]).toEqual([null, []]);
  expect(screen.getByText('No backup has been saved yet')).toBeOnTheScreen();

  documents.saveAnswer = 'save';
  await app.tap('Back up');
  expect(screen.getByText('Last saved 5 Jan 2027, 10:00')).toBeOnTheScreen();
});

test('a ZIP opened with the app is offered, at the start and while it runs', async () => {
  const bytes = await backUp(notebook);
  documents.startWith({ bytes });
  await app.launch();
  await app.tap('Cancel');

  act(() => documents.open({ bytes }));
  await app.settle();
  await app.tap('Import');
  expect(screen.getByText('2 items were here already.')).toBeOnTheScreen();
});

test('a notebook that will not open is set aside for a good ZIP, and not for a bad one', async () => {
  const bytes = await backUp(notebook);
  const junk = Buffer.alloc(4096, 'junk');
  await phone.restart();
  phone.write('notebook.db', junk);
  await app.launch();
  await importZip(junk);
  expect(screen.getByRole('alert')).toHaveTextContent(/not a ZIP/);
  expect(phone.read('notebook.db')).toEqual(junk);

  await importZip(bytes);
  await app.tap('Set it aside');
  await app.tap('Import');
  expect(tables().items).toHaveLength(2);
  expect([...phone.disk.keys()].filter((path) => /set-aside.*(jpg|db)$/.test(path))).toHaveLength(
    4,
  );
});

test('Today mentions backing up when there is work to lose, and not again for two weeks', async () => {
  const isShown = () => screen.queryByText('No recent backup') !== null;
  await add(notebook, { questionText: '3' });
  await add(notebook, { questionText: '4' });
  await app.launch();
  expect(isShown()).toBe(false);
  await app.type('5');
  await app.tap('Dismiss');
  await app.returnToAppAt('2027-01-18T10:00');
  expect(isShown()).toBe(false);

  await app.returnToAppAt('2027-01-21T10:00');
  await app.tap('Back up');
  expect(manifestOf(documents.saved[0].bytes).items).toHaveLength(5);
  setNow('2027-06-01T10:00');
  await app.launch();
  expect(isShown()).toBe(false);
});

test('the screen stays on while a backup runs, and no longer', async () => {
  await app.launch();
  await app.tap('Settings');
  const held = [];
  phone.onStatement = () => held.push(screenLock.tags.size);
  await app.tap('Back up');
  expect([held.includes(1), screenLock.tags.size]).toEqual([true, 0]);
});

test('“Everything has been cleared” goes after a while', async () => {
  await app.launch();
  await app.tap('Settings');
  await app.tap('Clear all data');
  await app.tap('Clear all data');
  expect(screen.getByText('Everything has been cleared.')).toBeOnTheScreen();
  await app.wait(9000);
  expect(screen.queryByText('Everything has been cleared.')).toBeNull();
});
