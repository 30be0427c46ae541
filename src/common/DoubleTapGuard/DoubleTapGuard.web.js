import {useEffect} from 'react';
import {admitTouch} from './doubleTap';

function stopDoubleTaps() {
  const listening = new AbortController();
  const listen = (type, listener) =>
    window.addEventListener(type, listener, {
      capture: true,
      signal: listening.signal,
    });
  let admitted = true;
  let byMouse = false;

  function stopClick(event) {
    // `detail` is 0 for a key. For a mouse it counts clicks, by the user's own double-click speed.
    if (!admitted && event.detail > (byMouse ? 1 : 0)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  listen('pointerdown', event => {
    admitted = admitTouch(event);
    byMouse = event.pointerType === 'mouse';
  });
  listen('touchstart', event => admitted || event.stopPropagation());
  listen('mousedown', stopClick);
  listen('click', stopClick);
  return () => listening.abort();
}

/** A browser presses and focuses by its own events, whichever view takes the touch. */
export default function DoubleTapGuard({children}) {
  useEffect(stopDoubleTaps, []);
  return children;
}
