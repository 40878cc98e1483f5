import { useCallback } from 'react';

import { speak } from './i18n';
import { useNotebook } from '../data/useNotebook';
import { useUpkeep } from '../data/useUpkeep';

/** Speaks the language of Settings or, without one, follows the device. */
export function useChosenLanguage() {
  const { readSettings } = useNotebook();
  useUpkeep(
    useCallback(async () => speak((await readSettings()).language), [readSettings]),
    readSettings.dependsOn,
  );
}
