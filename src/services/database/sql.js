import chunk from 'lodash/chunk';

// Old SQLite takes 999 parameters and 500 rows in one statement.
const MAX_PARAMS = 999;
const MAX_ROWS = 500;

export const PAGE_SIZE = 30;

const marks = count => Array(count).fill('?').join(',');

/** Statements that insert or replace rows, which all have the same keys. */
export function replaceRows(table, rows) {
  const columns = Object.keys(rows[0] ?? {});
  const size = Math.min(MAX_ROWS, Math.floor(MAX_PARAMS / columns.length));
  const tuple = `(${marks(columns.length)})`;
  return chunk(rows, size).map(part => {
    const params = [];
    part.forEach(row => columns.forEach(column => params.push(row[column])));
    return [
      `INSERT OR REPLACE INTO ${table} (${columns}) VALUES ${part.map(() => tuple)}`,
      params,
    ];
  });
}

/** A statement with one `IN (?)`, repeated as needed to cover all values. */
export const forAll = (sql, values) =>
  chunk(values, MAX_ROWS).map(part => [
    sql.replace('(?)', `(${marks(part.length)})`),
    part,
  ]);

export async function selectForAll(db, sql, values) {
  const parts = forAll(sql, values).map(each => db.select(...each));
  return (await Promise.all(parts)).flat();
}

/** The first column of the first row, or null. */
export async function selectValue(db, sql, params) {
  const [row] = await db.select(sql, params);
  return row ? Object.values(row)[0] : null;
}

/** The clause for a page, counted from 0. Android would bind numbers as text. */
export const pageClause = page =>
  `LIMIT ${PAGE_SIZE} OFFSET ${Number(page) * PAGE_SIZE}`;

export const isFullPage = rows => rows.length === PAGE_SIZE;
