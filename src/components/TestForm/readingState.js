import {
  formatPressure,
  formatReading,
  getField,
  joinParts,
  labels,
  terms,
} from 'domain/index';
import strings from 'localization/strings';
import {getProblem} from './formState';

// What the form's state says of one pressure: a valve's, or 'linePressure'.

const words = strings.test;

export const LINE_PRESSURE = {field: 'linePressure'};

export const getPressureName = field => terms.fields[field] ?? labels[field];

export const getEntry = ({draft, review}, field) =>
  review.fields[field]?.reading ?? draft.linePressure;

export const getMarkProblem = (state, field) =>
  getProblem(state, `${field}Mark`);

const getEntryProblem = (state, field) =>
  getProblem(state, field, getEntry(state, field).text.trim());

/** The valve's `limit` and the type's `buffer` in words, where there is one. */
function formatCriteria({draft, basis}, field) {
  const format = value =>
    value !== undefined && formatPressure(value, draft.unit);
  return {
    limit: format(basis.limits[field]),
    buffer: format(basis.options?.buffer),
  };
}

export function getMinimum(state, {field, role}) {
  const {limit, buffer} = formatCriteria(state, field);
  return limit
    ? joinParts([
        words.minimum(limit),
        role === 'cv1' && buffer && words.aboveRelief(buffer),
      ])
    : words.markOnly;
}

/** An earlier reading, shown beside the field and never put in it. */
export function getEarlierReading({basis, earlier}, field) {
  const entry = earlier?.readings[field] ?? earlier?.[field];
  const reading = entry && formatReading(entry, earlier.unit);
  return (
    reading && (basis.before ? words.beforeRepair : words.lastTest)(reading)
  );
}

/**
 * What to say under a pressure: an `error` in the entry, the cause of a `failure`,
 * a doubt's `suggestion`, and two warnings. Of the first three, one shows at a time.
 */
export function getStatus(state, {field, role, assembly}) {
  const {fields, doubts} = state.review;
  const {failure, unusuallyHigh} = fields[field] ?? {};
  // How check valve 1 compares with the relief valve comes out when the relief valve is read.
  const cv1 = (role === 'relief' && fields[getField(assembly, 'cv1')]) || {};
  const warnings = {
    high: unusuallyHigh && terms.warnings.unusuallyHigh,
    notAbove: cv1.notAboveRelief && words.notAboveRelief,
  };
  const explain = cause => words.failures[cause](formatCriteria(state, field));
  const error = getEntryProblem(state, field);
  if (error) {
    return {error};
  }
  if (failure) {
    return {notAbove: warnings.notAbove, failure: explain(failure)};
  }
  if (doubts[field]) {
    return {...doubts[field], doubted: getEntry(state, field).text};
  }
  return cv1.failure === 'belowBuffer'
    ? {failure: explain('withinBuffer')}
    : {...warnings, error: getMarkProblem(state, field)};
}

export const isInvalid = (state, field) =>
  Boolean(getEntryProblem(state, field) || state.review.fields[field]?.failure);
