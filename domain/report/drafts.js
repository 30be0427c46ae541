import pick from 'lodash/pick.js';

export const BLANK_READING = {
  text: '',
  value: null,
  closedTight: null,
  didNotOpen: false,
};

/** The last report's gauge; failing that the only, or the last used, one. */
export function suggestGauge({activeGauges, lastReport, lastUsedGaugeId}) {
  const ids = activeGauges.map(gauge => gauge.id);
  if (lastReport) {
    return ids.includes(lastReport.gaugeId) ? lastReport.gaugeId : null;
  }
  if (ids.length === 1) {
    return ids[0];
  }
  return ids.includes(lastUsedGaugeId) ? lastUsedGaugeId : null;
}

/**
 * A test from the template. Its header is not copied but read afresh until it
 * is completed, so that a new address or licence is not lost.
 */
export const newTest = ({id, deviceId, unit, gaugeId, lastReport}) => ({
  id,
  deviceId,
  status: 'draft',
  unit,
  testDate: null,
  gaugeId,
  gaugeCertDate: null,
  readings: {},
  linePressure: {text: '', value: null},
  shutOff1: null,
  shutOff2: null,
  repairs: '',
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
export const asRetestOf = (failed, test) => ({
  ...test,
  retestOfId: failed.id,
  frozen: {
    before: {
      ...pick(failed, ['testDate', 'unit', 'readings']),
      ...pick(failed.frozen, ['number', 'limits', 'verdicts']),
    },
  },
});

/** A correction starts from all that the locked report shows. */
export const newCorrection = ({id, report}) => ({
  ...report,
  id,
  status: 'draft',
  result: null,
  completedAt: null,
  replacesId: report.id,
  frozen: {
    ...pick(report.frozen, ['header', 'gauge', 'limits', 'before']),
    replacesNumber: report.frozen.number,
  },
});
