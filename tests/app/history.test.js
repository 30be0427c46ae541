import {screen, waitFor} from '@testing-library/react-native';
import {makeRetest, completeReport, newCorrection} from 'domain/index';
import {newId} from 'services/ids';
import {readDevice} from 'services/records/entry/devices';
import {edit} from 'services/storage/edits';
import {readHistory} from 'services/storage/history';
import {aDevice, aDraft, aReport, completed} from '../support/samples';
import {
  launch,
  monthsAway,
  sees,
  signedInPhone,
  tap,
  today,
  type,
} from './tester';

const FAILING = {cv1: '4.2'};

const store = (db, recordType, ...records) =>
  edit(db, () => records.map(record => ({type: recordType, record})));

const aCorrection = (world, report, typed) => ({
  ...newCorrection({id: newId(), report}),
  readings: aDraft(world, {typed}).readings,
});

const aCompletedCorrection = (world, report, typed, later = 0) =>
  completeReport(
    aCorrection(world, report, typed),
    world,
    new Date(Date.now() + later),
  );

async function openSite() {
  launch();
  await tap(/^Customers/);
  await tap(/Harbor Laundry/);
  await tap(/14 Dock St/);
}

async function openDevice() {
  await openSite();
  await tap(/^RPZ · A4471/);
}

test('a site shows how many are done, and Next device opens the one after', async () => {
  const {db, world} = await signedInPhone({device: {locationDesc: 'Room 2'}});
  const at = (locationDesc, serial) =>
    aDevice({siteId: world.site.id, locationDesc, serial});
  await store(db, 'device', at('Room 1', 'B1'), at('Room 10', 'B10'));
  await store(db, 'report', aReport(world, {testDate: today()}));
  await openSite();
  await sees('1 of 3 done');
  await sees('Done');
  await tap(/^RPZ · A4471/);
  await tap(/^Test · /);
  await sees('Next: Room 10 · RPZ · B10');
  await tap('Next device');
  await sees('Complete');
  await sees('RPZ · B10');
});

test('Test on the row of a failed device starts its retest', async () => {
  const {db, world} = await signedInPhone();
  const failed = aReport(world, {testDate: today(), typed: FAILING});
  await store(db, 'report', failed);
  await openSite();
  await tap(/^Test RPZ/);
  await sees(new RegExp(`Retest of report ${failed.frozen.number}`));
});

test('a report is withdrawn only with a reason, and then says so', async () => {
  const {db, world} = await signedInPhone();
  await store(db, 'report', aReport(world, {testDate: monthsAway(-1)}));
  await openDevice();
  await tap(/^Test · /);
  await tap('Withdraw this report');
  await tap('Withdraw');
  await sees('Fill this in');
  await type('Reason', 'The RPZ next door');
  await tap('Withdraw');
  await sees(/^Withdrawn on .*: The RPZ next door$/);
  expect(screen.queryByText('Correct this report')).toBeNull();
  expect((await readDevice(db, world.device.id)).lastResult).toBeNull();
});

test('a retest whose failed test was corrected is updated from its report', async () => {
  const {db, world} = await signedInPhone();
  const testDate = world.gauge.lastCalibrated;
  const failed = aReport(world, {testDate, typed: FAILING});
  const retest = makeRetest(failed, aDraft(world, {testDate, repairs: 'Disc'}));
  await store(
    db,
    'report',
    failed,
    completed(retest, world),
    aCompletedCorrection(world, failed, {cv1: '3.2'}),
  );
  await openDevice();
  await tap(/Earlier test changed/);
  await tap('Update this retest');
  await sees(/The failed test has been corrected/);
  await tap('Complete');
  await sees('Held at 3.2 psid');
  expect(screen.queryByText('Update this retest')).toBeNull();
});

test('two drafts of a device are told apart, and New test offers only the test', async () => {
  const {db, world} = await signedInPhone();
  const report = aReport(world, {testDate: monthsAway(-1)});
  const unfinished = aDraft(world, {
    testDate: null,
    gaugeCertDate: null,
    readings: {},
  });
  await store(db, 'report', report, unfinished);
  await store(db, 'report', aCorrection(world, report, FAILING));
  launch();
  await tap(/^Draft tests/);
  const findRow = name => screen.findByRole('button', {name});
  expect(await findRow(/Correction · /)).toHaveTextContent(/Would fail/);
  expect(await findRow(/Test · No date yet/)).toHaveTextContent(/Incomplete/);
  await tap('Back');
  await tap('New test');
  await tap(/A4471/);
  await sees(/^Test · No date yet\sContinue it/);
  await tap('Continue draft');
  await sees('Complete');
  expect(screen.queryByText(/^Replaces report/)).toBeNull();
});

test('completing a correction that another has overtaken asks first', async () => {
  const {db, world} = await signedInPhone();
  const report = aReport(world, {testDate: world.gauge.lastCalibrated});
  const waiting = aCorrection(world, report, {cv1: '6.4'});
  const other = aCompletedCorrection(world, report, FAILING);
  await store(db, 'report', report, waiting, other);
  launch();
  await tap(/^Draft tests/);
  await tap(/Correction · /);
  await sees(new RegExp(`Report ${other.frozen.number} has corrected`));
  await tap('Complete');
  await tap('Complete report');
  await sees('Locked');
  const {standing} = await readHistory(db, world.device.id);
  expect(standing.map(it => it.draftId)).toEqual([waiting.id]);
});

test('Home says once which of two phones’ corrections stands', async () => {
  const {db, world} = await signedInPhone();
  const report = aReport(world, {testDate: monthsAway(-1)});
  const lost = aCompletedCorrection(world, report, FAILING);
  const stands = aCompletedCorrection(world, report, {cv1: '6.4'}, 1000);
  await store(db, 'report', report, stands, lost);
  launch();
  await sees(new RegExp(`${stands.frozen.number} was completed last`));
  await tap('Check the report');
  await sees('Also replaces report');
  await tap('Home');
  await waitFor(() => expect(screen.queryByText(/on two phones/)).toBeNull());
});

test('a device with no report shows the test from its imported list', async () => {
  await signedInPhone({
    device: {importedTest: {testDate: '2026-03-04', result: 'pass'}},
  });
  await openDevice();
  await sees('Test · 4 Mar 2026');
  await sees('From your imported list');
});
