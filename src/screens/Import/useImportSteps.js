import { useEffect, useRef, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { useLongTask } from '../../components/hooks/useLongTask';
import { reminders } from '../../device/reminders/reminders';
import { intactPartOf } from '../../notebook/backup/createArchives';
import { logUnexpected } from '../../notebook/NotebookError';
import { stretchOf } from '../../notebook/progress';

/** @import { ReceiveZip } from '../../components/backup/useImport' */
/** @import { Archive } from '../../notebook/backup/import/openArchive' */
/** @import { Counts, ImportPlan } from '../../notebook/backup/import/planImport' */

/** @typedef {{ archive: Archive, plan: ImportPlan }} Preview */

/**
 * Takes one ZIP from its arrival, through the preview, to the result.
 * @param {ReceiveZip} receive
 * @param {() => void} onNothingPicked
 */
export function useImportSteps(receive, onNothingPicked) {
  const notebook = useNotebook();
  const task = useLongTask();
  const source = useRef(/** @type {Awaited<ReturnType<ReceiveZip>>} */ (null));
  const [intact, setIntact] = useState(/** @type {Archive | null} */ (null));
  const [preview, setPreview] = useState(/** @type {Preview | null} */ (null));
  const [result, setResult] = useState(
    /** @type {{ counts: Counts, folderName?: string } | null} */ (null),
  );
  const { run } = task;

  useEffect(() => {
    function release() {
      if (source.current && 'release' in source.current) {
        source.current.release();
      }
    }
    run(async (watcher) => {
      const received = (source.current = await receive());
      if (watcher.signal?.aborted) {
        release();
      } else if (received) {
        const checking = stretchOf(watcher, 0, 0.7);
        const archive = await (
          'inspect' in received
            ? received.inspect(checking)
            : notebook.inspectArchive(received.uri, checking)
        ).catch((error) => {
          setIntact(intactPartOf(error));
          throw error;
        });
        setPreview({
          archive,
          plan: await notebook.planImport(archive, stretchOf(watcher, 0.7, 1)),
        });
      } else {
        onNothingPicked();
      }
    });
    return release;
  }, [run, receive, notebook, onNothingPicked]);

  return {
    task,
    preview,
    result,

    /** Given when a damaged archive has been refused, and some of it can be read. */
    previewIntact:
      intact && !preview
        ? () =>
            run(async (watcher) =>
              setPreview({ archive: intact, plan: await notebook.planImport(intact, watcher) }),
            )
        : null,

    /** @type {(preview: Preview, bringsBack: boolean) => Promise<void>} */
    start: ({ archive, plan }, bringsBack) =>
      run(async (watcher) => {
        const counts = await notebook.importArchive(archive, watcher, { plan, bringsBack });
        const from = source.current;
        const folderName =
          from && 'adoptFolder' in from ? await from.adoptFolder().catch(logUnexpected) : null;
        setResult({ counts, folderName: folderName ?? undefined });
        // A new phone has yet to allow the reminder that came with the backup.
        if (archive.contents.isBackup && (await notebook.readSettings()).reminderOn) {
          await reminders.ask().then(notebook.recheckReminder, logUnexpected);
        }
      }),
  };
}
