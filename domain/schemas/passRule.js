import * as z from 'zod';
import {DEVICE_TYPES, FIELDS} from '../devices.js';
import {passRuleId} from '../testing/limits.js';
import {MAX_PRESSURE, parsePressure, UNITS} from '../testing/pressure.js';
import {refusals} from '../wording/index.js';
import {choice, requiredLine} from './fields.js';

/** Pass limits by field, as they are typed. Zero would let every reading pass. */
export const typedLimitsSchema = unit =>
  z.record(
    z.string(),
    z
      .string()
      .transform(typed => parsePressure(typed, unit).value)
      .refine(value => value > 0, refusals.limit(MAX_PRESSURE[unit], unit)),
  );

export const passRuleSchema = z.object({
  id: requiredLine,
  deviceType: choice(DEVICE_TYPES),
  field: choice(FIELDS),
  minValue: z.number().positive().max(MAX_PRESSURE.kPa),
  unit: choice(UNITS),
});

export const passRuleType = {
  schema: passRuleSchema,
  fixedId: ({deviceType, field}) => passRuleId(deviceType, field),
  fieldGroups: [['minValue', 'unit']],
};
