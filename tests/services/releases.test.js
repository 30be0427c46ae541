import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {describeReport, reportText} from 'domain/index';
import sortBy from 'lodash/sortBy.js';
import {listDevices} from 'services/records/devices';
import {readRecords} from 'services/records/reads';
import {readSyncCounts} from 'services/sync/unsent';
import {getSqliteFile} from '../../server/database/sqlite.js';
import {openPhone, versionsOn} from '../support/phone.js';
import {listLostLines} from '../support/releasedText.js';
import {serve} from '../support/server.js';
import {newFolder} from '../support/serverProcess.js';
import {enter} from '../support/signUp.js';

// Each folder holds SQL dumps of a phone and its server, as that release left
// them, with what they have to give. A released folder never changes.
const RELEASES = new URL('releases/', import.meta.url);

for (const release of readdirSync(RELEASES)) {
  const read = name =>
    readFileSync(new URL(`${release}/${name}`, RELEASES), 'utf8');

  test(`what release ${release} stored opens whole, and goes on syncing`, async t => {
    const DATA_DIR = newFolder();
    new Database(getSqliteFile({dataDir: DATA_DIR}))
      .exec(read('server.sql'))
      .close();
    const {url} = await serve(t, {DATA_DIR});
    const session = await enter(url, 'sign-in');
    const old = await openPhone(session, 'old', {
      baseURL: url,
      sqlite: new Database(':memory:').exec(read('phone.sql')),
    });
    const fresh = await openPhone(session, 'fresh', {baseURL: url});
    const expected = JSON.parse(read('expected.json'));
    assert.equal((await readSyncCounts(old.db)).pending, expected.pending);

    await old.sync();
    await fresh.sync();
    assert.deepEqual(versionsOn(fresh.db), versionsOn(old.db));
    for (const {db} of [old, fresh]) {
      const devices = await listDevices(db, {page: 0});
      const reports = await readRecords(
        db,
        'report',
        "AND status = 'complete' ORDER BY id",
      );
      assert.equal(versionsOn(db).length, expected.records);
      assert.deepEqual(
        sortBy(devices, 'serial').map(({serial, nextDue, hasDraft}) => ({
          serial,
          nextDue,
          hasDraft,
        })),
        sortBy(expected.devices, 'serial'),
      );
      const descriptions = reports.map(report => describeReport(report));
      assert.deepEqual(
        expected.reports.map((text, place) =>
          listLostLines(text, reportText(descriptions[place])),
        ),
        reports.map(() => []),
      );
      assert.ok(descriptions.every(it => !it.certification.signed));
    }
  });
}
