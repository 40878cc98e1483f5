/** The functions of react-native-fs that list, measure, copy and move. */

import { Platform } from 'react-native';

import { phone } from '../phone';

const refusal = (code, message) => Object.assign(new Error(message), { code });
const missing = (path) => refusal('ENOENT', `ENOENT: no such file or directory, open '${path}'`);

/** It drops `file://` without unescaping the rest. */
const normalise = (path) => path.replace(/^file:\/\//, '');

function bytesAt(path) {
  const bytes = phone.disk.get(normalise(path));
  if (!bytes) {
    throw missing(path);
  }
  return bytes;
}

/** The disk keeps no times, so a file's place in it stands for its age. */
function describe(path) {
  const isFile = phone.disk.has(path);
  return {
    path,
    name: path.split('/').at(-1),
    size: phone.disk.get(path)?.length ?? 0,
    mtime: new Date(1000 * [...phone.disk.keys()].indexOf(path)),
    isFile: () => isFile,
    isDirectory: () => !isFile,
  };
}

export const readDir = (folder) =>
  phone.call(() => {
    const names = [...phone.disk.keys()]
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1).split('/')[0]);
    if (names.length === 0) {
      throw missing(folder);
    }
    return [...new Set(names)].map((name) => describe(`${folder}/${name}`));
  });

export const stat = (path) => phone.call(() => bytesAt(path) && describe(normalise(path)));

/** Runs a write whose failure is a full disk, as each platform words it. */
function write(work, leaves) {
  return phone.call(work, { error: 'full', leaves }).catch((error) => {
    if (error.code) {
      throw error;
    }
    throw Platform.OS === 'ios'
      ? refusal('NSCocoaErrorDomain:640', '磁盘空间不足')
      : refusal('RNFS', 'write failed: ENOSPC (No space left on device)');
  });
}

/** On Android it also reads `content://` addresses, which the disk holds as they are. */
export const copyFile = (from, to) =>
  write(
    () => phone.disk.set(to, bytesAt(from)),
    () => phone.disk.set(to, bytesAt(from).subarray(0, 1)),
  );

/** Moves a folder too. */
export const moveFile = (from, to) =>
  write(() => {
    const source = normalise(from);
    const moved = [...phone.disk].filter(
      ([path]) => path === source || path.startsWith(`${source}/`),
    );
    if (moved.length === 0) {
      throw missing(from);
    }
    for (const [path, bytes] of moved) {
      phone.disk.delete(path);
      phone.disk.set(to + path.slice(source.length), bytes);
    }
  });
