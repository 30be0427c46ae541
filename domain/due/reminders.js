import uniq from 'lodash/uniq.js';
import {plusDays} from '../dates.js';

/** The reminders that each kind of due date has: the lead days before it, or on its day. */
const STAGES = {
  test: ['early', 'day'],
  retest: ['day'],
  gauge: ['early'],
  licence: ['early'],
};

const listStages = ({kind, dueOn, leadDays}) =>
  STAGES[kind].map(stage => ({
    stage,
    fireOn: stage === 'early' ? plusDays(dueOn, -leadDays) : dueOn,
  }));

/**
 * The days on which a due date is called to mind, earliest first. `remindedOn`
 * is the last day on which it was: that leaves at most the one on the day.
 */
export function reminderDates({kind, dueOn, leadDays, remindedOn}) {
  const isOwed = ({stage}) =>
    !remindedOn || (stage === 'day' && remindedOn < dueOn);
  return uniq(
    listStages({kind, dueOn, leadDays})
      .filter(isOwed)
      .map(({fireOn}) => fireOn),
  );
}

/**
 * The reminders of one due date. Their ids do not depend on the lead days, so
 * one that was given is never made again. With no lead, both fall on one day.
 */
export function remindersFor({kind, targetId, dueOn, leadDays}) {
  return listStages({kind, dueOn, leadDays}).map(({stage, fireOn}) => ({
    id: [kind, targetId, dueOn, stage].join('.'),
    kind,
    targetId,
    dueOn,
    fireOn,
  }));
}

/** Whether a reminder's target is a device. The others are the tester's own. */
export const isAboutDevice = ({kind}) => kind === 'test' || kind === 'retest';

export const URGENCIES = ['overdue', 'today', 'coming'];

export function getUrgency(dueOn, today) {
  if (dueOn === today) {
    return 'today';
  }
  return dueOn < today ? 'overdue' : 'coming';
}
