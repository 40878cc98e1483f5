/** The native sides of the document picker, the share sheet and `Linking`, under their own JavaScript. */

import * as fs from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';

import { phone } from '../phone';

const isIos = Platform.OS === 'ios';
const refusal = (code, message = code) => Object.assign(new Error(message), { code });
const urlListeners = new Map();

/** Never reset: the adapter outlives a simulated kill, and remembers addresses. */
let deliveries = 0;

/** iOS copies the file into the app's folder. Android lends an address in another app. */
function deliver({ bytes, name = 'notebook.zip' }, iosFolder) {
  const id = ++deliveries;
  const escaped = encodeURIComponent(name);
  if (isIos) {
    phone.disk.set(`${iosFolder}/${id}/${name}`, Buffer.from(bytes));
    return { name, uri: `file://${iosFolder}/${id}/${escaped}` };
  }
  const uri = `content://documents/${id}/primary%3ADownload%2F${escaped}`;
  phone.disk.set(uri, Buffer.from(bytes));
  return { name, uri };
}

const inbox = () => `${fs.DocumentDirectoryPath}/Inbox`;

export const documents = {
  reset() {
    /** What the picker meets next: `{ bytes, name }`, `{ error }` with a code, or null to cancel. */
    this.nextPick = null;
    /** How Save to Files ends: 'save', 'cancel', 'full' or 'fail'. */
    this.saveAnswer = 'save';
    /** How the share sheet ends: 'share', 'cancel' or 'fail'. */
    this.shareAnswer = 'share';
    /** Each is `{ name, bytes }`. */
    this.saved = [];
    this.shared = [];

    this.launch = null;
    this.dialogOwner = null;
    urlListeners.clear();
    Linking.getInitialURL.mockImplementation(() =>
      phone.call(() => (this.launch?.process === phone.process ? this.launch.uri : null)),
    );
    Linking.addEventListener.mockImplementation((_event, listener) => {
      urlListeners.set(listener, phone.process);
      return { remove: () => urlListeners.delete(listener) };
    });
  },

  /** Makes the next start of the app one that opens `{ bytes, name }`. */
  startWith(file) {
    this.launch = { uri: deliver(file, inbox()).uri, process: phone.process + 1 };
  },

  /** Opens `{ bytes, name }` with the running app. */
  open(file) {
    this.openUrl(deliver(file, inbox()).uri);
  },

  openUrl(url) {
    urlListeners.forEach((process, listener) => process === phone.process && listener({ url }));
  },

  /** The copies of incoming files that take up the app's storage. */
  get incomingFiles() {
    return [...phone.disk.keys()].filter((path) => /\/incoming\/|Inbox\//.test(path));
  },
};

/** Only one can be open. */
async function dialog(work) {
  if (documents.dialogOwner === phone.process) {
    throw refusal('ASYNC_OP_IN_PROGRESS');
  }
  documents.dialogOwner = phone.process;
  return phone.call(work).finally(() => (documents.dialogOwner = null));
}

function read(uri) {
  const bytes = !uri.includes(' ') && phone.readUri(uri);
  if (!bytes) {
    throw refusal('EUNSPECIFIED', 'open failed: ENOENT (No such file or directory)');
  }
  return { name: decodeURIComponent(uri.split('/').at(-1)), bytes };
}

function chooseDestination() {
  // On iOS the system's own dialog reports a failure, and then only Cancel is left.
  if (documents.saveAnswer === 'cancel' || (isIos && documents.saveAnswer !== 'save')) {
    throw refusal('OPERATION_CANCELED');
  }
}

function saveOnIos({ sourceUris: [uri], copy }) {
  chooseDestination();
  documents.saved.push(read(uri));
  if (!copy) {
    phone.disk.delete(decodeURIComponent(uri.replace('file://', '')));
  }
  return [{ uri: 'file:///Files/saved', error: null }];
}

function writeOnAndroid({ uri, source, fileName }) {
  if (documents.saveAnswer === 'full') {
    throw refusal('EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)');
  }
  if (documents.saveAnswer === 'fail') {
    return [{ uri, error: 'No output stream found for destination file' }];
  }
  documents.saved.push({ ...read(source), name: fileName });
  return [{ uri, error: null }];
}

export const RNDocumentPicker = {
  pick: ({ type }) =>
    dialog(() => {
      const { nextPick } = documents;
      const isOffered =
        ['*/*', 'public.item'].includes(type[0]) || nextPick?.name?.endsWith('.zip');
      if (!nextPick || nextPick.error || !isOffered) {
        throw refusal(nextPick?.error ?? 'OPERATION_CANCELED');
      }
      return [deliver(nextPick, `${fs.TemporaryDirectoryPath}/app-Inbox`)];
    }),

  saveDocument: ({ sourceUris: [source], fileName }) =>
    dialog(() => {
      chooseDestination();
      return { uri: 'content://documents/saved', source, fileName };
    }),

  writeDocuments: (options) =>
    isIos ? dialog(() => saveOnIos(options)) : phone.call(() => writeOnAndroid(options)),
};

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: () => phone.call(() => false),

  open: ({ url, urls: [uri] = [url] }) =>
    phone.call(() => {
      // Android's file provider exposes this folder alone.
      const isExposed = isIos || uri.startsWith(`file://${fs.CachesDirectoryPath}/outgoing/`);
      if (documents.shareAnswer === 'fail' || !isExposed) {
        throw refusal('error', 'activityError');
      }
      const isChosen = documents.shareAnswer === 'share';
      if (isChosen) {
        documents.shared.push(read(uri));
      }
      // On Android the chooser's RESULT_CANCELED can come first, whatever was chosen.
      return { success: isChosen && isIos, message: '' };
    }),
};
