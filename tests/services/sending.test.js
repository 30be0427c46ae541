import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  completeReport,
  filingFormSchemaOn,
  getFilingDeadline,
  isBeingResent,
  listCorrectedAddresses,
  listOwedAddresses,
  newCorrection,
  ROLES,
} from 'domain/index';
import omit from 'lodash/omit.js';
import {readDelivery} from 'services/records/sending/deliveries';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {
  countToFile,
  listAuthoritiesOwed,
  listReports,
  listUnsentAtSite,
  markFiled,
  readToFile,
} from 'services/records/sending/filing';
import {removeRecord} from 'services/records/entry/removal';
import {newWithdrawal, saveWithdrawal} from 'services/records/reports/reports';
import {
  cancelEmail,
  queueEmail,
  queueEmails,
  redirectEmail,
  retryEmail,
} from 'services/records/sending/sending';
import {completeDraft, readCurrent} from 'services/records/reports/testing';
import {readHoldUp} from 'services/sync/outbox';
import {dismissProblem, listSyncProblems} from 'services/sync/problems';
import {readSyncCounts} from 'services/storage/unsent';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {
  aCustomer,
  aDevice,
  aReport,
  aSite,
  completed,
} from '../support/samples.js';
import {loseReplyOnce, NOTHING_WAITS, twoPhones} from '../support/twoPhones.js';

const CUSTOMER = 'office@harbor.example';
const AUTHORITY = 'backflow@water.example';

const to = (...recipients) => ({recipients, message: ''});

async function withReport(t, options) {
  const phones = await twoPhones(t, options);
  const {server, a, world} = phones;
  const report = aReport(world);
  await saveRecord(a.db, 'report', report);
  const read = ({db}) => readDelivery(db, report.id);
  return {
    ...phones,
    report,
    read,
    smtp: server.smtp,
    lastSend: async phone => (await read(phone)).sends[0],
    mailed: () => server.smtp.received.map(mail => mail.recipients),
  };
}

/** Stores a report for each of `count` new devices at the world's site. */
async function addReports(db, world, count) {
  const devices = Array.from({length: count}, (_, place) =>
    aDevice({siteId: world.site.id, serial: `S${place}`}),
  );
  const reports = devices.map(device => aReport({...world, device}));
  await edit(db, () => [
    ...devices.map(record => ({type: 'device', record})),
    ...reports.map(record => ({type: 'report', record})),
  ]);
  return reports;
}

test('a lost reply makes one email, and both phones know who has the report', async t => {
  const {a, b, report, settle, read, mailed} = await withReport(t);
  await queueEmail(a.db, report, to(CUSTOMER));
  assert.deepEqual((await read(a)).delivery, {
    customer: 'waiting',
    authority: 'none',
  });
  for (const path of ['/sync', '/email']) {
    loseReplyOnce(a, path);
    await assert.rejects(a.sync(), /cannot be reached/);
  }
  await settle();
  const item = await read(b);
  assert.deepEqual(item.delivery, {customer: 'sent', authority: 'none'});
  assert.deepEqual(
    ROLES.flatMap(role => listOwedAddresses(item, role)),
    [AUTHORITY],
  );
  assert.deepEqual(mailed(), [[CUSTOMER]]);
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
});

test('an email waits for the tester’s address to be confirmed, and then goes by itself', async t => {
  const {server, a, report, lastSend, mailed} = await withReport(t, {
    verified: false,
  });
  await queueEmail(a.db, report, to(CUSTOMER));
  await a.sync();
  assert.deepEqual([(await lastSend(a)).status, mailed()], ['queued', []]);
  await server.db.updateTable('accounts').set({verifiedAt: 1}).execute();
  await a.sync();
  assert.deepEqual(mailed(), [[CUSTOMER]]);
});

test('each refused recipient has its cause, and Retry goes only to those', async t => {
  const {a, smtp, report, lastSend, mailed} = await withReport(t);
  smtp.refusing.add('bad@b.example');
  smtp.deferring.add('full@c.example');
  await queueEmail(
    a.db,
    report,
    to(CUSTOMER, 'bad@b.example', 'full@c.example'),
  );
  await a.sync();
  assert.match(
    (await lastSend(a)).error,
    /^bad@b.example: 550 .*\nfull@c.example: 45\d /,
  );
  const [problem] = await listSyncProblems(a.db, {page: 0});
  await dismissProblem(a.db, problem);
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
  smtp.refusing.clear();
  smtp.deferring.clear();
  await retryEmail(a.db, await lastSend(a));
  await a.sync();
  assert.deepEqual(mailed(), [[CUSTOMER], ['bad@b.example', 'full@c.example']]);
  assert.equal((await lastSend(a)).status, 'sent');
});

test('a mail server that drops after taking the message gives “may have arrived”', async t => {
  const {a, smtp, report, lastSend} = await withReport(t);
  smtp.fault = 'drop';
  await queueEmail(a.db, report, to(CUSTOMER));
  await a.sync();
  const {failureKind, error} = await lastSend(a);
  assert.equal(failureKind, 'mayHaveArrived');
  assert.match(error, /may have arrived/);
});

test('a corrected address is offered, and its success clears the failure on every phone', async t => {
  const {a, b, smtp, world, report, settle, read, lastSend} =
    await withReport(t);
  smtp.refusing.add(CUSTOMER);
  await queueEmail(a.db, report, to(CUSTOMER, AUTHORITY));
  await settle();
  assert.equal((await readSyncCounts(b.db)).attention, 1);
  await updateRecord(a.db, 'customer', world.customer.id, {
    email: 'new@harbor.example',
  });
  const corrected = listCorrectedAddresses(await lastSend(a), await read(a));
  assert.deepEqual(corrected, ['new@harbor.example']);
  await redirectEmail(a.db, await lastSend(a), corrected);
  await a.sync();
  await b.sync();
  for (const {db} of [a, b]) {
    assert.deepEqual(await readSyncCounts(db), NOTHING_WAITS);
  }
});

test('a success with the authority does not clear a failure with the customer', async t => {
  const {a, smtp, report, settle} = await withReport(t);
  smtp.refusing.add(CUSTOMER);
  for (const address of [CUSTOMER, AUTHORITY]) {
    await queueEmail(a.db, report, to(address));
    await settle();
  }
  assert.equal((await readSyncCounts(a.db)).attention, 1);
});

test('a retry is sent from a phone that missed another’s failed retry', async t => {
  const {a, b, smtp, report, settle, lastSend, mailed} = await withReport(t);
  smtp.refusing.add(CUSTOMER);
  await queueEmail(a.db, report, to(CUSTOMER));
  await settle();
  await retryEmail(a.db, await lastSend(a));
  await a.sync();
  smtp.refusing.clear();
  await retryEmail(b.db, await lastSend(b));
  await settle();
  assert.deepEqual(mailed(), [[CUSTOMER]]);
});

test('a waiting email says what it waits for, and once cancelled is never sent', async t => {
  const {a, b, report, settle, lastSend, mailed} = await withReport(t);
  await queueEmail(a.db, report, to(CUSTOMER));
  assert.equal(await readHoldUp(a.db, await lastSend(a)), 'connection');
  await cancelEmail(a.db, await lastSend(a));
  await settle();
  assert.deepEqual(
    [(await lastSend(b)).failureKind, mailed()],
    ['cancelled', []],
  );
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
});

test('cancelling an email that has gone does not hide that it went', async t => {
  const {a, report, settle, lastSend} = await withReport(t);
  await queueEmail(a.db, report, to(CUSTOMER));
  loseReplyOnce(a, '/email');
  await assert.rejects(a.sync());
  await cancelEmail(a.db, await lastSend(a));
  await settle();
  assert.equal((await lastSend(a)).status, 'sent');
});

test('many reports go in one email a recipient, split at 25, and no customer gets another’s', async t => {
  const {a, b, server, world, settle} = await twoPhones(t);
  // One agent looks after both customers' buildings.
  const customer = aCustomer({name: 'Pier Cafe', email: CUSTOMER});
  const site = aSite({
    customerId: customer.id,
    authorityId: world.authority.id,
  });
  await saveRecord(a.db, 'customer', customer);
  await saveRecord(a.db, 'site', site);
  const reports = [
    ...(await addReports(a.db, world, 24)),
    ...(await addReports(a.db, {...world, customer, site}, 2)),
  ];
  await queueEmails(a.db, reports, {roles: ROLES, message: 'This week'});
  assert.equal((await readSyncCounts(a.db)).emails, 4);
  await settle();
  const mails = server.smtp.received;
  assert.deepEqual(
    mails.map(mail => [...mail.recipients, mail.attachments.length]),
    [
      [CUSTOMER, 24],
      [CUSTOMER, 2],
      [AUTHORITY, 25],
      [AUTHORITY, 1],
    ],
  );
  assert.doesNotMatch(mails[0].html, /Pier Cafe/);
  assert.doesNotMatch(mails[1].html, /Harbor Laundry/);
  assert.equal(await countToFile(b.db), 0);
  assert.deepEqual(await listUnsentAtSite(b.db, site.id, '2026-11-02'), []);
});

test('a failed email of many reports is one problem, and one Retry sends it whole', async t => {
  const {a, server, world} = await twoPhones(t);
  const reports = await addReports(a.db, world, 3);
  server.smtp.refusing.add(AUTHORITY);
  await queueEmails(a.db, reports, {roles: ['authority'], message: ''});
  await a.sync();
  const [problem, ...others] = await listSyncProblems(a.db, {page: 0});
  assert.deepEqual([others, await countToFile(a.db)], [[], 3]);
  server.smtp.refusing.clear();
  await retryEmail(a.db, problem.record);
  await a.sync();
  assert.deepEqual(
    server.smtp.received.map(mail => mail.attachments.length),
    [3],
  );
});

test('a customer’s refused address is not hidden by their other one, and its whole email goes to the new address', async t => {
  const {a, server, world, settle} = await twoPhones(t, {
    fields: {customer: {otherEmails: ['accounts@harbor.example']}},
  });
  const reports = await addReports(a.db, world, 3);
  server.smtp.refusing.add(CUSTOMER);
  await queueEmails(a.db, reports, {roles: ['customer'], message: ''});
  await settle();
  const [{record: failed}] = await listSyncProblems(a.db, {page: 0});
  const listOffered = async () =>
    listCorrectedAddresses(failed, await readDelivery(a.db, failed.reportId));
  assert.deepEqual(await listOffered(), []);

  await updateRecord(a.db, 'customer', world.customer.id, {
    email: 'new@harbor.example',
  });
  await redirectEmail(a.db, failed, await listOffered());
  await settle();
  assert.deepEqual(
    server.smtp.received.map(mail => [
      ...mail.recipients,
      mail.attachments.length,
    ]),
    [
      ['accounts@harbor.example', 3],
      ['new@harbor.example', 3],
    ],
  );
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
});

test('a report that is corrected or withdrawn leaves its waiting email, and Retry does not bring it back', async t => {
  const {a, server, world, settle} = await twoPhones(t);
  const reports = await addReports(a.db, world, 3);
  const [corrected, withdrawn, kept] = reports;
  await queueEmails(a.db, reports, {roles: ['authority'], message: ''});
  await completeDraft(
    a.db,
    newCorrection({id: randomUUID(), report: corrected}),
    await readCurrent(a.db, corrected.deviceId),
  );
  await saveWithdrawal(a.db, {
    ...newWithdrawal(withdrawn),
    reason: 'Wrong device',
  });
  server.smtp.refusing.add(AUTHORITY);
  await settle();
  server.smtp.refusing.clear();
  await retryEmail(a.db, (await readDelivery(a.db, kept.id)).sends[0]);
  await settle();
  assert.deepEqual(
    server.smtp.received.map(mail => mail.attachments.map(it => it.filename)),
    [['backflow-test_14-Dock-St_S2_2026-11-02.pdf']],
  );
  assert.equal(await countToFile(a.db), 1);
});

test('a report that is withdrawn while an earlier email goes is left out of the next', async t => {
  const {a, server, world} = await twoPhones(t);
  const reports = await addReports(a.db, world, 2);
  await queueEmails(a.db, reports, {roles: ROLES, message: ''});
  a.afterAnswer = async ({url}) => {
    if (url.includes('/email')) {
      a.afterAnswer = null;
      await saveWithdrawal(a.db, {
        ...newWithdrawal(reports[1]),
        reason: 'Wrong device',
      });
    }
  };
  await a.sync();
  assert.deepEqual(
    server.smtp.received.map(mail => mail.attachments.length),
    [2, 1],
  );
});

test('no report is marked filed before its test', () => {
  const schema = filingFormSchemaOn('2026-11-09', [
    {testDate: '2026-11-02'},
    {testDate: '2026-11-05'},
  ]);
  assert.deepEqual(
    ['2026-11-04', '2026-11-05'].map(
      filedOn => schema.safeParse({filedOn}).success,
    ),
    [false, true],
  );
});

test('a site’s new owner is not sent the old owner’s reports', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const [report] = await addReports(db, world, 1);
  const buyer = aCustomer({name: 'New Owner', email: 'buyer@new.example'});
  await saveRecord(db, 'customer', buyer);
  await updateRecord(db, 'site', world.site.id, {customerId: buyer.id});
  await queueEmails(db, [report], {roles: ROLES, message: ''});
  const {sends} = await readDelivery(db, report.id);
  assert.deepEqual(
    sends.flatMap(send => send.recipients),
    [AUTHORITY],
  );
});

test('To file holds standing reports until they are filed; a correction is filed again', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {authority: {filingDays: 5}});
  const [first, second, old] = await addReports(db, world, 2).then(reports => [
    ...reports,
    omit(aReport(world), 'frozen.rulesVersion'),
  ]);
  await saveRecord(db, 'report', old);
  const [{authority, count, oldest}] = await listAuthoritiesOwed(db);
  assert.deepEqual(
    [count, getFilingDeadline(oldest, authority)],
    [2, '2026-11-07'],
  );

  await markFiled(db, [first, second], {
    filedOn: '2026-11-03',
    confirmation: 'C-1',
  });
  assert.equal(await countToFile(db), 0);
  const correction = completed(
    newCorrection({id: randomUUID(), report: first}),
    world,
  );
  await saveRecord(db, 'report', correction);
  await removeRecord(db, 'filing', second.id);
  await removeRecord(db, 'filing', first.id);
  const {reports} = await readToFile(db, authority.id);
  assert.deepEqual(
    reports.map(({id}) => id).sort(),
    [second.id, correction.id].sort(),
  );
});

test('a correction has new days for filing only if an earlier version was filed', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {authority: {filingDays: 5}});
  const [report] = await addReports(db, world, 1);
  const correct = each =>
    completeReport(
      newCorrection({id: randomUUID(), report: each}),
      world,
      new Date(2026, 10, 20, 12),
    );
  const first = correct(report);
  await saveRecord(db, 'report', first);
  await saveRecord(db, 'report', correct(first));
  async function listDeadlines() {
    const [{authority, oldest}] = await listAuthoritiesOwed(db);
    const {reports} = await readToFile(db, authority.id);
    return [oldest, ...reports].map(it => getFilingDeadline(it, authority));
  }
  assert.deepEqual(await listDeadlines(), ['2026-11-07', '2026-11-07']);
  await markFiled(db, [report], {filedOn: '2026-11-03', confirmation: ''});
  assert.deepEqual(await listDeadlines(), ['2026-11-25', '2026-11-25']);
});

test('the Reports list is newest first, can be searched, and says who has each', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const [other] = await addReports(db, world, 1);
  const newest = aReport(world, {testDate: '2026-12-01'});
  await saveRecord(db, 'report', newest);
  await markFiled(db, [other], {filedOn: '2026-11-03', confirmation: ''});
  const list = async search =>
    (await listReports(db, {search, page: 0})).map(({id, delivery}) => [
      id,
      delivery.authority,
    ]);
  assert.deepEqual(await list(''), [
    [newest.id, 'none'],
    [other.id, 'filed'],
  ]);
  assert.deepEqual(await list('a4471'), [[newest.id, 'none']]);
});

test('a failure is being resent only while a later email waits that will make up for it', () => {
  const parties = {
    customer: {email: 'new@x.example', otherEmails: []},
    site: {},
    authority: {reportEmail: 'water@x.example'},
  };
  const aSend = (role, address, fields) => ({
    status: 'queued',
    requestedAt: '2027-01-06T11:00:00.000Z',
    recipients: [address],
    delivered: [],
    roles: {customer: [], authority: [], [role]: [address]},
    ...fields,
  });
  const failed = aSend('customer', 'old@x.example', {
    status: 'failed',
    requestedAt: '2027-01-06T10:00:00.000Z',
  });
  const isResentBy = (...send) =>
    isBeingResent(failed, {sends: [aSend(...send), failed], parties});
  assert.equal(isResentBy('customer', 'new@x.example'), true);
  assert.equal(isResentBy('customer', 'old@x.example'), true);
  assert.equal(isResentBy('authority', 'water@x.example'), false);
  assert.equal(
    isResentBy('customer', 'new@x.example', {status: 'failed'}),
    false,
  );
});
