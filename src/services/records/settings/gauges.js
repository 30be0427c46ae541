import {DUE_SOON_DAYS, plusDays} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readFirst, readRecords} from 'services/storage/reads';
import {readTester} from './tester';

/** A calibration or a licence counts as due when it runs out by this day. */
export const getRenewalHorizon = ({leadDays}, today) =>
  plusDays(today, Math.max(leadDays, DUE_SOON_DAYS));

/** A page of gauges: those in use first, soonest due first. */
export async function listGauges(db, {dueOnly, today, page}) {
  const order = `ORDER BY active DESC, calDue, sortKey, id ${pageClause(page)}`;
  return dueOnly
    ? readRecords(db, 'gauge', `AND active = 1 AND calDue <= ? ${order}`, [
        getRenewalHorizon(await readTester(db), today),
      ])
    : readRecords(db, 'gauge', order);
}

export const hasGaugeInUse = async db =>
  Boolean(await readFirst(db, 'gauge', 'AND active = 1'));
