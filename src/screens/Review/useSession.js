import { useEffect, useState } from 'react';

import { useNotebook } from '../../components/data/useNotebook';
import { useToday } from '../../components/data/useToday';
import { useTask } from '../../components/hooks/useTask';

/** @import { Item } from '../../notebook/items/readItems' */
/** @import { Rating } from '../../notebook/review/reviews' */

/**
 * The item and whether it is revealed are one value, so the next item cannot arrive uncovered.
 * @typedef {object} Session
 * @property {Item | null | undefined} item Undefined while it loads, and null at the end.
 * @property {boolean} isRevealed
 * @property {Rating[]} ratings
 * @property {Item | null} lastRated What Undo brings back.
 */

/** @type {Session} */
const START = { item: undefined, isRevealed: false, ratings: [], lastRated: null };

/**
 * @param {string} firstItemId
 * @param {boolean} isSingleItem Ends after that item instead of going on through Today.
 */
export function useSession(firstItemId, isSingleItem) {
  const notebook = useNotebook();
  const today = useToday();
  const { run, error } = useTask();
  const [session, setSession] = useState(START);
  const { item, ratings, lastRated } = session;

  useEffect(() => {
    run(async () => setSession({ ...START, item: await notebook.readItem(firstItemId) }));
  }, [run, notebook, firstItemId]);

  return {
    ...session,
    error,

    reveal: () => setSession({ ...session, isRevealed: true }),

    /** @param {import('../../notebook/review/schedule').Stars} stars */
    rate: (stars) =>
      run(async () => {
        if (item) {
          // Read first: a failure after the write would leave a rated item up for rating again.
          const next = isSingleItem ? null : await notebook.readNextDue(today, item);
          const rating = await notebook.rate(item.id, stars);
          setSession({ ...START, item: next, ratings: [...ratings, rating], lastRated: item });
        }
      }),

    undo: () =>
      run(async () => {
        if (lastRated) {
          await notebook.undoRescheduling(ratings[ratings.length - 1]);
          setSession({ ...START, item: lastRated, ratings: ratings.slice(0, -1) });
        }
      }),
  };
}
