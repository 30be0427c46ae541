import {screen, waitFor} from '@testing-library/react-native';
import {formatDay, makeRetest} from 'domain/index';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readHistory} from 'services/storage/history';
import {aDraft, aReport, completed} from '../support/samples';
import {launch, monthsAway, openForm, sees, signedInPhone, tap} from './tester';

const FAILING = {cv1: '4.2'};

async function openReport(name) {
  launch();
  await tap(/^Reports/);
  await tap(name);
}

test('a correction asks about each difference from today’s records, and about changing nothing', async () => {
  const {db, world} = await signedInPhone();
  await saveRecord(db, 'report', aReport(world, {testDate: monthsAway(-2)}));
  await updateRecord(db, 'device', world.device.id, {serial: 'A4417'});
  await openReport(/Harbor Laundry/);
  await tap('Correct this report');
  await sees('Report: A4471\nToday: A4417');
  await tap('Complete');
  await tap('Keep the report’s details');
  await sees('This correction changes nothing on the report');
  await tap('Go back');
  await tap('Complete');
  await tap('Use today’s details');
  await waitFor(async () => {
    const {latest} = await readHistory(db, world.device.id);
    expect(latest.frozen.header.device.serial).toBe('A4417');
  });
});

describe('once a retest has passed', () => {
  const testDate = monthsAway(-1);

  beforeEach(async () => {
    const {db, world} = await signedInPhone();
    const failed = aReport(world, {testDate, typed: FAILING});
    const aRetest = typed =>
      makeRetest(failed, aDraft(world, {testDate, typed}));
    for (const report of [
      failed,
      aRetest(FAILING),
      completed(aRetest(), world),
    ]) {
      await saveRecord(db, 'report', report);
    }
  });

  test('completing an older draft says so', async () => {
    launch();
    await tap(/^Draft tests/);
    await tap(/A4471/);
    await tap('Complete');
    await sees(/a Pass dated .* will set the device’s result in its place/);
  });

  test('withdrawing it says that the failure stands, and its chart reads aloud', async () => {
    await openReport(/Pass/);
    await tap('Withdraw this report');
    await sees(/The failed test of .* then counts again/);
    await tap('Cancel');
    await tap('Open device');
    const date = formatDay(testDate);
    expect(
      await screen.findByLabelText(
        `Check valve 1. ${date}: 4.2 psi, minimum 5.0 psi, Fail. ${date}: 6.0 psi, minimum 5.0 psi, Pass`,
      ),
    ).toBeOnTheScreen();
    await sees('Readings over the years');
  });
});

test.each([-11, -1])(
  'Complete names a certification date that is not the gauge’s (%i months), and a Pass that is not properly installed',
  async months => {
    const {db, world} = await signedInPhone();
    const gaugeCertDate = monthsAway(months);
    await saveRecord(
      db,
      'report',
      aDraft(world, {
        testDate: monthsAway(0),
        gaugeCertDate,
        properlyInstalled: false,
      }),
    );
    launch();
    await tap(/^Draft tests/);
    await tap(/A4471/);
    await tap('Complete');
    await sees(
      `The gauge was certified on ${formatDay(world.gauge.lastCalibrated)}, but this report says ${formatDay(gaugeCertDate)}`,
    );
    await sees('This Pass says that the device is not properly installed');
  },
);

test('a year after a failure the form is a plain test', async () => {
  await openForm({}, world => [
    aReport(world, {testDate: monthsAway(-12), typed: FAILING}),
  ]);
  await sees('Last test: 4.2 psi');
  expect(screen.queryByText(/^Retest of report/)).toBeNull();
});
