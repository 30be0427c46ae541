import orderBy from 'lodash/orderBy.js';
import zipObject from 'lodash/zipObject.js';
import {LINE_LENGTH} from '../../schemas/fields.js';
import {
  agree,
  joinKeys,
  toAddressKey,
  toCustomerKey,
  toKey,
  toSerialKey,
} from '../../keys.js';
import {groupEntries, mapInSlices, matchStored} from './matching.js';
import {mergeFields} from './merging.js';

export const describe = ({device, site, customer}) => ({
  // An air gap may have no serial, and is then not the vacuum breaker beside it.
  serial: toSerialKey(device.serial) || device.type,
  make: toKey(device.make),
  model: toKey(device.model),
  location: toKey(device.locationDesc),
  street: toAddressKey(site.address),
  city: toAddressKey(site.city),
  customer: toCustomerKey(customer.name),
});

const IMPORT_KEY_PARTS =
  'serial street customer location make model city'.split(' ');

/** All that a file says of which device it means. A device keeps this as its `importKey`. */
export const toImportKey = keys =>
  joinKeys(...IMPORT_KEY_PARTS.map(name => keys[name]))
    .slice(0, LINE_LENGTH)
    .trim();

/** A serial with no digit, such as "unknown", names no device. */
export const hasRealSerial = ({serial}) => /\d/.test(serial);

/** A list that numbers its devices 1, 2, 3 may start again at each site. */
const hasLongSerial = keys => hasRealSerial(keys) && keys.serial.length > 3;

const namesSite = ({site}) => site.address || site.label;

/**
 * The rows of one device, as in a log of tests. Another site is another
 * location, and a row that names no site agrees with any.
 */
export const groupDevices = (entries, {getCustomer, getSite}) =>
  groupEntries(entries, {
    describe: entry => ({
      ...describe(entry),
      owner: getCustomer(entry).id,
      site: namesSite(entry) ? getSite(entry).id : '',
    }),
    listClues: ({owner, site, serial, make, model, location}) => [
      joinKeys(owner, serial, site, make, model, location),
      joinKeys(owner, serial),
    ],
    isSame: (one, other) =>
      ['site', 'make', 'model', 'location'].every(key =>
        agree(one[key], other[key]),
      ) && hasRealSerial(one),
  });

/** The row of a device that says where it is. */
export const findPlacedEntry = ({entries}) =>
  entries.find(namesSite) ?? entries[0];

/** A device that was typed in may have its model or its location spelled another way. */
const isAlike = (one, other) =>
  agree(one.make, other.make) &&
  (agree(one.location, other.location) ||
    (hasRealSerial(one) && agree(one.model, other.model)));

const bySerialAnd = (name, when) => keys =>
  when(keys) ? [joinKeys(keys.serial, keys[name])] : [];

/** A stored device goes by its own, its site's and its customer's aliases, and by where it was imported. */
function listStoredKeys({device, site, customer: owner}) {
  const keys = describe({device, site, customer: owner});
  const {street, customer, city} = zipObject(
    IMPORT_KEY_PARTS,
    device.importKey.split('|'),
  );
  const hasMoved =
    customer && (street !== keys.street || customer !== keys.customer);
  const places = [
    {imported: device.importKey},
    ...site.aliases.map(alias => ({street: toAddressKey(alias)})),
    ...owner.aliases.map(alias => ({customer: toCustomerKey(alias)})),
    ...(hasMoved ? [{street, customer, city}] : []),
  ];
  return [keys.serial, ...device.aliases.map(toSerialKey)].flatMap(serial =>
    places.map(place => ({...keys, imported: '', ...place, serial})),
  );
}

/** Finds each group's stored device, archived or not. `locate` gives a device's site and customer. */
export async function matchDevices(groups, stored, locate) {
  const candidates = await mapInSlices(stored.device, record =>
    listStoredKeys(locate(record)).map(keys => ({record, keys})),
  );
  await matchStored(groups, candidates.flat(), [
    {listClues: keys => [keys.imported ?? toImportKey(keys)].filter(Boolean)},
    {listClues: keys => [toImportKey(keys)]},
    {
      listClues: keys => [joinKeys(keys.serial, keys.street, keys.customer)],
      isSame: (one, other) =>
        isAlike(one, other) && agree(one.city, other.city),
    },
    // Its site has another owner, or its customer another name.
    {
      listClues: bySerialAnd('street', it => it.street && hasRealSerial(it)),
      isSame: (one, other) =>
        isAlike(one, other) && agree(one.city, other.city),
    },
    // Its address is spelled another way, or one side has none.
    {
      listClues: bySerialAnd('customer', hasRealSerial),
      isSame: (one, other) =>
        isAlike(one, other) &&
        (hasLongSerial(one) || !one.street || !other.street),
    },
  ]);
}

/** Of a pass and a fail on one day, the pass is the retest. */
export const sortLatestFirst = entries =>
  orderBy(
    entries,
    [
      ({dueStatus}) => dueStatus.lastTestedOn ?? '',
      ({dueStatus}) => dueStatus.lastResult === 'pass',
      ({dueStatus}) => dueStatus.nextDue ?? '',
      ({dueStatus}) => !dueStatus.archived,
    ],
    ['desc', 'desc', 'desc', 'desc'],
  );

/** A group's `fields` and `dueStatus`, as of the `latest` test among its rows. */
export function mergeDevice({entries}) {
  const rows = entries.length > 1 ? sortLatestFirst(entries) : entries;
  const [latest] = rows;
  // An earlier test's due date and status are past. Those of a row with no test are not.
  const current = rows
    .map(row => row.dueStatus)
    .filter(
      it =>
        !it.lastTestedOn || it.lastTestedOn === latest.dueStatus.lastTestedOn,
    );
  return {
    latest,
    fields: mergeFields(rows.map(row => row.device)),
    dueStatus: {
      ...mergeFields(current),
      archived: current.find(it => it.archived !== undefined)?.archived,
    },
  };
}
