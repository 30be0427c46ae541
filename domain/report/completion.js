import isUndefined from 'lodash/isUndefined.js';
import omit from 'lodash/omit.js';
import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import {toLocalDay} from '../dates.js';
import {isInspected} from '../devices.js';
import {getDueSetBy} from '../due/dueDates.js';
import {buildHeader} from '../schemas/header.js';
import {getCurrentCriteria} from '../testing/limits.js';
import {reviewReport} from '../testing/review.js';
import {applyReview} from '../testing/verification.js';
import {addToHistory, EMPTY_HISTORY, listTestIds} from './history.js';
import {copyFailures, linkDraft} from './links.js';

/**
 * Makes a `basis`, which a draft is judged by: `{header, gauge, limits, options}`.
 * They are those that it has frozen already (a correction has), and otherwise the
 * `current` records'. It also holds the draft's links to other reports (see
 * `linkDraft`), which always follow the current history.
 */
export function getBasis(draft, current) {
  const {frozen, unit, gaugeId} = draft;
  const {history = EMPTY_HISTORY} = current;
  const header = frozen.header ?? buildHeader(current);
  const gauge = [frozen.gauge, ...current.gauges].find(
    each => each?.id === gaugeId,
  );
  const basis = {
    ...frozen,
    ...linkDraft(draft, history),
    header,
    locale: current.tester.locale,
    gauge:
      gauge && !isInspected(header.device.type)
        ? pick(gauge, ['id', 'make', 'serial', 'intervalMonths'])
        : null,
    ...(!frozen.limits &&
      getCurrentCriteria(header.device.type, unit, current)),
  };
  return omitBy(basis, isUndefined);
}

/** A retest also keeps the failures that come before it, wherever its date puts it. */
function addFailures(report, history, now) {
  const {before} = report.frozen;
  if (!before) {
    return report;
  }
  const failures = copyFailures(
    addToHistory(history, {
      ...report,
      status: 'complete',
      testDate: report.testDate ?? toLocalDay(now),
      completedAt: now.toISOString(),
    }),
    report.id,
  );
  return {...report, frozen: {...report.frozen, before: {...before, failures}}};
}

function judgeDraft(draft, current, now) {
  const {history = EMPTY_HISTORY} = current;
  const {replacesId, retestOfId, ...basis} = getBasis(draft, current);
  const review = reviewReport(draft, basis, toLocalDay(now));
  const report = applyReview(
    {...draft, replacesId, retestOfId, knownTestIds: listTestIds(history)},
    omit(basis, 'retestedOn'),
    review,
  );
  return {report: addFailures(report, history, now), problems: review.problems};
}

/** A draft in the shape of a completed report, for showing only. */
export const previewReport = (draft, current, today) =>
  judgeDraft(draft, current, new Date(`${today}T23:59:59`)).report;

/** Made from the id, so that phones with no signal never hand out the same one. */
const makeNumber = ({id, testDate}) =>
  `${testDate.replace(/-/g, '')}-${id.slice(0, 8).toUpperCase()}`;

/**
 * Locks a draft, and throws if it is not ready. Its `frozen` then holds all that
 * it shows beyond what was typed, so that no later edit of a record changes it:
 *
 * - From its basis: `header`, `locale`, `gauge`, `limits`, `options`, `before` and `replacesNumber`.
 * - From its review: `verdicts`, `computedResult` and `warnings`.
 * - `number`, `completedOn`, `rulesVersion`, and the `due` dates that it sets.
 */
export function completeReport(draft, current, now) {
  const {report, problems} = judgeDraft(draft, current, now);
  const [problem] = Object.values(problems);
  if (problem) {
    throw new Error(problem);
  }
  const locked = {
    ...report,
    status: 'complete',
    completedAt: now.toISOString(),
    signatureId: current.tester.signatureId ?? null,
    frozen: {
      ...report.frozen,
      number: makeNumber(report),
      completedOn: toLocalDay(now),
    },
  };
  return {
    ...locked,
    frozen: {...locked.frozen, due: getDueSetBy(locked, current)},
  };
}
