/** op-sqlite's C++ side, on sqlite-wasm. As on a phone, foreign keys start off. */

import { phone } from '../phone';

const { capi, oo1 } = global.sqlite3;
const WRITES = /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|VACUUM|COMMIT|PRAGMA user_version =)/;
let connections = 0;

/** Opens a copy of a database file's bytes. */
export function connect(bytes) {
  const name = `/connection-${connections++}.db`;
  if (bytes) {
    capi.sqlite3_js_posix_create_file(name, new Uint8Array(bytes));
  }
  return new oo1.DB(name, 'c');
}

export const bytesOf = (db) => Buffer.from(capi.sqlite3_js_db_export(db));

function open({ name, location }) {
  const path = `${location}/${name}`;
  const db = connect(phone.disk.get(path));
  const owner = phone.process;
  const isInTransaction = () => !capi.sqlite3_get_autocommit(db);
  capi.sqlite3_db_config(db, capi.SQLITE_DBCONFIG_ENABLE_FKEY, 0, 0);

  function run(sql, params = []) {
    phone.onStatement?.(sql, params);
    const rows = db.exec({ sql, bind: params, rowMode: 'object', returnValue: 'resultRows' });
    // The disk holds what is committed and no more, as it does after SQLite's recovery.
    if (WRITES.test(sql) && !isInTransaction()) {
      phone.disk.set(path, bytesOf(db));
    }
    return { rows: Array.from(rows, (row) => ({ ...row })), rowsAffected: db.changes() };
  }

  const failure = {
    error: '[op-sqlite] statement execution error: database or disk is full',
    // For its journal.
    bytes: 300_000,
    // SQLite may answer a full disk by rolling back by itself.
    leaves: () => phone.freeSpace < 300_000 && isInTransaction() && db.exec('ROLLBACK'),
  };

  return {
    close() {},
    execute: (sql, params) =>
      owner === phone.process
        ? phone.call(() => run(sql, params), WRITES.test(sql) && failure)
        : new Promise(() => {}),
  };
}

export const proxy = { open };
