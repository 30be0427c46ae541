import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import {copyFailedTest, isFailureUndone} from './links.js';

const KEPT_BY_DRAFT = [
  'header',
  'gauge',
  'limits',
  'options',
  'limitsOf',
  'before',
  'replacesNumber',
];

export const BLANK_READING = {
  text: '',
  value: null,
  closedTight: null,
  didNotOpen: false,
};

/** The last report's gauge; failing that the only, or the last used, one. */
export function suggestGauge({activeGauges, lastReport, lastUsedGaugeId}) {
  const ids = activeGauges.map(gauge => gauge.id);
  if (lastReport?.gaugeId) {
    return ids.includes(lastReport.gaugeId) ? lastReport.gaugeId : null;
  }
  if (ids.length === 1) {
    return ids[0];
  }
  return ids.includes(lastUsedGaugeId) ? lastUsedGaugeId : null;
}

function suggestInstallation(device, lastReport) {
  if (lastReport || device?.importedTest) {
    return 'existing';
  }
  return device?.replacesId ? 'replacement' : null;
}

/**
 * A test from the template. Its header is not copied but read afresh until it
 * is completed, so that a new address or licence is not lost.
 */
export const newTest = ({id, deviceId, device, unit, gaugeId, lastReport}) => ({
  id,
  deviceId,
  status: 'draft',
  unit,
  testDate: null,
  testTime: null,
  gaugeId,
  gaugeCertDate: null,
  readings: {},
  linePressure: {text: '', value: null},
  shutOff1: null,
  shutOff2: null,
  installation: suggestInstallation(device, lastReport),
  properlyInstalled: null,
  repairs: '',
  comments: '',
  result: null,
  override: false,
  overrideReason: '',
  completedAt: null,
  copiedFromId: lastReport?.id ?? null,
  replacesId: null,
  retestOfId: null,
  frozen: {},
});

/** Turns a new test into the retest of a failed report. */
export const makeRetest = (failed, test) => ({
  ...test,
  installation: failed.installation ?? null,
  retestOfId: failed.id,
  frozen: {before: copyFailedTest(failed)},
});

/** Turns a retest back into a test of its own, such as an older one that is typed in. */
export const asPlainTest = retest => ({
  ...retest,
  retestOfId: null,
  frozen: omit(retest.frozen, 'before'),
});

/** A draft as a plain test, if the failure that it follows no longer stands. */
export const followFailure = (draft, history) =>
  isFailureUndone(history.findTest(draft.retestOfId))
    ? asPlainTest(draft)
    : draft;

/** A draft that no longer corrects or follows any of these reports. */
export function unlinkDraft(draft, reportIds) {
  const test = reportIds.includes(draft.retestOfId)
    ? asPlainTest(draft)
    : draft;
  return reportIds.includes(test.replacesId)
    ? {...test, replacesId: null, frozen: omit(test.frozen, 'replacesNumber')}
    : test;
}

/** A completed report as a draft that keeps all that it showed, and is signed afresh. */
export const reopenReport = report => ({
  ...report,
  status: 'draft',
  result: null,
  overrideTo: report.override ? report.result : null,
  completedAt: null,
  signatureId: null,
  frozen: pick(report.frozen, KEPT_BY_DRAFT),
});

export function newCorrection({id, report}) {
  const draft = reopenReport(report);
  return {
    ...omit(draft, 'draftId'),
    id,
    replacesId: report.id,
    frozen: {...draft.frozen, replacesNumber: report.frozen.number},
  };
}

/** 'correction', 'retest' or 'test'. */
export function getReportKind({replacesId, retestOfId}) {
  if (replacesId) {
    return 'correction';
  }
  return retestOfId ? 'retest' : 'test';
}
