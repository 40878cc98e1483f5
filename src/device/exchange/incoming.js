/**
 * Local copies of files from other apps. Not the document picker's `keepLocalCopy`: when it fails
 * or is killed, it leaves part of a file in a folder whose name it never tells.
 */

import * as fs from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';
import uuid from 'react-native-uuid';

import { translateNativeError } from '../storage/storageErrors';
import { uriOfFile } from '../storage/uriOfFile';

/**
 * A file that can be read until it is released.
 * @typedef {{ uri: string, name: string, release: () => void }} IncomingFile
 */

const incomingFolder = () => `${fs.CachesDirectoryPath}/incoming`;

/** Where iOS puts its own copy of a file that is opened with the app. */
const inbox = () => `${fs.DocumentDirectoryPath}/Inbox`;

/**
 * The path of the latest copy of each address.
 * @type {Map<string, string>}
 */
const copies = new Map();

/** @param {string} path What cannot be removed now is left to the next sweep. */
const remove = (path) => fs.unlink(path).catch(() => {});

/** @param {string} folder Missing until something has been put in it. */
async function pathsIn(folder) {
  const entries = await fs.readDir(folder).catch(() => []);
  // Not their own `path`, which iOS may spell with /private in front.
  return entries.map(({ name }) => `${folder}/${name}`);
}

/**
 * @param {string} address
 * @param {string} path
 */
async function bringTo(address, path) {
  await fs.mkdir(incomingFolder());
  if (Platform.OS === 'android') {
    return fs.copyFile(address, path);
  }
  // iOS has made the app a copy already, so a move needs no more room.
  const source = decodeURIComponent(address.slice('file://'.length));
  await fs.moveFile(source, path).catch(async (error) => {
    await remove(source);
    throw error;
  });
}

/**
 * @param {string} address `content://` on Android, an escaped `file://` on iOS.
 * @param {string | null} [name] Without it, the end of the address, which on Android may be a number.
 * @returns {Promise<IncomingFile>}
 */
export async function receiveFile(address, name) {
  const path = `${incomingFolder()}/${uuid.v4()}`;
  copies.set(address, path);
  try {
    await bringTo(address, path);
    return {
      uri: /** @type {string} */ (await uriOfFile(path)),
      name: name ?? decodeURIComponent(address.split('?')[0]).replace(/^.*[/:]/s, ''),
      release: () => remove(path),
    };
  } catch (error) {
    await remove(path);
    throw translateNativeError(error);
  }
}

/**
 * Removes what a killed run left. Call it at start: it spares the file that the app was started
 * with, and lists the folders first so that it never sees a later one.
 */
export async function sweepIncoming() {
  const [copied, delivered] = await Promise.all([
    pathsIn(incomingFolder()),
    Platform.OS === 'ios' ? pathsIn(inbox()) : [],
  ]);
  const startedWith = await Linking.getInitialURL();
  const stale = startedWith
    ? copied.filter((path) => path !== copies.get(startedWith))
    : [...copied, ...delivered];
  await Promise.all(stale.map(remove));
}
