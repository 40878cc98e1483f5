import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

/**
 * Fills an empty list or a failed screen, and says what to do next.
 * @param {object} props
 * @param {import('../controls/Icon').IconName} props.icon
 * @param {string} props.title
 * @param {string} props.detail
 * @param {{ label: string, onPress: () => void }} [props.action]
 * @param {import('react').ReactNode} [props.children] Lesser actions.
 */
export function Message({ icon, title, detail, action, children }) {
  return (
    <ScrollView contentContainerStyle={styles.message} keyboardShouldPersistTaps="handled">
      <Icon name={icon} size={44} tone="outline" />
      <Text role="heading" variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {detail}
      </Text>
      {action && <Button look="main" style={styles.action} {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  centred: { textAlign: 'center', maxWidth: 340 },
  action: { marginTop: 12 },
});
