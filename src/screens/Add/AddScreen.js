import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SourceSheet } from './SourceSheet';
import { useNotebook } from '../../components/data/useNotebook';
import { WaitingDraftSheet } from '../../components/drafts/WaitingDraftSheet';

/**
 * The Add sheet. Without a `kind` it starts a new item; with one it adds to the open draft.
 * @param {ScreenProps<'Add'>} props
 */
export function AddScreen({ route }) {
  const kind = route.params?.kind;
  const navigation = useNavigation();
  const notebook = useNotebook();
  const [isDraftInTheWay, setIsDraftInTheWay] = useState(
    () => !kind && notebook.getDraftState().hasWork,
  );

  /** @param {'Editor' | 'Metadata'} screen */
  const goOnTo = (screen) => navigation.dispatch(StackActions.popTo(screen));

  /** @param {import('./SourceSheet').Content} content */
  async function add(content) {
    if (!kind) {
      await notebook.startNew();
    }
    if (content.type === 'image') {
      await notebook.addImage(content.image, kind ?? 'question');
    } else if (content.type === 'text') {
      await notebook.addText(content.text, kind ?? 'question');
    }
    goOnTo(content.type === 'image' ? 'Editor' : 'Metadata');
  }

  return isDraftInTheWay ? (
    <WaitingDraftSheet
      onResume={goOnTo}
      onDiscarded={() => setIsDraftInTheWay(false)}
      onClose={navigation.goBack}
    />
  ) : (
    <SourceSheet
      title={kind ? `Add to the ${kind}` : 'Add a mistake'}
      offersTyping={!kind}
      onContent={add}
      onClose={navigation.goBack}
    />
  );
}
