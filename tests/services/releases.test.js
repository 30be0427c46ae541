import assert from 'node:assert/strict';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {describeReport, reportText, setAppLocale} from 'domain/index';
import difference from 'lodash/difference.js';
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {listDevices} from 'services/records/entry/devices';
import {readRecords} from 'services/storage/reads';
import {readSyncCounts} from 'services/storage/unsent';
import {deliverNext} from '../../server/mail/delivery.js';
import {openPhone, versionsOn} from '../support/phone.js';
import {listLostLines} from '../support/releasedText.js';
import {
  isWaiting,
  listDeliveries,
  listFixtures,
  readStoredRecords,
  restoreServer,
} from '../support/releases.js';
import {serveWithMail} from '../support/server.js';
import {newFolder} from '../support/serverProcess.js';
import {enter} from '../support/signUp.js';

// Old reports print as they did, even once their tester has chosen another region.
setAppLocale('en-US');

/** The lines that a release printed and that today's text lacks. 0.1.0 had other words for some. */
const compareText = (fixture, released, text) =>
  fixture.name.startsWith('0.1.0')
    ? listLostLines(released, text)
    : difference(released.split('\n'), text.split('\n'));

async function assertWhole(db, fixture, stored) {
  const expected = JSON.parse(fixture.read('expected.json'));
  assert.equal(versionsOn(db).length, expected.records);
  const records = readStoredRecords(db.sqlite);
  for (const [key, record] of Object.entries(stored)) {
    assert.ok(isWaiting(record) || isMatch(records[key], record), key);
  }

  const devices = await listDevices(db, {page: 0});
  assert.deepEqual(
    sortBy(devices, 'serial').map(device =>
      pick(device, 'serial', 'nextDue', 'hasDraft'),
    ),
    sortBy(expected.devices, 'serial'),
  );

  const reports = await readRecords(
    db,
    'report',
    "AND status = 'complete' ORDER BY id",
  );
  const descriptions = reports.map(report => describeReport(report));
  assert.deepEqual(
    expected.reports.map((text, place) =>
      compareText(fixture, text, reportText(descriptions[place])),
    ),
    reports.map(() => []),
  );
  assert.equal(
    descriptions.filter(it => it.certification.signed).length,
    expected.signedReports ?? 0,
  );
}

for (const fixture of listFixtures('phone.sql')) {
  test(`what a phone and its server stored with ${fixture.name} opens whole, and then syncs`, async t => {
    const DATA_DIR = newFolder();
    const serverSends = restoreServer(fixture, DATA_DIR);
    const {url, smtp, context} = await serveWithMail(t, {DATA_DIR});
    const session = await enter(url, 'sign-in');
    const sqlite = new Database(':memory:').exec(
      String(fixture.read('phone.sql')),
    );
    const stored = readStoredRecords(sqlite);
    const old = await openPhone(session, 'old', {baseURL: url, sqlite});
    const fresh = await openPhone(session, 'fresh', {baseURL: url});
    const {pending} = JSON.parse(fixture.read('expected.json'));
    assert.equal((await readSyncCounts(old.db)).pending, pending);
    await assertWhole(old.db, fixture, stored);

    await deliverNext(context);
    await old.sync();
    await fresh.sync();
    assert.deepEqual(versionsOn(fresh.db), versionsOn(old.db));
    for (const {db} of [old, fresh]) {
      await assertWhole(db, fixture, stored);
      const counts = await readSyncCounts(db);
      assert.deepEqual([counts.pending, counts.sending], [0, 0]);
    }
    const sends = uniqBy(
      [...Object.values(stored).filter(isWaiting), ...serverSends],
      'id',
    );
    assert.deepEqual(
      listDeliveries(smtp, sends),
      sends.map(send => send.recipients),
    );
  });
}
