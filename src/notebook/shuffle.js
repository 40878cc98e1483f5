/**
 * @template T
 * @param {T[]} list
 * @param {() => number} random From 0 up to 1.
 */
export function shuffle(list, random) {
  const all = [...list];
  for (let last = all.length - 1; last > 0; last--) {
    const other = Math.floor(random() * (last + 1));
    [all[last], all[other]] = [all[other], all[last]];
  }
  return all;
}
