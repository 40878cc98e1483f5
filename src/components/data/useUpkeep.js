import { useCallback, useEffect } from 'react';

import { useNotebook } from './useNotebook';
import { logUnexpected } from '../../notebook/NotebookError';
import { useForeground } from '../hooks/useForeground';

/**
 * Keeps something outside the screens in step: now, on each return to the foreground, and after
 * each write that it depends on. No write waits for it.
 * @param {() => Promise<unknown>} bringInStep
 * @param {import('../../notebook/storage/database').Topic[]} dependsOn
 */
export function useUpkeep(bringInStep, dependsOn) {
  const { onChange } = useNotebook();
  const run = useCallback(() => {
    bringInStep().catch(logUnexpected);
  }, [bringInStep]);

  useForeground(run);
  useEffect(
    () => onChange(({ topics }) => dependsOn.some((topic) => topics.has(topic)) && run()),
    [onChange, run, dependsOn],
  );
  return run;
}
