import {randomUUID} from 'node:crypto';
import {toLocalNoon} from '../../domain/index.js';
import {
  NOTHING_STORED,
  previewImport,
  readTables,
} from '../../domain/spreadsheets/index.js';

/** What a file, as bytes, text or lines, would do to an empty account on 6 January 2027. */
export async function previewFile(file, choices = {}) {
  const isLines = Array.isArray(file);
  const [table] = await readTables(
    Buffer.from(isLines ? file.join('\n') : file),
  );
  return previewImport(table, choices, NOTHING_STORED, {
    now: toLocalNoon('2027-01-06'),
    newId: randomUUID,
  });
}

export const listMessages = rows => rows.map(it => `${it.row} ${it.message}`);
