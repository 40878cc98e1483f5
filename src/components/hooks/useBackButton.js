import { useEffect } from 'react';

import { useLatest } from './useLatest';
import { onBackButton } from '../../device/system/backButton';

/**
 * Answers the system's or the browser's Back, ahead of whatever mounted earlier.
 * @param {() => boolean} goBack False passes it on.
 */
export function useBackButton(goBack) {
  const latest = useLatest(goBack);
  useEffect(() => onBackButton(() => latest.current()), [latest]);
}
