import { LIMITS } from '../limits';
import { latestOf, winnerOf } from '../stamps';
import { compareText } from '../text/comparing';

/** @import { PaperRecord, Place } from '../print/paperRecords' */

/**
 * Each question once, with its later mark.
 * @type {(places: Place[]) => Place[]}
 */
function joinPlaces(places) {
  /** @type {Map<string, Place>} */
  const byItem = new Map();
  for (const place of places) {
    const other = byItem.get(place.itemId) ?? place;
    const marked = winnerOf(other, place, ({ markStamp, reviewId }) => [
      markStamp,
      reviewId ? 1 : 0,
    ]);
    // A backup from 0.2.0 counts a paper's questions without the deleted ones, and so too low.
    byItem.set(place.itemId, { ...marked, number: Math.max(other.number, place.number) });
  }
  let last = 0;
  return [...byItem.values()]
    .sort((a, b) => a.number - b.number || compareText(a.itemId, b.itemId))
    .map((place) => ({ ...place, number: (last = Math.max(place.number, last + 1)) }))
    .filter(({ number }) => number <= LIMITS.paperItems);
}

/**
 * Every paper of two notebooks, but those that have been deleted since they were last worked on.
 * @param {PaperRecord[]} here
 * @param {PaperRecord[]} there
 * @param {Map<string, import('../stamps').Stamp>} deletions
 */
export function mergePapers(here, there, deletions) {
  const byId = new Map(here.map((paper) => [paper.id, paper]));
  for (const paper of there) {
    const other = byId.get(paper.id) ?? paper;
    const later = winnerOf(
      other,
      paper,
      ({ stamp }) => [stamp],
      ({ places, ...heading }) => heading,
    );
    byId.set(paper.id, { ...later, places: joinPlaces([...other.places, ...paper.places]) });
  }
  return [...byId.values()].filter(
    ({ id, stamp, places }) =>
      (deletions.get(id) ?? -1) < latestOf([stamp, ...places.map(({ markStamp }) => markStamp)]),
  );
}
