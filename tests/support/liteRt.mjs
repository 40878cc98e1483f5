/** LiteRT.js in Node, which it takes for a worker. */

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

const require = createRequire(import.meta.url);
const FOLDER = path.resolve('node_modules/@litertjs/core/wasm');

async function compile(bytes) {
  globalThis.self = globalThis;
  globalThis.Module = { printErr() {} };
  globalThis.importScripts = (file) => {
    const code = `${readFileSync(file, 'utf8')}; return ModuleFactory;`;
    // eslint-disable-next-line no-new-func
    globalThis.ModuleFactory = new Function('require', '__dirname', code)(require, FOLDER);
  };
  // It warns that Node has no WebGPU.
  const { warn } = console;
  console.warn = () => {};
  await loadLiteRt(`${FOLDER}/litert_wasm_compat_internal.js`).finally(() => (console.warn = warn));
  const model = await loadAndCompile(new Uint8Array(bytes), { accelerator: 'wasm' });

  const described = (details) => details.map(({ dtype, shape }) => ({ dataType: dtype, shape }));

  return {
    inputs: described(model.getInputDetails()),
    outputs: described(model.getOutputDetails()),

    /** Gives the bytes of each output. */
    async run(buffer) {
      const input = new Tensor(new Uint8Array(buffer), model.getInputDetails()[0].shape);
      const outputs = await model.run(input);
      const results = outputs.map((output) => new Uint8Array(output.toTypedArray().slice().buffer));
      [input, ...outputs].forEach((tensor) => tensor.delete());
      return results;
    },
  };
}

let compiled;

/** Compiles once a process. */
export const compileModel = (bytes) => (compiled ??= compile(bytes));
