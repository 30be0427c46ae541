import {FIELDS_BY_TYPE, isCheckValve} from '../devices.js';
import {limitsFor} from './limits.js';
import {GAUGE_SCALE} from './pressure.js';

function failureOf({value, closedTight, didNotOpen}, limit) {
  if (didNotOpen) {
    return 'didNotOpen';
  }
  if (value !== null && value < limit) {
    return 'belowLimit';
  }
  return closedTight === false ? 'leaked' : null;
}

function assessField(field, typed, limit, unit) {
  const reading = {value: null, closedTight: null, ...typed};
  const failure = failureOf(reading, limit);
  const needsValue = reading.value === null && !reading.didNotOpen;
  const needsMark = isCheckValve(field) && reading.closedTight === null;
  const unfailed = needsValue || needsMark ? 'incomplete' : 'pass';
  return {
    verdict: failure ? 'fail' : unfailed,
    failure,
    needsValue,
    needsMark,
    unusuallyHigh: reading.value > GAUGE_SCALE[unit],
  };
}

function cv1NotAboveRelief({cv1, relief}) {
  const values = [cv1?.value, relief?.value];
  return values.every(Number.isFinite) && values[0] <= values[1];
}

/**
 * Judges the readings in the unit they were typed in. The limits come from
 * `passRules`, unless a report's own frozen `limits` are given.
 */
export function assessTest({
  deviceType,
  unit,
  readings,
  passRules,
  limits = limitsFor({deviceType, unit, passRules}),
}) {
  const names = FIELDS_BY_TYPE[deviceType];
  const fields = Object.fromEntries(
    names.map(name => [
      name,
      assessField(name, readings[name], limits[name], unit),
    ]),
  );
  const verdicts = names.map(name => fields[name].verdict);
  return {
    result: ['fail', 'incomplete', 'pass'].find(it => verdicts.includes(it)),
    wouldFail: names.filter(name => fields[name].failure),
    warnings: [
      deviceType === 'RPZ' &&
        cv1NotAboveRelief(readings) &&
        'cv1NotAboveRelief',
      names.some(name => fields[name].unusuallyHigh) && 'unusuallyHigh',
    ].filter(Boolean),
    fields,
  };
}
