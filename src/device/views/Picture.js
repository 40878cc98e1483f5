import { Image } from 'expo-image';

/**
 * A local image file. When `uri` changes, the old picture stays until the new one has loaded.
 * @param {object} props
 * @param {string} props.uri
 * @param {string} props.label Empty where the control around it has the name.
 * @param {'fill' | 'contain'} props.contentFit
 * @param {import('react-native').StyleProp<import('react-native').ImageStyle>} props.style
 * @param {() => void} [props.onLoad]
 * @param {() => void} props.onError
 */
export const Picture = ({ uri, label, ...image }) => (
  <Image
    {...image}
    source={{ uri }}
    accessible={label !== ''}
    accessibilityLabel={label}
    // The file is local already, and a cached copy would outlive Delete.
    cachePolicy="none"
    // Zoom needs every pixel.
    allowDownscaling={false}
  />
);

/**
 * Makes a file quick to show, for as long as the result is held. A phone's own reading is quick.
 * @type {(uri: string) => Promise<unknown>}
 */
export const preloadPicture = async () => null;
