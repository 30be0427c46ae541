import Papa from 'papaparse';
import {FIELDS, SHUT_OFFS} from '../devices.js';
import {formatAddress, formatGauge} from '../naming.js';
import {labels, printed, terms} from '../wording/index.js';
import {guardText} from './textGuard.js';
import {headings, sheetWords} from './wording.js';

// A column is [heading, row → value]. Text that a person typed is guarded; a
// date or number of ours is left for the spreadsheet to read as one.
const text = (heading, valueOf) => [
  heading,
  row => guardText(valueOf(row) ?? ''),
];
const plain = (heading, valueOf) => [heading, row => valueOf(row) ?? ''];
const yes = flag => (flag ? sheetWords.yes : '');

const lines = rows => `${Papa.unparse(rows)}\r\n`;

const sheetOf = columns => ({
  // The byte order mark tells Excel that the file is UTF-8.
  head: `\uFEFF${lines([columns.map(([heading]) => heading)])}`,
  body: rows =>
    lines(rows.map(row => columns.map(([, valueOf]) => valueOf(row)))),
});

const own = (columns, ownerOf) =>
  columns.map(name => text(headings[name], row => ownerOf(row)[name]));

/** Takes devices with their `site`, `customer`, `authority` and `nextDue`. */
export const deviceSheet = sheetOf([
  text(headings.customer, row => row.customer.name),
  ...own(['contactName', 'email', 'phone', 'notes'], row => row.customer),
  text(headings.billingAddress, row => row.customer.address),
  ...own(
    ['label', 'address', 'city', 'postcode', 'accessNotes'],
    row => row.site,
  ),
  text(headings.authority, row => row.authority?.name),
  text(headings.authorityEmail, row => row.authority?.reportEmail),
  ...own(
    ['type', 'make', 'model', 'serial', 'locationDesc', 'hazard', 'meterNo'],
    row => row,
  ),
  plain(`${headings.size} (mm)`, row => row.sizeMm),
  plain(headings.installDate, row => row.installDate),
  plain(headings.nextDue, row => row.nextDue),
  plain(headings.archived, row => yes(row.archived)),
]);

const readingColumns = field => [
  plain(terms.fields[field], ({readings}) =>
    readings[field]?.didNotOpen
      ? terms.marks.didNotOpen
      : readings[field]?.value,
  ),
  plain(
    `${terms.fields[field]}: ${printed.columns.limit}`,
    row => row.frozen.limits[field],
  ),
  plain(
    `${terms.fields[field]}: ${printed.columns.mark}`,
    row => terms.seals[row.readings[field]?.closedTight],
  ),
];

const header = (heading, valueOf) =>
  text(heading, row => valueOf(row.frozen.header));

/** Takes completed reports, each with whether it is `replaced`. */
export const reportSheet = sheetOf([
  text(printed.number, row => row.frozen.number),
  plain(labels.testDate, row => row.testDate),
  plain(labels.result, row => terms.results[row.result]),
  header(labels.customer, it => it.customer.name),
  header(labels.site, it => it.site.label),
  header(labels.address, it => formatAddress(it.site)),
  header(labels.authority, it => it.authority?.name),
  ...own(
    ['type', 'make', 'model', 'serial', 'locationDesc', 'meterNo'],
    row => row.frozen.header.device,
  ),
  plain(`${headings.size} (mm)`, row => row.frozen.header.device.sizeMm),
  plain(sheetWords.unit, row => row.unit),
  ...FIELDS.flatMap(readingColumns),
  plain(labels.linePressure, row => row.linePressure.value),
  ...SHUT_OFFS.map(name =>
    plain(terms.shutOffs[name], row => terms.marks[row[name]]),
  ),
  text(labels.repairs, row => row.repairs),
  plain(labels.computedResult, row => terms.results[row.frozen.computedResult]),
  text(labels.overrideReason, row => row.overrideReason),
  plain(printed.warnings, row =>
    row.frozen.warnings.map(code => terms.warnings[code]).join('; '),
  ),
  text(labels.gauge, row => formatGauge(row.frozen.gauge)),
  plain(labels.certDate, row => row.gaugeCertDate),
  header(labels.tester, it => it.tester.name),
  header(labels.licenceNo, it => it.tester.licenceNo),
  text(printed.retestOf, row => row.frozen.before?.number),
  text(printed.corrects, row => row.frozen.replacesNumber),
  plain(sheetWords.replaced, row => yes(row.replaced)),
]);
