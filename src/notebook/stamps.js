import { compareText, sortedJson } from './text/comparing';

/**
 * A stamp puts changes in order, on one device and between devices. It is a time in microseconds on
 * the notebook's own clock, which never goes back: see `storage/clock.js`.
 * @typedef {number} Stamp
 */

/** The last instant of the year 9999. */
export const LAST_TIME = 253_402_300_799_999;

/** In the year 2223. It leaves room below the largest whole number that JavaScript holds exactly. */
export const HIGHEST_STAMP = 8e15;

/** @type {(time: number) => Stamp} */
export const stampAt = (time) => Math.min(Math.floor(time) * 1000, HIGHEST_STAMP);

/** @type {(stamps: Stamp[]) => Stamp} */
export const latestOf = (stamps) => stamps.reduce((a, b) => Math.max(a, b), -Infinity);

/**
 * Earliest first, and the same on every device.
 * @type {(a: { stamp: Stamp, id: string }, b: { stamp: Stamp, id: string }) => number}
 */
export const byStamp = (a, b) => a.stamp - b.stamp || compareText(a.id, b.id);

/**
 * Picks one of two versions, the same whichever comes first. The higher rank wins, by its first
 * number that differs, and equal ranks are settled by the content.
 * @template T
 * @param {T} a
 * @param {T} b
 * @param {(version: T) => number[]} rankOf
 * @param {(version: T) => unknown} [contentOf]
 */
export function winnerOf(a, b, rankOf, contentOf = (version) => version) {
  const rankOfB = rankOf(b);
  const lead = rankOf(a)
    .map((rank, n) => rank - rankOfB[n])
    .find(Boolean);
  return (lead ?? compareText(sortedJson(contentOf(a)), sortedJson(contentOf(b)))) >= 0 ? a : b;
}
