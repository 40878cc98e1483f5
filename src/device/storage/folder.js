import { DocumentDirectoryPath, exists, moveFile, readDir } from '@dr.pogodin/react-native-fs';

/** @import { Host } from '../../notebook/ports' */

/**
 * Holds the database and the images, so the phone's backup takes them together. iOS moves it
 * between updates: store no path that starts with it.
 */
export const notebookFolder = () => `${DocumentDirectoryPath}/notebook`;

const SET_ASIDE = /^notebook-set-aside-(\d+)$/;

/** @type {Host['listSetAside']} */
export async function listSetAside() {
  const entries = await readDir(DocumentDirectoryPath);
  return entries
    .flatMap(({ name }) => SET_ASIDE.exec(name)?.[1] ?? [])
    .map((id) => ({ id, time: Number(id) }))
    .sort((a, b) => b.time - a.time);
}

/** @type {Host['setNotebookAside']} */
export async function setNotebookAside() {
  let time = Date.now();
  while (await exists(`${notebookFolder()}-set-aside-${time}`)) {
    time++;
  }
  await moveFile(notebookFolder(), `${notebookFolder()}-set-aside-${time}`);
}

/** @type {Host['bringBack']} */
export async function bringBack(id) {
  await setNotebookAside();
  await moveFile(`${notebookFolder()}-set-aside-${id}`, notebookFolder());
}
