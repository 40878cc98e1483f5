import { Platform } from 'react-native';

import { phone } from '../phone';

const within = (path) =>
  [...phone.disk.keys()].filter((file) => file === path || file.startsWith(`${path}/`));

module.exports = {
  __esModule: true,
  get DocumentDirectoryPath() {
    return `${phone.home}/Documents`;
  },
  get TemporaryDirectoryPath() {
    return `${phone.home}/tmp`;
  },
  get CachesDirectoryPath() {
    return `${phone.home}/cache`;
  },
  ExternalDirectoryPath: '/storage/emulated/0/Android/data/app/files',
  ExternalCachesDirectoryPath: '/storage/emulated/0/Android/data/app/cache',

  getFSInfo: () => phone.call(() => ({ freeSpace: phone.isFull ? 0 : 1e10 })),
  exists: (path) => phone.call(() => within(path).length > 0),
  mkdir: () => phone.call(() => {}),

  writeFile(path, content, encoding) {
    const bytes = Buffer.from(content, encoding);
    return phone.call(() => phone.disk.set(path, bytes), {
      error: Platform.OS === 'ios' ? 'ENOENT: no such file or directory' : 'write failed: ENOSPC',
      leaves: () => phone.disk.set(path, bytes.subarray(0, bytes.length / 2)),
    });
  },

  unlink: (path) =>
    phone.call(
      () => {
        if (within(path).length === 0) {
          throw new Error('ENOENT: no such file or directory');
        }
        within(path).forEach((file) => phone.disk.delete(file));
      },
      { error: 'EIO: i/o error', frees: true },
    ),
};
