import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { StarRow } from '../../components/items/StarRow';
import { TIGHT_FONT_SCALE } from '../../components/theme';

const CAPTION = /** @type {const} */ ({
  variant: 'caption',
  maxFontSizeMultiplier: TIGHT_FONT_SCALE,
});

/**
 * Why an item went wrong, and how it was last rated.
 * @param {{ item: import('../../notebook/items/readItems').Item }} props
 */
export function LastTime({ item: { stars, reasons } }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.note}>
      <View style={styles.rating}>
        <Text {...CAPTION} tone="muted">
          {t(stars ? 'review.lastTime' : 'review.firstTime')}
        </Text>
        {stars && <StarRow stars={stars} size={13} />}
      </View>
      {reasons.length > 0 && (
        <Text {...CAPTION} tone="red" numberOfLines={3} style={styles.reasons}>
          {reasons.join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center' },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  reasons: { fontWeight: '600', textAlign: 'center' },
});
