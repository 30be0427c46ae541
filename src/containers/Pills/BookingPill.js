import {CONTACT_ICONS} from 'common/ContactFact/ContactFact';
import Pill from 'common/Pill/Pill';
import {formatShortDay, formatTime, joinParts} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';

const words = strings.booking;

const STATES = {
  booked: {tone: 'pass', icon: 'calendar-check'},
  late: {tone: 'caution', icon: 'calendar-alert'},
  missed: {tone: 'caution', icon: 'calendar-remove'},
};

/** When the customer was last told about this round, if they were. */
export function ContactedPill({contact}) {
  const today = useToday();
  return contact ? (
    <Pill
      icon={CONTACT_ICONS[contact.way] ?? CONTACT_ICONS.email}
      label={words.contacted(
        contact.way,
        formatShortDay(contact.contactedOn, today),
      )}
    />
  ) : null;
}

/** A visit that is booked or was missed, and otherwise the last contact. */
export default function BookingPill({visit, contact}) {
  const today = useToday();
  if (!visit) {
    return <ContactedPill contact={contact} />;
  }
  const {bookedFor, time} = visit.booking;
  const when = joinParts([
    formatShortDay(bookedFor, today),
    time && formatTime(time),
  ]);
  const state = visit.isLate ? 'late' : visit.state;
  return <Pill bare {...STATES[state]} label={words[state](when)} />;
}
