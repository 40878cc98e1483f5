/** The one place where the adapters are put together. */

import { openBilling } from './billing/billing';
import { recoverPhoto } from './capture/picker';
import { codec } from './drawing/codec';
import { lettering } from './drawing/lettering';
import { sweepIncoming } from './exchange/documents';
import { exchange } from './exchange/exchange';
import { folders } from './exchange/folders';
import { models } from './models/models';
import { files } from './storage/files';
import { bringBack, listSetAside, setNotebookAside } from './storage/folder';
import { openSql } from './storage/sqlite';

/** @type {import('../notebook/ports').Host['openDevice']} */
export async function openDevice(onWaiting) {
  const sql = await openSql(onWaiting);
  return {
    sql,
    files,
    exchange,
    folders,
    codec,
    lettering,
    models,
    billing: openBilling(),
    now: () => Date.now(),
    close: sql.close,
  };
}

/** @type {import('../notebook/ports').Host} */
export const host = {
  openDevice,
  setNotebookAside,
  listSetAside,
  bringBack,
  recoverPhoto,
  sweepIncoming,
};
