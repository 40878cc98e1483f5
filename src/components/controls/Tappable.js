import { Pressable } from 'react-native';

import { themedStyles, TOUCH } from '../theme';

/**
 * A target that a thumb can hit. A press tints it and never fades it, because it may hold a mask.
 * @param {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 * }} props
 */
export function Tappable({ style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { backgroundColor: colours.tint },
}));
