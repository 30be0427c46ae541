import * as z from 'zod';
import {DEVICE_TYPES} from '../devices.js';
import {MAX_PRESSURE, UNITS} from '../testing/pressure.js';
import {choice, optional, requiredLine} from './fields.js';

/** How one device type is tested, beyond its limits. */
export const passOptionSchema = z.object({
  id: requiredLine,
  deviceType: choice(DEVICE_TYPES),
  cv2MarkOnly: z.boolean().default(false),
  buffer: optional(
    z.object({
      value: z.number().positive().max(MAX_PRESSURE.kPa),
      unit: choice(UNITS),
    }),
  ),
});

export const passOptionType = {
  schema: passOptionSchema,
  fixedId: ({deviceType}) => deviceType,
};
