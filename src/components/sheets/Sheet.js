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
import { useSafeAreaInsets } from '../../device/nativeViews';
import { Button } from '../controls/Button';
import { useShieldedPress } from '../controls/DoubleTapShield';
import { Text } from '../controls/Text';
import { useBackButton } from '../hooks/useBackButton';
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
 * @param {boolean} [props.staysOpen] Only its own button closes it.
 * @param {import('react').ReactNode} [props.children]
 */
export function Sheet({ title, detail, onClose, closeLabel, staysOpen, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = () => staysOpen || onClose();
  const pressBackdrop = useShieldedPress(dismiss);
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
        <View style={[styles.sheet, { marginTop: top + TOUCH }]}>
          <ScrollView
            role="dialog"
            aria-modal
            aria-label={title}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[styles.content, { paddingBottom: bottom + GUTTER }]}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {detail ? <Text tone="muted">{detail}</Text> : null}
              {children}
              <Button label={closeLabel ?? t('common.cancel')} onPress={onClose} />
            </View>
          </ScrollView>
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
  content: { gap: 12, padding: GUTTER },
}));
