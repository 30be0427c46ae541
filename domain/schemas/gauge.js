import * as z from 'zod';
import {
  PAST_CALIBRATIONS_KEPT,
  recordCalibration,
} from '../testing/calibration.js';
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

/**
 * A gauge as it may be entered on the given day. A change of the `stored` date may be a
 * recalibration or the fix of a wrong year. The two look alike, so the tester has to say.
 */
export const gaugeSchemaOn = (today, stored) =>
  gaugeSchema
    .extend({
      lastCalibrated: day.refine(date => date <= today, refusals.future),
      recalibrated: z.boolean().optional(),
    })
    .refine(
      it =>
        !stored ||
        it.lastCalibrated === stored ||
        it.recalibrated !== undefined,
      {path: ['recalibrated'], error: refusals.choose},
    )
    .refine(it => !(it.recalibrated && it.lastCalibrated < stored), {
      path: ['lastCalibrated'],
      error: refusals.beforeLastCalibration,
    })
    .transform(({recalibrated, ...gauge}) => ({
      ...gauge,
      ...(recalibrated &&
        recordCalibration(
          {...gauge, lastCalibrated: stored},
          gauge.lastCalibrated,
        )),
    }));

export const gaugeType = {
  schema: gaugeSchema,
  fieldGroups: [['lastCalibrated', 'pastCalibrations']],
};
