import {fold} from '../search.js';
import {inSlices} from '../slices.js';
import {customerRegisterOf} from './customers.js';
import {agree, fillIn, groupsOf, keyOf} from './grouping.js';
import {sheetWords} from './wording.js';

const siteKey = site =>
  keyOf(site.customerId, site.address, site.city, site.label);
const deviceKey = device =>
  keyOf(
    device.siteId,
    device.serial,
    device.make,
    device.type,
    device.locationDesc,
    device.archived,
  );

/** Finds the record that a row means, or makes one. Stored records are left as they are. */
async function registerOf(stored, key, newId, findLike = () => undefined) {
  const known = await groupsOf(stored, key);
  const made = new Map();
  function obtain(fields) {
    const wanted = key(fields);
    const found = known.get(wanted)?.[0] ?? findLike(fields);
    if (found) {
      return found;
    }
    const record = fillIn(made.get(wanted) ?? {id: newId()}, fields);
    made.set(wanted, record);
    return record;
  }
  return {obtain, made};
}

/** Gives a function from an entry to its site, and the records that it makes. */
async function placesOf(stored, newId) {
  const atAddress = site => keyOf(site.customerId, site.address || site.label);
  const storedSites = await groupsOf(stored.site, atAddress);
  const likeSite = site =>
    storedSites
      .get(atAddress(site))
      ?.find(it => agree(it.label, site.label) && agree(it.city, site.city));
  const registers = {
    authority: await registerOf(stored.authority, it => fold(it.name), newId),
    customer: await customerRegisterOf(stored, newId),
    site: await registerOf(stored.site, siteKey, newId, likeSite),
  };
  function siteOf(entry) {
    const {
      contactName,
      email,
      phone,
      notes,
      address,
      city,
      postcode,
      accessNotes,
    } = entry;
    const customer = registers.customer.obtain(
      {
        name: entry.customer,
        contactName,
        email,
        phone,
        address: entry.billingAddress,
        notes,
      },
      address,
    );
    const authority =
      entry.authority &&
      registers.authority.obtain({
        name: entry.authority,
        reportEmail: entry.authorityEmail,
      });
    return registers.site.obtain({
      customerId: customer.id,
      label: entry.label || (address ? '' : sheetWords.unnamedSite),
      address,
      city,
      postcode,
      authorityId: authority ? authority.id : null,
      accessNotes,
    });
  }
  return {siteOf, registers};
}

const deviceOf = (entry, site, today) => ({
  siteId: site.id,
  type: entry.type,
  make: entry.make,
  model: entry.model,
  serial: entry.serial,
  sizeMm: entry.size,
  locationDesc: entry.locationDesc,
  hazard: entry.hazard,
  installDate: entry.installDate,
  meterNo: entry.meterNo,
  enteredDue: entry.nextDue && {dueOn: entry.nextDue, enteredOn: today},
  archived: entry.archived ?? false,
});

/**
 * Whether a row's device is stored already: at the same place, or anywhere
 * under the customer's name, since an address can be spelled in many ways. A
 * serial with no digit ("unknown") names no device, so it needs the same place.
 */
async function storedTestOf(stored, rows) {
  const names = new Map(stored.customer.map(({id, name}) => [id, name]));
  const namesBySite = new Map(
    stored.site.map(site => [site.id, names.get(site.customerId)]),
  );
  const exact = await groupsOf(stored.device, deviceKey);
  const inFile = new Set(rows.map(({key}) => key));
  const unclaimed = await groupsOf(
    [...exact].flatMap(([key, devices]) => (inFile.has(key) ? [] : devices)),
    device => keyOf(namesBySite.get(device.siteId), device.serial),
  );
  return ({key, device, entry}) => {
    if (exact.has(key)) {
      return true;
    }
    const alike =
      (/\d/.test(device.serial) &&
        unclaimed.get(keyOf(entry.customer, device.serial))) ||
      [];
    const place = alike.findIndex(other => agree(other.make, device.make));
    return place >= 0 && Boolean(alike.splice(place, 1));
  };
}

/**
 * What importing entries would do, given the `stored` records by type. It only
 * adds: `records` by type, for the entries in `added`. It makes no reports.
 */
export async function planImport(entries, stored, {today, newId, onProgress}) {
  const {siteOf, registers} = await placesOf(stored, newId);
  const rowsByKey = new Map();
  const problems = [];
  function place(entry) {
    const site = siteOf(entry);
    const device = deviceOf(entry, site, today);
    const key = deviceKey(device);
    const first = rowsByKey.get(key)?.entry.row;
    if (first) {
      problems.push({
        row: entry.row,
        message: sheetWords.problems.repeats(first),
      });
    } else {
      rowsByKey.set(key, {key, entry, site, device: {id: newId(), ...device}});
    }
  }
  await inSlices(entries, slice => slice.forEach(place), onProgress);

  const rows = [...rowsByKey.values()];
  const isStored = await storedTestOf(stored, rows);
  const fresh = [];
  // A place is made only for a device that is.
  const needed = new Set();
  function keepIfNew(row) {
    if (!isStored(row)) {
      fresh.push(row);
      needed
        .add(row.site.id)
        .add(row.site.customerId)
        .add(row.site.authorityId);
    }
  }
  await inSlices(rows, slice => slice.forEach(keepIfNew));
  const made = type =>
    [...registers[type].made.values()].filter(({id}) => needed.has(id));
  return {
    records: {
      authority: made('authority'),
      customer: made('customer'),
      site: made('site'),
      device: fresh.map(({device}) => device),
    },
    added: fresh.map(({entry}) => entry),
    alreadyThere: rows.length - fresh.length,
    problems,
  };
}

export const NOTHING_STORED = {
  authority: [],
  customer: [],
  site: [],
  device: [],
};
