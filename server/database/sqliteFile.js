import {existsSync} from 'node:fs';
import {readSettings} from '../settings.js';
import {getSqliteFile} from './sqlite.js';

/** The settings and the database file, for a command that works on SQLite alone. */
export function sqliteOnly(instead) {
  const settings = readSettings();
  if (settings.databaseUrl) {
    throw new Error(`DATABASE_URL is set. For PostgreSQL, ${instead}.`);
  }
  const file = getSqliteFile(settings);
  return {settings, file, exists: existsSync(file)};
}
