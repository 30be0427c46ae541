import {useCallback, useLayoutEffect, useRef} from 'react';

/** A function that never changes and always calls the newest `action`, so it redraws nothing. */
export function useLatest(action) {
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback((...args) => latest.current(...args), []);
}
