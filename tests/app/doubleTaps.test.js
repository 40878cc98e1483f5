/** Where the second touch lands is the platform's doing: see the browser's tests of this name. */

import { act, fireEvent, screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { worksheet } from '../support/pictures';

const shield = () => screen.queryByTestId('shield');
const pass = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));
const touch = (element) => fireEvent.press(element, { nativeEvent: { pageX: 100, pageY: 700 } });

beforeEach(app.launch);

test('the spot of a tap is covered for 300 ms and more, and for as long as a finger rests there', async () => {
  touch(screen.getByRole('tab', { name: 'Add' }));
  expect(shield()).toHaveStyle({ left: 72, top: 672, width: 56, height: 56 });
  pass(310);
  fireEvent(shield(), 'responderGrant');
  pass(1000);
  fireEvent(shield(), 'responderRelease');
  pass(100);
  expect(shield()).toBeNull();

  touch(app.button('Cancel'));
  expect(shield()).not.toBeNull();
  pass(400);
  expect(shield()).toBeNull();
  await app.settle();
});

test('Rotate can be tapped again at once', async () => {
  await app.openTab('Add');
  await app.pick('Camera', { bytes: worksheet() });
  touch(app.button('Rotate'));
  expect(shield()).toBeNull();
  await app.settle();
});
