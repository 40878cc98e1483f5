import { openAsync } from '@op-engineering/op-sqlite';

import { files } from './files.web';
import { inThisNotebook } from './folder.web';
import { toSql } from './toSql';

const LOCK = 'mistake-notebook';
const TRIAL = { path: 'reserve/trial', bytes: 4e6 };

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
 * SQLite reports a used-up quota as any other I/O error, and the browser hides how much is left.
 * A trial write tells: on a full disk it rejects in the error's place.
 * @param {unknown} error
 * @returns {Promise<never>}
 */
async function explain(error) {
  if (String(error).includes('SQLITE_IOERR')) {
    await files
      .write(TRIAL.path, new Uint8Array(TRIAL.bytes))
      // A write that failed keeps its empty file locked for a moment. The next trial takes it over.
      .finally(() => files.remove(TRIAL.path).catch(() => {}));
  }
  throw error;
}

/** @type {typeof import('./sqlite').openSql} */
export async function openSql(onWaiting) {
  await (locked ??= lockNotebook(onWaiting));
  // Asks the browser not to evict the notebook. It may prompt, and the app works either way.
  navigator.storage.persist();
  const connection = await toSql(openAsync({ name: inThisNotebook('notebook.db') }));
  /** @type {import('../notebook/ports').Sql} */
  const sql = (statement, params) => connection(statement, params).catch(explain);
  return Object.assign(sql, { close: connection.close });
}
