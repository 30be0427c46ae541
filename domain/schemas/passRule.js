import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';
import {DEVICE_TYPES, FIELDS} from '../devices.js';
import {doubtLimit} from '../testing/doubts.js';
import {passRuleId} from '../testing/limits.js';
import {MAX_PRESSURE, readEntry, UNITS} from '../testing/pressure.js';
import {refusals} from '../wording/index.js';
import {choice, id, optional, requiredLine} from './fields.js';

/** A limit as `{text, kept}`. Zero would let every reading pass, and an odd one is asked about. */
const typedLimit = (unit, usual) =>
  z
    .object({text: z.string(), kept: z.boolean().optional()})
    .transform(entry => ({...entry, ...readEntry(entry.text, unit)}))
    .refine(({value}) => value > 0, refusals.limit(MAX_PRESSURE[unit], unit))
    .refine(entry => !doubtLimit(entry, usual), refusals.unanswered)
    .transform(({value}) => value);

/** One type's limits and options, as they are typed. `usual` holds the defaults. */
export const typedCriteriaSchema = (unit, usual) =>
  z.object({
    limits: z.object(mapValues(usual.limits, limit => typedLimit(unit, limit))),
    cv2MarkOnly: z.boolean(),
    buffer: typedLimit(unit, usual.buffer).nullable(),
  });

export const passRuleSchema = z.object({
  id: requiredLine,
  authorityId: optional(id),
  deviceType: choice(DEVICE_TYPES),
  field: choice(FIELDS),
  minValue: z.number().positive().max(MAX_PRESSURE.kPa),
  unit: choice(UNITS),
});

export const passRuleType = {
  schema: passRuleSchema,
  parents: {authorityId: 'authority'},
  goesWithParent: true,
  fixedId: passRuleId,
  fieldGroups: [['minValue', 'unit']],
};
