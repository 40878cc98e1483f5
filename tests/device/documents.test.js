import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import {
  onFileOpened,
  pickZip,
  saveFile,
  shareFile,
  sweepIncoming,
} from '../../src/device/exchange/documents';
import { documents } from '../support/native/documents';
import { phone } from '../support/phone';

const FILE = { name: '错题本 100% #1.zip', bytes: Buffer.from('an archive') };
const describeAndroid = Platform.OS === 'android' ? describe : () => {};

const contentOf = ({ name, uri }) => ({ name, bytes: phone.readUri(uri) });

function outgoing() {
  const folder = `${fs.CachesDirectoryPath}/outgoing`;
  phone.disk.set(`${folder}/${FILE.name}`, FILE.bytes);
  const uri = `file://${folder}/${encodeURIComponent(FILE.name)}`;
  return { uri, name: FILE.name, mimeType: 'application/zip' };
}

/** The `receive` of each file that is opened from now on. */
async function listen() {
  const opened = [];
  onFileOpened((receive) => opened.push(receive));
  await phone.settle();
  return opened;
}

describe('picking', () => {
  test.each([FILE.name, 'renamed.txt', 'no extension'])(
    '%s gives one copy, until released',
    async (name) => {
      documents.nextPick = { ...FILE, name };
      const file = await pickZip();
      expect(contentOf(file)).toEqual({ ...FILE, name });
      expect(documents.incomingFiles).toEqual([expect.stringContaining(fs.CachesDirectoryPath)]);
      await file.release();
      expect(documents.incomingFiles).toEqual([]);
    },
  );

  test('cancelling gives null, and so does a second tap', async () => {
    expect(await pickZip()).toBeNull();
    documents.nextPick = FILE;
    expect(await Promise.all([pickZip(), pickZip()])).toEqual([expect.anything(), null]);
  });

  test('a picker that cannot open is an error', async () => {
    documents.nextPick = { error: 'NULL_PRESENTER' };
    await expect(pickZip()).rejects.toMatchObject({ code: 'NULL_PRESENTER' });
  });

  test('a full disk is named, and no part of the file stays', async () => {
    documents.nextPick = FILE;
    phone.isFull = true;
    await expect(pickZip()).rejects.toMatchObject({ code: 'storage-full' });
    expect(documents.incomingFiles).toEqual([]);
  });
});

describe('opening a file with the app', () => {
  test('while it runs gives a copy each time, and other links are ignored', async () => {
    const opened = await listen();
    documents.open(FILE);
    documents.openUrl('https://example.com/notebook.zip');
    documents.open(FILE);

    const files = await Promise.all(opened.map((receive) => receive()));
    expect(files.map(contentOf)).toEqual([FILE, FILE]);
    await Promise.all(files.map((file) => file.release()));
    expect(documents.incomingFiles).toEqual([]);
  });

  test('at start is told once, to the first listener that stays', async () => {
    documents.startWith(FILE);
    await phone.restart();
    const gone = jest.fn();
    onFileOpened(gone)();

    const [first, second] = [await listen(), await listen()];
    expect([gone.mock.calls.length, first.length, second.length]).toEqual([0, 1, 0]);
    expect(contentOf(await first[0]())).toEqual(FILE);
  });
});

describe('the sweep', () => {
  async function leaveCopy() {
    documents.nextPick = FILE;
    await pickZip();
  }

  test('removes what a killed run copied or never received', async () => {
    await leaveCopy();
    documents.open(FILE);
    await phone.restart();
    await sweepIncoming();
    expect(documents.incomingFiles).toEqual([]);
  });

  test.each([
    ['before', (receive) => sweepIncoming().then(receive)],
    ['during', (receive) => Promise.all([receive(), sweepIncoming()]).then(([file]) => file)],
    ['after', (receive) => receive().then((file) => sweepIncoming().then(() => file))],
  ])('%s the copy spares the file that started the app, and no other', async (_, run) => {
    await leaveCopy();
    documents.startWith(FILE);
    await phone.restart();
    const [receive] = await listen();

    expect(contentOf(await run(receive))).toEqual(FILE);
    expect(documents.incomingFiles).toHaveLength(1);
  });
});

describe('saving', () => {
  test('is true once the file is saved, and leaves it in place', async () => {
    const file = outgoing();
    expect(await saveFile(file)).toBe(true);
    expect([documents.saved, contentOf(file)]).toEqual([[FILE], FILE]);
  });

  test('is false when cancelled', async () => {
    documents.saveAnswer = 'cancel';
    expect([await saveFile(outgoing()), documents.saved]).toEqual([false, []]);
  });

  describeAndroid('on Android', () => {
    test.each([
      ['full', { code: 'storage-full' }],
      ['fail', { message: expect.stringContaining('No output stream') }],
    ])('throws when the write ends in "%s"', async (answer, error) => {
      documents.saveAnswer = answer;
      await expect(saveFile(outgoing())).rejects.toMatchObject(error);
    });
  });
});

test('sharing hands over the file; cancelling is no error, and a failure is', async () => {
  await shareFile(outgoing());
  documents.shareAnswer = 'cancel';
  await shareFile(outgoing());
  documents.shareAnswer = 'fail';
  await expect(shareFile(outgoing())).rejects.toThrow('activityError');
  expect(documents.shared).toEqual([FILE]);
});
