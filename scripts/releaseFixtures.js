import assert from 'node:assert/strict';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import Database from 'better-sqlite3';
import {describeReport, reportText, TYPE_NAMES} from 'domain/index';
import pick from 'lodash/pick.js';
import {listDevices} from 'services/records/entry/devices';
import {markDistinct} from 'services/records/merging/distinctPairs';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {markFiled} from 'services/records/sending/filing';
import {readRecords} from 'services/storage/reads';
import {removeRecord} from 'services/records/entry/removal';
import {queueEmail} from 'services/records/sending/sending';
import {saveSignature} from 'services/records/settings/tester';
import {completeDraft, readCurrent} from 'services/records/reports/testing';
import {noteContact} from 'services/records/due/contacts';
import {saveMerge} from 'services/records/merging/merge';
import {saveSkips} from 'services/records/due/skips';
import {readSyncCounts} from 'services/storage/unsent';
import {getSqliteFile} from '../server/database/sqlite.js';
import {blockApi, readStorage} from '../tests/browser/storage.js';
import {daysAway, monthsAway, Tester, today} from '../tests/browser/tester.js';
import {openPhone, storeWorld, versionsOn} from '../tests/support/phone.js';
import {dumpDatabase, RELEASES} from '../tests/support/releases.js';
import {FAILING, reportingOn} from '../tests/support/reporting.js';
import {aCustomer, aDevice} from '../tests/support/samples.js';
import {until} from '../tests/support/server.js';
import {startServer} from '../tests/support/serverProcess.js';
import {confirmAddress, enter} from '../tests/support/signUp.js';
import {linkIn, startSmtp} from '../tests/support/smtp.js';
import {getChromiumOptions} from './programs.js';

// Writes the fixture of the version in package.json, by using the working tree's
// server, phone code and built browser app. See tests/support/releases.js.

const CALIBRATED = monthsAway(-2);
const DATES = {testDate: daysAway(-7), gaugeCertDate: CALIBRATED};

async function recordTest(db, world, fields) {
  const draft = await reportingOn(db, world).begin({...DATES, ...fields});
  return completeDraft(db, draft, await readCurrent(db, draft.deviceId));
}

// The tests find each email by its message.
const email = (db, report, address, message) =>
  queueEmail(db, report, {recipients: [address], message});

/** Every record type, a retest, a correction, a withdrawal and a deletion. */
async function storeHistory(db) {
  const world = await storeWorld(db, {gauge: {lastCalibrated: CALIBRATED}});
  const siteId = world.site.id;
  const untested = aDevice({siteId, serial: 'B1200'});
  const gone = aCustomer({name: 'Café Élan'});
  await saveRecord(db, 'device', untested);
  await saveRecord(db, 'customer', gone);
  await markDistinct(db, [world.customer.id, gone.id]);
  await removeRecord(db, 'customer', gone.id);
  const duplicate = aCustomer({name: 'Harbour Laundry'});
  await saveRecord(db, 'customer', duplicate);
  await saveMerge(db, {
    type: 'customer',
    keptId: world.customer.id,
    otherId: duplicate.id,
  });
  await noteContact(db, {
    devices: await db.select('SELECT id, dueKey FROM devices'),
    way: 'text',
    today: today(),
  });
  await saveSignature(db, 'M0 0L10 10');
  await saveRecord(db, 'passRule', {
    id: 'DC.cv1',
    deviceType: 'DC',
    field: 'cv1',
    minValue: 7,
    unit: 'kPa',
  });
  await saveRecord(db, 'passOption', {
    id: 'RPDA',
    deviceType: 'RPDA',
    cv2MarkOnly: true,
  });
  await saveSkips(db, {
    siteId,
    deviceIds: [untested.id],
    visitedOn: DATES.testDate,
    reason: 'Locked gate',
    returnOn: daysAway(7),
  });
  await reportingOn(db, world).withdraw(await recordTest(db, world));
  await recordTest(db, world, {typed: FAILING});
  const retest = await recordTest(db, world, {repairs: 'Cleaned the seat'});
  const report = await recordTest(db, world, {
    corrects: retest,
    typed: {cv1: '6.4'},
  });
  await markFiled(db, [report], {filedOn: today(), confirmation: 'EW-1042'});
  await email(db, report, world.customer.email, 'Sent before the upgrade.');
  return {world, report};
}

/** Unsent work, in the words that tests/browser/releases.spec.js looks for. */
async function workInBrowser(browser, url) {
  const page = await browser.newPage({serviceWorkers: 'block'});
  const tester = new Tester(page, url);
  await tester.signIn();
  await tester.sees('Synced');
  await blockApi(page);
  await tester.startTest('B1200');
  await tester.recordPass();
  await tester.tap('Email');
  await tester.fill({Message: 'Waiting in the browser.'});
  await tester.tap('Send');
  await tester.sees('Queued', {exact: true});
  await tester.home();
  await tester.startTest('B1200');
  await tester.reading('Check valve 1').fill('6,5');
  await tester.tap('Back');
  await tester.tap('Back');
  await tester.tap('Customers');
  await tester.open('Harbor Laundry');
  await tester.tap('Edit');
  await tester.fill({'Customer name': 'Harbor Laundry East'});
  await tester.tap('Save');
  await tester.sees('14 Dock St');
  return readStorage(page, url);
}

/** Leaves an email in the server's queue, by killing it while the mail server has yet to answer. */
async function killWhileMailing({server, smtp, phone}, {world, report}) {
  const message = 'Waiting on the server.';
  smtp.fault = 'hang';
  await email(phone.db, report, world.authority.reportEmail, message);
  const syncing = Promise.allSettled([phone.sync()]);
  await until(() => smtp.received.some(mail => mail.text.includes(message)));
  await server.stop('SIGKILL');
  await syncing;
}

async function workOnPhone(db, {world}) {
  const report = await recordTest(db, world, {testDate: today()});
  await email(db, report, world.customer.email, 'Waiting on the phone.');
  await updateRecord(db, 'customer', world.customer.id, {phone: '555-0142'});
  const draft = await reportingOn(db, world).begin({testDate: today()});
  await saveRecord(db, 'report', draft);
}

async function readExpected(db) {
  const devices = await listDevices(db, {page: 0});
  const reports = await readRecords(
    db,
    'report',
    "AND status = 'complete' ORDER BY id",
  );
  const descriptions = reports.map(report => describeReport(report));
  return {
    pending: (await readSyncCounts(db)).pending,
    records: versionsOn(db).length,
    devices: devices.map(it => pick(it, 'serial', 'nextDue', 'hasDraft')),
    reports: descriptions.map(it => reportText(it)),
    signedReports: descriptions.filter(it => it.certification.signed).length,
  };
}

async function makeFiles({server, smtp, browser}) {
  const session = await enter(server.url, 'sign-up');
  await until(() => smtp.received.length > 0);
  await confirmAddress(linkIn(smtp.received.pop()));
  const phone = await openPhone(session, 'old', {baseURL: server.url});
  const history = await storeHistory(phone.db);
  await phone.sync();
  assert.deepEqual(
    new Set(versionsOn(phone.db).map(version => version.type)),
    new Set(TYPE_NAMES),
    'storeHistory has to store a record of every type.',
  );
  const storage = await workInBrowser(browser, server.url);
  await killWhileMailing({server, smtp, phone}, history);
  await workOnPhone(phone.db, history);
  const serverFile = getSqliteFile({dataDir: server.env.DATA_DIR});
  return {
    'server.sql': dumpDatabase(new Database(serverFile)),
    'phone.sql': dumpDatabase(phone.db.sqlite),
    'browser.zip': storage,
    'expected.json': `${JSON.stringify(await readExpected(phone.db), null, 2)}\n`,
  };
}

const browser = await chromium.launch(getChromiumOptions());
const smtp = await startSmtp();
const server = await startServer(smtp.settings);
try {
  const files = await makeFiles({server, smtp, browser});
  const {version} = JSON.parse(readFileSync('package.json'));
  const folder = path.join(RELEASES, version);
  mkdirSync(folder, {recursive: true});
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(folder, name), content);
  }
  console.log(`Wrote ${path.relative('.', folder)}`);
} finally {
  await Promise.all([browser.close(), server.remove(), smtp.stop()]);
}
