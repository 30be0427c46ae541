import Pill from 'common/Pill/Pill';
import {ROLES} from 'domain/index';
import strings from 'localization/strings';

const LOOKS = {
  sent: {tone: 'pass', icon: 'email-check-outline'},
  filed: {tone: 'pass', icon: 'bank-check'},
  waiting: {tone: 'caution', icon: 'clock-outline'},
  none: {icon: 'email-off-outline'},
};

/** Whether the customer and the authority have a report. */
export default function DeliveryPills({delivery}) {
  return ROLES.map(role => (
    <Pill
      key={role}
      label={strings.filing.states[role][delivery[role]]}
      {...LOOKS[delivery[role]]}
    />
  ));
}
