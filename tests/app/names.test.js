/** The names that forms offer, and the lists that hold more than fits. */

import { act, fireEvent, screen } from '@testing-library/react-native';

import { List } from '../../src/components/layout/List';
import * as app from '../support/app';
import { add, reopen, tables } from '../support/notebook';

const chips = (pattern) =>
  screen.getAllByRole('checkbox', { name: pattern }).map(({ props }) => props.accessibilityLabel);

test('using a reason moves no chip', async () => {
  async function offeredAfter(reason) {
    await app.type('Q', { Reasons: reason });
    await app.openTab('Add');
    await app.tap('Type');
    const offered = chips(/slip|read|method|understood|Rushed|Arithmetic/);
    await app.tap('Back');
    return offered;
  }
  await app.launch();
  const [slip, misread, method] = ['Careless slip', 'Misread the question', 'Forgot the method'];
  expect(await offeredAfter(method)).toEqual([slip, misread, method, 'Not understood']);
  expect(await offeredAfter('Rushed')).toEqual([slip, misread, method, 'Rushed']);
  expect(await offeredAfter(misread)).toEqual([slip, misread, method, 'Rushed']);
  expect(await offeredAfter('Arithmetic')).toEqual(['Arithmetic', misread, method, 'Rushed']);
});

describe('with twenty tags', () => {
  beforeEach(async () => {
    const tags = Array.from({ length: 20 }, (_, n) => `tag ${n}`);
    await add(await reopen(), { questionText: 'Q', tags });
    await app.launch();
  });

  test('a form says that there are more, and shows them', async () => {
    await app.openTab('Add');
    await app.tap('Type');
    expect(chips(/^tag/)).toHaveLength(12);
    await app.tap('Show 8 more');
    expect(chips(/^tag/)).toHaveLength(20);
  });

  test('a filter’s list points to the rest until its end is reached', async () => {
    await app.openTab('All');
    await app.tap('Tag filter: any');

    const list = screen.UNSAFE_getAllByType(List).at(-1);
    act(() => {
      list.props.onLayout({ nativeEvent: { layout: { height: 400 } } });
      list.props.onContentSizeChange(390, 1000);
    });
    expect(screen.getByTestId('more')).toBeOnTheScreen();
    act(() => list.props.onScroll({ nativeEvent: { contentOffset: { y: 600 } } }));
    expect(screen.queryByTestId('more')).toBeNull();
  });
});

test('deleting an unused subject says that its learning content goes too', async () => {
  const notebook = await reopen();
  await notebook.saveName('subjects', { name: 'Art' });
  await notebook.saveName('learningContents', {
    name: 'Colour',
    subjectId: tables().subjects[0].id,
  });
  await app.launch();
  await app.tap('Settings');
  await app.tap('Subjects');
  await app.tap('Art, 0 items');
  await app.tap('Delete');
  expect(screen.getByText(/Its 1 learning content is deleted with it/)).toBeOnTheScreen();
});

test('a refusal of long text goes when the field is left', async () => {
  await app.launch();
  await app.openTab('All');
  await app.fill({ Search: 'x'.repeat(201) });
  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  fireEvent(app.field('Search'), 'blur');
  expect(screen.queryByRole('alert')).toBeNull();
});
