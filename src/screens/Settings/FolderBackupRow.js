import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFolderBackup } from '../../components/backup/useFolderBackup';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { useTask } from '../../components/hooks/useTask';
import { Sheet } from '../../components/sheets/Sheet';

/** Turns the automatic backup on and off, and moves it. */
export function FolderBackupRow() {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { folder, isRunning, failure, loss } = useFolderBackup();
  const task = useTask();
  const [isOpen, setIsOpen] = useState(false);

  /** @param {() => Promise<unknown>} work */
  function act(work) {
    setIsOpen(false);
    task.run(work);
  }
  const choose = () => act(notebook.chooseBackupFolder);

  return (
    <>
      <ListRow
        icon="folder-sync-outline"
        label={t('folder.title')}
        detail={
          folder
            ? t(isRunning ? 'folder.running' : 'folder.on', { name: folder.name })
            : t('folder.off')
        }
        onPress={folder ? () => setIsOpen(true) : choose}
      />
      <Notice isInset message={task.error ?? failure ?? loss} />
      {isOpen && folder && (
        <Sheet
          title={t('folder.title')}
          detail={t('folder.detail', { name: folder.name })}
          onClose={() => setIsOpen(false)}
        >
          <Button label={t('folder.choose')} icon="folder-outline" onPress={choose} />
          <Button
            look="danger"
            label={t('folder.stop')}
            onPress={() => act(notebook.stopFolderBackup)}
          />
        </Sheet>
      )}
    </>
  );
}
