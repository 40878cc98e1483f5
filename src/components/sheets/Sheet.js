import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';

import { useCoverApp } from './SheetHost';
import { useSafeAreaInsets } from '../../device/views/nativeViews';
import { Button } from '../controls/Button';
import { useShieldedPress } from '../controls/DoubleTapShield';
import { Text } from '../controls/Text';
import { useBackButton } from '../hooks/useBackButton';
import { MoreSign } from '../layout/MoreSign';
import { useOverflow } from '../layout/useOverflow';
import { GUTTER, MAX_WIDTH, themedStyles, TOUCH } from '../theme';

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
 * @param {import('react').ComponentProps<typeof Button>} [props.action] For a form: it stays in view.
 * @param {boolean} [props.staysOpen] Only its own button closes it.
 * @param {import('react').ReactNode} [props.children]
 */
export function Sheet({ title, detail, onClose, closeLabel, staysOpen, action, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = () => staysOpen || onClose();
  const pressBackdrop = useShieldedPress(dismiss);
  const overflow = useOverflow();
  useCoverApp();
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => {
    dismiss();
    return true;
  });

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.cover} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={pressBackdrop}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { marginTop: top + TOUCH, paddingBottom: bottom + GUTTER }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" {...overflow.handlers}>
            <View style={styles.content}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {detail ? <Text tone="muted">{detail}</Text> : null}
              {children}
            </View>
          </ScrollView>
          <MoreSign overflow={overflow} />
          <View style={styles.buttons}>
            <Button
              label={closeLabel ?? t('common.cancel')}
              style={styles.button}
              onPress={onClose}
            />
            {action && <Button look="main" style={styles.button} {...action} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colours.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopWidth: 3,
    borderColor: colours.accent,
    backgroundColor: colours.raised,
  },
  content: { gap: 12, padding: GUTTER, paddingBottom: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER },
  button: { flexGrow: 1 },
}));
