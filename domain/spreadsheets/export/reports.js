import {FIELDS, SHUT_OFFS} from '../../devices.js';
import {formatAddress, formatGauge, joinParts} from '../../naming.js';
import {headerSchema} from '../../schemas/header.js';
import {historyWords} from '../../wording/history.js';
import {labels, printed, terms} from '../../wording/index.js';
import {words} from '../wording.js';
import {defineExport, flag, plain, text} from './csv.js';
import {listColumns} from './devices.js';

const {exported} = words;

const listReadingColumns = field => [
  plain(terms.fields[field], ({readings}) =>
    readings[field]?.didNotOpen
      ? terms.marks.didNotOpen
      : readings[field]?.value,
  ),
  plain(
    `${terms.fields[field]}: ${exported.limit}`,
    row => row.frozen.limits[field],
  ),
  plain(
    `${terms.fields[field]}: ${exported.mark}`,
    row => terms.seals[row.readings[field]?.closedTight],
  ),
];

const header = (heading, getValue) =>
  text(heading, row => getValue(row.frozen.header));

const describeDelivery = ({state, delivery, hasOldCopy}, role) =>
  (delivery[role] === 'none' &&
    hasOldCopy[role] &&
    exported.oldCopies[state]) ||
  exported.deliveries[delivery[role]];

/** Takes completed reports, each with its `state`, `delivery`, `hasOldCopy`, and any `withdrawal` or `filing`. */
export const reportExport = defineExport(
  () => [
    text(printed.number, row => row.frozen.number),
    plain(labels.testDate, row => row.testDate),
    plain(printed.testTime, row => row.testTime),
    plain(labels.result, row => terms.results[row.result]),
    header(labels.customer, it => it.customer.name),
    header(labels.contact, it => it.customer.contactName),
    header(labels.phone, it => it.customer.phone),
    header(labels.billingAddress, it => it.customer.address),
    header(labels.site, it => it.site.label),
    header(labels.address, it => formatAddress(it.site)),
    header(labels.accountNo, it => it.site.accountNo),
    header(labels.authority, it => it.authority?.name),
    ...listColumns(
      'device',
      row => row.frozen.header.device,
      headerSchema.shape.device.shape,
    ),
    plain(printed.installation, row => printed.installations[row.installation]),
    plain(
      printed.properlyInstalled,
      row => printed.yesNo[row.properlyInstalled],
    ),
    plain(exported.unit, row => row.unit),
    ...FIELDS.flatMap(listReadingColumns),
    flag(terms.options.cv2MarkOnly, row => row.frozen.options?.cv2MarkOnly),
    plain(terms.options.buffer, row => row.frozen.options?.buffer),
    plain(labels.linePressure, row => row.linePressure.value),
    text(labels.gap, row => joinParts([row.gap, row.gapUnit], ' ')),
    text(printed.bypassMeterReading, row => row.bypassMeterReading),
    ...SHUT_OFFS.map(name =>
      plain(terms.shutOffs[name], row => terms.marks[row[name]]),
    ),
    text(labels.repairs, row => row.repairs),
    text(printed.comments, row => row.comments),
    plain(
      labels.computedResult,
      row => terms.results[row.frozen.computedResult],
    ),
    text(labels.overrideReason, row => row.overrideReason),
    plain(printed.warnings, row =>
      row.frozen.warnings.map(code => terms.warnings[code]).join('; '),
    ),
    plain(printed.nextDue, row => row.frozen.due?.nextDue),
    plain(printed.retestBy, row => row.frozen.due?.retestBy),
    text(labels.gauge, ({frozen: {gauge}}) => gauge && formatGauge(gauge)),
    plain(labels.certDate, row => row.gaugeCertDate),
    header(labels.tester, it => it.tester.name),
    header(labels.company, it => it.tester.company),
    header(labels.licenceNo, it => it.tester.licenceNo),
    text(historyWords.retestOf, row => row.frozen.before?.number),
    text(historyWords.corrects, row => row.frozen.replacesNumber),
    flag(exported.replaced, row => row.state === 'replaced'),
    flag(exported.withdrawn, row => row.state === 'withdrawn'),
    text(exported.withdrawalReason, row => row.withdrawal?.reason),
    plain(exported.customerHasIt, row => describeDelivery(row, 'customer')),
    plain(exported.authorityHasIt, row => describeDelivery(row, 'authority')),
    plain(exported.filedOn, row => row.filing?.filedOn),
    text(exported.confirmation, row => row.filing?.confirmation),
  ],
  row => [row.testDate, row.completedAt, row.id],
);
