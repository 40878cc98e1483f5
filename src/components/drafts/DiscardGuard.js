import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveDraft } from './captureRoutes';
import { DiscardSheet } from './DiscardSheet';
import { Button } from '../controls/Button';
import { useNotebook } from '../data/useNotebook';
import { useBackGuard } from '../hooks/useBackGuard';
import { useIsFull } from '../subscription/useIsFull';

/**
 * Makes Back wait for Save, and ask before it throws the draft away.
 * @param {object} props
 * @param {import('../../notebook/drafts/drafts').OpenDraft} props.draft
 * @param {boolean} [props.staysInDraft] Back leads to another of the draft's screens.
 * @param {boolean} [props.isUnfinished] The screen holds work that is not yet in the draft.
 */
export function DiscardGuard({ draft, staysInDraft = false, isUnfinished = false }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const navigation = useNavigation();
  const isFull = useIsFull();
  const [isAsking, setIsAsking] = useState(false);

  function leave() {
    setIsAsking(false);
    navigation.dispatch(leaveDraft);
  }

  useBackGuard(() => {
    const { hasWork, isSaving } = notebook.getDraftState();
    if (isSaving || staysInDraft) {
      return !isSaving;
    }
    if (draft.isUntouched && !isUnfinished) {
      notebook.discard().then(leave);
    } else if (hasWork || isUnfinished) {
      setIsAsking(true);
    } else {
      queueMicrotask(leave);
    }
    return false;
  });

  return (
    isAsking && (
      <DiscardSheet
        isEdit={draft.isEdit}
        onDiscarded={leave}
        closeLabel={t('common.keepEditing')}
        onClose={() => setIsAsking(false)}
      >
        {/* Making room means leaving, and the draft then waits on Today. */}
        {isFull && !draft.isEdit && <Button label={t('draft.finishLater')} onPress={leave} />}
      </DiscardSheet>
    )
  );
}
