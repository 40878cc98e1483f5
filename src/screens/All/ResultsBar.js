import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useIsSettled } from '../../components/hooks/useIsSettled';
import { useOpenSession } from '../../components/items/useOpenSession';
import { ChoiceChip } from '../../components/sheets/ChoiceChip';
import { GUTTER } from '../../components/theme';

const ORDERS = /** @type {const} */ (['newest', 'due', 'weakest']);

/**
 * How many items the list holds, its order, and the way to practise them all.
 * @param {object} props
 * @param {import('./useFilters').Filtering} props.filtering
 * @param {boolean} props.isSelecting Practise is then among the selection's actions.
 * @param {import('../../components/hooks/useTask').RunTask} props.run
 */
export function ResultsBar({ filtering: { filters, order, change }, isSelecting, run }) {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const notebook = useNotebook();
  // A count reads every match, so it lets the rows go first and waits for a pause in typing.
  const [counted, setCounted] = useState(filters);
  const topic = JSON.stringify(filters);
  if (useIsSettled(topic) && topic !== JSON.stringify(counted)) {
    setCounted(filters);
  }
  const count = useRead('countItems', counted);

  const practise = async () =>
    openSession('practice', await notebook.findItemIds({ ...filters, order: 'any' }));

  return (
    <View style={styles.bar}>
      <Text role="status" tone="muted" style={styles.count}>
        {count !== undefined && t('counts.items', { count })}
      </Text>
      <ChoiceChip
        isQuiet
        title={t('all.sortBy')}
        label={t(`all.orders.${order}`)}
        aria-label={t('all.sortedBy', { order: t(`all.orders.${order}`) })}
        options={ORDERS.map((id) => ({ id, label: t(`all.orders.${id}`) }))}
        chosenId={order}
        onChoose={(id) => change({ order: id })}
      />
      <View style={styles.end}>
        {count !== 0 && !isSelecting && (
          <Button
            look="quiet"
            label={t('select.actions.practise')}
            icon="repeat"
            onPress={() => run(practise)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 48,
    marginTop: -6,
    marginBottom: -10,
    paddingStart: GUTTER,
  },
  count: { fontSize: 15 },
  end: { flexGrow: 1, alignItems: 'flex-end' },
});
