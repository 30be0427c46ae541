import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {updateRecord} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {readPlace} from 'services/records/entry/sites';
import {launch, sees, signedInPhone, tap, type} from './tester';

const LEADS_TO = {
  customer: ['Customers', /^Harbor Laundry/],
  site: ['Customers', /^Harbor Laundry/, /^14 Dock St/],
  device: ['Customers', /^Harbor Laundry/, /^14 Dock St/, /^RPDA · A4471/],
  authority: ['Settings', 'Water authorities'],
};

const SHOWN = {
  customer: 'Sites',
  site: 'Eastport Water',
  device: 'Test history',
  authority: 'backflow@water.example',
};

async function open(kind, fields) {
  const phone = await signedInPhone({device: {type: 'RPDA'}, ...fields});
  launch();
  for (const button of LEADS_TO[kind]) {
    await tap(button);
  }
  await sees(SHOWN[kind]);
  const read = () => readRecord(phone.db, kind, phone.world[kind].id);
  const isStored = expected =>
    waitFor(async () => expect(await read()).toMatchObject(expected));
  return {...phone, read, isStored};
}

const DUE = {dueOn: '2099-05-01', enteredOn: '2026-01-01'};
const BYPASS = {make: '', model: '', serial: 'B1', sizeMm: null};

test.each([
  [
    'customer',
    'Contact name',
    'contactName',
    {phone: '1', otherEmails: ['ap@x.example']},
  ],
  ['site', 'Access notes', 'accessNotes', {authorityId: null, accountNo: '7'}],
  [
    'device',
    'Location on site',
    'locationDesc',
    {enteredDue: DUE, bypass: BYPASS, intervalMonths: 24},
  ],
  ['authority', 'Authority name', 'name', {filingDays: 5, repairDays: 7}],
])(
  'the %s form keeps what changed elsewhere while it was open',
  async (kind, label, field, elsewhere) => {
    const {db, world, isStored} = await open(kind);
    await tap(kind === 'authority' ? /^Eastport Water/ : 'Edit');
    await type(label, 'Typed here');
    await updateRecord(db, kind, world[kind].id, elsewhere);
    await tap('Save');
    await isStored({[field]: 'Typed here', ...elsewhere});
  },
);

test('a customer gains and loses email addresses', async () => {
  const {isStored} = await open('customer');
  await tap('Edit');
  for (const [label, address] of [
    ['Email 2', 'old@harbor.example'],
    ['Email 3', 'ap@'],
  ]) {
    await tap('Add another email');
    await type(label, address);
  }
  await tap('Save');
  await sees(/Enter an address such as/);
  await tap('Remove email 2');
  expect(screen.getByLabelText('Email 2')).toHaveDisplayValue('ap@');
  await type('Email 2', 'ap@harbor.example');
  await tap('Save');
  await isStored({otherEmails: ['ap@harbor.example']});
});

test('a refused field unfolds its section', async () => {
  const {isStored} = await open('device');
  await tap('Edit');
  await tap('More details');
  await tap('Fire', {role: 'radio'});
  await type('Test interval (months)', '0');
  await tap('More details');
  await type('Bypass serial number', 'B1');
  await tap('Save');
  await sees('Enter a whole number from 1 to 120');
  await type('Test interval (months)', '24');
  await tap('Save');
  await isStored({protects: 'Fire', intervalMonths: 24, bypass: BYPASS});
  await sees('24 months');
});

test('a replacement is due today, and links to the old device and back', async () => {
  await open('device');
  await tap('More actions');
  await tap('Replace');
  await type('Serial number', 'B2');
  await tap('Save');
  await sees('Due today');
  await tap('RPDA · A4471', {role: 'link'});
  await sees('Replaced by');
  expect(screen.getByRole('link', {name: 'RPDA · B2'})).toBeOnTheScreen();
});

test('a site moves to an owner who is added on the spot', async () => {
  const {db, world} = await open('site');
  await tap('More actions');
  await tap('Move to another customer');
  await sees('No other customers');
  await type('Search', 'quay holdings');
  await tap('Add the new owner');
  await tap('Add and move');
  await sees('Quay Holdings');
  const {customer} = await readPlace(db, world.site.id);
  expect(customer.name).toBe('Quay Holdings');
});

test('Back in the instant after Save does not ask about discarding', async () => {
  const {isStored} = await open('customer');
  await tap('Edit');
  await type('Customer name', 'Quay Holdings');
  const [save, back] = ['Save', 'Back'].map(name =>
    screen.getAllByRole('button', {name}).at(-1),
  );
  fireEvent.press(save);
  fireEvent.press(back);
  await isStored({name: 'Quay Holdings'});
  await sees('Sites');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('a move says what becomes of the site’s contact', async () => {
  const {db, world} = await open('site', {site: {contactName: 'Dana'}});
  await tap('More actions');
  await tap('Move to another customer');
  await type('Search', 'quay holdings');
  await tap('Add the new owner');
  await sees('The site’s contact will be removed: Dana.');
  await tap('Keep the site’s contact', {role: 'checkbox'});
  expect(screen.queryByText(/will be removed/)).toBeNull();
  await tap('Add and move');
  await sees('Quay Holdings');
  const {site} = await readPlace(db, world.site.id);
  expect(site.contactName).toBe('Dana');
});

test('a new site follows its town’s authority until one is chosen, and a namesake is offered', async () => {
  const {db} = await open('customer');
  await tap('Add site');
  await type('Suburb or city', 'eastport');
  await sees(/^Suggested from your other sites/);
  await type('Suburb or city', 'Northbay');
  await screen.findByRole('button', {name: 'Water authority'});
  await tap('Add new');
  await type('Authority name', 'EASTPORT WATER');
  await tap(/^Use Eastport Water/);
  await type('Suburb or city', 'Ashby');
  await type('Street address', '1 Mill Ln');
  await tap('Save');
  await sees('Site details');
  const [authority, ...others] = await readRecords(db, 'authority');
  const sites = await readRecords(db, 'site');
  expect(others).toEqual([]);
  expect(sites.map(it => it.authorityId)).toEqual([authority.id, authority.id]);
});
