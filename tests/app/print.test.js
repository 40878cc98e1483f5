import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as app from '../support/app';
import { outgoingFiles } from '../support/archives';
import { documents } from '../support/native/documents';
import { add, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { OVER_ANSWER, pixelsOf, worksheet } from '../support/pictures';
import { MILLIMETRE, readOdt, readPdf } from '../support/printed';

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const photo = () => ({ images: [{ bytes: worksheet(), masks: [OVER_ANSWER] }] });

/** The builder's questions, as a screen reader names them. */
const questions = () => screen.getAllByLabelText(/^\d+\. /).map(({ props }) => props['aria-label']);

/** Adds questions "Q1" and so on, of which the first has a photo, and selects them all. */
async function select(count) {
  const notebook = await reopen();
  for (let n = 1; n <= count; n++) {
    await add(notebook, { questionText: `Q${n}`, answerText: `A${n}`, ...(n === 1 && photo()) });
  }
  await app.launch();
  await app.openTab('All');
  await app.tap('Select');
  await app.tap('Select all');
}

async function build(count) {
  await select(count);
  await app.tap('Build exam paper');
}

describe('Export PDF', () => {
  beforeEach(async () => {
    await select(3);
    await app.tap('Export PDF');
  });

  test('check 7: an A4 PDF of 3 questions and their answers reaches the share sheet', async () => {
    await app.choose('Answers');
    await app.tap('Export');

    const [{ name, bytes }] = documents.shared;
    const { pages, lines, jpegs } = readPdf(bytes);
    expect(name).toBe('Maths answers 2027-01-05.pdf');
    expect(pages[0].width / MILLIMETRE).toBeCloseTo(210);
    expect(pages[0].height / MILLIMETRE).toBeCloseTo(297);
    const entry = (n) => [`${n}. Q${n}`, 'Answer', `A${n}`];
    expect(lines).toEqual([...entry(1), 'As written on the page', ...entry(2), ...entry(3)]);
    expect(pixelsOf(jpegs[0]).count('red')).toBeGreaterThan(5000);
    expectText('3 selected');
  });

  test('a full disk says so, a cancelled share says nothing, and no file outlasts the next start', async () => {
    phone.isFull = true;
    await app.tap('Export');
    expect(screen.getByRole('alert')).toHaveTextContent(/not enough storage/);

    phone.isFull = false;
    documents.shareAnswer = 'cancel';
    await app.tap('Export');
    expect(screen.queryByRole('alert')).toBeNull();
    // Android cannot tell a cancel from a share, so the receiver may still want the file.
    const isKnown = Platform.OS === 'ios';
    expect([Boolean(app.findsButton('Export')), outgoingFiles().length]).toEqual([
      isKnown,
      isKnown ? 0 : 1,
    ]);
    await app.launch();
    expect(outgoingFiles()).toEqual([]);
  });

  test('a missing image is mentioned', async () => {
    phone.imageFiles.forEach((path) => phone.write(path, null));
    await app.tap('Export');
    expectText(/^1 image is missing/);
    expect(documents.shared).toHaveLength(1);
  });
});

test('check 10: an ODT has 5 numbered questions in the chosen order', async () => {
  await build(6);
  expect(questions()).toEqual(['1. Q1', '2. Q2', '3. Q3', '4. Q4', '5. Q5', '6. Q6']);
  await app.tap('Move question 6 up');
  await app.tap('Move question 1 down');
  await app.tap('Remove question 3');
  await app.fill({ Title: 'Mock exam' });
  await app.flip('Include answer key');
  await app.choose('None');
  await app.choose('ODT');
  await app.tap('Export');

  const [{ name, bytes }] = documents.shared;
  const { headings, lists } = readOdt(bytes);
  expect([name, headings[0]]).toEqual(['Mock exam with answers 2027-01-05.odt', 'Mock exam']);
  expect(lists[0]).toEqual([['Q2'], ['Q1', '[picture]'], ['Q4'], ['Q6'], ['Q5']]);
  expect(lists[1].map((paragraphs) => paragraphs[1])).toEqual(['A2', 'A1', 'A4', 'A6', 'A5']);
  expect(lists[1][1]).toEqual(['Answer', 'A1', 'As written on the page', '[picture]']);
});

test('Shuffle always changes the order, and a removal can be undone', async () => {
  await build(2);
  await app.tap('Shuffle');
  expect(questions()).toEqual(['1. Q2', '2. Q1']);
  await app.tap('Remove question 1');
  expect(questions()).toEqual(['1. Q1']);
  await app.tap('Undo');
  expect(questions()).toEqual(['1. Q2', '2. Q1']);
});

test('Preview shows the pages, and Back leads to the paper as it was', async () => {
  await build(1);
  await app.flip('Include answer key');
  await app.tap('Preview');
  expectText('2 pages');
  /** The colours down the middle of a page's photo. */
  const coloursOn = (page) => Array.from({ length: 200 }, (_, n) => page.at(0.37, n / 200));
  const [paper, key] = app.imagesOnScreen().map(coloursOn);
  expect([paper.includes('green'), key.includes('green')]).toEqual([true, true]);
  expect([paper.includes('red'), key.includes('red')]).toEqual([false, true]);

  await app.tap('Back');
  expect(screen.getByRole('switch', { name: 'Include answer key' })).toBeChecked();
  expect([documents.shared, tables().papers]).toEqual([[], []]);
});

test('a title that is too long is refused, and Back asks before it is lost', async () => {
  await build(1);
  await app.fill({ Title: 'x'.repeat(81) });
  await app.tap('Export');
  expect(screen.getAllByText('A title can have up to 80 characters.')).toHaveLength(2);
  expect(documents.shared).toEqual([]);
  await app.fill({ Title: 'Short' });
  expect(screen.queryByRole('alert')).toBeNull();

  await app.tap('Back');
  await app.tap('Keep editing');
  expect(app.field('Title')).toHaveDisplayValue('Short');
  await app.tap('Back');
  await app.tap('Discard');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('past the free limit, Export leads to the paywall and goes on after a purchase', async () => {
  await build(11);
  await app.fill({ Title: 'Long' });
  expectText(/^A free paper holds 10/);
  await app.tap('Export');
  expect(documents.shared).toEqual([]);
  await app.tap('Subscribe');
  await app.settle();
  expect(documents.shared.map(({ name }) => name)).toEqual(['Long 2027-01-05.pdf']);
});

describe('a past paper', () => {
  beforeEach(async () => {
    await build(2);
    await app.tap('Export');
    await app.launch();
    await app.openTab('All');
    await app.tap('Exam papers');
    await app.tap(/^Maths practice paper, 2 questions, PDF/);
  });

  test('can be exported again, and deleted', async () => {
    await app.choose('ODT');
    await app.tap('Export');
    expect(readOdt(documents.shared[1].bytes).lists[0].map(([first]) => first)).toEqual([
      'Q1',
      'Q2',
    ]);
    expect(tables().papers).toMatchObject([{ format: 'odt' }]);

    await app.tap('Delete paper');
    await app.tap('Delete');
    expectText('No papers yet');
  });

  test('is marked in its printed order, and each rating is a review', async () => {
    await app.tap('Shuffle');
    await app.tap('Mark this paper');
    expectText('A1');
    await app.tap(/^2 stars/);
    expectText('A2');
    await app.tap(/^5 stars/);
    expect(tables().reviews.map(({ itemSeq, stars }) => [itemSeq, stars])).toEqual([
      [1, 2],
      [2, 5],
    ]);
  });

  test('takes up its marking where that stopped, and asks before it is marked again', async () => {
    await app.tap('Mark this paper');
    await app.tap(/^5 stars/);
    await app.tap(/^5 stars/);
    await app.tap('Undo');
    await app.tap('Back');
    expectText('1 of 2 marked');

    await app.tap('Mark this paper');
    expectText('Question 2');
    await app.tap(/^5 stars/);
    await app.tap('Done');
    await app.tap('Export');
    await app.tap('Mark this paper');
    expect(tables().reviews).toHaveLength(2);
    await app.tap('Mark again');
    expectText('Question 1 · 2 left');
  });
});

test('a shared file stays for its receiver, whatever Android says of the share', async () => {
  await select(1);
  await app.tap('Export PDF');
  await app.tap('Export');
  expect([documents.shared.length, outgoingFiles().length]).toEqual([1, 1]);
  await app.launch();
  expect(outgoingFiles()).toEqual([]);
});

test('a past paper shows its printed numbers after an item is deleted', async () => {
  await build(3);
  await app.tap('Export');
  const notebook = await reopen();
  await notebook.deleteItems([tables().items[1].id]);
  await app.launch();
  await app.openTab('All');
  await app.tap('Exam papers');
  await app.tap(/^Maths practice paper/);
  expect(questions()).toEqual(['1. Q1', '3. Q3']);
});
