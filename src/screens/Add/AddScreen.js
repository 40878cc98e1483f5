import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DRAWING, SourceSheet, TYPING } from './SourceSheet';
import { useLimitNote } from './useLimitNote';
import { useNotebook } from '../../components/data/useNotebook';
import { WaitingDraftSheet } from '../../components/drafts/WaitingDraftSheet';

/**
 * The Add sheet. Without a `kind` it starts a new item; with one it adds to the open draft.
 * For the right answer it opens before the form does, so it offers typing too, and the pen.
 * @param {ScreenProps<'Add'>} props
 */
export function AddScreen({ route }) {
  const { kind, isRightAnswer = false } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const limitNote = useLimitNote();
  const [waiting, setWaiting] = useState(() => {
    const { draft, hasWork } = notebook.getDraftState();
    return !kind && hasWork ? draft : null;
  });

  useEffect(() => {
    if (kind) {
      notebook.awaitImage(kind);
    }
  }, [notebook, kind]);

  /** @param {import('./SourceSheet').Content} content */
  async function add(content) {
    if (!kind) {
      await notebook.startNew();
    }
    if (content.type === 'image' || content.type === 'drawing') {
      const openedAs = kind ? 'added' : 'first';
      await (content.type === 'image'
        ? notebook.addImage(content.image, kind ?? 'question', openedAs)
        : notebook.addBlankAnswer());
      const sideId = notebook.getDraftState().draft?.openSideId;
      const tool = content.type === 'drawing' ? 'pen' : undefined;
      navigation.dispatch(StackActions.replace('Editor', { sideId, openedAs, tool }));
      return;
    }
    if (content.type === 'text') {
      await notebook.addText(content.text, kind ?? 'question');
    }
    navigation.dispatch(StackActions.popTo('Metadata'));
  }

  return waiting ? (
    <WaitingDraftSheet
      draft={waiting}
      onDiscarded={() => setWaiting(null)}
      onClose={navigation.goBack}
    />
  ) : (
    <SourceSheet
      title={t(isRightAnswer ? 'content.addAnswer' : kind ? `add.to.${kind}` : 'common.addMistake')}
      detail={kind ? undefined : limitNote}
      extras={[
        ...(!kind || isRightAnswer ? [TYPING] : []),
        ...(kind === 'answer' ? [DRAWING] : []),
      ]}
      onContent={add}
      onClose={navigation.goBack}
    />
  );
}
