import { useTranslation } from 'react-i18next';

import { Notice } from '../controls/Notice';
import { ProgressSheet } from '../sheets/ProgressSheet';

/**
 * A backup's progress while it runs, and afterwards what went wrong.
 * @param {{ backup: import('./useBackup').Backup }} props
 */
export function BackupProgress({ backup: { task, lostImages } }) {
  const { t } = useTranslation();
  const warning = lostImages > 0 ? t('backup.lostImages', { count: lostImages }) : null;
  return (
    <>
      <ProgressSheet title={t('backup.running')} task={task} />
      <Notice isInset message={task.error ?? warning} />
    </>
  );
}
