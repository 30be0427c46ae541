import {fireEvent} from '@testing-library/react-native';

/**
 * Fingers on a view that takes the touch. As in TouchesHelper.kt, one finger's
 * move is sent once for every finger that is down.
 */
export function touchView(view) {
  const fingers = new Map();
  const place = (identifier, x, y) =>
    fingers.set(identifier, {
      identifier,
      locationX: x,
      locationY: y,
      pageX: x + 16,
      pageY: y + 400,
    });
  const send = (event, changedTouches) =>
    changedTouches.forEach(touch =>
      fireEvent(view, event, {
        nativeEvent: {...touch, changedTouches, touches: [...fingers.values()]},
      }),
    );
  return {
    down(identifier, x, y) {
      place(identifier, x, y);
      if (fingers.size === 1) {
        send('responderGrant', [fingers.get(identifier)]);
      }
      send('responderStart', [fingers.get(identifier)]);
    },
    move(identifier, x, y) {
      place(identifier, x, y);
      send('responderMove', [...fingers.values()]);
    },
    up(identifier) {
      const touch = fingers.get(identifier);
      fingers.delete(identifier);
      send('responderEnd', [touch]);
    },
  };
}
