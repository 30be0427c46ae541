import {words} from '../wording.js';
import {agree, joinKeys, toAddressKey, toKey} from '../../keys.js';
import {groupEntries, mapInSlices, matchStored} from './matching.js';
import {mergeFields} from './merging.js';

const getLabel = ({label, address}) =>
  label || (address ? '' : words.unnamedSite);

const describe = (site, owner) => ({
  owner,
  street: toAddressKey(site.address),
  label: toKey(getLabel(site)),
  city: toAddressKey(site.city),
  postcode: toKey(site.postcode).slice(0, 5),
});

const listExactClues = ({owner, street, label, city}) => [
  joinKeys(owner, street, label, city),
];

const listLooseClues = ({owner, street, label}) =>
  [
    street && joinKeys(owner, 'at', street),
    label && joinKeys(owner, 'called', label),
  ].filter(Boolean);

const isSame = (one, other) =>
  agree(one.street, other.street) &&
  agree(one.label, other.label) &&
  (one.city && other.city
    ? one.city === other.city
    : agree(one.postcode, other.postcode));

/** `getCustomer(entry)` gives the group of an entry's customer. */
export const groupSites = (entries, getCustomer) =>
  groupEntries(entries, {
    describe: entry => describe(entry.site, getCustomer(entry).id),
    listClues: keys => [...listExactClues(keys), ...listLooseClues(keys)],
    isSame,
  });

/**
 * Finds each group's stored site: where one of its devices is, though the site
 * has been moved or edited since, or else by its customer and address.
 */
export async function matchSites(groups, stored, {getCustomer, getStoredSite}) {
  for (const group of groups) {
    group.stored = group.entries.map(getStoredSite).find(Boolean);
    group.keys.owner = getCustomer(group.entries[0]).stored?.id;
  }
  const candidates = await mapInSlices(stored.site, record => ({
    record,
    keys: describe(record, record.customerId),
  }));
  await matchStored(groups, candidates, [
    {listClues: listExactClues, isSame},
    {listClues: listLooseClues, isSame},
  ]);
}

export function mergeSite({entries}) {
  const site = mergeFields(
    entries.map(entry => entry.site),
    'accessNotes',
  );
  return {...site, label: getLabel(site)};
}
