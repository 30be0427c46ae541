import memoize from 'lodash/memoize.js';

const NEWER_THAN_3_9 =
  /\bON CONFLICT\b|\bRETURNING\b|\bOVER\s*\(|\bFILTER\s*\(|\bjson\w*\(|->>?|\bfts5\b|\biif\(|\bconcat\w*\(|\bNULLS (FIRST|LAST)\b|\b(TRUE|FALSE)\b|\bSTRICT\b|\bGENERATED\b|\b(RIGHT|FULL) JOIN\b|\b(DROP|RENAME) COLUMN\b|^UPDATE [^(]*\bFROM\b|\bMATERIALIZED\b/i;

const isTooNew = memoize(sql => NEWER_THAN_3_9.test(sql));

// Android keeps a cache of prepared statements too.
const statementsOf = memoize(database => memoize(sql => database.prepare(sql)));
statementsOf.cache = new WeakMap();

/**
 * Runs a statement on real SQLite as the phone library's Android side would:
 * with the features and limits of SQLite 3.9, and a query's parameters as text.
 */
export function runAsOnAndroid(database, sql, params) {
  if (isTooNew(sql) || params.length > 999) {
    throw new Error(`SQLite 3.9 cannot run this: ${sql.slice(0, 200)}`);
  }
  const statement = statementsOf(database)(sql);
  if (statement.reader) {
    return statement.all(params.map(param => String(param ?? '')));
  }
  statement.run(params);
  return [];
}
