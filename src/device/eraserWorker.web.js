import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

/** scripts/site.mjs copies LiteRT's WebAssembly here. */
const RUNTIME = '/litert/';

/** @type {import('@litertjs/core').CompiledModel} */
let model;

/** @param {string} modelUrl */
async function load(modelUrl) {
  // Its loader would look beside this worker, and log each step as an error.
  const Module = { locateFile: (/** @type {string} */ name) => RUNTIME + name, printErr() {} };
  Object.assign(self, { Module });
  await loadLiteRt(RUNTIME);
  model = await loadAndCompile(modelUrl, { accelerator: 'wasm' });
  return [];
}

/** @param {Uint8ClampedArray<ArrayBuffer>} bytes */
async function run(bytes) {
  const input = new Tensor(new Uint8Array(bytes.buffer), model.getInputDetails()[0].shape);
  const outputs = await model.run(input);
  const buffers = outputs.map((output) => output.toTypedArray().slice().buffer);
  [input, ...outputs].forEach((tensor) => tensor.delete());
  return buffers;
}

self.onmessage = ({ data: { modelUrl, input } }) =>
  (modelUrl ? load(modelUrl) : run(input)).then(
    (outputs) => self.postMessage({ outputs }, { transfer: outputs }),
    (error) => self.postMessage({ error: String(error) }),
  );
