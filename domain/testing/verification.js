import isEqual from 'lodash/isEqual.js';
import {refusals} from '../wording/index.js';
import {parsePressure} from './pressure.js';
import {outcomeOf, reviewReport} from './review.js';

/**
 * Checks a well-formed completed report against the limits frozen in it.
 * Returns the reason for refusing it, by field; empty when it is sound.
 */
export function verifyReport(report, today) {
  const review = reviewReport(report, report.frozen, today);
  const outcome = outcomeOf(review);
  const problems = {...review.problems};
  const pressures = {...report.readings, linePressure: report.linePressure};
  for (const [name, typed] of Object.entries(pressures)) {
    if (parsePressure(typed.text, report.unit).value !== typed.value) {
      problems[name] ??= refusals.notAsTyped;
    }
  }
  for (const [name, value] of Object.entries(outcome)) {
    if (!isEqual(report.frozen[name], value)) {
      problems[name] = refusals.notFromReadings;
    }
  }
  if (
    Object.keys(review.fields).some(name => !(name in report.frozen.limits))
  ) {
    problems.limits = refusals.required;
  }
  if (report.result !== review.result) {
    problems.result = refusals.notFromReadings;
  }
  return problems;
}
