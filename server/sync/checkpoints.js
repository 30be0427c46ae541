// A checkpoint is an account's last stamp at the end of a write. A phone hands
// back the latest that it was given. If the server does not know it, it has lost
// writes that the phone saw, whatever has been written since.

export async function readCheckpoint(db, accountId) {
  const {lastStamp} = await db
    .selectFrom('accounts')
    .select('lastStamp')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  return lastStamp;
}

/** Keeps the checkpoint that a write is leaving behind. */
export const passCheckpoint = (db, accountId, stamp) =>
  db
    .insertInto('checkpoints')
    .values({accountId, stamp, passedAt: Date.now()})
    .onConflict(conflict => conflict.doNothing())
    .execute();

export async function knowsCheckpoint(db, accountId, stamp) {
  return (
    stamp === 0 ||
    stamp === (await readCheckpoint(db, accountId)) ||
    Boolean(
      await db
        .selectFrom('checkpoints')
        .select('stamp')
        .where(eb => eb.and({accountId, stamp}))
        .executeTakeFirst(),
    )
  );
}
