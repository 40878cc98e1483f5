/** Makes a list of listeners. `emit` resolves when those that return a promise have finished. */
export function createSignal() {
  /** @type {Set<() => unknown>} */
  const listeners = new Set();

  return {
    /** @param {() => unknown} listener */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: () => Promise.allSettled([...listeners].map((listener) => listener())),
  };
}
