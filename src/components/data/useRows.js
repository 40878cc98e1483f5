import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryOf } from './queryOf';
import { useRefreshOnReturn } from './refreshing';
import { openAhead } from './sharedImages';
import { useNotebook } from './useNotebook';

/** @import { RowRange, Row } from '../../notebook/lists/rows' */
/** @import { Reads } from '../../notebook/reads' */

const ROWS_PER_READ = 40;
const ROWS_IN_SIGHT = 6;

/**
 * `useRead` for a list, a batch of rows at a time. Each set of arguments has its own result, so a slow
 * search cannot overwrite a later one.
 *
 * @template {keyof Reads} Name
 * @param {Name} name A read whose last parameter says which rows.
 * @param {Parameters<Reads[Name]> extends [...infer Args, RowRange] ? Args : never} args
 * @returns {{ rows: Awaited<ReturnType<Reads[Name]>> | undefined, loadMore: () => void }}
 */
export function useRows(name, ...args) {
  const notebook = useNotebook();
  const client = useQueryClient();
  const { queryKey, dependsOn, run } = queryOf(notebook, name, args);
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useRefreshOnReturn(dependsOn),
    queryKey,
    async queryFn({ pageParam: offset, signal }) {
      /** @type {Row[]} */
      const rows = await run({ offset, limit: ROWS_PER_READ, signal });
      const inSight = offset === 0 ? rows.slice(0, ROWS_IN_SIGHT) : [];
      await openAhead(
        notebook,
        inSight.flatMap(({ thumbnail }) => thumbnail?.path ?? []),
      );
      return rows;
    },
    initialPageParam: 0,
    getNextPageParam: (last, _all, offset) =>
      last.length === ROWS_PER_READ ? offset + ROWS_PER_READ : null,
    placeholderData: keepPreviousData,
  });

  return {
    rows: useMemo(() => /** @type {any} */ (data?.pages.flat()), [data]),
    loadMore() {
      // Adding a batch to stale ones would pass them all as fresh.
      if (hasNextPage && !client.getQueryState(queryKey)?.isInvalidated) {
        fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
