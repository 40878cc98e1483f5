/** docs/sample-page.jpg, and where it has what, in fractions. */

import { readFileSync } from 'node:fs';

import { pixelsOf } from './pictures';

export const samplePage = () => readFileSync('docs/sample-page.jpg');

export const SAMPLE = {
  question1: { x: 0.07, y: 0.13, w: 0.66, h: 0.19 },
  print1: { x: 0.07, y: 0.135, w: 0.32, h: 0.035 },
  working1: { x: 0.13, y: 0.178, w: 0.57, h: 0.132 },
  firstLine: { x: 0.14, y: 0.18, w: 0.34, h: 0.04 },
  lastLine: { x: 0.14, y: 0.266, w: 0.26, h: 0.04 },
  topOfRing: { x: 0.26, y: 0.372, w: 0.08, h: 0.016 },
  ringedOption: { x: 0.257, y: 0.393, w: 0.057, h: 0.016 },
  question3: { x: 0.07, y: 0.47, w: 0.76, h: 0.25 },
  figure: { x: 0.1, y: 0.52, w: 0.37, h: 0.19 },
  working3: { x: 0.53, y: 0.54, w: 0.27, h: 0.15 },
  title: { x: 0.06, y: 0.03, w: 0.55, h: 0.09 },
};

/** Where an area of the page lies in a crop of it. */
export const within = (crop, { x, y, w, h }) => ({
  x: (x - crop.x) / crop.w,
  y: (y - crop.y) / crop.h,
  w: w / crop.w,
  h: h / crop.h,
});

/** How many pixels of an area are darker than 88% of its paper, which counts a ghost as ink. */
export function inkIn(bytes, area = { x: 0, y: 0, w: 1, h: 1 }) {
  const { width, height, rgbAt } = pixelsOf(bytes);
  const levels = [];
  for (let y = Math.ceil(area.y * height); y < Math.floor((area.y + area.h) * height); y++) {
    for (let x = Math.ceil(area.x * width); x < Math.floor((area.x + area.w) * width); x++) {
      levels.push(rgbAt(x, y)[1]);
    }
  }
  const paper = Uint8Array.from(levels).sort()[Math.floor(levels.length / 2)];
  return levels.filter((level) => level < 0.88 * paper).length;
}

/** A brush stroke along the middle of an area of the page, as wide as the area is high. */
export const strokeAlong = ({ x, y, w, h }, mode = 'erase') => ({
  id: `${mode} ${[x, y]}`,
  mode,
  points: [x, y + h / 2, x + w, y + h / 2],
  width: h * 1650,
});

export const ERASE_ALL = { id: 'all', mode: 'eraseAll', points: [], width: 0 };
