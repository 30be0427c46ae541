import {screen} from '@testing-library/react-native';
import {saveRecord} from 'services/records/edits';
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

test('the lists that Home opens', async () => {
  await openApp();
  const back = ['Back', 'Year ahead'];
  await follow(
    ['Overdue: 1', 'Key at the gate'],
    back,
    ['Failed, needs retest: 1', 'RPZ · A4471'],
    back,
    ['Draft tests: 0', 'No drafts'],
    back,
    ['Gauges due: 0', 'No gauge is due'],
    back,
    ['Year ahead', 'No due date'],
    back,
    [/pending/, 'Changes waiting'],
    back,
    ['Gauges', 'Mid-West 845 · G-1001'],
    [/G-1001/, 'Delete gauge'],
  );
  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('G-1001');
});

test('a customer, its site and its device, each with its form', async () => {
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
    ['Back', 'Devices'],
    ['Move to another customer', 'Harbor Laundry'],
    ['Back', 'Devices'],
    [/RPZ · A4471/, 'Test history'],
    ['Edit', /The type is fixed/],
    ['Back', 'Test history'],
    ['Replace', /Saving archives A4471/],
    ['Hazard rating', 'Medium'],
    ['Close', 'Save'],
    [/^Size/, '25 mm (1")'],
  );
  await tap('25 mm (1")', {role: 'radio'});
  await type('Serial number', 'B2');
  await follow(['Save', 'No tests yet']);
  expect(screen.getByText('25 mm (1")')).toBeOnTheScreen();
});

test('a report, its email, its retest and its correction', async () => {
  await openApp();
  await follow(
    ['Overdue: 1', 'RPZ · A4471'],
    [/^RPZ · A4471/, 'Test history'],
    [/\d{8}-/, 'Completed and locked'],
    ['Email', 'Authority: backflow@water.example'],
    ['Send', 'Queued'],
    ['Repair and retest', 'Before repair: 4.2 psi'],
    ['Save draft', 'After repair'],
    ['Discard draft', 'Discard this draft?'],
    ['Discard', 'Test history'],
    [/\d{8}-/, 'Completed and locked'],
    ['Correct this report', /^Replaces report/],
  );
  expect(screen.getByText('Would fail: below 5.0 psi')).toBeOnTheScreen();
  expect(screen.queryByText('Use today’s details')).not.toBeOnTheScreen();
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
    ['Overdue: 1', 'RPZ · A4471'],
    [/^RPZ · A4471/, 'Test history'],
    [/\d{8}-/, 'Completed and locked'],
    ['Correct this report', /Licence BF-20417/],
    ['Use today’s details', /Licence BF-9/],
  );
  expect(screen.queryByText('Use today’s details')).not.toBeOnTheScreen();
});

test('Settings, and what it opens', async () => {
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
