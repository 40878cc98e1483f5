import { IconButton } from '../controls/IconButton';

/**
 * Zoom for those who cannot pinch.
 * @param {{ isZoomed: boolean, onPress: () => void }} props
 */
export function ZoomButton({ isZoomed, onPress }) {
  return isZoomed ? (
    <IconButton icon="magnify-minus-outline" label="Zoom out" onPress={onPress} />
  ) : (
    <IconButton icon="magnify-plus-outline" label="Zoom in" onPress={onPress} />
  );
}
