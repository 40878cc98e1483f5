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

  getFSInfo: () => phone.call(() => ({ freeSpace: phone.freeSpace })),
  exists: (path) => phone.call(() => within(path).length > 0),
  mkdir: () => phone.call(() => {}),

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
