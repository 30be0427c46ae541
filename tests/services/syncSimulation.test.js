import assert from 'node:assert/strict';
import {test} from 'node:test';
import range from 'lodash/range.js';
import union from 'lodash/union.js';
import {readSyncCounts} from 'services/storage/unsent';
import {
  openPhone,
  openPhoneDatabase,
  storeWorld,
  versionsOn,
} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {Model} from './simulation/model.js';
import {doSomething} from './simulation/tester.js';
import {
  faultyWire,
  onClock,
  startRestorableServer,
} from './simulation/world.js';

// SEEDS=1000 runs it at length; FIRST_SEED=n repeats one.
const SEEDS = Number(process.env.SEEDS ?? 8);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
/** Work under erased parents, and a draft that outlives a deletion across a restore. */
const RARE_SEEDS = [292, 396];
const STEPS = 120;
const HOUR = 3600_000;

/** The third phone is a spare, which lies in a drawer for this many steps while years pass. */
const STEPS_AWAY = 35;

/** A phone that was away may hold a tombstone's details, which others have erased. */
const omitDeletedRecord = version =>
  version.deleted ? {...version, record: null} : version;

async function simulate(t, seed) {
  const random = randomFrom(seed);
  const server = await startRestorableServer(t);
  const wire = faultyWire(server, random);
  const connect = (name, sqlite) =>
    openPhone(server.session, name, {adapter: wire.adapter, sqlite});
  const phones = await Promise.all(['a', 'b', 'c'].map(name => connect(name)));
  const clocks = [0, 0, 0];
  const model = new Model();
  const {site, device} = await storeWorld(phones[0].db);
  [site, device].forEach(record => model.noteEdit(0, null, record));
  const backAt = STEPS_AWAY + random.below(STEPS - STEPS_AWAY);

  function act(place) {
    const {db} = phones[place];
    model.noteSeen(place, versionsOn(db));
    return onClock(clocks[place], () =>
      doSomething({db, random, place, model}),
    );
  }
  const sync = place => onClock(clocks[place], () => phones[place].sync());

  for (let step = 0; step < STEPS; step++) {
    const isAway = step < backAt && step >= backAt - STEPS_AWAY;
    const place = random.below(isAway ? 2 : 3);
    const roll = random.below(100);
    if (step === backAt) {
      await wire.deliverLate();
      await server.passYears(2);
    }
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
    db.select(
      'SELECT id, dueKey, lastResult FROM devices WHERE deleted = 0 ORDER BY id',
    );
  for (const phone of phones) {
    assert.deepEqual(
      versionsOn(phone.db).map(omitDeletedRecord),
      onServer.map(omitDeletedRecord),
    );
    assert.deepEqual(await dueStatuses(phone), await dueStatuses(observer));
    assert.equal((await readSyncCounts(phone.db)).pending, 0);
    assert.deepEqual(await phone.db.select('SELECT problem FROM unsent'), []);
  }
  model.judge(onServer.filter(it => !it.deleted).map(it => it.record));
}

for (const seed of union(range(FIRST_SEED, FIRST_SEED + SEEDS), RARE_SEEDS)) {
  test(`three phones and the server end equal, with all that was typed and nothing that was deleted: seed ${seed}`, t =>
    simulate(t, seed));
}
