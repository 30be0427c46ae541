import isEqual from 'lodash/isEqual.js';
import * as z from 'zod';
import {DEVICE_TYPES, FIELDS, HAZARDS, SIZES_MM} from '../devices.js';
import {parsePressure, UNITS} from '../testing/pressure.js';
import {outcomeOf, reviewReport} from '../testing/review.js';
import {refusals, terms} from '../wording/index.js';
import {choice, day, id, line, NOTE_LENGTH, optional, text} from './fields.js';

export const READING_LENGTH = 12;

const result = choice(['pass', 'fail']);
const byField = schema => z.partialRecord(z.enum(FIELDS), schema);

// A draft keeps exactly what was typed, so nothing here is trimmed.
const typedNote = z.string().max(NOTE_LENGTH, refusals.tooLong(NOTE_LENGTH));
const pressure = z.object({
  text: z.string().max(READING_LENGTH),
  value: z.number().nullable(),
});
const readings = byField(
  pressure.extend({
    closedTight: z.boolean().nullable(),
    didNotOpen: z.boolean(),
  }),
);
const limits = byField(z.number().nonnegative());
const verdicts = byField(result);
const shutOff = choice(['held', 'leaked']).nullable();

const header = z.object({
  customer: z.object({name: line, contactName: line, phone: line}),
  site: z.object({label: line, address: line, city: line, postcode: line}),
  authority: z.object({name: line}).nullable(),
  device: z.object({
    type: choice(DEVICE_TYPES),
    make: line,
    model: line,
    serial: line,
    replacedSerial: optional(line),
    sizeMm: choice(SIZES_MM).nullable(),
    locationDesc: line,
    hazard: choice(HAZARDS).nullable(),
    installDate: day.nullable(),
    meterNo: line,
  }),
  tester: z.object({
    name: line,
    company: line,
    licenceNo: line,
    licenceExpiry: day.nullable(),
  }),
});

/** Everything that a completed report shows beyond what the tester typed. */
const frozen = z.object({
  number: line,
  completedOn: day,
  header,
  gauge: z.object({id, make: line, serial: line, intervalMonths: z.int()}),
  limits,
  verdicts,
  computedResult: result,
  warnings: z.array(choice(Object.keys(terms.warnings))).max(20),
  replacesNumber: text().optional(),
  before: z
    .object({
      number: line,
      testDate: day,
      unit: choice(UNITS),
      readings,
      limits,
      verdicts,
    })
    .optional(),
});

const draft = z.object({
  id,
  deviceId: id,
  status: z.literal('draft'),
  unit: choice(UNITS),
  testDate: day.nullable(),
  gaugeId: id.nullable(),
  gaugeCertDate: day.nullable(),
  readings,
  linePressure: pressure,
  shutOff1: shutOff,
  shutOff2: shutOff,
  repairs: typedNote,
  result: z.null(),
  override: z.boolean(),
  overrideReason: typedNote,
  completedAt: z.null(),
  copiedFromId: id.nullable(),
  replacesId: id.nullable(),
  retestOfId: id.nullable(),
  signatureId: id.nullish(),
  frozen: z.object(
    Object.fromEntries(
      ['header', 'gauge', 'limits', 'replacesNumber', 'before'].map(key => [
        key,
        frozen.shape[key].optional(),
      ]),
    ),
  ),
});

const completed = draft.extend({
  status: z.literal('complete'),
  testDate: day,
  gaugeId: id,
  gaugeCertDate: day,
  result,
  completedAt: z.iso.datetime(),
  frozen,
});

export const reportSchema = z.discriminatedUnion('status', [draft, completed]);

export const reportType = {
  schema: reportSchema,
  parents: {deviceId: 'device', gaugeId: 'gauge', signatureId: 'signature'},
  fieldGroups: [
    ['readings', 'unit', 'linePressure'],
    ['gaugeId', 'gaugeCertDate'],
    ['override', 'overrideReason'],
  ],
  neverOverwritten: 'readings',
};

/**
 * Checks a well-formed completed report against the limits frozen in it.
 * Returns the reason for refusing it, by field; empty when it is sound.
 */
export function verifyReport(report, today) {
  const review = reviewReport(report, report.frozen, today);
  const outcome = outcomeOf(review);
  const problems = {...review.problems};
  const pressures = {...report.readings, linePressure: report.linePressure};
  for (const [name, typed] of Object.entries(pressures)) {
    if (parsePressure(typed.text, report.unit).value !== typed.value) {
      problems[name] ??= refusals.notAsTyped;
    }
  }
  for (const [name, value] of Object.entries(outcome)) {
    if (!isEqual(report.frozen[name], value)) {
      problems[name] = refusals.notFromReadings;
    }
  }
  if (
    Object.keys(review.fields).some(name => !(name in report.frozen.limits))
  ) {
    problems.limits = refusals.required;
  }
  if (report.result !== review.result) {
    problems.result = refusals.notFromReadings;
  }
  return problems;
}
