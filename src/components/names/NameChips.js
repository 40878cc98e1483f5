import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { nameKey } from '../../notebook/text/cleaning';
import { searchFormOf, searchWords } from '../../notebook/text/folding';
import { Chip } from '../controls/Chip';
import { useLatest } from '../hooks/useLatest';

const OFFERED_AT_FIRST = 12;
const OFFERED_PER_TAP = 36;

const NameChip = memo(
  /** @param {{ name: string, isOn: boolean, onToggle: (name: string, isOn: boolean) => void }} props */
  ({ name, isOn, onToggle }) => (
    <Chip
      role="checkbox"
      aria-checked={isOn}
      isOn={isOn}
      label={name}
      onPress={() => onToggle(name, !isOn)}
    />
  ),
);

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
  const { t } = useTranslation();
  const [limit, setLimit] = useState(OFFERED_AT_FIRST);
  // A form has dozens of chips, which need not render again with each key typed elsewhere.
  const latest = useLatest(onToggle);
  /** @type {typeof onToggle} */
  const toggle = (name, isOn) => latest.current(name, isOn);
  const chosenKeys = new Set(chosen.map(nameKey));
  const wanted = searchWords(typed);
  const matching = offered.filter((name) =>
    wanted.every((word) => searchFormOf(name).includes(word)),
  );
  // Chips keep their places when chosen, so that a second tap does not hit another.
  const shown = new Map(
    [...matching.slice(0, limit), ...chosen].map((name) => [nameKey(name), name]),
  );
  const more = Math.min(matching.length - limit, OFFERED_PER_TAP);

  return (
    shown.size > 0 && (
      <View style={styles.chips}>
        {[...shown].map(([key, name]) => (
          <NameChip key={key} name={name} isOn={chosenKeys.has(key)} onToggle={toggle} />
        ))}
        {more > 0 && (
          <Chip
            isQuiet
            label={t('content.showMore', { more })}
            icon="chevron-down"
            onPress={() => setLimit(limit + more)}
          />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
