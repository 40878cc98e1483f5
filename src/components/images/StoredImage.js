import { Image } from 'expo-image';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { useNotebook } from '../data/useNotebook';
import { themedStyles } from '../theme';

/**
 * @typedef {object} Props
 * @property {string} path
 * @property {string} [label] Leave out where the control around the image names it.
 * @property {'fill' | 'contain'} contentFit
 * @property {import('expo-image').ImageProps['style']} [style] By default it fills its parent.
 * @property {import('react').ReactNode} [children] Drawn over the image, from before it loads.
 */

/** @param {Props} props */
function OneImage({ path, label = '', contentFit, style = StyleSheet.absoluteFill, children }) {
  const styles = useStyles();
  const { openImage } = useNotebook();
  const [uri, setUri] = useState(/** @type {string | null} */ (null));
  const [hasFailed, setHasFailed] = useState(false);

  // Before the paint, so that the file is read while the frame is drawn.
  useLayoutEffect(() => {
    const opening = openImage(path).catch(() => null);
    opening.then((handle) => (handle ? setUri(handle.uri) : setHasFailed(true)));
    return () => {
      opening.then((handle) => handle?.release());
    };
  }, [openImage, path]);

  if (hasFailed) {
    return (
      <View testID="placeholder" style={styles.placeholder}>
        <Icon name="image-broken-variant" tone="pencil" />
        {label ? (
          <Text variant="caption" tone="pencil">
            Image unavailable
          </Text>
        ) : null}
      </View>
    );
  }
  return (
    <>
      {uri && (
        <Image
          source={{ uri }}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          style={style}
          loading="eager"
          draggable={false}
          // The file is local already, and a cached copy would outlive Delete.
          cachePolicy="none"
          // Zoom needs every pixel.
          allowDownscaling={false}
          onError={() => setHasFailed(true)}
        />
      )}
      {children}
    </>
  );
}

/**
 * A file of the notebook, or a placeholder where it is missing or damaged. Each path gets a view of
 * its own: a reused one keeps its old picture until the new one loads, under the wrong masks.
 *
 * @param {Props} props
 */
export const StoredImage = (props) => <OneImage key={props.path} {...props} />;

const useStyles = themedStyles((colours) => ({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.tint,
  },
}));
