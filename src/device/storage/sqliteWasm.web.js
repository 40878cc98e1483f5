/** What op-sqlite's worker gets in place of `@sqlite.org/sqlite-wasm`: see metro.config.js. */

import sqlite3InitModule from '@sqlite.org/sqlite-wasm';

const OPEN_ATTEMPTS = 30;
const RETRY_MS = 100;

export default async function initSqlite() {
  // @ts-expect-error Metro gives an asset's address.
  const wasmUrl = require('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  // @ts-expect-error The typings leave out Emscripten's options.
  const sqlite3 = await sqlite3InitModule({ locateFile: () => wasmUrl });
  const install = sqlite3.installOpfsSAHPoolVfs;

  sqlite3.installOpfsSAHPoolVfs = async (options) => {
    // By default sqlite-wasm answers any failure to open its storage by deleting it.
    const safe = { ...options, preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
    for (let attempt = 1; ; attempt++) {
      try {
        const pool = await install(safe);
        // A database that was set aside keeps its slot. The next one needs two, with its journal.
        await pool.reserveMinimumCapacity(pool.getFileCount() + 2);
        return pool;
      } catch (error) {
        if (attempt === OPEN_ATTEMPTS) {
          throw error;
        }
        // The worker of a tab that has just closed can hold the files a little longer.
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  };
  return sqlite3;
}
