import { screen } from '@testing-library/react-native';

import * as dates from '../../src/components/language/dates';
import { host } from '../../src/device/openDevice';
import * as app from '../support/app';
import { documents } from '../support/native/documents';
import { connect } from '../support/native/opSqlite';
import { add, changeDatabase, reopen, setNow, storedSides } from '../support/notebook';
import { phone } from '../support/phone';
import { plain } from '../support/pictures';

beforeEach(async () => {
  const notebook = await reopen();
  for (const colour of ['red', 'green', 'blue']) {
    await add(notebook, { questionText: colour, images: [{ bytes: plain(colour) }] });
  }
  setNow('2027-01-05T11:00');
  await reopen();
});

test('a thumbnail that is missing, or looks whole and does not decode, is made again', async () => {
  const [missing, damaged] = storedSides();
  phone.write(missing.thumbnailPath, null);
  phone.write(damaged.thumbnailPath, Buffer.from('ffd80000ffd9', 'hex'));
  await app.launch();
  expect(app.imagesOnScreen().map((image) => image.at(0.5, 0.5))).toEqual(['red', 'green', 'blue']);
});

test('images whose originals are lost too show placeholders on those items alone', async () => {
  const [missing, damaged] = storedSides();
  for (const path of ['thumbnailPath', 'editedPath', 'originalPath']) {
    phone.write(missing[path], null);
    phone.write(damaged[path], Buffer.from('junk'));
  }
  await app.launch();
  expect(screen.getAllByTestId('placeholder')).toHaveLength(2);
  expect(app.imagesOnScreen().map((image) => image.at(0.5, 0.5))).toEqual(['blue']);

  await app.tap('Start review');
  expect(screen.getByText('Image unavailable')).toBeOnTheScreen();
  await app.rate(3);
  await app.rate(3);
  expect(screen.queryByText('Image unavailable')).toBeNull();
});

test.each([
  [/database is damaged/, Buffer.alloc(4096, 'junk')],
  [/database is missing or empty/, null],
])('a notebook that will not open says %s, and can be set aside whole', async (cause, bytes) => {
  phone.write('notebook.db', bytes);
  const disk = new Map(phone.disk);
  await app.launch();
  await app.tap('Try again');
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(phone.disk).toEqual(disk);

  await app.tap('Start a new notebook');
  await app.tap('Set it aside');
  await app.type('Afresh');
  expect(app.rows()).toEqual(['Afresh, Maths, Due today']);
  const aside = [...phone.disk].filter(([path]) => path.includes('set-aside'));
  const unmoved = aside.map(([path, data]) => [path.replace(/-set-aside-\d+/, ''), data]);
  expect(new Map(unmoved)).toEqual(
    new Map([...disk].filter(([path]) => path.includes('notebook'))),
  );
});

function damage(tableOrIndex) {
  const db = connect(phone.read('notebook.db'));
  const page = db.selectValue(`SELECT rootpage FROM sqlite_schema WHERE name = '${tableOrIndex}'`);
  const size = db.selectValue('PRAGMA page_size');
  phone.write(
    'notebook.db',
    Buffer.from(phone.read('notebook.db')).fill(7, (page - 1) * size, page * size),
  );
}

test('a damaged notebook backs up what still reads, and that backup imports', async () => {
  damage('reviewsByItem');
  await app.launch();
  await app.tap('Start review');
  await app.rate(3);
  await app.tap('Back up what still reads');
  expect(screen.getByText(/^3 items could not be read in full/)).toBeOnTheScreen();

  await app.tap('See how to start again');
  documents.nextPick = documents.saved[0];
  await app.tap('Import ZIP');
  await app.tap('Set it aside');
  await app.tap('Import');
  expect(screen.getByText('3 items added.')).toBeOnTheScreen();
});

test('a notebook that was set aside can be brought back, and so can the one that took its place', async () => {
  changeDatabase('PRAGMA user_version = 99');
  await app.launch();
  await app.tap('Start a new notebook');
  await app.tap('Set it aside');
  await app.type('In the new notebook');

  await app.tap('Settings');
  await app.tap('Bring back a notebook');
  await app.choose('Set aside 5 Jan 2027, 11:00');
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
  await app.tap('Bring back a notebook');
  await app.choose(/^Set aside/);
  expect(app.rows()).toEqual([expect.stringContaining('In the new notebook')]);
});

test('a damaged page is called damage, and there is a way on and a way out', async () => {
  damage('reviewsByItem');
  await app.launch();
  await app.tap('Start review');
  await app.rate(3);
  await app.tap('Carry on');
  expect(screen.getByRole('alert')).toHaveTextContent(/database is damaged/);

  await app.tap(/^3 stars/);
  await app.tap('See how to start again');
  expect(app.button('Start a new notebook')).toBeOnTheScreen();
});

test('an unexpected error is logged, and storage is not blamed', async () => {
  changeDatabase(
    `CREATE TRIGGER bug BEFORE INSERT ON reviews BEGIN SELECT raise(FAIL, 'A bug'); END`,
  );
  await app.launch();
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await app.tap('Start review');
  await app.rate(3);
  expect(`${log.mock.calls}`).toContain('A bug');
  log.mockRestore();
  expect(screen.getByText('Something unexpected went wrong. Try again.')).toBeOnTheScreen();
});

test('a notebook from a newer version says to update', async () => {
  const bytes = Buffer.from(phone.read('notebook.db'));
  // SQLite keeps user_version at this offset.
  bytes.writeUInt32BE(99, 60);
  phone.write('notebook.db', bytes);
  await app.launch();
  expect(screen.getByText(/newer version.*Update the app/)).toBeOnTheScreen();
});

test('a slow start says that the notebook is opening', async () => {
  const slow = jest.spyOn(host, 'openDevice').mockReturnValue(new Promise(() => {}));
  await app.launch();
  expect(screen.queryByText('Opening your notebook')).toBeNull();
  await app.wait(2000);
  expect(screen.getByText('Opening your notebook')).toBeOnTheScreen();
  slow.mockRestore();
});

test('a render error shows a way back', async () => {
  await app.launch();
  await app.openTab('All');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(dates, 'formatTime').mockImplementation(() => {
    throw new Error('A bug');
  });
  await app.tap(/^red/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await app.tap('Back to Today');
  broken.mockRestore();
  quiet.mockRestore();
  expect(app.button('Start review')).toBeOnTheScreen();
});
