import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {listMessages, previewFile} from '../support/importing.js';
import {SEEDED} from '../support/random.js';

/** Rows without a serial or a type, each of which gets its own device. */
const previewPlaces = (head, ...rows) =>
  previewFile([
    `${head},Serial,Type`,
    ...rows.map((row, place) => `${row},S${place},RP`),
  ]);

/** For each device, the number of its customer or site, counted as they first appear. */
const numberBy = (devices, part) =>
  devices.map(it =>
    [...new Set(devices.map(each => each[part]))].indexOf(it[part]),
  );

test('namesakes are one customer unless their email or billing address differs', async () => {
  const {devices} = await previewPlaces(
    'Customer,Email,Billing address,Address',
    'J Smith,,,9 Oak Rd',
    'J. SMITH,a@x.example,,1 Elm St',
    'J Smith,b@x.example,,9 Oak Rd',
    'J Smith,c@x.example; a@x.example,,2 Elm St',
    'Ash & Co,,7 Bay Street,',
    'Ash and Co.,,7 Bay St. Seaford,',
    'Ash & Co,,70 Bay St,',
  );
  assert.deepEqual(numberBy(devices, 'customer'), [0, 1, 0, 1, 2, 2, 3]);
  assert.deepEqual(devices[1].customer.otherEmails, ['c@x.example']);
});

test('an address is one site however it is spelled, and a blank city matches any', async () => {
  const {devices} = await previewPlaces(
    'Customer,Site,Address,City,Zip',
    'Acme,,5 North Elm Street Suite 2,,',
    'Acme,,5 N. Elm St #2,Eastport,',
    'Acme,,5 n elm st ste 2,EASTPORT,02138',
    'Acme,,5 N Elm St #2,Northbay,',
    'Acme,,5 N Elm St #3,Eastport,',
    'Acme,Gym,1 Oak Rd,,02138',
    'Acme,Pool,1 Oak Rd,,02138',
    'Acme,Gym,,,',
    'Acme,Gym,1 Oak Rd,,19973',
    'Acme,,,,',
  );
  assert.deepEqual(numberBy(devices, 'site'), [0, 0, 0, 1, 2, 3, 4, 3, 5, 6]);
  assert.deepEqual(
    [devices[0].site.city, devices[9].site.label],
    ['Eastport', 'Main site'],
  );
});

test('a contact or phone that differs by site belongs to the site', async () => {
  const {devices} = await previewPlaces(
    'Customer,Contact,Phone,Address,Account no',
    'District,North office,(617) 555-0100,1 School Rd,A1',
    'District,South office,555 0100,2 College Ave,',
    'District,Night porter,,1 School Rd,A2',
  );
  assert.deepEqual(
    devices.map(({customer, site, device}) => [
      ...[customer.contactName, customer.phone],
      ...[site.contactName, site.contactPhone, device.notes],
    ]),
    [
      ['', '(617) 555-0100', 'North office', '', ''],
      ['', '(617) 555-0100', 'South office', '', ''],
      ['', '(617) 555-0100', 'North office', '', 'Contact name: Night porter'],
    ],
  );
});

test('no email or phone of any row is lost', async () => {
  const row = fc.tuple(
    fc.constantFrom('Acme', 'ACME', 'Birch'),
    fc.constantFrom(
      '',
      'a@x.example',
      'b@x.example',
      'a@x.example; c@x.example',
    ),
    fc.constantFrom('', '555 0100', '555 0101'),
    fc.constantFrom('', '1 Elm St', '2 Elm St'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, {minLength: 1}), async rows => {
      const {devices} = await previewPlaces(
        'Customer,Email,Phone,Address',
        ...rows,
      );
      rows.forEach(([, emails, phone], place) => {
        const kept = JSON.stringify(devices[place]);
        [...emails.split('; '), phone].forEach(it =>
          assert.ok(kept.includes(it)),
        );
      });
    }),
    {...SEEDED, numRuns: 100},
  );
});

test('a log gives each device its latest test, in whatever order its rows are', async () => {
  const log = [
    'Acme,D-1,RP,Watts,Old model,2024-03-15,Pass,2025-03-15,Active',
    'Acme,d1,RP,,,2026-03-15,Fail,,Active',
    'Acme,D1,RP,WATTS,,2026-03-15,Pass,,Active',
    'Acme,D2,DC,,,2025-01-01,Pass,,Removed',
    'Acme,D2,DC,,,2026-12-20,Fail,2027-01-20,',
    'Acme,D3,DC,,,2026-02-02,Pass,,',
    'Acme,D3,DC,,,,,,Removed',
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(log, {minLength: log.length}),
      async rows => {
        const {devices, repeatedRows} = await previewFile([
          'Customer,Serial,Type,Make,Model,Test date,Result,Due,Status',
          ...rows,
        ]);
        assert.equal(repeatedRows, 4);
        assert.deepEqual(
          devices
            .map(({device, dueStatus}) =>
              [
                device.serial,
                device.model,
                dueStatus.lastResult,
                dueStatus.nextDue,
                device.archived,
              ].join(),
            )
            .sort(),
          [
            'D1,Old model,pass,2027-03-15,false',
            'D2,,fail,2027-01-20,false',
            'D3,,pass,2027-02-02,true',
          ],
        );
      },
    ),
    {...SEEDED, numRuns: 40},
  );
});

test('one serial is two devices where the make, model, location or site differs', async () => {
  const {devices, warnings} = await previewFile([
    'Customer,Address,Serial,Type,Make,Model,Location',
    'Acme,1 Elm St,77,RP,Watts,009,Pit',
    'Acme,1 Elm St,77,RP,Febco,009,Pit',
    'Acme,1 Elm St,77,RP,Watts,909,Pit',
    'Acme,1 Elm St,77,RP,Watts,009,Roof',
    'Acme,2 Elm St,77,RP,Watts,009,Pit',
    'Acme,1 Elm St,077,DC,Watts,009,Pit',
    'Acme,1 Elm St,unknown,PVB,,,',
    'Acme,1 Elm St,unknown,PVB,,,',
  ]);
  assert.deepEqual(
    devices.map(it => it.row),
    [2, 3, 4, 5, 6, 8, 9],
  );
  assert.match(
    listMessages(warnings).join(),
    /^7 It is the same device as row 2/,
  );
});

test('a log’s row with no address joins its device, and makes no site', async () => {
  const {devices, records} = await previewFile([
    'Customer,Address,Serial,Type,Last test',
    'Acme,,D1,RP,2026-03-15',
    'Acme,1 Elm St,D1,RP,2025-03-15',
  ]);
  assert.deepEqual(
    [
      devices.map(it => it.dueStatus.nextDue),
      records.site.map(it => it.address),
    ],
    [['2027-03-15'], ['1 Elm St']],
  );
});

test('a failure with no date has its retest deadline from the day of the import', async () => {
  const {devices} = await previewPlaces(
    'Customer,Result',
    'Acme,Fail',
    'Acme,Pass',
  );
  assert.deepEqual(
    devices.map(it => it.dueStatus.retestBy),
    ['2027-01-20', null],
  );
});

test('a due date that the last test has met gives way to the next one, with a warning', async () => {
  const {devices, warnings} = await previewPlaces(
    'Customer,Last test,Result,Next due',
    'Acme,2026-06-01,Pass,2026-06-01',
    'Acme,2026-06-01,,2026-05-15',
    'Acme,2026-06-01,Fail,2026-05-15',
    'Acme,2026-06-01,Pass,2026-06-02',
  );
  assert.deepEqual(
    devices.map(it => it.dueStatus.nextDue),
    ['2027-06-01', '2027-06-01', '2026-05-15', '2026-06-02'],
  );
  assert.deepEqual(
    warnings.map(it => it.row),
    [2, 3],
  );
  assert.match(
    warnings[0].message,
    /“2026-06-01”: it is not after the last test/,
  );
});

const previewLog = (...rows) =>
  previewFile([
    'Customer,Email,Serial,Make,Location,Last test,Address,Type',
    ...rows.map(row => `${row},1 Elm St,RP`),
  ]);

test('a log’s latest row gives the customer, email and location, and a seller’s email is not the buyer’s', async () => {
  const {devices, records, sharedSerials} = await previewLog(
    'Mill,old@x.example,A1,Watts,Boiler rm,2025-03-14',
    'Mill,new@x.example,A1,,Boiler room,2026-03-14',
    'Mill,new@x.example,A1,,Boiler room,2026-03-14',
    'Mill,old@x.example,A2,Watts,Yard,2025-03-14',
    'Buyer,,B1,Febco,,2026-03-14',
    'Seller,seller@x.example,B1,Febco,Pit,2025-03-14',
  );
  assert.deepEqual(
    devices.map(({customer, device}) => [
      customer.name,
      customer.email,
      device.locationDesc,
    ]),
    [
      ['Mill', 'new@x.example', 'Boiler room'],
      ['Mill', 'new@x.example', 'Yard'],
      ['Buyer', null, 'Pit'],
    ],
  );
  assert.deepEqual([records.customer.length, sharedSerials], [2, []]);
});

for (const [why, ...rows] of [
  ['one test date', 'A1,,Pit,2026-03-14', 'A1,,Roof,2026-03-14'],
  ['no test date', 'A1,,Pit,2026-03-14', 'A1,,Roof,'],
  ['two makes', 'A1,Watts,,2025-03-14', 'A1,Febco,,2026-03-14'],
  ['no real serial', 'unknown,,,2025-03-14', 'unknown,,,2026-03-14'],
]) {
  test(`a serial that repeats with ${why} is two devices, and the preview says so`, async () => {
    const {devices, warnings, sharedSerials} = await previewLog(
      ...rows.map(row => `Mill,,${row}`),
    );
    assert.deepEqual([devices.length, warnings], [2, []]);
    assert.match(listMessages(sharedSerials).join(), /^3 .* in row 2\.$/);
  });
}
