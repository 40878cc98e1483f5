import { Asset } from 'expo-asset';

import { MODEL_ASSETS } from './modelAssets';
import { ARRAY_TYPES, checkInputs } from './tensors';

/** @type {import('../../notebook/ports').Models} */
export const models = {
  // The library has no setting for threads, but it gives each copy's run a thread of its own. Most
  // phones have two fast cores or more.
  threads: 2,

  async load(name) {
    // Importing it starts the native runtime.
    /** @type {typeof import('react-native-fast-tflite')} */
    const { loadTensorflowModel } = require('react-native-fast-tflite');
    // Android's release builds hold it as a resource, which the library cannot open.
    const asset = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
    const model = await loadTensorflowModel({ url: asset.localUri ?? asset.uri }, []);
    const { inputs: wanted, outputs: given } = model;

    return {
      async run(inputs) {
        checkInputs(inputs, wanted);
        // The library takes whole buffers, and writes every run's outputs into the same ones.
        const outputs = await model.run(inputs.map((input) => input.slice().buffer));
        return outputs.map((buffer, n) => new ARRAY_TYPES[given[n].dataType](buffer.slice(0)));
      },
      // A run under way holds its own reference.
      close: () => model.dispose(),
    };
  },
};
