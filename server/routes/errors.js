import {isDiskFull, isUnavailable} from '../database/failures.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

/** What to tell the caller about an error. Our own faults go to the log. */
export function toErrorResponse(error, request) {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const {bodyLimit} = request.routeOptions;
    return {status: 413, message: errors.tooLarge(bodyLimit)};
  }
  if (error instanceof Refusal || error.statusCode < 500) {
    return {status: error.statusCode, message: error.message};
  }
  request.log.error(error);
  if (isDiskFull(error)) {
    return {status: 503, message: errors.diskFull};
  }
  return isUnavailable(error)
    ? {status: 503, message: errors.databaseBusy}
    : {status: 500, message: errors.internal};
}
