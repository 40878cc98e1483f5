import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DraftButton } from './DraftButton';
import { useNotebook } from '../data/useNotebook';

/**
 * Opens an item's form. Save and Back both return to the calling screen.
 * @param {Pick<import('react').ComponentProps<typeof DraftButton>, 'look' | 'run'> & { itemId: string, isUnrevealed: boolean }} props
 *   With `isUnrevealed` the form and the Editor show what is hidden only when asked.
 */
export function EditButton({ itemId, isUnrevealed, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const edit = () =>
    notebook.startEdit(itemId, { isUnrevealed }).then(() => navigation.navigate('Metadata'));
  return <DraftButton {...button} label={t('item.edit')} icon="pencil-outline" begin={edit} />;
}
