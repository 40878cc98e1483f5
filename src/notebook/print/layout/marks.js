/** What a page is made of once it is laid out. Each mark has its box, in points. */

import { HAIRLINE, lineHeightOf } from '../a4';

/** @import { Picture } from '../printout' */
/** @import { Line, Run } from '../text/createTypesetter' */
/** @import { Box, Point } from '../../geometry/geometry' */

/**
 * @typedef {Box & (
 *   { type: 'text', run: Run } | { type: 'picture', picture: Picture } | { type: 'rule', colour: string }
 * )} Mark
 */

/** @typedef {Mark[]} PrintedPage */

/** @type {(line: Line, at: Point) => Mark[]} */
export const textMarks = ({ runs }, { x, y }) =>
  runs.map((run) => ({ type: 'text', run, x: x + run.x, y, w: run.width, h: lineHeightOf(run) }));

/** @type {(from: number, to: number, bottom: number, colour: string) => Mark} */
export const ruleMark = (from, to, bottom, colour) => ({
  type: 'rule',
  colour,
  x: from,
  y: bottom - HAIRLINE,
  w: to - from,
  h: HAIRLINE,
});
