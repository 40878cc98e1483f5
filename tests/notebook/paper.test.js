import { WHOLE } from '../../src/notebook/geometry/geometry';
import { inverse, mapPoint, ontoQuad, UNIT_SQUARE } from '../../src/notebook/geometry/perspective';
import { add, draftIn, fillDraft, reopen } from '../support/notebook';
import { phone } from '../support/phone';
import {
  contains,
  ON_PAGE,
  orientedPhoto,
  photoOfPage,
  picture,
  pixelsOf,
  worksheet,
} from '../support/pictures';

const ON_DESK = [
  { x: 0.2, y: 0.1 },
  { x: 0.82, y: 0.07 },
  { x: 0.93, y: 0.92 },
  { x: 0.08, y: 0.88 },
];

let notebook;
beforeEach(async () => {
  notebook = await reopen();
});

async function drafted(bytes) {
  await notebook.startNew();
  await fillDraft(notebook, { images: [{ bytes }] });
  return draftIn(notebook).sides[0];
}

async function edited(image) {
  const [side] = (await notebook.readItem(await add(notebook, { images: [image] }))).sides;
  return pixelsOf(phone.read(side.editedPath));
}

/** The colours of every third pixel in the part of a page for which `isWanted` holds. */
function coloursWhere(pixels, isWanted) {
  const colours = [];
  for (let y = 0; y < pixels.height; y += 3) {
    for (let x = 0; x < pixels.width; x += 3) {
      if (isWanted({ x: x / pixels.width, y: y / pixels.height })) {
        colours.push(pixels.rgbAt(x, y));
      }
    }
  }
  return colours;
}

const around = ({ x, y, w, h }, by) => ({ x: x - by, y: y - by, w: w + 2 * by, h: h + 2 * by });
const coloursIn = (pixels, area) => coloursWhere(pixels, (point) => contains(area, point));
const shareOf = (all, test) => all.filter(test).length / all.length;
const isWhite = (rgb) => Math.min(...rgb) >= 245;

/** Marks are 0.005 wide every 0.0173, and 0.016 high every 0.035. Gives the middle of each. */
function marksIn(pixels, area) {
  const marks = [];
  for (let y = area.y; y < area.y + area.h - 0.02; y += 0.035) {
    for (let x = area.x; x < area.x + area.w - 0.01; x += 0.0173) {
      marks.push(
        pixels.rgbAt(
          Math.floor((x + 0.0025) * pixels.width),
          Math.floor((y + 0.008) * pixels.height),
        ),
      );
    }
  }
  return marks;
}

describe.each([
  ['filling the frame', () => ({ bytes: photoOfPage() })],
  [
    'on a desk, straightened',
    () => ({
      bytes: photoOfPage({ width: 1500, height: 2000, matrix: ontoQuad(ON_DESK) }),
      corners: ON_DESK,
    }),
  ],
])('a tinted, shadowed page %s', (_, image) => {
  test('comes out white, with its print, pencil, colours and figures', async () => {
    const page = await edited(image());
    const isBare = (point) =>
      contains({ x: 0.03, y: 0.03, w: 0.94, h: 0.94 }, point) &&
      !Object.values(ON_PAGE).some((area) => contains(around(area, 0.01), point));
    const inShadow = { x: 0.7, y: 0.226, w: 0.2, h: 0.008 };
    expect(shareOf(coloursWhere(page, isBare), isWhite)).toBeGreaterThan(0.98);
    expect(shareOf(coloursIn(page, inShadow), isWhite)).toBeGreaterThan(0.9);

    expect(shareOf(marksIn(page, ON_PAGE.print), ([, green]) => green < 90)).toBe(1);
    expect(shareOf(marksIn(page, ON_PAGE.pencil), ([, green]) => green < 204)).toBeGreaterThan(
      0.95,
    );
    expect(shareOf(marksIn(page, ON_PAGE.redInk), ([red, green]) => red > green + 80)).toBe(1);
    expect(shareOf(marksIn(page, ON_PAGE.blueInk), ([red, , blue]) => blue > red + 80)).toBe(1);
    const shading = coloursIn(page, around(ON_PAGE.shading, -0.01));
    expect(shareOf(shading, ([, green]) => Math.abs(green - 205) < 20)).toBeGreaterThan(0.98);
    expect(shareOf(coloursIn(page, around(ON_PAGE.solid, -0.01)), ([, green]) => green < 40)).toBe(
      1,
    );
  });
});

test('with the switch off, the paper stays as it was photographed', async () => {
  const page = await edited({ bytes: photoOfPage(), isCleaned: false });
  expect(
    shareOf(
      coloursWhere(page, () => true),
      isWhite,
    ),
  ).toBe(0);
});

test.each([
  ['a screenshot', () => worksheet()],
  [
    'a dark screenshot',
    () =>
      picture({
        width: 400,
        height: 800,
        background: 'black',
        patches: [['white', ON_PAGE.pencil]],
      }),
  ],
  ['a colour picture', () => orientedPhoto(1)],
])('%s is not cleaned', async (_, make) => {
  expect((await drafted(make())).isCleaned).toBe(false);
});

test('evenly grey paper is cleaned, and an evenly tinted screen is not', async () => {
  const patches = [0.2, 0.4, 0.6].map((y) => ['black', { x: 0.1, y, w: 0.8, h: 0.004 }]);
  const on = (background) => picture({ width: 400, height: 500, background, patches });
  expect((await drafted(on([180, 172, 160]))).isCleaned).toBe(true);
  await notebook.discard();
  expect((await drafted(on([245, 238, 220]))).isCleaned).toBe(false);
});

test('Straighten starts on the corners of paper that lies on a desk, and is not applied', async () => {
  const side = await drafted(photoOfPage({ matrix: ontoQuad(ON_DESK) }));
  const guess = await notebook.guessCorners(side.originalPath);
  const misses = guess.map(({ x, y }, n) => Math.hypot(x - ON_DESK[n].x, y - ON_DESK[n].y));
  expect(Math.max(...misses)).toBeLessThan(0.02);
  expect(side.corners).toBeNull();
});

test.each([-9, 0, 2.5])(
  'without edges it follows text that slopes by %d°, and loses nothing',
  async (degrees) => {
    const side = await drafted(photoOfPage({ degrees }));
    const guess = await notebook.guessCorners(side.originalPath);
    const [left, right] = guess;
    const slope = Math.atan2((right.y - left.y) * side.height, (right.x - left.x) * side.width);
    expect(Math.abs((slope * 180) / Math.PI - degrees)).toBeLessThan(0.4);

    const photo = UNIT_SQUARE.map((corner) => mapPoint(corner, inverse(ontoQuad(guess))));
    expect(photo.filter((corner) => !contains(around(WHOLE, 1e-6), corner))).toEqual([]);
  },
);
