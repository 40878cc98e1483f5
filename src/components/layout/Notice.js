import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './useAnnouncement';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

/**
 * Says what went wrong, beside where it happened. Shows nothing without a message.
 * @param {{ message?: string | null }} props
 */
export function Notice({ message }) {
  useAnnouncement(message);

  return message ? (
    <View accessible role="alert" style={styles.notice}>
      <Icon name="alert-circle-outline" size={20} tone="red" />
      <Text tone="red" style={styles.message}>
        {message}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6, paddingVertical: 4 },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
});
