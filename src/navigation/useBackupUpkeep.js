import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useNotebook } from '../components/data/useNotebook';
import { useToday } from '../components/data/useToday';
import { logUnexpected } from '../notebook/NotebookError';

// By then the first screen is drawn.
const AFTER_START_MS = 2000;
// Each change starts this wait again, so a review is not backed up rating by rating.
const AFTER_CHANGE_MS = 30_000;

/**
 * Lets go of deleted items that have had their time, and keeps the automatic backup up to date: at
 * each start, on each new day, in a pause after work, and when the app is left or returned to.
 */
export function useBackupUpkeep() {
  const { deleteExpired, keepFolderBackup, onChange } = useNotebook();
  const today = useToday();

  useEffect(() => {
    let timer = setTimeout(keepFolderBackup, AFTER_START_MS);
    /** @param {number} ms */
    function backUpIn(ms) {
      clearTimeout(timer);
      timer = setTimeout(keepFolderBackup, ms);
    }
    deleteExpired().catch(logUnexpected);
    // The backup writes settings itself.
    const stopListening = onChange(
      ({ topics }) =>
        [...topics].some((topic) => topic !== 'settings') && backUpIn(AFTER_CHANGE_MS),
    );
    // Android stops timers in the background.
    const appState = AppState.addEventListener('change', (state) =>
      state === 'background' ? keepFolderBackup() : backUpIn(AFTER_START_MS),
    );
    return () => {
      clearTimeout(timer);
      stopListening();
      appState.remove();
    };
  }, [deleteExpired, keepFolderBackup, onChange, today]);
}
