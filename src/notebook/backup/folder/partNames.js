/**
 * An automatic backup is a series of ZIPs, its parts. The first is a whole backup, and each later
 * one holds what has changed. A part that is finished is never written again.
 */

import { dayOf } from '../../days';
import { newId } from '../../storage/newId';

const PART = /^Mistake Notebook (\d{4}-\d\d-\d\d [\da-f]{8}) part (\d+)\.zip$/;

/** @type {(now: number) => string} */
export const newSeries = (now) => `${dayOf(now)} ${newId().slice(0, 8)}`;

/** @type {(series: string, number: number) => string} */
export const partName = (series, number) =>
  `Mistake Notebook ${series} part ${`${number}`.padStart(3, '0')}.zip`;

/**
 * The numbers of the parts of each series in a folder, in order.
 * @param {string[]} fileNames
 */
export function seriesIn(fileNames) {
  /** @type {Map<string, number[]>} */
  const all = new Map();
  for (const [, series, number] of fileNames
    .map((name) => PART.exec(name))
    .filter((match) => match !== null)) {
    all.set(series, [...(all.get(series) ?? []), Number(number)]);
  }
  all.forEach((numbers) => numbers.sort((a, b) => a - b));
  return all;
}
