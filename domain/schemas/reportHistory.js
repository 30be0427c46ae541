import * as z from 'zod';
import {UNITS} from '../testing/pressure.js';
import {choice, day, line, text} from './fields.js';
import {limits, options, readings, verdicts} from './reportParts.js';

/** What a draft or a completed report freezes of the reports before it. */
export const historyFields = {
  replacesNumber: text().optional(),
  before: z
    .object({
      number: line,
      testDate: day,
      unit: choice(UNITS),
      readings,
      limits,
      options: options.optional(),
      verdicts,
    })
    .optional(),
};
