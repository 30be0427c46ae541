import {splitSearch} from 'domain/index';

const MAX_TERMS = 8;

/**
 * SQL that asks for every word of `search`; each ? in a condition is the word.
 * The longest word is likely the rarest, so it `sifts` all rows through sets of
 * ids. The others only `confirm` the rows that are left, one by one.
 */
function everyTerm(search, {sifts, confirms}) {
  const terms = splitSearch(search)
    .slice(0, MAX_TERMS)
    .sort((one, other) => other.length - one.length);
  const conditions = terms.map((term, place) =>
    place === 0 ? sifts : confirms,
  );
  return {
    sql: conditions.map(condition => `AND (${condition})`).join(' '),
    params: terms.flatMap((term, place) =>
      Array(conditions[place].split('?').length - 1).fill(term),
    ),
  };
}

/** Narrows `devices` by their own text, their site's or their customer's. */
export const deviceSearch = search =>
  everyTerm(search, {
    sifts: `instr(searchText, ?) OR +siteId IN (
      SELECT id FROM sites WHERE instr(searchText, ?) UNION ALL
      SELECT s.id FROM customers c CROSS JOIN sites s ON s.customerId = c.id
      WHERE c.deleted = 0 AND instr(c.searchText, ?))`,
    confirms: `instr(searchText, ?) OR EXISTS (
      SELECT 1 FROM sites s CROSS JOIN customers c ON c.id = s.customerId
      WHERE s.id = devices.siteId AND (instr(s.searchText, ?) OR instr(c.searchText, ?)))`,
  });

/** Narrows `customers` by their own text, their sites' or their devices'. */
export const customerSearch = search =>
  everyTerm(search, {
    sifts: `instr(searchText, ?) OR +id IN (
      SELECT customerId FROM sites WHERE deleted = 0 AND instr(searchText, ?) UNION ALL
      SELECT s.customerId FROM devices d CROSS JOIN sites s ON s.id = d.siteId
      WHERE d.listed = 1 AND instr(d.searchText, ?))`,
    confirms: `instr(searchText, ?) OR EXISTS (
      SELECT 1 FROM sites s WHERE customerId = customers.id AND deleted = 0 AND (instr(s.searchText, ?) OR EXISTS (
        SELECT 1 FROM devices d WHERE siteId = s.id AND +listed = 1 AND instr(d.searchText, ?))))`,
  });
