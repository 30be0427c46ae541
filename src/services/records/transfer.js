import {keyOf, parseVersion, RECORD_TYPES, TYPE_NAMES} from 'domain/index';
import {queueStatements} from 'services/sync/unsent';
import {TABLES} from './tables/index';
import {readVersions, VERSION_COLUMNS, versionStatements} from './versions';

const PAGE = 500;

async function addMissing(db, type, rows) {
  const versions = rows.map(row => {
    const {record, ...version} = parseVersion({...row, type});
    const id = RECORD_TYPES[type].fixedId?.(record, db.accountId) ?? record.id;
    return {...version, record: {...record, id}};
  });
  const held = await readVersions(
    db,
    versions.map(({record}) => ({type, id: record.id})),
  );
  const missing = versions.filter(it => !held.has(keyOf(type, it.record.id)));
  await db.batch([
    ...(await versionStatements(db, missing)),
    ...queueStatements(missing),
  ]);
}

/** Gives another account's database the records that it lacks, as unsent. Safe to repeat. */
export async function copyRecords(from, to) {
  for (const type of TYPE_NAMES) {
    const readAfter = id =>
      from.select(
        `SELECT id, ${VERSION_COLUMNS} FROM ${TABLES[type].name} WHERE id > ? ORDER BY id LIMIT ${PAGE}`,
        [id],
      );
    let rows = await readAfter('');
    while (rows.length > 0) {
      await addMissing(to, type, rows);
      rows = await readAfter(rows[rows.length - 1].id);
    }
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
