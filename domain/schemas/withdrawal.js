import * as z from 'zod';
import {refusals} from '../wording/index.js';
import {day, id, NOTE_LENGTH, text} from './fields.js';

const MAX_TOLD = 100;

/** Takes a test back, with all its corrections. The reports themselves never change. */
export const withdrawalSchema = z.object({
  id,
  deviceId: id,
  reportId: id,
  reason: text(NOTE_LENGTH).min(1, refusals.required),
  withdrawnOn: day,
  /** False before 0.3.0, which did not record who had been told. */
  owedToHolders: z.boolean().default(false),
  /** The authorities that the tester has told by another way than our email. */
  toldIds: z.array(id).max(MAX_TOLD).default([]),
});

export const withdrawalType = {
  schema: withdrawalSchema,
  parents: {deviceId: 'device', reportId: 'report'},
};
