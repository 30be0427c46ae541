import * as z from 'zod';
import {day, id, note, optional} from './fields.js';

/** A visit on which a device could not be tested. */
export const visitSchema = z.object({
  id,
  deviceId: id,
  visitedOn: day,
  reason: note,
  returnOn: optional(day),
});

export const visitType = {
  schema: visitSchema,
  parents: {deviceId: 'device'},
  goesWithParent: true,
};
