import { ItemRow } from './ItemRow';
import { RuledList } from './RuledList';
import { useOpenItem } from './useOpenItem';

/** @import { Row } from '../../notebook/lists/rows' */

/** @param {Row} row */
const keyOf = (row) => row.id;

/**
 * A list whose rows open Item detail or, during a selection, join and leave it.
 * @param {object} props
 * @param {Row[] | undefined} props.rows
 * @param {() => void} props.loadMore
 * @param {import('react').ReactNode} props.empty
 * @param {import('react').ReactElement} [props.header]
 * @param {unknown} [props.topic]
 * @param {boolean} [props.isUnderDay]
 * @param {Set<string> | null} [props.selected]
 * @param {(id: string) => void} [props.onToggle] Also gets a long press.
 */
export function ItemList({ isUnderDay, selected, onToggle, ...list }) {
  const open = useOpenItem();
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
