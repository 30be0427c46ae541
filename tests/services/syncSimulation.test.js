import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isLocked, toRecordKey} from 'domain/index';
import difference from 'lodash/difference.js';
import omit from 'lodash/omit.js';
import {readSyncCounts} from 'services/storage/unsent';
import {
  openPhone,
  openPhoneDatabase,
  storeWorld,
  versionsOn,
} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {createLog, doSomething} from './simulation/tester.js';
import {
  faultyWire,
  onClock,
  startRestorableServer,
} from './simulation/world.js';

// SEEDS=1000 runs it at length; FIRST_SEED=n repeats one.
const SEEDS = Number(process.env.SEEDS ?? 8);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const STEPS = 120;
const HOUR = 3600_000;

/** What a report says, apart from the id and number that a kept copy changes. */
const getContent = report =>
  JSON.stringify(omit(report, 'id', 'frozen.number'));

async function simulate(t, seed) {
  const random = randomFrom(seed);
  const server = await startRestorableServer(t);
  const wire = faultyWire(server, random);
  const connect = (name, sqlite) =>
    openPhone(server.session, name, {adapter: wire.adapter, sqlite});
  const phones = await Promise.all(['a', 'b', 'c'].map(name => connect(name)));
  const clocks = [0, 0, 0];
  const log = createLog();
  await storeWorld(phones[0].db);

  const act = place =>
    onClock(clocks[place], () =>
      doSomething({db: phones[place].db, random, place, log}),
    );
  const sync = place => onClock(clocks[place], () => phones[place].sync());

  for (let step = 0; step < STEPS; step++) {
    const place = random.below(3);
    const roll = random.below(100);
    if (step === 40 || step === 80) {
      await (step === 40 ? server.backUp() : server.restore());
    } else if (roll < 55) {
      await act(place);
    } else if (roll < 90) {
      wire.meanwhile = () => act(place);
      await sync(place).catch(error =>
        assert.match(error.message, /cannot be reached/),
      );
    } else if (roll < 95) {
      clocks[place] = random.pick([
        0,
        -HOUR,
        HOUR,
        -400 * 24 * HOUR,
        400 * 24 * HOUR,
      ]);
    } else {
      phones[place] = await connect(
        phones[place].name,
        phones[place].db.sqlite,
      );
    }
  }

  await wire.mend();
  for (const place of [0, 1, 2, 0, 1, 2, 0, 1, 2]) {
    await sync(place);
  }

  const observer = await connect(
    'observer',
    (await openPhoneDatabase()).sqlite,
  );
  await observer.sync();
  const onServer = versionsOn(observer.db);
  const dueStatuses = ({db}) =>
    db.select('SELECT id, dueKey, lastResult FROM devices ORDER BY id');
  for (const phone of phones) {
    assert.deepEqual(versionsOn(phone.db), onServer);
    assert.deepEqual(await dueStatuses(phone), await dueStatuses(observer));
    assert.equal((await readSyncCounts(phone.db)).pending, 0);
    assert.deepEqual(await phone.db.select('SELECT problem FROM unsent'), []);
  }
  const locked = onServer.filter(({type, record}) => isLocked(type, record));
  assert.ok(locked.every(({deleted}) => !deleted));
  assert.deepEqual(
    locked.map(({record}) => getContent(record)).sort(),
    log.completed.map(getContent).sort(),
  );
  for (const {id, field, value} of log.ownEdits.values()) {
    assert.equal(onServer.find(it => it.id === id).record[field], value);
  }
  const readings = onServer
    .filter(({type, deleted}) => type === 'report' && !deleted)
    .map(({record}) => record.readings.relief.text);
  assert.deepEqual(difference([...log.readings], readings), []);

  const live = new Set(
    onServer.filter(it => !it.deleted).map(it => toRecordKey(it.type, it.id)),
  );
  for (const {record} of onServer.filter(it => !it.deleted)) {
    for (const type of ['customer', 'site', 'device'].filter(
      name => record[`${name}Id`],
    )) {
      assert.ok(
        live.has(toRecordKey(type, record[`${type}Id`])),
        `A record has lost its ${type}`,
      );
    }
  }
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
  test(`three phones and the server end equal, with every report, reading and unopposed edit: seed ${seed}`, t =>
    simulate(t, seed));
}
