import { dequal } from 'dequal/lite';

import { logUnexpected } from '../NotebookError';
import { changeQuestions } from './draftChanges';
import { readDraft, writeDraft } from './draftQueries';
import { openDraftOf } from './drafts';
import { createSignal } from '../storage/createSignal';

/** @import { Draft, OpenDraft } from './drafts' */
/** @import { FormValues } from '../items/fields' */
/** @import { Parts } from '../openNotebook' */

/**
 * @typedef {object} DraftState
 * @property {OpenDraft | null} draft
 * @property {boolean} hasWork Whether discarding the draft would lose anything.
 * @property {boolean} isSaving While it is, the draft takes no change.
 * @property {unknown} writeError Why the latest change is in memory only, or null.
 */

/** @typedef {ReturnType<typeof createDraftStore>} DraftStore */

/** @param {Draft | null} draft */
const workIn = (draft) => [draft?.pages, draft?.questions];

/**
 * Holds the draft in memory for the screens and copies each change to the database, so that it
 * outlives both a kill and a full disk.
 *
 * @param {Pick<Parts, 'db' | 'reservedSpace'>} parts
 * @param {Draft | null} stored
 */
export function createDraftStore({ db, reservedSpace }, stored) {
  const changed = createSignal();
  let current = stored;
  /** @type {DraftState} */
  let state = {
    draft: stored && openDraftOf(stored),
    hasWork: stored !== null,
    isSaving: false,
    writeError: null,
  };
  /** @type {Draft | null} The draft before any work, unless it was resumed. */
  let untouched = null;
  /** @type {Promise<void> | null} */
  let waitingWrite = null;

  /** @param {Partial<DraftState>} changes */
  function setState(changes) {
    state = { ...state, ...changes };
    changed.emit();
  }

  /** @type {(draft: Draft | null, changes: Partial<DraftState>) => void} */
  function setDraft(draft, changes) {
    current = draft;
    setState({ ...changes, draft: draft && openDraftOf(draft) });
  }

  /** Keystrokes that arrive while a write waits its turn share that write. */
  function persist() {
    waitingWrite ??= (state.hasWork ? db : reservedSpace)
      .write((tx) => {
        waitingWrite = null;
        return writeDraft(tx, state.hasWork ? current : null);
      })
      .then(
        () => {
          if (state.writeError) {
            setState({ writeError: null });
          }
        },
        (writeError) => {
          waitingWrite = null;
          logUnexpected(writeError);
          setState({ writeError });
        },
      );
    return waitingWrite;
  }

  /**
   * Starts again with a draft that holds no work yet, or with none. Writes nothing.
   * @param {Draft | null} draft
   */
  function reset(draft) {
    untouched = draft;
    setDraft(draft, { hasWork: false, isSaving: false, writeError: null });
  }

  const store = {
    subscribe: changed.subscribe,
    getState: () => state,
    reset,

    /** After a failed write the stored draft differs from the one in memory. Both keep their files. */
    async readHeldFiles() {
      const both = [(await db.read(readDraft)).draft, current];
      return both
        .flatMap((draft) => draft?.pages ?? [])
        .flatMap((page) =>
          [page.originalPath, page.erasedPath ?? [], page.stripPaths ?? []].flat(),
        );
    },

    /**
     * A failed write does not reject: it shows in `writeError`. A change that changes nothing is
     * written only to make up for such a failure.
     * @param {(draft: Draft) => Draft} change
     */
    async update(change) {
      const [before, hadWork] = [current, state.hasWork];
      if (!before || state.isSaving) {
        return;
      }
      const draft = { ...change(before) };
      if (dequal(draft, before) && !state.writeError) {
        return;
      }
      if (draft.isUntouched && !dequal(workIn(draft), workIn(before))) {
        draft.isUntouched = false;
      }
      const hasWork = !dequal(workIn(draft), workIn(untouched));
      setDraft(draft, { hasWork });
      if (hasWork || hadWork) {
        await persist();
      }
    },

    /** @type {(change: (values: FormValues) => FormValues) => Promise<void>} */
    changeEveryForm: (change) =>
      store.update((draft) => changeQuestions(draft, ({ values }) => ({ values: change(values) }))),

    /** Lets go even if nothing can be written: the worst is that the next start offers it again. */
    async discard() {
      if (!state.isSaving) {
        reset(null);
        await persist();
      }
    },

    /**
     * Holds the draft still for `save`, which must replace the stored one with the draft that it
     * gives, or with none. If it fails the draft stays.
     * @param {(draft: Draft) => Promise<Draft | null>} save
     */
    async handOver(save) {
      if (current && !state.isSaving) {
        setState({ isSaving: true });
        try {
          const draft = await save(current);
          untouched = null;
          setDraft(draft, { hasWork: draft !== null, isSaving: false, writeError: null });
        } catch (error) {
          setState({ isSaving: false });
          throw error;
        }
      }
    },
  };
  return store;
}
