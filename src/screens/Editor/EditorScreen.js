import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { AddedImageGuard } from './AddedImageGuard';
import { Editor } from './Editor';
import { useNotebook } from '../../components/data/useNotebook';
import { DiscardGuard } from '../../components/drafts/DiscardGuard';
import { useDraft } from '../../components/drafts/useDraft';
import { useLastPresent } from '../../components/hooks/useLastPresent';

/**
 * Opens one side of the draft in the Editor, and decides where Next and Back lead.
 * @param {ScreenProps<'Editor'>} props
 */
export function EditorScreen({ route }) {
  const { sideId, openedAs, tool } = route.params;
  const navigation = useNavigation();
  const notebook = useNotebook();
  const { draft, warning } = useDraft();
  const side = useLastPresent(draft.sides.find(({ id }) => id === sideId));

  useFocusEffect(
    useCallback(() => {
      notebook.openSide(sideId, openedAs);
    }, [notebook, sideId, openedAs]),
  );

  const next = useCallback(
    () =>
      openedAs === 'first'
        ? navigation.navigate('Metadata')
        : navigation.dispatch(StackActions.popTo('Metadata')),
    [navigation, openedAs],
  );

  return (
    side && (
      <>
        <Editor
          key={side.id}
          earlierCrops={side.id === draft.firstSideId ? draft.earlierCrops : undefined}
          side={side}
          firstTool={tool}
          warning={warning}
          onNext={next}
        />
        {openedAs === 'first' && <DiscardGuard draft={draft} />}
        {openedAs === 'added' && <AddedImageGuard side={side} />}
      </>
    )
  );
}
