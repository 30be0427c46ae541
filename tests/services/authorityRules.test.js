import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listChangesToToday, withTodaysDetails} from 'domain/index';
import {removeRecord} from 'services/records/entry/removal';
import {listDrafts} from 'services/records/reports/reports';
import {readCurrent} from 'services/records/reports/testing';
import {
  listLimitOwners,
  readLimitTable,
  resetCriteria,
  saveCriteria,
} from 'services/records/settings/passLimits';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {reportingOn, stopClock} from '../support/reporting.js';
import {twoPhones} from '../support/twoPhones.js';

stopClock();

async function saveRpz(db, authority, {limits, ...options}) {
  const [shown] = await readLimitTable(db, 'psi', authority?.id);
  await saveCriteria(db, shown, {
    cv2MarkOnly: false,
    buffer: null,
    ...shown.options,
    ...options,
    limits: {...shown.limits, ...limits},
  });
}

async function setUp(fields) {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, fields);
  const setRpz = (...change) => saveRpz(db, ...change);
  const leaveAuthority = () =>
    updateRecord(db, 'site', world.site.id, {authorityId: null});
  return {db, ...world, ...reportingOn(db, world), setRpz, leaveAuthority};
}

test('an authority’s limit holds at its sites alone, and the tester’s hold where it has none', async () => {
  const {authority, record, print, setRpz, leaveAuthority} = await setUp();
  await setRpz(authority, {limits: {cv1: 6.5}});
  await setRpz(null, {limits: {cv1: 5.5, relief: 2.2}});
  const report = await record();
  assert.deepEqual(
    [report.result, report.frozen.limits],
    ['fail', {cv1: 6.5, relief: 2.2, cv2: 1}],
  );
  assert.match(await print(report), /limits set for Eastport Water/);
  await leaveAuthority();
  const {result, frozen} = await record();
  assert.deepEqual(
    [result, frozen.limits.cv1, frozen.limitsOf],
    ['pass', 5.5, undefined],
  );
});

test('an authority can switch off one of the tester’s options, and follows the other', async () => {
  const {authority, record, setRpz} = await setUp();
  await setRpz(null, {buffer: 3});
  await setRpz(authority, {buffer: null});
  await setRpz(null, {cv2MarkOnly: true});
  assert.deepEqual((await record()).frozen.options, {cv2MarkOnly: true});
});

test('a correction keeps the limits and whose they were, until it takes today’s', async () => {
  const {db, authority, record, begin, complete, setRpz} = await setUp();
  await setRpz(null, {limits: {cv1: 5.2}});
  await setRpz(authority, {limits: {cv1: 5.8}});
  const first = await record();
  await resetCriteria(db, {authorityId: authority.id, deviceType: 'RPZ'});
  const second = await record({corrects: first});
  const third = await complete(
    withTodaysDetails(
      await begin({corrects: second}),
      ['Pass limits'],
      await readCurrent(db, second.deviceId),
    ),
  );
  assert.deepEqual(
    [second, third].map(({frozen}) => [frozen.limits.cv1, frozen.limitsOf]),
    [
      [5.8, 'Eastport Water'],
      [5.2, undefined],
    ],
  );
});

test('a draft’s row goes by its authority’s limits', async () => {
  const {db, authority, begin, setRpz} = await setUp();
  await saveRecord(db, 'report', await begin());
  const result = async () => (await listDrafts(db, {page: 0}))[0].result;
  assert.equal(await result(), 'pass');
  await setRpz(authority, {limits: {cv1: 6.5}});
  assert.equal(await result(), 'fail');
});

test('a correction lists the limits and licence that today’s authority would bring', async () => {
  const {db, authority, record, begin, setRpz, leaveAuthority} = await setUp({
    authority: {licenceNo: 'EW-88'},
  });
  await setRpz(authority, {limits: {cv1: 6.5}});
  const draft = await begin({corrects: await record()});
  await leaveAuthority();
  assert.deepEqual(
    listChangesToToday(draft, await readCurrent(db, draft.deviceId)).map(it => [
      it.label,
      it.today.split(',')[0],
    ]),
    [
      ['Water authority', ''],
      ['Licence number', 'BF-20417'],
      ['Pass limits', 'Check valve 1 ≥ 5.0 psi'],
    ],
  );
});

test('a report prints the authority’s own number for the tester', async () => {
  const {record, print, leaveAuthority} = await setUp({
    authority: {licenceNo: 'EW-88'},
  });
  const report = await record();
  await leaveAuthority();
  assert.match(await print(report), /Licence number: EW-88/);
  assert.match(await print(await record()), /Licence number: BF-20417/);
});

test('an authority’s number prints with its own expiry, and never the tester’s', async () => {
  const {db, authority, record, print} = await setUp({
    authority: {licenceNo: 'EW-88'},
    tester: {licenceExpiry: '2028-03-01'},
  });
  assert.doesNotMatch(await print(await record()), /Licence expiry/);
  const change = fields => updateRecord(db, 'authority', authority.id, fields);
  await change({licenceExpiry: '2026-10-01'});
  const lapsed = await record();
  assert.match(await print(lapsed), /Licence expiry: 1 Oct 2026/);
  assert.deepEqual(lapsed.frozen.warnings, ['licenceExpired']);
  await change({licenceNo: ''});
  assert.match(await print(await record()), /Licence expiry: 1 Mar 2028/);
});

test('an authority’s rules are deleted with it', async () => {
  const {db, authority, setRpz, leaveAuthority} = await setUp();
  await setRpz(authority, {limits: {cv1: 6}, buffer: 3});
  assert.equal((await listLimitOwners(db))[0].hasOwn, true);
  await leaveAuthority();
  await removeRecord(db, 'authority', authority.id);
  assert.deepEqual(
    [await readRecords(db, 'passRule'), await readRecords(db, 'passOption')],
    [[], []],
  );
});

test('an option that was removed does not come back with the next one, on either phone', async t => {
  const {
    a,
    b,
    world: {authority},
    settle,
  } = await twoPhones(t);
  await saveRpz(a.db, authority, {cv2MarkOnly: true});
  await settle();
  await resetCriteria(a.db, {authorityId: authority.id, deviceType: 'RPZ'});
  await settle();
  await saveRpz(b.db, authority, {buffer: 3});
  await settle();
  assert.deepEqual(
    (await readLimitTable(a.db, 'psi', authority.id))[0].options,
    {buffer: 3},
  );
});
