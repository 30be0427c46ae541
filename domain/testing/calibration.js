import {plusMonths} from '../dates.js';

export const PAST_CALIBRATIONS_KEPT = 20;

export const getCalibrationDue = ({lastCalibrated, intervalMonths}) =>
  plusMonths(lastCalibrated, intervalMonths);

/** On the last day of its interval a gauge is still in calibration. */
export const isOutOfCalibration = ({certDate, intervalMonths, testDate}) =>
  testDate > getCalibrationDue({lastCalibrated: certDate, intervalMonths});

const listCalibrations = ({pastCalibrations = [], lastCalibrated}) => [
  ...pastCalibrations.filter(day => day < lastCalibrated),
  lastCalibrated,
];

/** The fields to set on a gauge that was last calibrated on `day`. It remembers the earlier days. */
export const recordCalibration = (gauge, day) => ({
  lastCalibrated: day,
  pastCalibrations: listCalibrations(gauge)
    .filter(each => each < day)
    .slice(-PAST_CALIBRATIONS_KEPT),
});

/** The certification date that held on `day`, or null if none is known. */
export const findCertDate = (gauge, day) =>
  listCalibrations(gauge)
    .filter(each => each <= day)
    .pop() ?? null;
