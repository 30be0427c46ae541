import {mayBeReportNumber} from 'domain/index';
import {findOwners, listWords, repeatFor, selectByNumber} from './searchWords';

// A search gives `{sql, params}`: conditions to add to a WHERE over the table
// that it names; and an `index` clause, to put after that table in the FROM.
// Parents and children match through sets of ids, which SQLite builds once for a
// word; looking them up row by row is ten times slower when a word is common.

const SCOPE_INDEXES = {
  devices: 'INDEXED BY devices_site',
  reports: 'INDEXED BY reports_device',
};

/** For each table, a condition that leaves only the rows of some customers, or else all. */
function makeScope(owners) {
  const among = sql => (owners ? sql : '1');
  const sites = `customerId IN (${owners})`;
  const devices = `siteId IN (SELECT id FROM sites WHERE ${sites})`;
  return {
    customers: among(`id IN (${owners})`),
    sites: among(sites),
    devices: among(devices),
    reports: among(`deviceId IN (SELECT id FROM devices WHERE ${devices})`),
  };
}

/**
 * In `table`, every word has to match `byText` or, if it may be a report's number,
 * `byNumber`. `describe(scope)` gives those two.
 */
const makeSearch =
  (table, describe, findScope = findOwners) =>
  async (db, search) => {
    const words = listWords(search);
    const owners = await findScope(db, words);
    const scope = makeScope(owners);
    const {byText, byNumber} = describe(scope);
    const conditions = words.map(word =>
      byNumber && mayBeReportNumber(word) ? `${byNumber} OR ${byText}` : byText,
    );
    return {
      index: (owners && SCOPE_INDEXES[table]) ?? '',
      sql: [scope[table], ...conditions].map(it => `AND (${it})`).join(' '),
      params: words.flatMap((word, place) =>
        repeatFor(conditions[place], word),
      ),
    };
  };

// The customers' set is built only once a device is missing from the sites'.
const deviceMatches = scope => `instr(searchText, ?) OR +siteId IN (
  SELECT id FROM sites WHERE ${scope.sites} AND instr(searchText, ?)) OR +siteId IN (
  SELECT id FROM sites WHERE customerId IN (
    SELECT id FROM customers WHERE ${scope.customers} AND +deleted = 0 AND instr(searchText, ?)))`;

/** Narrows `devices` by their own text, their site's, their customer's or a report's number. */
export const deviceSearch = makeSearch('devices', scope => ({
  byText: deviceMatches(scope),
  byNumber: `+id IN (${selectByNumber('deviceId')})`,
}));

const reportMatches = scope => ({
  byText: `+deviceId IN (SELECT id FROM devices WHERE ${scope.devices} AND (${deviceMatches(scope)}))`,
  byNumber: `+id IN (${selectByNumber('id')})`,
});

/**
 * Narrows `reports` by their number, the names that they print, or the text of their device, site
 * or customer. A printed name may be no present customer's, so all customers are searched.
 */
export const reportSearch = makeSearch(
  'reports',
  scope => ({
    ...reportMatches(scope),
    byText: `${reportMatches(scope).byText} OR +rowid IN (
      SELECT rowid FROM reports INDEXED BY reports_printed WHERE printedText > '' AND instr(printedText, ?))`,
  }),
  () => null,
);

/** Narrows `reports` where one word has to be a report's number. Null if none can be. */
export async function reportNumberSearch(db, search) {
  const number = listWords(search).find(mayBeReportNumber);
  if (!number) {
    return null;
  }
  const byNumber = `AND id IN (${selectByNumber('id')})`;
  const {sql, params} = await makeSearch('reports', reportMatches)(db, search);
  return {
    sql: `${byNumber} ${sql}`,
    params: [...repeatFor(byNumber, number), ...params],
  };
}

const customerMatches = scope => `instr(searchText, ?) OR +id IN (
  SELECT customerId FROM sites WHERE ${scope.sites} AND deleted = 0 AND instr(searchText, ?))`;

/** Narrows `customers` by their own text or their sites'. */
export const customerOrSiteSearch = makeSearch('customers', scope => ({
  byText: customerMatches(scope),
}));

const ownsDevice = condition => `+id IN (SELECT s.customerId
  FROM devices d CROSS JOIN sites s ON s.id = d.siteId WHERE +d.listed = 1 AND ${condition})`;

/** Narrows `customers` by their own text, their sites', their devices' or a report's number. */
export const customerSearch = makeSearch('customers', scope => ({
  byText: `${customerMatches(scope)} OR ${ownsDevice(`${scope.devices} AND instr(d.searchText, ?)`)}`,
  byNumber: ownsDevice(`d.id IN (${selectByNumber('deviceId')})`),
}));

/** An ORDER BY term over `sites`: those with the most words of `search` come first. */
export function siteRanking(search) {
  const words = listWords(search);
  const hits = words.map(() => '(instr(searchText, ?) > 0)');
  return {sql: `(${hits.join(' + ') || "''"}) DESC`, params: words};
}
