import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import {assessTest} from './assessment.js';
import {isOutOfCalibration} from './calibration.js';
import {SHUT_OFFS} from '../devices.js';
import {MAX_PRESSURE, parsePressure} from './pressure.js';
import {refusals} from '../wording/index.js';

export const OVERRIDE_REASON_LENGTH = 10;

export const OPPOSITE_RESULT = {pass: 'fail', fail: 'pass'};

/** Why a typed pressure cannot be read, or null. */
function entryProblem(text, unit) {
  if (!parsePressure(text, unit).error) {
    return null;
  }
  return /^\s*-?\d+([.,]\d{0,2})?\s*$/.test(text)
    ? refusals.checkEntry(MAX_PRESSURE[unit], unit)
    : refusals.checkEntryFormat;
}

function testDateProblem({testDate}, before, today) {
  if (!testDate) {
    return refusals.testDate;
  }
  if (testDate > today) {
    return refusals.future;
  }
  return before && testDate < before.testDate && refusals.beforeFailedTest;
}

function certDateProblem({gaugeCertDate, testDate}, today) {
  if (!gaugeCertDate) {
    return refusals.certDate;
  }
  return gaugeCertDate > (testDate ?? today) && refusals.certAfterTest;
}

const readingProblems = ({readings, unit}, fields) =>
  Object.entries(fields).flatMap(([name, field]) => [
    [
      name,
      entryProblem(readings[name]?.text ?? '', unit) ??
        (field.needsValue && refusals.reading),
    ],
    [`${name}Mark`, field.needsMark && refusals.mark],
  ]);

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
 * Judges a whole report against its basis (see `basisOf`). `problems` block
 * Complete and are listed in form order; `warnings` do not, and are printed.
 */
export function reviewReport(report, basis, today) {
  const assessment = assessTest({
    deviceType: basis.header.device.type,
    unit: report.unit,
    readings: report.readings,
    limits: basis.limits,
  });
  const reasonGiven =
    [...report.overrideReason.trim()].length >= OVERRIDE_REASON_LENGTH;
  const overridden = report.override && reasonGiven;
  return {
    fields: assessment.fields,
    computedResult: assessment.result,
    result:
      (overridden && OPPOSITE_RESULT[assessment.result]) || assessment.result,
    warnings: [...assessment.warnings, ...otherWarnings(report, basis)],
    problems: pickBy({
      testDate: testDateProblem(report, basis.before, today),
      gaugeId: !basis.gauge && refusals.gauge,
      gaugeCertDate: certDateProblem(report, today),
      ...Object.fromEntries(readingProblems(report, assessment.fields)),
      linePressure: entryProblem(report.linePressure.text, report.unit),
      overrideReason:
        report.override &&
        !reasonGiven &&
        refusals.overrideReason(OVERRIDE_REASON_LENGTH),
    }),
  };
}

/** The part of a review that a completed report keeps. */
export const outcomeOf = ({fields, computedResult, warnings}) => ({
  verdicts: mapValues(fields, 'verdict'),
  computedResult,
  warnings,
});
