import { useMemo, useState } from 'react';

// Layout rounds, and a last point of padding is not worth a sign.
const SLACK = 4;

/** @typedef {{ overflows: boolean, hasMore: boolean }} Overflow */

/**
 * Whether a scroll view holds more than fits, and whether some of that still lies ahead. Give it the
 * `handlers`, and show the result with `MoreSign`.
 * @param {{ isHorizontal?: boolean }} [options]
 */
export function useOverflow({ isHorizontal = false } = {}) {
  const [overflows, setOverflows] = useState(false);
  const [hasMore, setHasMore] = useState(false);

  const handlers = useMemo(() => {
    const lengths = { frame: 0, content: 0, offset: 0 };
    /** @param {Partial<typeof lengths>} changes */
    function note(changes) {
      const { frame, content, offset } = Object.assign(lengths, changes);
      setOverflows(frame > 0 && content - frame > SLACK);
      setHasMore(frame > 0 && content - frame - offset > SLACK);
    }

    /** @type {Pick<import('react-native').ScrollViewProps, 'scrollEventThrottle' | 'onLayout' | 'onContentSizeChange' | 'onScroll'>} */
    const props = {
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent: { layout } }) =>
        note({ frame: isHorizontal ? layout.width : layout.height }),
      onContentSizeChange: (width, height) => note({ content: isHorizontal ? width : height }),
      onScroll: ({ nativeEvent: { contentOffset } }) =>
        note({ offset: isHorizontal ? contentOffset.x : contentOffset.y }),
    };
    return props;
  }, [isHorizontal]);

  return { handlers, overflows, hasMore };
}
