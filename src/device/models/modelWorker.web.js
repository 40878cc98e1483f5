import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { checkInputs } from './tensors';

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

/** @param {import('@litertjs/core').TypedArray[]} arrays */
async function run(arrays) {
  const wanted = model.getInputDetails().map(({ dtype, shape }) => ({ dataType: dtype, shape }));
  checkInputs(arrays, wanted);
  const inputs = arrays.map((array, n) => new Tensor(array, wanted[n].shape));
  const outputs = await model.run(inputs);
  const results = outputs.map((output) => output.toTypedArray().slice());
  [...inputs, ...outputs].forEach((tensor) => tensor.delete());
  return results;
}

self.onmessage = ({ data: { modelUrl, inputs } }) =>
  (modelUrl ? load(modelUrl) : run(inputs)).then(
    (outputs) => self.postMessage({ outputs }, { transfer: outputs.map(({ buffer }) => buffer) }),
    (error) => self.postMessage({ error: String(error) }),
  );
