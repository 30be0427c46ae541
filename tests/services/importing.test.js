import assert from 'node:assert/strict';
import {test} from 'node:test';
import {headings} from 'domain/spreadsheets/index';
import fc from 'fast-check';
import times from 'lodash/times.js';
import {readDevice, saveDevice} from 'services/records/entry/devices';
import {moveSite} from 'services/records/entry/moves';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {saveImport} from 'services/records/spreadsheets/importing';
import {readLastImport} from 'services/records/spreadsheets/importLog';
import {makeCsv, deviceRows} from '../support/deviceList.js';
import {
  countLiving,
  findRecord,
  importInto,
  previewOn,
} from '../support/importedAccount.js';
import {openPhoneDatabase, storeWorld, versionsOn} from '../support/phone.js';
import {SEEDED} from '../support/random.js';
import {aCustomer, aDevice, aReport} from '../support/samples.js';

const LIST = [
  'Customer,Email,Phone,Address,Serial,Type,Make,Location',
  'Acme,a@x.example,555 0100,1 Elm St,A100,RP,Watts,Pit',
  'Acme,a@x.example,555 0100,2 Elm St,unknown,PVB,,Lawn',
  'Birch,b@x.example,,9 Oak Rd,00777,DC,Febco,Riser',
];

async function change(db, type, [field, value], fields) {
  const record = await findRecord(db, type, field, value);
  return record && updateRecord(db, type, record.id, fields);
}

/** What a tester may do to `LIST` once it is imported. */
const LATER_EDITS = {
  'a customer is renamed': db =>
    change(db, 'customer', ['name', 'Acme'], {name: 'Apex'}),
  'an email and a phone are corrected': db =>
    change(db, 'customer', ['email', 'a@x.example'], {
      email: 'new@x.example',
      phone: '555 0199',
    }),
  'an address is corrected': db =>
    change(db, 'site', ['address', '2 Elm St'], {address: '20 Elm St'}),
  'a serial is filled in': db =>
    change(db, 'device', ['serial', 'unknown'], {
      serial: 'P9',
      locationDesc: 'Gate',
    }),
  async 'a site is moved'(db) {
    const owner = aCustomer({name: 'New owner', email: null});
    await saveRecord(db, 'customer', owner);
    await change(db, 'site', ['address', '1 Elm St'], {customerId: owner.id});
  },
  async 'a device is replaced'(db) {
    const {id, siteId} = await findRecord(db, 'device', 'serial', '00777');
    await saveDevice(db, aDevice({siteId, replacesId: id, serial: 'N1'}));
  },
};

test('importing a file twice adds nothing, and makes no reports', async () => {
  const db = await openPhoneDatabase();
  const file = makeCsv(deviceRows(600, '2027-01-06'));
  const stale = await previewOn(db, file);
  await importInto(db, file);
  const after = versionsOn(db);
  assert.deepEqual(
    countLiving(db, 'customer', 'site', 'device', 'authority', 'report'),
    [200, 400, 600, 6, 0],
  );
  await importInto(db, file);
  await saveImport(db, stale);
  assert.deepEqual(versionsOn(db), after);
});

test('importing again changes nothing, whatever was renamed, moved, corrected or replaced', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(Object.keys(LATER_EDITS)),
      async edits => {
        const db = await openPhoneDatabase();
        await importInto(db, LIST);
        for (const name of edits) {
          await LATER_EDITS[name](db);
        }
        const before = versionsOn(db);
        await importInto(db, LIST);
        assert.deepEqual(versionsOn(db), before);
      },
    ),
    {...SEEDED, numRuns: 40},
  );
});

test('a new row joins its renamed customer and its moved site', async () => {
  const db = await openPhoneDatabase();
  await importInto(db, LIST);
  for (const edit of Object.values(LATER_EDITS)) {
    await edit(db);
  }
  const {devices, records} = await importInto(db, [
    ...LIST,
    'Acme,a@x.example,555 0100,1 Elm St,A101,RP,,',
    'Acme,a@x.example,555 0100,3 Elm St,A102,RP,,',
    'Birch,other@x.example,,5 Bay Ln,C1,DC,,',
  ]);
  assert.deepEqual(
    devices.filter(it => it.isNew).map(it => it.customer.name),
    ['New owner', 'Apex', 'Birch'],
  );
  assert.deepEqual(
    records.customer.map(it => it.email),
    ['other@x.example'],
  );
});

test('a file that a spreadsheet saved again, with its zeros gone, adds nothing', async () => {
  const db = await openPhoneDatabase();
  await importInto(db, LIST);
  await importInto(
    db,
    LIST.join('\n').replace('00777', '777').replace('Oak Rd', 'Oak Road'),
  );
  assert.deepEqual(countLiving(db, 'site', 'device'), [3, 3]);
});

test('a typed-in device is found under another name or address, but not under both', async () => {
  const db = await openPhoneDatabase();
  await storeWorld(db);
  const isNew = async row =>
    (await previewOn(db, ['Customer,Address,Serial,Type,Make', row])).devices[0]
      .isNew;
  assert.equal(await isNew('HARBOR LAUNDRY,14 Dock Street,a-4471,RP,'), false);
  assert.equal(await isNew('Former owner,14 Dock St,A4471,RP,Watts'), false);
  assert.equal(await isNew('Harbor Laundry,14 Dockside,A4471,RP,'), false);
  assert.equal(await isNew('Maple School,9 Maple Ave,A4471,RP,Watts'), true);
  assert.equal(await isNew('Harbor Laundry,14 Dock St,A4471,RP,Febco'), true);
});

test('a new site’s own contact does not replace its stored customer’s', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {customer: {phone: '555 0100'}});
  const {devices} = await importInto(db, [
    'Customer,Phone,Address,Serial,Type',
    'Harbor Laundry,555 0177,9 Bay Ln,B1,RP',
  ]);
  const {customer, site} = await readDevice(db, devices[0].device.id);
  assert.deepEqual([customer, site.contactPhone], [world.customer, '555 0177']);
});

const DATED = [
  'Customer,Phone,Address,Purveyor,Serial,Type,Make,Last test,Result,Renew by',
  'Harbor Laundry,555 0100,14 Dock St,Other Water,A4471,RP,Watts,2026-02-01,Fail,2027-05-01',
  'Acme,555 0101,1 Elm St,Bay Water,S1,RP,Febco,2026-02-01,Pass,2027-05-01',
];

test('importing again with a column that was missed fills in the blanks, and overwrites nothing', async () => {
  const db = await openPhoneDatabase();
  const missed = {columns: {phone: null, authority: null}};
  const {records} = await importInto(db, DATED, missed);
  const [first, second] = records.device.map(it => it.id);
  await updateRecord(db, 'device', second, {
    make: 'Wilkins',
    enteredDue: {dueOn: '2027-08-08', enteredOn: '2027-01-06'},
  });
  const again = await importInto(db, DATED, {columns: {nextDue: 9}});
  const read = async id => {
    const {make, nextDue, lastResult, customer, site} = await readDevice(
      db,
      id,
    );
    return [
      make,
      nextDue,
      lastResult,
      customer.phone,
      Boolean(site.authorityId),
    ];
  };
  assert.equal(again.records.device.length, 0);
  assert.deepEqual(await read(first), [
    'Watts',
    '2027-05-01',
    'fail',
    '555 0100',
    true,
  ]);
  assert.deepEqual(await read(second), [
    'Wilkins',
    '2027-08-08',
    'pass',
    '555 0101',
    true,
  ]);
});

test('a due date that a device already has from its last test is not a blank to fill in', async () => {
  const db = await openPhoneDatabase();
  const file = due => [
    'Customer,Serial,Type,Last test,Next due',
    `Acme,S1,RP,2026-02-01,${due}`,
  ];
  await importInto(db, file(''));
  const countFilled = async due =>
    (await previewOn(db, file(due))).filled.length;
  assert.equal(await countFilled('2027-02-01'), 0);
  assert.equal(await countFilled('2027-03-01'), 1);
});

test('a file moves no date of a device that has a report', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  await saveRecord(db, 'report', aReport(world, {testDate: '2026-11-02'}));
  await importInto(db, DATED, {columns: {nextDue: 9}});
  const {nextDue, lastResult, site} = await readDevice(db, world.device.id);
  assert.deepEqual(
    [nextDue, lastResult, site.authorityId],
    ['2027-11-02', 'pass', world.authority.id],
  );
  assert.equal(
    await findRecord(db, 'authority', 'name', 'Other Water'),
    undefined,
  );
});

test('an import is saved whole or not at all', async () => {
  const db = await openPhoneDatabase();
  db.sqlite.exec(
    "CREATE TRIGGER full BEFORE INSERT ON devices WHEN (SELECT count(*) FROM devices) = 500 BEGIN SELECT raise(ABORT, 'disk is full'); END",
  );
  await assert.rejects(
    importInto(db, makeCsv(deviceRows(600, '2027-01-06'))),
    /disk is full/,
  );
  assert.deepEqual([versionsOn(db), await readLastImport(db)], [[], null]);
});

test('an authority’s new repair days apply to all of a long list’s new devices', async () => {
  const db = await openPhoneDatabase();
  await storeWorld(db);
  await importInto(
    db,
    [
      `Customer,Address,Serial,Type,Last test,Result,Water authority,${headings.repairDays}`,
      ...times(
        600,
        place => `Mill,1 Elm St,S${place},RPZ,2026-03-01,Fail,Eastport Water,5`,
      ),
    ].join('\n'),
  );
  assert.deepEqual(
    await db.select(
      "SELECT retestBy, count(*) AS count FROM devices WHERE lastResult = 'fail' GROUP BY 1",
    ),
    [{retestBy: '2026-03-06', count: 600}],
  );
});

test('each of a site’s 20 devices prints its own account number, but not after a sale', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const numbers = times(20, at => (at === 7 ? '' : `W-${at}`));
  const file = [
    'Customer,Address,Serial,Type,Account no',
    ...numbers.map((number, at) => `Mall,1 Elm St,S${at},RP,${number}`),
  ];
  async function importAndPrint() {
    const printed = [];
    for (const {
      device: {id},
    } of (await importInto(db, file)).devices) {
      const device = await readDevice(db, id);
      const {frozen} = aReport({...world, device, site: device.site});
      printed.push(frozen.header.site.accountNo);
    }
    return printed;
  }
  assert.deepEqual(await importAndPrint(), numbers);
  const site = await findRecord(db, 'site', 'address', '1 Elm St');
  await moveSite(db, site.id, world.customer.id, {accountNo: 'NEW'});
  assert.deepEqual(await importAndPrint(), Array(20).fill('NEW'));
});
