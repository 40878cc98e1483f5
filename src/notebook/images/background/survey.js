/**
 * Finds the background in a small copy of a photo. The copy is divided into cells, and each cell stands
 * for its brightest pixel, which between lines of writing is bare background.
 */

/** @import { Pixels } from '../../ports' */

/**
 * @typedef {object} Survey
 * @property {number} columns
 * @property {number} rows
 * @property {Uint8Array} colours Red, green and blue of each cell.
 * @property {Uint8Array} light The brightness of each cell.
 * @property {Uint8Array} darkest The brightness of each cell's darkest pixel.
 */

/**
 * Cells joined by gentle changes of colour, as light makes and print does not.
 * @typedef {{ cells: number[], colour: number[] }} Region
 */

export const CELL = 3;

/** @type {(rgba: ArrayLike<number>, at: number) => number} */
export const lightAt = (rgba, at) =>
  Math.floor((2 * rgba[at] + 5 * rgba[at + 1] + rgba[at + 2]) / 8);

/**
 * @param {Pixels} pixels
 * @returns {Survey}
 */
export function surveyOf({ width, height, rgba }) {
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const colours = new Uint8Array(columns * rows * 3);
  const light = new Uint8Array(columns * rows);
  const darkest = new Uint8Array(columns * rows).fill(255);
  for (let y = 0, at = 0; y < height; y++) {
    const rowStart = Math.floor(y / CELL) * columns;
    for (let x = 0; x < width; x++, at += 4) {
      const cell = rowStart + Math.floor(x / CELL);
      const value = lightAt(rgba, at);
      if (value < darkest[cell]) {
        darkest[cell] = value;
      }
      if (value > light[cell]) {
        light[cell] = value;
        colours[cell * 3] = rgba[at];
        colours[cell * 3 + 1] = rgba[at + 1];
        colours[cell * 3 + 2] = rgba[at + 2];
      }
    }
  }
  return { columns, rows, colours, light, darkest };
}

/**
 * @param {Survey} survey
 * @param {number} cell
 */
export function neighboursOf({ columns, rows }, cell) {
  const found = [];
  if (cell % columns > 0) {
    found.push(cell - 1);
  }
  if (cell % columns < columns - 1) {
    found.push(cell + 1);
  }
  if (cell >= columns) {
    found.push(cell - columns);
  }
  if (cell < columns * (rows - 1)) {
    found.push(cell + columns);
  }
  return found;
}

/**
 * @param {Survey} survey
 * @param {number} step The largest change between neighbours, as a share of their brightness.
 * @returns {Region[]} The likeliest to be background first: large and bright.
 */
export function regionsOf(survey, step) {
  const { columns, colours, light } = survey;
  const isTaken = new Uint8Array(light.length);
  /** @type {(a: number, b: number) => boolean} */
  const areAlike = (a, b) =>
    Math.max(
      Math.abs(colours[a * 3] - colours[b * 3]),
      Math.abs(colours[a * 3 + 1] - colours[b * 3 + 1]),
      Math.abs(colours[a * 3 + 2] - colours[b * 3 + 2]),
    ) <=
    step * light[a] + 1;

  /**
   * Along a slanted edge the cells pass gently from one colour to the other, and would join the two.
   * @param {number} cell
   */
  function isOnEdge(cell) {
    const x = cell % columns;
    const across = light[cell + Number(x < columns - 1)] - light[cell - Number(x > 0)];
    const down = (light[cell + columns] ?? light[cell]) - (light[cell - columns] ?? light[cell]);
    return Math.max(Math.abs(across), Math.abs(down)) > 2 * step * light[cell] + 1;
  }

  /** @type {Region[]} */
  const regions = [];
  for (let seed = 0; seed < light.length; seed++) {
    if (isTaken[seed]) {
      continue;
    }
    isTaken[seed] = 1;
    const cells = [seed];
    let [red, green, blue] = [0, 0, 0];
    for (let next = 0; next < cells.length; next++) {
      const cell = cells[next];
      red += colours[cell * 3];
      green += colours[cell * 3 + 1];
      blue += colours[cell * 3 + 2];
      for (const neighbour of isOnEdge(cell) ? [] : neighboursOf(survey, cell)) {
        if (!isTaken[neighbour] && areAlike(cell, neighbour)) {
          isTaken[neighbour] = 1;
          cells.push(neighbour);
        }
      }
    }
    regions.push({
      cells,

      colour: [red, green, blue].map((sum) => sum / cells.length),
    });
  }

  /** @param {Region} region */
  const weight = ({ cells, colour }) => cells.length * Math.min(...colour) ** 3;
  return regions.sort((a, b) => weight(b) - weight(a));
}
