import { lightAt } from './survey';
import { WHITE } from '../renditions';

const DARK = '#1E1E1E';

/**
 * What to lay a transparent image on: white, unless its ink is light, as from a dark theme.
 * @param {import('../../ports').Pixels} sample
 */
export function backdropFor({ width, height, rgba }) {
  let [ink, light] = [0, 0];
  for (let at = 0; at < rgba.length; at += 4) {
    ink += rgba[at + 3];
    light += rgba[at + 3] * lightAt(rgba, at);
  }
  const isMostlyClear = ink < 0.7 * 255 * width * height;
  return isMostlyClear && light > 160 * ink ? DARK : WHITE;
}
