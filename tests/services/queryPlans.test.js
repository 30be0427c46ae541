import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readHome} from 'services/records/due/home';
import {saveRecord} from 'services/storage/edits';
import {listAuthoritiesOwed, listToFile} from 'services/records/sending/filing';
import {
  listReports,
  listUnsentAtSite,
} from 'services/records/sending/reportLists';
import {readReportView} from 'services/records/reports/reports';
import {readTestStart} from 'services/records/reports/testing';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aDraft, aReport} from '../support/samples.js';

const TODAY = '2026-11-02';

/** What a tester does all day, in an account of any size. */
const WORK = {
  'Home’s counts': db => readHome(db, TODAY),
  'opening a test': (db, {device}) => readTestStart(db, {deviceId: device.id}),
  'saving a draft': (db, world) => saveRecord(db, 'report', aDraft(world)),
  'completing a test': (db, world) => saveRecord(db, 'report', aReport(world)),
  'opening a report': (db, {report}) => readReportView(db, report.id, TODAY),
  'the Reports list': db => listReports(db, {page: 0}),
  'the unsent reports': db => listReports(db, {unsent: true, page: 0}),
  'To file': (db, {authority}) =>
    Promise.all([
      listAuthoritiesOwed(db),
      listToFile(db, {
        authorityId: authority.id,
        sort: {by: 'tested'},
        page: 0,
      }),
    ]),
  'a site’s unsent reports': (db, {site}) =>
    listUnsentAtSite(db, site.id, TODAY),
};

// Queries name these tables in full, or by their first letter.
const WHOLE_TABLE =
  /^SCAN (reports|devices|sites|customers|emailSends|filings|[rdsc])\b|AUTOMATIC/;

for (const [name, work] of Object.entries(WORK)) {
  test(`${name} reads no large table whole`, async () => {
    const db = await openPhoneDatabase();
    const world = await storeWorld(db);
    const report = aReport(world);
    await saveRecord(db, 'report', report);
    const statements = [];
    const {select, batch} = db;
    db.select = (sql, params = []) => {
      statements.push([sql, params]);
      return select(sql, params);
    };
    db.batch = (list, news) => {
      statements.push(...list);
      return batch(list, news);
    };
    await work(db, {...world, report});
    const scans = statements.flatMap(([sql, params]) =>
      db.sqlite
        .prepare(`EXPLAIN QUERY PLAN ${sql}`)
        .all(params)
        .filter(({detail}) => WHOLE_TABLE.test(detail))
        .map(({detail}) => `${detail} in ${sql}`),
    );
    assert.notEqual(statements.length, 0);
    assert.deepEqual(scans, []);
  });
}
