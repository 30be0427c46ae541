import * as z from 'zod';
import {
  day,
  email,
  id,
  line,
  optional,
  requiredLine,
  wholeNumber,
} from './fields.js';

export const authoritySchema = z.object({
  id,
  name: requiredLine,
  reportEmail: optional(email),
  fixedDueDates: z.boolean().default(false),
  repairDays: wholeNumber(1, 365).default(14),
  filingDays: optional(wholeNumber(1, 365)),
  /** The number by which it knows the tester, if that is not their own. */
  licenceNo: line,
  licenceExpiry: optional(day),
});

export const authorityType = {schema: authoritySchema};
