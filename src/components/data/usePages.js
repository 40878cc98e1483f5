import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useFreshInFront } from './useFreshInFront';
import { useNotebook } from './useNotebook';

/** @import { Notebook } from '../../notebook/openNotebook' */
/** @import { Page } from '../../notebook/lists/rows' */

const PAGE_SIZE = 40;

/**
 * `useRead` for a list, a page at a time. Each key has its own result, so a slow search cannot
 * overwrite a later one.
 *
 * @template T
 * @param {unknown[]} key
 * @param {(notebook: Notebook, page: Page) => Promise<T[]>} read
 * @returns {{ rows: T[] | undefined, loadMore: () => void }}
 */
export function usePages(key, read) {
  const notebook = useNotebook();
  const client = useQueryClient();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useFreshInFront(),
    queryKey: key,
    queryFn: ({ pageParam: offset, signal }) =>
      read(notebook, { offset, limit: PAGE_SIZE, signal }),
    initialPageParam: 0,
    getNextPageParam: (last, _all, offset) =>
      last.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    placeholderData: keepPreviousData,
  });

  return {
    rows: useMemo(() => data?.pages.flat(), [data]),
    loadMore() {
      // Adding a page to stale ones would pass them all as fresh.
      if (hasNextPage && !client.getQueryState(key)?.isInvalidated) {
        fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
