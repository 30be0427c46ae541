import {findCertDate} from 'domain/index';

/** The record of the chosen gauge, as it is now. */
export const getGauge = ({draft, current}) =>
  current.gauges.find(({id}) => id === draft.gaugeId);

/** The certification date that held on the test day, if one is known. */
export function getOfferedCertDate(state, today) {
  const gauge = getGauge(state);
  return gauge && findCertDate(gauge, state.draft.testDate ?? today);
}
