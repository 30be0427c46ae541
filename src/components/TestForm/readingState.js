import {BLANK_READING, formatPressure, formatReading} from 'domain/index';
import strings from 'localization/strings';
import {problemOf} from './formState';

// What the form's state says of one reading.

const words = strings.test;

export const readingOf = ({draft}, field) =>
  draft.readings[field] ?? BLANK_READING;

export const minimumOf = ({draft, basis}, field) =>
  formatPressure(basis.limits[field], draft.unit);

export function errorOf(state, field) {
  const {failure} = state.review.fields[field];
  return (
    problemOf(state, field, readingOf(state, field).text.trim()) ??
    (failure && words.wouldFail[failure](minimumOf(state, field)))
  );
}

export const markProblemOf = (state, field) => problemOf(state, `${field}Mark`);

/** The `error` under a reading, and its warnings that it is too `high` or `aboveCv1`. */
export function remarksOf(state, field) {
  const {fields, warnings} = state.review;
  const error = errorOf(state, field) ?? markProblemOf(state, field);
  return {
    error,
    high: !error && fields[field].unusuallyHigh && words.unusuallyHigh,
    aboveCv1:
      field === 'relief' &&
      warnings.includes('cv1NotAboveRelief') &&
      words.notAboveRelief,
  };
}

/** An earlier reading, shown beside the field and never put in it. */
export function hintOf({draft, basis}, field, lastReport) {
  const earlier = basis.before ?? (draft.replacesId ? null : lastReport);
  const reading = earlier?.readings[field];
  const phrase = basis.before ? words.beforeRepair : words.lastTest;
  return reading && phrase(formatReading(reading, earlier.unit));
}
