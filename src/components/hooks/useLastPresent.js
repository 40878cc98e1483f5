import { useState } from 'react';

/**
 * A value or, once it is gone, what it last was, so that a screen does not empty as it slides away.
 * @template T
 * @param {T} value
 */
export function useLastPresent(value) {
  const [last, setLast] = useState(value);
  if (value && value !== last) {
    setLast(value);
  }
  return value ?? last;
}
