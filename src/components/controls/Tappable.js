import { Pressable } from 'react-native';

import { useShieldedPress } from './DoubleTapShield';
import { themedStyles, TOUCH } from '../theme';

/**
 * A target that a thumb can hit. A press tints it and never fades it, because it may hold a mask.
 * @param {Omit<import('react-native').PressableProps, 'style' | 'onPress'> & {
 *   onPress: () => unknown,
 *   isRepeatable?: boolean,
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props `isRepeatable` is for a control that stays put and is tapped in quick runs, like Rotate.
 */
export function Tappable({ style, onPress, isRepeatable, ...props }) {
  const styles = useStyles();
  const shieldedPress = useShieldedPress(onPress);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={isRepeatable ? () => onPress() : shieldedPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { backgroundColor: colours.tint },
}));
