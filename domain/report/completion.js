import pick from 'lodash/pick.js';
import {dayOf} from '../dates.js';
import {FIELDS_BY_TYPE} from '../devices.js';
import {limitsFor} from '../testing/limits.js';
import {outcomeOf, reviewReport} from '../testing/review.js';
import {makeHeader} from './header.js';

/**
 * The header, gauge and limits that a draft is judged by: those it has frozen
 * already (a correction has), and otherwise the `current` records.
 */
export function basisOf({frozen, unit, gaugeId}, current) {
  const header = frozen.header ?? makeHeader(current);
  const gauge = [frozen.gauge, ...current.gauges].find(
    each => each?.id === gaugeId,
  );
  const {passRules} = current;
  return {
    ...frozen,
    header,
    gauge: gauge
      ? pick(gauge, ['id', 'make', 'serial', 'intervalMonths'])
      : null,
    limits:
      frozen.limits ??
      limitsFor({deviceType: header.device.type, unit, passRules}),
  };
}

function settle(draft, current, today) {
  const basis = basisOf(draft, current);
  const review = reviewReport(draft, basis, today);
  const report = {
    ...draft,
    readings: pick(draft.readings, FIELDS_BY_TYPE[basis.header.device.type]),
    repairs: draft.repairs.trim(),
    result: review.result,
    overrideReason: draft.override ? draft.overrideReason.trim() : '',
    frozen: {...basis, ...outcomeOf(review)},
  };
  return {report, problems: review.problems};
}

/** A draft in the shape of a completed report, for showing only. */
export const previewReport = (draft, current, today) =>
  settle(draft, current, today).report;

/** Made from the id, so that phones with no signal never hand out the same one. */
const numberOf = ({id, testDate}) =>
  `${testDate.replace(/-/g, '')}-${id.slice(0, 8).toUpperCase()}`;

/** Locks a draft with everything that it shows. Throws if it is not ready. */
export function completeReport(draft, current, now) {
  const completedOn = dayOf(now);
  const {report, problems} = settle(draft, current, completedOn);
  const [problem] = Object.values(problems);
  if (problem) {
    throw new Error(problem);
  }
  return {
    ...report,
    status: 'complete',
    completedAt: now.toISOString(),
    frozen: {...report.frozen, number: numberOf(report), completedOn},
  };
}

/** The same report, draft or complete, as a record of its own. */
export const withId = (report, id) => ({
  ...report,
  id,
  frozen: report.frozen.number
    ? {...report.frozen, number: numberOf({...report, id})}
    : report.frozen,
});
