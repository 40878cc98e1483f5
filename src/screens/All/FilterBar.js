import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FILTER_NAMES } from './filters';
import { Chip } from '../../components/controls/Chip';
import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/controls/Text';
import { MoreSign } from '../../components/layout/MoreSign';
import { useOverflow } from '../../components/layout/useOverflow';
import { FilterChip } from '../../components/sheets/FilterChip';
import { GUTTER, themedStyles } from '../../components/theme';

/**
 * A filter that only Stats sets.
 * @param {{ label: string, onRemove: () => void }} props
 */
function StatsFilter({ label, onRemove }) {
  const { t } = useTranslation();
  return (
    <Chip
      isOn
      label={label}
      aria-label={t('all.removeFilter', { filter: label })}
      icon="close"
      onPress={onRemove}
    />
  );
}

/**
 * More filters than fit across a phone. Those that are set come first, and Clear never scrolls away.
 * @param {{ filtering: import('./useFilters').Filtering }} props
 */
export function FilterBar({
  filtering: { choices, missedIds, recentDays, options, isNarrowed, change, clear },
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const overflow = useOverflow({ isHorizontal: true });
  const set = FILTER_NAMES.filter((name) => choices[name]);
  const unset = FILTER_NAMES.filter((name) => !choices[name]);

  const topic = set.join();
  useEffect(() => {
    scroller.current?.scrollTo({ x: 0, animated: false });
  }, [topic, missedIds, recentDays]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
        {...overflow.handlers}
      >
        {missedIds && (
          <StatsFilter
            label={t('stats.mostMissed')}
            onRemove={() => change({ missedIds: undefined })}
          />
        )}
        {recentDays && (
          <StatsFilter
            label={t('stats.reasonsLately', { days: recentDays })}
            onRemove={() => change({ recentDays: undefined })}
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
      <MoreSign isHorizontal overflow={overflow} />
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
