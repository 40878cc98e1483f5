import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { Bar } from '../../components/layout/Bar';
import { GUTTER, themedStyles } from '../../components/theme';

/**
 * How far the session has come and, outside a plain review, what its ratings do.
 * @param {{ session: import('../../notebook/review/session').Session }} props
 */
export function Progress({ session: { mode, itemIds, outcomes } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [done, total] = [outcomes.length, itemIds.length];
  return (
    <View>
      <Bar
        accessible
        role="progressbar"
        aria-label={t('review.progress', { done, total })}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        share={done / total}
        style={styles.bar}
      />
      {mode !== 'review' && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {t(`review.notes.${mode}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { height: 4, backgroundColor: colours.rule },
  note: { paddingVertical: 4, paddingHorizontal: GUTTER, backgroundColor: colours.tint },
}));
