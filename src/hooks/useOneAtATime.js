import {useRef} from 'react';

/** Wraps an async action so that a second tap while it runs does nothing. */
export function useOneAtATime(action) {
  const running = useRef(false);
  return async (...args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    try {
      await action(...args);
    } finally {
      running.current = false;
    }
  };
}
