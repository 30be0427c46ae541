import {replaceRows, selectValue} from './sql';

// Values that belong to this phone and are never synced.

export async function readMeta(db, name) {
  return JSON.parse(
    await selectValue(db, 'SELECT value FROM meta WHERE name = ?', [name]),
  );
}

export const metaStatements = (name, value) =>
  replaceRows('meta', [{name, value: JSON.stringify(value)}]);
