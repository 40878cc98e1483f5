import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { faultOf } from '../../notebook/NotebookError';

/** @import { Rescheduling } from '../../notebook/review/reviews' */

/**
 * Reset schedule and Mark completed, each of which can be undone until the screen is left.
 * @param {string} itemId
 * @param {import('../../components/hooks/useTask').RunTask} run
 */
export function useRescheduling(itemId, run) {
  const notebook = useNotebook();
  const [done, setDone] = useState(/** @type {Rescheduling[]} */ ([]));
  useFocusEffect(useCallback(() => () => setDone([]), []));

  /** @param {(itemId: string) => Promise<Rescheduling>} write */
  const apply = (write) => run(async () => setDone([...done, await write(itemId)]));

  return {
    last: done.at(-1),
    reset: () => apply(notebook.resetSchedule),
    complete: () => apply(notebook.markCompleted),
    undo: () =>
      run(async () => {
        await notebook.undoRescheduling(done[done.length - 1]).catch((error) => {
          if (faultOf(error)?.code === 'undo-too-late') {
            setDone([]);
          }
          throw error;
        });
        setDone(done.slice(0, -1));
      }),
  };
}
