import * as z from 'zod';
import {FIELDS} from '../devices.js';
import {terms} from '../wording/index.js';
import {choice, id, line} from './fields.js';

// The parts of a report that a retest also keeps of the failed test.

export const READING_LENGTH = 12;

const byField = schema => z.partialRecord(z.enum(FIELDS), schema);

export const result = choice(['pass', 'fail']);

/** `text` is exactly what was typed. It is `kept` once the tester has answered a doubt. */
export const pressure = z.object({
  text: z.string().max(READING_LENGTH),
  value: z.number().nullable(),
  kept: z.boolean().optional(),
});

export const readings = byField(
  pressure.extend({
    closedTight: z.boolean().nullable(),
    didNotOpen: z.boolean(),
  }),
);

/** A valve that is only marked has no limit. */
export const limits = byField(z.number().nonnegative());

/** The pass options that are switched on. The buffer is in the report's unit. */
export const options = z.object({
  cv2MarkOnly: z.boolean().optional(),
  buffer: z.number().nonnegative().optional(),
});

export const verdicts = byField(result);

export const gauge = z.object({
  id,
  make: line,
  serial: line,
  intervalMonths: z.int(),
});

export const warnings = z.array(choice(Object.keys(terms.warnings))).max(20);
