import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {markRestored} from '../accounts/restored.js';
import {withDatabase} from '../database/open.js';
import {getSqliteFile} from '../database/sqlite.js';
import {sqliteOnly} from '../database/sqliteFile.js';
import {AFTER_RESTORE} from '../wording.js';

function withFile(file, explain, work) {
  let database;
  try {
    database = new Database(file, {fileMustExist: true, timeout: 0});
    work(database);
  } catch (error) {
    throw new Error(explain(error));
  } finally {
    database?.close();
  }
}

const checkBackup = (file, name) =>
  withFile(
    file,
    error => `${name} is not a whole backup of this server: ${error.message}`,
    database => {
      database.prepare('SELECT epoch FROM history').get();
      const verdict = database.pragma('integrity_check', {simple: true});
      if (verdict !== 'ok') {
        throw new Error(verdict);
      }
    },
  );

/** Leaving WAL mode works only for the sole user of a file, and folds the log into it. */
function checkStopped(file) {
  withFile(
    file,
    error => `Stop the server first (${error.message}).`,
    database => {
      try {
        database.pragma('journal_mode = DELETE');
      } catch (error) {
        // A damaged database is a reason to restore, not one to refuse.
        if (error.code === 'SQLITE_BUSY') {
          throw error;
        }
      }
    },
  );
}

/** The backup is made ready beside the database, which is then set aside and kept. */
export async function run(backup) {
  const {settings, file, exists} = sqliteOnly(
    'use pg_restore and then mark-restored',
  );
  mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
  const staging = {
    dataDir: mkdtempSync(path.join(settings.dataDir, 'restoring-')),
  };
  const kept = `${file}.before-${Date.now()}`;
  try {
    copyFileSync(backup, getSqliteFile(staging));
    checkBackup(getSqliteFile(staging), backup);
    await withDatabase(staging, markRestored);
    if (exists) {
      checkStopped(file);
      renameSync(file, kept);
    }
    ['-wal', '-shm'].forEach(suffix => rmSync(file + suffix, {force: true}));
    renameSync(getSqliteFile(staging), file);
  } finally {
    rmSync(staging.dataDir, {recursive: true});
  }
  return `Restored.${exists ? ` The old database is ${kept}.` : ''}\n${AFTER_RESTORE}`;
}
