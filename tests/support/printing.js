/** Prints through the notebook, in English, and gives the file that reaches the share sheet. */

import '../../src/components/language/i18n';

import i18next from 'i18next';

import { documents } from './native/documents';
import { printedWords } from '../../src/components/language/printedWords';
import { shareFile } from '../../src/device/exchange/documents';
import { newDesign } from '../../src/notebook/print/design';

export const WORDS = printedWords(i18next.t);

export async function exportPdf(notebook, kind, itemIds, watcher) {
  const result = await notebook.exportPdf({ kind, itemIds }, WORDS, shareFile, watcher);
  return { ...result, ...documents.shared.at(-1) };
}

/** `choices` are those of a design, and `earlierId`. It has no working space unless they say so. */
export async function exportPaper(
  notebook,
  itemIds,
  { earlierId = null, ...choices } = {},
  watcher,
) {
  const design = { ...newDesign(itemIds), workingSpace: 'none', ...choices };
  let paperId;
  const onKept = (id) => (paperId = id);
  const result = await notebook.exportPaper(design, earlierId, WORDS, shareFile, {
    ...watcher,
    onKept,
  });
  return { ...result, ...documents.shared.at(-1), paperId };
}
