import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../data/useNotebook';
import { useLastPresent } from '../hooks/useLastPresent';
import { describeError } from '../language/describeError';

/** The draft, for the screens that work on it. */
export function useDraft() {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const state = useSyncExternalStore(notebook.onDraftChange, notebook.getDraftState);
  const draft = useLastPresent(state.draft);
  if (!draft) {
    throw new Error('This screen needs a draft');
  }
  const cause = describeError(t, state.writeError);
  return { draft, isSaving: state.isSaving, warning: cause && t('draft.notStored', { cause }) };
}
