import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {makeCopyId, withReading} from 'domain/index';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {openDraft} from 'services/records/reports/openDraft';
import {readRecord, readRecords} from 'services/storage/reads';
import {removeRecord} from 'services/records/entry/removal';
import {readTester, updateTester} from 'services/records/settings/tester';
import {listSyncProblems} from 'services/sync/problems';
import {haveRecordsArrived} from 'services/storage/syncState';
import {pruneSyncData} from '../../server/sync/pruning.js';
import {aDraft, completed} from '../support/samples.js';
import {openWatchedPhone, twoPhones} from '../support/twoPhones.js';
import {withClockOff} from './clock.js';

const DAY = 24 * 3600_000;

const listLost = ({db}) =>
  db.selectFrom('lostVersions').select('body').execute();

/** Runs a test with each of the two phones reaching the server first. */
function inEitherOrder(title, body) {
  for (const first of ['a', 'b']) {
    test(`${title}: ${first} syncs first`, async t => {
      const phones = await twoPhones(t);
      const settle = () => phones[first].sync().then(phones.settle);
      await body({...phones, settle}, t);
    });
  }
}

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

inEitherOrder(
  'edits to different fields both survive',
  async ({server, a, b, settle}) => {
    await updateTester(a.db, {name: 'New Name', licenceNo: 'BF-9'});
    await updateTester(b.db, {unit: 'kPa'});
    await settle();
    const {name, licenceNo, unit} = await readTester(b.db);
    assert.deepEqual([name, licenceNo, unit], ['New Name', 'BF-9', 'kPa']);
    assert.deepEqual(await listLost(server), []);
  },
);

inEitherOrder(
  'of two edits to one field the later wins, and the other is kept aside',
  async ({server, a, b, world, settle}, t) => {
    const {id} = world.customer;
    await updateRecord(a.db, 'customer', id, {phone: '111', notes: 'Dog'});
    await withClockOff(t, 60_000, () =>
      updateRecord(b.db, 'customer', id, {phone: '222'}),
    );
    await settle();
    const {phone, notes} = await readRecord(a.db, 'customer', id);
    assert.deepEqual([phone, notes], ['222', 'Dog']);
    assert.deepEqual(
      (await listLost(server)).map(({body}) => JSON.parse(body).phone),
      ['111'],
    );
    await pruneSyncData(server.db, Date.now() + 89 * DAY);
    assert.equal((await listLost(server)).length, 1);
    await pruneSyncData(server.db, Date.now() + 91 * DAY);
    assert.deepEqual(await listLost(server), []);
  },
);

test('a new phone that has pulled nothing overwrites nothing', async t => {
  const {server, tester, a, world} = await twoPhones(t);
  const fresh = await openWatchedPhone(server, tester.session, 'fresh');
  assert.equal(await haveRecordsArrived(fresh.db), false);
  await updateTester(fresh.db, {unit: 'kPa'});
  await fresh.sync();
  await a.sync();
  assert.deepEqual(await readTester(a.db), {...world.tester, unit: 'kPa'});
  assert.equal(await haveRecordsArrived(fresh.db), true);
});

test('a form that was open while an edit arrived does not undo it', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  const opened = world.customer;
  await updateRecord(a.db, 'customer', opened.id, {phone: '555-0100'});
  await settle();
  await saveRecord(b.db, 'customer', {...opened, notes: 'Ring first'}, opened);
  await settle();
  const {phone, notes} = await readRecord(a.db, 'customer', opened.id);
  assert.deepEqual([phone, notes], ['555-0100', 'Ring first']);
});

test('edits made in turn leave no lost versions', async t => {
  const {server, a, b, world} = await twoPhones(t);
  for (let turn = 0; turn < 10; turn++) {
    const {db, sync} = turn % 2 ? a : b;
    await sync();
    await updateRecord(db, 'customer', world.customer.id, {notes: `${turn}`});
    await sync();
  }
  assert.deepEqual(await listLost(server), []);
});

inEitherOrder(
  'edits that are not sound together leave a sound record',
  async ({a, b, world, settle}) => {
    const {id} = world.site;
    await updateRecord(a.db, 'site', id, {label: 'Depot'});
    await a.sync();
    await b.sync();
    await updateRecord(a.db, 'site', id, {label: ''});
    await updateRecord(b.db, 'site', id, {address: ''});
    await settle();
    const {label, address} = await readRecord(a.db, 'site', id);
    assert.equal([label, address].filter(Boolean).length, 1);
  },
);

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
  'where both phones typed readings, both sets are kept and one phone is told',
  async phones => {
    const {a, b, settle} = phones;
    const draft = await shareDraft(phones);
    await typeReading(a, draft, '6.1');
    await typeReading(b, draft, '7.2');
    await settle();
    assert.deepEqual(await listReadings(a), ['draft 6.1', 'draft 7.2']);
    const problems = await Promise.all(
      [a, b].map(({db}) => listSyncProblems(db, {page: 0})),
    );
    assert.deepEqual(
      problems.flat().map(({problem}) => problem),
      ['Another phone has other readings in this draft.'],
    );
  },
);

inEitherOrder(
  'readings survive the draft being completed without them',
  async phones => {
    const {a, b, world, settle} = phones;
    const draft = await shareDraft(phones);
    await typeReading(a, draft, '7.2');
    const report = completed(aDraft(world, {id: draft.id}), world);
    await saveRecord(b.db, 'report', report);
    await settle();
    assert.deepEqual(await listReadings(a), ['complete 6.0', 'draft 7.2']);
  },
);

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
  const copy = aDraft(world, {id: makeCopyId(typed), typed: {cv1: '7.3'}});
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
    await settle();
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
  await saveRecord(
    a.db,
    'report',
    completed(aDraft(world, {id: draft.id}), world),
  );
  await settle();
  await form.save();
  assert.deepEqual(
    [form.news, await listReadings(b)],
    ['completed', ['complete 6.0']],
  );
  form.type('7.2');
  await form.save();
  assert.deepEqual(await listReadings(b), ['complete 6.0', 'draft 7.2']);
});

test('a deleted record’s text leaves the server after 180 days', async t => {
  const {server, a, world} = await twoPhones(t);
  const customer = {...world.customer, id: randomUUID(), name: 'Gone Inc'};
  await saveRecord(a.db, 'customer', customer);
  await removeRecord(a.db, 'customer', customer.id);
  await a.sync();
  const countAfter = async days => {
    await pruneSyncData(server.db, Date.now() + days * DAY);
    const rows = await server.db.selectFrom('records').select('body').execute();
    return [rows.length, rows.some(({body}) => body.includes('Gone Inc'))];
  };
  assert.deepEqual(await countAfter(179), [7, true]);
  assert.deepEqual(await countAfter(181), [6, false]);
});
