import {plusDays} from '../dates.js';

/** The days on which a due date is called to mind, earliest first. */
export function reminderDates({kind, dueOn, leadDays}) {
  const early = plusDays(dueOn, -leadDays);
  return kind === 'test' && early !== dueOn ? [early, dueOn] : [early];
}

/**
 * The reminders of one device (kind 'test') or gauge. They follow from the due
 * date, so a new date replaces them, and every phone makes the same ids.
 */
export function remindersFor({kind, targetId, dueOn, leadDays}) {
  return reminderDates({kind, dueOn, leadDays}).map(fireOn => ({
    id: `${kind}.${targetId}.${fireOn}`,
    kind,
    targetId,
    fireOn,
  }));
}
