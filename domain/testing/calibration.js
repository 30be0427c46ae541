import {plusMonths} from '../dates.js';

export const calibrationDueOf = ({lastCalibrated, intervalMonths}) =>
  plusMonths(lastCalibrated, intervalMonths);

/** On the last day of its interval a gauge is still in calibration. */
export const isOutOfCalibration = ({certDate, intervalMonths, testDate}) =>
  testDate > calibrationDueOf({lastCalibrated: certDate, intervalMonths});
