import {screen} from '@testing-library/react-native';
import {saveRecord} from 'services/storage/edits';
import {aReport} from '../support/samples';
import {launch, monthsAway, sees, signedInPhone, tap, type} from './tester';

// Every screen on the phone's code path. What each does is tested in a browser.

async function openApp() {
  const {db, world} = await signedInPhone({
    customer: {phone: '555 0100', address: '1 Mill Ln, Eastport 02138'},
    site: {accessNotes: 'Key at the gate'},
  });
  const failed = {testDate: monthsAway(-13), typed: {cv1: '4.2'}};
  await saveRecord(db, 'report', aReport(world, failed));
  launch();
}

/** Each step is a button to tap, and a text that has to show after it. */
async function follow(...steps) {
  for (const [button, text] of steps) {
    await tap(button);
    await sees(text);
  }
}

const TO_REPORT = [
  ['Customers', 'Harbor Laundry'],
  [/Harbor Laundry/, 'Sites'],
  [/14 Dock St/, 'Site details'],
  [/^RPZ · A4471/, 'Test history'],
  [/\d{8}-/, 'Completed and locked'],
];

test('each list on Home opens, and Back returns to Home', async () => {
  await openApp();
  const back = ['Back', 'Year ahead'];
  await follow(
    ['Overdue: 1', 'By suburb'],
    [/Harbor Laundry/, 'Key at the gate'],
    ['Back', 'By suburb'],
    back,
    ['Failed, needs retest: 1', '1 device at 1 site'],
    back,
    ['Draft tests: 0', 'No drafts'],
    back,
    ['Gauges due: 0', 'No gauge is due'],
    back,
    ['Reports', /A4471/],
    back,
    [/^To file/, 'Eastport Water'],
    [/Eastport Water/, 'Email all'],
    ['Back', 'To file'],
    back,
    ['Search', 'Find anything'],
    back,
    ['Year ahead', 'Tests due, by month'],
    back,
    [/pending/, 'Changes waiting'],
    back,
    ['Gauges', 'Mid-West 845 · G-1001'],
    [/G-1001/, 'Delete gauge'],
  );
  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('G-1001');
});

test('the screens and forms of a customer, its site and its device open', async () => {
  await openApp();
  await follow(
    ['Customers', 'Harbor Laundry'],
    [/Harbor Laundry/, '555 0100'],
    ['Edit', 'Delete customer'],
    ['Back', 'Sites'],
    [/14 Dock St/, 'Eastport Water'],
    ['Edit', 'Use billing address'],
    ['Add new', 'Email for reports'],
    ['Cancel', 'Delete site'],
    ['Back', 'Site details'],
    ['More actions', 'Move to another customer'],
    ['Move to another customer', 'Add the new owner'],
    ['Back', 'Site details'],
    [/^RPZ · A4471/, 'Test history'],
    ['Edit', /Earlier reports keep the type/],
    ['Back', 'Test history'],
    ['More actions', 'Replace'],
    ['Replace', /Saving archives A4471/],
    ['Hazard rating', 'Medium'],
    ['Close', 'Save'],
    [/^Size/, /25 mm/],
  );
  await tap(/25 mm/, {role: 'radio'});
  await type('Serial number', 'B2');
  await follow(['Save', 'No tests yet']);
  expect(screen.getByText(/25 mm/)).toBeOnTheScreen();
});

test('a report opens its email sheet, its retest and its correction', async () => {
  await openApp();
  await follow(
    ...TO_REPORT,
    ['Email', /backflow@water.example/],
    ['Send', 'Queued'],
    ['Repair and retest', 'Before repair: 4.2 psi'],
    ['Save draft', /^Earlier test/],
    ['Discard draft', 'Discard this draft?'],
    ['Discard', 'Test history'],
    [/\d{8}-/, 'Completed and locked'],
    ['Correct this report', /^Replaces report/],
  );
  expect(screen.getByText('Would fail: below 5.0 psi')).toBeOnTheScreen();
  expect(screen.queryByText(/^Use today’s/)).not.toBeOnTheScreen();
});

test('a correction offers today’s details once they differ', async () => {
  await openApp();
  await follow(
    ['Settings', 'Sample Tester'],
    ['Edit your details', 'Licence expiry'],
  );
  await type('Licence number', 'BF-9');
  await follow(
    ['Save', 'BF-9'],
    ['Back', 'Year ahead'],
    ...TO_REPORT,
    ['Correct this report', /Licence BF-20417/],
    ['Use today’s licence number', /Licence BF-9/],
  );
  expect(screen.queryByText(/^Use today’s/)).not.toBeOnTheScreen();
});

test('each screen and sheet under Settings opens', async () => {
  await openApp();
  await follow(
    ['Settings', 'Sample Tester'],
    ['Edit your details', 'Licence expiry'],
    ['Cancel', 'Sample Tester'],
    ['Edit reminders', 'Reminder lead days'],
    ['Cancel', 'Sample Tester'],
    ['Pass limits', '5.0 psi'],
    ['Edit RPZ limits', 'Relief valve (psi)'],
    ['Cancel', '5.0 psi'],
    ['Back', 'Sample Tester'],
    ['Water authorities', 'backflow@water.example'],
    [/^Eastport Water/, 'Edit authority'],
  );
  expect(screen.getByLabelText('Authority name')).toHaveDisplayValue(
    'Eastport Water',
  );
});
