/** A model runs in a worker, so the page stays live, and all its memory goes with the worker. */

import { MODEL_ASSETS } from './modelAssets';

/** @type {import('../../notebook/ports').Models} */
export const models = {
  threads: 1,

  async load(name) {
    const worker = new Worker(new URL('./modelWorker.web', window.location.href));

    /** @type {(request: object) => Promise<import('../../notebook/ports').Tensor[]>} */
    const ask = (request) =>
      new Promise((resolve, reject) => {
        worker.onmessage = ({ data }) =>
          'error' in data ? reject(new Error(data.error)) : resolve(data.outputs);
        worker.onerror = () => reject(new Error('The model’s worker failed'));
        worker.postMessage(request);
      });

    await ask({ modelUrl: MODEL_ASSETS[name] }).catch((error) => {
      worker.terminate();
      throw error;
    });
    return { run: (inputs) => ask({ inputs }), close: () => worker.terminate() };
  },
};
