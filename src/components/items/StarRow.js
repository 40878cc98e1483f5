import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STARS } from '../../notebook/schedule/schedule';
import { Icon } from '../controls/Icon';

/**
 * A rating that was given.
 * @param {{ stars: number, size?: number }} props
 */
export function StarRow({ stars, size = 16 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('counts.stars', { count: stars })} style={styles.row}>
      <Icon name="star" size={size} tone="star" times={stars} />
      {stars < STARS.length && (
        <Icon name="star-outline" size={size} tone="outline" times={STARS.length - stars} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
