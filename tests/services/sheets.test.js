import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readTables} from 'domain/sheets/index';
import fc from 'fast-check';
import Papa from 'papaparse';
import {readDevice, saveDevice} from 'services/records/devices';
import {saveRecord} from 'services/records/edits';
import {
  exportDevices,
  exportReports,
  importPreview,
  previewTable,
} from 'services/records/sheets';
import {csvOf, deviceRows} from '../support/deviceList.js';
import {openPhoneDatabase, storeWorld, versionsOn} from '../support/phone.js';
import {SEEDED} from '../support/random.js';
import {aReport} from '../support/samples.js';

async function previewOf(db, file) {
  const [table] = await readTables(Buffer.from(file));
  return previewTable(db, table, {});
}

async function importFile(db, file) {
  const preview = await previewOf(db, file);
  await importPreview(db, preview);
  return preview;
}

const countOf = (db, type) =>
  versionsOn(db).filter(version => version.type === type).length;
const cellsOf = csv => Papa.parse(csv, {skipEmptyLines: true}).data;

test('importing a file twice adds nothing, and makes no reports', async () => {
  const db = await openPhoneDatabase();
  const file = csvOf(deviceRows(600, '2027-01-06'));
  const stale = await previewOf(db, file);
  await importFile(db, file);
  const after = versionsOn(db);
  assert.deepEqual(
    ['customer', 'site', 'device', 'authority', 'report'].map(type =>
      countOf(db, type),
    ),
    [200, 400, 600, 6, 0],
  );
  assert.equal((await importFile(db, file)).alreadyThere, 600);
  await importPreview(db, stale);
  assert.deepEqual(versionsOn(db), after);
});

test('an import is saved whole or not at all', async () => {
  const db = await openPhoneDatabase();
  db.sqlite.exec(
    "CREATE TRIGGER full BEFORE INSERT ON devices WHEN (SELECT count(*) FROM devices) = 500 BEGIN SELECT raise(ABORT, 'disk is full'); END",
  );
  await assert.rejects(
    importFile(db, csvOf(deviceRows(600, '2027-01-06'))),
    /disk is full/,
  );
  assert.deepEqual(versionsOn(db), []);
});

test('rows join the records that were entered by hand, and change none', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {site: {label: 'Plant'}});
  const {alreadyThere, records} = await importFile(
    db,
    [
      'Customer,Phone,Address,Serial,Type,Make',
      'HARBOR LAUNDRY,555,14 Dock Street,a4471,RP,',
      'Harbor Laundry,555,14 dock st,A4471,RP,Febco',
      'Maple School,,9 Maple Ave,unknown,PVB,',
      'Maple School,556,11 Maple Ave,unknown,PVB,',
    ].join('\n'),
  );
  assert.deepEqual(
    [alreadyThere, records.device.length, records.site.length],
    [1, 3, 2],
  );
  assert.equal(records.device[0].siteId, world.site.id);
  assert.deepEqual(
    records.customer.map(({name, phone}) => [name, phone]),
    [['Maple School', '556']],
  );
  assert.deepEqual(
    (await readDevice(db, world.device.id)).customer,
    world.customer,
  );
});

test('namesakes whose details differ stay apart, also when imported again', async () => {
  const db = await openPhoneDatabase();
  const rows = [
    'Customer,Email,Phone,Notes,Address,Serial,Type',
    'John Smith,a@one.example,(617) 555-0100,Dog,1 Elm St,none,RP',
    'JOHN SMITH,,555 0100,Pays late,2 Elm St,none,RP',
    'John Smith,b@two.example,,,9 Oak Rd,none,RP',
    'John Smith,,,,9 Oak Rd,B7,DC',
  ];
  const {records} = await importFile(db, rows.join('\n'));
  const [first, second] = records.customer;
  assert.deepEqual(
    records.customer.map(({email, notes}) => [email, notes]),
    [
      ['a@one.example', 'Dog\nPays late'],
      ['b@two.example', ''],
    ],
  );
  assert.deepEqual(
    records.site.map(site => site.customerId),
    [first.id, first.id, second.id],
  );

  await saveRecord(db, 'customer', {...second, email: 'new@two.example'});
  const again = await importFile(
    db,
    [
      ...rows,
      'John Smith,b@two.example,,,9 Oak Rd,B8,DC',
      'John Smith,c@three.example,,,5 Bay Ln,C1,DC',
    ].join('\n'),
  );
  assert.equal(again.alreadyThere, 4);
  assert.equal(again.records.device[0].siteId, records.site[2].id);
  assert.deepEqual(
    again.records.customer.map(({email}) => email),
    ['c@three.example'],
  );
});

test('no contact detail of any row is lost, and a second import adds nothing', async () => {
  const row = fc.tuple(
    fc.constantFrom('Acme', 'ACME', 'Birch'),
    fc.constantFrom('', 'a@x.example', 'b@x.example'),
    fc.constantFrom('', '555 0100', '555 0101'),
    fc.constantFrom('', '1 Elm St', '2 Elm St'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, {minLength: 1}), async rows => {
      const db = await openPhoneDatabase();
      const file = csvOf([
        ['Customer', 'Email', 'Phone', 'Address', 'Serial', 'Type'],
        ...rows.map((cells, place) => [...cells, `S${place}`, 'RP']),
      ]);
      const {records} = await importFile(db, file);
      for (const [place, [, email, phone]] of rows.entries()) {
        const {customer} = await readDevice(db, records.device[place].id);
        assert.ok(!email || customer.email === email);
        assert.ok(!phone || customer.phone === phone);
      }
      assert.equal((await previewOf(db, file)).alreadyThere, rows.length);
    }),
    {...SEEDED, numRuns: 80},
  );
});

test('the device export imports back whole, and no cell of it is a formula', async () => {
  const risky = [
    '=1+1',
    '+64 9 555',
    '-x',
    '@a',
    "'=a",
    "'",
    '00123',
    '1E5',
    '3-4',
    '123456789012345',
    '="7"',
    'a,"b"\nc',
    'n/a',
    '株式会社',
  ];
  const text = fc.oneof(
    fc.constantFrom(...risky),
    fc.stringMatching(/^[a-z0-9][ -~]{0,8}[a-z]$/),
  );
  const fields = (...names) =>
    fc.record(Object.fromEntries(names.map(name => [name, text])));
  const worlds = fc.record({
    customer: fields('name', 'contactName', 'phone', 'address', 'notes'),
    site: fields('label', 'address', 'city', 'postcode', 'accessNotes'),
    authority: fields('name'),
    device: fields('make', 'model', 'serial', 'locationDesc', 'meterNo'),
  });
  const withoutIds = db =>
    versionsOn(db)
      .filter(({type}) => !['tester', 'gauge'].includes(type))
      .map(({record}) =>
        JSON.stringify(record, (key, value) =>
          /^id$|Id$|enteredOn/.test(key) ? undefined : value,
        ),
      );
  await fc.assert(
    fc.asyncProperty(
      worlds,
      fc.boolean(),
      fc.constantFrom(8, 10, 300),
      async (world, archived, sizeMm) => {
        const [source, target] = [
          await openPhoneDatabase(),
          await openPhoneDatabase(),
        ];
        const enteredDue = {dueOn: '2027-03-04', enteredOn: '2027-01-01'};
        await storeWorld(source, {
          ...world,
          device: {
            ...world.device,
            archived,
            sizeMm,
            hazard: 'low',
            installDate: '2019-05-06',
            enteredDue,
          },
        });
        const csv = await exportDevices(source);
        assert.deepEqual(
          cellsOf(csv)
            .flat()
            .filter(cell => /^[=+\-@]|^0\d+$/.test(cell)),
          [],
        );
        await importFile(target, csv);
        assert.deepEqual(withoutIds(target), withoutIds(source));
      },
    ),
    {...SEEDED, numRuns: 80},
  );
});

test('the report export has a row for each completed report, as it was frozen', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  await saveRecord(
    db,
    'report',
    aReport(world, {typed: {cv1: '4,2'}, repairs: '=HYPERLINK("x")'}),
  );
  await saveDevice(db, {...world.device, serial: 'changed'});
  const [head, ...rows] = cellsOf(await exportReports(db));
  const cell = name => rows.map(row => row[head.indexOf(name)]).join();
  assert.deepEqual(
    ['Result', 'Serial number', 'Check valve 1', 'Unit', 'Repairs made'].map(
      cell,
    ),
    ['Fail', 'A4471', '4.2', 'psi', '\'=HYPERLINK("x")'],
  );
});
