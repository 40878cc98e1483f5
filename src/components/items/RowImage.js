import { View } from 'react-native';

import { StoredImage } from '../images/StoredImage';
import { themedStyles } from '../theme';

const MAX_WIDTH = 400;
// A taller crop shows its top at full width, since all of it would be too small to read.
const TALLEST = 1.9;

/**
 * A question's masked crop, as wide as its row but never enlarged.
 * @param {object} props
 * @param {string} props.path
 * @param {import('../../notebook/geometry/geometry').Size} props.size
 * @param {import('react-native').ViewStyle} [props.frame] Another width and shape to show it in.
 * @param {boolean} [props.isFar] From the screen, so that only its frame is drawn.
 */
export function RowImage({ path, size: { width, height }, frame, isFar }) {
  const styles = useStyles();
  const shape = width / height;
  const usual = { maxWidth: Math.min(width, MAX_WIDTH), aspectRatio: Math.max(shape, TALLEST) };
  return (
    <View testID="thumbnail" style={[styles.frame, frame ?? usual]}>
      {!isFar && (
        <StoredImage path={path} contentFit="fill" style={[styles.image, { aspectRatio: shape }]} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colours.rule,
    backgroundColor: colours.tint,
  },
  image: { position: 'absolute', top: 0, width: '100%' },
}));
