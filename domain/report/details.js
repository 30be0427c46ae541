import get from 'lodash/get.js';
import without from 'lodash/without.js';
import {formatDay} from '../dates.js';
import {FIELDS, formatSize} from '../devices.js';
import {formatGauge, formatType, joinParts} from '../naming.js';
import {HEADER_PARTS} from '../schemas/header.js';
import {formatPressure} from '../testing/pressure.js';
import {labels, printed, terms} from '../wording/index.js';

/** The header's fields whose label goes by another name. */
const LABEL_NAMES = {
  customer: {name: 'customer', address: 'mailingAddress'},
  site: {label: 'site'},
  authority: {name: 'authority'},
  device: {sizeMm: 'size', locationDesc: 'location'},
  tester: {name: 'tester'},
};

const FORMATS = {
  type: type => formatType({type}),
  sizeMm: formatSize,
  hazard: hazard => terms.hazards[hazard],
  installDate: formatDay,
  licenceExpiry: formatDay,
  bypass: ({make, model, serial, sizeMm}) =>
    joinParts([make, model, serial, sizeMm && formatSize(sizeMm)]),
};

const detail = (path, label, format = String) => ({
  label,
  paths: [path],
  format: draft => (get(draft, path) ? format(get(draft, path)) : ''),
});

const listHeaderDetails = ([name, {shape}]) =>
  without(Object.keys(shape), 'id').map(field => {
    const part = `frozen.header.${name}`;
    const key = LABEL_NAMES[name][field] ?? field;
    const label = labels[key] ?? printed[key];
    return {...detail(`${part}.${field}`, label, FORMATS[field]), part};
  });

const formatCriteria = ({unit, frozen: {limits, options, limitsOf}}) =>
  joinParts([
    limitsOf,
    ...FIELDS.filter(field => field in limits).map(
      field =>
        `${terms.fields[field]} ≥ ${formatPressure(limits[field], unit)}`,
    ),
    options?.buffer && printed.buffer(formatPressure(options.buffer, unit)),
  ]);

/**
 * All that a report copies from other records, as `{label, paths, format, part}`.
 * A detail comes after those that it depends on, as the limits do on the type.
 */
export const listDetails = () => [
  ...Object.entries(HEADER_PARTS).flatMap(listHeaderDetails),
  detail('frozen.gauge', labels.gauge, gauge =>
    printed.gaugeWithInterval(formatGauge(gauge), gauge.intervalMonths),
  ),
  detail('gaugeCertDate', labels.certDate, formatDay),
  {
    label: labels.limits,
    paths: ['frozen.limits', 'frozen.options', 'frozen.limitsOf'],
    format: formatCriteria,
  },
];
