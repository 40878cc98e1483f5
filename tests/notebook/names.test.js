import {
  add,
  changeDatabase,
  draftIn,
  EVERYTHING,
  fillDraft,
  reopen,
  tables,
} from '../support/notebook';

const NO_CHANGE = { tags: [], newTag: '', removedTags: [], subject: '', learningContent: '' };
let notebook, a, b;

const named = async (kind, name) =>
  (await notebook.readNameList(kind)).find((each) => each.name === name);
const listed = async (kind) =>
  (await notebook.readNameList(kind)).map(({ subject, name, count }) =>
    [subject, name, count].filter((part) => part !== undefined).join(' '),
  );
const found = async (search) =>
  (await notebook.findItems({ search }, EVERYTHING)).map((row) => row.id);

beforeEach(async () => {
  notebook = await reopen();
  a = await add(notebook, {
    questionText: 'A',
    subject: 'Mahts',
    learningContent: 'sets',
    tags: ['x', 'y'],
    reasons: ['Slip'],
  });
  b = await add(notebook, {
    questionText: 'B',
    subject: 'Maths',
    learningContent: 'Sets',
    tags: ['y'],
  });
});

test('a name created in Settings outlives its items, until it is deleted there', async () => {
  await notebook.saveName('tags', { name: ' #Kept ' });
  await notebook.deleteItems([await add(notebook, { questionText: 'Q', tags: ['kept'] })]);
  expect(await listed('tags')).toEqual(['Kept 0', 'x 1', 'y 2']);
  await notebook.deleteName('tags', await named('tags', 'Kept'));
  expect(await listed('tags')).toEqual(['x 1', 'y 2']);
});

test.each([
  ['subjects', ' \u200B', 'name-required'],
  ['subjects', 'MATHS', 'name-exists'],
  ['reasons', 'x'.repeat(41), 'too-long'],
  ['tags', 'a, b', 'one-tag-only'],
])('among %s, %j is refused as %s', async (kind, name, code) => {
  await expect(notebook.saveName(kind, { name })).rejects.toMatchObject({ code });
});

test('a rename reaches the items, search and a waiting draft', async () => {
  await notebook.startNew();
  await fillDraft(notebook, { subject: 'mahts', tags: ['x'], note: 'N' });
  await notebook.saveName(
    'subjects',
    { name: 'Álgebra', colour: '#A88E12' },
    await named('subjects', 'Mahts'),
  );
  await notebook.saveName('tags', { name: 'X' }, await named('tags', 'x'));

  expect(await notebook.readItem(a)).toMatchObject({
    subject: 'Álgebra',
    colour: '#A88E12',
    tags: ['X', 'y'],
  });
  expect([await found('algebra'), await found('mahts')]).toEqual([[a], []]);
  expect(draftIn(await reopen()).values).toMatchObject({ subject: 'Álgebra', tags: ['X'] });
});

test('merging subjects moves the items, and joins or brings their learning content', async () => {
  await add(notebook, { questionText: 'C', subject: 'Mahts', learningContent: 'Limits' });
  await notebook.mergeNames(
    'subjects',
    await named('subjects', 'Mahts'),
    await named('subjects', 'Maths'),
  );
  expect(await listed('subjects')).toEqual(['Maths 3']);
  expect(await listed('learningContents')).toEqual(['Maths Limits 1', 'Maths Sets 2']);
});

test('merging tags leaves an item that had both with one', async () => {
  await notebook.mergeNames('tags', await named('tags', 'y'), await named('tags', 'x'));
  expect([await listed('tags'), (await notebook.readItem(a)).tags]).toEqual([['x 2'], ['x']]);
});

test('deleting takes a name off its items, but a subject in use stays', async () => {
  await notebook.deleteName('reasons', await named('reasons', 'Slip'));
  await notebook.deleteName('learningContents', await named('learningContents', 'sets'));
  expect(await notebook.readItem(a)).toMatchObject({ reasons: [], learningContent: '' });
  await expect(
    notebook.deleteName('subjects', await named('subjects', 'Maths')),
  ).rejects.toMatchObject({ code: 'subject-in-use' });
});

describe('retag', () => {
  test('adds and removes tags on the chosen items alone', async () => {
    const c = await add(notebook, { questionText: 'C', tags: ['y'] });
    await notebook.retag([a, b], { ...NO_CHANGE, tags: ['X'], newTag: '#new', removedTags: ['Y'] });
    const items = await Promise.all([a, b, c].map((id) => notebook.readItem(id)));
    expect(items.map((item) => item.tags)).toEqual([['x', 'new'], ['x', 'new'], ['y']]);
    expect([items[0].subject, await found('new')]).toEqual(['Mahts', [b, a]]);
  });

  test('takes learning content along to the new subject, and joins it to its namesake', async () => {
    await notebook.retag([a, b], { ...NO_CHANGE, subject: 'maths' });
    expect([await listed('subjects'), await listed('learningContents')]).toEqual([
      ['Maths 2'],
      ['Maths Sets 2'],
    ]);
    await notebook.retag([a, b], { ...NO_CHANGE, subject: 'Maths', learningContent: 'Venn' });
    expect(await listed('learningContents')).toEqual(['Maths Venn 2']);
  });

  test('counts only the items that it changed', async () => {
    const retag = (change) => notebook.retag([a, b], { ...NO_CHANGE, ...change });
    const before = tables();
    expect([await retag({}), await retag({ removedTags: ['none'] })]).toEqual([0, 0]);
    expect(tables()).toEqual(before);
    expect([await retag({ subject: 'Maths' }), await retag({ tags: ['z'] })]).toEqual([1, 2]);
    expect(await retag({ subject: 'Maths', tags: ['Z'] })).toBe(0);
  });

  test.each([
    ['while the edit waits', () => {}],
    ['just before a kill', (draft) => changeDatabase(`UPDATE draft SET json = '${draft}'`)],
  ])('%s is not taken back by its Save', async (_when, afterwards) => {
    await notebook.startEdit(a);
    await fillDraft(notebook, { note: 'Edited', tags: ['x', 'y', 'own'], reasons: [] });
    const [{ json }] = tables().draft;
    notebook = await reopen();
    await notebook.retag([a], { ...NO_CHANGE, subject: 'Art', tags: ['new'], removedTags: ['x'] });
    afterwards(json);
    notebook = await reopen();
    await notebook.save();
    expect(await notebook.readItem(a)).toMatchObject({
      note: 'Edited',
      subject: 'Art',
      learningContent: 'sets',
      tags: ['y', 'own', 'new'],
      reasons: [],
    });
  });

  test.each([
    ['too-many-tags', { tags: Array.from({ length: 49 }, (_, n) => `t${n}`) }],
    ['tag-too-long', { newTag: 'x'.repeat(31) }],
    ['subject-required', { learningContent: 'Venn' }],
  ])('that is refused as %s changes no item', async (code, change) => {
    const before = tables();
    await expect(notebook.retag([a, b], { ...NO_CHANGE, ...change })).rejects.toMatchObject({
      code,
    });
    expect(tables()).toEqual(before);
  });
});
