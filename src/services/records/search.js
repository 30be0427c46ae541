import {mayBeReportNumber, splitSearch} from 'domain/index';

// Each function gives `{sql, params}`: conditions to add to a WHERE over the
// table that it names. In a condition, each ? is the word that is looked for.

const MAX_WORDS = 8;

const repeatFor = (condition, word) =>
  Array(condition.split('?').length - 1).fill(word);

/**
 * Asks for every word of `search`. The longest word is likely the rarest, so it
 * `sifts` all rows through sets of ids. The others only `confirm` the rows that
 * are left, one by one. A word that may be a report number can match `byNumber`.
 */
function matchEveryWord(search, {sifts, confirms, byNumber}) {
  const words = splitSearch(search)
    .slice(0, MAX_WORDS)
    .sort((one, other) => other.length - one.length);
  const conditions = words.map((word, place) => {
    const byText = place === 0 ? sifts : confirms;
    return byNumber && mayBeReportNumber(word)
      ? `${byText} OR ${byNumber}`
      : byText;
  });
  return {
    sql: conditions.map(condition => `AND (${condition})`).join(' '),
    params: words.flatMap((word, place) => repeatFor(conditions[place], word)),
  };
}

// A number's second half is the start of the report's id, so both use an index.
const selectByNumber = column => `
  SELECT ${column} FROM reports WHERE numberKey BETWEEN ? AND ? || 'z' UNION ALL
  SELECT ${column} FROM reports WHERE id BETWEEN ? AND ? || 'z' AND +numberKey IS NOT NULL`;

const MATCHING_SITES = `SELECT id FROM sites WHERE instr(searchText, ?) UNION ALL
  SELECT s.id FROM customers c CROSS JOIN sites s ON s.customerId = c.id
  WHERE c.deleted = 0 AND instr(c.searchText, ?)`;

const DEVICE = {
  sifts: `instr(searchText, ?) OR +siteId IN (${MATCHING_SITES})`,
  confirms: `instr(searchText, ?) OR EXISTS (
    SELECT 1 FROM sites s CROSS JOIN customers c ON c.id = s.customerId
    WHERE s.id = devices.siteId AND (instr(s.searchText, ?) OR instr(c.searchText, ?)))`,
  byNumber: `+id IN (${selectByNumber('deviceId')})`,
};

/** Narrows `devices` by their own text, their site's, their customer's or a report's number. */
export const deviceSearch = search => matchEveryWord(search, DEVICE);

const REPORT = {
  sifts: `+deviceId IN (SELECT id FROM devices WHERE listed IN (0, 1) AND (${DEVICE.sifts}))`,
  confirms: `EXISTS (SELECT 1 FROM devices WHERE id = reports.deviceId AND (${DEVICE.confirms}))`,
  byNumber: `+id IN (${selectByNumber('id')})`,
};

/** Narrows `reports` by their number, or by the text of their device, site or customer. */
export const reportSearch = search => matchEveryWord(search, REPORT);

/** The same, but one word has to be a number. Null if none can be. */
export function reportNumberSearch(search) {
  const number = splitSearch(search).find(mayBeReportNumber);
  if (!number) {
    return null;
  }
  const byNumber = `AND id IN (${selectByNumber('id')})`;
  const {sql, params} = matchEveryWord(search, {
    ...REPORT,
    sifts: REPORT.confirms,
  });
  return {
    sql: `${byNumber} ${sql}`,
    params: [...repeatFor(byNumber, number), ...params],
  };
}

const OWNERS_OF_MATCHING_SITES =
  'SELECT customerId FROM sites WHERE deleted = 0 AND instr(searchText, ?)';

const hasSite = condition => `EXISTS (SELECT 1 FROM sites s
  WHERE customerId = customers.id AND deleted = 0 AND (${condition}))`;

/** Narrows `customers` by their own text or their sites'. */
export const customerOrSiteSearch = search =>
  matchEveryWord(search, {
    sifts: `instr(searchText, ?) OR +id IN (${OWNERS_OF_MATCHING_SITES})`,
    confirms: `instr(searchText, ?) OR ${hasSite('instr(s.searchText, ?)')}`,
  });

const selectOwners = condition => `SELECT s.customerId
  FROM devices d CROSS JOIN sites s ON s.id = d.siteId WHERE ${condition}`;

/** Narrows `customers` by their own text, their sites', their devices' or a report's number. */
export const customerSearch = search =>
  matchEveryWord(search, {
    sifts: `instr(searchText, ?) OR +id IN (${OWNERS_OF_MATCHING_SITES}
      UNION ALL ${selectOwners('d.listed = 1 AND instr(d.searchText, ?)')})`,
    confirms: `instr(searchText, ?) OR ${hasSite(`instr(s.searchText, ?) OR EXISTS (
      SELECT 1 FROM devices d WHERE siteId = s.id AND +listed = 1 AND instr(d.searchText, ?))`)}`,
    byNumber: `+id IN (${selectOwners(`d.id IN (${selectByNumber('deviceId')}) AND +d.listed = 1`)})`,
  });

/** An ORDER BY term over `sites`: those with the most words of `search` come first. */
export function siteRanking(search) {
  const words = splitSearch(search).slice(0, MAX_WORDS);
  const hits = words.map(() => '(instr(searchText, ?) > 0)');
  return {sql: `(${hits.join(' + ') || "''"}) DESC`, params: words};
}
