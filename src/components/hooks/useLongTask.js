import { useCallback, useEffect, useRef, useState } from 'react';

import { useTask } from './useTask';
import { keepScreenOn } from '../../device/system/keepScreenOn';
import { faultOf } from '../../notebook/NotebookError';

/** @import { Watcher } from '../../notebook/progress' */
/** @typedef {ReturnType<typeof useLongTask>} LongTask */

/**
 * `useTask` for work that shows its progress and can be cancelled, as it is when its caller goes.
 * The screen stays on meanwhile, since iOS suspends an app when the phone locks.
 * @param {unknown} [about]
 */
export function useLongTask(about) {
  const { run: runTask, isBusy, error } = useTask(about);
  useEffect(() => (isBusy ? keepScreenOn() : undefined), [isBusy]);
  const controller = useRef(/** @type {AbortController | null} */ (null));
  const [percent, setPercent] = useState(0);
  const cancel = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    (/** @type {(watcher: Watcher) => Promise<unknown>} */ work) =>
      runTask(async () => {
        controller.current = new AbortController();
        setPercent(0);
        const { signal } = controller.current;
        await work({ signal, onProgress: (done) => setPercent(Math.floor(done * 100)) }).catch(
          (failure) => faultOf(failure)?.code === 'cancelled' || Promise.reject(failure),
        );
      }),
    [runTask],
  );

  return { run, cancel, isBusy, percent, error };
}
