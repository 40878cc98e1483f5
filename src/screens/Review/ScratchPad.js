import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Working } from './Working';

/** @import { Stroke } from '../../notebook/images/strokes' */

const LEAST_HEIGHT = 80;

/**
 * The room under an item, to work it out in. Once written on, it holds its ground against the
 * answer. Nothing on it is stored.
 * @param {{ pad: import('./usePad').Pad, isRevealed: boolean }} props
 */
export function ScratchPad({ pad: { choice, setHasRoom }, isRevealed }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [strokes, setStrokes] = useState(/** @type {Stroke[]} */ ([]));
  const hasInk = strokes.length > 0;

  /** @param {import('react-native').LayoutChangeEvent} event */
  function measure({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
    setHasRoom(layout.height >= LEAST_HEIGHT);
  }

  const isHeld = choice === 'open' || (isRevealed && hasInk);
  return (
    choice !== 'closed' && (
      <View testID="pad" style={[styles.pad, isHeld && styles.held]} onLayout={measure}>
        {(hasInk || size.height >= LEAST_HEIGHT) && (
          <Working size={size} strokes={strokes} onChange={setStrokes} />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, overflow: 'hidden' },
  held: { minHeight: '42%' },
});
