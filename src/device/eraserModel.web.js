/** The model runs in a worker, so the page stays live, and all its memory goes with the worker. */

// @ts-expect-error Metro gives an asset's address.
const MODEL_URL = require('../../model/eraser.tflite');

/** @returns {Promise<import('../notebook/ports').Model>} */
export async function loadEraser() {
  const worker = new Worker(new URL('./eraserWorker.web', window.location.href));

  /** @type {(request: object) => Promise<ArrayBuffer[]>} */
  const ask = (request) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data }) =>
        'error' in data ? reject(new Error(data.error)) : resolve(data.outputs);
      worker.onerror = () => reject(new Error('The model’s worker failed'));
      worker.postMessage(request);
    });

  await ask({ modelUrl: MODEL_URL }).catch((error) => {
    worker.terminate();
    throw error;
  });
  return { run: (input) => ask({ input }), close: () => worker.terminate() };
}
