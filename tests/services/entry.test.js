import assert from 'node:assert/strict';
import {test} from 'node:test';
import {toLocalDay, makeEnteredDue} from 'domain/index';
import {
  findLikeAuthorities,
  suggestAuthority,
} from 'services/records/entry/authorities';
import {
  addCustomerWithDevice,
  listCustomers,
} from 'services/records/entry/customers';
import {readDevice, saveDevice} from 'services/records/entry/devices';
import {saveRecord} from 'services/storage/edits';
import {
  readRemovalQuestion,
  removalObstacle,
  removeRecord,
} from 'services/records/entry/removal';
import {moveSite, moveSiteToNew} from 'services/records/entry/moves';
import {readPlace} from 'services/records/entry/sites';
import {openPhoneDatabase, storeWorld, versionsOn} from '../support/phone.js';
import {
  aCustomer,
  aDevice,
  aDraft,
  aReport,
  aSite,
} from '../support/samples.js';

async function setUp(fields) {
  const db = await openPhoneDatabase();
  return {db, world: await storeWorld(db, fields)};
}

test('a new customer, site and device are stored together or not at all', async () => {
  const db = await openPhoneDatabase();
  const customer = aCustomer();
  const site = aSite({customerId: customer.id, region: 'MA'});
  const device = aDevice({siteId: site.id});
  await assert.rejects(
    addCustomerWithDevice(db, {
      customer,
      site,
      device: {...device, serial: ''},
    }),
    /serial/,
  );
  assert.deepEqual(versionsOn(db), []);
  await addCustomerWithDevice(db, {customer, site, device});
  assert.equal(
    (await readDevice(db, device.id)).customer.address,
    '14 Dock St, Eastport MA 02138',
  );
});

test('the authority of most sites in a town is suggested, but not from another region’s town', async () => {
  const {db, world} = await setUp({site: {city: 'St. Paul', region: 'MN'}});
  const other = await storeWorld(db, {site: {city: 'St Paul', region: 'NE'}});
  const addSite = fields =>
    saveRecord(db, 'site', aSite({customerId: world.customer.id, ...fields}));
  await addSite({
    city: 'ST PAUL',
    region: 'MN',
    authorityId: world.authority.id,
  });
  await addSite({city: '', authorityId: world.authority.id});
  await addSite({city: 'Ashby'});
  const suggest = (city, region = '') => suggestAuthority(db, {city, region});
  assert.equal(await suggest('st paul '), world.authority.id);
  assert.equal(await suggest('St Paul', 'ne'), other.authority.id);
  for (const [city, region] of [['St Paul', 'OR'], ['St'], [''], ['Ashby']]) {
    assert.equal(await suggest(city, region), null, city);
  }
});

test('a second authority of the same name is found', async () => {
  const {db, world} = await setUp();
  const count = async fields =>
    (await findLikeAuthorities(db, {id: '', ...fields})).length;
  assert.equal(await count({name: 'The eastport water co.'}), 1);
  assert.equal(await count({name: 'Eastport Sewer'}), 0);
  assert.equal(await count(world.authority), 0);
});

test('a site moves to a new owner, and its present one is not offered', async () => {
  const {db, world} = await setUp();
  const buyer = aCustomer({name: 'Harbor Holdings'});
  await moveSiteToNew(db, world.site.id, buyer);
  assert.equal((await readPlace(db, world.site.id)).customer.id, buyer.id);
  const offered = await listCustomers(db, {
    search: 'harbor',
    except: buyer.id,
    page: 0,
  });
  assert.deepEqual(
    offered.map(it => it.name),
    ['Harbor Laundry'],
  );
});

test('a replacement is due on the day that it is entered, and it and the old device name each other', async context => {
  context.mock.timers.enable({apis: ['Date'], now: new Date(2027, 0, 6, 12)});
  const {db, world} = await setUp();
  const next = aDevice({
    siteId: world.site.id,
    serial: 'B2',
    replacesId: world.device.id,
  });
  await saveDevice(db, next, next);
  const [old, added] = await Promise.all(
    [world.device, next].map(({id}) => readDevice(db, id)),
  );
  assert.deepEqual(
    [
      old.archived,
      old.replacedBy.serial,
      old.replaces,
      added.replaces.serial,
      added.nextDue,
    ],
    [true, 'B2', null, 'A4471', toLocalDay(new Date())],
  );
});

test('deleting its last replacement brings a device back, and the question says so', async () => {
  const {db, world} = await setUp();
  const [first, second] = ['B2', 'B3'].map(serial =>
    aDevice({siteId: world.site.id, serial, replacesId: world.device.id}),
  );
  await saveDevice(db, first);
  await saveDevice(db, second);
  async function remove({id}) {
    const {body} = await readRemovalQuestion(db, 'device', id);
    await removeRecord(db, 'device', id);
    const {archived, replacedBy} = await readDevice(db, world.device.id);
    return [body.includes('A4471'), archived, replacedBy?.serial];
  }
  assert.deepEqual(await remove(first), [false, true, 'B3']);
  assert.deepEqual(await remove(second), [true, false, undefined]);
});

test('a tested device’s due date can be edited, and cleared again', async context => {
  context.mock.timers.enable({apis: ['Date'], now: new Date(2027, 0, 6, 12)});
  const {db, world} = await setUp();
  await saveRecord(db, 'report', aReport(world));
  const dueAfter = async enteredDue => {
    const base = await readDevice(db, world.device.id);
    await saveDevice(db, {...base, enteredDue}, base);
    return (await readDevice(db, base.id)).nextDue;
  };
  assert.equal(await dueAfter(makeEnteredDue('2027-05-01')), '2027-05-01');
  assert.equal(await dueAfter(null), '2027-11-02');
});

test('a device with only a draft says how to delete it', async () => {
  const {db, world} = await setUp();
  const obstacle = () => removalObstacle(db, 'device', world.device.id);
  const draft = aDraft(world);
  await saveRecord(db, 'report', draft);
  assert.match(await obstacle(), /Discard draft/);
  await removeRecord(db, 'report', draft.id);
  assert.equal(await obstacle(), null);
  await saveRecord(db, 'report', aDraft(world));
  await saveRecord(db, 'report', aReport(world));
  assert.match(await obstacle(), /only be archived/);
});

test('a moved site loses the old owner’s contact, unless it is kept', async () => {
  const site = {
    contactName: 'Dana',
    contactPhone: '555 0199',
    contactEmail: 'dana@harbor.example',
  };
  const {db, world} = await setUp({site});
  const {id} = world.site;
  const readContact = async () => {
    const place = await readPlace(db, id);
    return Object.keys(site).map(field => place.site[field]);
  };
  await moveSiteToNew(db, id, aCustomer(), {keepContact: true});
  await moveSite(db, id, world.customer.id, {keepContact: true});
  assert.deepEqual(await readContact(), Object.values(site));
  const buyer = aCustomer();
  await moveSiteToNew(db, id, buyer);
  assert.deepEqual(await readContact(), ['', '', null]);
  await saveRecord(db, 'site', {...world.site, customerId: buyer.id});
  await moveSite(db, id, world.customer.id);
  assert.deepEqual(await readContact(), ['', '', null]);
});
