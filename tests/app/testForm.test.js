import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {readDevice, saveDevice} from 'services/records/entry/devices';
import {saveRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {aDevice, aReport} from '../support/samples';
import {storage} from './phone/storage';
import {
  card,
  enterReadings,
  fillIn,
  monthsAway,
  openForm,
  PASSING,
  reading,
  relaunch,
  sees,
  tap,
  today,
  type,
  typeReading,
} from './tester';

async function complete() {
  await tap('Complete');
  await sees('Locked');
}

async function expectBlankForm() {
  await screen.findByLabelText('Test date: Choose a date');
  await sees('Computed result');
  expect(screen.getByText('Date not confirmed')).toBeOnTheScreen();
  expect(Object.keys(PASSING).map(valve => reading(valve).props.value)).toEqual(
    ['', '', ''],
  );
  expect([
    ...screen.queryAllByRole('radio', {checked: true}),
    ...screen.queryAllByRole('checkbox', {checked: true}),
  ]).toEqual([]);
}

test.each(['4.2', '4,2'])(
  'check 2: cv1 of %s would fail, and is announced',
  async typed => {
    await openForm();
    expect(reading('Check valve 1').props.inputMode).toBe('decimal');
    typeReading('Check valve 1', typed);
    expect(
      card('Check valve 1').getByText('Would fail: below 5.0 psi'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Result: Fail')).toBeOnTheScreen();
    const announced =
      AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(announced.includes('Would fail: below 5.0 psi')).toBe(
      Platform.OS === 'ios',
    );
  },
);

test('checks 3, 11 and 4: a pass moves the due date, is locked, and starts the next test', async () => {
  const {db, world} = await openForm();
  await fillIn();
  await complete();
  expect(screen.getByText('Result: Pass')).toBeOnTheScreen();
  expect((await readDevice(db, world.device.id)).nextDue).toBe(monthsAway(12));
  expect(screen.queryByRole('button', {name: 'Edit'})).not.toBeOnTheScreen();
  await tap('New test');
  await expectBlankForm();
  expect(
    screen.getByLabelText('Gauge G-1001: Date not confirmed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Harbor Laundry')).toBeOnTheScreen();
  expect(screen.getByText(/Licence BF-20417/)).toBeOnTheScreen();
});

test('check 5: Complete is blocked without the certification date', async () => {
  const {db} = await openForm();
  await tap('Today');
  await enterReadings();
  await tap('Complete');
  expect(screen.getByText('Confirm the certification date')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readRecords(db, 'report')).toMatchObject([
      {status: 'draft', readings: {cv2: {closedTight: true}}},
    ]),
  );
});

test('check 6: a gauge out of calibration is warned of, asked about and printed', async () => {
  await openForm({gauge: {lastCalibrated: monthsAway(-13)}});
  await fillIn();
  expect(screen.getByText('Gauge out of calibration')).toBeOnTheScreen();
  await tap('Complete');
  await tap('Complete report');
  await sees('Locked');
  expect(screen.getByText('Gauge out of calibration')).toBeOnTheScreen();
});

test('check 10: a short reason is rejected, and nothing carries to the next device', async () => {
  const {db, world} = await openForm();
  await saveDevice(db, aDevice({siteId: world.site.id, serial: 'B2'}));
  await fillIn({...PASSING, 'Check valve 1': '4.2'});
  await tap('Override to pass', {role: 'checkbox'});
  await type('Reason for override', 'ok');
  await tap('Complete');
  expect(screen.getByText(/Reason too short/)).toBeOnTheScreen();
  expect(screen.getByText('Result: Fail')).toBeOnTheScreen();
  await type('Reason for override', 'Allowed by the authority');
  await complete();
  await tap(/^Next device/);
  await expectBlankForm();
  expect(screen.getByText('RPZ · B2')).toBeOnTheScreen();
});

test('typed readings survive Back and a killed app; an untouched form leaves nothing', async () => {
  const {db} = await openForm();
  await tap('Back');
  await tap(/A4471/);
  await sees('Computed result');
  expect(await readRecords(db, 'report')).toEqual([]);
  typeReading('Check valve 1', '6,5');
  await tap('Back');
  await sees('Draft');
  await tap(/A4471/);
  await tap('Continue draft');
  await sees('Computed result');
  typeReading('Relief valve', '2.5.1');
  await waitFor(async () =>
    expect(await readRecords(db, 'report')).toMatchObject([
      {readings: {relief: {text: '2.5.1'}}},
    ]),
  );
  relaunch();
  await tap('Draft tests: 1');
  await tap(/A4471/);
  await sees(/Check entry/);
  expect([
    reading('Check valve 1').props.value,
    reading('Relief valve').props.value,
  ]).toEqual(['6,5', '2.5.1']);
  await tap('Discard draft');
  await tap('Discard');
  await sees('No drafts');
});

test('typing on, after another phone completed the same draft, keeps both', async () => {
  const {db, world} = await openForm();
  typeReading('Check valve 1', '7.7');
  await waitFor(async () =>
    expect(await readRecords(db, 'report')).toHaveLength(1),
  );
  const [{id}] = await readRecords(db, 'report');
  await saveRecord(db, 'report', aReport(world, {id}));
  typeReading('Relief valve', '2.2');
  await waitFor(async () =>
    expect(await readRecords(db, 'report', 'ORDER BY status')).toMatchObject([
      {id, status: 'complete'},
      {status: 'draft', readings: {cv1: {value: 7.7}, relief: {value: 2.2}}},
    ]),
  );
});

test('a double tap on Complete makes one report', async () => {
  const {db} = await openForm();
  await fillIn();
  const button = screen.getByRole('button', {name: 'Complete'});
  fireEvent.press(button);
  fireEvent.press(button);
  await sees('Locked');
  expect(await readRecords(db, 'report')).toHaveLength(1);
  expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
});

test('a full disk is shown, leaving is questioned, and nothing typed is lost', async () => {
  const {db} = await openForm();
  storage.full = true;
  await fillIn();
  await sees('The draft is not saved');
  await tap('Back');
  await tap('Keep editing');
  await tap('Complete');
  await sees('Not saved');
  await tap('OK');
  storage.full = false;
  await tap('Retry');
  await waitFor(() =>
    expect(screen.queryByText('The draft is not saved')).not.toBeOnTheScreen(),
  );
  await complete();
  expect(await readRecords(db, 'report')).toMatchObject([{result: 'pass'}]);
});

test('the unit is asked for before the first test', async () => {
  await openForm({tester: {unit: null}});
  expect(screen.queryByRole('radio', {checked: true})).not.toBeOnTheScreen();
  await tap('kPa', {role: 'radio'});
  await sees('Min 34.5 kPa');
  typeReading('Check valve 1', '10');
  expect(screen.getByText('Would fail: below 34.5 kPa')).toBeOnTheScreen();
});

test('the system’s calendar sets a date, and a newer certification can update the gauge', async () => {
  const {db} = await openForm();
  await tap(/^Gauge G-1001/);
  await tap(/^Gauge certification date/);
  if (Platform.OS === 'ios') {
    const calendar = screen.UNSAFE_getByProps({display: 'inline'});
    fireEvent(calendar.findByType('RNDateTimePicker'), 'change', {
      nativeEvent: {timestamp: Date.now()},
    });
  }
  await tap('Save as a new calibration');
  await sees('Gauge updated');
  expect(await readRecords(db, 'gauge')).toMatchObject([
    {lastCalibrated: today()},
  ]);
});
