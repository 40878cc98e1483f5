/** Makes a queue that runs async jobs one at a time, in order. A failed job stops no other. */
export function createQueue() {
  /** @type {Promise<unknown>} */
  let last = Promise.resolve();

  /**
   * @template T
   * @param {() => Promise<T>} job
   * @returns {Promise<T>}
   */
  return function enqueue(job) {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
