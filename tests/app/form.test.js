import { fireEvent, screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { add, reopen, tables } from '../support/notebook';
import { worksheet } from '../support/pictures';

const offers = (name) => screen.queryByRole('checkbox', { name }) !== null;

beforeEach(async () => {
  const notebook = await reopen();
  await add(notebook, { questionText: 'A', subject: 'biology', learningContent: 'Cells' });
  await add(notebook, { questionText: 'B', subject: 'biology', tags: ['exam'] });
  await add(notebook, { questionText: 'C', learningContent: 'Fractions', tags: ['exam'] });
  await app.launch();
});

describe('learning content', () => {
  beforeEach(async () => {
    await app.openTab('Add');
    await app.tap('Type');
  });

  test('is offered for its own subject alone', async () => {
    expect([offers('Fractions'), offers('Cells')]).toEqual([true, false]);
    await app.toggle('biology');
    expect([offers('Fractions'), offers('Cells')]).toEqual([false, true]);
  });

  test('stays behind with its subject, and returns with it', async () => {
    await app.toggle('Fractions');
    await app.fill({ Subject: 'Math' });
    await app.fill({ Subject: 'Maths' });
    expect(screen.getByRole('checkbox', { name: 'Fractions' })).toBeChecked();
    await app.fill({ Subject: 'English' });
    await app.save({ 'Question text': 'D' });
    expect(app.rows()).toContain('D, English, Due today');
  });

  test('that was just typed comes along', async () => {
    await app.fill({ 'Learning content': 'Tenses' });
    await app.toggle('English');
    expect(app.field('Learning content')).toHaveDisplayValue('Tenses');
  });
});

test('the chosen subject shows once: as a chip, or on the line while it is typed', async () => {
  await app.photograph(worksheet());
  expect(screen.getByRole('checkbox', { name: 'Maths' })).toBeChecked();
  expect(app.field('Subject')).toHaveDisplayValue('');

  await app.fill({ Subject: 'Latin' });
  expect([offers('Latin'), offers('Maths')]).toEqual([false, false]);
  fireEvent(app.field('Subject'), 'submitEditing');
  expect(screen.getByRole('checkbox', { name: 'Latin' })).toBeChecked();
  expect(app.field('Subject')).toHaveDisplayValue('');
});

test('tags are still suggested after a comma, and picking one keeps those before it', async () => {
  await app.photograph(worksheet());
  await app.fill({ Tags: 'mock, zz' });
  expect(offers('exam')).toBe(false);
  await app.fill({ Tags: 'mock, ' });
  expect(offers('exam')).toBe(true);
  await app.fill({ Tags: 'mock, ex' });
  await app.toggle('exam');
  await app.save();
  expect(tables().tags.map(({ name }) => name)).toEqual(['exam', 'mock']);
});

test('correcting the capitals of a name in Edit renames it for every item', async () => {
  await app.openTab('All');
  await app.tap(/^B,/);
  await app.tap('Edit');
  await app.save({ Subject: 'Biology', Tags: 'EXAM' });
  await app.tap('Back');
  expect(app.rows().map((row) => row.split(', ')[1])).toEqual([
    'Maths · Fractions',
    'Biology',
    'Biology · Cells',
  ]);
  expect(tables().tags).toMatchObject([{ name: 'EXAM' }]);
});

test('from the tap on Save, the form takes no text, no Back and no new image', async () => {
  await app.photograph(worksheet());
  await app.fill({ Note: 'Before' });
  const note = app.field('Note');
  fireEvent.press(app.button('Save'));

  expect(note).toHaveProp('readOnly', true);
  expect(app.findsButton('Add answer image')).toBeNull();
  fireEvent.changeText(note, 'Before, and after');
  expect(note.props.value).toBe('Before');
  fireEvent.press(app.button('Back'));
  expect([app.findsButton('Discard'), app.findsButton('Next')]).toEqual([null, null]);

  await app.settle();
  expect(app.button('Start review')).toBeOnTheScreen();
  expect(tables()).toMatchObject({ draft: [], items: { 3: { note: 'Before' } } });
});

test('a Save does not run the search that All holds, which catches up on return', async () => {
  await app.openTab('All');
  await app.fill({ Search: 'zebra' });
  await app.openTab('Today');
  const statements = app.watchStatements();
  await app.type('A zebra');
  expect(statements.filter((statement) => statement.includes('instr('))).toEqual([]);
  await app.openTab('All');
  expect(app.rows()).toHaveLength(1);
});
