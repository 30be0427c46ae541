import {toNameKey, toSearchKey} from 'domain/index';
import {pageClause, selectValue} from 'services/database/sql';
import {readRecords} from 'services/storage/reads';

export const readAuthorities = (db, rest = '') =>
  readRecords(db, 'authority', `ORDER BY sortKey, id ${rest}`);

export const listAuthorities = (db, {page}) =>
  readAuthorities(db, pageClause(page));

/** Other authorities whose name differs only in case, punctuation or "The". */
export async function findLikeAuthorities(db, {id, name}) {
  const key = toNameKey(name);
  const all = key ? await readAuthorities(db) : [];
  return all.filter(other => other.id !== id && toNameKey(other.name) === key);
}

/** The id of the authority that most sites in a town have, or null. A town of that name in another region does not count. */
export function suggestAuthority(db, {city, region}) {
  const regionKey = toSearchKey(region);
  return selectValue(
    db,
    `SELECT authorityId FROM sites
    WHERE townKey = ? AND townKey != '' AND deleted = 0 AND authorityId IS NOT NULL
      AND (? = '' OR regionKey IN ('', ?))
    GROUP BY authorityId ORDER BY count(*) DESC, authorityId LIMIT 1`,
    [toSearchKey(city), regionKey, regionKey],
  );
}
