import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/controls/Chip';
import { masksInCrop } from '../../../../notebook/pages/hidden';
import { OptionsRow } from '../OptionsRow';

/** @param {import('../tool').OptionsProps} props */
export function MaskOptions({ side, selectedMaskId, onEdit, zoomButton }) {
  const { t } = useTranslation();
  const others = side.masks.filter(({ id }) => id !== selectedMaskId);

  return others.length < side.masks.length ? (
    <OptionsRow hint={t('editor.selectedMaskHint')} zoomButton={zoomButton}>
      <Chip
        label={t('editor.deleteMask')}
        icon="trash-can-outline"
        onPress={() => onEdit({ side: { ...side, masks: others }, selectedMaskId: null })}
      />
    </OptionsRow>
  ) : (
    <OptionsRow
      hint={t(masksInCrop(side).length > 0 ? 'editor.moreMasksHint' : 'editor.maskHint')}
      zoomButton={zoomButton}
    />
  );
}
