import { StyleSheet, View } from 'react-native';

import { nameKey } from '../../notebook/text/cleaning';
import { searchFormOf, searchWords } from '../../notebook/text/folding';
import { Chip } from '../controls/Chip';

const MOST_OFFERED = 12;

/**
 * Names to pick with a tap: those chosen, and those on offer that match what is typed.
 *
 * @param {object} props
 * @param {string[]} props.offered
 * @param {string[]} props.chosen
 * @param {string} props.typed
 * @param {(name: string, isOn: boolean) => void} props.onToggle
 */
export function NameChips({ offered, chosen, typed, onToggle }) {
  const chosenKeys = new Set(chosen.map(nameKey));
  const wanted = searchWords(typed);
  const matching = offered.filter((name) =>
    wanted.every((word) => searchFormOf(name).includes(word)),
  );
  // Chips keep their places when chosen, so that a second tap does not hit another.
  const shown = new Map(
    [...matching.slice(0, MOST_OFFERED), ...chosen].map((name) => [nameKey(name), name]),
  );

  return (
    shown.size > 0 && (
      <View style={styles.chips}>
        {[...shown].map(([key, name]) => (
          <Chip
            key={key}
            role="checkbox"
            aria-checked={chosenKeys.has(key)}
            isOn={chosenKeys.has(key)}
            label={name}
            onPress={() => onToggle(name, !chosenKeys.has(key))}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
