import memoize from 'lodash/memoize.js';
import * as z from 'zod';
import {
  explainIssue,
  hasNewerRules,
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
const write = z.tuple([time, name]);
const byName = (value, max) =>
  z.record(name, value).refine(map => Object.keys(map).length <= max);

const wholeChangeSchema = z.object({
  type: z.enum(TYPE_NAMES),
  updatedAt: time,
  changeId: z.uuid(),
  deleted: z.boolean(),
  record: z.unknown(),
});

export const changeSchema = wholeChangeSchema.extend({
  clock: z
    .object({
      base: write,
      fields: byName(write, MAX_FIELDS),
      seen: byName(time, MAX_WRITERS),
    })
    .optional()
    .describe('Which write each field comes from. From record format 2.'),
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
  // A caller of format 1 that hands a clock back has not kept it up.
  const schema = format > 1 ? changeSchema : wholeChangeSchema;
  const {data, error} = compile(schema).safeParse(sent);
  if (error) {
    return {problem: explainIssue(error)};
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
  const objection = findObjection(change, context);
  return objection
    ? {problem: objection}
    : {change, given: Object.keys(sent.record)};
}
