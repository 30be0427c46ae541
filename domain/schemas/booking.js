import * as z from 'zod';
import {choice, day, id, optional} from './fields.js';

/**
 * Where the arrangements for a site's next visit stand. The visit is for the
 * devices due by `dueBy`, and with `includesUndated` for those with no due date.
 */
export const bookingSchema = z.object({
  id,
  siteId: id,
  contactedOn: optional(day),
  contactedBy: optional(choice(['call', 'text', 'email'])),
  bookedFor: optional(day),
  dueBy: optional(day),
  includesUndated: z.boolean().default(false),
});

export const bookingType = {
  schema: bookingSchema,
  parents: {siteId: 'site'},
  fixedId: ({siteId}) => siteId,
  fieldGroups: [
    ['contactedOn', 'contactedBy'],
    ['bookedFor', 'dueBy', 'includesUndated'],
  ],
  goesWithParent: true,
};
