import { ItemRow } from './ItemRow';
import { RuledList } from './RuledList';
import { useOpenItem } from './useOpenItem';

/** @import { Row } from '../../notebook/lists/rows' */

/**
 * A list whose rows open Item detail or, during a selection, join and leave it. They are keyed
 * by place: keyed by item they would keep their old order for the keyboard after a new sort.
 *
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
