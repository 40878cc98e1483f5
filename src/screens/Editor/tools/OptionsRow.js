import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/controls/Text';
import { TIGHT_FONT_SCALE } from '../../../components/theme';

/**
 * A tool's controls, a hint, and the zoom. Its height is fixed, so that the canvas never moves under
 * a finger when the controls change.
 * @param {{ hint?: string, zoomButton: import('react').ReactNode, children?: import('react').ReactNode }} props
 */
export function OptionsRow({ hint, zoomButton, children }) {
  // Large text needs the room for the controls.
  const hasRoom = useWindowDimensions().fontScale < TIGHT_FONT_SCALE || !children;
  return (
    <View style={styles.row}>
      {children}
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.hint}
      >
        {hasRoom && hint}
      </Text>
      {zoomButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, height: 48, marginEnd: -10 },
  hint: { flex: 1 },
});
