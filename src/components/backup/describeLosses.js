/**
 * What a ZIP lacks because the notebook could not read it. Null if it lacks nothing.
 * @param {import('i18next').TFunction} t
 * @param {import('../../notebook/backup/export/exportArchive').Losses} losses
 */
export const describeLosses = (t, { lostItems, lostImages }) =>
  [
    lostItems > 0 && t('backup.lostItems', { count: lostItems }),
    lostImages > 0 && t('backup.lostImages', { count: lostImages }),
  ]
    .filter(Boolean)
    .join(' ') || null;
