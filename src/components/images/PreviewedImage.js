import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { MaskedImage } from './MaskedImage';
import { StoredImage } from './StoredImage';
import { openAhead } from '../data/sharedImages';
import { useNotebook } from '../data/useNotebook';

/**
 * A saved side, which a masked view first shows by its thumbnail: that decodes in a seventh of the
 * time, and has the masks painted in.
 *
 * @param {import('react').ComponentProps<typeof MaskedImage> & {
 *   side: import('../../notebook/pages/sides').SavedSide,
 * }} props
 */
export function PreviewedImage(props) {
  const { side, size, isRevealed } = props;
  const [startsMasked] = useState(!isRevealed);
  const [wasPreviewed, setWasPreviewed] = useState(false);
  // A frame later, since a frame that held both would wait for the large one.
  const goOn = () => requestAnimationFrame(() => setWasPreviewed(true));
  const notebook = useNotebook();
  useEffect(() => {
    openAhead(notebook, [side.editedPath]);
  }, [notebook, side.editedPath]);

  return (
    <View testID="previewed" style={size}>
      {startsMasked && <StoredImage path={side.thumbnailPath} contentFit="fill" onSettled={goOn} />}
      {(wasPreviewed || isRevealed || !startsMasked) && <MaskedImage {...props} />}
    </View>
  );
}
