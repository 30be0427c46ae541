import {writeNotice} from 'domain/index';

/** The message with which to open the phone's own app about a site; see `readDueSite`. */
export function writeDueNotice({tester, visits, wanted, named}, way, today) {
  if (way === 'call' || named.length === 0 || named[0].customer.noNotices) {
    return way === 'text' ? {body: ''} : {};
  }
  const {booking} =
    visits.find(
      ({state, awaitedIds}) =>
        state === 'booked' && awaitedIds.includes(named[0].id),
    ) ?? {};
  const count = wanted.length;
  return writeNotice({way, tester, devices: named, count, booking, today});
}
