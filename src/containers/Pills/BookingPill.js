import {CONTACT_ICONS} from 'common/ContactFact/ContactFact';
import {formatShortDay} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import Pill from 'common/Pill/Pill';

const words = strings.booking;

const STATES = {
  booked: {tone: 'pass', icon: 'calendar-check'},
  missed: {tone: 'caution', icon: 'calendar-remove'},
};

/** When the customer was last contacted, if they were. */
export function ContactedPill({booking, ...props}) {
  const today = useToday();
  const {contactedBy, contactedOn} = booking ?? {};
  return contactedOn ? (
    <Pill
      icon={CONTACT_ICONS[contactedBy ?? 'call']}
      label={words.contacted(contactedBy, formatShortDay(contactedOn, today))}
      {...props}
    />
  ) : null;
}

/** A visit that is booked or was missed, and otherwise the last contact. */
export default function BookingPill({booking, ...props}) {
  const today = useToday();
  const {state, bookedFor} = booking ?? {};
  return state ? (
    <Pill
      {...STATES[state]}
      label={words[state](formatShortDay(bookedFor, today))}
      {...props}
    />
  ) : (
    <ContactedPill booking={booking} {...props} />
  );
}
