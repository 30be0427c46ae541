import * as z from 'zod';
import {dueRefusals} from '../due/wording.js';
import {day, id, note, optional} from './fields.js';

/** A visit on which a device could not be tested. */
export const visitSchema = z.object({
  id,
  deviceId: id,
  visitedOn: day,
  reason: note,
  returnOn: optional(day),
});

/** The day of a visit to come, as it may be entered today. */
export const visitDaySchemaOn = today =>
  optional(day.refine(date => date >= today, dueRefusals.pastDay));

/** What "Couldn't test" asks for. */
export const couldNotTestSchemaOn = today =>
  z.object({
    reason: note.refine(Boolean, dueRefusals.noReason),
    returnOn: visitDaySchemaOn(today),
  });

export const visitType = {
  schema: visitSchema,
  parents: {deviceId: 'device'},
  goesWithParent: true,
};
