import { useState, useSyncExternalStore } from 'react';

import { useNotebook } from '../data/useNotebook';

const NOT_STORED =
  'Keep the app open: your latest changes could not be stored. Free some space on this device.';

/**
 * The draft, for the screens that work on it. After Save or Discard it stays as it last was, so
 * that the screen does not empty while it slides away.
 */
export function useDraft() {
  const notebook = useNotebook();
  const state = useSyncExternalStore(notebook.onDraftChange, notebook.getDraftState);
  const [last, setLast] = useState(state.draft);
  if (state.draft && state.draft !== last) {
    setLast(state.draft);
  }

  const draft = state.draft ?? last;
  if (!draft) {
    throw new Error('This screen needs a draft');
  }
  return { draft, warning: state.hasWriteFailed ? NOT_STORED : null };
}
