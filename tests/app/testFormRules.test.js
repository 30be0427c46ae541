import {screen, waitFor} from '@testing-library/react-native';
import {formatDay, passRuleId, plusDays, recordCalibration} from 'domain/index';
import {newId} from 'services/ids';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {aDraft, aReport} from '../support/samples';
import {
  appDatabase,
  card,
  enterReadings,
  fillIn,
  launch,
  mark,
  monthsAway,
  openForm,
  PASSING,
  reading,
  sees,
  signedInPhone,
  startTest,
  tap,
  today,
  type,
  typeReading,
} from './tester';

async function openDraft(fields) {
  const phone = await signedInPhone();
  await saveRecord(phone.db, 'report', aDraft(phone.world, fields));
  launch();
  return phone;
}

async function continueDraft() {
  await tap('Draft tests: 1');
  await tap(/A4471/);
  await sees('Computed result');
}

async function readLatest(db) {
  await sees('Locked');
  return (await readRecords(db, 'report', 'ORDER BY completedAt DESC'))[0];
}

const tick = name => tap(name, {role: 'checkbox'});

describe('a mistake', () => {
  test('of 14 for 1.4 is asked about, and one tap corrects it', async () => {
    const {db} = await openForm({}, world => [
      aReport(world, {testDate: monthsAway(-12), typed: {cv2: '1.25'}}),
    ]);
    await fillIn({...PASSING, 'Check valve 2': '14'});
    expect(
      card('Check valve 2').getByText('Did you mean 1.4?'),
    ).toBeOnTheScreen();
    await tap('Use 1.4');
    await tap('Complete');
    expect((await readLatest(db)).readings.cv2).toMatchObject({value: 1.4});
  });

  test('that is still open is asked about at Complete', async () => {
    const {db} = await openForm({tester: {unit: 'kPa'}, device: {type: 'DC'}});
    await fillIn({'Check valve 1': '68', 'Check valve 2': '40'});
    await tap('Keep 40');
    await tap('Complete');
    await sees('Check valve 1 is entered as 68 kPa.');
    await tap('Use 6.8');
    await tap('Complete report');
    expect(await readLatest(db)).toMatchObject({
      result: 'fail',
      readings: {cv1: {value: 6.8}, cv2: {value: 40}},
    });
  });

  test.each([
    ['psi', false],
    ['kPa', true],
  ])(
    'is ruled out by a like last reading only in the same unit (%s)',
    async (unit, doubted) => {
      await openForm({}, world => [
        aReport(world, {
          unit,
          testDate: monthsAway(-12),
          typed: {cv1: '40', relief: '15', cv2: '7'},
        }),
      ]);
      typeReading('Check valve 2', '6.4');
      expect(Boolean(screen.queryByText('Did you mean 0.64?'))).toBe(doubted);
    },
  );

  test('in the test date is pointed out, and asked about at Complete', async () => {
    const testDate = plusDays(today(), -365);
    await openDraft({testDate});
    await continueDraft();
    await sees('This is 365 days ago. Is it right?');
    await tap('Complete');
    await sees(`The test date, ${formatDay(testDate)}, is 365 days ago`);
  });

  test('of blank repairs on a retest is asked about', async () => {
    const {db} = await openForm({}, world => [
      aReport(world, {testDate: plusDays(today(), -1), typed: {cv1: '4.2'}}),
    ]);
    await sees('Before repair: 4.2 psi');
    await fillIn();
    await tap('Complete');
    await sees('This is a retest, and no repairs are recorded');
    await tap('Go back');
    await tap('New disc');
    await tap('Complete');
    expect((await readLatest(db)).repairs).toBe('New disc.');
  });
});

test('a second tap on a mark, and "Did not open" taken back, erase nothing', async () => {
  const {db} = await openForm();
  await fillIn({...PASSING, 'Check valve 1': '4.8'});
  await tick('Override to pass');
  await type('Reason for override', 'Allowed by the authority');
  await mark('Check valve 1');
  await mark('Relief valve');
  await mark('Relief valve', 'Did not open');
  expect(reading('Relief valve').props.value).toBe('');
  await sees('Result: Fail');
  await mark('Relief valve');
  await tap('Complete');
  expect(await readLatest(db)).toMatchObject({
    result: 'pass',
    overrideReason: 'Allowed by the authority',
    readings: {relief: {value: 2.5, closedTight: true}},
  });
});

test('Complete says when an edit has turned an override to fail into a pass', async () => {
  await openDraft({
    override: true,
    overrideTo: 'fail',
    overrideReason: 'The body is cracked',
  });
  await continueDraft();
  await typeReading('Relief valve', '2.6');
  await tap('Complete');
  await sees(/Your override no longer applies, so the result is Pass/);
});

test('a recalibrated gauge offers an older draft the date that held on its day', async () => {
  const {db, world} = await openDraft({
    testDate: plusDays(today(), -9),
    gaugeCertDate: null,
  });
  await saveRecord(db, 'gauge', {
    ...world.gauge,
    ...recordCalibration(world.gauge, today()),
  });
  await continueDraft();
  await tap(/^Confirm the gauge/);
  await tap('Complete');
  expect((await readLatest(db)).gaugeCertDate).toBe(world.gauge.lastCalibrated);
});

test.each([
  ['DC', {'Check valve 1': '2.2', 'Check valve 2': '2.4'}],
  ['PVB', {'Air inlet': '1.8', 'Check valve': '1.6'}],
  ['SVB', {'Air inlet': '1.0', 'Check valve': '1.0'}],
  [
    'RPDA',
    {
      ...PASSING,
      'Bypass check valve 1': '7',
      'Bypass relief valve': '3',
      'Bypass check valve 2': '2',
    },
  ],
])('a %s has its own readings', async (deviceType, readings) => {
  const {db} = await openForm({device: {type: deviceType}});
  expect(screen.getAllByLabelText(/(held|opened) at/)).toHaveLength(
    Object.keys(readings).length,
  );
  expect(Boolean(screen.queryByText('Bypass meter reading'))).toBe(
    deviceType === 'RPDA',
  );
  await fillIn(readings);
  await tap('Complete');
  expect((await readLatest(db)).result).toBe('pass');
});

test('the folded details reach the report, and a mistyped time is pointed out', async () => {
  const {db} = await openForm();
  await fillIn();
  await tap('More details');
  await tap('Replacement', {role: 'radio'});
  await tap('No', {role: 'radio'});
  await tap('Clear properly installed');
  await type('Comments', 'Pit holds water');
  await type('Time of test', '2930');
  await tap('More details');
  await tap('Complete');
  await sees(/Enter a time/);
  await type('Time of test', '930');
  await tap('Complete');
  expect(await readLatest(db)).toMatchObject({
    installation: 'replacement',
    properlyInstalled: null,
    comments: 'Pit holds water',
    testTime: '09:30',
  });
});

test('pass limits ask about an odd value, take the RPZ options, and ask before they are restored', async () => {
  const {db} = await signedInPhone();
  launch();
  await tap('Settings');
  await tap('Pass limits');
  await tap('Edit RPZ limits');
  await type('Check valve 1 (psi)', '55');
  await tick('No check valve 2 reading');
  await tick('Require a buffer');
  await tap('Save');
  await tap('Use 5.5');
  await tap('Save');
  await tap('Restore the defaults');
  await tap('Cancel');
  await tap('Back');
  await tap('Back');
  await tap('New test');
  await tap(/A4471/);
  await sees('Min 5.5 psi, 3.0 psi above relief');
  await sees('No reading needed');
  await tap(/^Set today/);
  await enterReadings({'Check valve 1': '6', 'Relief valve': '3'});
  await tap('Next', {within: card('Relief valve')});
  await mark('Check valve 2');
  await tap('Complete');
  expect(await readLatest(db)).toMatchObject({
    result: 'pass',
    frozen: {options: {cv2MarkOnly: true, buffer: 3}},
  });

  await tap('Home');
  await tap('Settings');
  await tap('Pass limits');
  await tap('Restore the defaults');
  await tap('Restore');
  await waitFor(() =>
    expect(screen.queryByText('Marked only')).not.toBeOnTheScreen(),
  );
  expect(await readRecords(db, 'passRule')).toEqual([]);
});

test('a correction changes the unit, the gauge’s serial, the limits and the header', async () => {
  const {db} = await openForm();
  await fillIn();
  await tap('Complete');
  await tap('Correct this report');
  await tap('Correct other details');
  await tap('kPa', {role: 'radio'});
  await enterReadings({
    'Check valve 1': '34',
    'Relief valve': '15',
    'Check valve 2': '9',
  });
  await sees('Would fail: below 34.5 kPa');
  await tap('Gauge');
  await type(/^Serial number/, 'G-1010');
  await tap('Save');
  await tap('Customer');
  await type(/^Customer name/, 'Harbour Laundry');
  await tap('Save');
  await tap('Pass limits');
  await tap('Edit RPZ limits');
  await type('Check valve 1 (psi)', '4.5');
  await tap('Save');
  await sees('Restore the defaults');
  await tap('Back');
  await sees('Min 31.0 kPa');
  await tap('Complete');
  await waitFor(async () =>
    expect(await readLatest(db)).toMatchObject({
      status: 'complete',
      unit: 'kPa',
      result: 'pass',
      frozen: {
        gauge: {serial: 'G-1010'},
        limits: {cv1: 31},
        header: {customer: {name: 'Harbour Laundry'}},
      },
    }),
  );
});

test.each(['before', 'after'])(
  'a correction leads to the limits that its authority was given %s the test',
  async when => {
    const {db, world} = await signedInPhone();
    const rule = {
      authorityId: world.authority.id,
      deviceType: 'RPZ',
      field: 'cv1',
      minValue: 5.5,
      unit: 'psi',
    };
    const saveIf = async time =>
      time === when &&
      saveRecord(db, 'passRule', {id: passRuleId(rule), ...rule});
    await saveIf('before');
    await startTest();
    await fillIn();
    await tap('Complete');
    await sees('Locked');
    await saveIf('after');
    await tap('Correct this report');
    await tap('Correct other details');
    await tap('Pass limits');
    expect(
      await screen.findByLabelText('Limits for: Eastport Water (has its own)'),
    ).toBeOnTheScreen();
  },
);

test('an open form shows the readings of a test that arrives meanwhile', async () => {
  const {world} = await openForm();
  const db = await appDatabase();
  const typed = {cv1: '7.3'};
  await saveRecord(
    db,
    'report',
    aReport(world, {testDate: monthsAway(-1), typed}),
  );
  await sees('Last test: 7.3 psi');
});

test('an open correction keeps to the test before its own when the records are read again', async () => {
  const {world} = await openForm({}, it => [
    aReport(it, {testDate: monthsAway(-12), typed: {cv1: '7.3'}}),
  ]);
  await fillIn();
  await tap('Complete');
  await tap('Correct this report');
  await sees('Correct other details');
  await updateRecord(await appDatabase(), 'device', world.device.id, {
    notes: 'Mind the dog',
  });
  await sees('Mind the dog');
  await sees('Last test: 7.3 psi');
});

test('an open form says that its device has moved, and Complete that it is archived', async () => {
  const {world} = await openForm();
  const db = await appDatabase();
  const site = {...world.site, id: newId(), address: '9 Mill Rd'};
  await saveRecord(db, 'site', site);
  await updateRecord(db, 'device', world.device.id, {siteId: site.id});
  await sees(/^This device is now listed under Harbor Laundry, at 9 Mill Rd/);
  await updateRecord(db, 'device', world.device.id, {archived: true});
  await sees(/^This device has been archived/);
  await fillIn();
  await tap('Complete');
  await sees('Complete this report?');
  expect(
    screen.getAllByText(/^This device has been archived/, {hidden: true}),
  ).toHaveLength(2);
});

test('an air gap is inspected with no unit or gauge', async () => {
  const {db} = await signedInPhone({
    tester: {unit: null},
    device: {type: 'AG', serial: ''},
  });
  await startTest(/Air gap/);
  await tap('Today');
  await type('Measured gap', '50');
  await tap('Complete');
  await sees('Choose Pass or Fail');
  expect(screen.queryByText(/^Gauge G-1001/)).not.toBeOnTheScreen();
  await tap('Pass', {role: 'radio'});
  await tap('mm', {role: 'radio'});
  await tap('Complete');
  expect(await readLatest(db)).toMatchObject({
    result: 'pass',
    gap: '50',
    gapUnit: 'mm',
    gaugeId: null,
  });
});
