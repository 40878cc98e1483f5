import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../../components/data/useNotebook';
import { useBackGuard } from '../../components/hooks/useBackGuard';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { isErased } from '../../notebook/erasing/erasure';
import { isFramed } from '../../notebook/images/geometry';

/**
 * Back from an image that was just added takes it out again. Once it has been worked on, it asks.
 * @param {{ side: import('../../notebook/items/sides').Side }} props
 */
export function AddedImageGuard({ side }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notebook = useNotebook();
  const [isAsking, setIsAsking] = useState(false);

  async function drop() {
    await notebook.removeSide(side.id);
    setIsAsking(false);
    navigation.dispatch(StackActions.popTo('Metadata'));
  }

  useBackGuard(() => {
    const hasWork = isFramed(side) || isErased(side) || side.masks.length + side.strokes.length > 0;
    setIsAsking(hasWork);
    if (!hasWork) {
      notebook.removeSide(side.id);
    }
    return !hasWork;
  });

  return (
    isAsking && (
      <ConfirmSheet
        title={t('editor.discardImage')}
        detail={t('editor.discardImageDetail')}
        confirmLabel={t('common.discard')}
        onConfirm={drop}
        closeLabel={t('common.keepEditing')}
        onClose={() => setIsAsking(false)}
      />
    )
  );
}
