import {randomUUID} from 'node:crypto';

// The epoch names one unbroken history of the database. A phone that meets a
// new one sends everything it has, and pulls from the start.

export async function readEpoch(db) {
  const {epoch} = await db
    .selectFrom('history')
    .select('epoch')
    .executeTakeFirstOrThrow();
  return epoch;
}

export const startNewEpoch = db =>
  db.updateTable('history').set({epoch: randomUUID()}).execute();
