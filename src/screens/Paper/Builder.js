import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BuilderFooter } from './BuilderFooter';
import { Choices } from './Choices';
import { MarkRow } from './MarkRow';
import { PrintPreview } from './PrintPreview';
import { Questions } from './Questions';
import { useDesign } from './useDesign';
import { usePaperExport } from './usePaperExport';
import { usePreview } from './usePreview';
import { IconButton } from '../../components/controls/IconButton';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useBackGuard } from '../../components/hooks/useBackGuard';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { numbersFor } from '../../notebook/print/papers';

/** @param {{ first: import('../../notebook/print/design').Design, pastId: string | null }} props */
export function Builder({ first, pastId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const designing = useDesign(first);
  const { design, isLoaded, hasChanges } = designing;
  const exporting = usePaperExport(designing, pastId);
  const { paperId } = exporting;
  const preview = usePreview(design, paperId);
  const stored = useRead('readPaper', paperId);
  const numbers = useMemo(() => numbersFor(design.itemIds, stored), [design.itemIds, stored]);
  const [question, setQuestion] = useState(/** @type {'discard' | 'delete' | null} */ (null));

  useBackGuard(() => {
    if (question) {
      return true;
    }
    if (preview.pages) {
      preview.close();
    } else if (hasChanges) {
      setQuestion('discard');
    }
    return !preview.pages && !hasChanges;
  });

  function leave() {
    navigation.goBack();
    setQuestion(null);
  }

  const subtitle = preview.pages
    ? t('paper.pageCount', { count: preview.pages.length })
    : t('paper.count', { count: design.itemIds.length });

  return (
    <Screen
      title={t(preview.pages ? 'paper.preview' : 'paper.title')}
      subtitle={isLoaded ? subtitle : undefined}
      isLocked={preview.task.isBusy}
      action={
        paperId &&
        !preview.pages && (
          <IconButton
            icon="trash-can-outline"
            label={t('paper.delete')}
            onPress={() => setQuestion('delete')}
          />
        )
      }
      footer={isLoaded && <BuilderFooter {...{ designing, preview, exporting }} />}
    >
      {preview.pages && <PrintPreview pages={preview.pages} format={design.format} />}
      {isLoaded && !preview.pages && (
        <Questions designing={designing} numbers={numbers}>
          {paperId && <MarkRow paperId={paperId} />}
          <Choices designing={designing} />
        </Questions>
      )}

      <ProgressSheet title={t('printing.running')} task={exporting.task} />
      {question === 'discard' && (
        <ConfirmSheet
          title={t(paperId ? 'paper.discardChanges' : 'paper.discard')}
          detail={t('paper.discardDetail')}
          confirmLabel={t('common.discard')}
          closeLabel={t('common.keepEditing')}
          onConfirm={async () => leave()}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === 'delete' && paperId && (
        <ConfirmSheet
          title={t('paper.deleteTitle')}
          detail={t('paper.deleteDetail')}
          confirmLabel={t('common.delete')}
          onConfirm={() => notebook.deletePaper(paperId).then(leave)}
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}
