import {makeKeptIdFinder, MERGEABLE_TYPES} from 'domain/index';
import {previewImport} from 'domain/spreadsheets/index';
import {newId} from 'services/ids';
import {PAGE_LIMIT, readAllPages} from 'services/storage/bulkReads';
import {edit} from 'services/storage/edits';
import {listEntries, logStatements, readImports} from './importLog';
import {parseBody, readRecords} from 'services/storage/reads';
import {TABLES} from 'services/storage/tables/index';

async function readMerged(db, type) {
  const rows = await db.select(
    `SELECT body FROM ${TABLES[type].name} WHERE mergedInto > ''`,
  );
  const merged = rows.map(parseBody);
  const getKeptId = makeKeptIdFinder(
    new Map(merged.map(it => [it.id, it.mergedInto])),
  );
  return merged.map(({id, importKey = ''}) => ({
    type,
    importKey,
    keptId: getKeptId(id),
  }));
}

async function readStored(db) {
  const stored = {};
  for (const type of ['authority', 'customer', 'site', 'device']) {
    stored[type] = await readAllPages(id =>
      readRecords(db, type, `AND id > ? ORDER BY id ${PAGE_LIMIT}`, [id]),
    );
  }
  const tested = await db.select(
    "SELECT DISTINCT deviceId FROM reports WHERE state = 'standing'",
  );
  const merged = await Promise.all(
    MERGEABLE_TYPES.map(it => readMerged(db, it)),
  );
  return {
    ...stored,
    merged: merged.flat(),
    testedIds: tested.map(row => row.deviceId),
  };
}

/** What importing a table would do to this account. It changes nothing. */
export async function previewTable(db, table, choices, onProgress) {
  const revision = db.revision();
  const preview = await previewImport(table, choices, await readStored(db), {
    now: new Date(),
    newId,
    onProgress,
  });
  return {...preview, table, choices, revision};
}

/**
 * Saves all that a preview does in one write, with the log by which it can be
 * undone. It plans again if records changed since, and resolves with what it saved.
 */
export async function saveImport(db, preview, {fileName, onProgress} = {}) {
  let saved = preview;
  let earlier;
  let entries;
  async function plan() {
    if (preview.revision !== db.revision()) {
      saved = await previewTable(db, preview.table, preview.choices);
    }
    earlier = await readImports(db);
    entries = listEntries(saved);
    return entries;
  }
  await edit(db, plan, {
    onProgress,
    alongside: () => logStatements(earlier, fileName, entries),
  });
  return saved;
}
