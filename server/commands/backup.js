import {chmodSync, existsSync, renameSync} from 'node:fs';
import Database from 'better-sqlite3';
import {sqliteOnly} from '../database/sqliteFile.js';

/** Safe while the server runs. The file appears only once it is whole. */
export async function run(target) {
  const {file, exists} = sqliteOnly('use pg_dump');
  if (!exists) {
    throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  }
  if (existsSync(target)) {
    throw new Error(`${target} exists already. Choose another name.`);
  }
  const partial = `${target}.partial`;
  const database = new Database(file);
  try {
    database.prepare('VACUUM INTO ?').run(partial);
  } finally {
    database.close();
  }
  chmodSync(partial, 0o600);
  renameSync(partial, target);
  return `Backed up to ${target}.`;
}
