import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DraftButton } from './DraftButton';
import { useNotebook } from '../data/useNotebook';

/**
 * Offers the ways to record an item's answer. Save and Back both return to the calling screen.
 * @param {object} props
 * @param {string} props.itemId
 * @param {import('../hooks/useTask').RunTask} props.run
 * @param {() => void} props.onLeave Called just before the calling screen is covered.
 */
export function AddAnswerButton({ itemId, run, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();

  async function begin() {
    await notebook.startEdit(itemId, { isForAnswer: true });
    onLeave();
    navigation.navigate('Add', { kind: 'answer', isRightAnswer: true });
  }

  return <DraftButton label={t('content.addAnswer')} icon="plus" begin={begin} run={run} />;
}
