import {
  getInheritedDue,
  listTestIds,
  makeEnteredDue,
  toLocalDay,
} from 'domain/index';
import isEqual from 'lodash/isEqual';
import {readHistory} from 'services/storage/history';

/** If a device's date was entered since it was `before`, notes the tests that the date overrules. */
export async function withKnownTests(db, device, before) {
  const {id, enteredDue} = device;
  if (!before || !enteredDue || isEqual(enteredDue, before.enteredDue)) {
    return device;
  }
  const knownTestIds = listTestIds(await readHistory(db, id));
  return {...device, enteredDue: {...enteredDue, knownTestIds}};
}

export const readInheritedDue = async (db, old) =>
  getInheritedDue(old, await readHistory(db, old.id));

/** The `enteredDue` of a device that replaces `old` today. */
export const readReplacementDue = async (db, old) => ({
  ...makeEnteredDue(toLocalDay(new Date())),
  inheritedDueOn: await readInheritedDue(db, old),
});
