import {mayBeReportNumber, splitSearch} from 'domain/index';

// A search gives `{sql, params}`: conditions to add to a WHERE over the table
// that it names. In a condition, each ? is the word that is looked for. Parents
// and children match through sets of ids, which SQLite builds once for a word;
// looking them up row by row is ten times slower when a word is common.

const MAX_WORDS = 8;

/** The longest word is likely the rarest, so it comes first. */
const listWords = search =>
  splitSearch(search)
    .slice(0, MAX_WORDS)
    .sort((one, other) => other.length - one.length);

const repeatFor = (condition, word) =>
  Array(condition.split('?').length - 1).fill(word);

/** Every word has to match `byText` or, if it may be a report's number, `byNumber`. */
function matchEveryWord(search, {byText, byNumber}) {
  const words = listWords(search);
  const conditions = words.map(word =>
    byNumber && mayBeReportNumber(word) ? `${byNumber} OR ${byText}` : byText,
  );
  return {
    sql: conditions.map(condition => `AND (${condition})`).join(' '),
    params: words.flatMap((word, place) => repeatFor(conditions[place], word)),
  };
}

// A number's second half is the start of the report's id, so both use an index.
const selectByNumber = column => `
  SELECT ${column} FROM reports WHERE numberKey BETWEEN ? AND ? || 'z' UNION ALL
  SELECT ${column} FROM reports WHERE id BETWEEN ? AND ? || 'z' AND +numberKey IS NOT NULL`;

// The customers' set is built only once a device is missing from the sites'.
const DEVICE_MATCHES = `instr(searchText, ?) OR +siteId IN (
  SELECT id FROM sites WHERE instr(searchText, ?)) OR +siteId IN (
  SELECT s.id FROM customers c CROSS JOIN sites s ON s.customerId = c.id
  WHERE c.deleted = 0 AND instr(c.searchText, ?))`;

/** Narrows `devices` by their own text, their site's, their customer's or a report's number. */
export const deviceSearch = search =>
  matchEveryWord(search, {
    byText: DEVICE_MATCHES,
    byNumber: `+id IN (${selectByNumber('deviceId')})`,
  });

/** Narrows `reports` by their number, or by the text of their device, site or customer. */
export const reportSearch = search =>
  matchEveryWord(search, {
    byText: `+deviceId IN (SELECT id FROM devices WHERE ${DEVICE_MATCHES})`,
    byNumber: `+id IN (${selectByNumber('id')})`,
  });

/** The same, but one word has to be a report's number. Null if none can be. */
export function reportNumberSearch(search) {
  const number = listWords(search).find(mayBeReportNumber);
  if (!number) {
    return null;
  }
  const byNumber = `AND id IN (${selectByNumber('id')})`;
  const {sql, params} = reportSearch(search);
  return {
    sql: `${byNumber} ${sql}`,
    params: [...repeatFor(byNumber, number), ...params],
  };
}

const CUSTOMER_MATCHES = `instr(searchText, ?) OR +id IN (
  SELECT customerId FROM sites WHERE deleted = 0 AND instr(searchText, ?))`;

/** Narrows `customers` by their own text or their sites'. */
export const customerOrSiteSearch = search =>
  matchEveryWord(search, {byText: CUSTOMER_MATCHES});

const ownsDevice = condition => `+id IN (SELECT s.customerId
  FROM devices d CROSS JOIN sites s ON s.id = d.siteId WHERE ${condition})`;

/** Narrows `customers` by their own text, their sites', their devices' or a report's number. */
export const customerSearch = search =>
  matchEveryWord(search, {
    byText: `${CUSTOMER_MATCHES} OR ${ownsDevice('d.listed = 1 AND instr(d.searchText, ?)')}`,
    byNumber: ownsDevice(
      `d.id IN (${selectByNumber('deviceId')}) AND +d.listed = 1`,
    ),
  });

/** An ORDER BY term over `sites`: those with the most words of `search` come first. */
export function siteRanking(search) {
  const words = listWords(search);
  const hits = words.map(() => '(instr(searchText, ?) > 0)');
  return {sql: `(${hits.join(' + ') || "''"}) DESC`, params: words};
}
