import sumBy from 'lodash/sumBy.js';
import {formatDay} from '../dates.js';
import {getAppLocale} from '../locale.js';
import {joinParts} from '../naming.js';
import {getWording} from '../wording/index.js';
import {getUrgency, URGENCIES} from './reminders.js';

export const dueRefusals = {
  pastDay: 'Choose today or a later day',
  noDevice: 'Choose at least one device',
  tooManyDevices: most => `A visit can have at most ${most} devices`,
  noReason: 'Choose or type a reason',
};

/** A day without its year, unless that differs from today's. */
export const formatShortDay = (day, today) =>
  formatDay(day).replace(new RegExp(`,? ${today.slice(0, 4)}`), '');

const URGENCY_WORDS = {
  overdue: 'overdue',
  today: 'due today',
  coming: 'coming up',
};

/** Such as "2 overdue, 1 due today". An item is a `{dueOn}`, or a `count` of them. */
export function summarizeReminders(items, today) {
  return joinParts(
    URGENCIES.map(urgency => {
      const count = sumBy(
        items.filter(({dueOn}) => getUrgency(dueOn, today) === urgency),
        item => item.count ?? 1,
      );
      return count > 0 && `${count} ${URGENCY_WORDS[urgency]}`;
    }),
  );
}

/** One reminder in words. `name` is that of its device or gauge. */
export const describeReminder = (
  {kind, dueOn},
  name,
  wording = getWording(getAppLocale()),
) => wording.reminderWords.deadlines[kind](name, wording.formatDay(dueOn));

/** How to reach a site's contact, or '' if there is no way. */
export function describeContact(
  {name, phone, email},
  {reminderWords} = getWording(getAppLocale()),
) {
  if (phone) {
    return name ? reminderWords.callPerson(name, phone) : `Call ${phone}`;
  }
  return email ? `Email ${email}` : '';
}
