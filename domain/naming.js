import findLastIndex from 'lodash/findLastIndex.js';
import {isNamedByTester} from './devices.js';
import {toSearchKey} from './search.js';
import {terms} from './wording/index.js';

// How records are named in lists, notices and reports.

export const joinParts = (parts, separator = ', ') =>
  parts.filter(Boolean).join(separator);

export const formatAddress = ({address, city, region, postcode}) =>
  joinParts([address, joinParts([city, region, postcode], ' ')]);

export const formatSite = ({label, address}) => label || address;

/** A site's label, unless that only repeats its street. */
const getDistinctLabel = ({label, address}) =>
  toSearchKey(label ?? '') === toSearchKey(address ?? '') ? '' : label;

/** The part of a site's address that `formatSite` leaves out, for the line under it. */
export const formatSiteDetail = site =>
  formatAddress(getDistinctLabel(site) ? site : {...site, address: ''});

/** A site's label and address on one line. */
export const formatSiteInFull = site =>
  joinParts([getDistinctLabel(site), formatAddress(site)], ' · ');

export const formatGauge = ({make, serial}) => joinParts([make, serial], ' · ');

/** A device's type by its short or long `names`, or as the tester has named it. */
export const formatType = ({type, typeName}, names = terms.shortDeviceTypes) =>
  (isNamedByTester(type) && typeName) || names[type];

export const formatDevice = device =>
  joinParts([formatType(device), device.serial], ' · ');

const POSTCODE =
  /\s*\b(\d{4,6}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)$/i;

// An abbreviation in capitals after the town, such as "MA" or "NSW".
const REGION = /[,\s]+([A-Z]{2}|NSW|QLD|VIC|TAS|ACT)$/;

/**
 * A first guess at the parts of a billing address, for the tester to check.
 * The street runs to the last line that starts with a number.
 */
export function splitAddress(text) {
  const [first = '', ...rest] = text
    .split(/[,\n]/)
    .map(part => part.trim())
    .filter(Boolean);
  const streetEnd =
    findLastIndex(rest.slice(0, -1), part => /^\d/.test(part)) + 1;
  const ending = joinParts(rest.slice(streetEnd));
  const town = ending.replace(POSTCODE, '').replace(/,$/, '');
  return {
    address: joinParts([first, ...rest.slice(0, streetEnd)]),
    city: town.replace(REGION, ''),
    region: REGION.exec(town)?.[1] ?? '',
    postcode: POSTCODE.exec(ending)?.[1] ?? '',
  };
}

export const formatGap = ({gap, gapUnit}) =>
  gap && joinParts([gap.trim(), gapUnit], ' ');
