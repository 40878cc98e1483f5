import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useTask } from '../../components/hooks/useTask';
import {
  advanced,
  covered,
  MODES,
  nearbyIds,
  placeOf,
  startSession,
  undone,
  without,
} from '../../notebook/review/session';

/** @import { Stars } from '../../notebook/review/schedule' */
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
  const task = useTask();
  const [session, setSession] = useState(first);
  // Leaving, as for Edit, covers the answer again.
  useFocusEffect(useCallback(() => () => setSession(covered), []));

  const place = placeOf(session);
  const nearby = useRead('readEachItem', nearbyIds(session));
  /** @param {string | undefined} id */
  const itemWith = (id) => nearby?.find((each) => each.id === id)?.item;

  const deletedId = [place.current, place.next].find((id) => itemWith(id) === null);
  if (deletedId) {
    setSession(without(session, deletedId));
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
          setSession(advanced(session, { itemId, stars, rating }));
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

    reveal: () => setSession({ ...session, isRevealed: true }),
    rate: moveOn,
    skip: () => moveOn(undefined),
    undo: () =>
      task.run(async () => {
        const rating = session.outcomes.at(-1)?.rating;
        if (rating) {
          await notebook.undoRescheduling(rating);
        }
        setSession(undone(session));
      }),
    /** @param {string[]} ids */
    practise: (ids) => setSession(startSession('practice', ids, Math.random)),
  };
}
