import { useTranslation } from 'react-i18next';

import { useNotebook } from '../../components/data/useNotebook';
import { BackQuestion } from '../../components/sheets/BackQuestion';
import { isFramed } from '../../notebook/geometry/geometry';
import { isErased } from '../../notebook/pages/erasure';

/**
 * Back from an image that was just added takes it out again. Once it has been worked on, it asks.
 * @param {{ side: import('../../notebook/pages/sides').Side }} props
 */
export function AddedImageGuard({ side }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  return (
    <BackQuestion
      hasWork={isFramed(side) || isErased(side) || side.masks.length + side.strokes.length > 0}
      title={t('editor.discardImage')}
      detail={t('editor.discardImageDetail')}
      onLeave={() => notebook.removeSide(side.id)}
    />
  );
}
