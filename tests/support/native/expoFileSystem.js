/** expo-file-system's files and handles, which answer at once, on the JavaScript thread. */

import { Platform } from 'react-native';

import { phone } from '../phone';

// iOS translates its message and gives no code.
const DISK_FULL =
  Platform.OS === 'ios' ? '磁盘空间不足' : 'Unable to write: No space left on device';

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const Paths = {
  get availableDiskSpace() {
    return phone.mishap?.hasStruck ? 0 : phone.freeSpace;
  },
};

export class File {
  constructor(uri) {
    this.uri = uri;
    this.path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  }

  get exists() {
    return phone.disk.has(this.path);
  }

  get size() {
    return phone.disk.get(this.path)?.length ?? 0;
  }

  delete() {
    phone.callNow(() => phone.disk.delete(this.path), { frees: true, error: 'Unable to delete' });
  }

  create({ overwrite }) {
    if (this.exists && !overwrite) {
      throw new Error('Unable to create file: it already exists');
    }
    phone.callNow(() => phone.disk.set(this.path, Buffer.alloc(0)));
  }

  open(mode) {
    const { path } = this;
    if (!this.exists) {
      throw new Error(`No such file: ${path}`);
    }
    const append = (bytes) => phone.disk.set(path, Buffer.concat([phone.disk.get(path), bytes]));

    return {
      offset: 0,
      readBytes(length) {
        const read = () => phone.disk.get(path).subarray(this.offset, (this.offset += length));
        return new Uint8Array(phone.callNow(read));
      },
      writeBytes(bytes) {
        if (mode !== FileMode.Append) {
          throw new Error('File opened read-only');
        }
        phone.callNow(() => append(bytes), {
          error: DISK_FULL,
          bytes: bytes.length,
          leaves: () => append(bytes.subarray(0, Math.min(bytes.length / 2, phone.freeSpace))),
        });
      },
      close() {},
    };
  }
}

const addressOf = (name) => `content://storage/tree/primary%3ADocuments%2F${name}/`;

/** A folder of Android's Storage Access Framework. The phone's disk holds its files by their addresses. */
export class Directory {
  static pickDirectoryAsync = () =>
    phone.call(() => {
      if (!phone.nextFolder) {
        throw Object.assign(new Error('The file picker was cancelled by the user'), {
          code: 'ERR_PICKER_CANCELLED',
        });
      }
      phone.allowedFolders.add(addressOf(phone.nextFolder));
      return new Directory(addressOf(phone.nextFolder));
    });

  constructor(uri) {
    this.uri = uri;
  }

  #names() {
    if (!phone.allowedFolders.has(this.uri)) {
      throw new Error("Missing 'READ' permission for accessing the file.");
    }
    const start = decodeURIComponent(this.uri);
    return [...phone.disk.keys()]
      .filter((path) => path.startsWith(start))
      .map((path) => path.slice(start.length));
  }

  info = () => ({ exists: true, files: this.#names() });

  list = () => this.#names().map((name) => new File(this.uri + encodeURIComponent(name)));

  createFile(name) {
    const free = this.#names().includes(name) ? name.replace('.zip', ' (1).zip') : name;
    const file = new File(this.uri + encodeURIComponent(free));
    file.create({});
    return file;
  }
}
