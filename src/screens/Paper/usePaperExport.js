import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttempt } from './useAttempt';
import { useNotebook } from '../../components/data/useNotebook';
import { printedWords } from '../../components/language/printedWords';
import { shareFile } from '../../device/documents';
import { faultOf } from '../../notebook/NotebookError';

/** @typedef {ReturnType<typeof usePaperExport>} PaperExport */

/**
 * Exports the paper, and follows which stored paper it then is.
 * @param {import('./useDesign').Designing} designing
 * @param {string | null} pastId
 */
export function usePaperExport({ design, noteKept }, pastId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const task = useAttempt(design);
  const [paperId, setPaperId] = useState(pastId);
  const [result, setResult] = useState(/** @type {{ lostImages: number } | null} */ (null));

  /** @param {string} id */
  function onKept(id) {
    setPaperId(id);
    noteKept();
  }

  /** @param {import('../../notebook/progress').Watcher} watcher */
  async function exportPaper(watcher) {
    setResult(null);
    try {
      const words = printedWords(t);
      setResult(
        await notebook.exportPaper(design, paperId, words, shareFile, { ...watcher, onKept }),
      );
    } catch (error) {
      if (faultOf(error)?.code !== 'paper-limit') {
        throw error;
      }
      navigation.navigate('Paywall', { limit: 'paper' });
    }
  }

  return { task, paperId, result, start: () => task.run(exportPaper) };
}
