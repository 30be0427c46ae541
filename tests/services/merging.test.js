import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  listCustomers,
  addCustomerWithDevice,
  saveCustomer,
} from 'services/records/entry/customers';
import {
  listDevices,
  readDevice,
  saveDevice,
  setArchived,
} from 'services/records/entry/devices';
import {bookVisits} from 'services/records/due/bookingEdits';
import {listOpenVisits} from 'services/records/due/bookings';
import {moveDevice, moveSite} from 'services/records/entry/moves';
import {readSuccessor, restoreDevice} from 'services/records/entry/restoring';
import {
  listCustomerCandidates,
  listDeviceCandidates,
  listSiteCandidates,
} from 'services/records/merging/candidates';
import {markDistinct} from 'services/records/merging/distinctPairs';
import {
  findSimilarCustomers,
  listDuplicates,
} from 'services/records/merging/duplicates';
import {previewMerge} from 'services/records/merging/merge';
import {
  listHistory,
  newWithdrawal,
  readReportView,
  saveWithdrawal,
} from 'services/records/reports/reports';
import {readCurrent} from 'services/records/reports/testing';
import {listReports} from 'services/records/sending/reportLists';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {
  combineRecords,
  makeEnteredDue,
  plusDays,
  toLocalDay,
} from '../../domain/index.js';
import {openPhoneDatabase, storeWorld, versionsOn} from '../support/phone.js';
import {aCustomer, aDevice, aReport, aSite} from '../support/samples.js';
import {mergeWorlds, storeDuplicate} from '../support/duplicates.js';

const FORMER = {since: '2027-01-06', reason: 'Sold'};

async function setUp(fields, duplicateFields) {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, fields);
  const duplicate = await storeDuplicate(db, world, duplicateFields);
  async function addReport(of, reportFields) {
    const report = aReport(of, reportFields);
    await saveRecord(db, 'report', report);
    return report;
  }
  const listIds = async (list, filter) =>
    (await list(db, {search: '', page: 0, ...filter})).map(it => it.id);
  return {db, world, duplicate, addReport, listIds};
}

test('after a merge, either name, the email address and the mobile number find the one customer', async () => {
  const {db, world, duplicate, listIds} = await setUp(
    {},
    {customer: {name: 'Quay Holdings', phone: '555 0199'}},
  );
  await mergeWorlds(db, 'customer', world, duplicate);
  for (const search of [
    '',
    'harbor laundry',
    'quay',
    'office@harbor',
    '555 0199',
  ]) {
    assert.deepEqual(await listIds(listCustomers, {search}), [
      world.customer.id,
    ]);
  }
});

test('a contact that a merge put into the notes still finds the customer', async () => {
  const {db, world, duplicate, listIds} = await setUp(
    {
      customer: {
        phone: '555 0100',
        otherPhone: '555 0101',
        notes: 'Pays: late',
      },
      site: {contactPhone: '555 0102'},
    },
    {customer: {phone: '555 0198'}, site: {contactPhone: '555 0199'}},
  );
  await mergeWorlds(db, 'customer', world, duplicate);
  for (const search of ['555 0198', '555 0199']) {
    assert.deepEqual(await listIds(listCustomers, {search}), [
      world.customer.id,
    ]);
  }
  assert.deepEqual(await listIds(listCustomers, {search: 'late'}), []);
});

test('merging customers goes on to their site and device, whose reports stay as they are', async () => {
  const {db, world, duplicate, addReport, listIds} = await setUp(
    {},
    {site: {address: '14 Dock Street'}},
  );
  const reports = [
    await addReport(duplicate),
    await addReport(world, {testDate: '2026-07-01'}),
  ];
  await mergeWorlds(db, 'customer', world, duplicate);
  assert.equal((await readRecords(db, 'site')).length, 1);
  assert.deepEqual(await listIds(listDevices), [world.device.id]);
  const rows = await listHistory(db, {deviceId: world.device.id});
  assert.deepEqual(
    rows.map(it => [it.id, it.device.nextDue]),
    reports.map(it => [it.id, '2027-11-02']),
  );
  const view = await readReportView(db, reports[0].id, '2027-01-06');
  assert.deepEqual(
    [view.report, view.state, view.current.device.id],
    [reports[0], 'standing', world.device.id],
  );

  await saveWithdrawal(db, {
    ...newWithdrawal(reports[0]),
    reason: 'Wrong device',
  });
  assert.equal((await readDevice(db, world.device.id)).nextDue, '2027-07-01');
});

test('the preview asks where two values differ, and the answers are what is saved', async () => {
  const {db, world, duplicate} = await setUp(
    {site: {accountNo: '1'}},
    {site: {accountNo: '2', accessNotes: 'Dog'}, device: {sizeMm: 25}},
  );
  const before = versionsOn(db);
  const steps = await previewMerge(db, {
    type: 'customer',
    keptId: world.customer.id,
    otherId: duplicate.customer.id,
  });
  assert.deepEqual(
    steps.map(step => step.questions.map(it => it.field)),
    [['name'], ['accountNo'], ['sizeMm']],
  );
  assert.deepEqual(versionsOn(db), before);
  await mergeWorlds(db, 'customer', world, duplicate, {
    [duplicate.site.id]: {accountNo: 'other'},
    [duplicate.device.id]: {apart: true},
  });
  const {site, sizeMm} = await readDevice(db, duplicate.device.id);
  assert.deepEqual(
    [site, sizeMm],
    [
      {
        ...world.site,
        mergeId: site.mergeId,
        accountNo: '2',
        accessNotes: 'Dog',
      },
      25,
    ],
  );
});

test('a merged device is in service, and due as the one that was tested last unless the other date is chosen', async () => {
  for (const [answer, expected] of [
    [undefined, '2027-11-02'],
    ['kept', '2026-12-01'],
  ]) {
    const {db, world, duplicate, addReport} = await setUp({
      device: {archived: true, enteredDue: makeEnteredDue('2026-12-01')},
    });
    await addReport(duplicate);
    await mergeWorlds(db, 'device', world, duplicate, {
      [duplicate.device.id]: {nextDue: answer},
    });
    const {nextDue, archived} = await readDevice(db, world.device.id);
    assert.deepEqual([nextDue, archived], [expected, false]);
  }
});

test('a merge that would cut notes short, or whose record is gone, changes nothing', async () => {
  const {db, world, duplicate} = await setUp(
    {device: {notes: 'a'.repeat(1500)}},
    {device: {notes: 'b'.repeat(1500)}},
  );
  const before = versionsOn(db);
  await assert.rejects(
    mergeWorlds(db, 'customer', world, duplicate),
    /notes are too long/,
  );
  await assert.rejects(
    mergeWorlds(db, 'customer', world, {customer: aCustomer()}),
    /merged or deleted/,
  );
  assert.deepEqual(versionsOn(db), before);
});

test('a device moves to another customer’s site with its history, and its reports are found as printed', async () => {
  const {db, world, duplicate, addReport, listIds} = await setUp(
    {},
    {customer: {name: 'Quay Holdings'}, site: {address: '9 Mill Ln'}},
  );
  const report = await addReport(world);
  await moveDevice(db, world.device.id, duplicate.site.id);
  await updateRecord(db, 'device', world.device.id, {type: 'DC'});
  const {customer, nextDue} = await readDevice(db, world.device.id);
  assert.deepEqual([customer, nextDue], [duplicate.customer, '2027-11-02']);
  for (const search of ['harbor laundry', '14 dock rpz', 'quay']) {
    assert.deepEqual(await listIds(listReports, {search}), [report.id]);
  }
});

test('a report prints its device’s own account number, and after a sale never the seller’s', async () => {
  const {db, world, duplicate} = await setUp({
    site: {accountNo: 'S1'},
    device: {accountNo: 'D1'},
  });
  const readPrinted = async () =>
    aReport({...world, ...(await readCurrent(db, world.device.id))}).frozen
      .header.site.accountNo;
  await moveSite(db, world.site.id, duplicate.customer.id, {
    keepAccountNo: true,
  });
  assert.equal(await readPrinted(), 'D1');
  await moveSite(db, world.site.id, world.customer.id, {accountNo: 'S2'});
  assert.equal(await readPrinted(), 'S2');
  await moveDevice(db, world.device.id, duplicate.site.id, {accountNo: 'D2'});
  assert.equal(await readPrinted(), 'D2');
  await moveSite(db, duplicate.site.id, world.customer.id);
  assert.equal(await readPrinted(), '');
});

test('a former customer or site is off the lists until it is brought back, and what was archived stays so', async () => {
  for (const type of ['customer', 'site']) {
    const {db, world, duplicate, listIds} = await setUp();
    await moveDevice(db, duplicate.device.id, world.site.id);
    await setArchived(db, duplicate.device.id, true);
    await updateRecord(db, type, world[type].id, {former: FORMER});
    await updateRecord(db, 'device', world.device.id, {notes: 'Edited since'});
    assert.deepEqual(await listIds(listDevices), []);
    assert.deepEqual(
      await listIds(listCustomers, {former: true}),
      type === 'site' ? [] : [world.customer.id],
    );
    assert.equal(
      (await listIds(listCustomers, {former: false})).includes(
        world.customer.id,
      ),
      type === 'site',
    );
    await updateRecord(db, type, world[type].id, {former: null});
    assert.deepEqual(await listIds(listDevices), [world.device.id]);

    await updateRecord(db, type, world[type].id, {former: FORMER});
    await moveSite(db, world.site.id, duplicate.customer.id);
    assert.deepEqual(await listIds(listDevices), [world.device.id]);
  }
});

test('a likely duplicate is pointed out by name, address, phone or email, and both can be saved', async () => {
  const {db, world, duplicate} = await setUp(
    {
      customer: {
        name: 'Mary Jones',
        phone: '555 0100',
        otherPhone: '(617) 555-0142 / Mary',
      },
    },
    {customer: {name: 'Oak Dental'}, site: {city: 'Ashby'}},
  );
  const findReasons = async (fields, site) =>
    (await findSimilarCustomers(db, {id: '', name: '', ...fields}, site)).map(
      it => `${it.name}: ${it.reasons.sort()}`,
    );
  assert.deepEqual(
    await findReasons(
      {name: 'Jones, Mary'},
      {address: '14 Dock Street', city: ''},
    ),
    ['Mary Jones: address,name', 'Oak Dental: address'],
  );
  assert.deepEqual(await findReasons({address: '14 Dock St, Eastport'}), [
    'Mary Jones: address',
  ]);
  assert.deepEqual(await findReasons({phone: '+1 617 555 0142'}), [
    'Mary Jones: phone',
  ]);
  assert.deepEqual(await findReasons({email: 'Office@harbor.example'}), [
    'Mary Jones: email',
  ]);
  assert.deepEqual(await findReasons({name: 'Mark Jones'}), []);
  assert.deepEqual(await listDuplicates(db, {page: 0}), []);

  await saveCustomer(db, {...duplicate.customer, phone: '555-0142'});
  const [pair, ...more] = await listDuplicates(db, {page: 0});
  assert.deepEqual(
    [[pair.kept.name, pair.other.name].sort(), pair.reasons, more],
    [['Mary Jones', 'Oak Dental'], ['phone'], []],
  );
  await mergeWorlds(db, 'customer', world, duplicate);
  assert.deepEqual(await listDuplicates(db, {page: 0}), []);
});

test('two customers who are not the same are no longer pointed out, also after one is merged', async () => {
  const {db, world, duplicate} = await setUp();
  const tenant = await storeDuplicate(db, world, {customer: {name: 'Abbey'}});
  const listPairs = async () =>
    (await listDuplicates(db, {page: 0})).map(({kept, other}) =>
      [kept.name, other.name].sort(),
    );
  assert.equal((await listPairs()).length, 3);
  await markDistinct(db, [tenant.customer.id, duplicate.customer.id]);
  assert.deepEqual(await listPairs(), [
    ['Harbor Laundry', 'Laundry, Harbor'],
    ['Abbey', 'Harbor Laundry'],
  ]);
  await mergeWorlds(db, 'customer', world, duplicate);
  assert.deepEqual(await listPairs(), []);
  assert.deepEqual(
    await findSimilarCustomers(db, world.customer, world.site),
    [],
  );
});

test('a property manager’s customers are no duplicates, and many namesakes give a pair each', async () => {
  const db = await openPhoneDatabase();
  for (let n = 0; n < 50; n += 1) {
    const name = n < 40 ? 'Quay Stores' : `Block ${n}`;
    await saveRecord(db, 'customer', aCustomer({name, phone: '555 0100'}));
  }
  const pages = await Promise.all(
    [0, 1, 2].map(page => listDuplicates(db, {page})),
  );
  assert.deepEqual(
    pages.map(it => it.length),
    [30, 9, 0],
  );
  assert.equal(new Set(pages.flat().map(it => it.id)).size, 39);
});

test('a picker offers the duplicate first, and a search finds any other', async () => {
  const {db, world, duplicate, listIds} = await setUp();
  const unlike = await storeDuplicate(db, world, {
    customer: {name: 'Abbey'},
    site: {address: '1 Mill Ln'},
    device: {serial: 'Z9'},
  });
  const lists = {
    customer: listCustomerCandidates,
    site: listSiteCandidates,
    device: listDeviceCandidates,
  };
  for (const [type, list] of Object.entries(lists)) {
    const except = world[type].id;
    assert.equal((await listIds(list, {except}))[0], duplicate[type].id);
    assert.deepEqual(await listIds(list, {except, search: 'harbor'}), [
      duplicate[type].id,
    ]);
    assert.deepEqual(await listIds(list, {except, search: 'abbey'}), [
      unlike[type].id,
    ]);
  }
});

test('choosing the customer who exists keeps what was typed, and adds no second site at one address', async () => {
  const {db, world} = await setUp();
  const typed = aCustomer({email: null, phone: '555 0199'});
  const site = aSite({
    customerId: typed.id,
    address: '14 dock street',
    region: 'MA',
  });
  const device = aDevice({siteId: site.id, serial: 'B2'});
  await addCustomerWithDevice(db, {
    customer: combineRecords('customer', world.customer, typed),
    site,
    device,
  });
  const saved = await readDevice(db, device.id);
  assert.deepEqual(saved.customer, {...world.customer, phone: '555 0199'});
  assert.deepEqual([saved.site.id, saved.site.region], [world.site.id, 'MA']);
});

test('a renamed customer keeps the old name as an alias', async () => {
  const {db, world} = await setUp();
  await saveCustomer(db, {...world.customer, name: 'Quay'}, world.customer);
  assert.deepEqual(
    (await readRecord(db, 'customer', world.customer.id)).aliases,
    ['Harbor Laundry'],
  );
});

test('restoring a device that was replaced twice can archive the one in its place', async () => {
  const {db, world} = await setUp();
  let last = world.device;
  for (const serial of ['B2', 'C3']) {
    last = aDevice({siteId: world.site.id, serial, replacesId: last.id});
    await saveDevice(db, last);
  }
  assert.equal((await readSuccessor(db, world.device.id)).id, last.id);
  await restoreDevice(db, world.device.id, last.id);
  const devices = await readRecords(db, 'device', 'AND siteId = ? AND listed', [
    world.site.id,
  ]);
  assert.deepEqual(devices, [world.device]);
});

test('a booked visit follows its device through each move and merge, and one of 0.2.0 gains no device', async () => {
  const today = toLocalDay(new Date());
  const bookedFor = plusDays(today, 3);
  const device = {enteredDue: makeEnteredDue(bookedFor)};
  const bookers = [
    (db, duplicate) =>
      bookVisits(db, {devices: [duplicate.device], bookedFor, today}),
    (db, {site: {id}}) =>
      saveRecord(db, 'booking', {id, siteId: id, bookedFor, dueBy: bookedFor}),
  ];
  for (const book of bookers) {
    for (const type of ['customer', 'site', 'device', null]) {
      const {db, world, duplicate} = await setUp({device}, {device});
      await saveDevice(
        db,
        aDevice({...device, siteId: world.site.id, serial: 'B2'}),
      );
      await book(db, duplicate);
      await (type
        ? mergeWorlds(db, type, world, duplicate)
        : moveDevice(db, duplicate.device.id, world.site.id));
      const visits = await listOpenVisits(db, 'siteId', [world.site.id], today);
      assert.deepEqual(
        visits.map(({booking, awaitedIds}) => [
          booking.bookedFor,
          booking.siteId,
          awaitedIds,
        ]),
        [[bookedFor, world.site.id, [(type ? world : duplicate).device.id]]],
      );
    }
  }
});
