import { add, changeDatabase, edit, reopen, tables } from '../support/notebook';

let notebook;
beforeEach(async () => {
  notebook = await reopen();
});

async function offered() {
  const kinds = Object.entries(await notebook.readNames());
  return Object.fromEntries(kinds.map(([kind, names]) => [kind, names.map(({ name }) => name)]));
}

test('a new notebook holds no rows', () => {
  expect(Object.values(tables()).flat()).toEqual([]);
});

test('names that differ in case, spacing or form are one name', async () => {
  const first = { learningContent: 'Café maths', reasons: ['Too fast'], tags: ['Exam'] };
  await add(notebook, { questionText: 'A', subject: 'Maths', ...first });
  await add(notebook, {
    questionText: 'B',
    subject: '\u200E ma\u00ADths\u2060\u00A0',
    learningContent: 'CAFE\u0301  MATHS',
    reasons: ['too fast', 'TOO FAST '],
    newTag: 'ｅｘａｍ, ,exam\u200B',
  });

  expect(await offered()).toEqual({
    subjects: ['Maths'],
    learningContents: ['Café maths'],
    reasons: ['Too fast'],
    tags: ['Exam'],
  });
});

test('a reason may hold a comma, and tags split at one', async () => {
  const typed = { newReason: 'Rushed, no check', newTag: 'b, a，c' };
  const item = await notebook.readItem(await add(notebook, { questionText: 'Q', ...typed }));
  expect(item).toMatchObject({ reasons: ['Rushed, no check'], tags: ['b', 'a', 'c'] });
});

test.each([
  ['a; b；c、d', ['a', 'b', 'c', 'd']],
  ['#exam #term 2', ['exam', 'term 2']],
  ['#a#b, ＃c, d #e', ['a', 'b', 'c', 'd', 'e']],
  ['C#, F# minor, paper #2, #', ['C#', 'F# minor', 'paper #2']],
])('tags typed as %j are %j', async (newTag, tags) => {
  const item = await notebook.readItem(await add(notebook, { questionText: 'Q', newTag }));
  expect(item.tags).toEqual(tags);
});

test('a name that is kept outlives its items, and keeps its subject', async () => {
  const id = await add(notebook, { questionText: 'Q', learningContent: 'Kept', tags: ['gone'] });
  changeDatabase('UPDATE learningContents SET isKept = 1');
  notebook = await reopen();
  await notebook.deleteItems([id]);
  expect(await offered()).toMatchObject({
    subjects: ['Maths'],
    learningContents: ['Kept'],
    tags: [],
  });
});

test('learning content belongs to its subject', async () => {
  await add(notebook, { questionText: 'A', subject: 'Maths', learningContent: 'Vectors' });
  await add(notebook, { questionText: 'B', subject: 'Physics', learningContent: 'Vectors' });
  const { learningContents } = await notebook.readNames();
  expect(learningContents.map((each) => each.subjectKey).sort()).toEqual(['maths', 'physics']);
});

test('a name goes when its last item stops using it, and an item that has it can respell it', async () => {
  const typos = { subject: 'Mahts', learningContent: 'x', reasons: ['y'], tags: ['z', 'kept'] };
  const id = await add(notebook, { questionText: 'A', ...typos });
  const other = await add(notebook, { questionText: 'B', subject: 'maths', tags: ['kept'] });

  await edit(notebook, other, { subject: 'Maths' });
  await edit(notebook, id, { subject: 'MATHS', learningContent: '', reasons: [], tags: [] });
  const none = { subjects: [], learningContents: [], reasons: [], tags: [] };
  expect(await offered()).toEqual({ ...none, subjects: ['Maths'], tags: ['kept'] });

  await notebook.deleteItems([id, other]);
  expect(await offered()).toEqual(none);
});

test('lengths count characters, so any emoji is one', async () => {
  const subject = '👩‍👩‍👧‍👦'.repeat(20) + '🇯🇵'.repeat(20);
  const id = await add(notebook, { questionText: '😀'.repeat(20_000), subject });
  expect((await notebook.readItem(id)).subject).toBe(subject);
});

test.each([
  [{ subject: ' \u200B ' }, 'subject-required'],
  [{ subject: '\u2060\u200D\u3164' }, 'subject-required'],
  [{ questionText: ' \n' }, 'question-required'],
  [{ questionText: '\u200B\u00AD \u200F\u2800' }, 'question-required'],
  [{ subject: 'x'.repeat(41) }, 'too-long', 40],
  [{ learningContent: 'x'.repeat(61) }, 'too-long', 60],
  [{ newReason: 'x'.repeat(41) }, 'reason-too-long', 40],
  [{ newTag: 'x'.repeat(31) }, 'tag-too-long', 30],
  [{ tags: Array.from({ length: 51 }, (_, n) => `${n}`) }, 'too-many-tags', 50],
  [{ note: 'x'.repeat(20_001) }, 'too-long', 20_000],
])('bad field %# is refused and the draft stays', async (values, code, limit = undefined) => {
  await expect(add(notebook, { questionText: 'Q', ...values })).rejects.toMatchObject({
    code,
    details: { limit },
  });
  expect(tables()).toMatchObject({ items: [], draft: [{ id: 1 }] });
});
