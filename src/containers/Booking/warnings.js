import {formatShortDay} from 'domain/index';
import strings from 'localization/strings';
import intersection from 'lodash/intersection';
import min from 'lodash/min';
import {fallsOverdue} from 'services/records/due/bookings';

const words = strings.booking;

/** Says so if a visit on `day` would let devices with these due dates fall overdue. */
export function describeLateness(dueDays, day, today) {
  const missed = dueDays.filter(dueOn => fallsOverdue(dueOn, day, today));
  return (
    missed.length > 0 &&
    words.afterDue(missed.length, formatShortDay(min(missed), today))
  );
}

/** Says so if some of the devices would leave a booked visit on another day than `ownDays`. */
export function describeMove(deviceIds, visits, ownDays) {
  const {length} = intersection(
    deviceIds,
    visits
      .filter(it => it.state === 'booked')
      .filter(it => !ownDays.includes(it.booking.bookedFor))
      .flatMap(it => it.awaitedIds),
  );
  return length > 0 && words.moves(length);
}
