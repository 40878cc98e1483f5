import { Asset } from 'expo-asset';

/** @returns {Promise<import('../notebook/ports').Model>} */
export async function loadEraser() {
  // Importing it starts the native runtime.
  /** @type {typeof import('react-native-fast-tflite')} */
  const { loadTensorflowModel } = require('react-native-fast-tflite');
  // Android's release builds hold it as a resource, which the library cannot open.
  // @ts-expect-error Metro gives an asset's number.
  const asset = await Asset.fromModule(require('../../model/eraser.tflite')).downloadAsync();
  const model = await loadTensorflowModel({ url: asset.localUri ?? asset.uri }, []);

  return {
    // The library wants a buffer of exactly the input's size.
    run: (input) => model.run([input.slice().buffer]),
    close: () => model.dispose(),
  };
}
