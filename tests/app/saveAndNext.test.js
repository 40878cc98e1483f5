import { screen } from '@testing-library/react-native';

import * as app from '../support/app';
import { storedSides, tables } from '../support/notebook';
import { AROUND_BOTH, OVER_ANSWER, worksheet } from '../support/pictures';

const TOP = { x: 0.1, y: 0.05, w: 0.8, h: 0.12 };
const saysNothingIsHidden = () => screen.queryByText('Nothing is hidden yet') !== null;
const originals = () => new Set(storedSides().map((side) => side.originalPath)).size;

async function cropAndMask() {
  app.layOutCanvas();
  await app.dragAcross(AROUND_BOTH);
  await app.tap('Mask');
  await app.dragAcross(OVER_ANSWER);
  await app.tap('Next');
}

beforeEach(app.launch);

test('each further question takes three taps, and leaving after the last does not ask', async () => {
  await app.photograph(worksheet(), { crop: TOP });
  await app.fill({ Subject: 'Maths', Tags: 'mock', Note: 'First only' });
  await app.tap('Save and next');
  await cropAndMask();
  await app.tap('Save and next');
  await app.tap('Back');

  expect([app.rows().length, originals(), app.visiblePixels('red')]).toEqual([2, 1, 0]);
  expect(tables()).toMatchObject({
    draft: [],
    items: [{ note: 'First only' }, { note: '' }],
    itemTags: { length: 2 },
  });
});

test('Item detail offers another question from the same page, and an edit has no next', async () => {
  await app.photograph(worksheet(), { crop: TOP });
  await app.save({ Subject: 'Maths' });
  await app.openTab('All');
  await app.tap(/^Photo question/);
  await app.tap('Edit');
  expect(app.findsButton('Save and next')).toBeNull();
  await app.tap('Back');

  await app.tap('Another from this page');
  await cropAndMask();
  await app.save();
  expect([app.rows().length, originals()]).toEqual([2, 1]);
});

test('the form says when nothing is hidden, also with a mask outside the crop, and leads to the mask', async () => {
  await app.photograph(worksheet(), { masks: [TOP] });
  expect(saysNothingIsHidden()).toBe(false);
  await app.tap('Back');
  await app.tap('Crop');
  await app.dragAcross(AROUND_BOTH);
  await app.tap('Next');
  expect(saysNothingIsHidden()).toBe(true);

  await app.tap('Mask the answer');
  app.layOutCanvas();
  await app.dragAcross(OVER_ANSWER);
  await app.tap('Next');
  expect(saysNothingIsHidden()).toBe(false);
});

test('a typed question is told to type its answer', async () => {
  await app.openTab('Add');
  await app.tap('Type');
  expect([saysNothingIsHidden(), app.findsButton('Save and next')]).toEqual([false, null]);
  await app.fill({ 'Question text': 'Q' });
  expect(app.button('Type the answer')).toBeOnTheScreen();
  await app.fill({ 'Answer text': 'A' });
  expect(saysNothingIsHidden()).toBe(false);
});
