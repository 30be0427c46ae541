import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {copyVersion, newCorrection, withReading} from 'domain/index';
import {removeRecord} from 'services/records/entry/removal';
import {openDraft} from 'services/records/reports/openDraft';
import {
  newWithdrawal,
  readReportView,
  saveWithdrawal,
} from 'services/records/reports/reports';
import {completeDraft, readCurrent} from 'services/records/reports/testing';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {readHistory} from 'services/storage/history';
import {readRecords} from 'services/storage/reads';
import {dismissProblem, listSyncProblems} from 'services/sync/problems';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aChange, aDraft, aReport, completed} from '../support/samples.js';
import {twoPhones} from '../support/twoPhones.js';
import {inEitherOrder} from './eitherOrder.js';

/** Gives both phones an empty draft. */
async function shareDraft({a, b, world}) {
  const draft = aDraft(world, {readings: {}, gaugeCertDate: null});
  await saveRecord(a.db, 'report', draft);
  await a.sync();
  await b.sync();
  return draft;
}

const typeReading = ({db}, draft, text) =>
  saveRecord(db, 'report', withReading(draft, 'cv1', text), draft);

const listReadings = async ({db}) =>
  (await readRecords(db, 'report'))
    .map(({status, readings}) => `${status} ${readings.cv1?.text}`)
    .sort();

const complete = async ({db}, world, {id}, typed) =>
  completeDraft(
    db,
    aDraft(world, {id, typed}),
    await readCurrent(db, world.device.id),
  );

/** How many drafts and reports each of a phone's problems is about. */
const listTwins = async ({db}) =>
  (await listSyncProblems(db, {page: 0})).map(({twins}) => twins.length);

async function listDistinctValues({db}) {
  const [{twins}] = await listSyncProblems(db, {page: 0});
  return twins.map(({facts}) => facts.map(it => it.value)).sort();
}

inEitherOrder(
  'readings survive another phone’s edit of the draft',
  async phones => {
    const {a, b, settle} = phones;
    const draft = await shareDraft(phones);
    await typeReading(a, draft, '6.1');
    await updateRecord(b.db, 'report', draft.id, {gaugeCertDate: '2026-06-01'});
    await settle();
    const [merged, ...others] = await readRecords(b.db, 'report');
    assert.deepEqual(
      [merged.readings.cv1.text, merged.gaugeCertDate, others],
      ['6.1', '2026-06-01', []],
    );
  },
);

inEitherOrder(
  'where both phones typed readings, both sets are kept and both phones are told',
  async phones => {
    const {a, b, settle} = phones;
    const draft = await shareDraft(phones);
    await typeReading(a, draft, '6.1');
    await typeReading(b, draft, '7.2');
    await settle();
    assert.deepEqual(await listReadings(a), ['draft 6.1', 'draft 7.2']);
    assert.deepEqual([await listTwins(a), await listTwins(b)], [[2], [2]]);
    assert.deepEqual(await listDistinctValues(a), [
      ['Held at 6.1 psid'],
      ['Held at 7.2 psid'],
    ]);
  },
);

inEitherOrder(
  'where both phones typed other repairs, both texts are kept',
  async phones => {
    const {a, b, settle} = phones;
    const {id} = await shareDraft(phones);
    await updateRecord(a.db, 'report', id, {repairs: 'New spring'});
    await updateRecord(b.db, 'report', id, {repairs: 'New seat'});
    await settle();
    assert.deepEqual(
      (await readRecords(a.db, 'report')).map(it => it.repairs).sort(),
      ['New seat', 'New spring'],
    );
  },
);

for (const [how, finish] of Object.entries({
  completed: complete,
  'completed under its own id': ({db}, world, {id}) =>
    saveRecord(db, 'report', aReport(world, {id})),
})) {
  inEitherOrder(
    `repairs survive the draft being ${how} without them`,
    async phones => {
      const {a, b, world, settle} = phones;
      const draft = await shareDraft(phones);
      await updateRecord(a.db, 'report', draft.id, {repairs: 'New spring'});
      await finish(b, world, draft);
      await settle();
      assert.deepEqual(
        (await readRecords(b.db, 'report', 'ORDER BY status')).map(it => [
          it.status,
          it.repairs,
        ]),
        [
          ['complete', ''],
          ['draft', 'New spring'],
        ],
      );
      assert.deepEqual([await listTwins(a), await listTwins(b)], [[2], [2]]);
    },
  );
}

test('a draft that two phones complete gives two reports that never change, pointed out until one is withdrawn', async t => {
  const phones = await twoPhones(t);
  const {a, b, world, settle} = phones;
  const draft = await shareDraft(phones);
  const pass = await complete(a, world, draft);
  const fail = await complete(b, world, draft, {cv1: '4.2'});
  assert.notEqual(pass.frozen.number, fail.frozen.number);
  await settle();
  assert.deepEqual(await readRecords(a.db, 'report', 'ORDER BY result'), [
    fail,
    pass,
  ]);
  assert.deepEqual([await listTwins(a), await listTwins(b)], [[2], [2]]);
  await saveWithdrawal(a.db, {...newWithdrawal(pass), reason: 'Twice'});
  await settle();
  assert.deepEqual([await listTwins(a), await listTwins(b)], [[], []]);
});

test('a report that was left unsent under another’s id arrives with its number, correction and filing', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  const first = aReport(world);
  const own = aReport(world, {id: first.id, typed: {cv1: '7.7'}});
  await saveRecord(a.db, 'report', first);
  await edit(b.db, () => [
    {type: 'report', record: own},
    {
      type: 'report',
      record: completed(newCorrection({id: randomUUID(), report: own}), world),
    },
    {
      type: 'filing',
      record: {id: own.id, reportId: own.id, filedOn: own.testDate},
    },
  ]);
  await a.sync();
  await b.sync();
  await b.sync();
  await settle();
  const {findTest} = await readHistory(a.db, own.deviceId);
  const [filing, ...others] = await readRecords(a.db, 'filing');
  const [kept, ...corrections] = findTest(filing.reportId).revisions;
  assert.deepEqual(kept, {...own, id: kept.id, draftId: own.id});
  assert.deepEqual(
    [findTest(first.id).revisions, corrections.length, others],
    [[first], 1, []],
  );
});

test('a change with no clock wins if it is later, and what it did not know of is kept as a draft', async t => {
  const phones = await twoPhones(t);
  const {tester, a, settle} = phones;
  const draft = await shareDraft(phones);
  const [{updatedAt}] = await typeReading(a, draft, '6.1');
  await a.sync();
  const {results} = await tester.push([
    aChange('report', withReading(draft, 'cv1', '7.2'), {
      updatedAt: updatedAt + 1,
    }),
  ]);
  await settle();
  assert.deepEqual(
    [results, await listReadings(a)],
    [[{status: 200}], ['draft 6.1', 'draft 7.2']],
  );
});

inEitherOrder(
  'readings survive the draft being discarded without them',
  async phones => {
    const {a, b, settle} = phones;
    const draft = await shareDraft(phones);
    await typeReading(a, draft, '7.2');
    await removeRecord(b.db, 'report', draft.id);
    await settle();
    assert.deepEqual(await listReadings(b), ['draft 7.2']);
  },
);

test('a draft that is kept beside its completed report never replaces a copy made earlier', async t => {
  const phones = await twoPhones(t);
  const {a, b, world, settle} = phones;
  const draft = await shareDraft(phones);
  const [typed] = await typeReading(a, draft, '7.2');
  const copy = aDraft(world, {
    id: copyVersion(typed).record.id,
    typed: {cv1: '7.3'},
  });
  await saveRecord(a.db, 'report', completed(copy, world));
  await a.sync();
  await saveRecord(
    b.db,
    'report',
    completed(aDraft(world, {id: draft.id}), world),
  );
  await b.sync();
  await settle();
  assert.deepEqual(await listReadings(b), ['complete 6.0', 'complete 7.3']);
});

/** A test form on a phone, as far as storage goes. */
function openForm({db}, stored) {
  const form = {
    draft: stored,
    getDraft: () => form.draft,
    replaceDraft: (draft, news) => Object.assign(form, {draft, news}),
    type(text) {
      form.draft = withReading(form.draft, 'cv1', text);
    },
    // What the form does about a write of sync's comes next in the queue.
    caughtUp: () => db.exclusively(() => {}),
  };
  const record = openDraft(db, form, true);
  record.follow(assert.ifError);
  return Object.assign(form, {save: record.save});
}

test('an open form shows the readings that arrive, and its next edit keeps them', async t => {
  const phones = await twoPhones(t);
  const {a, b, settle} = phones;
  const draft = await shareDraft(phones);
  const form = openForm(b, draft);
  await typeReading(a, draft, '6.1');
  await settle();
  await form.caughtUp();
  assert.deepEqual(
    [form.draft.readings.cv1.text, form.news],
    ['6.1', 'updated'],
  );
  form.draft = {...form.draft, repairs: 'Flushed'};
  await form.save();
  await settle();
  assert.deepEqual(await listReadings(a), ['draft 6.1']);
});

for (const when of ['stored', 'not yet stored']) {
  test(`an open form stays with its own readings, ${when}, when others arrive`, async t => {
    const phones = await twoPhones(t);
    const {a, b, settle} = phones;
    const draft = await shareDraft(phones);
    const form = openForm(b, draft);
    await typeReading(a, draft, '6.1');
    form.type('7');
    if (when === 'stored') {
      await form.save();
    }
    await a.sync();
    await b.sync();
    await form.caughtUp();
    form.type('7.2');
    await form.save();
    await settle();
    assert.equal(form.news, 'split');
    assert.deepEqual(await listReadings(a), ['draft 6.1', 'draft 7.2']);
  });
}

test('an open form whose draft is completed elsewhere stores a new draft only if it is edited', async t => {
  const phones = await twoPhones(t);
  const {a, b, world, settle} = phones;
  const draft = await shareDraft(phones);
  const form = openForm(b, draft);
  await complete(a, world, draft);
  await settle();
  await form.save();
  assert.deepEqual(
    [form.news, await listReadings(b)],
    ['completed', ['complete 6.0']],
  );
  form.type('7.2');
  await form.save();
  assert.deepEqual(await listReadings(b), ['complete 6.0', 'draft 7.2']);
  assert.deepEqual(await listTwins(b), [2]);
});

test('a second report of a completed draft is pointed out, corrected or not, until both are kept', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const draft = aDraft(world);
  const view = id => readReportView(db, id, draft.testDate);
  await saveRecord(db, 'report', draft);
  const first = await complete({db}, world, draft);
  assert.equal((await view(draft.id)).report.id, first.id);

  const second = await complete({db}, world, draft, {cv1: '7.7'});
  assert.deepEqual((await view(first.id)).twins, [second]);

  const correction = await completeDraft(
    db,
    withReading(
      newCorrection({id: randomUUID(), report: second}),
      'cv1',
      '7.1',
    ),
    await readCurrent(db, world.device.id),
  );
  assert.deepEqual((await view(correction.id)).twins, [first]);
  assert.deepEqual(
    (await listDistinctValues({db})).map(([value]) => value),
    ['Held at 6.0 psid · Closed tight', 'Held at 7.1 psid · Closed tight'],
  );

  await complete({db}, world, draft);
  const [problem] = await listSyncProblems(db, {page: 0});
  await dismissProblem(db, problem);
  assert.deepEqual(
    [await listTwins({db}), (await view(first.id)).twins],
    [[], []],
  );
});
