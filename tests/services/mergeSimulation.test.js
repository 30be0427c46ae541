import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookVisits} from 'services/records/due/bookingEdits';
import {listOpenVisits} from 'services/records/due/bookings';
import {readDevice} from 'services/records/entry/devices';
import {moveDevice, moveSite} from 'services/records/entry/moves';
import {previewMerge, saveMerge} from 'services/records/merging/merge';
import {listHistory} from 'services/records/reports/reports';
import {saveRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {readSyncCounts} from 'services/storage/unsent';
import {v5} from 'uuid';
import {plusDays, toLocalDay} from '../../domain/index.js';
import {runReminderJob} from '../../server/reminders/job.js';
import {openPhone, storeWorld, versionsOn} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {aCustomer, aDevice, aReport, aSite} from '../support/samples.js';
import {serve} from '../support/server.js';
import {NOTHING_WAITS, openWatchedPhone} from '../support/twoPhones.js';

const SEEDS = Number(process.env.SEEDS ?? 3);
const STEPS = 80;
const TODAY = toLocalDay(new Date());
const TYPES = ['customer', 'site', 'device'];

/** The model: groups of ids that a tester said are one, each with all that was recorded of it. */
class Groups {
  #byId = new Map();

  add(type, id, facts = []) {
    this.#byId.set(id, {type, ids: [id], facts});
  }

  get = id => this.#byId.get(id);

  join(...pair) {
    const [one, other] = pair.map(this.get);
    if (one !== other) {
      one.ids.push(...other.ids);
      one.facts.push(...other.facts);
      other.ids.forEach(id => this.#byId.set(id, one));
    }
  }

  list = type =>
    [...new Set(this.#byId.values())].filter(it => it.type === type);
}

const listLiving = db => versionsOn(db).filter(it => !it.deleted);

const listFacts = (group, name) =>
  group.facts.flatMap(it => it[name] ?? []).sort();

const getDueDate = group =>
  listFacts(group, 'testDate').at(-1)?.replace('2026', '2027') ?? null;

function makeActions({random, groups, world, newId}) {
  const any = async (db, type) =>
    random.pick(await readRecords(db, type, 'ORDER BY id'));
  async function add(db, type, record, facts) {
    await saveRecord(db, type, record);
    groups.add(type, record.id, facts);
    return record.id;
  }
  const addDevice = (db, siteId) =>
    add(
      db,
      'device',
      aDevice({id: newId(), siteId, serial: `A${1 + random.below(2)}`}),
    );
  const addSite = async (db, customerId) =>
    addDevice(
      db,
      await add(
        db,
        'site',
        aSite({
          id: newId(),
          customerId,
          address: `${1 + random.below(2)} Elm St`,
        }),
      ),
    );

  async function recordTest(db) {
    const device = await any(db, 'device');
    const testDate = `2026-0${7 + random.below(3)}-${10 + random.below(19)}`;
    const id = newId();
    await saveRecord(db, 'report', aReport({...world, device}, {id, testDate}));
    groups.get(device.id).facts.push({reportId: id, testDate});
  }

  async function book(db) {
    const device = await any(db, 'device');
    await bookVisits(db, {
      devices: [device],
      bookedFor: plusDays(TODAY, 1 + random.below(3)),
      today: TODAY,
    });
    groups.get(device.id).facts.push({booked: true});
  }

  const merge = type => async db => {
    const request = {
      type,
      keptId: (await any(db, type)).id,
      otherId: (await any(db, type)).id,
    };
    const shown = await previewMerge(db, request);
    if (shown) {
      await saveMerge(db, request);
      shown.forEach(({kept, other}) => groups.join(kept.id, other.id));
    }
  };

  async function addCustomer(db) {
    const id = newId();
    const details = {
      phone: `555 ${1000 + random.below(9000)}`,
      email: `${id.slice(0, 4)}@x.example`,
      notes: `Gate ${id.slice(-4)}`,
    };
    await add(db, 'customer', aCustomer({id, ...details}), [
      {detail: Object.values(details)},
    ]);
    await addSite(db, id);
  }

  return {
    addCustomer,
    all: [
      addCustomer,
      book,
      recordTest,
      recordTest,
      ...TYPES.map(merge),
      async db => addSite(db, (await any(db, 'customer')).id),
      async db => addDevice(db, (await any(db, 'site')).id),
      async db =>
        moveDevice(
          db,
          (await any(db, 'device')).id,
          (await any(db, 'site')).id,
        ),
      async db =>
        moveSite(
          db,
          (await any(db, 'site')).id,
          (await any(db, 'customer')).id,
        ),
    ],
  };
}

async function checkPhone(db, groups) {
  assert.deepEqual(await readSyncCounts(db), NOTHING_WAITS);
  for (const type of TYPES) {
    const held = (await readRecords(db, type)).map(
      it => groups.get(it.id).ids[0],
    );
    assert.deepEqual(
      held.sort(),
      groups
        .list(type)
        .map(it => it.ids[0])
        .sort(),
    );
  }
  for (const customer of await readRecords(db, 'customer')) {
    for (const detail of listFacts(groups.get(customer.id), 'detail')) {
      assert.ok(JSON.stringify(customer).includes(detail), `${detail} is lost`);
    }
  }
  for (const {id} of await readRecords(db, 'device')) {
    const {nextDue, site, customer} = await readDevice(db, id);
    const visits = await listOpenVisits(db, 'id', [id], TODAY);
    assert.equal(
      visits.length > 0,
      listFacts(groups.get(id), 'booked').length > 0,
      'booked',
    );
    const history = await listHistory(db, {deviceId: id});
    assert.deepEqual(
      history.map(it => it.id).sort(),
      listFacts(groups.get(id), 'reportId'),
    );
    assert.deepEqual(
      [nextDue, site.mergedInto, customer.mergedInto],
      [getDueDate(groups.get(id)), null, null],
    );
  }
}

async function simulate(server, seed) {
  const {session, account} = await server.signUp(`tester${seed}@example.com`);
  const random = randomFrom(seed);
  const groups = new Groups();
  let count = 0;
  const newId = () => v5(`${seed}/${count++}`, v5.URL);
  const [a, b] = await Promise.all(
    ['a', 'b'].map(name => openWatchedPhone(server, session, name)),
  );
  const world = await storeWorld(
    a.db,
    Object.fromEntries(TYPES.map(type => [type, {id: newId()}])),
  );
  TYPES.forEach(type => groups.add(type, world[type].id));
  const actions = makeActions({random, groups, world, newId});
  const planReminders = () =>
    runReminderJob({
      db: server.db,
      now: new Date('2027-01-06T12:00Z'),
      notifier: {getStatus: async () => 'denied'},
    });
  // If the opposite merge is pulled before a phone's own is pushed, it lists neither record until its next sync.
  async function work({db}) {
    const lists = await Promise.all(TYPES.map(type => readRecords(db, type)));
    if (lists.every(list => list.length > 0)) {
      await random.pick(actions.all)(db);
    }
  }
  async function settle() {
    for (const phone of [a, b, a]) {
      phone.afterAnswer = null;
      await phone.sync();
    }
  }

  await actions.addCustomer(a.db);
  await actions.addCustomer(a.db);
  await settle();
  // An error in the wire would pass for a lost reply.
  const failures = [];
  for (const phone of [a, b]) {
    phone.afterAnswer = async () => {
      if (random.chance(0.3)) {
        await work(phone).catch(error => failures.push(error));
      }
      if (random.chance(0.1)) {
        throw new Error('The reply was lost');
      }
    };
  }
  for (let step = 0; step < STEPS; step += 1) {
    const phone = random.pick([a, b]);
    if (random.chance(0.2)) {
      await phone.sync().catch(error => assert.equal(error.code, 'offline'));
      await planReminders();
    } else {
      await work(phone);
    }
  }
  await settle();

  assert.deepEqual(failures, []);
  const fresh = await openPhone(session, 'c', {baseURL: server.url});
  await fresh.sync();
  for (const {db} of [a, b, fresh]) {
    await checkPhone(db, groups);
    assert.deepEqual(listLiving(db), listLiving(a.db));
  }
  await planReminders();
  const reminders = await server.db
    .selectFrom('reminders')
    .select(['targetId', 'dueOn'])
    .where('accountId', '=', account.id)
    .whereRef('fireOn', '=', 'dueOn')
    .where('kind', '=', 'test')
    .orderBy('targetId')
    .execute();
  const owed = (await readRecords(a.db, 'device', 'ORDER BY id')).map(
    ({id}) => ({targetId: id, dueOn: getDueDate(groups.get(id))}),
  );
  assert.deepEqual(
    reminders,
    owed.filter(it => it.dueOn),
  );
}

for (let seed = 1; seed <= SEEDS; seed += 1) {
  test(`two phones that move and merge lose no report, reminder, booking or contact, seed ${seed}`, async t =>
    simulate(await serve(t), seed));
}
