import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { List } from '../../src/components/layout/List';

const listOf = (names) => <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

function layoutListenerOf(element) {
  return element.props.onLayout ?? layoutListenerOf(element.parent);
}

test('a row may report its size after the list has lost it', async () => {
  await render(listOf(['First', 'Second', 'Third']));
  const report = layoutListenerOf(screen.getByText('Third'));
  await screen.rerender(listOf(['First']));

  await act(() => report({ nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 60 } } }));
  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Third')).toBeNull();
});
