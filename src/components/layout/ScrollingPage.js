import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { offsetToShow, offsetToShowMore, reachOf } from './scrolling';
import { Chip } from '../controls/Chip';
import { GUTTER } from '../theme';

/** @import { Span } from './scrolling' */

/**
 * @typedef {object} Page
 * @property {(view: View) => () => void} keepInView Until what it returns is called.
 * @property {(view: View, onNear: () => void) => () => void} awaitNear Until what it returns is called.
 * @property {(distance: number) => void} scrollBy
 */

const PageContext = createContext(
  /** @type {Page} */ ({ keepInView: () => () => {}, awaitNear: () => () => {}, scrollBy() {} }),
);

export const useScrollBy = () => use(PageContext).scrollBy;

/**
 * Gives a ref. While `isKept`, its view is scrolled into sight: at first, when the page is resized,
 * and when `cause` changes.
 * @param {boolean} isKept
 * @param {unknown} [cause]
 */
export function useKeptInView(isKept, cause) {
  const { keepInView } = use(PageContext);
  const ref = useRef(/** @type {View | null} */ (null));
  useEffect(
    () => (isKept && ref.current ? keepInView(ref.current) : undefined),
    [keepInView, isKept, cause],
  );
  return ref;
}

/**
 * Gives a ref, and whether its view has yet come into sight or near it.
 * @param {boolean} isAwaited Otherwise it counts as near from the start.
 */
export function useHasComeNear(isAwaited) {
  const { awaitNear } = use(PageContext);
  const ref = useRef(/** @type {View | null} */ (null));
  const [hasCome, setHasCome] = useState(!isAwaited);
  useEffect(
    () => (!hasCome && ref.current ? awaitNear(ref.current, () => setHasCome(true)) : undefined),
    [awaitNear, hasCome],
  );
  return /** @type {const} */ ([ref, hasCome]);
}

/**
 * @param {View} view
 * @param {View} content
 * @returns {Promise<Span>}
 */
const spanOf = (view, content) =>
  new Promise((resolve) =>
    view.measureLayout(content, (_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

/**
 * @param {object} props
 * @param {string} [props.moreLabel] Offered while a view that is kept in sight runs on below.
 * @param {boolean} [props.isDense] For a form.
 * @param {boolean} [props.isSnug] No taller than its content, which leaves the rest to a sibling.
 * @param {import('react').ReactNode} props.children
 */
export function ScrollingPage({ moreLabel, isDense, isSnug, children }) {
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const content = useRef(/** @type {View | null} */ (null));
  const [hasMore, setHasMore] = useState(false);

  const page = useMemo(() => {
    /** @type {Set<View>} */
    const kept = new Set();
    /** @type {Map<View, () => void>} */
    const awaited = new Map();
    /** @type {Span[]} */
    let spans = [];
    let visible = { top: 0, bottom: 0 };

    /** From the top, so that of those far below only the first is measured. */
    async function admitNear() {
      for (const [view, onNear] of awaited) {
        const span = content.current && (await spanOf(view, content.current));
        const reach = reachOf(visible);
        if (!span || span.top >= reach.bottom) {
          return;
        }
        if (span.bottom > reach.top) {
          onNear();
        }
      }
    }

    /** @type {(top: number, height?: number) => void} */
    function noteOffset(top, height) {
      visible = { top, bottom: top + (height ?? visible.bottom - visible.top) };
      setHasMore(offsetToShowMore(spans, visible) !== null);
      admitNear();
    }

    /** @param {number | null} y */
    function scrollTo(y, animated = true) {
      if (y !== null && y !== visible.top) {
        scroller.current?.scrollTo({ y, animated });
        noteOffset(y);
      }
    }

    async function measure() {
      const parent = content.current;
      const measured = parent
        ? await Promise.all([...kept].map((view) => spanOf(view, parent)))
        : [];
      spans = measured.sort((a, b) => a.top - b.top);
      noteOffset(visible.top);
    }

    async function showKept() {
      await measure();
      scrollTo(spans.length > 0 ? offsetToShow(spans, visible) : null);
    }

    return {
      noteOffset,
      measure,
      showMore: () => scrollTo(offsetToShowMore(spans, visible)),
      /** @param {number} height */
      resize(height) {
        noteOffset(visible.top, height);
        showKept();
      },
      /** @param {number} distance */
      scrollBy: (distance) => scrollTo(Math.max(0, visible.top + distance), false),
      /** @param {View} view */
      keepInView(view) {
        kept.add(view);
        // After the other views of this render have joined.
        queueMicrotask(showKept);
        return () => {
          kept.delete(view);
          spans = [];
          setHasMore(false);
        };
      },
      /** @type {Page['awaitNear']} */
      awaitNear(view, onNear) {
        // It makes the content longer, which has the page look again.
        awaited.set(view, onNear);
        return () => awaited.delete(view);
      },
    };
  }, []);

  return (
    <View style={isSnug ? styles.snug : styles.page}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => page.noteOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => page.resize(nativeEvent.layout.height)}
        onContentSizeChange={page.measure}
      >
        <View ref={content} collapsable={false} style={[styles.content, isDense && styles.dense]}>
          <PageContext value={page}>{children}</PageContext>
        </View>
      </ScrollView>
      {moreLabel && hasMore && (
        <View style={styles.more}>
          <Chip isOn label={moreLabel} icon="arrow-down" onPress={page.showMore} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  snug: { flexShrink: 1 },
  content: { gap: 20, padding: GUTTER },
  dense: { gap: 10 },
  more: { position: 'absolute', bottom: 8, alignSelf: 'center' },
});
