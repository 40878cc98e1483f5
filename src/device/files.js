/* global btoa */
import { exists, getFSInfo, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';

import { notebookFolder } from './folder';
import { storageFull } from './storageFull';
import { uriOfFile } from './uriOfFile';

/** @param {string} path */
const absolute = (path) => `${notebookFolder()}/${path}`;

export const files = {
  /**
   * @param {string} path
   * @param {any} jpeg Base64, from the codec.
   */
  async write(path, jpeg) {
    // iOS reports a full disk as a missing file, so ask first. Base64's extra third is the margin.
    if ((await getFSInfo()).freeSpace < jpeg.length) {
      throw storageFull();
    }
    await mkdir(absolute(path.slice(0, path.lastIndexOf('/'))));
    await writeFile(
      absolute(path),
      btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join('')),
      'base64',
    );
  },

  /** @param {string} path */
  async open(path) {
    const uri = await uriOfFile(absolute(path));
    if (!uri) {
      throw new Error(`Missing file: ${path}`);
    }
    return { uri, release() {} };
  },

  /** @param {string} path */
  async remove(path) {
    if (await exists(absolute(path))) {
      await unlink(absolute(path));
    }
  },
};
