import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Editor } from './Editor';
import { useNotebook } from '../../components/data/useNotebook';
import { DiscardGuard } from '../../components/drafts/DiscardGuard';
import { useDraft } from '../../components/drafts/useDraft';
import { useLastPresent } from '../../components/hooks/useLastPresent';
import { BackQuestion } from '../../components/sheets/BackQuestion';
import { useIsFull } from '../../components/subscription/useIsFull';
import { isFramed } from '../../notebook/geometry/geometry';
import { isErased } from '../../notebook/pages/erasure';
import { FREE } from '../../notebook/subscription/plan';

/** @param {import('../../notebook/pages/sides').Side} side */
const isWorkedOn = (side) =>
  isFramed(side) || isErased(side) || side.masks.length + side.strokes.length > 0;

/**
 * Opens one side of the draft in the Editor, and decides where Next and Back lead.
 * @param {ScreenProps<'Editor'>} props
 */
export function EditorScreen({ route }) {
  const { sideId, openedAs, tool, isNew } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const { draft, warning } = useDraft();
  const side = useLastPresent(draft.sides.find(({ id }) => id === sideId));
  const [newSide] = useState(isNew ? side : null);
  // What the Editor holds that is not yet in the draft.
  const [isUnfinished, setIsUnfinished] = useState(false);

  const isFurtherQuestion = openedAs === 'first' && draft.earlierCuts.length > 0;
  // It does not pass the Add sheet, which says this for the others.
  const isPastLimit = useIsFull() && isFurtherQuestion;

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
          key={`${side.id} ${side.originalPath}`}
          side={side}
          earlierCuts={draft.earlierCuts}
          isFurtherQuestion={isFurtherQuestion}
          firstTool={tool}
          hidesAnswer={draft.hidesAnswer}
          warning={warning ?? (isPastLimit ? t('subscription.full', { limit: FREE.items }) : null)}
          onUnfinishedChange={setIsUnfinished}
          onNext={next}
        />
        {openedAs === 'first' && <DiscardGuard draft={draft} isUnfinished={isUnfinished} />}
        {openedAs === 'added' && (
          <BackQuestion
            hasWork={isUnfinished || (newSide ? !dequal(side, newSide) : isWorkedOn(side))}
            title={t('editor.discardImage')}
            detail={t('editor.discardImageDetail')}
            onLeave={() => notebook.removeSide(side.id)}
          />
        )}
        {openedAs === 'reopened' && (
          <BackQuestion
            hasWork={isUnfinished}
            title={t('editor.discardUnfinished')}
            detail={t('editor.discardUnfinishedDetail')}
          />
        )}
      </>
    )
  );
}
