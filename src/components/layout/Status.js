import { StyleSheet, View } from 'react-native';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';

/**
 * Says what was just done.
 * @param {{ message: string, children?: import('react').ReactNode }} props A child goes beside it.
 */
export function Status({ message, children }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="check" size={20} tone="accent" />
      <Text role="status" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flex: 1 },
});
