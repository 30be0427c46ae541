import * as z from 'zod';
import {DEVICE_TYPES} from '../devices.js';
import {passOptionId} from '../testing/limits.js';
import {MAX_PRESSURE, UNITS} from '../testing/pressure.js';
import {choice, id, optional, requiredLine} from './fields.js';

/** How one device type is tested, beyond its limits. What an authority's record leaves out is as the tester has it. */
export const passOptionSchema = z.object({
  id: requiredLine,
  authorityId: optional(id),
  deviceType: choice(DEVICE_TYPES),
  cv2MarkOnly: z.boolean().optional(),
  buffer: z
    .object({
      value: z.number().positive().max(MAX_PRESSURE.kPa),
      unit: choice(UNITS),
    })
    .nullish(),
});

export const passOptionType = {
  schema: passOptionSchema,
  parents: {authorityId: 'authority'},
  goesWithParent: true,
  fixedId: passOptionId,
};
