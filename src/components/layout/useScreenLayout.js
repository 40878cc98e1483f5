import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSafeAreaInsets } from '../../device/views/nativeViews';
import { MAX_WIDTH } from '../theme';

/**
 * - `column`: no wider than reads well.
 * - `figure`: a column too, but on a phone on its side the header and footer move beside the body.
 * - `canvas`: a figure that takes the whole window.
 * @typedef {'column' | 'figure' | 'canvas'} ScreenShape
 */

const LOW_WINDOW = { maxHeight: 480, minWidth: 560 };
const RAIL_WIDTH = 320;

export const ScreenShapeContext = createContext(/** @type {ScreenShape} */ ('column'));

/**
 * The measures of a screen. Worked out, since measuring would cost each screen a frame.
 * @param {ScreenShape} [shape] By default, that of the `Screen` around the caller.
 */
export function useScreenLayout(shape) {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const actual = shape ?? use(ScreenShapeContext);
  const safeWidth = width - left - right;

  const isLow = height <= LOW_WINDOW.maxHeight && width >= LOW_WINDOW.minWidth;
  const railWidth = isLow && actual !== 'column' ? Math.min(RAIL_WIDTH, safeWidth / 2) : 0;
  const maxWidth = railWidth > 0 || actual === 'canvas' ? safeWidth : MAX_WIDTH;
  return {
    isLow,
    railWidth,
    maxWidth,
    bodyWidth: Math.min(safeWidth, maxWidth) - railWidth,
    height,
  };
}
