import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import { Text } from '../controls/Text';
import { RADIUS, themedStyles } from '../theme';

/**
 * Shows while long work runs. Only its Cancel stops that: a stray touch does not.
 * @param {{ title: string, task: import('../hooks/useLongTask').LongTask }} props
 */
export function ProgressSheet({ title, task: { isBusy, percent, cancel } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    isBusy && (
      <Sheet staysOpen title={title} detail={t('common.keepOpen')} onClose={cancel}>
        <View style={styles.row}>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <Text tone="muted" style={styles.percent}>{`${percent}%`}</Text>
        </View>
      </Sheet>
    )
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  track: { flex: 1, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colours.rule },
  bar: { height: 8, backgroundColor: colours.accent },
  percent: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
