import keyBy from 'lodash/keyBy.js';
import {groupCustomers, matchCustomers} from './customers.js';
import {
  findPlacedEntry,
  groupDevices,
  matchDevices,
  toImportKey,
} from './devices.js';
import {agree, toAddressKey, toKey} from '../../keys.js';
import {toNameKey} from '../../search.js';
import {groupEntries, matchStored} from './matching.js';
import {groupSites, matchSites} from './sites.js';

/** Gives a function from an entry to its group. */
function indexGroups(groups) {
  const byEntry = new Map();
  groups.forEach(group => group.entries.forEach(it => byEntry.set(it, group)));
  return entry => byEntry.get(entry);
}

async function identifyAuthorities(entries, stored) {
  const describe = ({name}) => ({name: toNameKey(name) || toKey(name)});
  const listClues = keys => [keys.name];
  const groups = await groupEntries(
    entries.filter(entry => entry.authority),
    {describe: it => describe(it.authority), listClues, isSame: () => true},
  );
  await matchStored(
    groups,
    stored.authority.map(record => ({record, keys: describe(record)})),
    [{listClues}],
  );
  return groups;
}

/**
 * Sorts entries into `groups` by type, one for each record that they mean, and
 * finds its `stored` record if there is one. `getGroup[type](entry)` is the way back.
 *
 * Devices are looked for first: a serial outlasts a customer's name and a site's
 * owner, and a stored device shows which site and customer its row means.
 */
export async function identify(entries, stored) {
  const customer = await groupCustomers(entries);
  const getCustomer = indexGroups(customer);
  const site = await groupSites(entries, getCustomer);
  const getSite = indexGroups(site);
  const device = await groupDevices(entries, {getCustomer, getSite});
  const getDevice = indexGroups(device);
  const authority = await identifyAuthorities(entries, stored);

  const byId = keyBy([...stored.customer, ...stored.site], 'id');
  function locate(record) {
    const itsSite = byId[record.siteId];
    return {device: record, site: itsSite, customer: byId[itsSite.customerId]};
  }
  // A phone in the middle of its first sync may have a record before its parent.
  const placed = stored.device.filter(it => byId[byId[it.siteId]?.customerId]);
  await matchDevices(device, {device: placed}, locate);

  await matchCustomers(customer, stored, entry => {
    const record = getDevice(entry).stored;
    return record && locate(record).customer;
  });
  await matchSites(site, stored, {
    getCustomer,
    getStoredSite(entry) {
      const group = getDevice(entry);
      const {stored: record, keys} = group;
      const itsSite =
        record && entry === findPlacedEntry(group) && byId[record.siteId];
      // A row with another address than it had says nothing of the old site.
      const isSamePlace =
        itsSite &&
        (record.importKey === toImportKey(keys) ||
          agree(keys.street, toAddressKey(itsSite.address)));
      return isSamePlace ? itsSite : undefined;
    },
  });
  return {
    groups: {authority, customer, site, device},
    getGroup: {
      authority: indexGroups(authority),
      customer: getCustomer,
      site: getSite,
    },
  };
}
