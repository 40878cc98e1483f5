/**
 * Makes a list of listeners. `emit` resolves when those that return a promise have finished.
 * @template [Event=void]
 */
export function createSignal() {
  /** @type {Set<(event: Event) => unknown>} */
  const listeners = new Set();

  return {
    /** @param {(event: Event) => unknown} listener */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** @param {Event} event */
    emit: (event) => Promise.allSettled([...listeners].map((listener) => listener(event))),
  };
}
