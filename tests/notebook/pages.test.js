/** Pages, the questions that are cut from them, and their masks. */

import { straightenSide } from '../../src/notebook/pages/straightening';
import { backUp, importZip, manifestOf, share } from '../support/archives';
import { add, changeDatabase, draftIn, fillDraft, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { AROUND_BOTH, OVER_ANSWER, pixelsOf, plain, worksheet } from '../support/pictures';
import { readPdf } from '../support/printed';
import { exportPdf } from '../support/printing';
import { multiplyItems } from '../support/store';

const TILTED = [
  { x: 0.12, y: 0.02 },
  { x: 0.98, y: 0.14 },
  { x: 0.88, y: 0.98 },
  { x: 0.02, y: 0.86 },
];
const OTHER_TILT = TILTED.map(({ x, y }) => ({ x: 1 - y, y: x })).map(
  (_, n, all) => all[(n + 3) % 4],
);
const TOP = { x: 0, y: 0, w: 1, h: 0.4 };
const LINE = { x: 0.1, y: 0.7, w: 0.8, h: 0.03 };
let notebook;

const side = (n = 0) => draftIn(notebook).sides[n];
const change = (changes, n = 0) => notebook.replaceSide({ ...side(n), ...changes });
const places = (masks) => masks.map(({ id, ...rect }) => rect);
const sidesOfItem = async (n) => (await notebook.readItem(tables().items[n].id)).sides;

beforeEach(async () => {
  notebook = await reopen();
  await notebook.startNew();
  await fillDraft(notebook, { subject: 'Maths', images: [{ bytes: worksheet() }] });
});

describe('masks', () => {
  test('that were drawn for one question, or ahead of it, hide their answers in the next', async () => {
    await change({ crop: TOP, masks: [{ id: 'ahead', ...OVER_ANSWER }] });
    await notebook.saveAndNext();
    await change({ crop: AROUND_BOTH });
    const { itemId } = draftIn(notebook);
    await notebook.save();

    const [{ thumbnailPath }] = await sidesOfItem(1);
    const { jpegs } = readPdf((await exportPdf(notebook, 'questions', [itemId])).bytes);
    expect(
      [phone.read(thumbnailPath), jpegs[0]].map((jpeg) => pixelsOf(jpeg).count('red')),
    ).toEqual([0, 0]);
  });

  test('can be dropped from one question, which changes no other', async () => {
    await change({ masks: [{ id: 'first', ...OVER_ANSWER }] });
    await notebook.saveAndNext();
    const [first] = await sidesOfItem(0);
    await notebook.replaceSide({
      ...straightenSide(side(), TILTED),
      masks: [{ id: 'own', ...LINE }],
      isCleaned: true,
    });
    await notebook.saveAndNext();
    expect(side().masks).toHaveLength(2);
    await notebook.save();
    expect([await sidesOfItem(0), tables().pages.length]).toEqual([[first], 2]);

    await notebook.startOnPageOf(tables().items[0].id);
    expect(side().masks).toHaveLength(2);
    expect(places(side().masks)).toContainEqual(OVER_ANSWER);
  });

  test('and crops are back at their size after any straightenings, saves and backups between', async () => {
    await change({ corners: TILTED, crop: TOP, masks: [{ id: 'line', ...LINE }] });
    for (const corners of [null, OTHER_TILT, null]) {
      await notebook.replaceSide(straightenSide(side(), corners));
    }
    const grownOnce = straightenSide(
      { ...side(), corners: TILTED, masks: [{ id: 'line', ...LINE }] },
      null,
    );
    expect(side().masks).toEqual(grownOnce.masks);

    await notebook.save();
    const backup = await backUp(notebook);
    await notebook.clearAll();
    await importZip(notebook, backup);
    await notebook.startEdit(tables().items[0].id);
    const back = straightenSide(side(), TILTED);
    expect([back.crop, places(back.masks)]).toEqual([TOP, [LINE]]);
  });
});

describe('two images from one page', () => {
  beforeEach(async () => {
    await change({ crop: TOP, masks: [{ id: 'first', ...OVER_ANSWER }] });
    await notebook.addSideOn(draftIn(notebook).pages[0], 'question');
  });

  test('share its straightening, and each keeps its marks on its ink', async () => {
    const expected = straightenSide(side(0), TILTED);
    await notebook.replaceSide(straightenSide(side(1), TILTED));
    expect(side(0)).toEqual(expected);
    expect(places(side(1).masks)).toEqual(places(expected.masks));
  });

  test('keep the page until both are removed', async () => {
    const counts = [];
    for (let n = 0; n < 2; n++) {
      await notebook.removeSide(side().id);
      await phone.settle();
      counts.push(phone.imageFiles.length);
    }
    expect(counts).toEqual([1, 0]);
  });
});

test('masks that were drawn ahead wait on a page that the learner turns from', async () => {
  await fillDraft(notebook, { images: [{ bytes: plain('blue') }] });
  await notebook.saveAndNext();
  const [first, last] = draftIn(notebook).pages;
  await change({ masks: [{ id: 'ahead', ...LINE }] });
  await notebook.turnToPage(side(), first);
  expect(side()).toMatchObject({ originalPath: first.originalPath, masks: [] });
  await notebook.turnToPage(side(), last);
  expect(places(side().masks)).toEqual([LINE]);
});

describe('a draft of three questions on two pages', () => {
  beforeEach(async () => {
    await notebook.addQuestionOn(draftIn(notebook).pages[0]);
    await fillDraft(notebook, { note: 'Second', images: [{ bytes: plain('blue') }] });
    await notebook.addQuestionOn(draftIn(notebook).pages[1]);
    await phone.settle();
  });

  test('survives a kill, and each question can be opened', async () => {
    const before = draftIn(notebook);
    notebook = await reopen();
    expect(draftIn(notebook)).toEqual(before);
    await notebook.openQuestion(before.questions[1].itemId);
    expect(draftIn(notebook)).toMatchObject({ values: { note: 'Second' }, sides: { length: 2 } });
  });

  test('is saved whole or not at all, wherever it is killed', async () => {
    const disk = new Map(phone.disk);
    const outcomes = new Set();
    for (let writes = 0, hasStruck = true; hasStruck; writes += 3) {
      await phone.restart();
      phone.disk = new Map(disk);
      notebook = await reopen();
      const mishap = phone.planMishap('kill', writes);
      notebook.save().catch(() => {});
      await phone.settle();
      ({ hasStruck } = mishap);
      const questions = draftIn(await reopen())?.questions.length ?? 0;
      outcomes.add(
        [questions, tables().items.length, tables().pages.length, phone.imageFiles.length].join(),
      );
    }
    expect([...outcomes]).toEqual(['3,0,0,2', '0,3,2,10']);
  });

  test.each([
    [97, 100],
    [98, 98],
  ])('counts each against the free limit: from %i items to %i', async (before, after) => {
    const [{ json }] = tables().draft;
    changeDatabase('DELETE FROM draft; DELETE FROM looseFiles');
    await add(await reopen(), { questionText: 'Q' });
    multiplyItems(before);
    changeDatabase(`INSERT INTO draft VALUES (1, '${json}')`);
    const refusal = await (await reopen()).save().catch(({ code }) => code);
    expect([tables().items.length, refusal]).toEqual([
      after,
      after === before ? 'item-limit' : undefined,
    ]);
  });
});

test('a page’s text lines are stored with it, and go into a backup but not a shared ZIP', async () => {
  const textLines = [{ corners: TILTED }];
  await change({ textLines });
  await (notebook = await reopen()).save();
  const zips = [await backUp(notebook), await share(notebook, [tables().items[0].id])];
  expect(zips.map((zip) => manifestOf(zip).items[0].sides[0].textLines)).toEqual([textLines, null]);
});
