import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';

import { choosePhoto, recoverPhoto, takePhoto } from '../../src/device/capture/picker';
import { decoder } from '../support/native/expoImage';
import { leaveBehindCamera } from '../support/native/picker';
import { phone } from '../support/phone';
import * as pictures from '../support/pictures';

const EDGE = 120;
const OWN_PHOTO = '/storage/emulated/0/DCIM/IMG 0001.jpg';
const describeAndroid = Platform.OS === 'android' ? describe : () => {};

const pathsOnDisk = () => [...phone.disk.keys()];
const pixelsIn = (image) => pictures.pixelsOf(phone.readUri(image.uri));

function choose(bytes) {
  phone.nextPick = { bytes };
  return choosePhoto(EDGE);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_IMAGE_DATA_FOUND', 'not-delivered'],
  ['E_CANNOT_SAVE_IMAGE', 'not-stored'],
])('%s is %s, and leaves no file', async (error, type) => {
  phone.nextPick = { error };
  expect(await takePhoto(EDGE)).toEqual({ type });
  expect(pathsOnDisk()).toEqual([]);
});

test('a long screenshot from the library is handed over with all its pixels', async () => {
  const bytes = pictures.picture({ width: 300, height: 9000, background: 'white', format: 'PNG' });
  phone.nextPick = { bytes };
  expect(phone.readUri((await choosePhoto(800)).image.uri)).toBe(bytes);
});

test('an unknown error is thrown, and leaves no file', async () => {
  phone.nextPick = { error: 'E_FAILED_TO_OPEN_CAMERA' };
  await expect(takePhoto(EDGE)).rejects.toThrow('E_FAILED_TO_OPEN_CAMERA');
  expect(pathsOnDisk()).toEqual([]);
});

test('a start with no photo to recover removes what an earlier run left', async () => {
  phone.nextPick = { bytes: pictures.worksheet() };
  await takePhoto(EDGE);
  pathsOnDisk()
    .filter((path) => path.includes('/Pictures/image-'))
    .forEach((path) => phone.disk.set(path, Buffer.alloc(0)));
  await phone.restart();

  expect(await recoverPhoto(EDGE)).toBeNull();
  expect(pathsOnDisk()).toEqual([]);
});

describeAndroid('a library photo', () => {
  test('that is small is handed over as it is', async () => {
    const bytes = pictures.plain('blue');
    expect(phone.readUri((await choose(bytes)).image.uri)).toBe(bytes);
  });

  test.each([1, 3, 5, 6])('in orientation %i is shrunk upright', async (tag) => {
    const photo = pixelsIn((await choose(pictures.orientedPhoto(tag))).image);
    expect([photo.width, photo.height, photo.corners()]).toEqual([120, 80, pictures.UPRIGHT]);
  });

  test('stays transparent when shrunk, whatever its name says', async () => {
    const { image } = await choose(pictures.transparentPng());
    const data = Skia.Data.fromBytes(new Uint8Array(phone.readUri(image.uri)));
    const shrunk = Skia.Image.MakeImageFromEncoded(data);
    expect([shrunk.width(), shrunk.readPixels()[3]]).toEqual([120, 0]);
  });

  test('leaves no copy and no native memory once released', async () => {
    const { image } = await choose(pictures.worksheet());
    expect(image.byteLength).toBe(phone.readUri(image.uri).length);
    await image.release();
    expect([pathsOnDisk(), decoder.held.size]).toEqual([[OWN_PHOTO], 0]);
  });

  test('in a huge file is never read by Skia', async () => {
    const read = jest.spyOn(Skia.Data, 'fromURI');
    const { image } = await choose(Buffer.concat([pictures.worksheet(), Buffer.alloc(21e6)]));
    expect(pixelsIn(image).height).toBe(120);
    expect(read).not.toHaveBeenCalled();
  });

  test('that cannot be shrunk is refused only if it is too much for Skia', async () => {
    decoder.isFailing = true;
    expect(await choose(pictures.pngClaiming(16_000, 12_000))).toEqual({ type: 'too-large' });
    expect(pixelsIn((await choose(pictures.worksheet())).image).height).toBe(800);
  });

  test('that meets a full disk is not stored', async () => {
    phone.isFull = true;
    expect(await choose(pictures.worksheet())).toEqual({ type: 'not-stored' });
    expect(pathsOnDisk()).toEqual([OWN_PHOTO]);
  });
});

describeAndroid('a photo left behind the camera', () => {
  test('is the newest one, shrunk, and is offered until it is released', async () => {
    leaveBehindCamera(pictures.worksheet());
    leaveBehindCamera(pictures.orientedPhoto(6));
    leaveBehindCamera();
    await recoverPhoto(EDGE);
    await phone.restart();

    const image = await recoverPhoto(EDGE);
    expect([pixelsIn(image).width, pixelsIn(image).corners()]).toEqual([120, pictures.UPRIGHT]);
    await image.release();
    expect([pathsOnDisk(), await recoverPhoto(EDGE)]).toEqual([[], null]);
  });

  test('outlasts a full disk', async () => {
    leaveBehindCamera(pictures.worksheet());
    phone.isFull = true;
    expect(await recoverPhoto(EDGE)).toBeNull();
    phone.isFull = false;
    expect(pixelsIn(await recoverPhoto(EDGE)).height).toBe(120);
  });
});
