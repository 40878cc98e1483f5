import { View } from 'react-native';

import { CaptionedIcon } from '../../components/controls/CaptionedIcon';
import { Icon } from '../../components/controls/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { RADIUS, themedStyles } from '../../components/theme';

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
  const tick = isSwitch && isOn && (
    <View style={styles.tick}>
      <Icon name="check-circle" size={14} tone="accent" />
    </View>
  );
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
      <CaptionedIcon isTight icon={icon} label={label} tone={tone} badge={tick} />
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
  tick: {
    position: 'absolute',
    top: -2,
    end: -9,
    borderRadius: 7,
    backgroundColor: colours.raised,
  },
  on: { borderColor: colours.accent, backgroundColor: colours.tint },
}));
