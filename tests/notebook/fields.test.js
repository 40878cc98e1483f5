import { add, edit, reopen, tables } from '../support/notebook';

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
    subject: ' maths\u00A0',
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

test('learning content belongs to its subject', async () => {
  await add(notebook, { questionText: 'A', subject: 'Maths', learningContent: 'Vectors' });
  await add(notebook, { questionText: 'B', subject: 'Physics', learningContent: 'Vectors' });
  const { learningContents } = await notebook.readNames();
  expect(learningContents.map((each) => each.subjectKey).sort()).toEqual(['maths', 'physics']);
});

test('a name goes when its last item stops using it, and its only user can respell it', async () => {
  const typos = { subject: 'Mahts', learningContent: 'x', reasons: ['y'], tags: ['z', 'kept'] };
  const id = await add(notebook, { questionText: 'A', ...typos });
  const other = await add(notebook, { questionText: 'B', subject: 'maths', tags: ['kept'] });

  await edit(notebook, other, { subject: 'Maths' });
  await edit(notebook, id, { subject: 'MATHS', learningContent: '', reasons: [], tags: [] });
  const none = { subjects: [], learningContents: [], reasons: [], tags: [] };
  expect(await offered()).toEqual({ ...none, subjects: ['Maths'], tags: ['kept'] });

  await notebook.deleteItem(id);
  await notebook.deleteItem(other);
  expect(await offered()).toEqual(none);
});

test('lengths count characters, so any emoji is one', async () => {
  const subject = '👩‍👩‍👧‍👦'.repeat(20) + '🇯🇵'.repeat(20);
  const id = await add(notebook, { questionText: '😀'.repeat(20_000), subject });
  expect((await notebook.readItem(id)).subject).toBe(subject);
});

test.each([
  [{ subject: ' \u200B ' }, 'Choose a subject or type a new one.'],
  [{ questionText: ' \n' }, 'Type the question or add a photo of it.'],
  [{ subject: 'x'.repeat(41) }, 'The limit is 40 characters.'],
  [{ learningContent: 'x'.repeat(61) }, 'The limit is 60 characters.'],
  [{ newReason: 'x'.repeat(41) }, 'A reason can have up to 40 characters.'],
  [{ newTag: 'x'.repeat(31) }, 'A tag can have up to 30 characters.'],
  [{ tags: Array.from({ length: 51 }, (_, n) => `${n}`) }, 'An item can have up to 50 tags.'],
  [{ note: 'x'.repeat(20_001) }, 'The limit is 20,000 characters.'],
])('bad field %# is refused and the draft stays', async (values, message) => {
  await expect(add(notebook, { questionText: 'Q', ...values })).rejects.toThrow(message);
  expect(tables()).toMatchObject({ items: [], draft: [{ id: 1 }] });
});
