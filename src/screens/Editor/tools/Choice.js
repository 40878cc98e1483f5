import { Tappable } from '../../../components/controls/Tappable';
import { RADIUS, themedStyles } from '../../../components/theme';

/**
 * One of a tool's settings, shown as a picture.
 * @param {{ label: string, isOn: boolean, onPress: () => void, children: import('react').ReactNode }} props
 */
export function Choice({ label, isOn, onPress, children }) {
  const styles = useStyles();
  return (
    <Tappable
      isRepeatable
      role="radio"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.choice, isOn && styles.on]}
    >
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: 'transparent',
  },
  on: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
