// The kinds of failure that callers tell apart, on either database.

/** SQLite reports a write that a quota or a size limit stops as an I/O error. */
export const isDiskFull = ({code}) =>
  /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC)$/.test(code);

// PostgreSQL's classes 08, 53 and 57 are connections, resources and shutdowns.
const UNAVAILABLE_CODE =
  /^(SQLITE_BUSY.*|(08|53|57)\w{3}|55P03|25P03|40P01|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

// The pg client gives its own errors no code.
const UNAVAILABLE_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when|^Query read timeout/;

export const isUnavailable = ({code, message}) =>
  UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);

/** A row that would repeat a unique column's value. */
export const isDuplicate = ({code}) =>
  ['SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(code);
