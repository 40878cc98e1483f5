import { useTranslation } from 'react-i18next';

import { useNotebook } from '../data/useNotebook';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/**
 * Asks before the draft is thrown away.
 * @param {object} props
 * @param {boolean} props.isEdit
 * @param {() => unknown} props.onDiscarded
 * @param {() => void} props.onClose
 * @param {string} [props.closeLabel]
 * @param {import('react').ReactNode} [props.children]
 */
export function DiscardSheet({ isEdit, onDiscarded, ...sheet }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  return (
    <ConfirmSheet
      {...sheet}
      title={t(isEdit ? 'draft.discardEdit' : 'draft.discardNew')}
      detail={t(isEdit ? 'draft.discardEditDetail' : 'draft.discardNewDetail')}
      confirmLabel={t('common.discard')}
      onConfirm={() => notebook.discard().then(onDiscarded)}
    />
  );
}
