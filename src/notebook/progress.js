import { NotebookError } from './NotebookError';

/**
 * How the interface follows and stops long work.
 * @typedef {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} Watcher
 */

/**
 * Gives a function that counts work as done, and throws once the learner has cancelled.
 * @param {Watcher} watcher
 * @param {number} total
 * @returns {(amount: number) => void}
 */
export function progressOf({ signal, onProgress }, total) {
  let done = 0;
  return (amount) => {
    if (signal?.aborted) {
      throw new NotebookError('cancelled');
    }
    done += amount;
    onProgress?.(Math.min(done / (total || 1), 1));
  };
}

/**
 * A watcher for the stretch of the work between two fractions.
 * @type {(watcher: Watcher, from: number, to: number) => Watcher}
 */
export const stretchOf = ({ signal, onProgress }, from, to) => ({
  signal,
  onProgress: (fraction) => onProgress?.(from + fraction * (to - from)),
});

/**
 * @template T
 * @param {Promise<T>} work
 * @param {AbortSignal} [signal]
 * @returns {Promise<T>} Rejects as soon as the learner cancels, whatever becomes of the work.
 */
export const unlessCancelled = (work, signal) =>
  new Promise((resolve, reject) => {
    const cancel = () => reject(new NotebookError('cancelled'));
    signal?.addEventListener('abort', cancel);
    work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
    if (signal?.aborted) {
      cancel();
    }
  });
