import { Platform } from 'react-native';

import { readClipboard } from '../../src/device/capture/clipboard';
import { phone } from '../support/phone';
import { pixelsOf, plain, worksheet } from '../support/pictures';

const EDGE = 120;
const describeAndroid = Platform.OS === 'android' ? describe : () => {};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

test('a small image needs no file', async () => {
  phone.clipboard = { bytes: plain('blue'), type: 'image/jpeg' };
  expect((await readClipboard(EDGE)).image.uri).toMatch(/^data:image\/(jpeg|png);base64,\S+$/);
  expect(phone.disk.size).toBe(0);
});

test('a large image is shrunk into a file, which goes when it is released', async () => {
  phone.clipboard = { bytes: worksheet(), type: 'image/jpeg' };
  const { image } = await readClipboard(EDGE);
  expect(pixelsOf(phone.readUri(image.uri))).toMatchObject({ width: 90, height: 120 });
  await image.release();
  expect(phone.disk.size).toBe(0);
});

test('a large image that meets a full disk leaves no file', async () => {
  phone.clipboard = { bytes: worksheet(), type: 'image/jpeg' };
  phone.isFull = true;
  expect([await readClipboard(EDGE), phone.disk.size]).toEqual([{ type: 'not-stored' }, 0]);
});

describeAndroid('on Android', () => {
  test('a GIF is nothing, without a wait', async () => {
    phone.clipboard = { type: 'image/gif' };
    expect(await readClipboard(EDGE)).toEqual({ type: 'empty' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('an image that is still being converted after 30 seconds is slow', async () => {
    phone.clipboard = { type: 'image/heic', isSlow: true };
    const onOutcome = jest.fn();
    readClipboard(EDGE).then(onOutcome);
    await phone.settle();

    await jest.advanceTimersByTimeAsync(29_000);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect(onOutcome).toHaveBeenCalledWith({ type: 'slow' });
  });
});
