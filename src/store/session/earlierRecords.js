import strings from 'localization/strings';
import {openDatabase} from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import {metaStatements, readMeta} from 'services/database/meta';
import {readSecret, removeSecret, writeSecret} from 'services/keychain';
import {ask} from 'services/prompts';
import {copyRecords, eraseDatabase} from 'services/storage/transfer';
import {cancelReminders} from 'store/reminders/sagas';

// A tester's records can be on this phone under another account's id: that of
// an account which the server set aside, or lost in a restore.

/** For a session that the server refused, so that the next one can follow on. */
export const rememberAccount = ({id, email, verified}) =>
  writeSecret('earlierAccount', {id, email, verified});

/** What Sign-in says until a session follows one that the server refused. */
export async function explainRefusal() {
  const earlier = await readSecret('earlierAccount').catch(() => null);
  const {expired, expiredUnconfirmed} = strings.signIn;
  return (
    earlier && (earlier.verified ? expired : expiredUnconfirmed(earlier.email))
  );
}

async function moveRecords(fromId, db) {
  const from = await openDatabase(fromId, openDriver);
  await copyRecords(from, db);
  await cancelReminders(from);
  await eraseDatabase(from);
}

/** Gives undefined if the tester dismisses the question. */
function isSameTester(earlier, account) {
  if (earlier.id === account.id) {
    return false;
  }
  if (earlier.email === account.email) {
    return true;
  }
  return earlier.setAside
    ? ask(strings.account.bringRecords(earlier.email, account.email))
    : false;
}

export async function bringEarlierRecords(db, account) {
  const {formerId} = account;
  if (formerId && (await readMeta(db, 'broughtFrom')) !== formerId) {
    await moveRecords(formerId, db);
    await db.batch(metaStatements('broughtFrom', formerId));
  }
  const earlier = await readSecret('earlierAccount');
  const same = earlier ? await isSameTester(earlier, account) : undefined;
  if (same) {
    await moveRecords(earlier.id, db);
  }
  if (same !== undefined) {
    await removeSecret('earlierAccount');
  }
}
