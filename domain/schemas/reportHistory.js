import * as z from 'zod';
import {DEVICE_TYPES, GAP_UNITS} from '../devices.js';
import {UNITS} from '../testing/pressure.js';
import {choice, day, id, line, NOTE_LENGTH, text} from './fields.js';
import {
  gauge,
  limits,
  options,
  readings,
  result,
  verdicts,
  warnings,
} from './reportParts.js';

/** A retest prints the repairs of at most this many failed tests before it. */
export const MAX_FAILURES = 50;

const failure = z.object({
  id,
  number: line,
  testDate: day,
  repairs: z.string().max(NOTE_LENGTH),
});

/** What a draft or a completed report freezes of the reports before it. */
export const historyFields = {
  replacesNumber: text().optional(),
  before: z
    .object({
      number: line,
      testDate: day,
      unit: choice(UNITS).nullable(),
      readings,
      limits,
      options: options.optional(),
      verdicts,
      deviceType: choice(DEVICE_TYPES).optional(),
      gauge: gauge.nullish(),
      gaugeCertDate: day.nullish(),
      comments: z.string().max(NOTE_LENGTH).optional(),
      gap: text().optional(),
      gapUnit: choice(GAP_UNITS).optional(),
      warnings: warnings.optional(),
      override: z
        .object({result, reason: z.string().max(NOTE_LENGTH)})
        .optional(),
      failures: z.array(failure).max(MAX_FAILURES).optional(),
    })
    .optional(),
};
