import { codec } from '../../src/device/drawing/codec';
import { lettering } from '../../src/device/drawing/lettering';
import { pixelsOf } from '../support/pictures';

const PHRASE = { text: 'HIT', size: 40, isBold: false, isRightToLeft: false, colour: '#000000' };
const SIZE = { width: 200, height: 64 };

/** The pixels of a phrase's ink. */
async function inkOf(phrase) {
  const image = lettering.draw(phrase, SIZE, { x: 20, baseline: 45 });
  const steps = [{ image, matrix: [1, 0, 0, 0, 1, 0, 0, 0, 1], isMuchSmaller: false }];
  const jpeg = await codec.draw({ size: SIZE, background: '#FFFFFF', steps }).encode(1);
  return pixelsOf(jpeg)
    .where('black')
    .map(({ x, y }) => ({ x: x * SIZE.width, y: y * SIZE.height }));
}

test.each([false, true])(
  'a phrase stands on its baseline, within its measured width, when right to left is %s',
  async (isRightToLeft) => {
    await inkOf({ ...PHRASE, text: 'An earlier, longer phrase', isRightToLeft });
    const phrase = { ...PHRASE, isRightToLeft };
    const ink = await inkOf(phrase);
    const [across, down] = [ink.map(({ x }) => x - 20), ink.map(({ y }) => y - 45)];
    const gaps = [
      Math.min(...across),
      lettering.measure(phrase) - Math.max(...across),
      -Math.max(...down),
    ];
    expect(gaps.filter((gap) => !(gap >= 0 && gap < 6))).toEqual([]);
  },
);

test('from right to left, a closing stop comes at the left', async () => {
  const leftmost = async (isRightToLeft) => {
    const ink = await inkOf({ ...PHRASE, text: 'H.', isRightToLeft });
    return Math.min(...ink.filter(({ y }) => y < 30).map(({ x }) => x));
  };
  expect(await leftmost(true)).toBeGreaterThan((await leftmost(false)) + 8);
});

test('bold is wider', () => {
  const phrase = { ...PHRASE, text: 'привет' };
  expect(lettering.measure({ ...phrase, isBold: true })).toBeGreaterThan(lettering.measure(phrase));
});
