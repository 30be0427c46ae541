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

/** A stored site goes by its address and its aliases. */
const listStoredKeys = site =>
  [site.address, ...site.aliases].map(address =>
    describe({...site, address}, site.customerId),
  );

/**
 * Finds each group's stored site: the one at its address where its devices are, whoever
 * owns it now, or its customer's there. Failing those, its devices' site has been edited.
 */
export async function matchSites(groups, stored, {getCustomer, getStoredSite}) {
  const listDeviceSites = group =>
    group.entries.map(getStoredSite).filter(Boolean);
  await mapInSlices(groups, group => {
    group.stored = listDeviceSites(group).find(site =>
      listStoredKeys(site).some(keys => isSame(keys, group.keys)),
    );
    group.keys.owner = getCustomer(group.entries[0]).stored?.id;
  });
  const candidates = await mapInSlices(stored.site, record =>
    listStoredKeys(record).map(keys => ({record, keys})),
  );
  await matchStored(groups, candidates.flat(), [
    {listClues: listExactClues, isSame},
    {listClues: listLooseClues, isSame},
  ]);
  for (const group of groups) {
    group.stored ??= listDeviceSites(group)[0];
  }
}

export function mergeSite({entries}) {
  const site = mergeFields(
    entries.map(entry => entry.site),
    'accessNotes',
  );
  // Numbers that differ are the devices' own, and none of them is the site's.
  const isShared = entries.every(it =>
    agree(toKey(it.site.accountNo), toKey(site.accountNo)),
  );
  return {...site, label: getLabel(site), ...(!isShared && {accountNo: ''})};
}
