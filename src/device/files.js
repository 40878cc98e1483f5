import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';

import { openBytes, writeBytes } from './bytes';
import { notebookFolder } from './folder';
import { uriOf } from './uriOfFile';

/** @param {string} path */
const absolute = (path) => `${notebookFolder()}/${path}`;

/** @param {string} path Absolute. */
const entriesOf = async (path) => ((await exists(path)) ? readDir(path) : []);

/** @type {import('../notebook/ports').Files} */
export const files = {
  write: (path, bytes) => writeBytes(uriOf(absolute(path)), bytes, { isNew: true }),

  open: (path) => openBytes(uriOf(absolute(path))),

  async remove(path) {
    if (await exists(absolute(path))) {
      await unlink(absolute(path));
    }
  },

  hasAny: async (folder) => (await entriesOf(absolute(folder))).length > 0,
};
