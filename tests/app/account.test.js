import {screen, waitFor} from '@testing-library/react-native';
import {TYPE_NAMES} from 'domain/index';
import {DeviceEventEmitter} from 'react-native';
import {openDatabase} from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import {edit} from 'services/storage/edits';
import {TABLES} from 'services/storage/tables/index';
import {aReport, aWorld, toEdits} from '../support/samples';
import {PASSWORD} from '../support/signUp';
import {notifications} from './phone/notifications';
import {system} from './phone/system';
import {signUp, stored, withServer} from './signedUp';
import {relaunch, sees, tap, type} from './tester';

const {getServer, onServer} = withServer();

const getAccount = () => JSON.parse(stored().password).account;

const listTypesOnServer = () =>
  onServer(
    `SELECT type FROM records WHERE accountId = '${getAccount().id}' ORDER BY type`,
  ).map(row => row.type);

async function countRecords(db) {
  const tables = TYPE_NAMES.map(name => `SELECT id FROM ${TABLES[name].name}`);
  return (await db.select(tables.join(' UNION ALL '))).length;
}

/** A new account with a report, which the server has not seen. */
async function signUpWithRecords() {
  await signUp();
  const {id} = getAccount();
  const db = await openDatabase(id, openDriver);
  const world = aWorld({tester: {id}});
  const edits = [...toEdits(world), {type: 'report', record: aReport(world)}];
  await edit(db, () => edits);
  return {db, types: edits.map(it => it.type).sort()};
}

const submitPage = path =>
  global.machine.fetch(getServer().url + path, {
    method: 'POST',
    body: `email=${system.email}&password=${encodeURIComponent(PASSWORD)}`,
    headers: {'content-type': 'application/x-www-form-urlencoded'},
  });

/** The address's owner uses Forgot password. */
async function claimAddress() {
  await submitPage('/forgot');
  const readMails = () => getServer().smtp.received.map(mail => mail.text);
  await submitPage(
    await waitFor(() => /\/reset\S+/.exec(readMails().join('\n'))[0]),
  );
}

/** As a restore does, from a backup that is older than them. */
function loseAccounts() {
  const tables = onServer(
    "SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c WHERE c.name = 'accountId'",
  );
  system.setOnline(false);
  for (const {name} of [...tables, {name: 'accounts'}]) {
    onServer(`DELETE FROM ${name}`);
  }
  system.online = true;
}

async function relaunchSignedOut() {
  relaunch();
  await sees(/Your session has ended/);
}

test('a tester who mistyped the address carries on under the right one', async () => {
  const {db, types} = await signUpWithRecords();
  await claimAddress();
  for (let launches = 0; launches < 2; launches++) {
    relaunch();
    await sees(/tester@example\.com was never confirmed.*create an account/);
  }
  system.email = 'right@example.com';
  await tap('Create account');
  await tap('Bring them over');
  await sees('Synced');
  await waitFor(() => expect(listTypesOnServer()).toEqual(types));
  expect(await countRecords(db)).toBe(0);
});

test('an account that was deleted elsewhere is erased with its reminders, and Sign-in says why', async () => {
  notifications.allow();
  const {db} = await signUpWithRecords();
  relaunch();
  await waitFor(() => expect(notifications.pending.size).toBeGreaterThan(0));
  await submitPage('/delete-account');
  relaunch();
  await sees(/account was deleted, so its records have been erased/);
  expect(await countRecords(db)).toBe(0);
  expect(notifications.pending.size).toBe(0);
  await tap('Create account');
  await sees('Add your first customer to begin');
});

test('after any other end of a session, another account is offered nothing', async () => {
  const {db, types} = await signUpWithRecords();
  onServer('DELETE FROM sessions');
  await relaunchSignedOut();
  system.email = 'finder@example.com';
  await tap('Create account');
  await sees('Add your first customer to begin');
  expect(await countRecords(db)).toBe(types.length);
});

test('a changed address keeps the records, even if a restore then loses the account', async () => {
  const {types} = await signUpWithRecords();
  system.email = 'new@example.com';
  await tap('Settings');
  await tap('Change email address');
  await type('New email address', system.email);
  await type('Password', 'wrong');
  await tap('Save');
  await sees('The password is wrong');
  await type('Password', PASSWORD);
  process.kill(getServer().pid, 'SIGSTOP');
  await tap('Save');
  await sees('Connecting to the server');
  process.kill(getServer().pid, 'SIGCONT');
  await waitFor(() => expect(getAccount().email).toBe(system.email));

  loseAccounts();
  relaunch();
  await sees(/no longer has the account of new@example\.com/);
  await tap('Create account');
  await tap('Bring them over');
  await sees('Synced');
  await waitFor(() => expect(listTypesOnServer()).toEqual(types));
});

test('once the address is confirmed, a restart with no signal does not ask again', async () => {
  await signUp();
  await tap('Settings');
  await sees('Confirm your email address');
  onServer('UPDATE accounts SET verifiedAt = 1');
  relaunch();
  await waitFor(() => expect(getAccount().verified).toBe(true));
  system.setOnline(false);
  relaunch();
  await tap('Settings');
  await sees('Change password');
  expect(screen.queryByText('Confirm your email address')).toBeNull();
});

test('a phone that stays open learns of an address that another phone changed', async () => {
  await signUp();
  const resync = () => [false, true].forEach(on => system.setOnline(on));
  onServer('UPDATE accounts SET verifiedAt = 1');
  resync();
  await waitFor(() => expect(getAccount().verified).toBe(true));
  onServer("UPDATE accounts SET email = 'new@example.com', verifiedAt = NULL");
  resync();
  await tap('Settings');
  await sees(/open the link sent to new@example\.com/);
});

test('deleting the account offers the export, and empties the server and the phone', async () => {
  const {db, types} = await signUpWithRecords();
  relaunch();
  await waitFor(() => expect(listTypesOnServer()).toEqual(types));
  await tap('Settings');
  await tap('Delete account');
  await sees('Export first');
  await sees(/other phones and browsers erase theirs/);
  await type('Password', 'wrong');
  await tap('Delete account and records');
  await sees('The password is wrong');
  expect(await countRecords(db)).toBe(types.length);
  await type('Password', PASSWORD);
  await tap('Delete account and records');
  await sees('Sign in with email');
  expect(onServer('SELECT id FROM accounts')).toEqual([]);
  expect(await countRecords(db)).toBe(0);
  expect(JSON.stringify([...system.secrets])).not.toMatch(/token|@/);
});

test('a sync that is refused before the deletion’s answer arrives does not keep the records', async () => {
  const {db} = await signUpWithRecords();
  const emit = DeviceEventEmitter.emit.bind(DeviceEventEmitter);
  const urls = new Map();
  const answered = [];
  let release;
  const spy = jest
    .spyOn(DeviceEventEmitter, 'emit')
    .mockImplementation((event, values) => {
      if (event === 'didReceiveNetworkResponse') {
        urls.set(values[0], values[3]);
      }
      const url = event === 'didCompleteNetworkResponse' && urls.get(values[0]);
      if (url && url.endsWith('/account/deletion')) {
        release = () => emit(event, values);
      } else {
        answered.push(url);
        emit(event, values);
      }
    });
  await tap('Settings');
  await tap('Delete account');
  await type('Password', PASSWORD);
  await tap('Delete account and records');
  await waitFor(() => expect(release).toBeDefined());
  [false, true].forEach(on => system.setOnline(on));
  await waitFor(() =>
    expect(answered).toContainEqual(expect.stringMatching(/refresh$/)),
  );
  spy.mockRestore();
  release();
  await sees('Sign in with email');
  expect(await countRecords(db)).toBe(0);
});
