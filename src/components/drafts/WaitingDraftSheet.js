import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resumeDraft } from './captureRoutes';
import { DiscardSheet } from './DiscardSheet';
import { WaitingDraft } from './WaitingDraft';
import { Sheet } from '../sheets/Sheet';

/**
 * There is one draft at a time, so starting another asks about the one that waits.
 * @param {object} props
 * @param {import('../../notebook/drafts/drafts').OpenDraft} props.draft
 * @param {() => unknown} props.onDiscarded
 * @param {() => void} props.onClose
 */
export function WaitingDraftSheet({ draft, onDiscarded, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);

  function resume() {
    onClose();
    resumeDraft(navigation, draft);
  }

  return isDiscarding ? (
    <DiscardSheet
      isEdit={draft.isEdit}
      onDiscarded={onDiscarded}
      onClose={() => setIsDiscarding(false)}
    />
  ) : (
    <Sheet title={t('draft.finishFirst')} onClose={onClose}>
      <WaitingDraft draft={draft} onResume={resume} onDiscard={() => setIsDiscarding(true)} />
    </Sheet>
  );
}
