/** A page encodes JPEG on its own thread, in its idle moments. A worker does it at once, beside other work. */

// As text, so that saving a photo never depends on fetching a script.
const SCRIPT = `onmessage = async ({ data: { image, quality, reply } }) => {
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(image);
  reply.postMessage(await canvas.convertToBlob({ type: 'image/jpeg', quality }).catch(String));
}`;

const MOST_WORKERS = 3;

/** @type {{ worker: Worker, jobs: number }[]} */
const pool = [];

/** Another is started only when all are at work, as they are for a PDF. */
function leastBusy() {
  if (pool.length < MOST_WORKERS && pool.every(({ jobs }) => jobs > 0)) {
    const script = URL.createObjectURL(new Blob([SCRIPT], { type: 'text/javascript' }));
    pool.push({ worker: new Worker(script), jobs: 0 });
  }
  return pool.reduce((best, each) => (each.jobs < best.jobs ? each : best));
}

/**
 * @param {OffscreenCanvas} canvas
 * @param {number} quality
 * @returns {Promise<Blob>}
 */
export async function encodeJpeg(canvas, quality) {
  const image = await createImageBitmap(canvas);
  const { port1, port2: reply } = new MessageChannel();
  const encoder = leastBusy();
  encoder.jobs++;
  encoder.worker.postMessage({ image, quality, reply }, [image, reply]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => {
      encoder.jobs--;
      port1.close();
      return data instanceof Blob ? resolve(data) : reject(new Error(data));
    };
  });
}
