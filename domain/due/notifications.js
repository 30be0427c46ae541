import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {toLocalDay, instantAt, plusDays} from '../dates.js';
import {reminderDates} from './reminders.js';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING = 50;

const NOTIFICATION_HOUR = 8;
const QUIET_HOUR = 21;
const UNSENT_WAIT_MS = 3 * 3600_000;

/**
 * A phone's next notifications: one a day at 08:00, the nearest first. A
 * reminder whose day has passed joins the first day that has had none, so `at`
 * may be in the past, which means "now".
 *
 * A group is the targets that share a `kind`, a `dueOn` and `remindedOn`: the
 * day of their last reminder of that due date, or ''.
 */
export function planNotifications({groups, leadDays, lastShownOn, now}) {
  const today = toLocalDay(now);
  const tomorrow = plusDays(today, 1);
  // Crossing time zones can put a past notification on tomorrow. Later than that, the clock was wrong.
  const credible = day => (day && day <= tomorrow ? day : '');
  const last = credible(lastShownOn);
  const firstDay = last >= today ? plusDays(last, 1) : today;

  const owed = groups.flatMap(group => {
    const remindedOn = credible(group.remindedOn);
    const days = reminderDates({...group, remindedOn, leadDays}).map(day =>
      day < firstDay ? firstDay : day,
    );
    return uniq(days).map(day => ({day, group}));
  });
  const byDay = groupBy(owed, 'day');
  return Object.keys(byDay)
    .sort()
    .slice(0, MAX_PENDING)
    .map(day => ({
      day,
      at: instantAt(day, NOTIFICATION_HOUR),
      groups: byDay[day].map(({group}) => group),
    }));
}

/** When to remind a tester who left the app with work unsent: hours later, and never at night. */
export function planUnsentReminder(leftAt) {
  const at = leftAt + UNSENT_WAIT_MS;
  const day = toLocalDay(at);
  return at < instantAt(day, QUIET_HOUR)
    ? Math.max(at, instantAt(day, NOTIFICATION_HOUR))
    : instantAt(plusDays(day, 1), NOTIFICATION_HOUR);
}
