import { useTranslation } from 'react-i18next';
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
      <Text variant="caption" tone="muted" numberOfLines={3} style={styles.hint}>
        {children}
      </Text>
    )
  );
}

/** @param {{ isA4: boolean, onChange: (isA4: boolean) => void }} props */
export function CropOptions({ isA4, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Segments
        label={t('editor.shape')}
        options={{ free: t('editor.free'), a4: t('editor.a4') }}
        value={isA4 ? 'a4' : 'free'}
        onChange={(shape) => onChange(shape === 'a4')}
      />
      <Hint>{t('editor.cropHint')}</Hint>
    </View>
  );
}

/** @param {{ onDelete?: () => void }} props Given while a mask is selected. */
export function MaskOptions({ onDelete }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {onDelete && (
        <Chip label={t('editor.deleteMask')} icon="trash-can-outline" onPress={onDelete} />
      )}
      <Hint>{t(onDelete ? 'editor.selectedMaskHint' : 'editor.maskHint')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  hint: { flex: 1 },
});
