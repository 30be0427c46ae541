import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import {MAX_REPORTS_AN_EMAIL} from '../schemas/index.js';
import {
  listSiteAddressees,
  ROLES,
  toEmailKey,
  uniqByAddress,
} from './addressees.js';

/** The groups of `owed` that a report goes to unless the tester says otherwise. */
export const OWED_GROUPS = [...ROLES, 'holders'];

export const listOwedAddressees = ({owed}, groups = OWED_GROUPS) =>
  uniqByAddress(groups.flatMap(group => owed[group]));

/** Whether a report has yet to reach its customer, or someone who holds an old copy. */
export const isUnsent = ({state, delivery, owed}) =>
  (state === 'standing' && delivery.customer === 'none') ||
  owed.holders.length > 0;

/** All the addressees that can be chosen for a report. */
export const listChoices = ({parties, named, owed}) =>
  uniqByAddress([
    ...listSiteAddressees(parties),
    ...listSiteAddressees({...parties, ...named}),
    ...owed.holders,
  ]);

/**
 * The emails that bring many reports to some groups. Each is a list of
 * `{item, addressee, part}` for one address, and holds the reports of one customer
 * or authority alone. `part` numbers those of one that had to be split.
 */
export function planEmails(items, groups) {
  const owed = items.flatMap(item =>
    listOwedAddressees(item, groups).map(addressee => ({item, addressee})),
  );
  const isForAuthority = it => it.addressee.role === 'authority';
  const getKey = ({item, addressee: {partyId, address}}) =>
    `${partyId ?? item.named.customer?.id ?? item.report.id} ${toEmailKey(address)}`;
  return Object.values(groupBy(sortBy(owed, isForAuthority), getKey)).flatMap(
    whole =>
      chunk(whole, MAX_REPORTS_AN_EMAIL).map(
        (email, place, {length: count}) => {
          const part = count > 1 ? {number: place + 1, count} : null;
          return email.map(entry => ({...entry, part}));
        },
      ),
  );
}
