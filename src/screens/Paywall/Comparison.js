import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { RADIUS, themedStyles } from '../../components/theme';
import { FREE } from '../../notebook/subscription/plan';

/** The two limits, free and subscribed. */
export function Comparison() {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = [
    { name: t('subscription.items'), limit: FREE.items },
    { name: t('subscription.paperQuestions'), limit: FREE.paperQuestions },
  ];

  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.head]}>
        <View style={styles.name} />
        <Text variant="label" tone="muted" style={styles.cell}>
          {t('subscription.free')}
        </Text>
        <Text variant="label" tone="accent" style={styles.cell}>
          {t('subscription.premium')}
        </Text>
      </View>
      {rows.map(({ name, limit }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t('subscription.comparison', { name, limit })}
          style={styles.row}
        >
          <Text style={styles.name}>{name}</Text>
          <Text tone="muted" style={styles.cell}>
            {limit}
          </Text>
          <Text variant="label" tone="accent" style={styles.cell}>
            {t('subscription.noLimit')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.rule,
    backgroundColor: colours.raised,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  head: { borderTopWidth: 0, backgroundColor: colours.tint },
  name: { flex: 3 },
  cell: { flex: 2, textAlign: 'center' },
}));
