import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  isBeingResent,
  listNextAddressees,
  listOwedAddressees,
  ROLES,
} from 'domain/index';
import map from 'lodash/map.js';
import {readDelivery} from 'services/records/sending/deliveries';
import {countToFile} from 'services/records/sending/filing';
import {listUnsentAtSite} from 'services/records/sending/reportLists';
import {
  cancelEmail,
  queueEmail,
  queueEmails,
  retryEmail,
} from 'services/records/sending/sending';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readSyncCounts} from 'services/storage/unsent';
import {countHoldUps, readHoldUp} from 'services/sync/outbox';
import {dismissProblem, listSyncProblems} from 'services/sync/problems';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aCustomer, aSite} from '../support/samples.js';
import {
  addReports,
  AUTHORITY,
  correct,
  CUSTOMER,
  to,
  withdraw,
  withReport,
} from '../support/sending.js';
import {loseReplyOnce, NOTHING_WAITS, twoPhones} from '../support/twoPhones.js';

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
  assert.deepEqual(map(listOwedAddressees(item), 'address'), [AUTHORITY]);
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
  await a.sync();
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
  const next = listNextAddressees(await lastSend(a), await read(a));
  assert.deepEqual(map(next, 'address'), ['new@harbor.example']);
  await retryEmail(a.db, await lastSend(a));
  await a.sync();
  await b.sync();
  for (const {db} of [a, b]) {
    assert.deepEqual(await readSyncCounts(db), NOTHING_WAITS);
  }
});

test('a success with the authority does not clear a failure with the customer, but one with the customer does', async t => {
  const {a, smtp, report, settle, read} = await withReport(t);
  smtp.refusing.add(CUSTOMER);
  for (const address of [CUSTOMER, AUTHORITY]) {
    await queueEmail(a.db, report, to(address));
    await settle();
  }
  const [{record: failed}] = await listSyncProblems(a.db, {page: 0});
  assert.equal(isBeingResent(failed, await read(a)), false);
  smtp.refusing.clear();
  await queueEmail(a.db, report, to(CUSTOMER));
  assert.equal(isBeingResent(failed, await read(a)), true);
  await settle();
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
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
  assert.deepEqual(await countHoldUps(a.db), [
    {holdUp: 'connection', count: 1},
  ]);
  await cancelEmail(a.db, await lastSend(a));
  await settle();
  assert.deepEqual(
    [(await lastSend(b)).failureKind, mailed()],
    ['cancelled', []],
  );
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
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
  await queueEmails(a.db, reports, {groups: ROLES, message: 'This week'});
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
  assert.deepEqual(
    mails.map(mail => /\d of \d/.exec(mail.subject)?.[0]),
    [undefined, undefined, '1 of 2', '2 of 2'],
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
  await queueEmails(a.db, reports, {groups: ['authority'], message: ''});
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
  await queueEmails(a.db, reports, {groups: ['customer'], message: ''});
  await settle();
  const [{record: failed}] = await listSyncProblems(a.db, {page: 0});
  const listOffered = async () =>
    map(
      listNextAddressees(failed, await readDelivery(a.db, failed.reportId)),
      'address',
    );
  assert.deepEqual(await listOffered(), [CUSTOMER]);

  await updateRecord(a.db, 'customer', world.customer.id, {
    email: 'new@harbor.example',
  });
  await retryEmail(a.db, failed);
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
  await queueEmails(a.db, reports, {groups: ['authority'], message: ''});
  await correct(a.db, corrected);
  await withdraw(a.db, withdrawn);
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
  await queueEmails(a.db, reports, {groups: ROLES, message: ''});
  a.afterAnswer = async ({url}) => {
    if (url.includes('/email')) {
      a.afterAnswer = null;
      await withdraw(a.db, reports[1]);
    }
  };
  await a.sync();
  assert.deepEqual(
    server.smtp.received.map(mail => mail.attachments.length),
    [2, 1],
  );
});

test('a site’s new owner is not sent the old owner’s reports', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const [report] = await addReports(db, world, 1);
  const buyer = aCustomer({name: 'New Owner', email: 'buyer@new.example'});
  await saveRecord(db, 'customer', buyer);
  await updateRecord(db, 'site', world.site.id, {customerId: buyer.id});
  await queueEmails(db, [report], {groups: ROLES, message: ''});
  const {sends} = await readDelivery(db, report.id);
  assert.deepEqual(
    sends.flatMap(send => send.recipients),
    [AUTHORITY],
  );
});
