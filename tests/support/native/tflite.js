/**
 * react-native-fast-tflite, with LiteRT.js for its native runtime, so that the real model runs. Like
 * the library it copies the input at once, and gives the same output buffers from every run.
 */

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { phone } from '../phone';

const MODEL_URL = 'file:///cache/ExponentAsset-eraser.tflite';
const MODEL_FILE = path.join(__dirname, '../../../model/eraser.tflite');

/** What the tests can see of the runtime, and do to it. */
export const runtime = {
  reset: () => Object.assign(runtime, { canLoad: true, loads: 0, open: 0, runs: 0, onRun() {} }),
};

/** expo-asset, for which the model is the only asset. */
export const Asset = {
  fromModule: () => ({ downloadAsync: () => phone.call(() => ({ localUri: MODEL_URL })) }),
};

export async function loadTensorflowModel({ url }, delegates) {
  const compiled = await phone.during(global.compileModel(readFileSync(MODEL_FILE)));
  if (url !== MODEL_URL || delegates.length > 0 || !runtime.canLoad) {
    throw new Error('TFLite: Failed to create TFLite interpreter from model!');
  }
  runtime.loads++;
  runtime.open++;
  const buffers = [];

  return {
    inputs: compiled.inputs,
    outputs: compiled.outputs,
    async run([input]) {
      runtime.runs++;
      const outputs = await phone.during(compiled.run(input));
      await runtime.onRun(new Uint8Array(input));
      outputs.forEach((bytes, n) => (buffers[n] ??= new Uint8Array(bytes.length)).set(bytes));
      return buffers.map(({ buffer }) => buffer);
    },
    dispose() {
      runtime.open--;
    },
  };
}
