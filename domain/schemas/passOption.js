import * as z from 'zod';
import {DEVICE_TYPES} from '../devices.js';
import {passOptionId} from '../testing/limits.js';
import {MAX_PRESSURE, UNITS} from '../testing/pressure.js';
import {choice, id, optional, requiredLine} from './fields.js';

/** How one device type is tested, beyond its limits. False is off; null is not set, so an authority follows the tester. */
export const passOptionSchema = z.object({
  id: requiredLine,
  authorityId: optional(id),
  deviceType: choice(DEVICE_TYPES),
  cv2MarkOnly: optional(z.boolean()),
  buffer: optional(
    z
      .object({
        value: z.number().positive().max(MAX_PRESSURE.kPa),
        unit: choice(UNITS),
      })
      .or(z.literal(false)),
  ),
});

export const passOptionType = {
  schema: passOptionSchema,
  parents: {authorityId: 'authority'},
  goesWithParent: true,
  fixedId: passOptionId,
};
