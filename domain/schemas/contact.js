import * as z from 'zod';
import {choice, day, id, optional} from './fields.js';

export const CONTACT_WAYS = ['call', 'text', 'email', 'letter'];

/**
 * That a customer was told about a device. `dueOn` names the round: it is the
 * due date or retest deadline that they were told of, or null if there was none.
 */
export const contactSchema = z.object({
  id,
  deviceId: id,
  dueOn: optional(day),
  way: choice(CONTACT_WAYS),
  contactedOn: day,
  /** The notice that the server emailed, and how that went. Only one that was 'sent' has told anyone. */
  sendId: id.optional(),
  delivery: choice(['unknown', 'sent', 'failed']).optional(),
});

export const contactType = {
  schema: contactSchema,
  parents: {deviceId: 'device'},
  goesWithParent: true,
};
