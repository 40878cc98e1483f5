/** A failure, and separately a kill, at every database and file write of each operation. */

import { backUp, importZip } from '../support/archives';
import {
  add,
  draftIn,
  edit,
  EVERYTHING,
  fillDraft,
  incoming,
  reopen,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, pixelsOf, plain, worksheet } from '../support/pictures';

const photo = () => ({ bytes: worksheet({ width: 60, height: 80 }), masks: [OVER_ANSWER] });

/** Each prepares a notebook that holds the item `id`, and gives the operation to disturb. */
const OPERATIONS = {
  async 'add an image'(notebook) {
    await notebook.startNew();
    await fillDraft(notebook, { images: [photo()] });
    return (opened) => opened.addImage(incoming(plain('blue')), 'answer');
  },
  async save(notebook) {
    await notebook.startNew();
    const images = [photo(), { bytes: plain('blue'), kind: 'answer' }];
    await fillDraft(notebook, { images, subject: 'Physics', tags: ['new'], reasons: ['Slip'] });
    return (opened) => opened.save();
  },
  async 'save and next, erased'(notebook) {
    await notebook.startNew();
    const brushStrokes = [{ id: 'wipe', mode: 'wipe', points: [0.3, 0.55, 0.7, 0.55], width: 12 }];
    await fillDraft(notebook, { images: [{ ...photo(), brushStrokes }], subject: 'Physics' });
    return (opened) => opened.saveAndNext();
  },
  async edit(notebook, id) {
    await notebook.startEdit(id);
    const [question, answer] = draftIn(notebook).sides;
    await notebook.replaceSide({ ...question, turns: 1 });
    await notebook.removeSide(answer.id);
    await fillDraft(notebook, { images: [photo()], subject: 'Physics', tags: [] });
    return (opened) => opened.save();
  },
  async discard(notebook, id) {
    await notebook.startEdit(id);
    await fillDraft(notebook, { images: [photo()] });
    return (opened) => opened.discard();
  },
  rate: async (_notebook, id) => (opened) => opened.rate(id, 4),
  async undo(notebook, id) {
    const rating = await notebook.rate(id, 5);
    return (opened) => opened.undoRescheduling(rating);
  },
  async delete(notebook, id) {
    await notebook.startNew();
    await fillDraft(notebook, { images: [photo()] });
    return (opened) => opened.deleteItems([id]);
  },
  'delete for good': async (_notebook, id) => (opened) => opened.deleteForGood([id]),
  async restore(notebook, id) {
    await notebook.deleteItems([id]);
    return (opened) => opened.restoreItems([id]);
  },
  async 'delete now'(notebook, id) {
    await notebook.deleteItems([id]);
    return (opened) => opened.deleteNow([id]);
  },
  retag: async (_notebook, id) => (opened) =>
    opened.retag([id], {
      tags: ['a'],
      newTag: '',
      removedTags: ['old'],
      subject: 'Art',
      learningContent: 'B',
    }),
  async merge(notebook) {
    await add(notebook, { questionText: 'Q', subject: 'Mahts', learningContent: 'old' });
    const [from, into] = await notebook.readNameList('subjects');
    return (opened) => opened.mergeNames('subjects', from, into);
  },
  'clear all': async () => (opened) => opened.clearAll(),
  async import(notebook) {
    const gone = await add(notebook, { images: [photo(), photo()], subject: 'Art', tags: ['new'] });
    await notebook.rate(gone, 4);
    const zip = await backUp(notebook);
    await notebook.deleteForGood([gone]);
    return (opened) => importZip(opened, zip, { bringsBack: true });
  },
  async 'an import that merges'(notebook, id) {
    const [bystander] = (await notebook.findItemIds({})).filter((each) => each !== id);
    await phone.settle();
    const disk = new Map(phone.disk);
    await notebook.rate(id, 5);
    await edit(notebook, id, { images: [photo()], note: 'Elsewhere' });
    await notebook.deleteItems([bystander]);
    const zip = await backUp(notebook);
    await phone.restart();
    phone.disk = disk;
    return (opened) => importZip(opened, zip);
  },
};

/** All that the learner can see, with each file read for its size and without the random ids. */
async function stateOf(notebook) {
  const rows = await notebook.findItems({}, EVERYTHING);
  const state = {
    items: await Promise.all(rows.map(({ id }) => notebook.readItem(id))),
    history: await notebook.readHistory(EVERYTHING),
    names: await notebook.readNames(),
    draft: draftIn(notebook),
    deleted: tables().deletedItems.map(({ record }) => JSON.parse(record).sides),
  };

  const named = new Set();
  const json = JSON.stringify(state, (key, value) => {
    if (/[pP]ath$/.test(key) && value) {
      named.add(value);
      return [pixelsOf(phone.read(value)).width, phone.read(value).length];
    }
    return key === 'id' || key.endsWith('Id') ? undefined : value;
  });
  expect(phone.imageFiles).toEqual([...named].sort());
  return JSON.parse(json);
}

describe.each(['fail', 'kill'])('%s', (kind) => {
  test.each(Object.keys(OPERATIONS))('at each write of %s leaves before or after', async (name) => {
    const setUp = await reopen();
    await add(setUp, { images: [photo()], questionText: 'A bystander' });
    const images = [photo(), { bytes: plain('yellow'), kind: 'answer' }];
    const id = await add(setUp, { images, learningContent: 'Old', tags: ['old'] });
    await setUp.rate(id, 3);
    const operate = await OPERATIONS[name](setUp, id);
    const before = await stateOf(await reopen());
    const disk = new Map(phone.disk);

    await operate(await reopen());
    const after = await stateOf(await reopen());
    expect(after).not.toEqual(before);

    let write = 0;
    for (; ; write++) {
      phone.disk = new Map(disk);
      const notebook = await reopen();
      const mishap = phone.planMishap(kind, write);
      let allowed = [before, after];
      operate(notebook).then(
        // A draft change that cannot be stored is kept in memory, with a warning.
        () => (allowed = notebook.getDraftState().writeError ? [before] : [after]),
        () => (allowed = [before]),
      );
      await phone.settle();
      if (!mishap.hasStruck) {
        break;
      }
      expect(allowed).toContainEqual(await stateOf(await reopen()));
    }
    expect(write).toBeGreaterThanOrEqual(3);
  });
});

test('a failed draft write keeps the files of the stored draft, which a kill would bring back', async () => {
  const notebook = await reopen();
  await notebook.startNew();
  await fillDraft(notebook, { images: [photo()], note: 'N' });
  await phone.settle();

  phone.planMishap('fail', 0);
  await notebook.removeSide(draftIn(notebook).sides[0].id);
  await phone.settle();

  const [side] = draftIn(await reopen()).sides;
  expect(phone.imageFiles).toEqual([side.originalPath]);
});

test('a change that changes nothing is written only after a failed write', async () => {
  const notebook = await reopen();
  await notebook.startNew();
  await notebook.addText('Kept', 'question');
  const mishap = phone.planMishap('fail', 0);
  await notebook.setValues({ ...draftIn(notebook).values });
  await notebook.openSide(null);
  expect(mishap.hasStruck).toBe(false);

  await notebook.addText('Late', 'answer');
  expect(mishap.hasStruck).toBe(true);
  await notebook.openSide(null);
  expect(draftIn(await reopen()).values.answerText).toBe('Late');
});

test('a keystroke during Save cannot bring the draft back', async () => {
  const notebook = await reopen();
  await notebook.startNew();
  await fillDraft(notebook, { subject: 'Maths', questionText: 'Q' });
  const saving = Promise.all([notebook.save(), notebook.save()]);
  for (let key = 0; key < 30; key++) {
    notebook.addText('x', 'answer');
    await phone.call(() => {});
  }
  await saving;
  await phone.settle();
  expect(tables()).toMatchObject({ draft: [], items: [{ questionText: 'Q' }] });
});
