import difference from 'lodash/difference.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import takeRight from 'lodash/takeRight.js';
import {isInspected} from '../devices.js';
import {MAX_FAILURES} from '../schemas/reportHistory.js';
import {listFailuresBefore, listRetests, listTestIds} from './history.js';

/** What a retest keeps of the failed test that it follows. */
export const copyFailedTest = failed => ({
  ...pick(failed, ['testDate', 'unit', 'readings', 'gaugeCertDate']),
  ...pick(failed.frozen, ['number', 'limits', 'options', 'verdicts']),
  ...pick(failed.frozen, ['gauge', 'warnings']),
  deviceType: failed.frozen.header.device.type,
  ...(isInspected(failed.frozen.header.device.type) &&
    pick(failed, ['comments', 'gap', 'gapUnit'])),
  ...(failed.override && {
    override: {result: failed.result, reason: failed.overrideReason},
  }),
});

/** What a retest keeps of each failure since the last pass, to print its repairs. */
export const copyFailures = (history, retestId) =>
  takeRight(listFailuresBefore(history, retestId), MAX_FAILURES).map(
    ({id, testDate, repairs, frozen: {number}}) => ({
      id,
      number,
      testDate,
      repairs,
    }),
  );

/** Whether a failed test has been withdrawn, or corrected to a pass. */
export const isFailureUndone = test =>
  Boolean(test?.withdrawal) || test?.report.result === 'pass';

/** The standing reports of the tests recorded since a draft was begun. An older draft knows only of its failure. */
export function listReportsSince({knownTestIds, retestOfId}, history) {
  return knownTestIds
    ? difference(listTestIds(history), knownTestIds)
        .map(history.findTest)
        .flatMap(test => (test.withdrawal ? [] : test.report))
    : listRetests(history, retestOfId);
}

function linkFailedTest({retestOfId, frozen}, history) {
  const failed = history.findTest(retestOfId);
  if (!failed) {
    return {retestOfId, before: frozen.before};
  }
  return isFailureUndone(failed)
    ? {retestOfId: null, before: undefined}
    : {retestOfId: failed.report.id, before: copyFailedTest(failed.report)};
}

function linkCorrected({replacesId, frozen}, history) {
  const standing = history.findTest(replacesId)?.report;
  return {
    replacesId: standing?.id ?? replacesId,
    replacesNumber: standing?.frozen.number ?? frozen.replacesNumber,
    retestedOn: min(listRetests(history, replacesId).map(it => it.testDate)),
  };
}

/**
 * How a draft joins its device's history as that is now, whatever was corrected
 * or withdrawn since the draft was begun:
 * - `retestOfId` and `before`: the failed test that it follows.
 * - `replacesId` and `replacesNumber`: the report that it corrects.
 * - `retestedOn`: the day past which it cannot be redated.
 */
export const linkDraft = (draft, history) => ({
  ...linkFailedTest(draft, history),
  ...linkCorrected(draft, history),
});
