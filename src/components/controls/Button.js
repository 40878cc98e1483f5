import { StyleSheet } from 'react-native';
import { Button as MaterialButton } from 'react-native-paper';

import { useShieldedPress } from './DoubleTapShield';
import { Icon } from './Icon';
import { RADIUS, TYPE, useColours } from '../theme';

export const BUTTON_HEIGHT = 48;

const MODES = /** @type {const} */ ({
  main: 'contained',
  plain: 'outlined',
  quiet: 'text',
  danger: 'outlined',
});
const TONES = /** @type {const} */ ({
  main: 'onAccent',
  plain: 'accent',
  quiet: 'accent',
  danger: 'red',
});

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => unknown} props.onPress
 * @param {keyof typeof MODES} [props.look]
 * @param {import('./Icon').IconName} [props.icon]
 * @param {boolean} [props.isBusy]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Button({ label, onPress, look = 'plain', icon, isBusy, style }) {
  const tone = TONES[look];
  return (
    <MaterialButton
      mode={MODES[look]}
      accessibilityLabel={label}
      onPress={useShieldedPress(onPress)}
      loading={isBusy}
      // Paper cuts a label at one line, and past this the longest would not fit.
      maxFontSizeMultiplier={1.8}
      icon={icon && (() => <Icon name={icon} size={20} tone={tone} />)}
      textColor={useColours()[tone]}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={TYPE.label}
    >
      {label}
    </MaterialButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS },
  content: { minHeight: BUTTON_HEIGHT },
});
