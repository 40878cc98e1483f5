/** Files that come from other apps or go to them. */

import { Linking, Platform } from 'react-native';

import { receiveFile } from './incoming';
import { translateNativeError } from '../storage/storageErrors';

export { sweepIncoming } from './incoming';

/** @typedef {import('./incoming').IncomingFile} IncomingFile */

/**
 * On phones `uri` is an escaped address in the cache's `outgoing/` folder, ending in `name`.
 * @typedef {{ uri: string, name: string, mimeType: string }} OutgoingFile
 */

// Importing either library starts its native module, which most runs never need.
const loadPicker = () => require('@react-native-documents/picker');
const loadShare = () => require('react-native-share').default;

/**
 * Cancelled, or a second tap while the first dialog is open.
 * @param {any} error
 */
function isDismissal(error) {
  const { OPERATION_CANCELED, IN_PROGRESS } = loadPicker().errorCodes;
  return [OPERATION_CANCELED, IN_PROGRESS].includes(error?.code);
}

/** @returns {Promise<IncomingFile | null>} Null when cancelled or already open. */
export async function pickZip() {
  const { pick, types } = loadPicker();
  try {
    // The system goes by the extension, and would grey out a renamed archive.
    const [{ uri, name }] = await pick({ mode: 'import', type: types.allFiles });
    return await receiveFile(uri, name);
  } catch (error) {
    if (isDismissal(error)) {
      return null;
    }
    throw error;
  }
}

/**
 * The system repeats the address that started the app to whoever asks, for as long as it runs.
 * @type {Set<string>}
 */
const announced = new Set();

/**
 * Calls the listener for the file that started the app, once, and for each one opened later.
 * @param {(receive: () => Promise<IncomingFile>) => void} listener
 * @returns {() => void} Stops listening.
 */
export function onFileOpened(listener) {
  let isListening = true;

  /** @param {string} address */
  function announce(address) {
    if (isListening && /^(file|content):/.test(address)) {
      announced.add(address);
      listener(() => receiveFile(address));
    }
  }

  const subscription = Linking.addEventListener('url', ({ url }) => announce(url));
  Linking.getInitialURL().then((url) => url && !announced.has(url) && announce(url));
  return () => {
    isListening = false;
    subscription.remove();
  };
}

/**
 * Save to Files.
 * @param {OutgoingFile} file
 * @returns {Promise<boolean>} True once it is saved, false when cancelled.
 */
export async function saveFile({ uri, name, mimeType }) {
  try {
    // Without `copy`, iOS moves the file.
    const options = { sourceUris: [uri], fileName: name, mimeType, copy: true };
    const [{ error }] = await loadPicker().saveDocuments(options);
    if (error) {
      throw new Error(error);
    }
    return true;
  } catch (error) {
    if (isDismissal(error)) {
      return false;
    }
    throw translateNativeError(error);
  }
}

/**
 * Opens the share sheet. The chosen app may read the file after this has resolved.
 * @param {OutgoingFile} file
 * @returns {Promise<boolean>} False only when it was surely cancelled.
 */
export async function shareFile({ uri, mimeType }) {
  const { success } = await loadShare().open({ url: uri, type: mimeType, failOnCancel: false });
  // Android reports a cancel whenever the chosen app returns no result, as most do.
  return success || Platform.OS === 'android';
}
