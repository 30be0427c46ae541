import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

// An allowance is one of `ALLOWANCES` (see limits.js) with the `id` under which
// it is counted. Its window starts with its first use.

/** A 429 that names the limit. `retryAt` is when there is room again. */
export class OverLimit extends Refusal {
  constructor(limit, retryAt) {
    super(429, errors.overLimit(limit, retryAt - Date.now()));
    this.retryAt = retryAt;
  }
}

/** Gives undefined if it has not been used in its window. */
export const readAllowance = (db, {id}) =>
  db
    .selectFrom('allowances')
    .selectAll()
    .where('id', '=', id)
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();

/** Refuses as `spendAllowance` would, but counts nothing. */
export async function checkAllowance(db, allowance, amount) {
  const {used = 0, expiresAt = Date.now() + allowance.window} =
    (await readAllowance(db, allowance)) ?? {};
  if (used + amount > allowance.max) {
    throw new OverLimit(allowance, expiresAt);
  }
}

/** Counts a use, or refuses it uncounted. Gives a function that takes some of it back. */
export async function spendAllowance(db, allowance, amount = 1) {
  const {id, max, window} = allowance;
  const now = Date.now();
  await db.deleteFrom('allowances').where('expiresAt', '<=', now).execute();
  const {used, expiresAt} = await db
    .insertInto('allowances')
    .values({id, used: amount, expiresAt: now + window})
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(eb => ({used: eb('allowances.used', '+', amount)})),
    )
    .returning(['used', 'expiresAt'])
    .executeTakeFirstOrThrow();
  const refund = unused =>
    db
      .updateTable('allowances')
      .set(eb => ({used: eb('used', '-', unused)}))
      .where(eb => eb.and({id, expiresAt}))
      .execute();
  if (used > max) {
    await refund(amount);
    throw new OverLimit(allowance, expiresAt);
  }
  return refund;
}

export const clearAllowance = (db, {id}) =>
  db.deleteFrom('allowances').where('id', '=', id).execute();
