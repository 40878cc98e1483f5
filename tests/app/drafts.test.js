import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as app from '../support/app';
import { leaveBehindCamera } from '../support/native/picker';
import { tables } from '../support/notebook';
import { phone } from '../support/phone';
import { AROUND_BOTH, OVER_ANSWER, plain, worksheet } from '../support/pictures';

beforeEach(app.launch);

test('a kill in the Editor, and one in the form, lose nothing', async () => {
  await app.openTab('Add');
  await app.pick('Camera', { bytes: worksheet() });
  await app.dragAcross(AROUND_BOTH);

  await app.launch();
  await app.tap('Resume');
  app.layOutCanvas();
  await app.tap('Mask');
  await app.dragAcross(OVER_ANSWER);
  await app.tap('Next');
  await app.fill({ Subject: 'Maths', Note: 'Half a thou', Tags: 'exa' });

  await app.launch();
  await app.tap('Resume');
  expect(app.field('Note')).toHaveDisplayValue('Half a thou');
  expect(app.field('Tags')).toHaveDisplayValue('exa');
  await app.save();
  await app.tap('Start review');
  expect(app.imagesOnScreen()).toMatchObject([{ width: 420, height: 400 }]);
  expect(app.visiblePixels('red')).toBe(0);

  await app.launch();
  expect(app.findsButton('Resume')).toBeNull();
});

test('Discard at the next start asks, then removes the draft and its photo', async () => {
  await app.photograph(worksheet());
  await app.launch();
  await app.tap('Discard');
  await app.tap('Cancel');
  expect(tables().draft).toHaveLength(1);

  await app.tap('Discard');
  await app.tap('Discard');
  expect(app.findsButton('Resume')).toBeNull();
  expect([tables().draft, phone.imageFiles]).toEqual([[], []]);
});

test('Back asks before discarding', async () => {
  await app.openTab('Add');
  await app.pick('Camera', { bytes: worksheet() });
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Back');
  expect(phone.imageFiles).toHaveLength(1);
  await app.tap('Discard');
  expect(screen.getByText('Nothing to review today')).toBeOnTheScreen();
  expect([tables().draft, phone.imageFiles]).toEqual([[], []]);
});

test('a form left untouched neither asks nor waits', async () => {
  await app.openTab('Add');
  await app.tap('Type');
  await app.tap('Back');
  expect(screen.getByText('Nothing to review today')).toBeOnTheScreen();
  expect(tables().draft).toEqual([]);
});

test('starting another item while a draft waits asks first', async () => {
  await app.photograph(worksheet());
  await app.launch();
  await app.openTab('Add');
  expect(app.findsButton('Camera')).toBeNull();
  await app.tap('Cancel');
  expect(tables().draft).toHaveLength(1);

  await app.openTab('Add');
  await app.tap('Discard');
  await app.tap('Discard');
  await app.tap('Type');
  expect(app.findsButton('Open question image 1')).toBeNull();
});

test.each(['a photo', 'text'])('on a full disk, saving %s fails, then succeeds', async (kind) => {
  if (kind === 'text') {
    await app.openTab('Add');
    await app.tap('Type');
  } else {
    await app.photograph(worksheet());
  }
  phone.isFull = true;
  await app.fill({ Subject: 'Maths', 'Question text': 'Typed while full' });
  expect(screen.getByText(/^Keep the app open/)).toBeOnTheScreen();
  await app.save();
  expect(screen.getByText(/^There is not enough storage/)).toBeOnTheScreen();
  expect(tables().items).toEqual([]);

  phone.isFull = false;
  await app.save();
  expect(app.rows()).toEqual(['Typed while full, Maths, Due today']);
});

if (Platform.OS === 'android') {
  test('a photo taken while the app was killed behind the camera begins a draft', async () => {
    leaveBehindCamera(plain('blue'));
    await app.launch();
    await app.tap('Resume');
    expect(app.imagesOnScreen()[0].at(0.5, 0.5)).toBe('blue');
    expect([...phone.disk.keys()].filter((path) => path.includes('Pictures'))).toEqual([]);
  });

  test('such a photo of an answer joins its draft as an answer', async () => {
    await app.photograph(worksheet());
    await app.tap('Add answer image');
    leaveBehindCamera(plain('red'));
    await app.launch();
    await app.tap('Resume');
    await app.tap('Next');
    expect(app.button('Open answer image 1')).toBeOnTheScreen();
  });
}
