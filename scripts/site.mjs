/** Builds the browser app and serves it on loopback. */

import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { run } from './run.mjs';

export function buildSite() {
  run('expo', ['export', '--platform', 'web']);
  // LiteRT loads one of these itself, by what the browser supports.
  cpSync('node_modules/@litertjs/core/wasm', 'dist/litert', {
    recursive: true,
    filter: (file) => !/jspi|threaded/.test(file),
  });
}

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
