/** Reanimated is slow to start, so `require` whatever imports this when it is first shown. */

import { createContext, Fragment, use } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

/** @import { ReactElement, ReactNode } from 'react' */

/** @type {() => typeof import('react-native-sortables').default} */
const loadSortable = () => require('react-native-sortables').default;

// More than fill a tall screen.
const FIRST_ROWS = 8;

const IsSortableContext = createContext(false);

/**
 * The part of a row by which it is dragged.
 * @param {{ style: import('react-native').ViewStyle, children: ReactNode }} props
 */
export function DragHandle(props) {
  const Handle = use(IsSortableContext) ? loadSortable().Handle : View;
  return <Handle {...props} />;
}

/** @param {{ id: string }} row */
const idOf = (row) => row.id;

/**
 * @template {{ id: string }} Row
 * @typedef {object} Rows
 * @property {Row[]} rows
 * @property {(info: { item: Row, index: number }) => ReactElement} renderRow
 * @property {(id: string) => void} onLift
 * @property {(ids: string[]) => void} onDrop
 */

/**
 * @template {{ id: string }} Row
 * @param {Rows<Row> & { scroller: import('react-native-reanimated').AnimatedRef<any> }} props
 */
function SortableRows({ rows, renderRow, onLift, onDrop, scroller }) {
  const { Grid } = loadSortable();
  return (
    <IsSortableContext value>
      <Grid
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
    </IsSortableContext>
  );
}

/**
 * A scrolling page that ends in rows, which can be dragged into another order.
 * @template {{ id: string }} Row
 * @param {Rows<Row> & { isSortable: boolean, onScroll: (share: number) => void, children: ReactNode }} props
 *   Until `isSortable`, it draws only its first rows, as plain views. `onScroll` tells
 *   how far down the page its middle is, from 0 to 1. Children go above the rows.
 */
export function SortableList({ isSortable, onScroll, children, ...list }) {
  const scroller = useAnimatedRef();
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
      {isSortable ? (
        <SortableRows {...list} scroller={scroller} />
      ) : (
        list.rows
          .slice(0, FIRST_ROWS)
          .map((item, index) => (
            <Fragment key={item.id}>{list.renderRow({ item, index })}</Fragment>
          ))
      )}
    </Animated.ScrollView>
  );
}
