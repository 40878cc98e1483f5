import { Icon } from '../../components/controls/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { RADIUS, themedStyles, TIGHT_FONT_SCALE } from '../../components/theme';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {import('../../components/controls/Icon').IconName} props.icon
 * @param {() => void} props.onPress
 * @param {boolean} [props.isOn] For a tool that stays chosen.
 * @param {boolean} [props.disabled]
 */
export function ToolButton({ label, icon, onPress, isOn, disabled }) {
  const styles = useStyles();
  const tone = disabled ? 'outline' : isOn ? 'accent' : 'text';
  return (
    <Tappable
      aria-label={label}
      // The browser's word for a chosen button, then the phones'.
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      disabled={disabled}
      isRepeatable
      onPress={onPress}
      style={[styles.tool, isOn && styles.on]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  tool: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.raised,
  },
  on: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
