import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveFile } from '../../device/exchange/documents';
import { useNotebook } from '../data/useNotebook';
import { useLongTask } from '../hooks/useLongTask';

/** @typedef {ReturnType<typeof useBackup>} Backup */

/** Backs the notebook up and opens Save to Files. Show it with `BackupProgress`. */
export function useBackup() {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useLongTask();
  const [result, setResult] = useState({ isSaved: false, lostImages: 0 });

  return {
    task,
    ...result,
    start: () =>
      task.run(async (watcher) => {
        setResult({ isSaved: false, lostImages: 0 });
        setResult(await notebook.backUp(t('backup.fileName'), saveFile, watcher));
      }),
  };
}
