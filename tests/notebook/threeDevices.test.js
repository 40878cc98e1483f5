/** Three devices with wrong clocks do random work, and exchange backups in any order. */

import fc from 'fast-check';

import { importZip } from '../support/archives';
import { createDevices, seenIn } from '../support/devices';
import { add, draftIn, edit, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';
import { exportPaper } from '../support/printing';

const DEVICES = ['a', 'b', 'c'];
const DAY = 86_400_000;
const PRIME = 2 ** 31 - 1;
const WORDS = ['red', 'Red', 'green', 'blue', 'grey'];
const NO_RETAG = { tags: [], newTag: '', removedTags: [], subject: '', learningContent: '' };

const pick = (all, n) => all[n % all.length];

/** Each is given a notebook, one of its items, a number and what the test keeps count of. */
const WORK = {
  add: (notebook, _id, n) =>
    add(notebook, {
      ...{ questionText: `Q${n}`, subject: pick(WORDS, n), tags: [pick(WORDS, n * 3)] },
      learningContent: pick(['', ...WORDS], n),
      images: n % 4 === 0 ? [{ bytes: worksheet({ width: 30 + (n % 30), height: 30 }) }] : [],
    }),
  async rate(notebook, id, n, { ratings }) {
    if ((await notebook.readItem(id)).state === 'active') {
      ratings.set((await notebook.rate(id, 1 + (n % 5))).reviewId, id);
    }
  },
  async rateBackUpAndUndo(notebook, id, _n, { backUp }) {
    if ((await notebook.readItem(id)).state === 'active') {
      const rating = await notebook.rate(id, 1);
      await backUp();
      await notebook.undoRescheduling(rating);
    }
  },
  reset: (notebook, id) => notebook.resetSchedule(id),
  complete: (notebook, id) => notebook.markCompleted(id),
  edit: (notebook, id, n) =>
    edit(notebook, id, { [pick(['note', 'questionText', 'answerText'], n)]: `Edit ${n}` }),
  async mask(notebook, id, n) {
    await notebook.startEdit(id);
    for (const side of draftIn(notebook).sides) {
      await notebook.replaceSide({
        ...side,
        masks: [{ id: 'm', x: (n % 50) / 100, y: 0, w: 0.3, h: 0.3 }],
      });
    }
    await notebook.save();
  },
  retag: (notebook, id, n) =>
    notebook.retag([id], {
      ...NO_RETAG,
      ...pick([{ tags: [pick(WORDS, n)] }, { subject: pick(WORDS, n) }], n),
    }),
  async rename(notebook, _id, n) {
    const kind = pick(['subjects', 'tags', 'learningContents'], n);
    const all = await notebook.readNameList(kind);
    const [old, name] = [pick(all, Math.floor(n / 4)), pick(WORDS, Math.floor(n / 16))];
    const same = all.find(
      (each) => each.name.toLowerCase() === name.toLowerCase() && each.subjectId === old.subjectId,
    );
    if (same && same !== old) {
      await notebook.mergeNames(kind, old, same);
    } else if (old) {
      await notebook.saveName(
        kind,
        { name, ...(old.subjectId && { subjectId: old.subjectId }) },
        old,
      );
    }
  },
  async deleteTag(notebook, _id, n) {
    const tag = pick(await notebook.readNameList('tags'), n);
    await (tag && notebook.deleteName('tags', tag));
  },
  delete: (notebook, id) => notebook.deleteItems([id]),
  restore: async (notebook) =>
    notebook.restoreItems((await notebook.readRecentlyDeletedIds()).slice(-1)),
  async print(notebook, id, n, { ratings }) {
    const [paper] = await notebook.readPapers();
    const itemId = paper && pick(paper.itemIds, n);
    if (itemId) {
      ratings.set((await notebook.markQuestion(paper.id, itemId, 1 + (n % 5))).reviewId, itemId);
    } else {
      await exportPaper(notebook, [id], { format: 'odt' });
    }
  },
};

const step = fc.record({
  device: fc.constantFrom(...DEVICES),
  what: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.constantFrom(...Object.keys(WORK), 'add', 'rate', 'rate', 'rename'),
    },
    { weight: 2, arbitrary: fc.constantFrom('backUp', 'import', 'import') },
  ),
  n: fc.noBias(fc.nat(9999)),
  clockError: fc.option(fc.constantFrom(0, -3 * DAY, 400 * DAY), { freq: 2, nil: undefined }),
});

/** A name that fell out of use and was typed again takes its old colour and capitals from an old backup. */
const withoutLooks = (seen) =>
  JSON.parse(
    JSON.stringify(seen, (key, value) => (key === 'colour' ? undefined : value)).toLowerCase(),
  );

async function play(steps, seed) {
  // Ids and stamps settle ties, so they follow from the seed too.
  let state = seed;
  jest
    .spyOn(Math, 'random')
    .mockImplementation(() => (state = (state * 48_271) % PRIME) / PRIME)
    .mockClear();
  await phone.restart();
  phone.wipe();
  const { on, backUpOf, wait } = createDevices();
  const ratings = new Map();
  const backups = [];
  for (const n of [0, 1, 2]) {
    await WORK.add(await on('a'), null, n);
  }
  backups.push(await backUpOf('a'));

  for (const { device, what, n, clockError } of steps) {
    wait((n % 3) * DAY);
    const notebook = await on(device, { clockError });
    const backUp = async () => backups.push(await backUpOf(device));
    const id = pick(await notebook.findItemIds({}), n);
    if (what === 'import' || !id) {
      await importZip(notebook, pick([backups.at(-1), pick(backups, Math.floor(n / 2))], n));
    } else {
      await (what === 'backUp' ? backUp() : WORK[what](notebook, id, n, { ratings, backUp }));
    }
  }

  // Later rounds carry what a device had only in its Recently deleted.
  for (let round = 0; round < 3; round++) {
    const latest = [];
    for (const device of DEVICES) {
      latest.push(await backUpOf(device));
    }
    for (const [n, device] of DEVICES.entries()) {
      for (const zip of [pick(latest, n + 1), pick(latest, n + 2)]) {
        await importZip(await on(device), zip);
      }
    }
  }

  const end = await seenIn(await on('c'));
  for (const device of ['a', 'b']) {
    expect(await seenIn(await on(device))).toEqual(end);
    expect(tables().looseFiles).toEqual([]);
  }
  for (const { id, ratings: kept } of end.items) {
    expect(kept).toEqual(
      [...ratings].flatMap(([reviewId, itemId]) => (itemId === id ? reviewId : [])).sort(),
    );
  }

  const notebook = await on('b');
  for (const zip of backups) {
    await importZip(notebook, zip);
  }
  expect(withoutLooks(await seenIn(notebook))).toEqual(withoutLooks(end));
}

test('they end the same, with every rating once, and no old backup changes that', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 40, maxLength: 50 }),
      fc.integer({ min: 1, max: 1e9 }),
      play,
    ),
    {
      seed: Number(process.env.SEED ?? 22),
      numRuns: Number(process.env.RUNS ?? 4),
      endOnFailure: true,
    },
  );
}, 900_000);
