import { createDatabase } from './database';
import { NotebookError } from '../NotebookError';
import { FORMAT_1 } from './migrations/format1';
import { FORMAT_10 } from './migrations/format10';
import { FORMAT_11 } from './migrations/format11';
import { FORMAT_2 } from './migrations/format2';
import { FORMAT_3 } from './migrations/format3';
import { FORMAT_4 } from './migrations/format4';
import { FORMAT_5 } from './migrations/format5';
import { FORMAT_6 } from './migrations/format6';
import { FORMAT_7 } from './migrations/format7';
import { FORMAT_8 } from './migrations/format8';
import { FORMAT_9 } from './migrations/format9';

/** @import { Device, Sql } from '../ports' */

/**
 * Entry n takes a notebook from format n to format n + 1, by statements and by functions. A
 * released entry never changes: add another, and describe it in docs/storage.md.
 * @type {(string | ((sql: Sql, files: Device['files']) => Promise<void>))[][]}
 */
const MIGRATIONS = [
  FORMAT_1,
  FORMAT_2,
  FORMAT_3,
  FORMAT_4,
  FORMAT_5,
  FORMAT_6,
  FORMAT_7,
  FORMAT_8,
  FORMAT_9,
  FORMAT_10,
  FORMAT_11,
];

/** These belong to the connection, and write nothing to the file. */
const PRAGMAS = [
  'foreign_keys = ON',
  // A plain flush on iOS stops at the drive's own cache.
  'fullfsync = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
  // 2 MB, as on phones. The browser's default of 16 MB would grow with the notebook.
  'cache_size = -2000',
];

/**
 * Brings the notebook to this release's format, one transaction a step. One that is damaged, from
 * a newer release, or gone from beside its images rejects before anything is written.
 *
 * @param {Pick<Device, 'sql' | 'files'>} device
 */
export async function openDatabase({ sql: connection, files }) {
  const db = createDatabase(connection);
  for (const pragma of PRAGMAS) {
    await db.read((sql) => sql(`PRAGMA ${pragma}`));
  }

  const [{ user_version: format }] = await db.read((sql) => sql('PRAGMA user_version'));
  if (format > MIGRATIONS.length) {
    throw new NotebookError('database-newer');
  }
  if (format === 0 && (await files.hasAny('images'))) {
    throw new NotebookError('database-missing');
  }

  for (let next = format; next < MIGRATIONS.length; next++) {
    await db.write(async (tx) => {
      for (const step of MIGRATIONS[next]) {
        await (typeof step === 'string' ? tx(step) : step(tx, files));
      }
      await tx(`PRAGMA user_version = ${next + 1}`);
    });
  }
  return db;
}
