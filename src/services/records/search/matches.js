import {readListedCustomers} from 'services/records/entry/customers';
import {readRecords} from 'services/storage/reads';
import {toReportRows} from 'services/records/reports/reportRows';
import {customerOrSiteSearch, reportNumberSearch} from './search';

const SHOWN = 3;

async function findReportsByNumber(db, search) {
  const match = reportNumberSearch(search);
  if (!match) {
    return [];
  }
  const newest = `${match.sql} ORDER BY +completedAt DESC LIMIT ${SHOWN}`;
  const reports = await readRecords(db, 'report', newest, match.params);
  return (await toReportRows(db, reports)).filter(row => row.device);
}

/** What the Search screen shows above its devices: the first few reports and customers. */
export async function readTopMatches(db, search) {
  const match = customerOrSiteSearch(search);
  const [reports, customers] = await Promise.all([
    findReportsByNumber(db, search),
    readListedCustomers(db, {
      search,
      match,
      limit: `LIMIT ${SHOWN + 1}`,
    }),
  ]);
  return {
    search,
    reports,
    customers: customers.slice(0, SHOWN),
    moreCustomers: customers.length > SHOWN,
  };
}
