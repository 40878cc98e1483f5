import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TIGHT_FONT_SCALE } from '../theme';

/**
 * The face of a control that shares its row with others: an icon, then a word or two.
 * @param {object} props
 * @param {import('./Icon').IconName} props.icon
 * @param {string} props.label
 * @param {keyof import('../theme').Colours} props.tone
 * @param {number} [props.size]
 * @param {boolean} [props.isTight] For a row of more than six.
 * @param {import('react').ReactNode} [props.badge] Placed against the icon.
 */
export function CaptionedIcon({ icon, label, tone, size, isTight, badge }) {
  const glyph = <Icon name={icon} size={size} tone={tone} />;
  return (
    <>
      {badge ? (
        <View>
          {glyph}
          {badge}
        </View>
      ) : (
        glyph
      )}
      <Text
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={isTight && styles.tight}
      >
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ tight: { fontSize: 11, lineHeight: 16, letterSpacing: -0.3 } });
