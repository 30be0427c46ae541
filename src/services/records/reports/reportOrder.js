import mapValues from 'lodash/mapValues';
import {orderTerms} from 'services/database/sorting';
import {DEVICE_ORDERS} from 'services/records/entry/devices';

export const NEWEST_FIRST = {by: 'completed', descending: true};

const ofDevice = term =>
  `(SELECT ${term} FROM devices d WHERE d.id = r.deviceId)`;

const ORDERS = {
  ...mapValues(DEVICE_ORDERS, terms => terms.map(ofDevice)),
  tested: ['r.testDate'],
  result: ['r.result'],
  completed: [],
};

/** The terms that put reports `r` in a list's order. Every index ends in the rowid. */
export const orderReports = sort =>
  orderTerms(ORDERS, sort, ['r.completedAt', 'r.rowid']);
