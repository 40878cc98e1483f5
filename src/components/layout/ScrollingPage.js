import { createContext, use, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '../theme';

/** @typedef {(view: View | null) => void} KeepInView */

const KeepInViewContext = createContext(/** @type {KeepInView} */ (() => {}));

/** Scrolls a view into sight, now and whenever the keyboard resizes the page. Null lets go. */
export const useKeepInView = () => use(KeepInViewContext);

/** @param {{ children: import('react').ReactNode }} props */
export function ScrollingPage({ children }) {
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const content = useRef(/** @type {View | null} */ (null));
  const kept = useRef(/** @type {View | null} */ (null));
  const visible = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((/** @type {View | null} */ view) => {
    kept.current = view;
    if (!view || !content.current) {
      return;
    }
    view.measureLayout(content.current, (_x, y, _width, height) => {
      const showsBottom = y + height + GUTTER - visible.current.height;
      const showsTop = y - GUTTER;
      // Move as little as possible. Where it cannot all fit, its top matters most.
      const top = Math.min(Math.max(visible.current.top, showsBottom), showsTop);
      if (top !== visible.current.top) {
        scroller.current?.scrollTo({ y: top });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        visible.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        visible.current.height = nativeEvent.layout.height;
        keepInView(kept.current);
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, padding: GUTTER },
});
