import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useOpenSession } from '../../components/items/useOpenSession';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { unmarkedOf } from '../../notebook/print/papers';

/**
 * Goes by the stored order, which is the printed one, whatever has been changed since. It takes up
 * where the marking stopped, so that no answer counts twice.
 * @param {{ paperId: string }} props
 */
export function MarkRow({ paperId }) {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { clearMarks } = useNotebook();
  const paper = useRead('readPaper', paperId);
  const [isAsking, setIsAsking] = useState(false);
  if (!paper?.itemIds.length) {
    return null;
  }

  const all = paper.itemIds;
  const unmarked = unmarkedOf(paper);
  const numberOf = Object.fromEntries(all.map((id, n) => [id, paper.numbers[n]]));
  /** @param {string[]} itemIds */
  const mark = (itemIds) => openSession('marking', itemIds, { id: paperId, numberOf });

  async function markAgain() {
    await clearMarks(paperId);
    setIsAsking(false);
    await mark(all);
  }

  return (
    <>
      <ListRow
        icon="checkbox-marked-circle-outline"
        label={t('paper.mark')}
        detail={
          unmarked.length === all.length
            ? t('paper.markDetail')
            : t('paper.marked', { marked: all.length - unmarked.length, all: all.length })
        }
        onPress={() => (unmarked.length > 0 ? mark(unmarked) : setIsAsking(true))}
      >
        <Icon name="chevron-right" tone="outline" />
      </ListRow>
      {isAsking && (
        <ConfirmSheet
          title={t('paper.markAgainTitle')}
          detail={t('paper.markAgainDetail')}
          confirmLabel={t('paper.markAgain')}
          onConfirm={markAgain}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
