import { StyleSheet, View } from 'react-native';

import { Bar } from '../../components/controls/Bar';
import { Text } from '../../components/controls/Text';
import { RuledRow } from '../../components/items/RuledRow';
import { Swatch } from '../../components/items/SubjectLabel';

/**
 * A name and its figure, over a bar.
 * @param {Pick<import('react').ComponentProps<typeof Bar>, 'share' | 'tone'> & {
 *   label: string,
 *   value: string,
 *   detail?: string,
 *   colour?: string,
 *   onPress: () => void,
 * }} props
 */
export function BarRow({ label, value, detail, colour, onPress, ...bar }) {
  return (
    <RuledRow
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      mark={colour && <Swatch colour={colour} size={9} />}
      onPress={onPress}
    >
      <View style={styles.line}>
        {/* Each text ends in a space, for tools that match a row's text to its name. */}
        <Text style={styles.stretch}>{`${label} `}</Text>
        <Text variant="label">{`${value} `}</Text>
      </View>
      <View style={styles.line}>
        <Bar {...bar} style={styles.stretch} />
        {detail && (
          <Text variant="caption" tone="muted" style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stretch: { flex: 1 },
  // Wide enough for most counts, so that the bars share one scale.
  detail: { minWidth: 92, textAlign: 'right' },
});
