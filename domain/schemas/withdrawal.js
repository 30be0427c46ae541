import * as z from 'zod';
import {id, note} from './fields.js';

/** Takes a completed report back, which itself never changes. */
export const withdrawalSchema = z.object({
  id,
  deviceId: id,
  reportId: id,
  reason: note,
  withdrawnAt: z.iso.datetime(),
});

export const withdrawalType = {
  schema: withdrawalSchema,
  parents: {deviceId: 'device', reportId: 'report'},
};
