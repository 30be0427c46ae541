import * as z from 'zod';
import {day, id, optional} from './fields.js';

/** Where the arrangements for a site's next visit stand. */
export const bookingSchema = z.object({
  id,
  siteId: id,
  contactedOn: optional(day),
  bookedFor: optional(day),
});

export const bookingType = {
  schema: bookingSchema,
  parents: {siteId: 'site'},
  fixedId: ({siteId}) => siteId,
  goesWithParent: true,
};
