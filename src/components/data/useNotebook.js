import { createContext, use } from 'react';

/** @import { Notebook } from '../../notebook/openNotebook' */

export const NotebookContext = createContext(/** @type {Notebook | null} */ (null));

export function useNotebook() {
  const notebook = use(NotebookContext);
  if (!notebook) {
    throw new Error('useNotebook needs a NotebookProvider above it');
  }
  return notebook;
}
