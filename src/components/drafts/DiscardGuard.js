import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useNotebook } from '../data/useNotebook';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * Asks before Back throws the draft away.
 * @param {{ isEdit: boolean }} props
 */
export function DiscardGuard({ isEdit }) {
  const notebook = useNotebook();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (BACK_ACTIONS.includes(event.data.action.type) && notebook.getDraftState().hasWork) {
          event.preventDefault();
          setIsAsking(true);
        }
      }),
    [navigation, notebook],
  );

  async function discard() {
    await notebook.discard();
    setIsAsking(false);
    navigation.goBack();
  }

  return (
    isAsking && (
      <ConfirmSheet
        title={isEdit ? 'Discard your changes?' : 'Discard this mistake?'}
        detail={isEdit ? 'The item will stay as it was.' : 'It has not been saved yet.'}
        confirmLabel="Discard"
        onConfirm={discard}
        closeLabel="Keep editing"
        onClose={() => setIsAsking(false)}
      />
    )
  );
}
