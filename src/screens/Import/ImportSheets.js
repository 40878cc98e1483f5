import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useLongTask } from '../../components/hooks/useLongTask';
import { describeTotals } from '../../components/language/amounts';
import { formatTime } from '../../components/language/dates';
import { Status } from '../../components/layout/Status';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { reminders } from '../../device/reminders/reminders';
import { logUnexpected } from '../../notebook/NotebookError';

/** @import { ReceiveZip } from '../../components/backup/useImport' */
/** @import { IncomingFile } from '../../device/exchange/documents' */
/** @import { Archive } from '../../notebook/backup/openArchive' */

/**
 * Takes one ZIP from its arrival to the result: what is inside, the import, and what was added.
 * @param {{ receive: ReceiveZip, onClose: () => void }} props
 */
export function ImportSheets({ receive, onClose }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useLongTask();
  const file = useRef(/** @type {IncomingFile | null} */ (null));
  const [archive, setArchive] = useState(/** @type {Archive | null} */ (null));
  const [result, setResult] = useState(
    /** @type {{ added: number, alreadyHere: number } | null} */ (null),
  );
  const { run } = task;

  useEffect(() => {
    run(async (watcher) => {
      const received = await receive();
      if (watcher.signal?.aborted) {
        received?.release();
      } else if (received) {
        file.current = received;
        setArchive(await notebook.inspectArchive(received.uri, watcher));
      } else {
        onClose();
      }
    });
    return () => file.current?.release();
  }, [run, receive, notebook, onClose]);

  /** @param {Archive} opened */
  const start = (opened) =>
    run(async (watcher) => {
      setResult(await notebook.importArchive(opened, watcher));
      // A new phone has yet to allow the reminder that came with the backup.
      if (opened.contents.isBackup && (await notebook.readSettings()).reminderOn) {
        await reminders.ask().then(notebook.recheckReminder, logUnexpected);
      }
    });

  if (result) {
    return (
      <Sheet title={t('import.finished')} closeLabel={t('common.done')} onClose={onClose}>
        <Status message={t('import.added', { count: result.added })} />
        {result.alreadyHere > 0 && (
          <Text tone="muted">{t('import.alreadyHere', { count: result.alreadyHere })}</Text>
        )}
      </Sheet>
    );
  }
  if (task.isBusy) {
    return archive ? (
      <ProgressSheet title={t('import.running')} task={task} />
    ) : (
      <ProgressSheet title={t('import.reading')} task={{ ...task, cancel: onClose }} />
    );
  }
  if (task.error) {
    return (
      <Sheet
        title={t('import.failed')}
        detail={t('import.unchanged')}
        closeLabel={t('common.done')}
        onClose={onClose}
      >
        <Notice message={task.error} />
      </Sheet>
    );
  }
  if (!archive) {
    return null;
  }

  const { isBackup, exportedAt, subjects, ...totals } = archive.contents;
  const time = formatTime(t, exportedAt);
  return (
    <Sheet
      title={t('import.title')}
      detail={t(isBackup ? 'import.backupOf' : 'import.sharedOn', { time })}
      action={{ label: t('import.start'), onPress: () => start(archive) }}
      onClose={onClose}
    >
      <Text variant="heading">{describeTotals(t, totals)}</Text>
      {subjects.length > 0 && <Text numberOfLines={3}>{subjects.join(' · ')}</Text>}
      <Text variant="caption" tone="muted">
        {t('import.promise')}
      </Text>
    </Sheet>
  );
}
