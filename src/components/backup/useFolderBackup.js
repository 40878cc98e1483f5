import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../data/useNotebook';
import { useRead } from '../data/useRead';
import { describeError } from '../language/describeError';

/** The automatic backup's folder, if there is one, and what is wrong with the backup, in words. */
export function useFolderBackup() {
  const { t } = useTranslation();
  const { onFolderBackupChange, getFolderBackupState } = useNotebook();
  const { isRunning, fault } = useSyncExternalStore(onFolderBackupChange, getFolderBackupState);
  const folder = useRead('readSettings')?.folderBackup ?? null;
  return {
    folder,
    isRunning,
    failure: folder && fault ? t('folder.failed', { cause: describeError(t, fault) }) : null,
    loss: folder?.lostImages ? t('folder.lostImages', { count: folder.lostImages }) : null,
  };
}
