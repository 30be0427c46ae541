import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {getSendState, listOwedAddressees, OWED_GROUPS} from 'domain/index';
import omit from 'lodash/omit.js';
import {saveCustomer} from 'services/records/entry/customers';
import {readTestStart} from 'services/records/reports/testing';
import {
  listSentToOldAddresses,
  recordAddressOwner,
} from 'services/records/sending/addressChanges';
import {readDelivery} from 'services/records/sending/deliveries';
import {
  countToFile,
  listToFileIds,
  listWithdrawalsOwed,
  markFiled,
} from 'services/records/sending/filing';
import {listUnsent} from 'services/records/sending/reportLists';
import {
  cancelEmail,
  dismissEmail,
  queueEmail,
  queueEmails,
  retryEmail,
} from 'services/records/sending/sending';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecord} from 'services/storage/reads';
import {readSyncCounts} from 'services/storage/unsent';
import {readHoldUp} from 'services/sync/outbox';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aCustomer, aReport} from '../support/samples.js';
import {
  addReports,
  AUTHORITY,
  complete,
  correct,
  CUSTOMER,
  to,
  toGroups,
  withdraw,
  withReport,
} from '../support/sending.js';
import {NOTHING_WAITS} from '../support/twoPhones.js';

const FIXED = 'fixed@harbor.example';
const TYPED = 'agent@typed.example';
const EVERYONE = toGroups(...OWED_GROUPS);

const setAddress = ({db}, {customer}, email = FIXED) =>
  updateRecord(db, 'customer', customer.id, {email});

/** Edits a record as its form does. */
async function editParty({db}, type, {id}, fields) {
  const before = await readRecord(db, type, id);
  await updateRecord(db, type, id, fields);
  await recordAddressOwner(db, before, {...before, ...fields});
}

const listOwed = item => listOwedAddressees(item).map(it => it.address);

const countAttention = async ({db}) => (await readSyncCounts(db)).attention;

test('a waiting email follows its party, whichever phone fixes the address', async t => {
  const {a, b, world, report, settle, read, mailed} = await withReport(t, {
    fields: {customer: {otherEmails: ['unticked@harbor.example']}},
  });
  await queueEmail(a.db, report, to(CUSTOMER, AUTHORITY, TYPED));
  await setAddress(a, world);
  await updateRecord(b.db, 'authority', world.authority.id, {
    reportEmail: 'new@water.example',
  });
  await b.sync();
  await settle();
  assert.deepEqual(mailed(), [[FIXED, 'new@water.example', TYPED]]);
  assert.deepEqual((await read(b)).delivery, {
    customer: 'sent',
    authority: 'sent',
  });
});

test('a waiting email follows an address that is fixed while the one before it goes', async t => {
  const {a, world, report, mailed} = await withReport(t);
  await queueEmail(a.db, report, to(AUTHORITY));
  await queueEmail(a.db, report, to(CUSTOMER));
  a.afterAnswer = ({url}) => url.includes('/email') && setAddress(a, world);
  await a.sync();
  assert.deepEqual(mailed(), [[AUTHORITY], [FIXED]]);
});

test('a waiting email whose party has no address left fails, and says why', async t => {
  const {a, world, report, lastSend, mailed} = await withReport(t);
  await queueEmail(a.db, report, to(CUSTOMER));
  await setAddress(a, world, null);
  await a.sync();
  assert.match((await lastSend(a)).error, /no longer has an email address/);
  await setAddress(a, world);
  await retryEmail(a.db, await lastSend(a));
  await a.sync();
  assert.deepEqual(mailed(), [[FIXED]]);
});

test('an address that is fixed afterwards is offered the report again, once', async t => {
  const {a, world, report, read, mailed} = await withReport(t);
  const countOffered = async () =>
    (await listSentToOldAddresses(a.db, [CUSTOMER], report.testDate)).length;
  await queueEmail(a.db, report, to(CUSTOMER, AUTHORITY));
  await a.sync();
  assert.equal(await countOffered(), 0);
  await setAddress(a, world);
  assert.deepEqual(
    [await countOffered(), (await read(a)).delivery.customer],
    [1, 'oldAddress'],
  );
  await queueEmails(a.db, [report], toGroups('newAddresses'));
  await a.sync();
  assert.deepEqual(mailed(), [[CUSTOMER, AUTHORITY], [FIXED]]);
  assert.deepEqual(
    [await countOffered(), (await read(a)).delivery.customer],
    [0, 'sent'],
  );
});

test('a site’s new authority does not have the old one’s report, and is not sent one that prints the old', async t => {
  const {a, world, report, read} = await withReport(t);
  const [unsent] = await addReports(a.db, world, 1);
  await queueEmail(a.db, report, to(AUTHORITY));
  await a.sync();
  const authorityId = randomUUID();
  await saveRecord(a.db, 'authority', {
    id: authorityId,
    name: 'Westport',
    reportEmail: 'west@water.example',
  });
  await updateRecord(a.db, 'site', world.site.id, {authorityId});
  const {delivery, otherHolders, namesAnother} = await read(a);
  assert.deepEqual(
    [delivery.authority, otherHolders, namesAnother.authority],
    ['none', [world.authority.name], true],
  );
  assert.deepEqual(
    (await listToFileIds(a.db, {authorityId})).sort(),
    [report.id, unsent.id].sort(),
  );
  assert.deepEqual(listOwed(await readDelivery(a.db, unsent.id)), [CUSTOMER]);
  const start = await readTestStart(a.db, {
    reportId: randomUUID(),
    deviceId: report.deviceId,
    corrects: report.id,
    forAuthority: true,
  });
  const {id} = await complete(a.db, start.report);
  assert.deepEqual(listOwed(await readDelivery(a.db, id)), [
    CUSTOMER,
    'west@water.example',
    AUTHORITY,
  ]);
});

test('a typed address stays failed until it is dismissed, which every phone hears of', async t => {
  const {a, b, smtp, report, settle, lastSend} = await withReport(t);
  smtp.refusing.add(TYPED);
  await queueEmail(a.db, report, to(TYPED));
  await a.sync();
  const failed = await lastSend(a);
  await queueEmail(a.db, report, to(CUSTOMER, 'other@typed.example'));
  await settle();
  assert.equal(await countAttention(b), 1);
  await dismissEmail(a.db, failed);
  await settle();
  assert.deepEqual(await readSyncCounts(b.db), NOTHING_WAITS);
});

test('a renamed customer is owed their reports, those of 0.2.0 too', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {customer: {name: 'Bravo Hosptial'}});
  const reports = [
    aReport(world),
    omit(aReport(world), 'frozen.header.customer.id'),
  ];
  await saveCustomer(
    db,
    {...world.customer, name: 'Bravo Hospital'},
    world.customer,
  );
  for (const report of reports) {
    await saveRecord(db, 'report', report);
    assert.deepEqual(listOwed(await readDelivery(db, report.id)), [
      CUSTOMER,
      AUTHORITY,
    ]);
  }
});

test('a typed address that is then saved as the authority’s has filed the report', async t => {
  const {a, world, report, read} = await withReport(t);
  await queueEmail(a.db, report, to(TYPED));
  await a.sync();
  assert.equal(await countToFile(a.db), 1);
  await updateRecord(a.db, 'authority', world.authority.id, {
    reportEmail: TYPED.toUpperCase(),
  });
  assert.deepEqual(
    [(await read(a)).delivery.authority, await countToFile(a.db)],
    ['sent', 0],
  );
});

for (const [role, field] of [
  ['authority', 'reportEmail'],
  ['customer', 'email'],
]) {
  test(`what went to a typed address stays with the ${role} who had that address, on every phone`, async t => {
    const {a, b, world, report, settle} = await withReport(t);
    const readdress = (phone, address) =>
      editParty(phone, role, world[role], {[field]: address});
    const [unseen, waiting] = await addReports(a.db, world, 2);
    await queueEmail(a.db, report, to(TYPED));
    await settle();
    await queueEmail(a.db, unseen, to(TYPED));
    await a.sync();
    await queueEmail(b.db, waiting, to(TYPED));
    await readdress(b, TYPED.toUpperCase());
    await b.sync();
    await readdress(b, FIXED);
    await b.sync();
    await a.sync();
    const offered = await listSentToOldAddresses(
      a.db,
      [TYPED],
      report.testDate,
    );
    assert.deepEqual(
      offered.map(it => [it.delivery[role], it.owed.newAddresses[0].address]),
      Array(3).fill(['oldAddress', FIXED]),
    );
    assert.equal(await countToFile(a.db), role === 'authority' ? 0 : 3);
    assert.deepEqual(await readSyncCounts(b.db), NOTHING_WAITS);
  });
}

test('an authority is owed a withdrawal until it is marked told or emailed, even with no address', async t => {
  const {a, b, world, report, settle} = await withReport(t, {
    fields: {authority: {reportEmail: null}},
  });
  const [neverFiled] = await addReports(a.db, world, 1);
  await markFiled(a.db, [report], {filedOn: report.testDate, confirmation: ''});
  const correction = await correct(a.db, report);
  await withdraw(a.db, neverFiled);
  const [{record: withdrawal}] = await withdraw(a.db, correction);
  async function countWhenTold(toldIds) {
    await updateRecord(a.db, 'withdrawal', withdrawal.id, {toldIds});
    await settle();
    return countToFile(b.db);
  }
  assert.deepEqual(
    (await listWithdrawalsOwed(a.db)).map(it => [it.id, it.untold]),
    [[correction.id, [world.authority]]],
  );
  await updateRecord(a.db, 'authority', world.authority.id, {
    reportEmail: AUTHORITY,
  });
  assert.equal(await countWhenTold([world.authority.id]), 0);
  assert.deepEqual(await listUnsent(a.db, {}), []);
  assert.equal(await countWhenTold([]), 1);
  await queueEmails(a.db, await listUnsent(a.db, {}), EVERYONE);
  assert.equal(await countWhenTold([]), 0);
});

test('after a sale it is the seller who has the report, even if the buyer has the same name', async t => {
  const {a, world, report, read} = await withReport(t);
  await queueEmail(a.db, report, to(CUSTOMER));
  const buyer = aCustomer({email: 'buyer@new.example'});
  await saveRecord(a.db, 'customer', buyer);
  await updateRecord(a.db, 'site', world.site.id, {customerId: buyer.id});
  await a.sync();
  const item = await read(a);
  assert.deepEqual(
    [item.delivery.customer, item.otherHolders, listOwed(item)],
    ['elsewhere', [world.customer.name], [AUTHORITY]],
  );
});

test('all who hold a report are owed its correction, and then its withdrawal', async t => {
  const {a, smtp, report} = await withReport(t);
  const holders = [AUTHORITY, CUSTOMER, TYPED];
  async function sendUnsent(groups, subject) {
    smtp.received.length = 0;
    await queueEmails(a.db, await listUnsent(a.db, {}), groups);
    await a.sync();
    assert.deepEqual(
      smtp.received.flatMap(it => it.recipients).sort(),
      holders.sort(),
    );
    smtp.received.forEach(mail => assert.match(mail.subject, subject));
    assert.deepEqual(await listUnsent(a.db, {}), []);
  }
  await queueEmail(a.db, report, to(...holders));
  await a.sync();
  const correction = await correct(a.db, report);
  await sendUnsent(toGroups('authority', 'holders'), /correct/i);
  await withdraw(a.db, correction);
  await sendUnsent(EVERYONE, /withdrawn/i);
});

test('a correction closes the old report’s failure, and no phone’s Retry or waiting email sends it', async t => {
  const {a, b, smtp, report, settle, read, lastSend, mailed} =
    await withReport(t);
  smtp.refusing.add(CUSTOMER);
  await queueEmail(a.db, report, to(CUSTOMER));
  await settle();
  smtp.refusing.clear();
  const failed = await lastSend(a);
  await correct(a.db, report);
  assert.equal(await countAttention(a), 0);
  await retryEmail(a.db, failed);
  await retryEmail(b.db, failed);
  await queueEmail(b.db, report, to(AUTHORITY));
  await settle();
  await settle();
  const {sends, state} = await read(b);
  assert.deepEqual(
    sends.map(it => getSendState(it, state)),
    ['outdated', 'outdated'],
  );
  assert.deepEqual([mailed(), await readSyncCounts(b.db)], [[], NOTHING_WAITS]);
});

test('an email can be cancelled after syncs that failed for want of signal', async t => {
  const {a, report, lastSend, mailed} = await withReport(t);
  await queueEmail(a.db, report, to(CUSTOMER));
  a.afterAnswer = () => Promise.reject(new Error('No signal'));
  await assert.rejects(a.sync());
  assert.equal(await cancelEmail(a.db, await lastSend(a)), true);
  a.afterAnswer = null;
  await a.sync();
  assert.deepEqual(
    [(await lastSend(a)).failureKind, mailed()],
    ['cancelled', []],
  );
});

test('once the server has been asked, it is too late to cancel', async t => {
  const {a, report, lastSend, mailed} = await withReport(t);
  await queueEmail(a.db, report, to(CUSTOMER));
  const send = await lastSend(a);
  const seen = [];
  a.afterAnswer = async ({url}) => {
    if (url.includes('/email')) {
      a.afterAnswer = null;
      seen.push(await cancelEmail(a.db, send));
      throw new Error('The reply was lost');
    }
  };
  await assert.rejects(a.sync());
  seen.push(await cancelEmail(a.db, send), await readHoldUp(a.db, send));
  await a.sync();
  assert.deepEqual(seen, [false, false, 'answer']);
  assert.deepEqual(
    [(await lastSend(a)).status, mailed()],
    ['sent', [[CUSTOMER]]],
  );
});

test('what two phones both queue goes once, unless the tester asks again', async t => {
  const {a, b, smtp, world, report, settle} = await withReport(t);
  const reports = [report, ...(await addReports(a.db, world, 2))];
  await settle();
  await queueEmails(a.db, reports.slice(0, 2), EVERYONE);
  await queueEmails(b.db, reports, EVERYONE);
  await settle();
  await queueEmail(b.db, report, to(CUSTOMER));
  await settle();
  assert.deepEqual(
    smtp.received.map(mail => `${mail.recipients} ${mail.attachments.length}`),
    [
      `${CUSTOMER} 2`,
      `${AUTHORITY} 2`,
      `${CUSTOMER} 1`,
      `${AUTHORITY} 1`,
      `${CUSTOMER} 1`,
    ],
  );
  assert.deepEqual(await readSyncCounts(b.db), NOTHING_WAITS);
});

test('sends, filings and withdrawals of 0.2.0 read as they did, after addresses have changed', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const [emailed, filed, withdrawn] = await addReports(db, world, 3);
  const day = emailed.testDate;
  for (const {id: reportId} of [emailed, withdrawn]) {
    await saveRecord(db, 'emailSend', {
      ...to(CUSTOMER, AUTHORITY),
      id: randomUUID(),
      reportId,
      roles: {customer: [CUSTOMER], authority: [AUTHORITY]},
      delivered: [CUSTOMER, AUTHORITY],
      status: 'sent',
      error: null,
      requestedAt: emailed.completedAt,
      sentAt: emailed.completedAt,
    });
  }
  await saveRecord(db, 'filing', {
    id: filed.id,
    reportId: filed.id,
    filedOn: day,
  });
  await saveRecord(db, 'withdrawal', {
    id: randomUUID(),
    deviceId: withdrawn.deviceId,
    reportId: withdrawn.id,
    reason: 'Wrong device',
    withdrawnOn: day,
  });
  await setAddress({db}, world);
  await updateRecord(db, 'authority', world.authority.id, {reportEmail: TYPED});
  const read = ({id}) => readDelivery(db, id);
  assert.deepEqual((await read(emailed)).delivery, {
    customer: 'sent',
    authority: 'sent',
  });
  assert.equal((await read(filed)).delivery.authority, 'filed');
  assert.deepEqual(
    [listOwed(await read(withdrawn)), await countToFile(db)],
    [[], 0],
  );
});
