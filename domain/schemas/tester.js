import * as z from 'zod';
import {LOCALES} from '../locale.js';
import {UNITS} from '../testing/pressure.js';
import {choice, day, id, line, note, optional, wholeNumber} from './fields.js';

export const testerSchema = z.object({
  id,
  name: line,
  licenceNo: line,
  licenceExpiry: optional(day),
  company: line,
  companyAddress: note,
  companyPhone: line,
  signatureId: optional(id),
  unit: optional(choice(UNITS)),
  // With no default, a phone that has yet to receive it cannot overwrite it.
  locale: choice(LOCALES).optional(),
  leadDays: wholeNumber(0, 180).default(30),
  emailDigest: z.boolean().default(true),
  /** Blank for the usual words. */
  noticeOpening: note,
  noticeClosing: note,
});

export const testerType = {
  schema: testerSchema,
  parents: {signatureId: 'signature'},
  fixedId: (record, accountId) => accountId,
};
