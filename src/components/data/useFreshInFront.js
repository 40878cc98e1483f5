import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** @import { Query, QueryClient } from '@tanstack/react-query' */

/** @param {Query} query */
const isInFront = (query) =>
  query.observers.some(({ options }) => /** @type {any} */ (options.meta).navigation.isFocused());

/**
 * Reads again after a write. A change of schedule can wait for a covered screen to return. A change
 * of content cannot: the screen would come back showing its old masks.
 *
 * @param {QueryClient} client
 * @param {import('../../notebook/openNotebook').Change} change
 */
export function refreshAfter(client, change) {
  client.invalidateQueries({ refetchType: 'none' });
  return client.refetchQueries(change === 'schedule' ? { predicate: isInFront } : {});
}

/**
 * Options that let a read wait while its screen is covered and catch up when it returns, so that a
 * rating does not redraw three lists behind the next question.
 */
export function useFreshInFront() {
  const client = useQueryClient();
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      client.refetchQueries({ stale: true, predicate: isInFront }, { cancelRefetch: false });
    }, [client]),
  );
  return { meta: { navigation } };
}
