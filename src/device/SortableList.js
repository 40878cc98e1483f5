/** Both libraries are slow to start, so `require` whatever imports this when it is first shown. */

import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

/** @import { ReactElement, ReactNode } from 'react' */

/** The part of a row by which it is dragged. */
export const DragHandle = Sortable.Handle;

/** @param {{ id: string }} row */
const idOf = (row) => row.id;

/**
 * A scrolling page that ends in rows, which can be dragged into another order. All are mounted.
 * @template {{ id: string }} Row
 * @param {object} props
 * @param {Row[]} props.rows
 * @param {(info: { item: Row, index: number }) => ReactElement} props.renderRow
 * @param {(id: string) => void} props.onLift
 * @param {(ids: string[]) => void} props.onDrop
 * @param {(share: number) => void} props.onScroll How far down the page its middle is, from 0 to 1.
 * @param {ReactNode} props.children Above the rows.
 */
export function SortableList({ rows, renderRow, onLift, onDrop, onScroll, children }) {
  const scroller = /** @type {typeof useAnimatedRef<Animated.ScrollView>} */ (useAnimatedRef)();
  return (
    <Animated.ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
        onScroll((contentOffset.y + layoutMeasurement.height / 2) / contentSize.height)
      }
    >
      {children}
      <Sortable.Grid
        customHandle
        columns={1}
        data={rows}
        keyExtractor={idOf}
        renderItem={renderRow}
        onDragStart={({ key }) => onLift(key)}
        onDragEnd={({ data }) => onDrop(data.map(idOf))}
        scrollableRef={scroller}
        overDrag="vertical"
        // A handle has no other use, so a drag starts at once, however fast it sets off.
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        activeItemScale={1}
        // The app has no shadows, and nothing that shows a mask fades.
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
      />
    </Animated.ScrollView>
  );
}
