import memoize from 'lodash/memoize.js';
import * as z from 'zod';
import {
  explainIssue,
  hasNewerRules,
  isErased,
  isLocked,
  keepUnknownFields,
  MAX_WRITERS,
  RECORD_FORMAT,
  RECORD_TYPES,
  TYPE_NAMES,
  verifyReport,
} from '../../domain/index.js';
import {refusals} from './wording.js';

/** A schema bounds the fields that it knows. This bounds the others. */
const MAX_RECORD_LENGTH = 100_000;
const MAX_FIELDS = 200;

const time = z.int().nonnegative();
const name = z.string().max(64);
const write = z.tuple([time, name, time.optional()]);
const byName = (value, max) =>
  z.record(name, value).refine(map => Object.keys(map).length <= max);

const plainChangeSchema = z.object({
  type: z.enum(TYPE_NAMES),
  updatedAt: time,
  changeId: z.uuid(),
  deleted: z.boolean(),
  record: z.unknown(),
});

export const changeSchema = plainChangeSchema.extend({
  clock: z
    .object({
      base: write,
      fields: byName(write, MAX_FIELDS),
      seen: byName(time, MAX_WRITERS),
    })
    .optional()
    .describe('Which write each field comes from.'),
});

const erasedSchema = z.strictObject({
  id: z.string().regex(/^[\w.-]{1,200}$/),
  deviceId: z.uuid().optional(),
  mergedInto: z.uuid().nullish(),
});

// A compiled schema gives the same answers in half the time.
const compile = memoize(schema => z.compile(schema));

/** A record in its stored form, with the fields that we do not know, or the `problem`. */
export function parseRecord(type, sent) {
  const {data, error} = compile(RECORD_TYPES[type].schema).safeParse(sent);
  if (error) {
    return {problem: explainIssue(error)};
  }
  const record = keepUnknownFields(data, sent);
  return record !== data && JSON.stringify(record).length > MAX_RECORD_LENGTH
    ? {problem: refusals.tooLarge(MAX_RECORD_LENGTH)}
    : {record};
}

function findObjection({type, record, deleted}, {accountId, today}) {
  if (isLocked(type, record)) {
    const [problem] = Object.entries(verifyReport(record, today));
    return deleted ? refusals.lockedDeleted : problem?.join(': ');
  }
  const expectedId = RECORD_TYPES[type].fixedId?.(record, accountId);
  if (expectedId && record.id !== expectedId) {
    return refusals.wrongId(expectedId);
  }
  return (
    type === 'emailSend' && record.status === 'queued' && refusals.queuedSend
  );
}

function parseChange(sent, format) {
  // A caller that names no format goes by `updatedAt`, and has not kept a clock up.
  const schema = format ? changeSchema : plainChangeSchema;
  const {data, error} = compile(schema).safeParse(sent);
  if (error) {
    return {problem: explainIssue(error)};
  }
  if (data.deleted && erasedSchema.safeParse(data.record).success) {
    return {change: data};
  }
  const {record, problem} = parseRecord(data.type, data.record);
  return {change: {...data, record}, problem};
}

/**
 * Gives the `change` in its stored form, with the fields that were `given` and
 * are not mere defaults; or the `problem` with it.
 */
export function checkChange(sent, context) {
  const {change, problem} = parseChange(sent, context.format);
  if (problem) {
    const newer = context.format > RECORD_FORMAT || hasNewerRules(sent?.record);
    return {problem: newer ? refusals.newerApp(problem) : problem};
  }
  const objection = !isErased(change) && findObjection(change, context);
  return objection
    ? {problem: objection}
    : {change, given: Object.keys(sent.record)};
}
