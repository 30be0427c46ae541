import memoize from 'lodash/memoize.js';

// Android 7, the oldest that the app runs on, has SQLite 3.9.
const NEWER_THAN_3_9 = [
  /\b(ON CONFLICT|RETURNING|NULLS (FIRST|LAST)|TRUE|FALSE|STRICT|GENERATED)\b/i,
  /\b((RIGHT|FULL) JOIN|(DROP|RENAME) COLUMN|MATERIALIZED|DISTINCT FROM)\b/i,
  /\b(OVER|FILTER)\s*\(|->|\b(fts5|sqlite_schema)\b|^UPDATE [^(]*\bFROM\b/i,
  /\b(json\w*|pragma_\w+|iif|concat\w*|format|unixepoch|string_agg|octet_length|floor|ceil\w*|sign)\(/i,
  /\bgroup_concat\([^()]*\bORDER BY\b/i,
  // Row values, such as (a, b) > (?, ?).
  /(?<!\w)\(\s*[\w.]+\s*,[^()]*\)\s*([<>=]|(NOT )?IN\b)/i,
];

const MAX_PARAMETERS = 999;

// Android reads rows through a window of this size.
const MAX_ROW_LENGTH = 2 * 1024 * 1024;

const isTooNew = memoize(sql => NEWER_THAN_3_9.some(it => it.test(sql)));

// Android keeps a cache of prepared statements too.
const statementCache = memoize(database =>
  memoize(sql => database.prepare(sql)),
);
statementCache.cache = new WeakMap();

function run(database, sql, params) {
  const statement = statementCache(database)(sql);
  if (statement.reader) {
    return statement.all(params);
  }
  statement.run(params);
  return [];
}

/** Runs a statement on real SQLite as the phone library's iOS side would: every number is a REAL. */
export const runAsOnIos = run;

const asText = param => String(param ?? '');
const asTyped = param => (Number.isInteger(param) ? BigInt(param) : param);

const measureRow = row =>
  Object.values(row).reduce((sum, value) => sum + (value?.length ?? 8), 0);

/**
 * Runs a statement on real SQLite as the phone library's Android side would:
 * with the features and limits of SQLite 3.9, and with its parameters as text
 * unless its first word is INSERT, UPDATE or DELETE.
 */
export function runAsOnAndroid(database, sql, params = []) {
  if (isTooNew(sql) || params.length > MAX_PARAMETERS) {
    throw new Error(`SQLite 3.9 cannot run this: ${sql.slice(0, 200)}`);
  }
  const typed = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
  const rows = run(database, sql, params.map(typed ? asTyped : asText));
  if (rows.some(row => measureRow(row) > MAX_ROW_LENGTH)) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return rows;
}
