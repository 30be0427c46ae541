import {formatSize, hasBypass, isInspected, SHUT_OFFS} from '../devices.js';
import {getAppLocale} from '../locale.js';
import {
  formatAddress,
  formatGap,
  formatGauge,
  formatType,
  joinParts,
} from '../naming.js';
import {
  getReportWording,
  getWording,
  printed,
  terms,
} from '../wording/index.js';
import {formatReading} from './readings.js';

/** An address that was typed on several lines, on one. */
const joinLines = (text = '') =>
  joinParts(text.split('\n').map(line => line.trim().replace(/,$/, '')));

/** For the rows that an authority looks for even when they are empty. */
const orNotRecorded = value => value || printed.notRecorded;

const section = (title, rows) => ({
  title,
  rows: rows
    .filter(([, value]) => value)
    .map(([label, value]) => ({label, value})),
});

const describePlace = ({customer, site, authority}, {labels}) =>
  section(printed.customerAndSite, [
    [labels.customer, customer.name],
    [labels.contact, customer.contactName],
    [labels.phone, customer.phone],
    [printed.mailingAddress, joinLines(customer.address)],
    [labels.site, site.label],
    [printed.serviceAddress, orNotRecorded(formatAddress(site))],
    [labels.authority, orNotRecorded(authority?.name)],
    [labels.accountNo, site.accountNo],
  ]);

/** A device's specifications, as the report and the device's screen list them. */
export function describeDevice(
  device,
  unit,
  {labels, formatDay} = getWording(getAppLocale()),
) {
  const bypass = (hasBypass(device.type) && device.bypass) || {};
  const size = ({sizeMm}) => sizeMm && formatSize(sizeMm, unit);
  return section(labels.device, [
    [labels.type, formatType(device, terms.deviceTypes)],
    [labels.make, device.make],
    [labels.model, device.model],
    [labels.serial, device.serial],
    [labels.size, size(device)],
    [labels.replacedSerial, device.replacedSerial],
    [labels.authorityRef, device.authorityRef],
    [labels.meterNo, device.meterNo],
    [labels.location, device.locationDesc],
    [labels.protects, device.protects],
    [labels.hazard, terms.hazards[device.hazard]],
    [labels.installDate, device.installDate && formatDay(device.installDate)],
    [labels.bypassMake, bypass.make],
    [labels.bypassModel, bypass.model],
    [
      labels.bypassSerial,
      hasBypass(device.type) && orNotRecorded(bypass.serial),
    ],
    [labels.bypassSize, size(bypass)],
  ]);
}

const isInspection = ({frozen}) => isInspected(frozen.header.device.type);

const listFindings = (report, labels) => [
  [labels.result, terms.results[report.result]],
  [labels.gap, formatGap(report)],
];

const listMeasurements = (report, labels) => [
  [
    labels.linePressure,
    orNotRecorded(formatReading(report.linePressure, report.unit)),
  ],
  ...SHUT_OFFS.map(name => [terms.shutOffs[name], terms.marks[report[name]]]),
  [
    printed.bypassMeterReading,
    hasBypass(report.frozen.header.device.type) && report.bypassMeterReading,
  ],
];

const describeTest = (report, {links, due}, {labels, formatDay, formatTime}) =>
  section(isInspection(report) ? labels.inspection : printed.test, [
    [
      labels.testDate,
      orNotRecorded(report.testDate && formatDay(report.testDate)),
    ],
    [printed.testTime, report.testTime && formatTime(report.testTime)],
    due?.retestBy
      ? [printed.retestBy, formatDay(due.retestBy)]
      : [printed.nextDue, due?.nextDue && formatDay(due.nextDue)],
    [printed.installation, printed.installations[report.installation]],
    [printed.properlyInstalled, printed.yesNo[report.properlyInstalled]],
    ...(isInspection(report) ? listFindings : listMeasurements)(report, labels),
    ...links,
  ]);

function describeRemarks(report, {earlierRepairs}, {labels}) {
  const {repairs, comments, result, overrideReason, frozen} = report;
  const override = [
    [labels.computedResult, terms.results[frozen.computedResult]],
    [labels.overriddenTo, terms.results[result]],
    [labels.overrideReason, overrideReason],
  ];
  return section(printed.remarks, [
    ...earlierRepairs,
    [labels.repairs, repairs || (earlierRepairs.length === 0 && printed.none)],
    [printed.comments, comments],
    ...(result === frozen.computedResult ? [] : override),
  ]);
}

function describeTester(report, {labels, formatDay}) {
  const {
    gaugeCertDate,
    frozen: {gauge, header},
  } = report;
  const {name, company, licenceNo, licenceExpiry} = header.tester;
  const tester = [
    [labels.tester, orNotRecorded(name)],
    [labels.company, company],
    [labels.licenceNo, orNotRecorded(licenceNo)],
    [labels.licenceExpiry, licenceExpiry && formatDay(licenceExpiry)],
  ];
  return isInspection(report)
    ? section(labels.tester, tester)
    : section(printed.gaugeAndTester, [
        [labels.gauge, orNotRecorded(gauge && formatGauge(gauge))],
        [
          labels.certDate,
          orNotRecorded(gaugeCertDate && formatDay(gaugeCertDate)),
        ],
        ...tester,
      ]);
}

/** A report's facts by section, each as `{title, rows: [{label, value}]}`. */
export function describeSections(report, context) {
  const wording = getReportWording(report);
  return {
    test: describeTest(report, context, wording),
    remarks: describeRemarks(report, context, wording),
    place: describePlace(report.frozen.header, wording),
    device: describeDevice(report.frozen.header.device, report.unit, wording),
    tester: describeTester(report, wording),
  };
}

/** The head of the page: the company's name over its address and phone. */
export const describeLetterhead = tester => ({
  name: tester.company || tester.name,
  contact: joinParts(
    [joinLines(tester.companyAddress), tester.companyPhone],
    ' · ',
  ),
});
