import { blobHandle } from './blobHandle.web';

/**
 * @param {Record<string, string>} attributes
 * @returns {Promise<import('./sources').Outcome>}
 */
function chooseFile(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries({ accept: 'image/*', ...attributes })) {
    input.setAttribute(name, value);
  }

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { type: 'image', image: blobHandle(file) } : { type: 'cancelled' });
    };
    // Safari fires no event for an input outside the document.
    document.body.append(input);
    input.click();
  });
}

/** @type {typeof import('./picker').takePhoto} */
export const takePhoto = () => chooseFile({ capture: 'environment' });

/** @type {typeof import('./picker').choosePhoto} */
export const choosePhoto = () => chooseFile({});

/** @type {typeof import('./picker').recoverPhoto} */
export const recoverPhoto = async () => null;
