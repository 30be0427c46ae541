import {MERGEABLE_TYPES, RECORD_TYPES} from 'domain/index';
import mapValues from 'lodash/mapValues';
import {authorities} from './authorities';
import {bookings} from './bookings';
import {contacts} from './contacts';
import {customers} from './customers';
import {devices} from './devices';
import {emailSends} from './emailSends';
import {filings} from './filings';
import {gauges} from './gauges';
import {reports} from './reports';
import {sites} from './sites';
import {skips} from './skips';
import {testers} from './testers';

const DECLARED = {
  authority: authorities,
  booking: bookings,
  contact: contacts,
  customer: customers,
  device: devices,
  emailSend: emailSends,
  filing: filings,
  gauge: gauges,
  report: reports,
  site: sites,
  tester: testers,
  visit: skips,
};

/**
 * Each record type's table. A record is the JSON in `body`, and every other
 * column is a copy for queries. A type needs no entry above unless it wants more
 * than a column for each parent and an index on the first. An entry may have:
 * - `columns`: names, each TEXT unless it gives its type.
 * - `copy(record, deleted)`: the values of those columns.
 * - `indexes`: by name, the columns of each.
 * - `revision`: raise it when `copy` changes, so that stored rows are made again.
 */
export const TABLES = mapValues(RECORD_TYPES, ({parents}, type) => {
  const parentColumns = Object.keys(parents);
  const table = {
    name: `${type}s`,
    parentColumns,
    columns: [],
    indexes: parentColumns.length > 0 ? {parent: parentColumns[0]} : {},
    ...DECLARED[type],
  };
  return MERGEABLE_TYPES.includes(type)
    ? {
        ...table,
        parentColumns: [...parentColumns, 'mergedInto'],
        indexes: {...table.indexes, merged: 'mergedInto'},
      }
    : table;
});
