import {TABLES} from './tables/index';

export const parseBody = row => JSON.parse(row.body);

/** The records of a type that are not deleted; `rest` narrows and orders them. */
export async function readRecords(db, type, rest = '', params = []) {
  const rows = await db.select(
    `SELECT body FROM ${TABLES[type].name} WHERE deleted = 0 ${rest}`,
    params,
  );
  return rows.map(parseBody);
}

export async function readFirst(db, type, rest, params) {
  const [record] = await readRecords(db, type, `${rest} LIMIT 1`, params);
  return record ?? null;
}

/** Null when there is no such record, or no id. */
export const readRecord = async (db, type, id) =>
  id ? readFirst(db, type, 'AND id = ?', [id]) : null;
