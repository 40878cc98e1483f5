/** When what a screen has read is read again. */

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** @import { Query, QueryClient } from '@tanstack/react-query' */
/** @import { Change, Topic } from '../../notebook/storage/database' */

/** @param {Query} query */
const isInFront = (query) =>
  query.observers.some(({ options }) => /** @type {any} */ (options.meta).navigation.isFocused());

/**
 * @param {Query} query Its result is an item, or pages of rows.
 * @param {Set<string>} itemIds
 */
function showsAnyOf(query, itemIds) {
  const data = /** @type {any} */ (query.state.data);
  return [data?.pages ?? data].flat(2).some((entry) => itemIds.has(entry?.id));
}

/**
 * Outdates the reads that depend on a change. Those in front run again now, and those of a covered
 * screen when it returns, unless it would return showing an item with its old masks.
 *
 * @param {QueryClient} client
 * @param {Change} change
 * @returns {Promise<void>} Resolves when no screen holds such an item.
 */
export function refreshAfter(client, { topics, outdatedIds }) {
  /** @type {(query: Query) => boolean} */
  const isAffected = (query) =>
    /** @type {{ dependsOn: Topic[] }} */ (query.meta).dependsOn.some((topic) => topics.has(topic));
  /** @type {(query: Query) => boolean} */
  const isUnsafe = (query) => isAffected(query) && showsAnyOf(query, outdatedIds);
  // A read that is under way would end up passing for fresh, so it starts again.
  const underWay = client
    .getQueryCache()
    .findAll({ predicate: isAffected, fetchStatus: 'fetching' });
  /** @type {(query: Query) => boolean} */
  const isWanted = (query) => isInFront(query) || underWay.includes(query);

  client.cancelQueries({ predicate: (query) => underWay.includes(query) });
  client.invalidateQueries({ predicate: isAffected, refetchType: 'none' });
  client.refetchQueries({
    predicate: (query) => isAffected(query) && isWanted(query) && !isUnsafe(query),
  });
  return client.refetchQueries({ predicate: isUnsafe });
}

/**
 * Catches up when the calling screen returns to the front, and gives the query options that
 * `refreshAfter` goes by.
 * @param {Topic[]} dependsOn
 */
export function useRefreshOnReturn(dependsOn) {
  const client = useQueryClient();
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      client.refetchQueries({ stale: true, predicate: isInFront }, { cancelRefetch: false });
    }, [client]),
  );
  return { meta: { navigation, dependsOn } };
}
