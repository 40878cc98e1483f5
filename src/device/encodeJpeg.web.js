/** A page encodes JPEG on its own thread, in its idle moments. A worker does it at once, beside other work. */

// As text, so that saving a photo never depends on fetching a script.
const SCRIPT = `onmessage = async ({ data: { image, quality, reply } }) => {
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(image);
  reply.postMessage(await canvas.convertToBlob({ type: 'image/jpeg', quality }).catch(String));
}`;

/** @type {Worker | undefined} */
let worker;

/**
 * @param {OffscreenCanvas} canvas
 * @param {number} quality
 * @returns {Promise<Blob>}
 */
export async function encodeJpeg(canvas, quality) {
  worker ??= new Worker(URL.createObjectURL(new Blob([SCRIPT], { type: 'text/javascript' })));
  const image = await createImageBitmap(canvas);
  const { port1, port2: reply } = new MessageChannel();
  worker.postMessage({ image, quality, reply }, [image, reply]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => {
      port1.close();
      return data instanceof Blob ? resolve(data) : reject(new Error(data));
    };
  });
}
