import {orderTerms} from 'services/database/sorting';

export const NEWEST_FIRST = {by: 'completed', descending: true};

const ORDERS = {
  customer: ['r.customerKey'],
  site: ['r.siteKey'],
  serial: ['r.serialKey'],
  tested: ['r.testDate'],
  result: ['r.result'],
  completed: [],
};

/** The terms that put reports `r` in a list's order. */
export const orderReports = sort =>
  orderTerms(ORDERS, sort, ['r.completedAt', 'r.rowid']);
