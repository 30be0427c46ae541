import assert from 'node:assert/strict';
import {test} from 'node:test';
import times from 'lodash/times.js';
import {listCustomers} from 'services/records/entry/customers';
import {listDevices, setArchived} from 'services/records/entry/devices';
import {moveDevice, moveSite} from 'services/records/entry/moves';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {readTopMatches} from 'services/records/search/matches';
import {readRecords} from 'services/storage/reads';
import {deviceSearch, reportSearch} from 'services/records/search/search';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {
  aCustomer,
  aDevice,
  aDraft,
  aReport,
  aSite,
} from '../support/samples.js';

const REPORT_ID = '1a2b3c4d-0000-4000-8000-000000000001';

async function setUp() {
  const db = await openPhoneDatabase();
  const hospital = await storeWorld(db, {
    customer: {
      name: 'St. Mary’s Hospital & Clinic',
      contactName: "Zoë O'Brien",
      phone: '555-010-2200 / Dana, (555) 010 7731',
      email: 'plant@marys.example',
      otherEmails: ['ap@billing.example'],
    },
    site: {
      label: 'East wing',
      region: 'MA',
      accountNo: '88-40412',
      contactName: 'Ruiz',
      contactPhone: '0412 345 678',
    },
    device: {
      type: 'RPDA',
      serial: 'H-20 179',
      meterNo: 'M77',
      make: 'Zurn Wilkins',
      model: '975-XL2',
      locationDesc: 'Boiler room',
      authorityRef: 'BF/9001',
      bypass: {serial: 'BP 310'},
    },
  });
  const dairy = await storeWorld(db, {
    customer: {name: '100% Dairy'},
    site: {address: '80 Ridge Ln'},
    device: {serial: 'X9'},
  });
  await saveRecord(db, 'report', aReport(hospital, {id: REPORT_ID}));
  await saveRecord(db, 'report', aReport(dairy, {testDate: '2026-03-04'}));
  return {db, hospital, dairy};
}

/** The serials that a search finds. Customers and reports have to agree with them. */
async function find(db, search) {
  const devices = await listDevices(db, {search, page: 0});
  const customers = await listCustomers(db, {search, page: 0});
  const {sql, params} = reportSearch(search);
  const reports = await readRecords(db, 'report', sql, params);
  const sorted = (rows, pick) => rows.map(pick).sort();
  assert.deepEqual(
    [sorted(customers, it => it.id), sorted(reports, it => it.deviceId)],
    [sorted(devices, it => it.customer.id), sorted(devices, it => it.id)],
    search,
  );
  return sorted(devices, it => it.serial);
}

const FINDS_THE_HOSPITAL = {
  'a name, whatever its case, accents and punctuation': [
    'obrien',
    'o’brien',
    'O Brien',
    'ZOE',
    'st marys',
    'hospital and clinic',
  ],
  'a serial, meter or reference number, however it is spaced': [
    'H20179',
    'h-20179',
    '20 179',
    'm77',
    'bf9001',
    'bp310',
    '8840412',
  ],
  'a caller’s number, with or without its country code': [
    '5550102200',
    '+1 (555) 010-2200',
    '\u202a+1 555‑010‑7731\u202c',
    '010-7731',
    '+61 412 345 678',
  ],
  'any of its email addresses': ['plant@marys.example', 'ap@billing'],
  'its street, written out or not': ['14 Dock Street', '14 dock st.'],
  'its type, location, make and model': [
    'hospital rpda',
    'hospital boiler',
    'wilkins 975xl2',
    'boiler east ruiz',
  ],
  'a report’s number, its start or its second half': [
    '20261102-1A2B3C4D',
    '20261102-1',
    '20261102',
    '1a2b3c4d',
    'hospital 20261102',
  ],
};

for (const [what, searches] of Object.entries(FINDS_THE_HOSPITAL)) {
  test(`a record is found by ${what}`, async () => {
    const {db} = await setUp();
    for (const search of searches) {
      assert.deepEqual(await find(db, search), ['H-20 179'], search);
    }
  });
}

test('every word has to match, within one value, and SQL’s wildcards are only punctuation', async () => {
  const {db} = await setUp();
  for (const search of [
    'dairy boiler',
    'dairy 1a2b3c4d',
    'm77bf',
    'd_iry',
    'd%y',
    "x' OR 1=1 --",
  ]) {
    assert.deepEqual(await find(db, search), [], search);
  }
  assert.deepEqual(await find(db, '100%'), ['X9']);
  assert.deepEqual(await find(db, 'eastport'), ['H-20 179', 'X9']);
  assert.deepEqual(await find(db, ' - '), ['H-20 179', 'X9']);
  assert.equal((await find(db, '20261102 '.repeat(22))).length, 1);
});

test('an archived device is found only among the archived', async () => {
  const {db, dairy} = await setUp();
  await setArchived(db, dairy.device.id, true);
  const count = async archived =>
    (await listDevices(db, {search: 'x9', archived, page: 0})).length;
  assert.deepEqual([await count(false), await count(true)], [0, 1]);
});

test('a customer’s row has the site that was searched for', async () => {
  const {db, dairy} = await setUp();
  const customerId = dairy.customer.id;
  await saveRecord(db, 'site', aSite({customerId, address: '9 Quarry Rd'}));
  const row = async search => {
    const [{site, siteCount}] = await listCustomers(db, {search, page: 0});
    return [site.address, siteCount];
  };
  assert.deepEqual(await row(''), ['80 Ridge Ln', 2]);
  assert.deepEqual(await row('dairy quarry'), ['9 Quarry Rd', 2]);
});

test('the top matches are completed reports by number, and customers by their own or their sites’ text', async () => {
  const {db, hospital} = await setUp();
  const id = '1a2b3c4d-0000-4000-8000-000000000002';
  await saveRecord(db, 'report', aDraft(hospital, {id}));
  const count = async search => {
    const {reports, customers, moreCustomers} = await readTopMatches(
      db,
      search,
    );
    return [reports.length, customers.length, moreCustomers];
  };
  assert.deepEqual(await count('1A2B3C4D'), [1, 0, false]);
  assert.deepEqual(await count('dairy 1A2B3C4D'), [0, 0, false]);
  assert.deepEqual(await count('marys dock'), [0, 1, false]);
  assert.deepEqual(await count('h20179'), [0, 0, false]);
  await storeWorld(db);
  await storeWorld(db);
  assert.deepEqual(await count('eastport'), [0, 3, true]);
});

test('devices that fall due together are listed by site, in the order of its round', async () => {
  const db = await openPhoneDatabase();
  const rooms = ['Room 2', 'Room 10', 'Yard', ''];
  for (const {site} of [await storeWorld(db), await storeWorld(db)]) {
    for (const locationDesc of rooms.slice(0, -1)) {
      await saveRecord(db, 'device', aDevice({siteId: site.id, locationDesc}));
    }
  }
  const devices = await listDevices(db, {page: 0});
  assert.deepEqual(
    devices.map(it => it.locationDesc),
    [...rooms, ...rooms],
  );
});

test('rare and common words, in any mix, find just the devices that have them all', async () => {
  const db = await openPhoneDatabase();
  const {pick, chance, below} = randomFrom(1);
  const common = ['oak', 'elm', 'ash'];
  const rare = ['quay', 'wharf', 'jetty', 'pier'];
  const word = () => pick(chance(0.03) ? rare : common);
  const customers = times(150, () => aCustomer({name: word(), email: null}));
  const sites = times(200, () =>
    aSite({customerId: pick(customers).id, address: word()}),
  );
  const devices = times(300, () =>
    aDevice({siteId: pick(sites).id, locationDesc: word()}),
  );
  await edit(db, () =>
    Object.entries({customer: customers, site: sites, device: devices}).flatMap(
      ([type, records]) => records.map(record => ({type, record})),
    ),
  );
  const listOwnWords = device => {
    const site = sites.find(({id}) => id === device.siteId);
    const {name} = customers.find(({id}) => id === site.customerId);
    return [name, site.address, device.locationDesc];
  };
  for (let round = 0; round < 100; round++) {
    const words = times(1 + below(3), () => pick([...common, ...rare]));
    const {sql, params} = deviceSearch(words.join(' '));
    assert.deepEqual(
      (await readRecords(db, 'device', sql, params)).map(it => it.id).sort(),
      devices
        .filter(it => words.every(each => listOwnWords(it).includes(each)))
        .map(it => it.id)
        .sort(),
      words.join(' '),
    );
  }
});

test('a device is found by what it, its site and its customer are called now', async () => {
  const {db, hospital, dairy} = await setUp();
  const finds = async search =>
    (await listDevices(db, {search: `x9 ${search}`, page: 0})).length === 1;
  await saveRecord(db, 'device', {...dairy.device, locationDesc: 'Pump shed'});
  await updateRecord(db, 'site', dairy.site.id, {address: '9 Quarry Rd'});
  await updateRecord(db, 'customer', dairy.customer.id, {name: 'Creamery'});
  const findEach = () =>
    Promise.all(['pump quarry', 'creamery', 'hospital', 'ridge'].map(finds));
  assert.deepEqual(await findEach(), [true, true, false, false]);
  await moveSite(db, dairy.site.id, hospital.customer.id);
  assert.deepEqual(await findEach(), [true, false, true, false]);
  const [owner] = await listCustomers(db, {search: 'x9', page: 0});
  assert.equal(owner.id, hospital.customer.id);
  await moveDevice(db, dairy.device.id, hospital.site.id);
  assert.deepEqual(await findEach(), [false, false, true, false]);
});

/** Stores a tested device for each value, at a place of its own. The value is in no other field. */
async function storeEach(values, toFields) {
  const db = await openPhoneDatabase();
  for (const [place, value] of values.entries()) {
    const device = {serial: `X${place}`};
    const world = await storeWorld(db, {device, ...toFields(value)});
    await saveRecord(db, 'report', aReport(world));
  }
  return db;
}

test('a word is found by its abbreviation, and the other way round', async () => {
  const pairs = [
    ['Mount Pleasant', 'Mt Pleasant'],
    ['Saint Kilda', 'St. Kilda'],
    ['Fort Worth', 'Ft Worth'],
    ['North Dock', 'N Dock'],
    ['South Quay', 'Sth Quay'],
    ['North-West Pier', 'N.W. Pier'],
    ['Highway 61', 'Hwy 61'],
    ['Elm Terrace', 'Elm Tce'],
  ];
  for (const side of [0, 1]) {
    const db = await storeEach(pairs, it => ({site: {address: it[side]}}));
    for (const [place, pair] of pairs.entries()) {
      assert.deepEqual(await find(db, pair[1 - side]), [`X${place}`], pair[0]);
    }
    assert.deepEqual(await find(db, 'moun'), ['X0']);
    assert.deepEqual(await find(db, 'North Quay'), []);
  }
});

test('a number in any phone field is found with or without its country code', async () => {
  const pairs = [
    ['+64 9 555 0100', '095550100'],
    ['+61 412 345 678', '0412 345 678'],
    ['+44 (0)20 7946 0958', '(020) 7946 0958'],
    ['+1 617 555 0142', '617.555.0142'],
  ];
  const fields = [
    phone => ({customer: {phone}}),
    otherPhone => ({customer: {otherPhone}}),
    contactPhone => ({site: {contactPhone}}),
  ];
  for (const toFields of fields) {
    for (const side of [0, 1]) {
      const db = await storeEach(pairs, it => toFields(`Dana ${it[side]} x2`));
      for (const [place, pair] of pairs.entries()) {
        assert.deepEqual(await find(db, pair[1 - side]), [`X${place}`]);
      }
      assert.deepEqual(await find(db, '09555'), ['X0']);
    }
  }
});

test('a phrase ranks above whole words, and those above parts of words, unless a sort is chosen', async () => {
  const best = ['10 Elm Street', '10 Elm Rd', '110 Elm Rd', '210 Helm Rd'];
  const db = await storeEach(best, address => ({
    customer: {name: 'ZYXW'[best.indexOf(address)], phone: '555 0100'},
    site: {address},
  }));
  const list = async (read, search, sort) =>
    (await read(db, {search, sort, page: 0})).map(it => it.site.address);
  for (const search of ['10 Elm St', '10 elm street, eastport']) {
    assert.deepEqual(await list(listDevices, search), best);
    assert.deepEqual(await list(listCustomers, search), best);
    const {customers} = await readTopMatches(db, search);
    assert.equal(customers[0].site.address, best[0]);
  }
  const byName = [...best].reverse();
  assert.deepEqual(await list(listCustomers, '10 elm', {by: 'name'}), byName);
  assert.deepEqual(await list(listDevices, '10 elm', {by: 'customer'}), byName);
});

test('a whole serial ranks first, and no device is on two pages', async () => {
  const db = await openPhoneDatabase();
  const {site, device} = await storeWorld(db, {device: {serial: 'H-20 179'}});
  await edit(db, () =>
    times(40, n => ({
      type: 'device',
      record: aDevice({
        siteId: site.id,
        serial: `H20179${n}`,
        locationDesc: 'Attic',
      }),
    })),
  );
  for (const search of ['h20179', 'H-20 179']) {
    const pages = [0, 1].map(page => listDevices(db, {search, page}));
    const ids = (await Promise.all(pages)).flat().map(it => it.id);
    assert.deepEqual(
      [ids[0], ids.length, new Set(ids).size],
      [device.id, 41, 41],
    );
  }
});

test('a customer with the word in their name comes before one who is only on such a street', async () => {
  const {db} = await setUp();
  await storeWorld(db, {customer: {name: 'Ridge School'}});
  const found = await listCustomers(db, {search: 'ridge', page: 0});
  assert.deepEqual(
    found.map(it => it.name),
    ['Ridge School', '100% Dairy'],
  );
});
