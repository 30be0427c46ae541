import groupBy from 'lodash/groupBy.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';
import {listEmails, MAX_OTHER_EMAILS} from '../../schemas/customer.js';
import {LINE_LENGTH} from '../../schemas/fields.js';
import {joinKeys, toAddressKey, toCustomerKey} from '../../keys.js';
import {groupEntries, mapInSlices, matchStored} from './matching.js';
import {mergeFields} from './merging.js';

const MOST_EMAILS = MAX_OTHER_EMAILS + 1;

const describe = ({name, emails, address}, streets) => ({
  name: toCustomerKey(name).slice(0, LINE_LENGTH),
  emails: emails.map(email => email.toLowerCase()),
  billing: toAddressKey(address),
  streets: streets.map(toAddressKey).filter(Boolean),
});

const listStreetClues = ({name, streets}) =>
  streets.map(street => joinKeys(name, 'at', street));

const listDetailClues = ({name, emails, billing}) =>
  [...emails, billing].filter(Boolean).map(clue => joinKeys(name, clue));

const startsWith = (one, other) => `${one} `.startsWith(`${other} `);

/**
 * Namesakes are one customer unless their email or billing address differs,
 * or a report would be mailed to the wrong one. An address may lack its town.
 */
const isSame = (one, other) =>
  (one.emails.length === 0 ||
    other.emails.length === 0 ||
    one.emails.some(email => other.emails.includes(email))) &&
  (!one.billing ||
    !other.billing ||
    startsWith(one.billing, other.billing) ||
    startsWith(other.billing, one.billing));

export async function groupCustomers(entries) {
  // Rows that tell namesakes apart go first, so that the others can follow their street.
  const groups = await groupEntries(
    partition(
      entries,
      ({customer}) => customer.emails.length > 0 || customer.address,
    ).flat(),
    {
      describe: ({customer, site}) => describe(customer, [site.address]),
      listClues: keys => [
        ...listStreetClues(keys),
        ...listDetailClues(keys),
        keys.name,
      ],
      isSame,
      absorb(keys, more) {
        keys.emails = union(keys.emails, more.emails).slice(0, MOST_EMAILS);
        keys.billing ||= more.billing;
        keys.streets.push(...more.streets);
      },
    },
  );
  groups.forEach(group => group.entries.sort((a, b) => a.row - b.row));
  return groups;
}

/** A stored customer goes by its name, its aliases, and the one that it was imported under. */
const listNames = customer =>
  [
    ...[customer.name, ...customer.aliases].map(toCustomerKey),
    customer.importKey,
  ].filter(Boolean);

/** Finds each group's stored customer. `getOwner(entry)` gives that of its stored device. */
export async function matchCustomers(groups, stored, getOwner) {
  for (const group of groups) {
    group.stored = group.entries
      .map(getOwner)
      .find(owner => owner && listNames(owner).includes(group.keys.name));
  }
  const sites = groupBy(stored.site, 'customerId');
  const candidates = await mapInSlices(stored.customer, record => {
    const keys = describe(
      {...record, emails: listEmails(record)},
      sites[record.id]?.map(site => site.address) ?? [],
    );
    return listNames(record).map(name => ({record, keys: {...keys, name}}));
  });
  await matchStored(groups, candidates.flat(), [
    {listClues: listStreetClues, isSame},
    {listClues: listDetailClues, isSame},
    // The details of one who has a site in this street may have been edited since.
    {listClues: listStreetClues},
    {listClues: keys => [keys.name], isSame},
  ]);
}

/** A group's fields, but for the contact and phone, which may belong to its sites. */
export function mergeCustomer({entries, stored}) {
  const rows = entries.map(entry => entry.customer);
  const fields = omit(
    mergeFields(rows, 'notes'),
    'emails',
    'contactName',
    'phone',
  );
  const emails = uniqBy(
    rows.flatMap(row => row.emails),
    email => email.toLowerCase(),
  ).slice(0, MOST_EMAILS);
  const email = stored?.email ?? emails[0];
  const others = emails.filter(it => it.toLowerCase() !== email.toLowerCase());
  // If the stored address is none of the file's, it was corrected, and they are out of date.
  const otherEmails = others.length < emails.length ? others : [];
  return {...fields, email, otherEmails};
}
