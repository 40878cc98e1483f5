import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';

import { openBytes, writeBytes } from './bytes';
import { notebookFolder } from './folder';
import { uriOf, uriOfFile } from './uriOfFile';

/** @param {string} path */
const absolute = (path) => `${notebookFolder()}/${path}`;

/** @param {string} path Absolute. */
const entriesOf = async (path) => ((await exists(path)) ? readDir(path) : []);

/** @type {import('../../notebook/ports').Files} */
export const files = {
  write: (path, bytes) => writeBytes(uriOf(absolute(path)), bytes, { isNew: true }),

  async open(path) {
    const uri = await uriOfFile(absolute(path));
    return uri ? openBytes(uri) : null;
  },

  async remove(path) {
    if (await exists(absolute(path))) {
      await unlink(absolute(path));
    }
  },

  hasAny: async (folder) => (await entriesOf(absolute(folder))).length > 0,

  async measure() {
    const entries = [
      ...(await entriesOf(notebookFolder())),
      ...(await entriesOf(absolute('images'))),
    ];
    return entries.reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);
  },
};
