/** The import's preview, and the automatic backup, as the learner meets them. */

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as app from '../support/app';
import { backUp, importZip, share, unzip, zip } from '../support/archives';
import { createDevices } from '../support/devices';
import { documents } from '../support/native/documents';
import { add, edit, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';

let on, notebook, ids;

const expectText = (...all) =>
  all.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
const parts = () => [...phone.disk.keys()].filter((path) => path.startsWith('content:'));

async function pickZip(bytes) {
  await app.launch();
  await app.tap('Settings');
  documents.nextPick = { bytes, name: 'backup.zip' };
  await app.tap('Import ZIP');
}

beforeEach(async () => {
  ({ on } = createDevices());
  notebook = await on('phone');
  ids = [await add(notebook, { images: [{ bytes: worksheet() }] })];
  for (const questionText of 'BCDE') {
    ids.push(await add(notebook, { questionText }));
  }
});

test('the preview says what will change, and offers what was deleted here', async () => {
  const first = await backUp(notebook);
  notebook = await on('tablet');
  await importZip(notebook, first);
  await add(notebook, { questionText: 'New' });
  await edit(notebook, ids[1], { note: 'Tablet' });
  await notebook.deleteItems([ids[2]]);
  const bytes = await backUp(notebook);
  await (await on('phone')).deleteItems([ids[3]]);

  await pickZip(bytes);
  expectText(
    '1 item will be added.',
    /^1 item will be updated/,
    /^1 item was deleted elsewhere/,
    /^2 items are here already/,
  );
  await app.flip('Bring back 1 deleted item');
  await app.tap('Import');
  expectText('2 items added.', '1 item updated.', '1 item moved to Recently deleted.');
});

test('a damaged ZIP is refused, and what is intact can then be imported', async () => {
  const entries = Object.entries(unzip(await backUp(notebook)));
  await on('tablet');
  await pickZip(
    zip(Object.fromEntries(entries.filter(([name]) => !name.startsWith('originals/'))), 0),
  );
  expectText(/^An image is missing from this ZIP/, 'Nothing in your notebook has changed.');
  await app.tap('Import what is intact');
  expectText(/^Item 1, Maths: Photo question. Its crop is kept/);
  expect(tables().items).toEqual([]);
  await app.tap('Import');
  expectText('5 items added.');
});

test('Back up first says what the backup lacks', async () => {
  await app.launch();
  phone.write(tables().pages[0].originalPath, null);
  await app.tap('Settings');
  await app.tap('Clear all data');
  await app.tap('Back up first');
  expect(screen.getByRole('alert')).toHaveTextContent(/1 image is missing or damaged/);
});

test('imported items count towards the hint', async () => {
  const bytes = await share(notebook, ids, true);
  notebook = await on('friend', { clockError: 86_400_000 });
  await backUp(notebook);
  await importZip(notebook, bytes);
  await app.launch();
  await app.returnToAppAt('2027-02-01T10:00');
  expectText('No recent backup');
});

describe('automatic backup', () => {
  async function turnOn() {
    await app.launch();
    phone.nextFolder = 'Backups';
    await app.tap('Automatic backup');
  }

  if (Platform.OS === 'ios') {
    test('is not offered, since iOS has its own', async () => {
      await app.launch();
      expect(app.findsButton('Automatic backup')).toBeNull();
      await app.tap('Settings');
      expect([
        app.findsButton('Automatic backup'),
        app.findsButton('Restore from a folder'),
      ]).toEqual([null, null]);
    });
    return;
  }

  test('is offered at the hint, and follows work after a pause or on leaving', async () => {
    await turnOn();
    expect([parts().length, screen.queryByText('No recent backup')]).toEqual([1, null]);
    await app.type('F');
    expect(parts()).toHaveLength(1);
    await app.wait(31_000);
    expect(parts()).toHaveLength(2);
    await app.type('G');
    await app.leaveApp();
    expect(parts()).toHaveLength(3);

    await app.tap('Settings');
    expectText('On, in “Backups”');
    await app.tap('Automatic backup');
    await app.tap('Turn off');
    expectText(/^Off/);
  });

  test('says on Today when it has lost its folder', async () => {
    await turnOn();
    phone.allowedFolders.clear();
    await app.launch();
    await app.wait(3000);
    expect(screen.getByRole('alert')).toHaveTextContent(/can no longer reach its folder/);
    await app.tap('Choose a folder');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('restores on a new install, and goes on there', async () => {
    await turnOn();
    await phone.restart();
    phone.disk = new Map(parts().map((path) => [path, phone.disk.get(path)]));
    await app.launch();
    await app.tap('Restore from a folder');
    await app.tap('Import');
    expectText('5 items added.', 'Automatic backup is on, in “Backups”.');
  });
});
