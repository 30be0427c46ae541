import * as z from 'zod';
import {DEVICE_TYPES, HAZARDS, SIZES_MM} from '../devices.js';
import {
  choice,
  day,
  id,
  line,
  note,
  optional,
  requiredLine,
  wholeNumber,
} from './fields.js';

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
  bypass: optional(
    z.object({
      make: line,
      model: line,
      serial: line,
      sizeMm: optional(choice(SIZES_MM)),
    }),
  ),
  protects: line,
  authorityRef: line,
  notes: note,
  intervalMonths: wholeNumber(1, 120).default(12),
  importedTest: optional(
    z.object({
      testDate: optional(day),
      result: optional(choice(['pass', 'fail'])),
    }),
  ),
  enteredDue: optional(
    z.object({
      dueOn: day,
      enteredOn: day,
      enteredAt: z.iso.datetime().optional(),
    }),
  ),
  replacesId: optional(id),
  archived: z.boolean().default(false),
});

export const deviceType = {schema: deviceSchema, parents: {siteId: 'site'}};
