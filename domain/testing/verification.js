import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import {hasBypass, hasGap, isInspected, VALVES_BY_TYPE} from '../devices.js';
import {refusals} from '../wording/index.js';
import {isMarkOnly} from './limits.js';
import {parsePressure} from './pressure.js';
import {collectFindings, getCountedEntries, reviewReport} from './review.js';
import {parseTime} from './time.js';

const FIRST_WARNINGS = [
  'cv1NotAboveRelief',
  'gaugeOutOfCalibration',
  'shutOff1Leaked',
  'shutOff2Leaked',
  'licenceExpired',
];

const SECOND_WARNINGS = [...FIRST_WARNINGS, 'bypassCv1NotAboveRelief'];

/**
 * By version of the rules, the warnings that a report has to carry when its own
 * facts call for them. A warning that rests on a threshold of ours, such as
 * 'unusuallyHigh', is in no list, so the threshold can change. A new check, or
 * a change to how a result is reached, needs a new version.
 */
const CHECKED_WARNINGS = {
  1: FIRST_WARNINGS,
  2: SECOND_WARNINGS,
  3: SECOND_WARNINGS,
};

export const RULES_VERSION = 3;

/** A report that names no version was completed under the first. */
const getRulesVersion = report => report?.frozen?.rulesVersion ?? 1;

/** Takes a report in any shape, since one from a newer app may not fit this schema. */
export function hasNewerRules(report) {
  const version = getRulesVersion(report);
  return Number.isInteger(version) && version > RULES_VERSION;
}

/** What a report keeps of a draft, which may have been begun under another type. */
const keepEntries = (draft, type) =>
  omit(getCountedEntries(draft, type), [
    'overrideFor',
    ...(hasBypass(type) ? [] : ['bypassMeterReading']),
    ...(isInspected(type) ? [] : ['inspectionResult']),
    ...(hasGap(type) && draft.gap?.trim() ? [] : ['gap', 'gapUnit']),
  ]);

/** A reviewed draft with its entries tidied, and its basis and outcome frozen. */
export const applyReview = (draft, basis, review) => ({
  ...keepEntries(draft, basis.header.device.type),
  testTime: parseTime(draft.testTime ?? ''),
  readings: mapValues(review.fields, 'reading'),
  repairs: draft.repairs.trim(),
  result: review.result,
  override: review.overrideTo !== null,
  overrideTo: review.overrideTo,
  overrideReason: review.overrideTo ? draft.overrideReason.trim() : '',
  frozen: {
    ...basis,
    rulesVersion: RULES_VERSION,
    verdicts: mapValues(review.fields, 'verdict'),
    computedResult: review.computedResult,
    warnings: review.warnings,
  },
});

/**
 * Checks a well-formed completed report by the limits frozen in it and the rules
 * it was completed under. Returns the reason for refusing it, by field; empty when it is sound.
 */
export function verifyReport(report, today) {
  if (hasNewerRules(report)) {
    return {rulesVersion: refusals.newerRules};
  }
  const {frozen} = report;
  const review = reviewReport(report, frozen, today);
  const checked = warnings =>
    CHECKED_WARNINGS[getRulesVersion(report)].filter(it =>
      warnings.includes(it),
    );
  const differs = (ours, theirs) =>
    !isEqual(ours, theirs) && refusals.notFromReadings;
  const entries = [
    ...Object.entries(report.readings),
    ['linePressure', report.linePressure],
  ];
  const lacksLimit = valve =>
    !isMarkOnly(valve, frozen.options) && !(valve.field in frozen.limits);
  return collectFindings([
    ...entries.map(([field, {text, value}]) => [
      field,
      parsePressure(text, report.unit).value !== value && refusals.notAsTyped,
    ]),
    ...Object.entries({
      verdicts: differs(
        mapValues(review.fields, field => field.verdict),
        frozen.verdicts,
      ),
      computedResult: differs(review.computedResult, frozen.computedResult),
      warnings: differs(checked(review.warnings), checked(frozen.warnings)),
      limits:
        VALVES_BY_TYPE[frozen.header.device.type].some(lacksLimit) &&
        refusals.required,
      result: differs(review.result, report.result),
      override: differs(review.overrideTo !== null, report.override),
    }),
    ...Object.entries(review.problems),
  ]);
}
