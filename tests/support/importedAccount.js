import {readTables} from 'domain/spreadsheets/index';
import {
  previewTable,
  saveImport,
} from 'services/records/spreadsheets/importing';
import {readRecords} from 'services/storage/reads';
import {versionsOn} from './phone.js';

/** Takes a file's bytes, text or lines. */
export async function previewOn(db, file, choices = {}) {
  const text = Array.isArray(file) ? file.join('\n') : file;
  const [table] = await readTables(Buffer.from(text));
  return previewTable(db, table, choices);
}

export const importInto = async (db, file, choices) =>
  saveImport(db, await previewOn(db, file, choices), {fileName: 'list.csv'});

export const findRecord = async (db, type, field, value) =>
  (await readRecords(db, type)).find(record => record[field] === value);

/** Every record that is not deleted, without its stamps. */
export const listLiving = db =>
  versionsOn(db)
    .filter(version => !version.deleted)
    .map(({type, record}) => ({type, record}));

export const countLiving = (db, ...types) =>
  types.map(type => listLiving(db).filter(it => it.type === type).length);
