/** A folder that the learner chooses on Android. The picker takes the permission that outlasts a restart. */

import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { openBytes, writeBytes } from '../storage/bytes';
import { newFolderUnreachableError, translateNativeError } from '../storage/storageErrors';

/**
 * A content address need not hold its file's name. `info` has the names, in the order of `list`.
 * @param {Directory} directory
 */
function entriesOf(directory) {
  try {
    const [names, entries] = [directory.info().files, directory.list()];
    if (names?.length === entries.length) {
      return new Map(names.map((name, n) => [name, entries[n]]));
    }
  } catch (error) {
    throw newFolderUnreachableError(error);
  }
  throw newFolderUnreachableError();
}

/** @type {import('../../notebook/ports').Folders} */
export const folders = {
  // iOS backs the notebook up by itself.
  canChoose: Platform.OS === 'android',

  async choose(lastAddress) {
    try {
      const { uri } = await Directory.pickDirectoryAsync(lastAddress);
      // As in content://…/tree/primary:Documents/Backups
      const name = decodeURIComponent(uri).split(/[/:]/).filter(Boolean).pop() ?? '';
      return { address: uri, name };
    } catch (/** @type {any} */ error) {
      if (error?.code === 'ERR_PICKER_CANCELLED') {
        return null;
      }
      throw error;
    }
  },

  async open(address) {
    const directory = new Directory(address);
    const entries = entriesOf(directory);

    /** @param {string} name */
    async function remove(name) {
      entries.get(name)?.delete();
      entries.delete(name);
    }

    return {
      fileNames: [...entries.keys()],
      remove,

      async open(name) {
        const uri = entries.get(name)?.uri;
        return uri ? openBytes(uri) : null;
      },

      async create(name) {
        // Android would otherwise give the new file another name.
        await remove(name);
        try {
          const file = directory.createFile(name, 'application/zip');
          entries.set(name, file);
          return {
            append: (bytes) => writeBytes(file.uri, bytes, { isNew: false }),
            finish: async () => file.uri,
            discard: () => remove(name).catch(() => {}),
          };
        } catch (error) {
          throw translateNativeError(error);
        }
      },
    };
  },
};
