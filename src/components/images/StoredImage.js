import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Picture } from '../../device/views/Picture';
import { logUnexpected } from '../../notebook/NotebookError';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { openShared, sharedUri } from '../data/sharedImages';
import { useNotebook } from '../data/useNotebook';
import { themedStyles } from '../theme';

/**
 * @typedef {object} Props
 * @property {string} [label] Leave out where the control around the image names it.
 * @property {'fill' | 'contain'} contentFit
 * @property {import('react').ComponentProps<typeof Picture>['style']} [style] By default it fills its parent.
 * @property {() => void} [onSettled] It has loaded, or never will.
 * @property {import('react').ReactNode} [children] Drawn over the image, from before it loads.
 */

/** @param {{ isExplained: boolean }} props */
function Placeholder({ isExplained }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View testID="placeholder" style={styles.placeholder}>
      <Icon name="image-broken-variant" tone="muted" />
      {isExplained && (
        <Text variant="caption" tone="muted">
          {t('content.imageUnavailable')}
        </Text>
      )}
    </View>
  );
}

/**
 * Shows what `open` gives. When `open` changes, the old picture stays until the new one is there.
 * @param {Props & { open: (isDamaged: boolean) => Promise<import('../../notebook/ports').ImageHandle | null>, openUri?: string }} props
 *   `openUri` is what `open` will give, where that is known already.
 */
export function OpenedImage({
  open,
  openUri,
  label = '',
  contentFit,
  style = StyleSheet.absoluteFill,
  onSettled,
  children,
}) {
  // Undefined while it opens, and null when there is nothing to show.
  const [uri, setUri] = useState(/** @type {string | null | undefined} */ (openUri));
  const [isDamaged, setIsDamaged] = useState(false);

  // Before the paint, so that the file is read while the frame is drawn.
  useLayoutEffect(() => {
    let isWanted = true;
    const opening = open(isDamaged).catch(logUnexpected);
    opening.then((file) => isWanted && setUri(file?.uri ?? null));
    return () => {
      isWanted = false;
      opening.then((file) => file?.release());
    };
  }, [open, isDamaged]);

  useEffect(() => {
    if (uri === null) {
      onSettled?.();
    }
  }, [uri, onSettled]);

  /** Has the file made again, once. */
  function fail() {
    setUri(isDamaged ? null : undefined);
    setIsDamaged(true);
  }

  if (uri === null) {
    return <Placeholder isExplained={label !== ''} />;
  }
  return (
    <>
      {uri && (
        <Picture
          uri={uri}
          label={label}
          contentFit={contentFit}
          style={style}
          onLoad={onSettled}
          onError={fail}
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
 * @param {Props & { path: string }} props
 */
export function StoredImage({ path, ...props }) {
  const notebook = useNotebook();
  const open = useCallback(
    (/** @type {boolean} */ isDamaged) => openShared(notebook, path, isDamaged),
    [notebook, path],
  );
  return <OpenedImage key={path} open={open} openUri={sharedUri(notebook, path)} {...props} />;
}

const useStyles = themedStyles((colours) => ({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.tint,
  },
}));
