const MINUTE = 60 * 1000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const LIFETIMES = {
  token: 7 * DAY,
  idleSession: 400 * DAY,
  signIn: 5 * MINUTE,
  reset: HOUR,
  verify: 7 * DAY,
  // Longer than any exchange with a mail server.
  lease: 10 * MINUTE,
};

/** Counted for each client address, by each server process. */
export const ADDRESS_LIMITS = {
  accountForms: {max: 60, timeWindow: 10 * MINUTE},
};

/** Counted for each account in the database, so all processes share them. */
export const ALLOWANCES = {
  signIn: {max: 10, window: 15 * MINUTE},
  accountMail: {max: 5, window: HOUR},
  recipients: {max: 500, window: DAY},
};

/** Sync and email requests of one account, counted by each server process. */
export const ACCOUNT_REQUESTS = {max: 1200, timeWindow: MINUTE};

export const PASSWORD_LENGTH = {min: 10, max: 200};

export const BODY_BYTES = 64 * 1024;
export const PUSH_BYTES = 8 * 1024 * 1024;
