import {
  formatDay,
  formatDevice,
  formatSite,
  formatTime,
  getUrgency,
  joinParts,
} from 'domain/index';
import strings from 'localization/strings';

const words = strings.dueNotice;

/** Why the device that is due first needs a visit, and its date. */
function getNeed({nextDue, retestBy}, today) {
  if (retestBy) {
    return {need: 'retest', date: formatDay(retestBy)};
  }
  if (!nextDue) {
    return {need: 'undated'};
  }
  const late = getUrgency(nextDue, today) === 'overdue';
  return {need: late ? 'overdue' : 'coming', date: formatDay(nextDue)};
}

/** The `text` and the `email` that tell a customer what is due; see `readDueSite`. */
export function writeDueNotice({site, tester, visits, wanted, named}, today) {
  if (named.length === 0) {
    return {text: {body: ''}, email: {}};
  }
  const place = site.address || formatSite(site);
  const due = words.due({
    count: wanted.length,
    place,
    ...getNeed(named[0], today),
  });
  const {booking} =
    visits.find(
      ({state, awaitedIds}) =>
        state === 'booked' && awaitedIds.includes(named[0].id),
    ) ?? {};
  const next = booking
    ? words.booked(
        formatDay(booking.bookedFor),
        booking.time && formatTime(booking.time),
      )
    : words.question;
  const sender = [tester.name, tester.company, tester.companyPhone];
  const devices = [
    ...named.map(it => joinParts([formatDevice(it), it.locationDesc])),
    wanted.length > named.length && words.more(wanted.length - named.length),
  ];
  return {
    text: {body: joinParts([due, next, joinParts(sender)], ' ')},
    email: {
      subject: words.subject(place),
      body: joinParts(
        [due, joinParts(devices, '\n'), next, joinParts(sender, '\n')],
        '\n\n',
      ),
    },
  };
}
