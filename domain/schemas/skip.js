import * as z from 'zod';
import {dueRefusals} from '../due/wording.js';
import {visitDayOn} from './booking.js';
import {day, id, note, optional} from './fields.js';

/** A note that a device could not be tested. Its stored type is `visit`. */
export const skipSchema = z.object({
  id,
  deviceId: id,
  visitedOn: day,
  reason: note,
  returnOn: optional(day),
});

/** What "Couldn't test" asks for. */
export const skipFormSchemaOn = today =>
  z.object({
    reason: note.refine(Boolean, dueRefusals.noReason),
    returnOn: optional(visitDayOn(today)),
  });

export const skipType = {
  schema: skipSchema,
  parents: {deviceId: 'device'},
  goesWithParent: true,
};
