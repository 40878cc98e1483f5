import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { refreshAfter } from './refreshing';
import { NotebookContext } from './useNotebook';
import { TodayContext } from './useToday';
import { addDays, dayOf, startOfDay } from '../../notebook/days';

/** @import { Notebook } from '../../notebook/openNotebook' */

// A change of zone or of the clock raises no event, so the date is also checked this often.
const CLOCK_CHECK_MS = 60_000;

// The default, a timer, would let one frame show the old rows after a write.
notifyManager.setScheduler(queueMicrotask);

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Only a write makes a result stale, and no network is involved.
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
        throwOnError: true,
        // A result that no screen shows is dropped, so an item never reopens with its old masks.
        gcTime: 0,
      },
    },
  });

/** @param {Notebook['now']} now */
function useLocalDay(now) {
  const [today, setToday] = useState(() => dayOf(now()));

  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    function check() {
      const day = dayOf(now());
      setToday(day);
      clearTimeout(timer);
      timer = setTimeout(check, Math.min(startOfDay(addDays(day, 1)) - now(), CLOCK_CHECK_MS));
    }
    check();
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [now]);

  return today;
}

/**
 * Gives the screens the notebook and today's date, and reads again what they show when a write outdates it.
 * @param {{ notebook: Notebook, children: import('react').ReactNode }} props
 */
export function NotebookProvider({ notebook, children }) {
  const [client] = useState(createQueryClient);
  const today = useLocalDay(notebook.now);
  useEffect(() => notebook.onChange((change) => refreshAfter(client, change)), [notebook, client]);

  return (
    <NotebookContext value={notebook}>
      <TodayContext value={today}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </TodayContext>
    </NotebookContext>
  );
}
