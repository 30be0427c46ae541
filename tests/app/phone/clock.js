const TIMERS = [
  'setTimeout',
  'setInterval',
  'setImmediate',
  'clearTimeout',
  'clearInterval',
  'clearImmediate',
];
const FRAMES = [
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'performance',
  'hrtime',
  'nextTick',
  'queueMicrotask',
];

/** Stops the calendar at an instant, for `jest.setSystemTime` to move. Timers stay real. */
export const fakeTheDateOnly = now =>
  jest.useFakeTimers({now, doNotFake: [...TIMERS, ...FRAMES]});
