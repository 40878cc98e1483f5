import { insert } from '../storage/statements';

/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */

/**
 * @typedef {object} Preferences
 * @property {boolean} reminderOn What the learner wants. The system has its own say.
 * @property {string} reminderTime `HH:mm`.
 * @property {'en' | 'zh' | null} language Null follows the device.
 * @property {number | null} lastBackupAt
 * @property {import('../stamps').Stamp} lastBackupStamp What has changed since is in no backup.
 * @property {number | null} backupHintDismissedAt
 * @property {import('../backup/folder/extendBackup').FolderBackup | null} folderBackup
 */

/** @typedef {Preferences & import('../subscription/plan').Entitlement} Settings */

/** The subscription belongs to the store's account: no backup holds it, and Clear all leaves it. */
export const NO_ENTITLEMENT = {
  entitlementActive: false,
  entitlementCheckedAt: 0,
  entitlementSeenAt: 0,
  isCustomer: false,
};

/** @type {Settings} */
const DEFAULTS = {
  ...NO_ENTITLEMENT,
  reminderOn: false,
  reminderTime: '19:00',
  language: null,
  lastBackupAt: null,
  lastBackupStamp: 0,
  backupHintDismissedAt: null,
  folderBackup: null,
};

/**
 * Only what has been set.
 * @param {Sql} sql
 * @returns {Promise<Partial<Settings>>}
 */
export async function readStoredSettings(sql) {
  const rows = await sql('SELECT name, json FROM settings');
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

/**
 * @param {Sql} sql
 * @returns {Promise<Settings>}
 */
export const readSettings = async (sql) => ({ ...DEFAULTS, ...(await readStoredSettings(sql)) });

/**
 * @param {Transaction} tx
 * @param {Partial<Settings>} changes
 */
export async function writeSettings(tx, changes) {
  const rows = Object.entries(changes).map(([name, value]) => ({
    name,
    json: JSON.stringify(value),
  }));
  await insert(tx, 'settings', rows, 'ON CONFLICT DO UPDATE SET json = excluded.json');
  tx.report('settings');
}
