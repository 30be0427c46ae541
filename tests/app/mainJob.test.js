import {screen, waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {openDatabase} from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import * as installation from 'services/installation';
import {saveRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {deviceRows} from '../support/deviceList';
import {aGauge, aTester} from '../support/samples';
import {files} from './phone/files';
import {network} from './phone/network';
import {storage} from './phone/storage';
import {system} from './phone/system';
import {signUp, stored, withServer} from './signedUp';
import {
  fillIn,
  launch,
  monthsAway,
  PASSING,
  relaunch,
  sees,
  tap,
  today,
  type,
} from './tester';

const {getServer, onServer} = withServer();

const RECIPIENT = 'backflow@water.example';
const TYPES = [
  'tester',
  'gauge',
  'authority',
  'customer',
  'site',
  'device',
  'report',
];

const openRecords = () =>
  openDatabase(JSON.parse(stored().password).account.id, openDriver);

async function readEverything() {
  const db = await openRecords();
  const everything = {};
  for (const each of TYPES) {
    everything[each] = await readRecords(db, each, 'ORDER BY id');
  }
  return everything;
}

/** Leaves a signed-in phone with no signal, a tester and a gauge, on Home. */
async function setUpPhone() {
  await signUp();
  onServer('UPDATE accounts SET verifiedAt = 1');
  system.setOnline(false);
  const db = await openRecords();
  await saveRecord(db, 'tester', aTester({id: db.accountId}));
  await saveRecord(db, 'gauge', aGauge({lastCalibrated: monthsAway(-2)}));
  relaunch();
}

async function importDevices(rows) {
  files.toPick = strToU8(rows.map(row => row.join()).join('\r\n'));
  await tap('Import a spreadsheet');
  await tap('Choose a file');
  await tap('Import 300 devices');
  await sees('300 devices imported');
}

/** From Home to the report. */
async function completeTest(serial, firstReading) {
  await tap('New test');
  await type('Search', serial);
  await tap(new RegExp(serial));
  await screen.findByLabelText('Check valve 2 reading');
  await fillIn({...PASSING, 'Check valve 1': firstReading});
  await tap('Complete');
  await sees('Locked');
}

async function signInOnAnotherPhone() {
  screen.unmount();
  storage.reset();
  system.secrets.clear();
  jest.spyOn(installation, 'installationId').mockResolvedValue('second-phone');
  launch();
  await tap('Sign in with email');
  await sees('Synced');
}

test('300 devices and 20 tests from a day with no signal reach a second phone, and a report is emailed', async () => {
  const rows = deviceRows(300, today());
  const tests = rows
    .filter(row => row.includes('RPZ'))
    .slice(0, 20)
    .map((row, place) => [row[rows[0].indexOf('Serial')], `${6 + place / 10}`]);
  await setUpPhone();
  network.sent = [];

  await importDevices(rows);
  for (const [serial, reading] of tests) {
    await completeTest(serial, reading);
    if (serial === tests[0][0]) {
      await tap('Email');
      await type('To', RECIPIENT);
      await tap('Send');
      await sees('Queued');
    }
    await tap('Home');
  }
  expect(network.sent).toEqual([]);

  system.setOnline(true);
  await sees('Synced');
  expect(
    network.sent.map(({headers}) => headers['content-encoding']),
  ).toContain('gzip');
  const onFirstPhone = await readEverything();
  expect(onFirstPhone.device).toHaveLength(300);
  expect(
    onFirstPhone.report
      .map(({frozen, readings, status, result}) => [
        frozen.header.device.serial,
        readings.cv1.text,
        status,
        result,
      ])
      .sort(),
  ).toEqual(tests.map(each => [...each, 'complete', 'pass']));

  const listMail = () =>
    getServer().smtp.received.filter(mail =>
      mail.recipients.includes(RECIPIENT),
    );
  await waitFor(() => expect(listMail()).toHaveLength(1));
  const [{subject, attachments}] = listMail();
  expect(subject).toContain(tests[0][0]);
  expect(attachments.map(it => it.contentType)).toEqual(['application/pdf']);

  await signInOnAnotherPhone();
  expect(await readEverything()).toEqual(onFirstPhone);
}, 600_000);
