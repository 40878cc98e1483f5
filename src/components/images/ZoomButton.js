import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';

/**
 * Zoom for those who cannot pinch.
 * @param {{ isZoomed: boolean, onPress: () => void }} props
 */
export function ZoomButton({ isZoomed, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      isRepeatable
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(isZoomed ? 'content.zoomOut' : 'content.zoomIn')}
      onPress={onPress}
    />
  );
}
