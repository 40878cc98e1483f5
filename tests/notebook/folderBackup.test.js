/** The automatic backup, in a folder that the learner has chosen. */

import { Platform } from 'react-native';

import { importChecked, inspect, unzip } from '../support/archives';
import { seenIn } from '../support/devices';
import { add, changeDatabase, edit, reopen } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';

let notebook, ids;

const parts = () => [...phone.disk.keys()].filter((path) => path.startsWith('content:')).sort();
const addPhoto = (n) =>
  add(notebook, {
    questionText: `Q${n}`,
    images: [{ bytes: worksheet({ width: 60 + n, height: 40 }) }],
  });
const fault = () => notebook.getFolderBackupState().fault?.code;

async function chooseFolder() {
  phone.nextFolder = 'Backups';
  await notebook.chooseBackupFolder();
  await notebook.keepFolderBackup();
}

/** Removes the app with its data, and installs it again. */
async function reinstall() {
  await phone.restart();
  phone.disk = new Map([...phone.disk].filter(([path]) => path.startsWith('content:')));
  phone.allowedFolders.clear();
  notebook = await reopen();
}

async function restore(options) {
  await reinstall();
  const [newest] = await notebook.findFolderBackups();
  return importChecked(notebook, await newest.inspect({}), options);
}

beforeEach(async () => {
  notebook = await reopen();
  ids = [await addPhoto(1), await addPhoto(2), await addPhoto(3)];
});

test('only Android offers a folder, and cancelling the picker changes nothing', async () => {
  expect(notebook.canChooseFolder).toBe(Platform.OS === 'android');
  await notebook.chooseBackupFolder();
  expect((await notebook.readSettings()).folderBackup).toBeNull();
});

test('each part holds only what changed, and a new install restores all of it', async () => {
  await chooseFolder();
  await notebook.keepFolderBackup();
  expect(parts()).toHaveLength(1);
  expect((await notebook.readSettings()).folderBackup.name).toBe('Backups');

  await notebook.rate(ids[0], 4);
  await addPhoto(4);
  await notebook.keepFolderBackup();
  await edit(notebook, ids[1], { note: 'Halve it' });
  await notebook.saveName(
    'subjects',
    { name: 'Algebra' },
    (await notebook.readNameList('subjects'))[0],
  );
  await notebook.deleteItems([ids[2]]);
  notebook = await reopen();
  await notebook.keepFolderBackup();
  expect(parts().map((path) => Object.keys(unzip(phone.disk.get(path))).length)).toEqual([
    10, 4, 1,
  ]);
  await expect(inspect(notebook, phone.disk.get(parts()[1]))).rejects.toThrow('archive-one-part');

  const before = await seenIn(notebook);
  expect(await restore()).toEqual({ added: 3, alreadyHere: 0, offered: 1 });
  expect(await seenIn(notebook)).toEqual(before);
});

test.each(['kill', 'fail'])(
  'a %s at any write leaves the last backup whole, and the next one catches up',
  async (kind) => {
    await chooseFolder();
    await addPhoto(4);
    const start = new Map(phone.disk);
    for (let writes = 0; ; writes++) {
      await phone.restart();
      phone.disk = new Map(start);
      notebook = await reopen();
      const mishap = phone.planMishap(kind, writes);
      notebook.keepFolderBackup();
      await phone.settle();
      if (!mishap.hasStruck) {
        expect(writes).toBeGreaterThan(1);
        return;
      }
      await phone.restart();
      const left = new Map(phone.disk);
      expect((await restore()).added).toBeGreaterThanOrEqual(3);

      await phone.restart();
      phone.disk = left;
      notebook = await reopen();
      await notebook.keepFolderBackup();
      expect([parts().length, (await restore()).added]).toEqual([2, 4]);
    }
  },
);

test('an emptied notebook writes nothing, and one that starts again leaves the good backup', async () => {
  await chooseFolder();
  const good = parts();
  await notebook.deleteItems(ids);
  await notebook.keepFolderBackup();
  expect(parts()).toEqual(good);

  await notebook.clearAll();
  await addPhoto(9);
  await chooseFolder();
  await reinstall();
  expect((await notebook.findFolderBackups()).map(({ items }) => items).sort()).toEqual([1, 3]);
});

test.each([
  [0, 1],
  [2, 2],
])(
  'a new series begins after 500 parts, and with %d of 3 items deleted %d stay',
  async (deleted, kept) => {
    await chooseFolder();
    const [first] = parts();
    await notebook.deleteItems(ids.slice(0, deleted));
    changeDatabase(
      `UPDATE settings SET json = json_set(json, '$.series.finished', 500) WHERE name = 'folderBackup'`,
    );
    notebook = await reopen();
    await notebook.keepFolderBackup();
    expect([parts().length, parts().includes(first)]).toEqual([kept, kept === 2]);
  },
);

test('an older copy of the notebook, as the phone’s own backup restores it, leaves the later parts alone', async () => {
  await chooseFolder();
  const older = phone.read('notebook.db');
  await notebook.rate(ids[0], 4);
  await notebook.keepFolderBackup();
  const good = parts().map((path) => [path, phone.disk.get(path)]);

  await phone.restart();
  phone.write('notebook.db', older);
  notebook = await reopen();
  await notebook.rate(ids[1], 2);
  await notebook.keepFolderBackup();
  expect([parts().length, good.every(([path, bytes]) => phone.disk.get(path) === bytes)]).toEqual([
    3,
    true,
  ]);
});

test('a part that goes missing is made up for, and until then a restore says so', async () => {
  await chooseFolder();
  for (const n of [4, 5]) {
    await addPhoto(n);
    await notebook.keepFolderBackup();
  }
  phone.disk.delete(parts()[1]);
  const [found] = await notebook.findFolderBackups();
  await expect(found.inspect({})).rejects.toMatchObject({
    code: 'archive-parts-lost',
    intact: { contents: { items: 4 } },
  });

  await notebook.keepFolderBackup();
  expect([parts().length, (await restore()).added]).toEqual([1, 5]);
});

test('lost access and a full folder are told, and end when they are put right', async () => {
  await chooseFolder();
  phone.allowedFolders.clear();
  await notebook.keepFolderBackup();
  expect(fault()).toBe('folder-unreachable');
  await chooseFolder();
  expect([fault(), parts().length]).toEqual([undefined, 1]);

  await addPhoto(4);
  phone.leaveFree(1000);
  await notebook.keepFolderBackup();
  expect([fault(), parts().length]).toEqual(['folder-full', 1]);
  phone.leaveFree(1e9);
  await notebook.keepFolderBackup();
  expect([fault(), parts().length]).toEqual([undefined, 2]);
});
