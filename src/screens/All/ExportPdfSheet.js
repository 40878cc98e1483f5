import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/controls/Notice';
import { RadioRow } from '../../components/controls/RadioRow';
import { useNotebook } from '../../components/data/useNotebook';
import { useLongTask } from '../../components/hooks/useLongTask';
import { printedWords } from '../../components/language/printedWords';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { GUTTER } from '../../components/theme';
import { shareFile } from '../../device/exchange/documents';

/** @type {import('../../notebook/print/printout').ListKind[]} */
const KINDS = ['questions', 'answers', 'history'];

/** @param {{ ids: string[], onDone: (outcome: string | null) => void, onClose: () => void }} props */
export function ExportPdfSheet({ ids, onDone, onClose }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useLongTask();
  const [kind, setKind] = useState(KINDS[0]);

  const start = () =>
    task.run(async (watcher) => {
      const order = { kind, itemIds: ids };
      const { isShared, lostImages } = await notebook.exportPdf(
        order,
        printedWords(t),
        shareFile,
        watcher,
      );
      // The selection stays, since the answers are often printed next.
      if (isShared) {
        lostImages > 0 ? onDone(t('printing.lostImages', { count: lostImages })) : onClose();
      }
    });

  return task.isBusy ? (
    <ProgressSheet title={t('printing.running')} task={task} />
  ) : (
    <Sheet
      title={t('printing.pdfTitle', { count: ids.length })}
      action={{ label: t('printing.export'), onPress: start }}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('printing.contents')} style={styles.edgeToEdge}>
        {KINDS.map((each) => (
          <RadioRow
            key={each}
            label={t(`printing.kinds.${each}`)}
            detail={t(`printing.kindDetails.${each}`)}
            isChosen={each === kind}
            onPress={() => setKind(each)}
          />
        ))}
      </View>
      <Notice message={task.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -GUTTER } });
