import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLosses } from './describeLosses';
import { saveFile } from '../../device/exchange/documents';
import { useNotebook } from '../data/useNotebook';
import { useLongTask } from '../hooks/useLongTask';

/** @typedef {ReturnType<typeof useBackup>} Backup */

const NOT_SAVED = { isSaved: false, lostItems: 0, lostImages: 0 };

/** Backs the notebook up and opens Save to Files. Show it with `BackupProgress`. */
export function useBackup() {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useLongTask();
  const [result, setResult] = useState(NOT_SAVED);

  return {
    task,
    isSaved: result.isSaved,
    /** Why it failed, or what it lacks. */
    trouble: task.error ?? describeLosses(t, result),
    start: () =>
      task.run(async (watcher) => {
        setResult(NOT_SAVED);
        setResult(await notebook.backUp(t('backup.fileName'), saveFile, watcher));
      }),
  };
}
