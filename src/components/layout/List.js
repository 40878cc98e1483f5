import { FlashList } from '@shopify/flash-list';
import { createContext, use, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** @import { FlashListRef } from '@shopify/flash-list' */

// Anchoring would leave a new first row out of sight above the top. The offset is kept either way.
const NO_ANCHOR = { disabled: true };

const ListRef = createContext(
  /** @type {import('react').RefObject<FlashListRef<any> | null>} */ ({ current: null }),
);

/**
 * A row's size can arrive after the list has lost that row, and FlashList then throws
 * (Shopify/flash-list#2291).
 * @param {import('react').ComponentProps<typeof View> & { index: number }} props
 */
function Cell({ index, onLayout, ...view }) {
  const list = use(ListRef);
  return (
    <View {...view} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />
  );
}

/**
 * A list that recycles its rows.
 * @template T
 * @param {import('react').ComponentProps<typeof FlashList<T>>} props
 */
export function List({ ref, ...props }) {
  const list = useRef(/** @type {FlashListRef<T> | null} */ (null));
  useImperativeHandle(ref, () => /** @type {FlashListRef<T>} */ (list.current));
  return (
    <ListRef value={list}>
      <FlashList
        ref={list}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={NO_ANCHOR}
        {...props}
      />
    </ListRef>
  );
}
