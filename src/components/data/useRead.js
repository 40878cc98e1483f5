import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { queryOf } from './queryOf';
import { useRefreshOnReturn } from './refreshing';
import { useNotebook } from './useNotebook';

/** @import { Reads } from '../../notebook/reads' */

/**
 * Reads from the notebook, and again after each write that the read depends on. Undefined until
 * the first result; when the arguments change, the last result stays until the next is in.
 *
 * @template {keyof Reads} Name
 * @param {Name} name
 * @param {Parameters<Reads[Name]>} args
 * @returns {Awaited<ReturnType<Reads[Name]>> | undefined}
 */
export function useRead(name, ...args) {
  const { queryKey, dependsOn, run } = queryOf(useNotebook(), name, args);
  return useQuery({
    ...useRefreshOnReturn(dependsOn),
    queryKey,
    queryFn: () => run(),
    placeholderData: keepPreviousData,
  }).data;
}
