import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeLosses } from '../../components/backup/describeLosses';
import { Notice } from '../../components/controls/Notice';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { useNotebook } from '../../components/data/useNotebook';
import { useLongTask } from '../../components/hooks/useLongTask';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { GUTTER } from '../../components/theme';
import { shareFile } from '../../device/exchange/documents';

/** @param {{ ids: string[], onDone: (outcome: string | null) => void, onClose: () => void }} props */
export function ExportZipSheet({ ids, onDone, onClose }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useLongTask();
  const [withHistory, setWithHistory] = useState(false);
  const [withErased, setWithErased] = useState(false);
  const count = ids.length;

  const start = () =>
    task.run(async (watcher) => {
      const title = t('select.fileName', { count });
      const losses = await notebook.shareItems(
        title,
        { ids, withHistory, withErased },
        shareFile,
        watcher,
      );
      // A share sheet never tells whether the file arrived, so there is no success to report.
      onDone(describeLosses(t, losses));
    });

  return task.isBusy ? (
    <ProgressSheet title={t('select.exporting')} task={task} />
  ) : (
    <Sheet
      title={t('select.exportTitle', { count })}
      detail={t('select.exportDetail')}
      action={{ label: t('select.export'), onPress: start }}
      onClose={onClose}
    >
      <View style={styles.edgeToEdge}>
        <SwitchRow
          label={t('select.withHistory')}
          detail={t('select.withHistoryDetail')}
          isOn={withHistory}
          onChange={setWithHistory}
        />
        <SwitchRow
          label={t('select.withErased')}
          detail={t('select.withErasedDetail')}
          isOn={withErased}
          onChange={setWithErased}
        />
      </View>
      <Notice message={task.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -GUTTER } });
