import {useDeferredValue} from 'react';

/** Draws its content just after the rest, so that a long screen appears sooner. */
export default function BelowTheFold({children}) {
  return useDeferredValue(true, false) ? children : null;
}
