import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { WaitingDraftSheet } from '../../components/drafts/WaitingDraftSheet';

/** @import { Draft } from '../../notebook/drafts/drafts' */

/** @param {{ itemId: string, run: import('../../components/hooks/useTask').RunTask }} props */
export function EditButton({ itemId, run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const [waiting, setWaiting] = useState(/** @type {Draft | null} */ (null));

  async function edit() {
    await notebook.startEdit(itemId);
    setWaiting(null);
    navigation.navigate('Metadata');
  }

  function press() {
    const { draft, hasWork } = notebook.getDraftState();
    return hasWork ? setWaiting(draft) : run(edit);
  }

  return (
    <>
      <Button look="quiet" label={t('item.edit')} icon="pencil-outline" onPress={press} />
      {waiting && (
        <WaitingDraftSheet draft={waiting} onDiscarded={edit} onClose={() => setWaiting(null)} />
      )}
    </>
  );
}
