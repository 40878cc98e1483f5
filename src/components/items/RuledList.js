import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { MARGIN_WIDTH } from './RuledRow';
import { List } from '../layout/List';
import { themedStyles } from '../theme';

// The phones' default. The browser's is twice this, which slows the first paint.
const DRAW_DISTANCE = 250;

/**
 * A ruled list that loads more as it is scrolled.
 *
 * @template T
 * @param {Pick<
 *   import('@shopify/flash-list').FlashListProps<T>,
 *   'renderItem' | 'keyExtractor' | 'getItemType'
 * > & {
 *   rows: T[] | undefined,
 *   loadMore: () => void,
 *   empty: import('react').ReactNode,
 *   header?: import('react').ReactElement,
 *   topic?: unknown,
 * }} props A new `topic` takes the list back to its top.
 */
export function RuledList({ rows, loadMore, empty, header, topic, ...list }) {
  const styles = useStyles();
  const ref = useRef(/** @type {import('@shopify/flash-list').FlashListRef<T> | null} */ (null));
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topic]);

  if (!rows?.length) {
    return rows ? empty : null;
  }
  return (
    <View style={styles.list}>
      <View style={styles.marginLine} />
      <List
        {...list}
        ref={ref}
        data={rows}
        ListHeaderComponent={header}
        drawDistance={DRAW_DISTANCE}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        keyboardShouldPersistTaps="handled"
        // Not keyboardDismissMode: in the browser that fires on the scroll to the top too, mid-word.
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { flex: 1 },
  marginLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: MARGIN_WIDTH,
    width: 1,
    backgroundColor: colours.margin,
  },
}));
