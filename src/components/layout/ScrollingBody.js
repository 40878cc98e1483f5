import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { fitTogether, offsetToShow, offsetToShowMore, reachOf } from './scrolling';
import { Chip } from '../controls/Chip';
import { GUTTER, themedStyles, TOUCH } from '../theme';

/** @import { Span } from './scrolling' */

/**
 * @typedef {object} Body
 * @property {(view: View, isOptional: boolean) => () => void} keepInView Until what it returns is called.
 * @property {(view: View, onNear: () => void) => () => void} awaitNear Until what it returns is called.
 * @property {(distance: number) => void} scrollBy
 */

// Fixed, so that a scroll can allow for the bar before it is there.
const MORE_BAR_HEIGHT = TOUCH + 9;

const BodyContext = createContext(
  /** @type {Body} */ ({ keepInView: () => () => {}, awaitNear: () => () => {}, scrollBy() {} }),
);

export const useScrollBy = () => use(BodyContext).scrollBy;

/**
 * Gives a ref. While `isKept`, its view is scrolled into sight: at first, when the body is resized,
 * and when `cause` changes.
 * @param {boolean} isKept
 * @param {{ cause?: unknown, isOptional?: boolean }} [options] An optional view is shown only if it
 *   fits with the others, and the body does not offer more for its sake.
 */
export function useKeptInView(isKept, { cause, isOptional = false } = {}) {
  const { keepInView } = use(BodyContext);
  const ref = useRef(/** @type {View | null} */ (null));
  useEffect(
    () => (isKept && ref.current ? keepInView(ref.current, isOptional) : undefined),
    [keepInView, isKept, isOptional, cause],
  );
  return ref;
}

/**
 * Gives a ref, and whether its view has yet come into sight or near it.
 * @param {boolean} isAwaited Otherwise it counts as near from the start.
 */
export function useHasComeNear(isAwaited) {
  const { awaitNear } = use(BodyContext);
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
 * @param {string} [props.moreLabel] Offered under the body while a view that is kept in sight runs on below.
 * @param {boolean} [props.isDense] For a form.
 * @param {boolean} [props.isSnug] No taller than its content, which leaves the rest to a sibling.
 * @param {import('react').ReactNode} props.children
 */
export function ScrollingBody({ moreLabel, isDense, isSnug, children }) {
  const styles = useStyles();
  const offersMore = Boolean(moreLabel);
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const content = useRef(/** @type {View | null} */ (null));
  const [hasMore, setHasMore] = useState(false);

  const body = useMemo(() => {
    /** @type {Map<View, boolean>} Whether each is optional. */
    const kept = new Map();
    /** @type {Map<View, () => void>} */
    const awaited = new Map();
    /** @type {Span[]} */
    let spans = [];
    let visible = { top: 0, bottom: 0 };
    // The bar takes its room from the body.
    const bar = { isWanted: false, isLaidOut: false };
    /** @type {(withBar: boolean) => Span} */
    const visibleWith = (withBar) => ({
      top: visible.top,
      bottom: visible.bottom + (Number(bar.isLaidOut) - Number(withBar)) * MORE_BAR_HEIGHT,
    });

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

    /** @param {boolean} isWanted */
    function offerMore(isWanted) {
      bar.isWanted = offersMore && isWanted;
      setHasMore(bar.isWanted);
    }

    /** @type {(top: number, height?: number) => void} */
    function noteOffset(top, height) {
      visible = { top, bottom: top + (height ?? visible.bottom - visible.top) };
      offerMore(offsetToShowMore(spans, visibleWith(false)) !== null);
      admitNear();
    }

    /** @param {number | null} y */
    function scrollTo(y, animated = true) {
      if (y !== null && y !== visible.top) {
        scroller.current?.scrollTo({ y, animated });
        noteOffset(y);
      }
    }

    /** Gives the spans of all that is kept, optional or not. */
    async function measure() {
      const parent = content.current;
      const measured = await Promise.all(
        [...kept].flatMap(([view, isOptional]) =>
          parent ? spanOf(view, parent).then((span) => ({ ...span, isOptional })) : [],
        ),
      );
      measured.sort((a, b) => a.top - b.top);
      spans = measured.filter(({ isOptional }) => !isOptional);
      noteOffset(visible.top);
      return measured;
    }

    async function showKept() {
      const all = await measure();
      if (all.length > 0) {
        const hasBar = offersMore && spans.length > 0 && !fitTogether(spans, visibleWith(false));
        scrollTo(offsetToShow(all, visibleWith(hasBar)));
      }
    }

    return {
      noteOffset,
      measure,
      showMore: () => scrollTo(offsetToShowMore(spans, visibleWith(false))),
      /** @param {number} height */
      resize(height) {
        // The bar's own coming or going must not take back the scroll that caused it.
        const isByBar = bar.isLaidOut !== bar.isWanted;
        bar.isLaidOut = bar.isWanted;
        noteOffset(visible.top, height);
        if (!isByBar) {
          showKept();
        }
      },
      /** @param {number} distance */
      scrollBy: (distance) => scrollTo(Math.max(0, visible.top + distance), false),
      /** @type {Body['keepInView']} */
      keepInView(view, isOptional) {
        kept.set(view, isOptional);
        // After the other views of this render have joined.
        queueMicrotask(showKept);
        return () => {
          kept.delete(view);
          spans = [];
          offerMore(false);
        };
      },
      /** @type {Body['awaitNear']} */
      awaitNear(view, onNear) {
        // It makes the content longer, which has the body look again.
        awaited.set(view, onNear);
        return () => awaited.delete(view);
      },
    };
  }, [offersMore]);

  return (
    <View style={isSnug ? styles.snug : styles.body}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => body.noteOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => body.resize(nativeEvent.layout.height)}
        onContentSizeChange={body.measure}
      >
        <View ref={content} collapsable={false} style={[styles.content, isDense && styles.dense]}>
          <BodyContext value={body}>{children}</BodyContext>
        </View>
      </ScrollView>
      {moreLabel && hasMore && (
        <View style={styles.more}>
          <Chip isOn label={moreLabel} icon="arrow-down" onPress={body.showMore} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  body: { flex: 1 },
  snug: { flexShrink: 1 },
  content: { gap: 20, padding: GUTTER },
  dense: { gap: 10 },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MORE_BAR_HEIGHT,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
}));
