import pick from 'lodash/pick.js';
import * as z from 'zod';
import {DEVICE_TYPES, HAZARDS, SIZES_MM} from '../devices.js';
import {choice, day, id, line, NOTE_LENGTH, optional, text} from './fields.js';

// A stored report never changes, so a field that some reports lack has no default.
const laterLine = text().optional();
const laterNote = text(NOTE_LENGTH).optional();

const assembly = z.object({
  make: line,
  model: line,
  serial: line,
  sizeMm: choice(SIZES_MM).nullable(),
});

export const HEADER_PARTS = {
  customer: z.object({
    id: id.optional(),
    name: line,
    contactName: line,
    phone: line,
    address: laterNote,
  }),
  site: z.object({
    id: id.optional(),
    label: line,
    address: line,
    city: line,
    region: laterLine,
    postcode: line,
    accountNo: laterLine,
  }),
  authority: z.object({id: id.optional(), name: line}),
  device: assembly.extend({
    type: choice(DEVICE_TYPES),
    typeName: laterLine,
    replacedSerial: optional(line),
    locationDesc: line,
    hazard: choice(HAZARDS).nullable(),
    installDate: day.nullable(),
    meterNo: line,
    bypass: assembly.nullish(),
    protects: laterLine,
    authorityRef: laterLine,
  }),
  tester: z.object({
    name: line,
    company: line,
    companyAddress: laterNote,
    companyPhone: laterLine,
    licenceNo: line,
    licenceExpiry: day.nullable(),
  }),
};

/** What a report keeps of the records that it is about. */
export const headerSchema = z.object({
  ...HEADER_PARTS,
  authority: HEADER_PARTS.authority.nullable(),
});

/** The `current` records with the authority that a header names, which may no longer be its site's. */
export const underNamedAuthority = ({authority}, current) => ({
  ...current,
  authority:
    authority && (current.pastAuthorities?.[authority.id] ?? current.authority),
});

/** A number and its expiry belong together, so both are the authority's or both the tester's. */
function getLicence({authority, tester}) {
  const {licenceNo, licenceExpiry = null} = authority?.licenceNo
    ? authority
    : tester;
  return {licenceNo, licenceExpiry};
}

/** Copies the header's fields from the current records. */
export function buildHeader({predecessor, ...records}) {
  const copy = part =>
    pick(records[part], Object.keys(HEADER_PARTS[part].shape));
  return {
    customer: copy('customer'),
    site: {
      ...copy('site'),
      accountNo: records.device.accountNo || records.site.accountNo,
    },
    authority: records.authority ? copy('authority') : null,
    device: {...copy('device'), replacedSerial: predecessor?.serial ?? null},
    tester: {...copy('tester'), ...getLicence(records)},
  };
}
