import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { counted } from './wording';
import { STARS } from '../notebook/schedule';

/**
 * A rating that was given.
 * @param {{ stars: number }} props
 */
export function StarRow({ stars }) {
  return (
    <View accessible role="img" aria-label={counted(stars, 'star')} style={styles.row}>
      {STARS.map((star) =>
        star <= stars ? (
          <Icon key={star} name="star" size={16} tone="star" />
        ) : (
          <Icon key={star} name="star-outline" size={16} tone="outline" />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
