/** Builds the browser app and serves it on loopback. */

import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { run } from './run.mjs';

export const buildSite = () => run('expo', ['export', '--platform', 'web']);

/**
 * @param {number} port 0 for any that is free.
 * @param {string} [folder]
 */
export async function serve(port, folder = 'dist') {
  const server = createServer(sirv(folder, { dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}
