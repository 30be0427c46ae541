import {searchTermsOf} from 'domain/index';

const MAX_TERMS = 8;

/** SQL that asks for every word of `search`; each ? in `condition` is the word. */
function everyTerm(search, condition) {
  const terms = searchTermsOf(search).slice(0, MAX_TERMS);
  const uses = condition.split('?').length - 1;
  return {
    sql: terms.map(() => `AND (${condition})`).join(' '),
    params: terms.flatMap(term => Array(uses).fill(term)),
  };
}

/** Narrows `devices` by their own text, their site's or their customer's. */
export const deviceSearch = search =>
  everyTerm(
    search,
    `instr(searchText, ?) OR +siteId IN (
      SELECT id FROM sites WHERE instr(searchText, ?) OR +customerId IN (
        SELECT id FROM customers WHERE deleted = 0 AND instr(searchText, ?)))`,
  );

/** Narrows `customers` by their own text, their sites' or their devices'. */
export const customerSearch = search =>
  everyTerm(
    search,
    `instr(searchText, ?) OR +id IN (
      SELECT customerId FROM sites WHERE deleted = 0 AND (instr(searchText, ?) OR +id IN (
        SELECT siteId FROM devices WHERE listed = 1 AND instr(searchText, ?))))`,
  );
