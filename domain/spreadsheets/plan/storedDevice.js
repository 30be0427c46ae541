import {hasBypass} from '../../devices.js';
import {getDueStatus} from '../../due/dueDates.js';
import {halfIntervalBefore} from '../../due/nextDue.js';
import {getTestDay} from '../../due/rounds.js';
import {agree} from '../../keys.js';
import {EMPTY_HISTORY} from '../../report/history.js';

/** Whether the file's date is the one that the device has, by its own interval and by the file's. */
const isDueAlready = (stored, {enteredDue, intervalMonths}) =>
  [stored.intervalMonths, intervalMonths ?? stored.intervalMonths].every(
    months =>
      enteredDue?.dueOn ===
      getDueStatus({...stored, intervalMonths: months}, EMPTY_HISTORY).nextDue,
  );

/** What a file may fill in on a stored device. Once that has a report, its dates follow from it. */
export const getFillable = (fields, stored, isTested) => ({
  ...fields,
  ...(isDueAlready(stored, fields) && {enteredDue: null}),
  ...(isTested && {importedTest: null, enteredDue: null}),
  ...(!hasBypass(stored.type) && {bypass: null}),
});

/** Of a pass and a fail on one day, the pass is the retest. */
const isLater = ({testDate, result}, old) =>
  testDate > (getTestDay(old) ?? '') ||
  (testDate === getTestDay(old) && result === 'pass' && old.result === 'fail');

/**
 * What a file's test changes on a device with an imported test: the same test gains
 * the date or result that it lacked, and a later one replaces it and the due date that it met.
 */
export function getTestUpdates({importedTest: test, enteredDue}, stored) {
  const {importedTest: old, intervalMonths} = stored;
  if (!test || !old) {
    return {};
  }
  if (isLater(test, old)) {
    const dueOn = stored.enteredDue?.dueOn;
    const isMet =
      dueOn && test.testDate >= halfIntervalBefore(dueOn, intervalMonths);
    return {importedTest: test, ...(isMet && {enteredDue: enteredDue ?? null})};
  }
  const parts = ['testDate', 'result'];
  const isFuller =
    parts.every(part => test[part] && agree(old[part], test[part])) &&
    parts.some(part => !old[part]);
  return isFuller ? {importedTest: test} : {};
}
