import { openAsync } from '@op-engineering/op-sqlite';

import { inThisNotebook } from './folder.web';
import { newStorageFullError } from './storageErrors';
import { toSql } from './toSql';

const LOCK = 'mistake-notebook';

/** @type {Promise<void> | undefined} */
let locked;

/**
 * Resolves once this tab alone holds the notebook, which it then does until it closes.
 * @param {() => void} onWaiting
 * @returns {Promise<void>}
 */
function lockNotebook(onWaiting) {
  return new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) {
          return holdForever();
        }
        onWaiting();
        return navigator.locks.request(LOCK, holdForever);
      })
      .catch(reject);
  });
}

/**
 * sqlite-wasm reports a used-up quota as a plain I/O error. In the private file system nothing else
 * fails a write, and the browser hides how much room is left.
 * @param {unknown} error
 * @param {string} statement
 */
const withCause = (error, statement) =>
  String(error).includes('SQLITE_IOERR') && !/^\s*SELECT/.test(statement)
    ? newStorageFullError(error)
    : error;

/** @type {typeof import('./sqlite').openSql} */
export async function openSql(onWaiting) {
  await (locked ??= lockNotebook(onWaiting));
  // Asks the browser not to evict the notebook. It may prompt, and the app works either way.
  navigator.storage.persist();
  const connection = await toSql(openAsync({ name: inThisNotebook('notebook.db') }));
  /** @type {import('../../notebook/ports').Sql} */
  const sql = (statement, params) =>
    connection(statement, params).catch((error) => Promise.reject(withCause(error, statement)));
  return Object.assign(sql, { close: connection.close });
}
