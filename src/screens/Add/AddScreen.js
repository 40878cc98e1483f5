import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageChoices } from './PageChoices';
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
  const [{ draft, hasWork }] = useState(notebook.getDraftState);
  const [waiting, setWaiting] = useState(!kind && hasWork ? draft : null);

  useEffect(() => {
    if (kind) {
      notebook.awaitImage(kind);
    }
  }, [notebook, kind]);

  /** @param {'pen'} [tool] */
  function openEditor(tool) {
    const { openSideId: sideId, openedAs } = notebook.getDraftState().draft ?? {};
    navigation.dispatch(StackActions.replace('Editor', { sideId, openedAs, tool, isNew: true }));
  }

  /** @param {import('./SourceSheet').Content} content */
  async function add(content) {
    if (!kind) {
      await notebook.startNew();
    }
    if (content.type === 'image') {
      await notebook.addImage(content.image, kind ?? 'question', kind ? 'added' : 'first');
      return openEditor();
    }
    if (content.type === 'drawing') {
      await notebook.addBlankAnswer();
      return openEditor('pen');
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
    >
      {kind && draft && (
        <PageChoices
          draft={draft}
          onChoose={(page) => {
            notebook.addSideOn(page, kind);
            openEditor();
          }}
        />
      )}
    </SourceSheet>
  );
}
