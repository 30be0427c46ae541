import findLastIndex from 'lodash/findLastIndex.js';
import {terms} from './wording/index.js';

// How records are named in lists, notices and reports.

export const joinParts = (parts, separator = ', ') =>
  parts.filter(Boolean).join(separator);

export const formatAddress = ({address, city, postcode}) =>
  joinParts([address, joinParts([city, postcode], ' ')]);

export const formatSite = ({label, address}) => label || address;

export const formatGauge = ({make, serial}) => joinParts([make, serial], ' · ');

export const formatDevice = ({type, serial}) =>
  `${terms.shortDeviceTypes[type]} · ${serial}`;

const POSTCODE =
  /\s*\b(\d{4,6}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)$/i;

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
  const town = joinParts(rest.slice(streetEnd));
  return {
    address: joinParts([first, ...rest.slice(0, streetEnd)]),
    city: town.replace(POSTCODE, '').replace(/,$/, ''),
    postcode: POSTCODE.exec(town)?.[1] ?? '',
  };
}
