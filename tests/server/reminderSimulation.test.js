import assert from 'node:assert/strict';
import {test} from 'node:test';
import uniqBy from 'lodash/uniqBy.js';
import {runReminderJob} from '../../server/reminders/job.js';
import {withAccountLock} from '../../server/sync/accountLock.js';
import {DAYS, toText} from '../support/dueModel.js';
import {DueSimulation} from '../support/dueSimulation.js';
import {randomFrom} from '../support/random.js';
import {aChange, aWorld, toEdits} from '../support/samples.js';
import {serve} from '../support/server.js';

const START = Date.UTC(2027, 0, 6) / 864e5;

test('three years of 1,500 devices on the server: no reminder is missed, doubled or for a replaced date', async t => {
  const {db, signUp} = await serve(t);
  const {account} = await signUp();
  const random = randomFrom(7);
  const world = aWorld({tester: {id: account.id}, gauge: {active: false}});
  const simulation = new DueSimulation(world, random, START);

  // A push would be refused, since these tests are dated in the future.
  const store = edits =>
    withAccountLock(db, account.id, records =>
      records.write(
        uniqBy(edits.reverse(), 'record.id').map(({type, record}) =>
          aChange(type, record, {source: 'phone'}),
        ),
      ),
    );

  async function runJob(day, hour, {isDown = false} = {}) {
    const handed = [];
    await runReminderJob({
      db,
      now: new Date(`${toText(day)}T${hour}:00Z`),
      notifier: {
        getStatus: async () => 'granted',
        async schedule({reminders}) {
          assert.ok(!isDown, 'The relay is down');
          handed.push(...reminders);
        },
      },
    });
    return handed.map(it => `${it.kind} ${it.targetId} ${it.dueOn}`).sort();
  }

  const give = day =>
    simulation
      .give(day)
      .map(({kind, id, due}) => `${kind} ${id} ${toText(due)}`)
      .sort();

  await store([...toEdits(world), ...simulation.takeEdits()]);
  for (let day = START; day < START + DAYS; day += 1 + random.below(4)) {
    if (random.chance(0.1)) {
      await runJob(day, '01', {isDown: true});
    }
    const owed = give(day);
    assert.deepEqual(await runJob(day, '08'), owed, toText(day));
    simulation.work(day);
    await store(simulation.takeEdits());
    // There is one digest a day at most.
    assert.deepEqual(await runJob(day, '18'), owed.length > 0 ? [] : give(day));
  }
  assert.deepEqual(simulation.listGaps(), []);
});
