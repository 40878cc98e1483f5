import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useFreshInFront } from './useFreshInFront';
import { useNotebook } from './useNotebook';

/**
 * Reads from the notebook, and again after each write. Undefined until the first result; when the
 * key changes, the last result stays until the next is in.
 *
 * @template T
 * @param {unknown[]} key Names the read and holds everything that it depends on.
 * @param {(notebook: import('../../notebook/openNotebook').Notebook) => Promise<T>} read
 * @returns {T | undefined}
 */
export function useRead(key, read) {
  const notebook = useNotebook();
  return useQuery({
    ...useFreshInFront(),
    queryKey: key,
    queryFn: () => read(notebook),
    placeholderData: keepPreviousData,
  }).data;
}
