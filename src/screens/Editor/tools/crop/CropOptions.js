import { useTranslation } from 'react-i18next';

import { a4Crop } from './startCropDrag';
import { Segments } from '../../../../components/controls/Segments';
import { OptionsRow } from '../OptionsRow';

/** @param {import('../tool').OptionsProps} props */
export function CropOptions({ side, isA4, onEdit, zoomButton }) {
  const { t } = useTranslation();
  return (
    <OptionsRow hint={t('editor.cropHint')} zoomButton={zoomButton}>
      <Segments
        label={t('editor.shape')}
        options={{ free: t('editor.free'), a4: t('editor.a4') }}
        value={isA4 ? 'a4' : 'free'}
        onChange={(shape) =>
          onEdit({
            isA4: shape === 'a4',
            side: shape === 'a4' && !isA4 ? { ...side, crop: a4Crop(side.crop, side) } : side,
          })
        }
      />
    </OptionsRow>
  );
}
