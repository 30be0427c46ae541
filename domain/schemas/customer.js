import * as z from 'zod';
import {email, id, line, note, optional, requiredLine} from './fields.js';

export const customerSchema = z.object({
  id,
  name: requiredLine,
  contactName: line,
  email: optional(email),
  otherEmails: z.array(email).max(9).default([]),
  phone: line,
  address: note,
  notes: note,
});

export const customerType = {schema: customerSchema};
