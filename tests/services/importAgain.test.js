import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readDevice} from 'services/records/entry/devices';
import {moveDevice} from 'services/records/entry/moves';
import {readLastImport} from 'services/records/spreadsheets/importLog';
import {undoImport} from 'services/records/spreadsheets/undoImport';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {
  countLiving,
  importInto,
  listLiving,
} from '../support/importedAccount.js';
import {openPhoneDatabase, storeWorld, versionsOn} from '../support/phone.js';
import {aReport} from '../support/samples.js';
import {mergeWorlds, storeDuplicate} from '../support/duplicates.js';

const toLog = tests => [
  'Customer,Address,Serial,Type,Last test,Result,Due',
  ...tests.split(' ').map(cells => `Acme,1 Elm St,S1,RP,${cells}`),
];

for (const [what, first, second, expected, choices] of [
  [
    'a failure after an undated pass',
    ',Pass',
    '3/14/2026,Fail',
    '2027-03-14 fail 2026-03-28',
  ],
  [
    'a retest on the same day',
    '3/14/2026,Fail',
    '3/14/2026,Fail 3/14/2026,Pass',
    '2027-03-14 pass',
  ],
  ['a corrected date', '3/14/226,Pass', '3/14/2026,Pass', '2027-03-14 pass'],
  [
    'a failure’s corrected date',
    '3/14/226,Fail',
    '3/14/2026,Fail',
    '2027-03-14 fail 2026-03-28',
  ],
  [
    'a corrected result',
    '3/14/2026,Faild',
    '3/14/2026,Fail',
    '2027-03-14 fail 2026-03-28',
  ],
  [
    'a result column that was missed',
    '3/14/2026,Fail',
    '3/14/2026,Fail',
    '2027-03-14 fail 2026-03-28',
    {columns: {lastResult: null}},
  ],
  [
    'a log’s corrected latest row',
    '3/20/2025,Fail,3/20/2026 3/14/226,Pass',
    '3/20/2025,Fail,3/20/2026 3/14/2026,Pass',
    '2027-03-14 pass',
  ],
]) {
  test(`a second import takes ${what}, and can be undone`, async () => {
    const db = await openPhoneDatabase();
    const {records} = await importInto(db, toLog(first), choices);
    const before = listLiving(db);
    await importInto(db, toLog(second));
    const {nextDue, lastResult, retestBy} = await readDevice(
      db,
      records.device[0].id,
    );
    assert.equal([nextDue, lastResult, retestBy].join(' ').trim(), expected);
    await undoImport(db, (await readLastImport(db)).id);
    assert.deepEqual(listLiving(db), before);
  });
}

test('a second import takes nothing from an earlier test, or one that disagrees', async () => {
  const db = await openPhoneDatabase();
  await importInto(db, toLog('3/14/2026,Pass'));
  for (const cells of ['3/14/2025,Fail', '3/14/2026,Fail']) {
    assert.deepEqual((await importInto(db, toLog(cells))).filled, []);
  }
});

test('an imported due date does not overrule an earlier test that its phone did not know of', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const {devices} = await importInto(db, toLog(',,2027-02-01'));
  assert.deepEqual(devices[0].device.enteredDue.knownTestIds, []);
  await saveRecord(
    db,
    'report',
    aReport({...world, ...devices[0]}, {testDate: '2026-11-02'}),
  );
  assert.equal(
    (await readDevice(db, devices[0].device.id)).nextDue,
    '2027-11-02',
  );
});

const HEAD = 'Customer,Email,Address,Serial,Type,Location';

for (const [duplicates, row, types] of [
  ['under two names', '"Jones, Mary",,1 Elm St,A100,RP,', ['customer']],
  [
    'under two emails',
    'Mary Jones,b@x.example,1 Elm St,A100,RP,',
    ['customer'],
  ],
  [
    'with nothing alike',
    'MJ Ltd,,9 Oak Rd,B200,RP,',
    ['customer', 'site', 'device'],
  ],
]) {
  test(`a file that still lists merged duplicates ${duplicates} adds only its new rows, to the kept site`, async () => {
    const db = await openPhoneDatabase();
    const rows = ['Mary Jones,a@x.example,1 Elm St,A100,RP,', row];
    const {devices} = await importInto(db, [HEAD, ...rows]);
    for (const type of types) {
      await mergeWorlds(db, type, ...devices);
    }
    const merged = versionsOn(db);
    await importInto(db, [HEAD, ...rows]);
    assert.deepEqual(versionsOn(db), merged);

    await importInto(db, [HEAD, ...rows.toReversed().map(it => `${it}Pit`)]);
    const {locationDesc, importKey} = await readDevice(
      db,
      devices[0].device.id,
    );
    assert.deepEqual(
      [locationDesc, importKey],
      ['Pit', devices[0].device.importKey],
    );

    await importInto(db, [
      HEAD,
      ...rows.map((it, at) => it.replace(/\w+,RP/, `N${at},RP`)),
    ]);
    assert.deepEqual(countLiving(db, 'customer', 'site', 'device'), [1, 1, 3]);
  });
}

test('typed-in records are found by the name, address and serial that lost a merge', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const duplicate = await storeDuplicate(db, world, {
    site: {address: '9 Oak Rd'},
    device: {serial: 'B200'},
  });
  for (const type of ['customer', 'site', 'device']) {
    await mergeWorlds(db, type, world, duplicate);
  }
  await importInto(db, [
    HEAD,
    '"Laundry, Harbor",,9 Oak Rd,B200,RP,',
    '"Laundry, Harbor",,9 Oak Rd,N1,RP,',
  ]);
  assert.deepEqual(countLiving(db, 'customer', 'site', 'device'), [1, 1, 2]);
});

test('a moved device is found, and the new rows of its old site stay there', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const {
    devices: [moved],
  } = await importInto(db, [HEAD, 'Acme,,1 Elm St,A100,RP,Pit']);
  await moveDevice(db, moved.device.id, world.site.id);
  const {records} = await importInto(db, [
    HEAD,
    'Acme,,1 Elm St,A100,RP,Pit',
    'Acme,,1 Elm St,N1,RP,',
  ]);
  assert.deepEqual(
    records.device.map(it => [it.serial, it.siteId]),
    [['N1', moved.site.id]],
  );
  await importInto(db, [HEAD, 'Acme,,1 Elm St,A100,RP,The pit']);
  assert.deepEqual(countLiving(db, 'site', 'device'), [2, 3]);
});

test('a device with no serial is found again, and is not taken for one of another type', async () => {
  const db = await openPhoneDatabase();
  await importInto(db, [HEAD, 'Acme,,1 Elm St,,AG,']);
  const {records} = await importInto(db, [
    HEAD,
    'Acme,,1 Elm St,,AVB,',
    'Acme,,1 Elm St,N/A,AG,',
  ]);
  assert.deepEqual(
    records.device.map(it => it.type),
    ['AVB'],
  );
});

test('a file does not take a customer who has come back off the lists again', async () => {
  const db = await openPhoneDatabase();
  const file = [
    'Customer,Serial,Type,Former customer: reason',
    'Acme,S1,RP,Sold up',
  ];
  const [{id, former}] = (await importInto(db, file)).records.customer;
  assert.equal(former.reason, 'Sold up');
  await updateRecord(db, 'customer', id, {former: null});
  assert.deepEqual((await importInto(db, file)).filled, []);
});

test('an authority is found again with “The” or “Corp” in its name', async () => {
  const db = await openPhoneDatabase();
  const head = 'Customer,Serial,Type,Water authority';
  await importInto(db, [head, 'Acme,S1,RP,Eastport Water']);
  await importInto(db, [head, 'Bravo,S2,RP,The Eastport Water Corp.']);
  assert.deepEqual(
    listLiving(db)
      .filter(it => it.type === 'authority')
      .map(it => it.record.name),
    ['Eastport Water'],
  );
});
