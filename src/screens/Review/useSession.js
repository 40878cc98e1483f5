import { useCallback, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useTask } from '../../components/hooks/useTask';
import { useCoverOnLeaving } from '../../components/items/useCoverOnLeaving';
import { faultOf } from '../../notebook/NotebookError';
import {
  addOutcome,
  returnToSkipped,
  coverAnswer,
  MODES,
  nearbyIds,
  placeOf,
  startSession,
  undoOutcome,
  withoutItems,
} from '../../notebook/review/session';

/** @import { Stars } from '../../notebook/schedule/schedule' */
/** @import { Session } from '../../notebook/review/session' */

/**
 * Runs a session on the notebook. The current item is read together with its neighbours, so that
 * neither a rating nor Undo waits for a read.
 *
 * @param {Session} first
 * @param {string} [paperId] The paper that is being marked.
 */
export function useSession(first, paperId) {
  const notebook = useNotebook();
  const [session, setSession] = useState(first);
  const task = useTask([session.outcomes.length, session.isRevealed]);
  const stayRevealed = useCoverOnLeaving(() => setSession(coverAnswer));

  const place = placeOf(session);
  const nearby = useRead('readEachItem', nearbyIds(session));
  /** @param {string | undefined} id */
  const itemWith = (id) => nearby?.find((each) => each.id === id)?.item;

  const deletedIds = nearbyIds(session).filter((id) => itemWith(id) === null);
  if (deletedIds.length > 0) {
    setSession(withoutItems(session, deletedIds));
  }

  const { run } = task;
  const moveOn = useCallback(
    (/** @type {Stars | undefined} */ stars) =>
      run(async () => {
        const itemId = placeOf(session).current;
        if (itemId) {
          /** @param {Stars} given */
          const record = (given) =>
            paperId ? notebook.markQuestion(paperId, itemId, given) : notebook.rate(itemId, given);
          const rating = stars && MODES[session.mode].isRecorded ? await record(stars) : undefined;
          setSession(addOutcome(session, { itemId, stars, rating }));
        }
      }),
    [run, notebook, session, paperId],
  );

  return {
    session,
    task,
    isOver: place.current === undefined,
    items: {
      previous: itemWith(place.previous),
      current: itemWith(place.current),
      next: itemWith(place.next),
    },

    stayRevealed,
    leaveOut: useCallback(
      (/** @type {string[]} */ ids) => setSession((current) => withoutItems(current, ids)),
      [],
    ),
    resumeSkipped: () => setSession(returnToSkipped),
    reveal: () => setSession({ ...session, isRevealed: true }),
    rate: moveOn,
    skip: () => moveOn(undefined),
    undo: () =>
      task.run(async () => {
        const rating = session.outcomes.at(-1)?.rating;
        if (rating) {
          await notebook.undoRescheduling(rating).catch((error) => {
            if (faultOf(error)?.code === 'undo-too-late') {
              setSession((current) => ({ ...current, canUndo: false }));
            }
            throw error;
          });
        }
        setSession(undoOutcome(session));
      }),
    /** @param {string[]} ids */
    practise: (ids) => setSession(startSession('practice', ids, Math.random)),
  };
}
