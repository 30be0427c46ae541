import {existsSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import Database from 'better-sqlite3';
import {sqliteOnly} from '../database/sqliteFile.js';

const removePartial = partial =>
  ['', '-journal'].forEach(suffix => rmSync(partial + suffix, {force: true}));

/** Safe while the server runs. The file appears only once it is whole. */
export async function run(target) {
  const {file, exists} = sqliteOnly('use pg_dump');
  if (!exists) {
    throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  }
  if (existsSync(target)) {
    throw new Error(`${target} exists already. Choose another name.`);
  }
  // With a listener, a signal waits for the copy, which cannot be stopped halfway.
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(name => process.on(name, () => {}));
  // SIGKILL can still leave this behind, so it is private from its first byte.
  const partial = `${target}.partial`;
  removePartial(partial);
  writeFileSync(partial, '', {mode: 0o600, flag: 'wx'});
  const database = new Database(file);
  try {
    database.prepare('VACUUM INTO ?').run(partial);
    renameSync(partial, target);
  } finally {
    database.close();
    removePartial(partial);
  }
  return `Backed up to ${target}.`;
}
