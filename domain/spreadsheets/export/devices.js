import get from 'lodash/get.js';
import {formatSite} from '../../naming.js';
import {terms} from '../../wording/index.js';
import {COLUMN_TABLE} from '../columns/table.js';
import {headings} from '../wording.js';
import {defineExport, flag, plain, text} from './csv.js';

/** The kinds of column that are not written as they are stored. */
const WRITERS = {
  line: text,
  note: text,
  email: text,
  emails: (heading, getValue) =>
    text(heading, row => [getValue(row)].flat().join('; ')),
  flag,
  size: (heading, getValue) => plain(`${heading} (mm)`, getValue),
  result: (heading, getValue) =>
    plain(heading, row => terms.results[getValue(row)]),
};

/** The columns of one kind of `record`, or only of some of its `fields`. */
export const listColumns = (record, getRecord, fields) =>
  Object.values(COLUMN_TABLE)
    .filter(it => it.record === record && (!fields || it.path[0] in fields))
    .map(({name, path, kind = 'line'}) =>
      (WRITERS[kind] ?? plain)(headings[name], row =>
        get(getRecord(row), path),
      ),
    );

/** Takes devices with their due status, `site`, `customer`, `authority` and `replacedSerial`. */
export const deviceExport = defineExport(
  () => [
    ...listColumns('customer', row => row.customer),
    ...listColumns('site', row => row.site),
    ...listColumns('authority', row => row.authority),
    ...listColumns('device', row => row),
    ...listColumns('dueStatus', row => row),
  ],
  ({customer, site, locationDesc, serial, archived}) => [
    customer.name,
    customer.email,
    customer.address,
    formatSite(site),
    site.address,
    site.city,
    locationDesc,
    serial,
    String(archived),
  ],
);
