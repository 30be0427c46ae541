import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listDueSiteIds, listDueSites} from 'services/records/due/lists';
import {listCustomers} from 'services/records/entry/customers';
import {listDevices} from 'services/records/entry/devices';
import {listToFile} from 'services/records/sending/filing';
import {listReports} from 'services/records/sending/reportLists';
import {edit} from 'services/storage/edits';
import {openPhoneDatabase} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {
  aCustomer,
  aDevice,
  aReport,
  aSite,
  aWorld,
} from '../support/samples.js';

const {below, pick} = randomFrom(20);
const some = (most, make) => Array.from({length: 1 + below(most)}, make);

// Few words, in both cases, so that many rows tie across the end of a page.
const aWord = () => pick(['ash', 'Birch', 'cedar', 'Elm', 'FIR', 'oak']);

const db = await openPhoneDatabase();
const world = aWorld({tester: {id: db.accountId}});
const customer = Array.from({length: 40}, () => aCustomer({name: aWord()}));
const site = customer.flatMap(({id}) =>
  some(3, () =>
    aSite({
      customerId: id,
      authorityId: world.authority.id,
      label: '',
      address: aWord(),
      city: aWord(),
    }),
  ),
);
const device = site.flatMap(({id}) =>
  some(2, () => aDevice({siteId: id, serial: aWord(), locationDesc: aWord()})),
);
// Each prints names that its device, site and customer no longer have.
const report = device.map(it =>
  aReport(
    {
      ...world,
      customer: pick(customer),
      site: pick(site),
      device: {...it, serial: aWord()},
    },
    {testDate: `2025-0${1 + below(9)}-15`, typed: {cv1: pick(['4.0', '6.0'])}},
  ),
);
await edit(db, () =>
  Object.entries({
    authority: [world.authority],
    gauge: [world.gauge],
    customer,
    site,
    device,
    report,
  }).flatMap(([type, records]) => records.map(record => ({type, record}))),
);

const OVERDUE = {list: 'overdue', today: '2027-01-06'};

const OF_SITE = {
  customer: row => row.customer.name,
  site: row => row.site.address,
};

const OF_REPORT = {
  customer: row => row.frozen.header.customer.name,
  site: row => row.frozen.header.site.address,
  serial: row => row.frozen.header.device.serial,
  tested: row => row.testDate,
  result: row => row.result,
};

/** Each list, its filter, the records that it holds, and the value of a row for each sort. */
const LISTS = {
  'a due list': [
    listDueSites,
    OVERDUE,
    site,
    {
      ...OF_SITE,
      suburb: row => row.site.city,
      devices: row => row.count,
      due: row => row.firstDue,
    },
  ],
  customers: [
    listCustomers,
    {},
    customer,
    {
      name: row => row.name,
      sites: row => row.siteCount,
      devices: row => row.deviceCount,
      due: row => row.nextDue,
    },
  ],
  devices: [
    listDevices,
    {},
    device,
    {
      ...OF_SITE,
      serial: row => row.serial,
      location: row => row.locationDesc,
      due: row => row.retestBy ?? row.nextDue,
    },
  ],
  reports: [listReports, {}, report, OF_REPORT],
  'To file': [listToFile, {authorityId: world.authority.id}, report, OF_REPORT],
};

async function readWhole(list, filter, page = 0) {
  const rows = await list(db, {...filter, page});
  return rows.length > 0
    ? [...rows, ...(await readWhole(list, filter, page + 1))]
    : [];
}

const listIds = rows => rows.map(row => row.id).sort();

for (const [name, [list, filter, records, sorts]] of Object.entries(LISTS)) {
  test(`${name}: every column sorts the whole list both ways, with each row on one page`, async () => {
    for (const [by, getValue] of Object.entries(sorts)) {
      for (const descending of [false, true]) {
        const rows = await readWhole(list, {...filter, sort: {by, descending}});
        const values = rows.map(row => String(getValue(row)).toLowerCase());
        const sorted = [...values].sort();
        assert.deepEqual(values, descending ? sorted.reverse() : sorted, by);
        assert.deepEqual(listIds(rows), listIds(records), by);
      }
    }
  });
}

test('the ids of a due list are those of all its pages', async () => {
  const filter = {...OVERDUE, search: 'oak'};
  const ids = await listDueSiteIds(db, filter);
  assert.ok(ids.length > 30 && ids.length < site.length);
  assert.deepEqual(ids.sort(), listIds(await readWhole(listDueSites, filter)));
});
