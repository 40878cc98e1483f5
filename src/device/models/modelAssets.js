/**
 * Each model as Metro bundles it: an asset's number on phones, and its address in the browser.
 * @type {Record<import('../../notebook/ports').ModelName, any>}
 */
export const MODEL_ASSETS = {
  // @ts-expect-error It is no module.
  eraser: require('../../../model/eraser.tflite'),
};
