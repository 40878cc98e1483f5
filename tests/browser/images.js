/** A picture may be replaced while it is being read, so each of these starts again when that happens. */

import { expect } from '@playwright/test';

async function untilSteady(read) {
  let result;
  await expect(async () => {
    result = await read();
  }).toPass({ intervals: [20], timeout: 20_000 });
  return result;
}

/** Waits until an image on the page has loaded, and returns its box. */
export const loaded = (image) =>
  untilSteady(async () => {
    await image.evaluate((element) => element.decode());
    const box = await image.boundingBox();
    expect(box).not.toBeNull();
    return box;
  });

/** The file behind an image on the page. */
export async function fileOf(image) {
  const bytes = await untilSteady(() =>
    image.evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]),
  );
  return Buffer.from(bytes);
}
