import { writeDraft } from './drafts';
import { createSignal } from '../storage/createSignal';
import { isSame } from '../storage/isSame';

/** @import { Database } from '../storage/database' */
/** @import { Draft } from './drafts' */

/**
 * @typedef {object} DraftState
 * @property {Draft | null} draft
 * @property {boolean} hasWork Whether discarding the draft would lose anything.
 * @property {boolean} hasWriteFailed Whether the latest change is in memory only.
 */

/** @typedef {ReturnType<typeof createDraftStore>} DraftStore */

/**
 * Holds the draft in memory for the screens and copies each change to the database, so that it
 * outlives both a kill and a full disk.
 *
 * @param {Database} db
 * @param {Draft | null} stored
 */
export function createDraftStore(db, stored) {
  const changed = createSignal();
  /** @type {DraftState} */
  let state = { draft: stored, hasWork: stored !== null, hasWriteFailed: false };
  /** @type {Promise<void> | null} */
  let waitingWrite = null;

  /** @param {Partial<DraftState>} changes */
  function setState(changes) {
    state = { ...state, ...changes };
    changed.emit();
  }

  /** Keystrokes that arrive while a write waits its turn share that write. */
  function persist() {
    waitingWrite ??= db
      .write((sql) => {
        waitingWrite = null;
        return writeDraft(sql, state.hasWork ? state.draft : null);
      })
      .then(
        () => {
          if (state.hasWriteFailed) {
            setState({ hasWriteFailed: false });
          }
        },
        () => {
          waitingWrite = null;
          setState({ hasWriteFailed: true });
        },
      );
    return waitingWrite;
  }

  return {
    subscribe: changed.subscribe,
    getState: () => state,

    /**
     * Starts again with a draft that holds no work yet, or with none. Writes nothing.
     * @param {Draft | null} draft
     */
    reset: (draft) => setState({ draft, hasWork: false, hasWriteFailed: false }),

    /**
     * A failed write does not reject: it shows in `hasWriteFailed`. A change that changes nothing is
     * not work, and is written only to make up for such a failure.
     * @param {(draft: Draft) => Partial<Draft>} change
     */
    async update(change) {
      const before = state.draft;
      if (!before) {
        return;
      }
      const draft = { ...before, ...change(before) };
      if (isSame(draft, before) && !state.hasWriteFailed) {
        return;
      }
      const hasWork =
        state.hasWork || draft.values !== before.values || draft.sides !== before.sides;
      setState({ draft, hasWork });
      if (hasWork) {
        await persist();
      }
    },
  };
}
