import {setTimeout as sleep} from 'node:timers/promises';

/**
 * For long work to await between its steps, since a SQLite query never lets the
 * event loop turn. A request needs several turns, so one `setImmediate` is too little.
 */
export const yieldToRequests = () => sleep(10);
