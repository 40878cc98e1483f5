import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, themedStyles } from '../theme';

/**
 * @param {import('react').ComponentProps<typeof Tappable> & {
 *   label: string,
 *   isOn?: boolean,
 *   isQuiet?: boolean,
 *   icon?: import('./Icon').IconName,
 * }} props
 */
export function Chip({ label, isOn, isQuiet, icon, ...props }) {
  const styles = useStyles();
  const tone = isOn ? 'accent' : 'text';
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.chip, isOn && styles.on, isQuiet && styles.quiet]}
    >
      <Text tone={tone} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={18} tone={tone} />}
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
  },
  on: {
    paddingHorizontal: 9,
    borderWidth: 2,
    borderColor: colours.accent,
    backgroundColor: colours.tint,
  },
  quiet: { borderWidth: 0 },
  label: { flexShrink: 1, fontSize: 15 },
}));
