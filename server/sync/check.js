import memoize from 'lodash/memoize.js';
import * as z from 'zod';
import {
  explainIssue,
  isLocked,
  passRuleId,
  RECORD_TYPES,
  TYPE_NAMES,
  verifyReport,
} from '../../domain/index.js';
import {errors} from '../wording.js';

export const changeSchema = z.object({
  type: z.enum(TYPE_NAMES),
  updatedAt: z.int().nonnegative(),
  changeId: z.uuid(),
  deleted: z.boolean(),
  record: z.unknown(),
});

// A compiled schema gives the same answers in half the time.
const compiled = memoize(schema => z.compile(schema));

function objectionTo({type, record, deleted}, {accountId, today}) {
  if (isLocked(type, record)) {
    const [problem] = Object.entries(verifyReport(record, today));
    return deleted ? errors.lockedDeleted : problem?.join(': ');
  }
  const expectedId = {
    tester: accountId,
    passRule: passRuleId(record.deviceType, record.field),
  }[type];
  if (expectedId && record.id !== expectedId) {
    return errors.wrongId(expectedId);
  }
  return (
    type === 'emailSend' && record.status === 'queued' && errors.queuedSend
  );
}

/** Gives `{change}` in its stored form, or the `{problem}` with it. */
export function checkChange(sent, context) {
  const envelope = compiled(changeSchema).safeParse(sent);
  const parsed = envelope.error
    ? envelope
    : compiled(RECORD_TYPES[sent.type].schema).safeParse(sent.record);
  if (parsed.error) {
    return {problem: explainIssue(parsed.error)};
  }
  const change = {...envelope.data, record: parsed.data};
  const problem = objectionTo(change, context);
  return problem ? {problem} : {change};
}
