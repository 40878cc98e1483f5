import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessage } from './useMessage';
import { logUnexpected } from '../../notebook/NotebookError';
import { describeError } from '../language/describeError';

/** @typedef {(work: () => Promise<unknown>) => Promise<void>} RunTask */

/**
 * Runs what a tap starts. A tap while it runs is ignored, and a failure becomes a message.
 * @param {unknown} [about] The message goes when this changes, which may have mended its cause.
 */
export function useTask(about) {
  const { t } = useTranslation();
  // A ref, because both halves of a double tap can arrive before the next render.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useMessage(about);

  /** @type {RunTask} */
  const run = useCallback(
    async (work) => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsBusy(true);
      setFailure(null);
      try {
        await work();
      } catch (error) {
        logUnexpected(error);
        setFailure(error);
      }
      isRunning.current = false;
      setIsBusy(false);
    },
    [setFailure],
  );

  return { run, isBusy, error: describeError(t, failure) };
}
