import {pageClause} from 'services/database/sql';
import {edit, updateRecord} from 'services/storage/edits';
import {parseBody, readRecord} from 'services/storage/reads';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

export async function listSites(db, {customerId, page}) {
  const devices = 'FROM devices WHERE siteId = s.id AND listed = 1';
  const rows = await db.select(
    `SELECT body, (SELECT count(*) ${devices}) AS deviceCount,
      (SELECT nullif(min(dueKey), '${NO_DUE_DATE}') ${devices}) AS nextDue
    FROM sites s WHERE customerId = ? AND deleted = 0
    ORDER BY sortKey, id ${pageClause(page)}`,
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

/** A site's own contact is most likely on the old owner's staff. */
const NO_CONTACT = {contactName: '', contactPhone: '', contactEmail: null};

const getMove = (customerId, {keepContact} = {}) => ({
  customerId,
  ...(!keepContact && NO_CONTACT),
});

/** Adds a customer and gives them the site, in one write. */
export const moveSiteToNew = (db, siteId, customer, options) =>
  edit(db, async () => [
    {type: 'customer', record: customer},
    {
      type: 'site',
      record: {
        ...(await readRecord(db, 'site', siteId)),
        ...getMove(customer.id, options),
      },
    },
  ]);

export const moveSite = (db, siteId, customerId, options) =>
  updateRecord(db, 'site', siteId, getMove(customerId, options));
