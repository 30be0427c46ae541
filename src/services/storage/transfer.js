import {toRecordKey, RECORD_TYPES, TYPE_NAMES} from 'domain/index';
import {queueStatements} from './unsent';
import {forEachVersionPage, readVersions, versionStatements} from './versions';

async function addMissing(db, type, page) {
  const versions = page.map(({record, ...version}) => {
    const id = RECORD_TYPES[type].fixedId?.(record, db.accountId) ?? record.id;
    return {...version, record: {...record, id}};
  });
  const held = await readVersions(
    db,
    versions.map(({record}) => ({type, id: record.id})),
  );
  const missing = versions.filter(
    it => !held.has(toRecordKey(type, it.record.id)),
  );
  await db.batch([
    ...(await versionStatements(db, missing)),
    ...queueStatements(missing),
  ]);
}

/** Gives another account's database the records that it lacks, as unsent. Safe to repeat. */
export async function copyRecords(from, to) {
  for (const type of TYPE_NAMES) {
    await forEachVersionPage(from, type, page => addMissing(to, type, page));
  }
}

/** Empties every table, and then the file's free pages, which still hold the text. */
export const eraseDatabase = db =>
  db.exclusively(async () => {
    const tables = await db.select(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    await db.batch(
      tables.map(({name}) => [`DELETE FROM ${name}`, []]),
      {unseen: true},
    );
    // It needs free storage, and a phone without any must still get to Sign-in.
    await db.select('VACUUM').catch(() => {});
  });
