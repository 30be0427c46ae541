import {formatNumericDay} from '../dates.js';
import {hasBypass, INCHES_BY_MM, VALVES_BY_TYPE} from '../devices.js';
import {formatAddress, formatType} from '../naming.js';
import {historyWords} from '../wording/history.js';
import {labels, printed, terms} from '../wording/index.js';

const DECIMALS = {'¼': '.25', '⅜': '.375', '½': '.5', '¾': '.75'};

const formatDay = day => day && formatNumericDay(day);

function describeSize(label, {sizeMm}, unit) {
  const inches = INCHES_BY_MM[sizeMm]?.replace(/\D/, part => DECIMALS[part]);
  return unit === 'psi'
    ? [`${label} (in)`, Number(inches)]
    : [`${label} (mm)`, sizeMm];
}

function formatNumber({value = null, didNotOpen} = {}) {
  if (didNotOpen) {
    return terms.marks.didNotOpen;
  }
  return Number.isInteger(value) ? value.toFixed(1) : value;
}

/** An assembly's readings, each with its mark. */
const listReadings = ({deviceType, unit, readings}, assembly) =>
  VALVES_BY_TYPE[deviceType]
    .filter(valve => valve.assembly === assembly)
    .map(({field}) => {
      const number = formatNumber(readings[field]);
      const mark = terms.seals[readings[field]?.closedTight];
      return number
        ? [`${terms.fields[field]} (${unit})`, number, mark]
        : [terms.fields[field], mark];
    });

/** A completed report's `{label, value, mark}`s, in the order and the forms that a portal asks for. */
export function listPortalValues(report) {
  const {unit, readings, frozen} = report;
  const {customer, site, device, tester} = frozen.header;
  const bypass = (hasBypass(device.type) && device.bypass) || {};
  const listOf = assembly => [
    ...(frozen.before ? listReadings(frozen.before, assembly) : []).map(
      ([label, ...rest]) => [historyWords.initial(label), ...rest],
    ),
    ...listReadings({deviceType: device.type, unit, readings}, assembly),
  ];
  return [
    [labels.testDate, formatDay(report.testDate)],
    [historyWords.initial(labels.testDate), formatDay(frozen.before?.testDate)],
    [labels.authorityRef, device.authorityRef],
    [labels.accountNo, site.accountNo],
    [printed.serviceAddress, formatAddress(site)],
    [labels.customer, customer.name],
    [labels.phone, customer.phone],
    [labels.location, device.locationDesc],
    [labels.protects, device.protects],
    [labels.hazard, terms.hazards[device.hazard]],
    [labels.type, formatType(device)],
    [labels.make, device.make],
    [labels.model, device.model],
    [labels.serial, device.serial],
    describeSize(labels.size, device, unit),
    ...listOf('main'),
    [labels.bypassMake, bypass.make],
    [labels.bypassModel, bypass.model],
    [labels.bypassSerial, bypass.serial],
    describeSize(labels.bypassSize, bypass, unit),
    ...listOf('bypass'),
    [`${labels.gap} (${report.gapUnit})`, report.gap],
    [`${labels.linePressure} (${unit})`, report.linePressure.value],
    [labels.result, terms.results[report.result]],
    [labels.repairs, report.repairs],
    [printed.comments, report.comments],
    [labels.tester, tester.name],
    [labels.licenceNo, tester.licenceNo],
    [labels.licenceExpiry, formatDay(tester.licenceExpiry)],
    [labels.company, tester.company],
    [labels.gauge, frozen.gauge?.serial],
    [labels.certDate, formatDay(report.gaugeCertDate)],
  ]
    .filter(([, value]) => value)
    .map(([label, value, mark]) => ({label, value: String(value), mark}));
}
