import * as z from 'zod';
import {GAP_UNITS, INSTALLATIONS} from '../devices.js';
import {LOCALES} from '../locale.js';
import {UNITS} from '../testing/pressure.js';
import {refusals} from '../wording/index.js';
import {choice, day, id, line, LINE_LENGTH, NOTE_LENGTH} from './fields.js';
import {headerSchema} from './header.js';
import {knownTestIds} from './knownTests.js';
import {historyFields} from './reportHistory.js';
import {
  gauge,
  limits,
  options,
  pressure,
  readings,
  result,
  verdicts,
  warnings,
} from './reportParts.js';

export {READING_LENGTH} from './reportParts.js';

// A draft keeps exactly what was typed, so nothing here is trimmed.
const typed = max => z.string().max(max, refusals.tooLong(max));
const shutOff = choice(['held', 'leaked']).nullable();

/** What a test is judged by. A correction has it frozen while it is still a draft. */
const basis = z.object({
  header: headerSchema,
  locale: choice(LOCALES).optional(),
  gauge: gauge.nullable(),
  limits,
  options: options.optional(),
  limitsOf: typed(LINE_LENGTH).optional(),
  ...historyFields,
});

const draft = z.object({
  id,
  deviceId: id,
  status: z.literal('draft'),
  unit: choice(UNITS).nullable(),
  testDate: day.nullable(),
  testTime: typed(LINE_LENGTH).nullish(),
  gaugeId: id.nullable(),
  gaugeCertDate: day.nullable(),
  readings,
  linePressure: pressure,
  bypassMeterReading: typed(LINE_LENGTH).optional(),
  inspectionResult: result.optional(),
  gap: typed(LINE_LENGTH).optional(),
  gapUnit: choice(GAP_UNITS).optional(),
  shutOff1: shutOff,
  shutOff2: shutOff,
  installation: choice(INSTALLATIONS).nullish(),
  properlyInstalled: z.boolean().nullish(),
  repairs: typed(NOTE_LENGTH),
  comments: typed(NOTE_LENGTH).optional(),
  result: z.null(),
  override: z.boolean(),
  overrideTo: result.nullish(),
  overrideFor: typed(NOTE_LENGTH).optional(),
  overrideReason: typed(NOTE_LENGTH),
  completedAt: z.null(),
  /** The draft that it was made from. */
  draftId: id.optional(),
  copiedFromId: id.nullable(),
  replacesId: id.nullable(),
  retestOfId: id.nullable(),
  knownTestIds,
  signatureId: id.nullish(),
  frozen: basis.partial(),
});

// An inspection has no gauge, and may have no unit. `verifyReport` asks a test for them.
const completed = draft.extend({
  status: z.literal('complete'),
  testDate: day,
  testTime: z.iso.time({precision: -1}).nullish(),
  result,
  completedAt: z.iso.datetime(),
  frozen: basis.extend({
    number: line,
    completedOn: day,
    due: z.object({nextDue: day, retestBy: day.nullable()}).optional(),
    rulesVersion: z.int().positive().optional(),
    verdicts,
    computedResult: result,
    warnings,
  }),
});

export const reportSchema = z.discriminatedUnion('status', [draft, completed]);

export const reportType = {
  schema: reportSchema,
  parents: {deviceId: 'device', gaugeId: 'gauge', signatureId: 'signature'},
  fieldGroups: [
    ['readings', 'unit', 'linePressure'],
    ['testDate', 'testTime'],
    ['gaugeId', 'gaugeCertDate'],
    ['override', 'overrideTo', 'overrideFor', 'overrideReason'],
  ],
};
