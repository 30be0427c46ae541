const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const LIFETIMES = {
  token: 7 * DAY,
  idleSession: 400 * DAY,
  signIn: 5 * MINUTE,
  secondTap: MINUTE,
  reset: HOUR,
  verify: 7 * DAY,
  // Longer than any exchange with a mail server.
  lease: 10 * MINUTE,
};

// A limit allows `max` of `what` in each `window`.

/** Counted by each server process. */
export const RATE_LIMITS = {
  forms: {max: 60, window: 10 * MINUTE, what: 'tries from one network address'},
  requests: {max: 1200, window: MINUTE, what: 'requests for one account'},
};

/** Counted in the database, so all processes share them. */
export const ALLOWANCES = {
  signIn: {max: 10, window: 15 * MINUTE, what: 'wrong passwords'},
  linkMail: {max: 5, window: HOUR, what: 'links mailed to one mailbox'},
  recipients: {max: 500, window: DAY, what: 'recipients for one sender'},
  notices: {max: 500, window: DAY, what: 'due notices for one sender'},
  // MAIL_PER_DAY sets another `max`.
  serverMail: {max: 1000, window: DAY, what: 'recipients for this server'},
};

export const DATABASE_WAITS = {
  connection: 5 * SECOND,
  lock: 3 * SECOND,
  // Behind the same account's other writers.
  turn: 10 * SECOND,
  statement: 30 * SECOND,
};

export const BODY_BYTES = 64 * 1024;
export const PUSH_BYTES = 8 * 1024 * 1024;
