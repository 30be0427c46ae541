import {toLocalDay, formatDay} from 'domain/index';
import strings from 'localization/strings';
import {useSelector} from 'react-redux';
import {selectServerClock} from 'store/sync/slice';
import {useToday} from './useToday';

/** Around midnight, clocks that are nearly right can be on different days. */
const TOLERANCE_MS = 15 * 60_000;

/** The server's time now, as far as its last answer tells. */
function estimateTime({serverTime, clockOffset}, now) {
  // Time does not run backwards: the phone's clock has been set since, and the offset is stale.
  return now + clockOffset < serverTime
    ? Math.max(now, serverTime)
    : now + clockOffset;
}

/** A sentence if the phone's date is not the server's, or null. */
export function useClockWarning() {
  const today = useToday();
  const now = Date.now();
  const estimate = estimateTime(useSelector(selectServerClock), now);
  const serverDay = toLocalDay(new Date(estimate));
  return serverDay !== today && Math.abs(estimate - now) > TOLERANCE_MS
    ? strings.sync.wrongDate(formatDay(today), formatDay(serverDay))
    : null;
}
