/** Which items and papers have been deleted, and when, so that an older backup does not add them again. */

import { insert } from './statements';

/** @import { Sql } from '../ports' */
/** @typedef {{ id: string, stamp: import('../stamps').Stamp }} Deletion */

/** @type {(tx: Sql, deletions: Deletion[]) => Promise<void>} */
export const writeDeletions = (tx, deletions) =>
  insert(
    tx,
    'deletions',
    deletions,
    'ON CONFLICT DO UPDATE SET stamp = max(stamp, excluded.stamp)',
  );

/** @type {(sql: Sql) => Promise<Deletion[]>} */
export const readDeletions = (sql) => sql('SELECT id, stamp FROM deletions');
