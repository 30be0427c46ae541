import {formatDay} from '../dates.js';
import {FIELDS_BY_TYPE, formatSize, SHUT_OFFS} from '../devices.js';
import {formatAddress, formatDevice, formatGauge} from '../naming.js';
import {formatPressure} from '../testing/pressure.js';
import {labels, printed, terms} from '../wording/index.js';
import {BLANK_READING} from '../report/drafts.js';

/** A reading in words, or '' when there is none. */
export function formatReading({value, didNotOpen}, unit) {
  if (didNotOpen) {
    return terms.marks.didNotOpen;
  }
  return value === null ? '' : formatPressure(value, unit);
}

const dayText = day => day && formatDay(day);

/** For the rows that an authority looks for even when they are empty. */
const orMissing = value => value || printed.notRecorded;

const section = (title, rows) => ({
  title,
  rows: rows
    .filter(([, value]) => value)
    .map(([label, value]) => ({label, value})),
});

const readingsTable = (title, type, {readings, unit, limits, verdicts}) => ({
  title,
  rows: FIELDS_BY_TYPE[type].map(field => {
    const reading = readings[field] ?? BLANK_READING;
    return {
      label: terms.fields[field],
      value: orMissing(formatReading(reading, unit)),
      limit: formatPressure(limits[field], unit),
      mark: terms.seals[reading.closedTight] ?? '',
      verdict: verdicts[field],
    };
  }),
});

function readingsTables(report) {
  const {before, header} = report.frozen;
  const {type} = header.device;
  const own = {...report, ...report.frozen};
  if (!before) {
    return [readingsTable(printed.readings, type, own)];
  }
  const title = printed.beforeRepair(formatDay(before.testDate), before.number);
  return [
    readingsTable(title, type, before),
    readingsTable(printed.afterRepair, type, own),
  ];
}

const testSection = report =>
  section(printed.test, [
    [labels.testDate, orMissing(dayText(report.testDate))],
    [printed.corrects, report.frozen.replacesNumber],
    [printed.retestOf, report.frozen.before?.number],
    [
      labels.linePressure,
      orMissing(formatReading(report.linePressure, report.unit)),
    ],
    ...SHUT_OFFS.map(name => [terms.shutOffs[name], terms.marks[report[name]]]),
  ]);

function remarksSection({repairs, result, overrideReason, frozen}) {
  const override = [
    [labels.computedResult, terms.results[frozen.computedResult]],
    [labels.overriddenTo, terms.results[result]],
    [labels.overrideReason, overrideReason],
  ];
  return section(printed.remarks, [
    [labels.repairs, repairs || printed.none],
    ...(result === frozen.computedResult ? [] : override),
  ]);
}

const placeSection = ({customer, site, authority}) =>
  section(printed.customerAndSite, [
    [labels.customer, customer.name],
    [labels.contact, customer.contactName],
    [labels.phone, customer.phone],
    [labels.site, site.label],
    [labels.address, orMissing(formatAddress(site))],
    [labels.authority, orMissing(authority?.name)],
  ]);

/** A device's specifications, as the report and the device's screen list them. */
export const describeDevice = device =>
  section(labels.device, [
    [labels.type, terms.deviceTypes[device.type]],
    [labels.make, device.make],
    [labels.model, device.model],
    [labels.serial, device.serial],
    [labels.replacedSerial, device.replacedSerial],
    [labels.size, device.sizeMm && formatSize(device.sizeMm)],
    [labels.location, device.locationDesc],
    [labels.hazard, terms.hazards[device.hazard]],
    [labels.installDate, dayText(device.installDate)],
    [labels.meterNo, device.meterNo],
  ]);

const testerSection = ({gaugeCertDate, frozen: {gauge, header}}) =>
  section(printed.gaugeAndTester, [
    [labels.gauge, orMissing(gauge && formatGauge(gauge))],
    [labels.certDate, orMissing(dayText(gaugeCertDate))],
    [labels.tester, orMissing(header.tester.name)],
    [labels.company, header.tester.company],
    [labels.licenceNo, orMissing(header.tester.licenceNo)],
    [labels.licenceExpiry, dayText(header.tester.licenceExpiry)],
  ]);

/**
 * What a completed or previewed report says, as plain text in reading order.
 * The Report view and the HTML both draw this and add nothing of their own.
 */
export function describeReport(report, {replacedBy} = {}) {
  const {header, number, completedOn, warnings, computedResult} = report.frozen;
  return {
    title: printed.title,
    number: number ?? printed.draft,
    testDate: dayText(report.testDate),
    subject: `${formatDevice(header.device)} · ${header.customer.name}`,
    replaced: replacedBy ? printed.replacedBy(replacedBy.frozen.number) : null,
    result: report.result,
    overridden: report.result !== computedResult,
    warnings: warnings.map(code => terms.warnings[code]),
    tables: readingsTables(report),
    sections: [
      testSection(report),
      remarksSection(report),
      placeSection(header),
      describeDevice(header.device),
      testerSection(report),
    ],
    statement: completedOn
      ? printed.statement(header.tester.name, formatDay(completedOn))
      : null,
  };
}
