import {assessTest} from './assessment.js';
import {isOutOfCalibration} from './calibration.js';
import {formatDay} from '../dates.js';
import {hasGap, isInspected, SHUT_OFFS} from '../devices.js';
import {doubtLinePressure} from './doubts.js';
import {MAX_PRESSURE, parsePressure} from './pressure.js';
import {parseTime} from './time.js';
import {refusals} from '../wording/index.js';

export const OVERRIDE_REASON_LENGTH = 10;

/** A length such as 50, 1.5 or 1 1/2. */
const TYPED_GAP = /^(\d{1,4}|\d{0,4}[.,]\d{1,2}|(\d{1,3} )?\d{1,2}\/[1-9]\d?)$/;

export const OPPOSITE_RESULT = {pass: 'fail', fail: 'pass'};

/** An object of those `[field, finding]` pairs that have a finding. */
export function collectFindings(pairs) {
  const findings = {};
  for (const [field, finding] of pairs) {
    if (finding) {
      findings[field] = finding;
    }
  }
  return findings;
}

/** Why a typed pressure cannot be read, or null. */
function entryProblem(text, unit) {
  if (!parsePressure(text, unit).error) {
    return null;
  }
  return /^\s*-?\d+([.,]\d{0,2})?\s*$/.test(text)
    ? refusals.checkEntry(MAX_PRESSURE[unit], unit)
    : refusals.checkEntryFormat;
}

function testDateProblem({testDate}, {before, retestedOn}, today) {
  if (!testDate) {
    return refusals.testDate;
  }
  if (testDate > today) {
    return refusals.future;
  }
  if (retestedOn && testDate > retestedOn) {
    return refusals.afterRetest(formatDay(retestedOn));
  }
  return before && testDate < before.testDate && refusals.beforeFailedTest;
}

function certDateProblem({gaugeCertDate, testDate}, today) {
  if (!gaugeCertDate) {
    return refusals.certDate;
  }
  return gaugeCertDate > (testDate ?? today) && refusals.certAfterTest;
}

const readingProblems = (fields, unit) =>
  Object.entries(fields).flatMap(([name, field]) => [
    [
      name,
      entryProblem(field.reading.text, unit) ??
        (field.needsValue && refusals.reading),
    ],
    [`${name}Mark`, field.needsMark && refusals.mark],
  ]);

/** What only a test with a gauge needs. */
const measurementProblems = (report, basis, fields, today) => [
  ['gaugeId', !(basis.gauge && report.gaugeId) && refusals.gauge],
  ['gaugeCertDate', certDateProblem(report, today)],
  ['unit', !report.unit && refusals.unit],
  ...readingProblems(fields, report.unit),
  ['linePressure', entryProblem(report.linePressure.text, report.unit)],
];

const gapProblem = ({gap = '', gapUnit}) =>
  gap.trim() &&
  (TYPED_GAP.test(gap.trim()) ? !gapUnit && refusals.gapUnit : refusals.gap);

function otherWarnings(report, {gauge, header}) {
  const {testDate, gaugeCertDate: certDate} = report;
  const {licenceExpiry} = header.tester;
  return [
    gauge &&
      testDate &&
      certDate &&
      isOutOfCalibration({
        certDate,
        intervalMonths: gauge.intervalMonths,
        testDate,
      }) &&
      'gaugeOutOfCalibration',
    ...SHUT_OFFS.map(name => report[name] === 'leaked' && `${name}Leaked`),
    testDate && licenceExpiry && licenceExpiry < testDate && 'licenceExpired',
  ].filter(Boolean);
}

/**
 * The result that the override sets, or null: it lapses once the computed result
 * is another. In 0.1.0 it named none, and only a completed report's result tells.
 */
function findOverride({override, overrideTo, result}, computedResult) {
  const opposite = OPPOSITE_RESULT[computedResult] ?? null;
  return override && (overrideTo ?? result) === opposite ? opposite : null;
}

/** A run of spaces counts as one, but not in a report that was locked before version 3 of the rules. */
function measureReason({overrideReason, status}, {rulesVersion = 1}) {
  const counted =
    status === 'complete' && rulesVersion < 3
      ? overrideReason
      : overrideReason.replace(/[\s\p{Cf}]+/gu, ' ');
  return [...counted.trim()].length;
}

/** Whether a draft misses the result of an override that the tester never switched off. */
export const hasLostOverride = ({override, overrideFor, overrideTo}, review) =>
  Boolean(override || overrideFor) && overrideTo !== review.result;

const NOT_MEASURED = {
  gaugeId: null,
  gaugeCertDate: null,
  linePressure: {text: '', value: null},
  shutOff1: null,
  shutOff2: null,
  override: false,
};

/** A draft holds on to all that was typed when its device's type changes. An inspection counts none of a test's. */
export const getCountedEntries = (draft, deviceType) =>
  isInspected(deviceType) ? {...draft, ...NOT_MEASURED} : draft;

/**
 * Makes a `review`: a whole report judged against its basis (see `getBasis`).
 * `lastReadings` are as for `assessTest`.
 *
 * - `fields`: each valve's reading and verdict, as `assessTest` gives them.
 * - `computedResult`, and `result`, which differs once `overrideTo` has a reason.
 * - `warnings`: the names of those that are printed.
 * - `doubts` are asked about and `problems` block Complete. Both are by field, in form order.
 */
export function reviewReport(entered, basis, today, lastReadings) {
  const deviceType = basis.header.device.type;
  const report = getCountedEntries(entered, deviceType);
  const {unit, readings, linePressure, testTime} = report;
  const {fields, result, warnings} = assessTest({
    deviceType,
    unit,
    readings,
    inspectionResult: report.inspectionResult,
    criteria: basis,
    lastReadings,
  });
  const overrideTo = findOverride(report, result);
  const reasonGiven = measureReason(report, basis) >= OVERRIDE_REASON_LENGTH;
  return {
    fields,
    computedResult: result,
    overrideTo,
    result: (reasonGiven && overrideTo) || result,
    warnings: [...warnings, ...otherWarnings(report, basis)],
    doubts: collectFindings([
      ...Object.keys(fields).map(name => [name, fields[name].doubt]),
      ['linePressure', doubtLinePressure(linePressure, unit)],
    ]),
    problems: collectFindings([
      ['testDate', testDateProblem(report, basis, today)],
      ...(isInspected(deviceType)
        ? [
            [
              'inspectionResult',
              !report.inspectionResult && refusals.inspectionResult,
            ],
          ]
        : measurementProblems(report, basis, fields, today)),
      ['gap', hasGap(deviceType) && gapProblem(report)],
      ['testTime', testTime?.trim() && !parseTime(testTime) && refusals.time],
      [
        'overrideReason',
        overrideTo &&
          !reasonGiven &&
          refusals.overrideReason(OVERRIDE_REASON_LENGTH),
      ],
    ]),
  };
}
