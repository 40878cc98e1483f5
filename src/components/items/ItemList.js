import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ItemRow } from './ItemRow';
import { RuledList } from './RuledList';

/** @typedef {import('../../notebook/lists/rows').Row | import('../../notebook/lists/history').HistoryRow} AnyRow */

/** @param {AnyRow} row */
const keyOf = (row) => ('reviewId' in row ? row.reviewId : row.id);

/**
 * A list whose rows open Item detail or, during a selection, join and leave it.
 * @param {object} props
 * @param {AnyRow[] | undefined} props.rows
 * @param {() => void} props.loadMore
 * @param {import('react').ReactNode} props.empty
 * @param {unknown} [props.topic]
 * @param {boolean} [props.isUnderDay]
 * @param {Set<string> | null} [props.selected]
 * @param {(id: string) => void} [props.onToggle] Also gets a long press.
 */
export function ItemList({ isUnderDay, selected, onToggle, ...list }) {
  const navigation = useNavigation();
  const open = useCallback(
    (/** @type {string} */ itemId) => navigation.navigate('Item', { itemId }),
    [navigation],
  );

  return (
    <RuledList
      {...list}
      keyExtractor={keyOf}
      renderItem={({ item }) => (
        <ItemRow
          row={item}
          isUnderDay={isUnderDay}
          isSelected={selected?.has(item.id)}
          onPress={(selected && onToggle) || open}
          onLongPress={onToggle}
        />
      )}
    />
  );
}
