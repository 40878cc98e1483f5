import { openAsync } from '@op-engineering/op-sqlite';

import { toSql } from './toSql';

const LOCK = 'mistake-notebook';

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

/** @type {typeof import('./sqlite').openSql} */
export async function openSql(onWaiting) {
  await lockNotebook(onWaiting);
  // Asks the browser not to evict the notebook. It may prompt, and the app works either way.
  navigator.storage.persist();
  return toSql(await openAsync({ name: 'notebook.db' }));
}
