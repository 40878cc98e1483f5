import { useLayoutEffect, useRef } from 'react';

/**
 * A ref to the value of the last render, for gesture handlers that are attached once.
 * @template T
 * @param {T} value
 */
export function useLatest(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
