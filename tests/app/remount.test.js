import { act, fireEvent } from '@testing-library/react-native';

import * as app from '../support/app';
import { storedSides } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';

test('a new activity during Save opens no second notebook, and the item keeps its files', async () => {
  await app.launch();
  await app.photograph(worksheet());
  await app.fill({ Subject: 'Maths' });
  const statements = app.watchStatements();
  fireEvent.press(app.button('Save'));
  while (phone.imageFiles.length < 2) {
    await act(() => phone.call(() => {}));
  }
  await app.remount();

  const [{ editedPath, thumbnailPath }] = storedSides();
  expect(phone.imageFiles).toEqual(expect.arrayContaining([editedPath, thumbnailPath]));
  expect(statements).not.toContain('PRAGMA user_version');
  expect([app.rows().length, app.findsButton('Resume')]).toEqual([1, null]);
});
