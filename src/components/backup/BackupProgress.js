import { useTranslation } from 'react-i18next';

import { Notice } from '../controls/Notice';
import { ProgressSheet } from '../sheets/ProgressSheet';

/**
 * A backup's progress while it runs, and afterwards what went wrong.
 * @param {{ backup: import('./useBackup').Backup }} props
 */
export function BackupProgress({ backup: { task, trouble } }) {
  const { t } = useTranslation();
  return (
    <>
      <ProgressSheet title={t('backup.running')} task={task} />
      <Notice isInset message={trouble} />
    </>
  );
}
