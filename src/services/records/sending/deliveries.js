import {loadItems} from 'domain/index';
import {selectForAll} from 'services/database/sql';
import {readRecordsById} from 'services/storage/bulkReads';
import {readHistories} from 'services/storage/history';
import {readKeptIds} from 'services/storage/merges';
import {parseBody, readRecord, readRecords} from 'services/storage/reads';
import {TABLES} from 'services/storage/tables/index';

const makeSource = db => ({
  readById: (type, ids) => readRecordsById(db, type, ids),
  readKeptIds: () => readKeptIds(db),
  async readByReport(type, ids) {
    const sql = `SELECT body FROM ${TABLES[type].name} WHERE reportId IN (?) AND +deleted = 0`;
    return (await selectForAll(db, sql, ids)).map(parseBody);
  },
  readAuthorities: () => readRecords(db, 'authority'),
  readHistories: ids => readHistories(db, ids),
});

/** For each report, who has it and who is owed it (see `loadItems`). */
export const readDeliveries = async (db, reports) =>
  reports.length > 0 ? loadItems(makeSource(db), reports) : [];

export async function readDelivery(db, reportId) {
  const report = await readRecord(db, 'report', reportId);
  return report && (await readDeliveries(db, [report]))[0];
}

/** A report with what its item says of who has it, as its pills and the export show that. */
export const withDelivery = item => ({
  state: item.state,
  withdrawal: item.test?.withdrawal,
  delivery: item.delivery,
  hasOldCopy: item.hasOldCopy,
  otherHolders: item.otherHolders,
  namesAnother: item.namesAnother,
  owed: item.owed,
  untold: item.untold,
  filing: item.filing,
  authorities: item.authorities,
  ...item.report,
});

export const addDeliveries = async (db, reports) =>
  (await readDeliveries(db, reports)).map(withDelivery);
