import {getDefaults} from 'domain/index';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {metaStatements, readMeta} from 'services/database/meta';
import {reorderStatements} from './unsent';
import {TABLES} from './tables/index';
import {forEachVersionPage, versionStatements} from './versions';

// Record tables follow their declarations in tables/. All that differs between
// releases is a copy of the records' bodies, and so can be made again.

const LAYOUT = mapValues(TABLES, (table, type) => ({
  ...pick(table, ['parentColumns', 'columns', 'indexes', 'revision']),
  // Storing a record again gives it the defaults of any new fields.
  defaults: Object.keys(getDefaults(type)),
}));

const getName = column => column.split(' ')[0];

/** The SQL that gives a table its declared columns and indexes, and no other index. */
async function listAlterations(db, {name, parentColumns, columns, indexes}) {
  const [present, oldIndexes] = await Promise.all([
    db.select(`PRAGMA table_info(${name})`),
    db.select(
      "SELECT name FROM sqlite_master WHERE type = 'index' AND tbl_name = ? AND sql IS NOT NULL",
      [name],
    ),
  ]);
  return [
    `CREATE TABLE IF NOT EXISTS ${name} (id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL,
      changeId TEXT NOT NULL, deleted INTEGER NOT NULL, body TEXT NOT NULL)`,
    ...['clock', ...parentColumns, ...columns]
      .filter(column => !present.some(it => it.name === getName(column)))
      .map(column => (column.includes(' ') ? column : `${column} TEXT`))
      .map(column => `ALTER TABLE ${name} ADD COLUMN ${column}`),
    ...oldIndexes.map(index => `DROP INDEX ${index.name}`),
    ...Object.entries(indexes).map(
      ([index, on]) => `CREATE INDEX ${name}_${index} ON ${name} (${on})`,
    ),
  ];
}

/** Brings the record tables up to date. If it is cut short, it starts over. */
export async function updateLayout(db) {
  const stored = await readMeta(db, 'layout');
  const outdated = Object.keys(TABLES).filter(
    type => !isEqual(stored?.[type], LAYOUT[type]),
  );
  if (outdated.length === 0) {
    return;
  }
  const alterations = await Promise.all(
    outdated.map(type => listAlterations(db, TABLES[type])),
  );
  await db.batch(alterations.flat().map(sql => [sql, []]));
  for (const type of outdated) {
    await forEachVersionPage(db, type, async versions =>
      db.batch(await versionStatements(db, versions)),
    );
  }
  await db.batch([...reorderStatements(), ...metaStatements('layout', LAYOUT)]);
}
