import last from 'lodash/last.js';
import {DEFAULT_INTERVAL_MONTHS, halfIntervalBefore} from './nextDue.js';

/** Whether a failure is more than half an interval old on `day`, so that a plain test may follow it. */
export const isOldFailure = (
  failedOn,
  day,
  intervalMonths = DEFAULT_INTERVAL_MONTHS,
) => failedOn < halfIntervalBefore(day, intervalMonths);

/** An imported failure may have no date of its own. */
export const getTestDay = ({testDate, importedOn}) => testDate ?? importedOn;

function continuesRound(round, test, intervalMonths) {
  const previous = last(round);
  const {retestOf, testDate} = test;
  const followsFailure =
    previous.result === 'fail' &&
    (retestOf || !isOldFailure(getTestDay(previous), testDate, intervalMonths));
  return (
    followsFailure ||
    testDate === previous.testDate ||
    (retestOf && round.some(({id}) => id === retestOf))
  );
}

/**
 * Groups a device's tests, oldest first, into rounds: a failure with its
 * retests, and the tests of one day, such as two phones may record.
 */
export function groupIntoRounds(tests, intervalMonths) {
  const rounds = [];
  for (const test of tests) {
    const round = last(rounds);
    if (round && continuesRound(round, test, intervalMonths)) {
      round.push(test);
    } else {
      rounds.push([test]);
    }
  }
  return rounds;
}
