import strings from 'localization/strings';
import {openDriver} from 'services/database/driver';
import * as keychain from 'services/keychain';
import {createOwnership} from 'services/ownership';
import {ask} from 'services/prompts';
import {readEnding} from 'services/signIn';
import {openDatabase} from 'services/storage/database';
import {cancelReminders} from 'store/reminders/sagas';

export const ownership = createOwnership(keychain, {
  openAccount: id => openDatabase(id, openDriver),
  readEnding,
  askToBring: (from, to) => ask(strings.account.bringRecords(from, to)),
  // Reminders that it left running name its customers.
  beforeErase: async db =>
    (await keychain.readSecret('lapsed')) === db.accountId &&
    cancelReminders(db),
});

/** What Sign-in says of the session before. */
export async function explainEnding() {
  const last = (await ownership.list().catch(() => [])).pop();
  return strings.signIn.endings[last?.reason]?.(last.email);
}
