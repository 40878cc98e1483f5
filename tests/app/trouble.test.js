import { screen } from '@testing-library/react-native';

import * as wording from '../../src/components/language/wording';
import * as app from '../support/app';
import { add, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { plain } from '../support/pictures';

beforeEach(async () => {
  const notebook = await reopen();
  for (const colour of ['red', 'green', 'blue']) {
    await add(notebook, { questionText: colour, images: [{ bytes: plain(colour) }] });
  }
});

test('a missing and a damaged image show placeholders on those items alone', async () => {
  const [missing, damaged] = tables().sides;
  for (const path of ['thumbnailPath', 'editedPath']) {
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

test('a database that will not open shows a message and is not touched', async () => {
  phone.write('notebook.db', Buffer.alloc(4096, 'junk'));
  const disk = new Map(phone.disk);
  await app.launch();
  expect(screen.getByText('Your notebook could not be opened')).toBeOnTheScreen();
  expect(phone.disk).toEqual(disk);
});

test('a notebook from a newer version says to update', async () => {
  const bytes = Buffer.from(phone.read('notebook.db'));
  // SQLite keeps user_version at this offset.
  bytes.writeUInt32BE(99, 60);
  phone.write('notebook.db', bytes);
  await app.launch();
  expect(screen.getByText(/newer version.*Update the app/)).toBeOnTheScreen();
});

test('a render error shows a way back', async () => {
  await app.launch();
  await app.openTab('All');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(wording, 'formatTime').mockImplementation(() => {
    throw new Error('A bug');
  });
  await app.tap(/^red/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await app.tap('Back to Today');
  broken.mockRestore();
  quiet.mockRestore();
  expect(app.button('Start review')).toBeOnTheScreen();
});
