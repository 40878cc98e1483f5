import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttempt } from './useAttempt';
import { useNotebook } from '../../components/data/useNotebook';
import { printedWords } from '../../components/language/printedWords';

/** @import { Notebook } from '../../notebook/openNotebook' */
/** @typedef {Awaited<ReturnType<Notebook['previewPaper']>>} PreviewPages */
/** @typedef {ReturnType<typeof usePreview>} Preview */

/** @param {import('../../notebook/print/design').Design} design */
export function usePreview(design) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useAttempt(design);
  const [pages, setPages] = useState(/** @type {PreviewPages | null} */ (null));

  return {
    task,
    pages,
    open: () =>
      task.run(async (watcher) =>
        setPages(await notebook.previewPaper(design, printedWords(t), watcher)),
      ),
    close: () => setPages(null),
  };
}
