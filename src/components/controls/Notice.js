import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { GUTTER } from '../theme';

/**
 * Says what went wrong, beside where it happened. Shows nothing without a message.
 * @param {{ message?: string | null, isInset?: boolean }} props `isInset` is for between full-width rows.
 */
export function Notice({ message, isInset }) {
  useAnnouncement(message);

  return message ? (
    <View accessible role="alert" style={[styles.notice, isInset && styles.inset]}>
      <Icon name="alert-circle-outline" size={20} tone="red" />
      <Text tone="red" style={styles.message}>
        {message}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6, paddingVertical: 4 },
  inset: { paddingVertical: 10, paddingHorizontal: GUTTER },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
});
