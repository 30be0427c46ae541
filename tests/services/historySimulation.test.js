import assert from 'node:assert/strict';
import {mock, test} from 'node:test';
import {
  asPlainTest,
  FIELDS,
  plusMonths,
  reportText,
  withTodaysDetails,
} from 'domain/index';
import last from 'lodash/last.js';
import map from 'lodash/map.js';
import uniqBy from 'lodash/uniqBy.js';
import sortBy from 'lodash/sortBy.js';
import {readDevice} from 'services/records/entry/devices';
import {readCurrent} from 'services/records/reports/testing';
import {
  readLimitTable,
  saveCriteria,
} from 'services/records/settings/passLimits';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {listHistory} from 'services/records/reports/reports';
import {readSyncCounts} from 'services/storage/unsent';
import {openPhone, storeWorld} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {reportingOn, stopClock} from '../support/reporting.js';
import {aDevice} from '../support/samples.js';
import {serve} from '../support/server.js';

// Two phones test, retest, correct and withdraw at random, and sync now and then.
// They also change the device's type, and the tester's and the authority's limits.
// What they did is kept in a plain list of tests, which gives the right answers.

stopClock();

const SEEDS = Number(process.env.SEEDS ?? 20);
const STEPS = 30;
const DAYS = ['2026-11-02', '2026-11-03', '2026-11-04'];
const REFUSED_DATE = /failed test|retest/;

/** The valve that decides each type's result here, with its default limit. The rest are inspected. */
const DECIDING = {
  RPZ: ['cv1', 5],
  DC: ['cv2', 1],
  PVB: ['airInlet', 1],
  SVB: ['cv', 1],
  DCDA: ['cv1', 1],
  RPDA: ['cv1', 5],
  DCDA2: ['bypassCv', 1],
  RPDA2: ['bypassCv', 1],
  SC: ['cv', 1],
  SCDA: ['cv', 1],
};
const TYPES = [...Object.keys(DECIDING), 'AG', 'AVB', 'OTHER'];

// A phone's `settings` are the changes of type and limit that it knows of, as `{key, value, at}`.
const getSetting = ({settings}, key) =>
  last(
    sortBy(
      [...settings].filter(it => it.key === key),
      'at',
    ),
  )?.value;

const getType = phone => getSetting(phone, phone.deviceId) ?? 'RPZ';

const getLimit = (phone, type, owner = 'authority') =>
  getSetting(phone, `${owner} ${type}`) ??
  getSetting(phone, `tester ${type}`) ??
  DECIDING[type]?.[1];

/** Every valve reads 9.5, but the deciding one. */
const makeReadings = (type, deciding) =>
  Object.fromEntries(
    FIELDS.map(field => {
      const value = field === DECIDING[type]?.[0] ? deciding : 9.5;
      return [
        field,
        {text: `${value}`, value, closedTight: true, didNotOpen: false},
      ];
    }),
  );

function checkJudgement(report, draft, {type, limit}) {
  const [field] = DECIDING[type] ?? [];
  const passes = field
    ? draft.readings[field].value >= limit
    : draft.inspectionResult === 'pass';
  assert.deepEqual(
    [
      report.frozen.header.device.type,
      report.frozen.limits[field],
      report.result,
      Boolean(report.gaugeId),
    ],
    [type, limit, passes ? 'pass' : 'fail', Boolean(field)],
  );
}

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
    gaugeId: phone.gaugeId,
    inspectionResult: random.pick(['pass', 'fail']),
    repairs: random.pick(['', `Part ${random.below(1e6)}.`]),
  });
  /** By draft, the type and limit that a correction has from its report. */
  const frozen = new Map();

  async function complete(begun) {
    const {type = getType(phone), limit = getLimit(phone, type)} =
      frozen.get(begun) ?? {};
    const deciding = Number(
      `${random.pick([0, 0, 4, 6])}.${random.below(9) + 1}1`,
    );
    const draft = {...begun, readings: makeReadings(type, deciding)};
    let report;
    try {
      report = await phone.complete(draft);
    } catch (error) {
      assert.match(error.message, REFUSED_DATE);
      seen.add('refused');
      return;
    }
    checkJudgement(report, draft, {type, limit});
    if (report.frozen.limitsOf) {
      seen.add('authority’s limits');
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
    if (!corrects) {
      return;
    }
    const {header, limits} = corrects.frozen;
    const type = random.chance(0.5) ? getType(phone) : header.device.type;
    let draft = await phone.begin({corrects, ...entries()});
    if (type === header.device.type) {
      frozen.set(draft, {type, limit: limits[DECIDING[type]?.[0]]});
    } else {
      const current = await readCurrent(phone.db, phone.deviceId);
      draft = withTodaysDetails(draft, ['Device type'], current);
      frozen.set(draft, {type});
      seen.add('corrected type');
    }
    await completeOrLeave(draft);
  }

  function noteSetting(key, value) {
    mock.timers.tick(1000);
    phone.settings.add({key, value, at: Date.now()});
  }

  async function changeType() {
    const type = random.pick(TYPES.filter(it => it !== getType(phone)));
    noteSetting(phone.deviceId, type);
    await updateRecord(phone.db, 'device', phone.deviceId, {type});
  }

  async function changeLimit() {
    const type = getType(phone);
    const owner = random.pick(['tester', 'authority']);
    const limit = random.pick([0.5, 3, 5.5]);
    if (DECIDING[type] && limit !== getLimit(phone, type, owner)) {
      noteSetting(`${owner} ${type}`, limit);
      const table = await readLimitTable(
        phone.db,
        'psi',
        owner === 'tester' ? null : phone.authorityId,
      );
      await saveCriteria(
        phone.db,
        table.find(it => it.deviceType === type),
        {
          limits: {[DECIDING[type][0]]: limit},
          cv2MarkOnly: false,
          buffer: null,
        },
      );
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
    () => random.pick([changeType, changeLimit])().then(correct),
    () => changeType().then(changeLimit).then(record),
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
  const [field] = DECIDING[failed.frozen.header.device.type] ?? [];
  assert.ok(
    text.includes(
      field ? `${failed.readings[field].text} psi` : 'failed its inspection',
    ),
  );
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
  const synced = new Set();
  const [a, b] = await Promise.all(
    ['a', 'b'].map(async name => {
      const phone = await openPhone(session, name, {baseURL: server.url});
      const settings = new Set();
      function sync() {
        settings.forEach(it => synced.add(it));
        synced.forEach(it => settings.add(it));
        return phone.sync();
      }
      return {db: phone.db, settings, sync};
    }),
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
      const phones = [a, b].map(({db, settings, sync}) => ({
        ...reportingOn(db, {...world, device}),
        db,
        sync,
        settings,
        deviceId: device.id,
        gaugeId: world.gauge.id,
        authorityId: world.authority.id,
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
    'authority’s limits',
    'corrected type',
    'outdated',
    'overtaken',
    'refused',
    'replaced',
    'standing',
    'withdrawn',
  ]);
});
