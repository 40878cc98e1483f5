/** @import { Read, Reads } from '../../notebook/reads' */

/**
 * A read and its arguments as a query. All who ask for the same share one result.
 * @param {Reads} reads
 * @param {keyof Reads} name
 * @param {unknown[]} args
 */
export function queryOf(reads, name, args) {
  const read = /** @type {Read<any[], any>} */ (reads[name]);
  return {
    queryKey: [name, ...args],
    dependsOn: read.dependsOn,
    /** @param {unknown[]} more Arguments that are no part of the key. */
    run: (...more) => read(...args, ...more),
  };
}
