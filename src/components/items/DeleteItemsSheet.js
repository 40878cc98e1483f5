import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DAYS_KEPT } from '../../notebook/deleting/recentlyDeleted';
import { isStorageFull } from '../../notebook/NotebookError';
import { useNotebook } from '../data/useNotebook';
import { useShowDeletion } from '../layout/JustDeleted';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/**
 * Moves items to Recently deleted. On a device that is too full for that, it asks to delete them for good.
 * @param {{ title: string, ids: string[], onDone: () => void, onClose: () => void }} props
 */
export function DeleteItemsSheet({ title, ids, onDone, onClose }) {
  const { t } = useTranslation();
  const { deleteItems, deleteForGood } = useNotebook();
  const showDeletion = useShowDeletion();
  const [isFull, setIsFull] = useState(false);

  async function confirm() {
    try {
      await (isFull ? deleteForGood(ids) : deleteItems(ids));
      showDeletion({ ids, canUndo: !isFull });
      onDone();
    } catch (error) {
      if (isFull || !isStorageFull(error)) {
        throw error;
      }
      setIsFull(true);
    }
  }

  return (
    <ConfirmSheet
      title={title}
      detail={t(isFull ? 'deleted.noRoom' : 'deleted.detail', {
        count: ids.length,
        days: DAYS_KEPT,
      })}
      confirmLabel={t(isFull ? 'deleted.forGood' : 'common.delete')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
