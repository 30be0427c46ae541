import {screen, waitFor} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {openDatabase} from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import {serverAddress} from 'services/installation';
import {readSecret} from 'services/keychain';
import {saveRecord} from 'services/storage/edits';
import {aGauge} from '../support/samples';
import {notifications} from './phone/notifications';
import {storage} from './phone/storage';
import {system} from './phone/system';
import {addCustomer, signOut, signUp, stored, withServer} from './signedUp';
import {launch, relaunch, sees, tap, today, type} from './tester';

const {getServer, onServer} = withServer();

test('sign-up keeps the token in the keychain, and offline the app goes straight to Home', async () => {
  await signUp();
  expect(await sees('Add your first customer to begin')).toBeOnTheScreen();
  expect([...system.secrets.keys()]).toEqual(['com.backflowrecorder.session']);
  expect(stored().accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  system.setOnline(false);
  relaunch();
  await sees('Not connected');
  await addCustomer('Café 株式会社', 'é'.repeat(2000));
  await sees('1 pending');
  system.setOnline(true);
  await sees('Synced');
  expect(onServer('SELECT source, body FROM records')).toEqual([
    {source: 'jest-phone', body: expect.stringContaining('Café 株式会社')},
  ]);
});

test('secrets that came to a new phone without their keys count as absent, and other faults do not', async () => {
  const spoil = (name, fault) =>
    system.secrets.set(`com.backflowrecorder.${name}`, {fault});
  for (const name of ['session', 'verifier', 'earlierAccount', 'lapsed']) {
    spoil(name, 'Decryption failed: Authentication tag verification failed.');
  }
  await signUp();
  spoil('session', 'Could not access Keystore');
  await expect(readSecret('session')).rejects.toThrow('Keystore');
});

test('with no signal, Sign-in says so', async () => {
  system.setOnline(false);
  launch();
  await tap('Sign in with email');
  expect(await sees(/cannot be reached/)).toBeOnTheScreen();
});

test('while the server hangs, Sign-in shows progress at once', async () => {
  launch();
  await sees('Sign in with email');
  process.kill(getServer().pid, 'SIGSTOP');
  await tap('Sign in with email');
  expect(screen.getByText('Connecting to the server')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create account'})).toBeDisabled();
});

test('a sign-in finishes even if the app was ended while the page was open', async () => {
  jest
    .spyOn(system.browser, 'openAuth')
    .mockImplementationOnce(url => system.browser.open({url}));
  system.killedWhileAway = true;
  launch();
  await tap('Create account');
  await waitFor(async () =>
    expect(await Linking.getInitialURL()).toMatch(/signed-in/),
  );
  relaunch();
  expect(await sees('Synced')).toBeOnTheScreen();
  system.browser.openAuth.mockRestore();
});

test('an expired token is refreshed; a refused one returns to Sign-in and keeps unsynced work', async () => {
  await signUp();
  const first = stored().password;
  onServer(`UPDATE sessions SET issuedAt = ${Date.now() - 8 * 864e5}`);
  relaunch();
  await sees('Synced');
  expect(stored().password).not.toBe(first);

  system.setOnline(false);
  await addCustomer('Unsynced');
  onServer('DELETE FROM sessions');
  system.setOnline(true);
  await sees(/Your session has ended/);
  expect(stored()).toBeUndefined();
  await tap('Sign in with email');
  await sees('Synced');
  expect(onServer('SELECT body FROM records')).toEqual([
    {body: expect.stringContaining('Unsynced')},
  ]);
});

test('reminders outlive a session, and are owed again once another account takes the phone', async () => {
  notifications.allow();
  await signUp();
  const {account} = JSON.parse(stored().password);
  const first = await openDatabase(account.id, openDriver);
  const noted = () => first.select('SELECT day FROM notices');
  await saveRecord(first, 'gauge', aGauge({lastCalibrated: today()}));
  relaunch();
  await waitFor(async () => expect(await noted()).toHaveLength(1));

  onServer('DELETE FROM sessions');
  system.setOnline(true);
  await sees(/Your session has ended/);
  expect(notifications.pending.size).toBe(1);

  system.email = 'second@example.com';
  await tap('Create account');
  await waitFor(async () => expect(await noted()).toEqual([]));
  expect(notifications.pending.size).toBe(0);
});

test('signing out says what is unsynced and keeps it, and another account neither sees nor sends it', async () => {
  await signUp();
  system.setOnline(false);
  await addCustomer('First account’s');
  await sees('1 pending');
  await tap('Settings');
  await tap('Sign out');
  await sees(/1 change not yet synced/);
  await tap('Sign out');
  await sees('Sign in with email');

  Object.assign(system, {online: true, email: 'second@example.com'});
  await tap('Create account');
  await sees('Synced');
  await sees('Add your first customer to begin');
  expect(onServer('SELECT body FROM records')).toEqual([]);
  await signOut();
  await waitFor(() =>
    expect(onServer('SELECT * FROM sessions')).toHaveLength(1),
  );

  system.email = 'tester@example.com';
  await tap('Sign in with email');
  await tap('Customers');
  await sees('First account’s');
});

test('a failed write is shown on the form, which keeps what was typed', async () => {
  await signUp();
  await tap('Customers');
  await tap('Add customer');
  await type('Customer name', 'Harbor Laundry');
  storage.full = true;
  await tap('Save');
  await sees(/^Storage is full/);
  storage.full = false;
  await tap('Save');
  expect(await sees('Harbor Laundry')).toBeOnTheScreen();
});

test(`a release build for ${Platform.OS} talks HTTPS only`, () => {
  global.__DEV__ = false;
  try {
    expect(serverAddress).toThrow(/https/);
    system.config.API_URL = 'https://backflow.example.com/';
    expect(serverAddress()).toBe('https://backflow.example.com');
  } finally {
    global.__DEV__ = true;
  }
});
