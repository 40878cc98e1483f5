/**
 * Remembers the last few results. A null or a failure is not remembered.
 * @template T
 * @param {number} limit
 * @returns {(name: unknown, make: () => Promise<T | null>) => Promise<T | null>}
 */
export function createRecentResults(limit) {
  /** @type {Map<string, Promise<T | null>>} The most lately used is last. */
  const results = new Map();

  return (name, make) => {
    const key = JSON.stringify(name);
    const result = results.get(key) ?? make();
    results.delete(key);
    results.set(key, result);
    [...results.keys()].slice(0, -limit).forEach((old) => results.delete(old));
    result.then(
      (made) => made || results.delete(key),
      () => results.delete(key),
    );
    return result;
  };
}
