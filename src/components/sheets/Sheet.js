import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCoverApp } from './SheetHost';
import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { GUTTER, themedStyles } from '../theme';

/**
 * A panel at the foot of the screen, open while it is mounted. It is no native modal, because iOS
 * can refuse to open the picker while one of those closes.
 *
 * Its children are drawn at the app's root, outside navigation: pass them what they need as props.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {() => void} props.onClose
 * @param {string} [props.closeLabel]
 * @param {import('react').ReactNode} props.children
 */
export function Sheet({ title, detail, onClose, closeLabel = 'Cancel', children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useCoverApp();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Close"
        style={styles.atFoot}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView role="dialog" aria-modal aria-label={title}>
          <View style={[styles.content, { paddingBottom: bottom + GUTTER }]}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {detail ? <Text tone="pencil">{detail}</Text> : null}
            {children}
            <Button label={closeLabel} onPress={onClose} />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = themedStyles((colours) => ({
  atFoot: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '92%',
    borderTopWidth: 3,
    borderColor: colours.pen,
    backgroundColor: colours.raised,
  },
  content: { gap: 12, padding: GUTTER },
}));
