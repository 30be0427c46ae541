import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

/** What to tell the caller about an error. Our own faults go to the log. */
export function answerTo(error, request) {
  if (error instanceof Refusal || error.statusCode < 500) {
    return {status: error.statusCode, message: error.message};
  }
  request.log.error(error);
  return {status: 500, message: errors.internal};
}
