/** Format 1 notebooks that hold what later formats treat differently. */

import {
  changeDatabase,
  draftIn,
  EVERYTHING,
  plantFixture,
  reopen,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import { pixelsOf, worksheet } from '../support/pictures';

const GERMAN = `(SELECT seq FROM items WHERE answerText = 'Exercise')`;

beforeEach(() => {
  plantFixture('format-1');
});

async function itemsFound(notebook, search) {
  const rows = await notebook.findItems({ search }, EVERYTHING);
  return Promise.all(rows.map(({ id }) => notebook.readItem(id)));
}

test('names that differed only invisibly become one, with their learning content', async () => {
  changeDatabase(`
    INSERT INTO subjects VALUES ('twin', 'Ma\u00ADths', 'ma\u00ADths', '#000000', 9e12);
    INSERT INTO learningContents VALUES ('c', 'twin', 'Quadratics\u200E', 'quadratics\u200E', 9e12);
    INSERT INTO reasons VALUES ('blank', '\u2060', '\u2060', 9e12);
    INSERT INTO itemReasons VALUES (${GERMAN}, 'blank', 0);
    UPDATE items SET subjectId = 'twin', learningContentId = 'c' WHERE seq = ${GERMAN};
    DELETE FROM subjects WHERE name = 'German'`);

  const both = { subject: 'Maths', learningContent: 'Quadratics', colour: '#3D7BE0' };
  expect(await itemsFound(await reopen(), 'maths')).toMatchObject([{ ...both, reasons: [] }, both]);
  expect(tables()).toMatchObject({ subjects: { length: 1 }, learningContents: { length: 1 } });
});

test('tags that were typed as a list come apart, in their order', async () => {
  changeDatabase(`
    INSERT INTO tags VALUES ('a', '#mock #Exam; C#', 'a', 9e12), ('b', 'last', 'last', 9e12);
    INSERT INTO itemTags VALUES (${GERMAN}, 'a', 1), (${GERMAN}, 'b', 2)`);
  const notebook = await reopen();
  expect(await itemsFound(notebook, 'mock')).toMatchObject([
    { tags: ['exam', 'mock', 'C#', 'last'] },
  ]);
  expect((await notebook.readNames()).tags).toHaveLength(5);
});

test('ratings from before there were totals are counted', async () => {
  const { subjects } = await (await reopen()).readStats({}, '2027-01-05');
  const counted = subjects.reduce((sum, { ratings }) => sum + ratings, 0);
  expect([counted > 0, counted]).toEqual([true, tables().reviews.length]);
});

test('stored text is found by the new rules, and is itself unchanged', async () => {
  const note = 'photo\u00ADsynthesis 3–5';
  changeDatabase(`UPDATE items SET note = '${note}' WHERE seq = ${GERMAN}`);
  expect(await itemsFound(await reopen(), 'photosynthesis 3-5')).toMatchObject([{ note }]);
});

test.each([
  ['a new item in its first Editor', '0', 'first'],
  ['an edit', '1', 'reopened'],
])('the draft of %s knows its way back', async (_name, isEdit, openedAs) => {
  changeDatabase(`UPDATE draft SET json = json_set(json,
    '$.openSideId', json ->> '$.sides[0].id', '$.isEdit', json(iif(${isEdit}, 'true', 'false')))`);
  const draft = draftIn(await reopen());
  const firstSideId = openedAs === 'first' ? draft.sides[0].id : null;
  expect(draft).toMatchObject({ openedAs, firstSideId, values: { note: 'Half typed' } });
});

test.each([
  ['is made larger', true, 400],
  ['stays if its original is lost', false, 240],
])('a small thumbnail %s', async (_outcome, hasOriginal, height) => {
  changeDatabase('UPDATE sides SET cropX = 0, cropY = 0, cropW = 1, cropH = 1, turns = 0');
  const { thumbnailPath, originalPath } = tables().sides.find(({ width }) => width === 300);
  phone.write(thumbnailPath, worksheet({ width: 180, height: 240 }));
  if (!hasOriginal) {
    phone.write(originalPath, null);
  }
  const { uri } = await (await reopen()).openImage(thumbnailPath);
  expect(pixelsOf(phone.readUri(uri)).height).toBe(height);
});

test('an edit that waited through the upgrade takes back no later Retag', async () => {
  changeDatabase(`UPDATE draft SET json = json_set(json, '$.isEdit', json('true'),
    '$.itemId', (SELECT id FROM items WHERE seq = ${GERMAN}), '$.values.tags', json_array('exam', 'lab'), '$.values.newTag', '')`);
  const notebook = await reopen();
  const { itemId } = draftIn(notebook);
  const retagging = {
    tags: ['new'],
    newTag: '',
    removedTags: [],
    subject: '',
    learningContent: '',
  };
  await notebook.retag([itemId], retagging);
  await notebook.save();
  expect(await notebook.readItem(itemId)).toMatchObject({
    tags: ['exam', 'lab', 'new'],
    note: 'Half typed',
  });
});

test('the next question on a page still shows the earlier crops', async () => {
  const crop = { x: 0, y: 0, w: 1, h: 0.25 };
  changeDatabase(
    `UPDATE draft SET json = json_set(json, '$.earlierCrops', json('${JSON.stringify([{ crop, corners: null }])}'))`,
  );
  const { earlierCuts, sides } = draftIn(await reopen());
  expect(earlierCuts).toMatchObject([{ crop, originalPath: sides[0].originalPath }]);
});

test.each(['fail', 'kill'])('a %s at any write of the upgrade loses nothing', async (kind) => {
  const disk = new Map(phone.disk);
  await reopen();
  const upgraded = tables();

  let write = 0;
  for (let hasStruck = true; hasStruck; write++) {
    await phone.restart();
    phone.disk = new Map(disk);
    const mishap = phone.planMishap(kind, write);
    reopen({ restarts: false }).catch(() => {});
    await phone.settle();
    hasStruck = mishap.hasStruck;
    await reopen();
    expect(tables()).toEqual(upgraded);
  }
  expect(write).toBeGreaterThan(20);
});
