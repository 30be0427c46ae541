import {
  assignParties,
  includesAddress,
  listAddressees,
  listSiteAddressees,
  plusDays,
  toEmailKey,
} from 'domain/index';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import {edit} from 'services/storage/edits';
import {parseBody} from 'services/storage/reads';
import {readDeliveries} from './deliveries';
import {RECENT_DAYS} from './reportLists';

// `before` and `after` are a customer, site or authority on either side of an edit.

const ADDRESS_FIELDS = ['email', 'otherEmails', 'contactEmail', 'reportEmail'];

const listAddresses = record =>
  ADDRESS_FIELDS.flatMap(field => record?.[field] ?? []);

export const listRemovedAddresses = (before, after) =>
  listAddresses(before).filter(
    address => !includesAddress(listAddresses(after), address),
  );

/** The items of the reports, completed `since` a day, that have a send with one of `keys` in its `reached`. */
async function readReached(db, keys, since = '') {
  if (keys.length === 0) {
    return [];
  }
  const rows = await db.select(
    `SELECT body FROM reports WHERE +completedAt >= ? AND id IN (SELECT reportId FROM emailSends
      WHERE ${keys.map(() => 'instr(reached, ?)').join(' OR ')}) ORDER BY +completedAt`,
    [since, ...keys.map(key => ` ${toEmailKey(key)} `)],
  );
  return readDeliveries(db, rows.map(parseBody));
}

/**
 * Stores whose a typed address turned out to be, so that they still have its reports when they
 * change it. An address that is removed counts too, for a send that had not synced when it was added.
 */
export const recordAddressOwner = (db, before, after) =>
  edit(db, async () => {
    const keys = [
      ...listRemovedAddresses(before, after),
      ...listRemovedAddresses(after, before),
    ].map(address => `${address} typed`);
    return (await readReached(db, keys)).flatMap(item => {
      const earlier = mapValues(item.parties, it =>
        it?.id === after.id ? before : it,
      );
      const known = [item.parties, earlier].flatMap(listSiteAddressees);
      return item.sends.flatMap(send => {
        const addressees = assignParties(send, item, known);
        return send.status === 'queued' ||
          isEqual(addressees, listAddressees(send, item))
          ? []
          : {type: 'emailSend', record: {...send, addressees, roles: null}};
      });
    });
  });

/** The items of the recent reports that went to addresses which their party has since changed. */
export const listSentToOldAddresses = async (db, addresses, today) =>
  (await readReached(db, addresses, plusDays(today, -RECENT_DAYS))).filter(
    item => item.owed.newAddresses.length > 0,
  );
