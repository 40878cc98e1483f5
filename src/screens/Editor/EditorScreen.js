import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AddedImageGuard } from './AddedImageGuard';
import { Editor } from './Editor';
import { useNotebook } from '../../components/data/useNotebook';
import { DiscardGuard } from '../../components/drafts/DiscardGuard';
import { useDraft } from '../../components/drafts/useDraft';
import { useLastPresent } from '../../components/hooks/useLastPresent';
import { useIsFull } from '../../components/subscription/useIsFull';
import { FREE } from '../../notebook/subscription/plan';

/**
 * Opens one side of the draft in the Editor, and decides where Next and Back lead.
 * @param {ScreenProps<'Editor'>} props
 */
export function EditorScreen({ route }) {
  const { sideId, openedAs, tool } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const { draft, warning } = useDraft();
  // A further question on a page does not pass the Add sheet, which says this for the others.
  const isPastLimit = useIsFull() && draft.earlierCrops !== undefined;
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
          hidesAnswer={draft.hidesAnswer}
          warning={warning ?? (isPastLimit ? t('subscription.full', { limit: FREE.items }) : null)}
          onNext={next}
        />
        {openedAs === 'first' && <DiscardGuard draft={draft} />}
        {openedAs === 'added' && <AddedImageGuard side={side} />}
      </>
    )
  );
}
