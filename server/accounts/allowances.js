import {ALLOWANCES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

const idOf = (name, who) => `${name}:${who}`;

/** Counts a use against one of `ALLOWANCES`, and refuses with 429 past it. */
export async function spend(db, name, who, amount = 1) {
  const {max, window} = ALLOWANCES[name];
  const now = Date.now();
  await db.deleteFrom('allowances').where('expiresAt', '<=', now).execute();
  const {used, expiresAt} = await db
    .insertInto('allowances')
    .values({id: idOf(name, who), used: amount, expiresAt: now + window})
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(eb => ({used: eb('allowances.used', '+', amount)})),
    )
    .returning(['used', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (used > max) {
    throw new Refusal(429, errors.tooOften(Math.ceil((expiresAt - now) / 6e4)));
  }
}

export const restore = (db, name, who) =>
  db.deleteFrom('allowances').where('id', '=', idOf(name, who)).execute();
