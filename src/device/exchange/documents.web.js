import { blobHandle } from '../storage/blobHandle.web';
import { chooseFile } from '../system/chooseFile.web';

let isChoosing = false;

/** @type {typeof import('./documents').pickZip} */
export async function pickZip() {
  if (isChoosing) {
    return null;
  }
  isChoosing = true;
  // No `accept`: it would grey out a renamed archive.
  const file = await chooseFile();
  isChoosing = false;
  return file && { ...blobHandle(file), name: file.name };
}

/** @type {typeof import('./documents').onFileOpened} */
export const onFileOpened = () => () => {};

/** @type {typeof import('./documents').sweepIncoming} */
export const sweepIncoming = async () => {};

/** @param {import('./documents').OutgoingFile} file */
function download({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** @type {typeof import('./documents').saveFile} */
export async function saveFile(file) {
  download(file);
  // A page is never told what became of a download.
  return true;
}

/** @type {typeof import('./documents').shareFile} */
export const shareFile = saveFile;
