/** @import { Tensor } from '../../notebook/ports' */

/** @type {Record<string, Uint8ArrayConstructor | Int32ArrayConstructor | Float32ArrayConstructor>} */
export const ARRAY_TYPES = { uint8: Uint8Array, int32: Int32Array, float32: Float32Array };

/**
 * The phones' runtime would ignore an input of the wrong size, and run on the last one.
 * @param {Tensor[]} inputs
 * @param {{ dataType: string, shape: ArrayLike<number> }[]} wanted
 */
export function checkInputs(inputs, wanted) {
  wanted.forEach(({ dataType, shape }, n) => {
    const length = Array.from(shape).reduce((product, size) => product * size, 1);
    if (!(inputs[n] instanceof ARRAY_TYPES[dataType]) || inputs[n].length !== length) {
      throw new TypeError(`The model’s input ${n} must be ${length} values of ${dataType}`);
    }
  });
}
