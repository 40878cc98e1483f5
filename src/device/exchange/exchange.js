import * as fs from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

import { openBytes, writeBytes } from '../storage/bytes';
import { uriOf } from '../storage/uriOfFile';

/** The one folder that Android lets other apps read from. */
const outgoingFolder = () => `${fs.CachesDirectoryPath}/outgoing`;

/** @param {string} path It may never have been written. What stays is left to the next sweep. */
const remove = (path) => fs.unlink(path).catch(() => {});

/** @type {import('../../notebook/ports').Exchange} */
export const exchange = {
  open: openBytes,

  async create(name) {
    const folder = `${outgoingFolder()}/${uuid.v4()}`;
    const uri = uriOf(`${folder}/${name}`);
    let isStarted = false;
    return {
      async append(bytes) {
        await writeBytes(uri, bytes, { isNew: !isStarted });
        isStarted = true;
      },
      finish: async () => uri,
      discard: () => remove(folder),
    };
  },

  sweep: () => remove(outgoingFolder()),

  freeSpace: async () => (await fs.getFSInfo()).freeSpace,
};
