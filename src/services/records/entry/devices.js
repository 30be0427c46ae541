import {fold, toSearchKey, USUAL_MAKES} from 'domain/index';
import uniqBy from 'lodash/uniqBy';
import {orderTerms} from 'services/database/sorting';
import {pageClause} from 'services/database/sql';
import {edit, updateRecord} from 'services/storage/edits';
import {readFirst, readRecord} from 'services/storage/reads';
import {
  readReplacementDue,
  withKnownTests,
} from 'services/records/due/enteredDue';
import {planHandOver} from 'services/records/due/bookingEdits';
import {deviceSearch, countMisses} from 'services/records/search/search';
import {DUE_STATUS_FIELDS} from 'services/storage/tables/dueStatus';

/** Of the devices `d` that fall due together, a site's stay together, in the order of its round. */
export const DUE_ORDER = 'd.dueKey, d.siteId, d.locationKey, d.id';

/**
 * Devices as lists show them: with their due status, site and customer. `chosen`
 * is a query for their ids, and `order` may use the tables p (that query) and d.
 */
export async function readListed(db, chosen, params, order = DUE_ORDER) {
  const rows = await db.select(
    `SELECT d.body, s.body AS site, c.body AS customer, 
      ${DUE_STATUS_FIELDS.map(name => `d.${name}`)},
      EXISTS (SELECT 1 FROM reports
        WHERE deviceId = d.id AND +status = 'draft' AND deleted = 0) AS hasDraft
    FROM (${chosen}) p CROSS JOIN devices d ON d.id = p.id
    CROSS JOIN sites s ON s.id = d.siteId
    CROSS JOIN customers c ON c.id = s.customerId ORDER BY ${order}`,
    params,
  );
  return rows.map(({body, site, customer, hasDraft, ...dueStatus}) => ({
    ...JSON.parse(body),
    site: JSON.parse(site),
    customer: JSON.parse(customer),
    ...dueStatus,
    hasDraft: Boolean(hasDraft),
  }));
}

/** The same for up to 500 ids. */
export const readListedByIds = (db, ids) =>
  readListed(
    db,
    `SELECT id FROM devices WHERE id IN (${ids.map(() => '?')})`,
    ids,
  );

const ORDERS = {
  serial: ['d.serialKey'],
  location: ['d.locationKey'],
  site: ['(SELECT sortKey FROM sites WHERE id = d.siteId)'],
  customer: [
    `(SELECT c.sortKey FROM sites s CROSS JOIN customers c ON c.id = s.customerId
    WHERE s.id = d.siteId)`,
  ],
  fit: ['misses'],
  due: [],
};

/**
 * A page of the devices in service, or of the archived ones, without the one whose
 * id is `except`. With no `sort`, those that fit `search` best come first.
 */
export function listDevices(
  db,
  {search = '', archived = false, except = '', sort, page},
) {
  const match = deviceSearch(search);
  const misses = countMisses(search, 'fullPhrases');
  const by = search ? 'fit' : 'due';
  const order = orderTerms(ORDERS, sort ?? {by}, DUE_ORDER.split(', '));
  return readListed(
    db,
    `SELECT id, ${misses.sql} AS misses FROM devices d
    WHERE ${archived ? 'listed = 0 AND +deleted = 0' : 'listed = 1'}
    ${match.sql} AND id != ? ORDER BY ${order} ${pageClause(page)}`,
    [...misses.params, ...match.params, except],
    order,
  );
}

export const findSameSerial = (db, {id, serial}) =>
  readListed(
    db,
    "SELECT id FROM devices WHERE serialKey = ? AND serialKey != '' AND id != ? AND +deleted = 0 LIMIT 3",
    [toSearchKey(serial), id],
  );

export const hasCompletedReport = async (db, deviceId) =>
  Boolean(
    await readFirst(db, 'report', "AND deviceId = ? AND +status = 'complete'", [
      deviceId,
    ]),
  );

export async function readListedDevice(db, id) {
  const [device] = await readListed(
    db,
    'SELECT id FROM devices WHERE id = ? AND deleted = 0',
    [id],
  );
  return device ?? null;
}

/** A listed device with whether it was ever tested, and the devices before and after it. Or null. */
export async function readDevice(db, id) {
  const [device, tested, replacedBy] = await Promise.all([
    readListedDevice(db, id),
    hasCompletedReport(db, id),
    readFirst(db, 'device', 'AND replacesId = ? ORDER BY listed DESC, id', [
      id,
    ]),
  ]);
  const replaces = await readRecord(db, 'device', device?.replacesId);
  return device && {...device, tested, replaces, replacedBy};
}

/** The tester's makes and then the usual ones, and the earlier models of `make` (of any make when it is blank). */
export async function readMakesAndModels(db, make) {
  const rows = await db.select(
    'SELECT DISTINCT make, model FROM devices WHERE deleted = 0 ORDER BY make, model',
  );
  const distinct = names => uniqBy(names.filter(Boolean), fold);
  const ofMake = rows.filter(row => !make || fold(row.make) === fold(make));
  return {
    makes: distinct([...rows.map(row => row.make), ...USUAL_MAKES]),
    models: distinct(ofMake.map(row => row.model)),
  };
}

/** A replacement is due at once, unless it was given a date. The old device is archived, and hands over its visits. */
const planReplacement = async (db, old, record) => [
  {
    type: 'device',
    record: {
      ...record,
      enteredDue: record.enteredDue ?? (await readReplacementDue(db, old)),
    },
  },
  {type: 'device', record: {...old, archived: true}},
  ...(await planHandOver(db, old.id, record)),
];

export const saveDevice = (db, record, base) =>
  edit(db, async () => {
    const stored = await readRecord(db, 'device', record.id);
    const old = !stored && (await readRecord(db, 'device', record.replacesId));
    return old
      ? planReplacement(db, old, record)
      : [
          {
            type: 'device',
            record: await withKnownTests(db, record, base ?? stored),
            base,
          },
        ];
  });

export const setArchived = (db, id, archived) =>
  updateRecord(db, 'device', id, {archived});
