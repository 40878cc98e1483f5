import { Skia } from '@shopify/react-native-skia';

import { codec } from '../../src/device/drawing/codec';
import { phone } from '../support/phone';
import { orientedPhoto, picture, pixelsOf, plain, transparentPng } from '../support/pictures';

function decode(bytes) {
  phone.disk.set('/photo.jpg', bytes);
  return codec.decode('file:///photo.jpg');
}

async function draw(bytes, { width, height }, ...more) {
  const image = await decode(bytes);
  const matrix = [width / image.width, 0, 0, 0, height / image.height, 0, 0, 0, 1];
  const steps = [{ image, matrix, isMuchSmaller: false }, ...more];
  return codec.draw({ size: { width, height }, background: '#FFFFFF', steps }).encode(0.9);
}

const filling = (width, height) => ({ width, height });

afterEach(() => jest.restoreAllMocks());

test('a drawing is the bytes of a JPEG of its size', async () => {
  const jpeg = await draw(plain('blue'), filling(90, 40));
  expect([jpeg.BYTES_PER_ELEMENT, jpeg[0], jpeg[1]]).toEqual([1, 0xff, 0xd8]);
  expect(pixelsOf(jpeg)).toMatchObject({ width: 90, height: 40 });
});

test('drawings share a surface, and none shows through the next', async () => {
  await draw(plain('red'), filling(300, 400));
  const make = jest.spyOn(Skia.Surface, 'Make');

  await draw(plain('red'), filling(30, 20));
  const photo = pixelsOf(await draw(transparentPng(), filling(400, 200)));
  expect([photo.count('red'), photo.at(0.5, 0.3), photo.at(0.9, 0.9)]).toEqual([
    0,
    'green',
    'white',
  ]);
  expect(make).not.toHaveBeenCalled();
});

test('a drawing that fails does not clip or shift the next', async () => {
  await draw(plain('red'), filling(200, 200));
  await expect(
    draw(plain('red'), filling(10, 10), { image: null, matrix: [2, 0, 5, 0, 2, 5, 0, 0, 1] }),
  ).rejects.toThrow();
  expect(pixelsOf(await draw(plain('blue'), filling(200, 200))).count('blue')).toBe(200 * 200);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a truncated JPEG in orientation %i is no image',
  async (tag) => {
    const jpeg = orientedPhoto(tag);
    expect(await decode(jpeg)).toMatchObject({ width: 300, height: 200 });
    expect(await decode(jpeg.subarray(0, -10))).toBeNull();
    expect(await decode(jpeg.subarray(0, jpeg.length * 0.7))).toBeNull();
  },
);

test.each([
  ['black corners', () => plain('black')],
  ['transparent corners', transparentPng],
  ['a single pixel', () => picture({ width: 1, height: 1, background: 'black' })],
  ['a video after it', () => Buffer.concat([plain('blue'), Buffer.from('ftypmp42')])],
])('an image with %s is whole', async (_, make) => {
  expect(await decode(make())).not.toBeNull();
});
