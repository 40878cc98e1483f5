import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Working } from './Working';
import { IconButton } from '../../components/controls/IconButton';
import { themedStyles, TOUCH } from '../../components/theme';

const LEAST_HEIGHT = 72;

/**
 * The room under an item, to work it out in. Once written on, it holds its ground against the
 * answer. Its controls lie under it, clear of the writing. Nothing on it is stored.
 * @param {{ itemId: string, pad: import('./usePad').Pad, isRevealed: boolean }} props
 */
export function ScratchPad({ itemId, pad: { choice, setHasRoom, workingOn }, isRevealed }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { strokes, canUndo, change, undo } = workingOn(itemId);
  const hasInk = strokes.length > 0;

  /** @param {import('react-native').LayoutChangeEvent} event */
  function measure({ nativeEvent: { layout } }) {
    const height = Math.max(layout.height - TOUCH, 0);
    setSize({ width: layout.width, height });
    setHasRoom(height >= LEAST_HEIGHT);
  }

  const isHeld = choice === 'open' || (isRevealed && hasInk);
  return (
    choice !== 'closed' && (
      <View testID="pad" style={[styles.pad, isHeld && styles.held]} onLayout={measure}>
        {(hasInk || size.height >= LEAST_HEIGHT) && (
          <View style={styles.parts}>
            <Working size={size} strokes={strokes} onChange={change} />
            <View style={styles.controls}>
              <IconButton
                isRepeatable
                icon="undo-variant"
                label={t('review.undoWorking')}
                disabled={!canUndo}
                onPress={undo}
              />
              <IconButton
                icon="eraser"
                label={t('review.clearWorking')}
                disabled={!hasInk}
                onPress={() => change([])}
              />
            </View>
          </View>
        )}
      </View>
    )
  );
}

const useStyles = themedStyles((colours) => ({
  pad: { flexGrow: 1, overflow: 'hidden' },
  held: { minHeight: '46%' },
  parts: StyleSheet.absoluteFill,
  controls: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    height: TOUCH,
    paddingEnd: 6,
    backgroundColor: colours.tint,
  },
}));
