import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { RADIUS, themedStyles, TIGHT_FONT_SCALE } from '../../components/theme';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {import('../../components/controls/Icon').IconName} props.icon
 * @param {() => void} props.onPress
 * @param {boolean} [props.isOn] For a tool that stays chosen, or a switch.
 * @param {boolean} [props.isSwitch] Being on shows as a tick, since a tool is chosen beside it.
 * @param {boolean} [props.disabled]
 * @param {string} [props.name] For screen readers, where the label is cut short to fit.
 */
export function ToolButton({ label, icon, onPress, isOn, isSwitch, disabled, name = label }) {
  const styles = useStyles();
  const tone = disabled ? 'outline' : isOn ? 'accent' : 'text';
  return (
    <Tappable
      aria-label={name}
      // The browser's word for a chosen button, then the phones'.
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      isRepeatable
      disabled={disabled}
      onPress={onPress}
      style={[styles.tool, isOn && !isSwitch && styles.on]}
    >
      <View>
        <Icon name={icon} tone={tone} />
        {isSwitch && isOn && (
          <View style={styles.tick}>
            <Icon name="check-circle" size={14} tone="accent" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.raised,
  },
  label: { fontSize: 11, lineHeight: 16, letterSpacing: -0.3 },
  tick: {
    position: 'absolute',
    top: -2,
    end: -9,
    borderRadius: 7,
    backgroundColor: colours.raised,
  },
  on: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
