import {pageClause} from 'services/database/sql';
import {parseBody, readRecord} from 'services/storage/reads';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

export async function listSites(db, {customerId, page}) {
  const devices = 'FROM devices WHERE siteId = s.id AND listed = 1';
  const rows = await db.select(
    `SELECT body, (SELECT count(*) ${devices}) AS deviceCount,
      former OR (SELECT former FROM customers WHERE id = s.customerId) AS isFormer,
      (SELECT nullif(min(dueKey), '${NO_DUE_DATE}') ${devices}) AS nextDue
    FROM sites s WHERE customerId = ? AND deleted = 0
    ORDER BY former, sortKey, id ${pageClause(page)}`,
    [customerId],
  );
  return rows.map(({body, ...counts}) => ({...parseBody({body}), ...counts}));
}

/** A site with its customer and authority, or null. */
export async function readPlace(db, siteId) {
  const site = await readRecord(db, 'site', siteId);
  const [customer, authority] = await Promise.all([
    readRecord(db, 'customer', site?.customerId),
    readRecord(db, 'authority', site?.authorityId),
  ]);
  return customer && {site, customer, authority};
}
