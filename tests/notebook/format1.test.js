/**
 * tests/fixtures/format-1 was made through the app's interface, in Chromium, by release 0.1.0.
 * Every later release must open it whole. Never regenerate it: a new format gets a new fixture.
 */

import expected from '../fixtures/format-1/expected.json';
import { add, draftIn, EVERYTHING, plantFixture, reopen, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { pixelsOf } from '../support/pictures';

const [german, maths] = expected.items;
let notebook, images;

beforeEach(async () => {
  images = plantFixture('format-1');
  notebook = await reopen();
});

const found = async (search) =>
  (await notebook.findItems({ search }, EVERYTHING)).map((row) => row.id);

test('every field of every item and review, and the draft, is as it was saved', async () => {
  const ids = await found('');
  expect(await Promise.all(ids.map((id) => notebook.readItem(id)))).toMatchObject(expected.items);
  expect(await Promise.all(ids.map((id) => notebook.readReviews(id)))).toMatchObject(
    expected.reviews,
  );
  expect(tables().reviews.map((review) => review.reviewedAt)).toEqual(
    ['06T18', '06T18', '20T18', '20T18', '21T08'].map((at) => Date.parse(`2027-01-${at}:00Z`)),
  );
  expect(draftIn(notebook)).toMatchObject(expected.draft);
});

test('every image is there, with its size and its ink', async () => {
  async function describeImage(file) {
    const pixels = pixelsOf(phone.readUri((await notebook.openImage(file)).uri));
    const inks = ['green', 'red', 'blue', 'yellow'].filter((colour) => pixels.count(colour) > 0);
    return `${pixels.width}×${pixels.height} ${inks}`;
  }
  const { sides } = await notebook.readItem(maths.id);
  const files = sides.flatMap((side) => [side.originalPath, side.editedPath, side.thumbnailPath]);
  files.push(draftIn(notebook).sides[0].originalPath);

  expect(await Promise.all(files.map(describeImage))).toEqual([
    ...['300×400 green,red', '200×210 green,red', '200×210 green'],
    ...Array(3).fill('120×80 blue'),
    ...Array(3).fill('120×80 yellow'),
    '150×200 green,red',
  ]);
  expect(phone.imageFiles).toEqual(images.sort());
});

test('it can be searched, reviewed and added to', async () => {
  expect([await found('ubung EXAM'), await found('函数 rushed')]).toEqual([
    [german.id],
    [maths.id],
  ]);
  expect((await notebook.rate(maths.id, 5)).after).toMatchObject({
    intervalDays: 56,
    streakFive: 2,
  });

  await notebook.save();
  await add(notebook, { questionText: 'Q', subject: 'GERMAN' });
  const { subjects } = await notebook.readNames();
  expect(subjects.map(({ name }) => name)).toEqual(['German', 'Maths', 'Physics']);
});
