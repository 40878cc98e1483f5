import * as zipJs from '@zip.js/zip.js/index-native.cjs';

import {
  altered,
  backUp,
  asRelease2,
  everything,
  importZip,
  manifestOf,
  outgoingFiles,
  share,
  unzip,
  zip,
} from '../support/archives';
import {
  add,
  draftIn,
  edit,
  EVERYTHING,
  plantFixture,
  reopen,
  setNow,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import { ANSWER, picture, pixelsOf, plain, worksheet } from '../support/pictures';

const CROP = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };
let notebook, id, backup, original;

/** An empty notebook, as on another phone. */
async function newPhone() {
  await phone.restart();
  phone.wipe();
  notebook = await reopen();
}

beforeEach(async () => {
  notebook = await reopen();
  const images = [{ bytes: worksheet({ width: 120, height: 160 }), crop: CROP, masks: [ANSWER] }];
  id = await add(notebook, { questionText: 'Über 函数', tags: ['exam'], images });
  await notebook.rate(id, 4);
  backup = await backUp(notebook);
  original = everything();
});

test('a backup holds the manifest, and each edited image under its side’s id', async () => {
  const [side] = (await notebook.readItem(id)).sides;
  expect(manifestOf(backup)).toMatchObject({
    formatVersion: 1,
    items: [{ id, sides: [{ masks: [ANSWER] }] }],
  });
  expect(unzip(backup)[`images/${side.id}.jpg`]).toEqual(phone.read(side.editedPath));
});

test('a notebook from format 1 goes through a backup whole', async () => {
  await phone.restart();
  phone.wipe();
  plantFixture('format-1');
  notebook = await reopen();
  await notebook.discard();
  const bytes = await backUp(notebook);
  await phone.settle();
  const before = everything();
  await newPhone();
  await importZip(notebook, bytes);
  expect(everything()).toEqual(before);
});

describe('as people handle it, an archive imports the same', () => {
  const renamed = (files, rename) =>
    Object.fromEntries(Object.entries(files).map(([name, data]) => [rename(name), data]));
  const junk = Buffer.from('junk');
  const resaved = (files, change) => ({
    ...files,
    'manifest.json': Buffer.from(
      change(JSON.stringify(JSON.parse(files['manifest.json']), null, '\t')),
    ),
  });

  test.each([
    ['deflated', (files) => files],
    ['in folders', (files) => renamed(files, (name) => `下载/My backup/${name}`)],
    [
      'with backslashes',
      (files) => renamed(files, (name) => `backup/${name}`.replaceAll('/', '\\')),
    ],
    [
      'from a Mac',
      (files) => ({
        ...renamed(files, (name) => `backup/${name}`),
        'backup/.DS_Store': junk,
        '__MACOSX/backup/._manifest.json': junk,
        '__MACOSX/backup/manifest.json': junk,
      }),
    ],
    [
      'with a byte order mark and CRLF',
      (files) => resaved(files, (json) => `\uFEFF${json.replaceAll('\n', '\r\n')}\r\n`),
    ],
  ])('%s', async (_name, handle) => {
    await newPhone();
    await importZip(notebook, zip(handle(unzip(backup))));
    expect(everything()).toEqual(original);
  });
});

describe('a bad archive changes nothing, and its cause is named', () => {
  const imageOf = (manifest) => manifest.items[0].sides[0].files.original;
  const withValue = (change) => () => altered(backup, change);

  /** Changes a 32-bit field of the first entry in the central directory. */
  function withField(offset, value, bytes = Buffer.from(backup)) {
    bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + offset);
    return bytes;
  }

  async function zipWith(options, count = 1) {
    const writer = new zipJs.ZipWriter(new zipJs.Uint8ArrayWriter(), { level: 0, ...options });
    for (let n = 0; n < count; n++) {
      await writer.add(
        `${n}/manifest.json`,
        new zipJs.Uint8ArrayReader(new Uint8Array(9)),
        options,
      );
    }
    return Buffer.from(await writer.close());
  }

  async function claimingEntries(count) {
    const bytes = await zipWith({ zip64: true }, 3);
    const record = bytes.indexOf('PK\x06\x06');
    [24, 32].forEach((offset) => bytes.writeBigUInt64LE(BigInt(count), record + offset));
    return bytes;
  }

  const declaring = (uncompressedSize) => () =>
    zipWith({
      passThrough: true,
      compressionMethod: 8,
      crc32: 1,
      level: undefined,
      uncompressedSize,
    });

  test.each([
    ['archive-not-zip', () => Buffer.from('Some words that are long enough to be a ZIP')],
    ['archive-not-zip', () => Buffer.alloc(0)],
    ['archive-cut-short', () => backup.subarray(0, backup.length / 2)],
    ['archive-cut-short', () => backup.subarray(0, -5)],
    ['archive-damaged', () => withField(16, 1)],
    ['archive-foreign', () => zip({ 'word/document.xml': Buffer.from('<a/>') })],
    ['archive-foreign', () => zip({ 'manifest.json': Buffer.from('{"manifest_version":3}') })],
    ['archive-several', () => zipWith({}, 2)],
    ['archive-locked', () => zipWith({ password: 'secret', zipCrypto: true })],
    ['archive-newer', withValue((manifest) => (manifest.formatVersion = 2))],
    [
      'archive-unreadable-manifest',
      () => zip({ 'manifest.json': Buffer.from('{"a":"Über"}', 'latin1') }),
    ],
    ['archive-missing-image', withValue((manifest, files) => delete files[imageOf(manifest)])],
    [
      'archive-bad-image',
      withValue((manifest, files) => (files[imageOf(manifest)] = Buffer.from('<svg>'))),
    ],
    [
      'archive-unsafe-path',
      withValue((_manifest, files) => (files['../notebook.db'] = Buffer.from('x'))),
    ],
    [
      'archive-unsafe-path',
      withValue(({ items }) => (items[0].sides[0].files.edited = '../notebook.db')),
    ],
    ['archive-too-many', () => claimingEntries(500_001)],
    ['archive-too-large', declaring(101e9)],
    ['archive-entry-too-large', declaring(301e6)],
  ])('%s (%#)', async (code, make) => {
    const bytes = await make();
    await newPhone();
    await expect(importZip(notebook, bytes)).rejects.toMatchObject({ code });
    await phone.settle();
    expect(Object.values(everything()).flat()).toEqual([]);
  });

  test.each([
    ['items.0.history.reviews.0.stars', 6],
    ['items.0.history.dueDay', '2027-02-30'],
    ['items.0.history.intervalDays', -1],
    ['items.0.subject', ' \u200B'],
    ['items.0.note', 'x'.repeat(20_001)],
    ['items.0.sides.0.turns', 1.5],
    ['items.0.sides.0.crop', { x: 0.9, y: 0, w: 0.5, h: 1 }],
    ['items.0.sides.0.masks', undefined],
    ['notebook.subjects.0.colour', 'url(x)'],
    ['notebook.settings.reminderTime', '25:00'],
  ])('an impossible value at %s', async (place, value) => {
    const keys = place.split('.');
    const bytes = altered(backup, (manifest) => {
      keys.slice(0, -1).reduce((at, key) => at[key], manifest)[keys.at(-1)] = value;
    });
    await expect(importZip(notebook, bytes)).rejects.toMatchObject({
      code: 'archive-bad-value',
      details: { place },
    });
  });

  test('one flipped bit, anywhere, is refused or makes no difference', async () => {
    let refusals = 0;
    for (let at = 0; at < backup.length; at += 97) {
      await newPhone();
      const bytes = Buffer.from(backup);
      bytes[at] += bytes[at] % 2 ? -1 : 1;
      const code = await importZip(notebook, bytes).then(
        () => null,
        (error) => error.code,
      );
      await phone.settle();
      refusals += Number(code !== null);
      expect([code ?? 'archive-', everything().items]).toEqual([
        expect.stringMatching(/^archive-/),
        code ? [] : original.items,
      ]);
      expect(everything().files).toEqual(code ? [] : original.files);
    }
    expect(refusals).toBeGreaterThan(30);
  });

  test('too little space is refused before any file is written', async () => {
    await newPhone();
    const large = altered(backup, (manifest, files) => {
      files[imageOf(manifest)] = Buffer.concat([plain('red'), Buffer.alloc(2e6), plain('red')]);
    });
    phone.leaveFree(1e6);
    await expect(importZip(notebook, large)).rejects.toMatchObject({ code: 'archive-no-room' });
    await phone.settle();
    expect(Object.values(everything()).flat()).toEqual([]);
  });
});

describe('importing again', () => {
  test('does not double an item that has been reviewed and retagged, or bring its old tag back', async () => {
    await notebook.rate(id, 1);
    await edit(notebook, id, { subject: 'Physics', tags: [] });
    const before = everything();
    expect(await importZip(notebook, backup)).toEqual({ added: 0, alreadyHere: 1 });
    expect(everything()).toEqual(before);
  });

  test('knows the sender’s own item in a shared ZIP, also after a friend has passed it on', async () => {
    const shared = await share(notebook, [id]);
    const disk = new Map(phone.disk);
    await newPhone();
    await importZip(notebook, shared);
    const passedOn = await share(notebook, [id]);

    await phone.restart();
    phone.disk = disk;
    expect(await importZip(await reopen(), passedOn)).toEqual({ added: 0, alreadyHere: 1 });
  });

  test.each([
    ['text', ({ items }) => (items[0].answerText = 'Other')],
    ['masks', ({ items }) => (items[0].sides[0].masks = [])],
    ['picture', ({ items }, files) => (files[items[0].sides[0].files.edited] = plain('blue'))],
  ])('gives a shared item with the same id and other %s a new id, once', async (_name, change) => {
    const item = await notebook.readItem(id);
    const bytes = altered(asRelease2(await share(notebook, [id])), change);
    expect(await importZip(notebook, bytes)).toEqual({
      added: 1,
      alreadyHere: 0,
      changedBySender: 1,
    });
    expect(await importZip(notebook, bytes)).toEqual({ added: 0, alreadyHere: 1 });
    expect([await notebook.readItem(id), tables().items.length]).toEqual([item, 2]);
  });

  test('loses neither text when a backup has been altered by hand', async () => {
    await edit(notebook, id, { questionText: 'Mine' });
    const bytes = altered(
      await backUp(notebook),
      ({ items }) => (items[0].questionText = 'Typed in'),
    );
    expect(await importZip(notebook, bytes)).toEqual({
      added: 0,
      alreadyHere: 0,
      updated: 1,
      replaced: 1,
    });
    expect(tables().deletedItems[0].record).toContain('Mine');
  });

  test('matches names whatever their capitals, and keeps this phone’s settings', async () => {
    await notebook.changeSettings({ reminderTime: '06:00', language: 'zh' });
    const bytes = await backUp(notebook);
    await newPhone();
    setNow('2027-01-06T10:00');
    await add(notebook, { questionText: 'Q', subject: 'MATHS', tags: ['Exam'] });
    await notebook.changeSettings({ reminderTime: '20:00' });
    await importZip(notebook, bytes);
    expect(tables()).toMatchObject({ subjects: [{ name: 'Maths' }], tags: [{ name: 'exam' }] });
    expect(await notebook.readSettings()).toMatchObject({
      reminderTime: '20:00',
      language: null,
      lastBackupAt: null,
    });
  });
});

describe('a shared ZIP', () => {
  test('holds the chosen items alone, and no pixel from outside their crops', async () => {
    const inside = { x: 0.2, y: 0.2, w: 0.6, h: 0.6 };
    const patches = [
      ['white', inside],
      ['yellow', { x: 0.3, y: 0.3, w: 0.2, h: 0.1 }],
    ];
    const bytes = picture({ width: 400, height: 400, background: 'blue', patches });
    const masks = [
      { x: 0.1, y: 0.28, w: 0.42, h: 0.14 },
      { x: 0, y: 0.9, w: 0.1, h: 0.1 },
    ];
    const chosen = await add(notebook, { images: [{ bytes, crop: CROP, turns: 1, masks }] });
    const shared = await share(notebook, [chosen]);

    const { 'manifest.json': manifest, ...images } = unzip(shared);
    expect(Object.values(images).map((image) => pixelsOf(image).count('blue'))).toEqual([0]);
    expect(`${manifest}`).not.toMatch(/函数|exam|history|settings/);

    await newPhone();
    await importZip(notebook, shared);
    const [side] = (await notebook.readItem(chosen)).sides;
    const thumbnail = pixelsOf(phone.readUri((await notebook.openImage(side.thumbnailPath)).uri));
    expect([side.masks.length, thumbnail.count('yellow')]).toEqual([1, 0]);
    expect(pixelsOf(phone.read(side.editedPath)).count('yellow')).toBeGreaterThan(1000);

    await notebook.startEdit(chosen);
    await notebook.replaceSide({ ...draftIn(notebook).sides[0], turns: 1 });
    await notebook.save();
    await phone.settle();
    expect(phone.imageFiles).toHaveLength(3);
  });

  test.each([
    [false, { stars: null, dueDay: '2027-03-01' }, 0],
    [true, { stars: 4, dueDay: '2027-01-12' }, 1],
  ])('with history %s arrives as %j', async (withHistory, schedule, reviews) => {
    const shared = await share(notebook, [id], withHistory);
    setNow('2027-03-01T10:00');
    await newPhone();
    await importZip(notebook, shared);
    expect(await notebook.readItem(id)).toMatchObject({ ...schedule, tags: ['exam'] });
    expect(await notebook.readHistory(EVERYTHING)).toHaveLength(reviews);
  });
});

describe('long work', () => {
  /** Cancels at a report of progress, counted from 0. */
  function cancelling(reports) {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: () => reports-- === 0 && controller.abort() };
  }

  test('an import can be cancelled at every step, and leaves nothing', async () => {
    let reports = 0;
    for (let error = true; error; reports++) {
      await newPhone();
      error = await importZip(notebook, backup, cancelling(reports)).then(
        () => null,
        (each) => each.code,
      );
      await phone.settle();
      expect([error, Object.values(everything()).flat().length > 0]).toEqual(
        error ? ['cancelled', false] : [null, true],
      );
    }
    expect(reports).toBeGreaterThan(3);
  });

  test.each([
    ['cancelled', () => backUp(notebook, cancelling(0))],
    ['storage-full', () => phone.leaveFree(100) ?? backUp(notebook)],
  ])('a backup that ends as %s leaves no file, and does not count', async (code, run) => {
    const settings = await notebook.readSettings();
    setNow('2027-02-01T10:00');
    await expect(run()).rejects.toMatchObject({ code });
    expect([outgoingFiles(), await notebook.readSettings()]).toEqual([[], settings]);
  });

  test('a shared file stays for the other app until the next start', async () => {
    await share(notebook, [id]);
    expect(outgoingFiles()).toHaveLength(1);
    await reopen();
    expect(outgoingFiles()).toEqual([]);
  });
});

test('a lost image does not stop a backup, which counts it and can be imported', async () => {
  setNow('2027-02-01T10:00');
  notebook = await reopen();
  phone.imageFiles.forEach((path) => phone.write(path, null));
  expect(await notebook.backUp('Backup', async () => true)).toEqual({
    isSaved: true,
    lostItems: 0,
    lostImages: 1,
  });
  const bytes = await backUp(notebook);
  await newPhone();
  expect(await importZip(notebook, bytes)).toEqual({ added: 1, alreadyHere: 0 });
});
