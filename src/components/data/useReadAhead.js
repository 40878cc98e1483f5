import { useQueryClient } from '@tanstack/react-query';

import { queryOf } from './queryOf';
import { useNotebook } from './useNotebook';

/** @import { Reads } from '../../notebook/reads' */

// Long enough for the screen to mount. Until then, a write treats the result like any other.
const KEPT_MS = 250;

/**
 * Reads for a screen that is about to open. Its `useRead` of the same name and arguments then has
 * the result in its first render, so the screen is drawn once, and whole.
 */
export function useReadAhead() {
  const notebook = useNotebook();
  const client = useQueryClient();

  /**
   * @template {keyof Reads} Name
   * @param {Name} name
   * @param {Parameters<Reads[Name]>} args
   * @returns {Promise<Awaited<ReturnType<Reads[Name]>> | undefined>} Undefined after a failure,
   *   which the screen meets again in its own read.
   */
  return function readAhead(name, ...args) {
    const { queryKey, dependsOn, run } = queryOf(notebook, name, args);
    return client
      .fetchQuery({ queryKey, queryFn: () => run(), meta: { dependsOn }, gcTime: KEPT_MS })
      .catch(() => undefined);
  };
}
