import memoize from 'lodash/memoize';
import {useState} from 'react';

/** Refs to the form's fields by name, so that it can scroll to or focus one. */
export function useAnchors() {
  const [anchorOf] = useState(() => memoize(() => ({current: null})));
  return anchorOf;
}
