import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../../components/data/useNotebook';
import { useLongTask } from '../../components/hooks/useLongTask';
import { printedWords } from '../../components/language/printedWords';

/** @import { Notebook } from '../../notebook/openNotebook' */
/** @typedef {Awaited<ReturnType<Notebook['previewPaper']>>} PreviewPages */
/** @typedef {ReturnType<typeof usePreview>} Preview */

/**
 * @param {import('../../notebook/print/design').Design} design
 * @param {string | null} paperId The stored paper that it was made from.
 */
export function usePreview(design, paperId) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const task = useLongTask(design);
  const [pages, setPages] = useState(/** @type {PreviewPages | null} */ (null));

  return {
    task,
    pages,
    open: () =>
      task.run(async (watcher) =>
        setPages(await notebook.previewPaper(design, paperId, printedWords(t), watcher)),
      ),
    close: () => setPages(null),
  };
}
