import {
  buildHistory,
  getDueStatus,
  listTestIds,
  makeEnteredDue,
} from 'domain/index';
import orderBy from 'lodash/orderBy';
import {readListedDevice} from 'services/records/entry/devices';
import {readPlace} from 'services/records/entry/sites';
import {readHistory} from 'services/storage/history';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

/** Both devices' due dates. The answer is that of the one tested last, or else the earlier. */
export async function readDueQuestion(db, ...devices) {
  const [kept, other] = await Promise.all(
    devices.map(({id}) => readListedDevice(db, id)),
  );
  const [first] = orderBy(
    [kept, other],
    [it => it.lastTestedOn ?? '', it => it.nextDue ?? NO_DUE_DATE],
    ['desc', 'asc'],
  );
  return {
    field: 'nextDue',
    kept: kept.nextDue,
    other: other.nextDue,
    answer: first === kept ? 'kept' : 'other',
  };
}

/** The merged device with the date that was chosen, which is entered only if the joint history gives another. */
export async function withChosenDue(db, record, pair, question) {
  const [{authority}, ...histories] = await Promise.all([
    readPlace(db, record.siteId),
    ...[pair.kept, pair.other].map(({id}) => readHistory(db, id)),
  ]);
  const tests = histories.flatMap(it => it.tests);
  const history = buildHistory(
    tests.flatMap(test => test.revisions),
    tests.flatMap(test => test.withdrawal ?? []),
  );
  const device = {...record, enteredDue: pair[question.answer].enteredDue};
  const dueOn = question[question.answer];
  return !dueOn || getDueStatus(device, history, authority).nextDue === dueOn
    ? device
    : {
        ...device,
        enteredDue: {
          ...makeEnteredDue(dueOn),
          knownTestIds: listTestIds(history),
        },
      };
}
