import { dayOf, daysBetween } from '../days';
import { DAYS_OF_TRAVEL } from '../review/dueDay';
import { readSettings } from '../settings/settings';

const QUIET_DAYS = 14;
const ITEMS_WORTH_LOSING = 5;

/**
 * Whether to mention backing up: several items have changed or arrived since the last backup, and
 * neither that nor the hint's dismissal is recent. A time that is still days ahead came from a wrong
 * clock, and counts as never.
 * @param {import('../ports').Sql} sql
 * @param {import('../days').Day} today
 */
export async function readNeedsBackup(sql, today) {
  /** @param {number | null} time */
  function isRecent(time) {
    const days = time ? daysBetween(dayOf(time), today) : Infinity;
    return days >= -DAYS_OF_TRAVEL && days <= QUIET_DAYS;
  }
  const settings = await readSettings(sql);
  if (
    settings.folderBackup ||
    [settings.lastBackupAt, settings.backupHintDismissedAt].some(isRecent)
  ) {
    return false;
  }
  const changed = await sql('SELECT 1 FROM items WHERE changeStamp > ? LIMIT ?', [
    settings.lastBackupStamp,
    ITEMS_WORTH_LOSING,
  ]);
  return changed.length === ITEMS_WORTH_LOSING;
}
