import isEqual from 'lodash/isEqual.js';
import {FIELDS_BY_TYPE, isInspected} from '../devices.js';
import {formatGap, formatGauge, joinParts} from '../naming.js';
import {historyWords as words} from '../wording/history.js';
import {getReportWording} from '../wording/index.js';
import {EMPTY_HISTORY, listOutdatedSources} from './history.js';
import {copyFailedTest} from './links.js';

const findReport = (history, id) =>
  history.findTest(id)?.revisions.find(it => it.id === id);

function describeOutdatedSource(history, id) {
  const {report, withdrawal} = history.findTest(id);
  const {number} = findReport(history, id).frozen;
  return withdrawal
    ? words.sourceWithdrawn(number)
    : words.sourceCorrected(number, report.frozen.number);
}

function listNotices(report, history) {
  const test = history.findTest(report.id);
  if (test?.withdrawal) {
    const {withdrawnOn, reason} = test.withdrawal;
    const {formatDay} = getReportWording(report);
    return [words.withdrawn(formatDay(withdrawnOn), reason)];
  }
  if (test && test.report.id !== report.id) {
    return [words.replacedBy(test.report.frozen.number)];
  }
  return listOutdatedSources(history, report).map(id =>
    describeOutdatedSource(history, id),
  );
}

/** A recipient may hold any earlier version, so the one that stands names them all. */
function listLinks({id, replacesId, frozen}, history) {
  const test = history.findTest(id);
  const revisions = test?.report.id === id ? test.revisions : [];
  const others = revisions.filter(it => ![id, replacesId].includes(it.id));
  return [
    [words.corrects, frozen.replacesNumber],
    [words.alsoReplaces, others.map(it => it.frozen.number).join(', ')],
    [words.retestOf, frozen.before?.number],
  ].filter(([, value]) => value);
}

/**
 * The failed test inside a retest. Release 0.1.0 kept neither its gauge nor its
 * type: the locked report gives both, and without it the valves give the type.
 */
function getFailedTest({retestOfId, frozen: {before, header}}, history) {
  const failed = findReport(history, retestOfId);
  const deviceType = [header.device.type, ...Object.keys(FIELDS_BY_TYPE)].find(
    type =>
      isEqual(
        [...FIELDS_BY_TYPE[type]].sort(),
        Object.keys(before.verdicts).sort(),
      ),
  );
  return {deviceType, ...(failed && copyFailedTest(failed)), ...before};
}

function describeRetest(report, history) {
  const {labels, terms, formatDay} = getReportWording(report);
  const {failures = [], ...failed} = getFailedTest(report, history);
  const {
    testDate,
    number,
    gauge,
    gaugeCertDate,
    override,
    warnings = [],
  } = failed;
  const [beforeTitle, title] = report.repairs
    ? [words.beforeRepair, words.afterRepair]
    : [words.beforeRetest, words.retest];
  return {
    title,
    before: {
      ...failed,
      title: beforeTitle(formatDay(testDate), number),
      note: joinParts(
        [
          failed.gap && `${labels.gap}: ${formatGap(failed)}`,
          isInspected(failed.deviceType) &&
            joinParts([words.failedInspection, failed.comments?.trim()], ': '),
          gauge && words.gauge(formatGauge(gauge), formatDay(gaugeCertDate)),
          override &&
            words.override(terms.results[override.result], override.reason),
        ],
        '. ',
      ),
      warnings: warnings.map(code => terms.warnings[code]),
    },
    earlierRepairs: failures
      .filter(it => it.repairs)
      .map(it => [words.earlierRepairs(formatDay(it.testDate)), it.repairs]),
  };
}

/**
 * What a completed or previewed report says of its device's `history`:
 * - `notices`: that it is withdrawn or replaced, or that what it follows has changed.
 * - `links` and `earlierRepairs`: rows of label and value.
 * - `title`: that of its own readings.
 * - `before`: a retest's failed test, which has its own `deviceType`; or null.
 */
export const describeHistory = (report, history = EMPTY_HISTORY) => ({
  notices: listNotices(report, history),
  links: listLinks(report, history),
  ...(report.frozen.before
    ? describeRetest(report, history)
    : {title: words.readings, before: null, earlierRepairs: []}),
});
