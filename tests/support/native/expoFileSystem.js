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
    this.path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  }

  get exists() {
    return phone.disk.has(this.path);
  }

  get size() {
    return phone.disk.get(this.path)?.length ?? 0;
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
