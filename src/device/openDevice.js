/** The one place where the adapters are put together. */

import { openBilling } from './billing';
import { codec } from './codec';
import { sweepIncoming } from './documents';
import { exchange } from './exchange';
import { files } from './files';
import { setNotebookAside } from './folder';
import { lettering } from './lettering';
import { models } from './models';
import { recoverPhoto } from './picker';
import { openSql } from './sqlite';

/** @type {import('../notebook/ports').Host['openDevice']} */
export async function openDevice(onWaiting) {
  const sql = await openSql(onWaiting);
  return {
    sql,
    files,
    exchange,
    codec,
    lettering,
    models,
    billing: openBilling(),
    now: () => Date.now(),
    close: sql.close,
  };
}

/** @type {import('../notebook/ports').Host} */
export const host = { openDevice, setNotebookAside, recoverPhoto, sweepIncoming };
