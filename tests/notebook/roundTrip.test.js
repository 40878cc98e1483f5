/** Whatever a notebook holds must come back from its backup. Add to `fill` what a release adds. */

import fc from 'fast-check';

import { backUp, everything, importZip, outgoingFiles } from '../support/archives';
import { add, draftIn, reopen, setNow, strokeThrough, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';
import { exportPaper } from '../support/printing';

const text = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 12 }),
  fc.constantFrom('', '"\\\n<&>', '函数'),
);
const names = (...all) => fc.shuffledSubarray(all);
const part = fc.double({ min: 0.05, max: 0.45, noNaN: true });
const rect = fc.record({ x: part, y: part, w: part, h: part });

const inset = fc.double({ min: -0.1, max: 0.1, noNaN: true }).map((n) => n + 0.001);
const corners = inset.map((n) => [
  { x: n, y: 0.1 },
  { x: 0.9, y: n },
  { x: 1, y: 1 },
  { x: 0.05, y: 0.95 },
]);
const stroke = fc
  .tuple(
    fc.array(fc.tuple(part, part), { minLength: 1, maxLength: 4 }),
    fc.record({ width: part, isHighlighter: fc.boolean(), isHidden: fc.boolean() }),
  )
  .map((parts) => strokeThrough(...parts));

const image = fc.record({
  width: fc.integer({ min: 30, max: 90 }),
  kind: fc.constantFrom('question', 'answer'),
  corners: fc.option(corners, { freq: 2 }),
  isCleaned: fc.boolean(),
  strokes: fc.array(stroke, { maxLength: 2 }),
  brushStrokes: fc.subarray([{ id: 'wipe', mode: 'wipe', points: [0.3, 0.3, 0.6, 0.5], width: 9 }]),
  erasedAreas: fc.array(rect, { maxLength: 2 }),
  crop: rect,
  turns: fc.nat(3),
  masks: fc.array(rect, { maxLength: 2 }),
});

const item = fc.record({
  subject: fc.constantFrom('Maths', '数学', 'Art'),
  learningContent: fc.constantFrom('', 'Unit 1', 'Unit 2'),
  reasons: names('Rushed, no check', 'Slip'),
  tags: names('exam', 'C#', 'term 2'),
  answerText: text,
  note: text,
  images: fc.array(image, { maxLength: 2 }),
  ratings: fc.array(fc.integer({ min: 1, max: 4 }), { maxLength: 3 }),
  fate: fc.constantFrom('stays', 'stays', 'completed', 'deleted'),
});

async function fill(notebook, items) {
  let hour = 0;
  const later = () => setNow(Date.UTC(2027, 0, 5, (hour += 7)));
  await notebook.saveName('subjects', { name: 'Unused', colour: '#B45BCF' });
  const [{ id: subjectId }] = await notebook.readNameList('subjects');
  await notebook.saveName('learningContents', { name: 'Unit 1', subjectId });
  await notebook.saveName('tags', { name: 'kept' });
  await notebook.changeSettings({ reminderOn: true, reminderTime: '07:30', language: 'zh' });

  for (const { ratings, fate, images, ...values } of items) {
    later();
    const photos = images.map(({ width, ...side }) => ({
      ...side,
      bytes: worksheet({ width, height: 60 }),
    }));
    const id = await add(notebook, { ...values, questionText: 'Q', images: photos });
    for (const stars of ratings) {
      later();
      await notebook.rate(id, stars);
    }
    await {
      completed: () => notebook.markCompleted(id),
      deleted: () => notebook.deleteForGood([id]),
    }[fate]?.();
  }

  // Two items on one original, and something in every table.
  const images = [
    {
      bytes: worksheet({ width: 40, height: 40 }),
      masks: [{ x: 0, y: 0, w: 0.5, h: 0.5 }],
      strokes: [strokeThrough([[0.7, 0.7]])],
    },
  ];
  const first = await add(notebook, { images, reasons: ['Slip'], tags: ['exam'] });
  await notebook.rate(first, 5);
  const [{ originalPath }] = (await notebook.readItem(first)).sides;
  await notebook.startEdit(await add(notebook, { images }));
  await notebook.replaceSide({ ...draftIn(notebook).sides[0], originalPath, turns: 1 });
  await notebook.save();

  const ids = await notebook.findItemIds({});
  const choices = { title: '"<&>  函数', withAnswers: true, workingSpace: 'plenty', format: 'odt' };
  const { paperId } = await exportPaper(notebook, ids, choices);
  await notebook.markQuestion(paperId, ids[0], 3);
  await exportPaper(notebook, [await add(notebook, { questionText: 'Gone' }), first]);
  await notebook.deleteForGood(await notebook.findItemIds({ search: 'Gone' }));
  await notebook.undoRescheduling(await notebook.markCompleted(first));
  await notebook.resetSchedule(first);
  await notebook.saveName(
    'reasons',
    { name: 'Careless' },
    (await notebook.readNameList('reasons')).at(-1),
  );
}

test('back up, clear and import give every table and file back, in another zone too', async () => {
  const play = async (items) => {
    await phone.restart();
    phone.wipe();
    global.setTimeZone('Asia/Shanghai');
    let notebook = await reopen();
    await fill(notebook, items);
    const zip = await backUp(notebook);
    await phone.settle();
    const before = everything();
    const empty = Object.keys(before).filter((table) => before[table].length === 0);
    expect(empty.sort()).toEqual([
      'backedUpFiles',
      'deletedFiles',
      'deletedItems',
      'draft',
      'looseFiles',
      'patches',
    ]);

    await notebook.clearAll();
    await phone.settle();
    const { settings, ...rest } = tables({ withSpares: true });
    expect([Object.values(rest).flat(), settings.length, phone.imageFiles]).toEqual([[], 1, []]);

    global.setTimeZone('America/Los_Angeles');
    setNow('2027-06-01T10:00');
    notebook = await reopen();
    expect(await importZip(notebook, zip)).toEqual({
      added: before.items.length,
      alreadyHere: 0,
      papers: 2,
    });
    expect(everything()).toEqual(before);

    expect(await importZip(notebook, zip)).toEqual({ added: 0, alreadyHere: before.items.length });
    expect([everything(), outgoingFiles()]).toEqual([before, []]);
  };
  await fc.assert(fc.asyncProperty(fc.array(item, { minLength: 2, maxLength: 6 }), play), {
    seed: 8,
    numRuns: 8,
  });
});
