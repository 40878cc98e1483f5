import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FILTER_NAMES } from './filters';
import { Chip } from '../../components/controls/Chip';
import { FilterChip } from '../../components/controls/FilterChip';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { GUTTER, themedStyles } from '../../components/theme';

/**
 * More filters than fit across a phone. Those that are set come first, and Clear never scrolls away.
 * @param {{ filtering: import('./useFilters').Filtering }} props
 */
export function FilterBar({
  filtering: { choices, missedIds, options, isNarrowed, change, clear },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const set = FILTER_NAMES.filter((name) => choices[name]);
  const unset = FILTER_NAMES.filter((name) => !choices[name]);

  const topic = set.join();
  useEffect(() => {
    scroller.current?.scrollTo({ x: 0, animated: false });
  }, [topic, missedIds]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {missedIds && (
          <Chip
            isOn
            label={t('stats.mostMissed')}
            aria-label={t('all.removeFilter', { filter: t('stats.mostMissed') })}
            icon="close"
            onPress={() => change({ missedIds: undefined })}
          />
        )}
        {[...set, ...unset].map((name) => (
          <FilterChip
            key={name}
            title={t(`all.filters.${name}`)}
            options={options[name]}
            chosenId={choices[name]}
            onChoose={(id) => change({ choices: { ...choices, [name]: id } })}
          />
        ))}
      </ScrollView>
      {isNarrowed && (
        <Tappable onPress={clear} style={styles.clear}>
          <Text variant="label" tone="accent">
            {t('all.clear')}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row' },
  chips: { gap: 6, paddingHorizontal: GUTTER },
  clear: {
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    borderStartWidth: 1,
    borderColor: colours.rule,
  },
}));
