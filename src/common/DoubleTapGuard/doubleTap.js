/** From a tap, or from what it brought up, until the finger is down again. Nobody reads and aims in less. */
const DOUBLE_TAP_MS = 400;

/** How far a finger drifts between the two. The middles of two controls are further apart. */
const DRIFT = 32;

let lastTouch = null;

/**
 * Guards the spot that was touched last, for a moment. Call it when a tap acts, and again
 * when a screen or sheet comes or goes, which on a slow phone is much later.
 */
export function guardLastTouch() {
  if (lastTouch) {
    lastTouch.guardedAt = Date.now();
  }
}

/** Notes where a finger came down. Gives false for the rest of a double tap, which must reach nothing. */
export function admitTouch({pageX, pageY}) {
  if (
    lastTouch &&
    // The clock may have been set back.
    Math.abs(Date.now() - lastTouch.guardedAt) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY) < DRIFT
  ) {
    return false;
  }
  lastTouch = {pageX, pageY, guardedAt: -Infinity};
  return true;
}
