import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferZipContext } from './useImport';
import { Notice } from '../controls/Notice';
import { useNotebook } from '../data/useNotebook';
import { useTask } from '../hooks/useTask';
import { formatTime } from '../language/dates';
import { ChoiceSheet } from '../sheets/ChoiceSheet';

/** @import { BackupInFolder } from './useImport' */

/**
 * Restores from the folder of an automatic backup, and asks which where it holds several. Shows
 * nothing on a device that cannot choose a folder.
 * @param {{ control: (props: { label: string, onPress: () => void }) => import('react').ReactNode }} props
 */
export function FolderRestore({ control }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const offer = use(OfferZipContext);
  const task = useTask();
  const [choices, setChoices] = useState(/** @type {BackupInFolder[] | null} */ (null));

  /** @param {BackupInFolder} backup */
  function restore(backup) {
    setChoices(null);
    offer(async () => backup);
  }

  async function find() {
    const found = await notebook.findFolderBackups();
    return found?.length === 1 ? restore(found[0]) : setChoices(found);
  }

  return (
    notebook.canChooseFolder && (
      <>
        {control({ label: t('folder.restore'), onPress: () => task.run(find) })}
        <Notice isInset message={task.error} />
        {choices && (
          <ChoiceSheet
            title={t('folder.which')}
            options={choices.map((backup) => ({
              id: backup,
              label: `${formatTime(t, backup.exportedAt)} · ${t('counts.items', { count: backup.items })}`,
            }))}
            onChoose={restore}
            onClose={() => setChoices(null)}
          />
        )}
      </>
    )
  );
}
