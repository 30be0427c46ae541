import {listPhrases, mayBeReportNumber, splitSearch} from 'domain/index';
import sortBy from 'lodash/sortBy';

// A search gives `{sql, params}`: conditions to add to a WHERE over the table that
// it names. In the SQL below, each ? is the word that is looked for.

const bindWord = (sql, word) => ({
  sql: `AND (${sql})`,
  params: Array(sql.split('?').length - 1).fill(word),
});

export const joinConditions = conditions => ({
  sql: conditions.map(it => it.sql).join(' '),
  params: conditions.flatMap(it => it.params),
});

/** Every word has to match `byText` or, if it may be a report's number, `byNumber`. */
const makeSearch = (byText, byNumber) => search =>
  joinConditions(
    // The longest word is likely the rarest, so it comes first.
    sortBy(splitSearch(search), word => -word.length).map(word =>
      bindWord(
        byNumber && mayBeReportNumber(word)
          ? `${byNumber} OR ${byText}`
          : byText,
        word,
      ),
    ),
  );

// A number's second half is the start of the report's id, so both use an index.
const selectByNumber = column => `
  SELECT ${column} FROM reports WHERE numberKey BETWEEN ? AND ? || 'z' UNION ALL
  SELECT ${column} FROM reports WHERE id BETWEEN ? AND ? || 'z' AND +numberKey IS NOT NULL`;

/** Narrows `devices` by their own text, their site's, their customer's or a report's number. */
export const deviceSearch = makeSearch(
  'instr(fullText, ?)',
  `+id IN (${selectByNumber('deviceId')})`,
);

/** Narrows `reports` by their number, the names that they print, or the text of their device, site or customer. */
export const reportSearch = makeSearch(
  `instr(printedText, ?) OR +deviceId IN (SELECT id FROM devices WHERE instr(fullText, ?))`,
  `+id IN (${selectByNumber('id')})`,
);

/** Narrows `reports` where one word has to be a report's number. Null if none can be. */
export function reportNumberSearch(search) {
  const number = splitSearch(search).find(mayBeReportNumber);
  const byNumber = `id IN (${selectByNumber('id')})`;
  return number
    ? joinConditions([bindWord(byNumber, number), reportSearch(search)])
    : null;
}

/** Narrows `customers` by their own text or their sites'. */
export const customerOrSiteSearch = makeSearch(`instr(searchText, ?) OR +id IN (
  SELECT customerId FROM sites WHERE instr(searchText, ?) AND deleted = 0)`);

/** As `customerOrSiteSearch`, which also finds the owners of the devices that match. */
export function customerSearch(search) {
  const [own, device] = [customerOrSiteSearch(search), deviceSearch(search)];
  return {
    sql: `AND (1 ${own.sql} OR +id IN (SELECT ownerId FROM devices WHERE listed = 1 ${device.sql}))`,
    params: [...own.params, ...device.params],
  };
}

/** An expression to rank by: how many of a search's phrases are missing from the SQL `phrases`. */
export function countMisses(search, phrases) {
  const params = listPhrases(search);
  const misses = params.map(() => `(instr(${phrases}, ?) = 0)`);
  return {sql: misses.join(' + ') || 'NULL', params};
}
