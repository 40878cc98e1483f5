import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { ProgressBar } from '../controls/ProgressBar';
import { Text } from '../controls/Text';

/**
 * Shows while long work runs. Only its Cancel stops that: a stray touch does not.
 * @param {{ title: string, task: import('../hooks/useLongTask').LongTask }} props
 */
export function ProgressSheet({ title, task: { isBusy, percent, cancel } }) {
  const { t } = useTranslation();
  return (
    isBusy && (
      <Sheet staysOpen title={title} detail={t('common.keepOpen')} onClose={cancel}>
        <View style={styles.row}>
          <ProgressBar label={title} percent={percent} />
          <Text tone="muted" style={styles.percent}>{`${percent}%`}</Text>
        </View>
      </Sheet>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
  percent: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
