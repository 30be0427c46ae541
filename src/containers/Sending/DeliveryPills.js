import Pill from 'common/Pill/Pill';
import {ROLES, tracksFiling} from 'domain/index';
import strings from 'localization/strings';

const LOOKS = {
  sent: {tone: 'pass', icon: 'email-check-outline'},
  filed: {tone: 'pass', icon: 'bank-check'},
  waiting: {tone: 'caution', icon: 'clock-outline'},
  none: {icon: 'email-off-outline'},
};

/** Whether the customer and the authority have a report. One of 0.1.0 is never called "Not filed". */
export default function DeliveryPills({report, delivery}) {
  const isKnown = role =>
    role === 'customer' || delivery[role] !== 'none' || tracksFiling(report);
  return ROLES.filter(isKnown).map(role => (
    <Pill
      key={role}
      label={strings.filing.states[role][delivery[role]]}
      {...LOOKS[delivery[role]]}
    />
  ));
}
