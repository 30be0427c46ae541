import {useRef} from 'react';
import {useLatest} from './useLatest';

/** Wraps an async action so that a second tap while it runs does nothing. */
export function useOneAtATime(action) {
  const running = useRef(false);
  return useLatest(async (...args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    try {
      await action(...args);
    } finally {
      running.current = false;
    }
  });
}
