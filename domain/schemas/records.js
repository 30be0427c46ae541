import * as z from 'zod';
import {DEVICE_TYPES, FIELDS, HAZARDS, SIZES_MM} from '../devices.js';
import {MAX_PRESSURE, parsePressure, UNITS} from '../pressure.js';
import {refusals} from '../wording.js';
import {
  choice,
  day,
  email,
  id,
  line,
  note,
  optional,
  requiredLine,
  wholeNumber,
} from './fields.js';

export {LINE_LENGTH, NOTE_LENGTH} from './fields.js';

// No record names its owner: that is the account whose database holds it.
// A device's nextDue and a gauge's calDue are derived, never edited.

export const testerSchema = z.object({
  id,
  name: line,
  licenceNo: line,
  licenceExpiry: optional(day),
  company: line,
  unit: optional(choice(UNITS)),
  leadDays: wholeNumber(0, 180).default(30),
  emailDigest: z.boolean().default(true),
});

export const customerSchema = z.object({
  id,
  name: requiredLine,
  contactName: line,
  email: optional(email),
  phone: line,
  address: note,
  notes: note,
});

export const authoritySchema = z.object({
  id,
  name: requiredLine,
  reportEmail: optional(email),
});

export const siteSchema = z
  .object({
    id,
    customerId: id,
    label: line,
    address: line,
    city: line,
    postcode: line,
    authorityId: optional(id),
    accessNotes: note,
  })
  .refine(site => site.label || site.address, {
    path: ['address'],
    error: refusals.siteUnnamed,
  });

export const deviceSchema = z.object({
  id,
  siteId: id,
  type: choice(DEVICE_TYPES),
  make: line,
  model: line,
  serial: requiredLine,
  sizeMm: optional(choice(SIZES_MM)),
  locationDesc: line,
  hazard: optional(choice(HAZARDS)),
  installDate: optional(day),
  meterNo: line,
  enteredDue: optional(z.object({dueOn: day, enteredOn: day})),
  replacesId: optional(id),
  archived: z.boolean().default(false),
});

export const gaugeSchema = z.object({
  id,
  make: line,
  serial: requiredLine,
  lastCalibrated: day,
  intervalMonths: wholeNumber(1, 60).default(12),
  active: z.boolean().default(true),
});

/** A gauge as it may be entered on the given day. */
export const gaugeSchemaOn = today =>
  gaugeSchema.extend({
    lastCalibrated: day.refine(date => date <= today, refusals.future),
  });

/** Pass limits by field, as they are typed. Zero would let every reading pass. */
export const typedLimitsSchema = unit =>
  z.record(
    z.string(),
    z
      .string()
      .transform(typed => parsePressure(typed, unit).value)
      .refine(value => value > 0, refusals.limit(MAX_PRESSURE[unit], unit)),
  );

export const passRuleSchema = z.object({
  id: requiredLine,
  deviceType: choice(DEVICE_TYPES),
  field: choice(FIELDS),
  minValue: z.number().positive().max(MAX_PRESSURE.kPa),
  unit: choice(UNITS),
});
