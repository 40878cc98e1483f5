import { useCallback } from 'react';

import { useNotebook } from '../components/data/useNotebook';
import { useUpkeep } from '../components/data/useUpkeep';
import { speak } from '../components/language/i18n';

/** Speaks the language of Settings or, without one, follows the device. */
export function useChosenLanguage() {
  const { readSettings } = useNotebook();
  useUpkeep(
    useCallback(async () => speak((await readSettings()).language), [readSettings]),
    readSettings.dependsOn,
  );
}
