import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '../../components/controls/Segments';
import { useRead } from '../../components/data/useRead';
import { FilterChip } from '../../components/sheets/FilterChip';
import { GUTTER, themedStyles } from '../../components/theme';

/** @import { Scope } from '../../notebook/stats/readStats' */

/**
 * The period and the subject.
 * @param {{ scope: Scope, onChange: (scope: Scope) => void }} props
 */
export function ScopeBar({ scope: { days, subjectId }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const subjects = useRead('readNames')?.subjects;

  const isGone = Boolean(subjectId) && subjects?.every(({ id }) => id !== subjectId);
  useEffect(() => {
    if (isGone) {
      onChange({ days });
    }
  }, [isGone, days, onChange]);

  return (
    <View style={styles.bar}>
      <View style={styles.periods}>
        <Segments
          label={t('stats.period')}
          options={{
            7: t('counts.days', { count: 7 }),
            30: t('counts.days', { count: 30 }),
            all: t('stats.allTime'),
          }}
          value={`${days ?? 'all'}`}
          onChange={(period) => onChange({ days: Number(period) || undefined, subjectId })}
        />
      </View>
      <FilterChip
        title={t('all.filters.subject')}
        options={subjects?.map(({ id, name }) => ({ id, label: name })) ?? []}
        chosenId={subjectId}
        onChoose={(id) => onChange({ days, subjectId: id })}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  periods: { flexGrow: 1, flexShrink: 1 },
}));
