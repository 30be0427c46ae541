import {findCertDate} from 'domain/index';
import {getProblem} from './formState';

/** The record of the chosen gauge, as it is now. */
export const getGauge = ({draft, current}) =>
  current.gauges.find(({id}) => id === draft.gaugeId);

/** The certification date that held on the test day, if one is known. */
export function getOfferedCertDate(state, today) {
  const gauge = getGauge(state);
  return gauge && findCertDate(gauge, state.draft.testDate ?? today);
}

export const isCertDateUnknown = (state, today) =>
  !state.draft.gaugeCertDate && !getOfferedCertDate(state, today);

/** Whether the gauge takes more than a tap to confirm. */
export const needsGaugeFields = (state, today) =>
  !state.basis.gauge ||
  isCertDateUnknown(state, today) ||
  Boolean(getProblem(state, 'gaugeCertDate', state.draft.gaugeCertDate));

export const isGaugeLapsed = ({review}) =>
  review.warnings.includes('gaugeOutOfCalibration');
