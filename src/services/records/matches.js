import {readListedCustomers} from './customers';
import {readRecords} from './reads';
import {customerOrSiteSearch, reportNumberSearch} from './search';

const SHOWN = 3;

/** What the Search screen shows above its devices: the first few reports and customers. */
export async function readTopMatches(db, search) {
  const byNumber = reportNumberSearch(search);
  const [reports, customers] = await Promise.all([
    byNumber
      ? readRecords(
          db,
          'report',
          `${byNumber.sql} ORDER BY +completedAt DESC LIMIT ${SHOWN}`,
          byNumber.params,
        )
      : [],
    readListedCustomers(db, {
      search,
      match: customerOrSiteSearch(search),
      limit: `LIMIT ${SHOWN + 1}`,
    }),
  ]);
  return {
    reports,
    customers: customers.slice(0, SHOWN),
    moreCustomers: customers.length > SHOWN,
  };
}
