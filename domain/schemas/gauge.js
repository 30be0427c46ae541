import * as z from 'zod';
import {PAST_CALIBRATIONS_KEPT} from '../testing/calibration.js';
import {refusals} from '../wording/index.js';
import {day, id, line, requiredLine, wholeNumber} from './fields.js';

export const gaugeSchema = z.object({
  id,
  make: line,
  serial: requiredLine,
  lastCalibrated: day,
  pastCalibrations: z.array(day).max(PAST_CALIBRATIONS_KEPT).default([]),
  intervalMonths: wholeNumber(1, 60).default(12),
  active: z.boolean().default(true),
});

/** A gauge as it may be entered on the given day. */
export const gaugeSchemaOn = today =>
  gaugeSchema.extend({
    lastCalibrated: day.refine(date => date <= today, refusals.future),
  });

export const gaugeType = {
  schema: gaugeSchema,
  fieldGroups: [['lastCalibrated', 'pastCalibrations']],
};
