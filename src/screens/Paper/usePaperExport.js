import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../../components/data/useNotebook';
import { useLongTask } from '../../components/hooks/useLongTask';
import { printedWords } from '../../components/language/printedWords';
import { usePaywall } from '../../components/subscription/usePaywall';
import { shareFile } from '../../device/exchange/documents';

/** @typedef {ReturnType<typeof usePaperExport>} PaperExport */

/**
 * Exports the paper, and follows which stored paper it then is.
 * @param {import('./useDesign').Designing} designing
 * @param {string | null} pastId
 */
export function usePaperExport({ design, noteKept }, pastId) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useLongTask(design);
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
    const words = printedWords(t);
    setResult(
      await notebook.exportPaper(design, paperId, words, shareFile, { ...watcher, onKept }),
    );
  }
  const offerSubscription = usePaywall(() => task.run(exportPaper));
  const start = () => task.run((watcher) => exportPaper(watcher).catch(offerSubscription));

  return { task, paperId, result, start };
}
