import {
  getField,
  hasReliefCheck,
  isInspected,
  VALVES_BY_TYPE,
} from '../devices.js';
import {BLANK_READING} from '../report/drafts.js';
import {doubtReading} from './doubts.js';
import {criteriaFor, isMarkOnly} from './limits.js';
import {GAUGE_SCALE} from './pressure.js';

/**
 * A valve's reading as it counts. A draft holds on to a number behind
 * "Did not open", or on a valve that is only marked, in case it is wanted back.
 */
function getCountedReading(readings, valve, options) {
  const reading = {...BLANK_READING, ...readings[valve.field]};
  return reading.didNotOpen || isMarkOnly(valve, options)
    ? {...reading, text: '', value: null}
    : reading;
}

/** How far an assembly's check valve 1 is above its relief valve, once both are read. */
export function measureMargin(readings, assembly) {
  const [cv1, relief] = ['cv1', 'relief'].map(
    role => readings[getField(assembly, role)].value,
  );
  // To the hundredth, as they are typed: 5.1 - 2.1 is a hair under 3 in binary.
  return cv1 === null || relief === null
    ? null
    : Math.round((cv1 - relief) * 100) / 100;
}

function findFailure(
  {value, closedTight, didNotOpen},
  {limit, margin, buffer},
) {
  if (didNotOpen) {
    return 'didNotOpen';
  }
  if (value !== null && value < limit) {
    return 'belowLimit';
  }
  if (closedTight === false) {
    return 'leaked';
  }
  return margin !== null && margin < buffer ? 'belowBuffer' : null;
}

function assessValve(
  valve,
  readings,
  {deviceType, unit, lastReadings},
  {limits, options},
) {
  const {field, role, assembly, kind, defaultPsi} = valve;
  const reading = readings[field];
  const margin =
    role === 'cv1' && hasReliefCheck(deviceType)
      ? measureMargin(readings, assembly)
      : null;
  const limit = limits[field];
  const failure = findFailure(reading, {
    limit,
    margin,
    buffer: options?.buffer,
  });
  const needsValue =
    reading.value === null &&
    !reading.didNotOpen &&
    !isMarkOnly(valve, options);
  const needsMark = kind === 'holds' && reading.closedTight === null;
  const unfailed = needsValue || needsMark ? 'incomplete' : 'pass';
  const last = lastReadings?.[field];
  return {
    reading,
    verdict: failure ? 'fail' : unfailed,
    failure,
    needsValue,
    needsMark,
    notAboveRelief: margin !== null && margin <= 0,
    unusuallyHigh: reading.value > GAUGE_SCALE[unit],
    doubt: doubtReading(reading, {defaultPsi, unit, limit, last}),
  };
}

/**
 * Judges the readings in the unit they were typed in, by `passRules` and
 * `passOptions`, unless a report's own frozen `criteria` are given.
 * `lastReadings` are the device's last ones, if they were in the same unit.
 * A type that has no valves to read has the tester's `inspectionResult`.
 */
export function assessTest(test) {
  const {deviceType, criteria = criteriaFor(test)} = test;
  const valves = VALVES_BY_TYPE[deviceType];
  const byField = make =>
    Object.fromEntries(valves.map(valve => [valve.field, make(valve)]));
  const readings = byField(valve =>
    getCountedReading(test.readings, valve, criteria.options),
  );
  const fields = byField(valve => assessValve(valve, readings, test, criteria));
  const listFields = key =>
    Object.keys(fields).filter(field => fields[field][key]);
  const verdicts = Object.values(fields).map(field => field.verdict);
  return {
    result: isInspected(deviceType)
      ? (test.inspectionResult ?? 'incomplete')
      : ['fail', 'incomplete', 'pass'].find(it => verdicts.includes(it)),
    wouldFail: listFields('failure'),
    doubted: listFields('doubt'),
    warnings: [
      ...listFields('notAboveRelief').map(field => `${field}NotAboveRelief`),
      ...(listFields('unusuallyHigh').length > 0 ? ['unusuallyHigh'] : []),
    ],
    fields,
  };
}
