import * as z from 'zod';
import {refusals} from '../wording/index.js';
import {
  email,
  formerSchema,
  id,
  joinedNotes,
  line,
  mergeFields,
  note,
  optional,
} from './fields.js';

export const siteSchema = z
  .object({
    id,
    customerId: id,
    label: line,
    address: line,
    city: line,
    region: line,
    postcode: line,
    authorityId: optional(id),
    accountNo: line,
    contactName: line,
    contactPhone: line,
    contactEmail: optional(email),
    accessNotes: joinedNotes,
    former: optional(formerSchema),
    ...mergeFields,
  })
  .refine(site => site.label || site.address, {
    path: ['address'],
    error: refusals.siteUnnamed,
  });

export const siteFormSchema = siteSchema.safeExtend({accessNotes: note});

export const siteType = {
  schema: siteSchema,
  parents: {customerId: 'customer', authorityId: 'authority'},
};
