import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/controls/Button';
import { useNotebook } from '../../components/data/useNotebook';
import { WaitingDraftSheet } from '../../components/drafts/WaitingDraftSheet';

/** @param {{ itemId: string, run: (work: () => Promise<unknown>) => void }} props */
export function EditButton({ itemId, run }) {
  const navigation = useNavigation();
  const notebook = useNotebook();
  const [isAsking, setIsAsking] = useState(false);

  /** @param {'Editor' | 'Metadata'} screen */
  function open(screen) {
    setIsAsking(false);
    navigation.navigate(screen);
  }

  async function edit() {
    await notebook.startEdit(itemId);
    open('Metadata');
  }

  return (
    <>
      <Button
        look="quiet"
        label="Edit"
        icon="pencil-outline"
        onPress={() => (notebook.getDraftState().hasWork ? setIsAsking(true) : run(edit))}
      />
      {isAsking && (
        <WaitingDraftSheet onResume={open} onDiscarded={edit} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
