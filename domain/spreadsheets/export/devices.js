import {formatSite} from '../../naming.js';
import {terms} from '../../wording/index.js';
import {headings} from '../wording.js';
import {defineExport, flag, plain, text} from './csv.js';

/** Text columns that are named as their record's fields are. */
export const listTextColumns = (names, getRecord) =>
  names.map(name => text(headings[name], row => getRecord(row)?.[name]));

export const listBypassColumns = getDevice => [
  text(headings.bypassMake, row => getDevice(row).bypass?.make),
  text(headings.bypassModel, row => getDevice(row).bypass?.model),
  text(headings.bypassSerial, row => getDevice(row).bypass?.serial),
  plain(`${headings.bypassSize} (mm)`, row => getDevice(row).bypass?.sizeMm),
];

/** Takes devices with their due status, `site`, `customer`, `authority` and `replacedSerial`. */
export const deviceExport = defineExport(
  () => [
    text(headings.customer, row => row.customer.name),
    ...listTextColumns(['contactName', 'email'], row => row.customer),
    text(headings.otherEmails, row => row.customer.otherEmails.join('; ')),
    ...listTextColumns(['phone', 'notes'], row => row.customer),
    text(headings.billingAddress, row => row.customer.address),
    ...listTextColumns(
      ['label', 'address', 'city', 'region', 'postcode', 'accountNo'],
      row => row.site,
    ),
    text(headings.siteContact, row => row.site.contactName),
    text(headings.sitePhone, row => row.site.contactPhone),
    text(headings.siteEmail, row => row.site.contactEmail),
    text(headings.accessNotes, row => row.site.accessNotes),
    text(headings.authority, row => row.authority?.name),
    text(headings.authorityEmail, row => row.authority?.reportEmail),
    flag(headings.fixedDueDates, row => row.authority?.fixedDueDates),
    plain(headings.repairDays, row => row.authority?.repairDays),
    plain(headings.filingDays, row => row.authority?.filingDays),
    text(headings.testerNo, row => row.authority?.licenceNo),
    ...listTextColumns(
      [
        'type',
        'typeName',
        'make',
        'model',
        'serial',
        'locationDesc',
        'hazard',
        'meterNo',
      ],
      row => row,
    ),
    plain(`${headings.size} (mm)`, row => row.sizeMm),
    ...listBypassColumns(row => row),
    ...listTextColumns(
      ['protects', 'authorityRef', 'replacedSerial'],
      row => row,
    ),
    text(headings.deviceNotes, row => row.notes),
    plain(headings.installDate, row => row.installDate),
    plain(headings.intervalMonths, row => row.intervalMonths),
    plain(headings.lastTest, row => row.lastTestedOn),
    plain(headings.lastResult, row => terms.results[row.lastResult]),
    plain(headings.nextDue, row => row.nextDue),
    flag(headings.archived, row => row.archived),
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
