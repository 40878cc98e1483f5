import { View } from 'react-native';

import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, themedStyles } from '../theme';

/**
 * One choice among a few, all in view.
 * @template {string} T
 * @param {object} props
 * @param {string} props.label
 * @param {Record<T, string>} props.options The label of each value.
 * @param {T} props.value
 * @param {(value: T) => void} props.onChange
 */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {
        /** @type {T[]} */ (Object.keys(options)).map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.chosen]}
          >
            <Text variant="label" tone={option === value ? 'accent' : 'muted'}>
              {options[option]}
            </Text>
          </Tappable>
        ))
      }
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colours.rule,
  },
  chosen: { borderColor: colours.accent, borderRadius: RADIUS, backgroundColor: colours.tint },
}));
