import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/controls/ProgressBar';
import { Text } from '../../components/controls/Text';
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
      <ProgressBar
        label={t('review.progress', { done, total })}
        percent={(100 * done) / total}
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
  bar: { height: 4 },
  note: { paddingVertical: 4, paddingHorizontal: GUTTER, backgroundColor: colours.tint },
}));
