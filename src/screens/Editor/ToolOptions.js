import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/controls/Chip';
import { Segments } from '../../components/controls/Segments';
import { Text } from '../../components/controls/Text';
import { TIGHT_FONT_SCALE } from '../../components/theme';

/** @param {{ children: string }} props */
function Hint({ children }) {
  // Large text needs the room for the controls.
  const hasRoom = useWindowDimensions().fontScale < TIGHT_FONT_SCALE;
  return (
    hasRoom && (
      <Text variant="caption" tone="pencil" numberOfLines={3} style={styles.hint}>
        {children}
      </Text>
    )
  );
}

/** @param {{ isA4: boolean, onChange: (isA4: boolean) => void }} props */
export function CropOptions({ isA4, onChange }) {
  return (
    <View style={styles.row}>
      <Segments
        label="Shape"
        options={['Free', 'A4']}
        value={isA4 ? 'A4' : 'Free'}
        onChange={(shape) => onChange(shape === 'A4')}
      />
      <Hint>Drag around what to keep.</Hint>
    </View>
  );
}

/** @param {{ onDelete?: () => void }} props Given while a mask is selected. */
export function MaskOptions({ onDelete }) {
  return (
    <View style={styles.row}>
      {onDelete && <Chip label="Delete mask" icon="trash-can-outline" onPress={onDelete} />}
      <Hint>{onDelete ? 'Drag it, or its corners.' : 'Drag over each answer to hide it.'}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  hint: { flex: 1 },
});
