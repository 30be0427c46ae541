import Pill from 'common/Pill/Pill';
import {ROLES, tracksFiling} from 'domain/index';
import strings from 'localization/strings';

const words = strings.filing;

const LOOKS = {
  sent: {tone: 'pass', icon: 'email-check-outline'},
  filed: {tone: 'pass', icon: 'bank-check'},
  waiting: {tone: 'caution', icon: 'clock-outline'},
  oldAddress: {icon: 'email-alert-outline'},
};

const UNSENT_LOOKS = {
  customer: {icon: 'email-off-outline'},
  authority: {icon: 'bank-off-outline'},
};

function describe({delivery, withdrawal}, role) {
  const status = delivery[role];
  const isTold = status === 'sent' && withdrawal?.owedToHolders;
  return {
    label: isTold ? words.withdrawal.sent[role] : words.states[role][status],
    ...(LOOKS[status] ?? UNSENT_LOOKS[role]),
  };
}

/** Who has a report (see `withDelivery`). It is never "Not filed" if it is of 0.1.0, or if the tester has no authority. */
export default function DeliveryPills({report}) {
  const {delivery, otherHolders, owed, untold, state, authorities} = report;
  const needsFiling = tracksFiling(report) && authorities.length > 0;
  const isShown = role =>
    delivery[role] === 'none'
      ? state === 'standing' && (role === 'customer' || needsFiling)
      : delivery[role] !== 'elsewhere';
  const pills = [
    ...ROLES.filter(isShown).map(role => describe(report, role)),
    ...otherHolders.map(name => ({label: words.hasIt(name), icon: 'history'})),
    untold.length > 0 && {label: words.withdrawal.untold, tone: 'caution'},
    owed.holders.length > 0 && {
      label: words.oldCopies(owed.holders.length),
      tone: 'caution',
    },
  ];
  return pills.filter(Boolean).map(pill => <Pill key={pill.label} {...pill} />);
}
