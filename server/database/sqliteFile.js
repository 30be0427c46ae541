import {existsSync} from 'node:fs';
import {readSettings} from '../settings.js';
import {sqliteFileOf} from './open.js';

/** The settings and the database file, for a command that works on SQLite alone. */
export function sqliteOnly(instead) {
  const settings = readSettings();
  if (settings.databaseUrl) {
    throw new Error(`DATABASE_URL is set. For PostgreSQL, ${instead}.`);
  }
  const file = sqliteFileOf(settings);
  return {settings, file, exists: existsSync(file)};
}
