/** Several questions from one photo. */

import { screen } from '@testing-library/react-native';

import { WHOLE } from '../../src/notebook/geometry/geometry';
import * as app from '../support/app';
import {
  draftIn,
  fillDraft,
  incoming,
  reopen,
  storedSides,
  strokeThrough,
  tables,
} from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, photoOfPage, pixelsOf, plain, worksheet } from '../support/pictures';

const CORNERS = [
  { x: 0.05, y: 0.02 },
  { x: 0.95, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 0.97 },
];
const SHARED = { subject: 'Maths', learningContent: 'Fractions', tags: ['mock', 'paper 2'] };
const band = (n) => ({ x: 0.1, y: 0.1 + n * 0.2, w: 0.8, h: 0.15 });

async function beginPage() {
  const notebook = await reopen();
  await notebook.startNew();
  await notebook.addImage(incoming(worksheet({ width: 150, height: 200 })), 'question', 'first');
  await notebook.replaceSide({
    ...draftIn(notebook).sides[0],
    ...{ corners: CORNERS, isCleaned: true, crop: band(0) },
    masks: [{ id: 'mask', ...OVER_ANSWER }],
    strokes: [strokeThrough([[0.5, 0.5]])],
  });
  await fillDraft(notebook, {
    ...SHARED,
    tags: ['mock'],
    newTag: 'paper 2',
    reasons: ['Slip'],
    note: 'Mine',
  });
  return notebook;
}

async function saveTwoAndNext() {
  const notebook = await beginPage();
  await notebook.saveAndNext();
  await notebook.replaceSide({ ...draftIn(notebook).sides[0], crop: band(1) });
  await notebook.saveAndNext();
  await phone.settle();
  return notebook;
}

async function resume() {
  await app.launch();
  await app.tap('Resume');
  app.layOutCanvas();
}

test('what a page shares carries over, the rest does not, and the photo is stored once', async () => {
  const notebook = await saveTwoAndNext();
  const { values, sides } = draftIn(notebook);
  expect(values).toMatchObject({ ...SHARED, newTag: '', reasons: [], note: '' });
  expect(sides).toMatchObject([
    { corners: CORNERS, isCleaned: true, crop: WHOLE, masks: [OVER_ANSWER], strokes: [] },
  ]);
  expect(storedSides().map(({ originalPath }) => originalPath)).toEqual(
    Array(2).fill(sides[0].originalPath),
  );
  expect(phone.imageFiles).toHaveLength(5);
});

test('a kill between questions resumes on the page, and Back then leaves without asking', async () => {
  await saveTwoAndNext();
  await resume();
  expect(screen.getAllByTestId('earlier crop')).toHaveLength(2);

  await app.tap('Back');
  expect([app.findsButton('Discard'), app.findsButton('Next'), tables().draft]).toEqual([
    null,
    null,
    [],
  ]);
  expect([tables().items.length, phone.imageFiles.length]).toEqual([2, 5]);
});

test('Back asks once the next question has been begun', async () => {
  await saveTwoAndNext();
  await resume();
  await app.dragAcross(band(2));
  await app.tap('Back');
  expect(screen.getByText('Discard this mistake?')).toBeOnTheScreen();
});

test('whenever Save and next is killed, there is either the old draft or the item and the new one', async () => {
  for (let writes = 0, hasStruck = true; hasStruck; writes++) {
    await phone.restart();
    phone.wipe();
    const notebook = await beginPage();
    await phone.settle();
    const mishap = phone.planMishap('kill', writes);
    notebook.saveAndNext().catch(() => {});
    await phone.settle();
    ({ hasStruck } = mishap);

    const { isUntouched = false, sides } = draftIn(await reopen());
    expect(tables().items).toHaveLength(Number(isUntouched));
    expect(phone.imageFiles).toHaveLength(isUntouched ? 3 : 1);
    expect(phone.imageFiles).toContain(sides[0].originalPath);
  }
});

test('an item offers its page again, which goes with the last question cut from it', async () => {
  const notebook = await saveTwoAndNext();
  await notebook.discard();
  const earlierIds = tables().items.map(({ id }) => id);
  await notebook.startOnPageOf(earlierIds[0]);
  const { itemId, values, earlierCuts, sides } = draftIn(notebook);
  expect(values).toMatchObject({ ...SHARED, note: '' });
  expect(earlierCuts).toMatchObject([0, 1].map((n) => ({ crop: band(n), corners: CORNERS })));
  expect(notebook.getDraftState().hasWork).toBe(false);

  await notebook.replaceSide({ ...sides[0], crop: band(2) });
  await notebook.deleteForGood(earlierIds);
  await notebook.save();
  await phone.settle();
  expect(phone.imageFiles).toHaveLength(3);
  await notebook.deleteForGood([itemId]);
  await phone.settle();
  expect(phone.imageFiles).toEqual([]);
});

describe('through the screens', () => {
  beforeEach(async () => {
    await app.launch();
    await app.photograph(worksheet(), { crop: band(0) });
    await app.fill({ Subject: 'Maths' });
  });

  test('From this page costs one drag, and stores the page once', async () => {
    await app.tap('Add question image');
    await app.pick('From this page');
    await app.dragAcross(band(2));
    await app.tap('Next');
    await app.save();
    const { sides, pages } = tables();
    expect([pages.length, phone.imageFiles.length]).toEqual([1, 5]);
    expect(sides.map(({ cropY }) => cropY)).toEqual([
      expect.closeTo(0.1, 2),
      expect.closeTo(0.5, 2),
    ]);
  });

  test('Back from an untouched From this page drops it without asking', async () => {
    await app.tap('Add answer image');
    await app.pick('From this page');
    await app.tap('Back');
    expect([app.findsButton('Open answer image 1'), phone.imageFiles.length]).toEqual([null, 1]);
    expect(app.button('Open question image 1')).toBeOnTheScreen();
  });

  test('after a question over two pages, Save and next opens the last, with the first in reach', async () => {
    const shown = () =>
      pixelsOf(phone.readUri(screen.getByRole('img', { name: 'Photo' }).props.source.uri));
    await app.tap('Add question image');
    await app.pick('Camera', { bytes: plain('blue') });
    await app.tap('Next');
    await app.tap('Save and next');
    app.layOutCanvas();
    await app.settle();
    expect(shown().at(0.5, 0.5)).toBe('blue');

    await app.choose('Page 1');
    app.layOutCanvas();
    await app.settle();
    expect([shown().at(0.5, 0.3), screen.getAllByTestId('earlier crop').length]).toEqual([
      'green',
      1,
    ]);
  });

  test('Discard leads to Today when the item that a page was opened from has been deleted', async () => {
    await app.save();
    await app.openTab('All');
    await app.tap(/^Photo question/);
    await app.pick('Another from this page');
    await app.dragAcross(band(2));
    await (await reopen()).deleteForGood([tables().items[0].id]);

    await resume();
    await app.tap('Back');
    await app.tap('Discard');
    expect(screen.getByText('Nothing to review today')).toBeOnTheScreen();
    expect(phone.imageFiles).toEqual([]);
  });
});

test('Next applies Straighten’s guess', async () => {
  await app.launch();
  await app.openTab('Add');
  await app.pick('Camera', { bytes: photoOfPage({ degrees: 6 }) });
  await app.tap('Straighten');
  await app.tap('Next');
  await app.save({ Subject: 'Maths' });
  expect(JSON.parse(storedSides()[0].corners)).toHaveLength(4);
});
