import {toRecordKey, TYPE_NAMES} from 'domain/index';
import {queueStatements} from './unsent';
import {forEachVersionPage, readVersions, versionStatements} from './versions';

async function addNewer(db, type, page) {
  const versions = page.map(it =>
    type === 'tester' ? {...it, record: {...it.record, id: db.accountId}} : it,
  );
  const held = await readVersions(
    db,
    versions.map(({record}) => ({type, id: record.id})),
  );
  // A report that is held may be complete, and then never changes.
  const newer = versions.filter(({record, updatedAt}) => {
    const own = held.get(toRecordKey(type, record.id));
    return !own || (type !== 'report' && own.updatedAt < updatedAt);
  });
  await db.batch([
    ...(await versionStatements(db, newer)),
    ...queueStatements(newer),
  ]);
}

/** Gives another account's database what it lacks or has older, as unsent. Safe to repeat. */
export async function copyRecords(from, to) {
  for (const type of TYPE_NAMES) {
    await forEachVersionPage(from, type, page => addNewer(to, type, page));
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
