import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceSheet } from './SourceSheet';
import { useLimitNote } from './useLimitNote';
import { useNotebook } from '../../components/data/useNotebook';
import { WaitingDraftSheet } from '../../components/drafts/WaitingDraftSheet';

/**
 * The Add sheet. Without a `kind` it starts a new item; with one it adds to the open draft.
 * @param {ScreenProps<'Add'>} props
 */
export function AddScreen({ route }) {
  const kind = route.params?.kind;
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
    if (content.type === 'image') {
      const openedAs = kind ? 'added' : 'first';
      await notebook.addImage(content.image, kind ?? 'question', openedAs);
      const sideId = notebook.getDraftState().draft?.openSideId;
      navigation.dispatch(StackActions.replace('Editor', { sideId, openedAs }));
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
      title={kind ? t(`add.to.${kind}`) : t('common.addMistake')}
      detail={kind ? undefined : limitNote}
      offersTyping={!kind}
      onContent={add}
      onClose={navigation.goBack}
    />
  );
}
