import { View } from 'react-native';

const WHOLE = /** @type {const} */ ({ position: 'absolute', width: '100%', height: '100%' });

/**
 * expo-image's browser version makes its element only after a frame has been drawn without it.
 * @type {typeof import('./Picture').Picture}
 */
export const Picture = ({ uri, label, contentFit, style, onLoad, onError }) => (
  <View style={style}>
    <img
      src={uri}
      alt={label}
      draggable={false}
      style={{ ...WHOLE, objectFit: contentFit }}
      onLoad={onLoad}
      onError={onError}
    />
  </View>
);

/** @type {typeof import('./Picture').preloadPicture} */
export const preloadPicture = (uri) =>
  new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () => resolve(image);
    image.src = uri;
  });
