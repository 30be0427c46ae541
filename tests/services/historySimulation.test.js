import assert from 'node:assert/strict';
import {test} from 'node:test';
import {asPlainTest, plusMonths, reportText} from 'domain/index';
import last from 'lodash/last.js';
import map from 'lodash/map.js';
import uniqBy from 'lodash/uniqBy.js';
import sortBy from 'lodash/sortBy.js';
import {readDevice} from 'services/records/entry/devices';
import {saveRecord} from 'services/storage/edits';
import {listHistory} from 'services/records/reports/reports';
import {readSyncCounts} from 'services/storage/unsent';
import {openPhone, storeWorld} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {reportingOn, stopClock} from '../support/reporting.js';
import {aDevice} from '../support/samples.js';
import {serve} from '../support/server.js';

// Two phones test, retest, correct and withdraw at random, and sync now and then.
// What they did is kept in a plain list of tests, which gives the right answers.

stopClock();

const SEEDS = Number(process.env.SEEDS ?? 20);
const STEPS = 30;
const DAYS = ['2026-11-02', '2026-11-03', '2026-11-04'];
const REFUSED_DATE = /failed test|retest/;

const getStanding = ({revisions}) => last(revisions);

const findTest = (tests, reportId) =>
  tests.find(it => it.revisions.some(({id}) => id === reportId));

/** What a phone does in one step. It knows only the reports in its own database. */
function makeActions(phone, tests, random, seen) {
  const waiting = [];
  const pickStanding = async () =>
    random.pick((await phone.rows()).filter(row => row.state === 'standing'));
  const entries = () => ({
    testDate: random.pick(DAYS),
    typed: {cv1: `${random.pick([3, 4, 6])}.${random.below(9) + 1}1`},
    repairs: random.pick(['', `Part ${random.below(1e6)}.`]),
  });

  async function complete(draft) {
    let report;
    try {
      report = await phone.complete(draft);
    } catch (error) {
      assert.match(error.message, REFUSED_DATE);
      seen.add('refused');
      return;
    }
    const corrected = findTest(tests, draft.replacesId);
    if (corrected) {
      corrected.revisions.push(report);
    } else {
      tests.push({revisions: [report], withdrawn: false});
    }
    await checkFreshRetest(phone, report);
  }

  const completeOrLeave = draft =>
    random.chance(0.25) ? waiting.push(draft) : complete(draft);

  const record = async () => completeOrLeave(await phone.begin(entries()));

  async function correct() {
    const corrects = await pickStanding();
    if (corrects) {
      await completeOrLeave(await phone.begin({corrects, ...entries()}));
    }
  }

  async function withdraw() {
    const report = await pickStanding();
    if (report) {
      await phone.withdraw(report);
      findTest(tests, report.id).withdrawn = true;
    }
  }

  return [
    ...[record, record, record, correct, correct, correct, withdraw],
    async () => complete(asPlainTest(await phone.begin(entries()))),
    () => waiting.length > 0 && complete(waiting.shift()),
    () => phone.sync(),
    () => phone.sync(),
  ];
}

/** As it is completed, a retest prints what stands, and every repair back to a pass. */
async function checkFreshRetest(phone, report) {
  const rows = (await phone.rows()).filter(row => row.state === 'standing');
  const place = rows.findIndex(row => row.id === report.id);
  if (!report.retestOfId || place < 0) {
    return;
  }
  const text = await phone.print(report);
  const failed = rows.find(row => row.id === report.retestOfId);
  assert.ok(text.includes(`${failed.readings.cv1.text} psi`));
  assert.doesNotMatch(text, /since this retest/);
  let sincePass = true;
  for (const {result, repairs} of rows.slice(place + 1)) {
    sincePass &&= result === 'fail';
    assert.ok(!repairs || text.includes(repairs) === sincePass);
  }
}

async function checkOneStandsAtMost({db, deviceId}, tests) {
  const standing = await db.select(
    "SELECT id FROM reports WHERE deviceId = ? AND state = 'standing'",
    [deviceId],
  );
  const theirTests = standing.map(({id}) => findTest(tests, id));
  assert.equal(new Set(theirTests).size, standing.length);
}

async function checkPrints(phone, tests, seen) {
  for (const each of tests) {
    for (const report of each.revisions) {
      const {description, state} = await phone.view(report);
      const text = reportText(description);
      const stands = !each.withdrawn && report === getStanding(each);
      const sources = [
        report.retestOfId,
        ...map(report.frozen.before?.failures, 'id'),
      ].filter(Boolean);
      const isOutdated = sources.some(id => {
        const source = findTest(tests, id);
        return source.withdrawn || getStanding(source).id !== id;
      });
      const said = {
        standing: state === 'standing',
        withdrawn: text.includes('Withdrawn on'),
        replaced: text.includes(
          `Replaced by report ${getStanding(each).frozen.number}`,
        ),
        outdated: text.includes('since this retest'),
      };
      assert.deepEqual(said, {
        standing: stands,
        withdrawn: each.withdrawn,
        replaced: !stands && !each.withdrawn,
        outdated: stands && isOutdated,
      });
      Object.keys(said).forEach(key => said[key] && seen.add(key));
      if (
        text.includes('Also replaces') &&
        uniqBy(each.revisions, 'replacesId').length < each.revisions.length
      ) {
        seen.add('overtaken');
      }
    }
  }
}

async function checkDevice({db, deviceId}, tests) {
  const counted = tests.filter(it => !it.withdrawn);
  const getTime = each =>
    `${getStanding(each).testDate} ${each.revisions[0].completedAt}`;
  // Where an offline phone redated a failure past its retest, the retest still follows.
  function getRank(each) {
    const failed = findTest(counted, getStanding(each).retestOfId);
    return failed && getRank(failed) > getTime(each)
      ? `${getRank(failed)}+`
      : getTime(each);
  }
  const latest = last(sortBy(counted, [getRank, getTime]));
  const {lastResult, nextDue} = await readDevice(db, deviceId);
  assert.deepEqual(
    [lastResult, nextDue],
    latest
      ? [
          getStanding(latest).result,
          plusMonths(getStanding(latest).testDate, 12),
        ]
      : [null, null],
  );
  const standing = await db.select(
    "SELECT id FROM reports WHERE deviceId = ? AND state = 'standing' ORDER BY id",
    [deviceId],
  );
  assert.deepEqual(
    map(standing, 'id'),
    counted.map(it => getStanding(it).id).sort(),
  );
}

test('in random histories on two phones, one report of a test stands, and the result and every print follow', async t => {
  const server = await serve(t);
  const {session} = await server.signUp();
  const [a, b] = await Promise.all(
    ['a', 'b'].map(name => openPhone(session, name, {baseURL: server.url})),
  );
  const world = await storeWorld(a.db);
  async function syncBoth() {
    for (const phone of [a, b, a]) {
      await phone.sync();
    }
  }
  const seen = new Set();

  for (let seed = 0; seed < SEEDS; seed++) {
    await t.test(`seed ${seed}`, async () => {
      const random = randomFrom(`history ${seed}`);
      const device = aDevice({siteId: world.site.id});
      await saveRecord(a.db, 'device', device);
      await syncBoth();
      const tests = [];
      const phones = [a, b].map(({db, sync}) => ({
        ...reportingOn(db, {...world, device}),
        db,
        sync,
        deviceId: device.id,
        rows: () => listHistory(db, {deviceId: device.id}),
      }));
      const actions = phones.map(it => makeActions(it, tests, random, seen));
      for (let step = 0; step < STEPS; step++) {
        const place = random.below(phones.length);
        await random.pick(actions[place])();
        await checkOneStandsAtMost(phones[place], tests);
      }
      await syncBoth();
      for (const phone of phones) {
        const {pending, attention} = await readSyncCounts(phone.db);
        assert.equal(pending + attention, 0);
        await checkDevice(phone, tests);
        await checkPrints(phone, tests, seen);
      }
    });
  }
  assert.deepEqual([...seen].sort(), [
    'outdated',
    'overtaken',
    'refused',
    'replaced',
    'standing',
    'withdrawn',
  ]);
});
