import {
  advanceClock,
  applyChanges,
  explainIssue,
  getDefaults,
  inSlices,
  isLocked,
  keepUnknownFields,
  keyOf,
  listChangedFields,
  nextUpdatedAt,
  RECORD_TYPES,
} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {readSyncState} from 'services/sync/syncState';
import {queueStatements} from 'services/sync/unsent';
import {readRecord} from './reads';
import {readVersions, versionStatements} from './versions';

export class LockedError extends Error {}

function check(type, record) {
  const {data, error} = RECORD_TYPES[type].schema.safeParse(record);
  if (error) {
    throw new Error(explainIssue(error));
  }
  return data;
}

/** A record with the same id on every phone is there from the start, with its defaults. */
const makeUnwritten = type =>
  RECORD_TYPES[type].fixedId && {
    record: getDefaults(type),
    updatedAt: 0,
    changeId: '',
    unwritten: true,
  };

/** The record that an edit makes of the previous version, which gives all that it leaves alone. */
function editRecord({type, record, base}, previous) {
  const {schema} = RECORD_TYPES[type];
  const known = previous.unwritten
    ? previous.record
    : schema.safeParse(previous.record).data;
  if (!known) {
    throw new Error(strings.sync.newerRecord);
  }
  const edited = check(type, record);
  const before = base && schema.safeParse(base).data;
  const merged = before
    ? check(type, {
        ...(previous.unwritten && before),
        ...applyChanges(type, {base: before, edited, latest: known}),
      })
    : edited;
  return keepUnknownFields(merged, previous.record, known);
}

/** The version that an edit makes, or none if it changes nothing. */
function makeVersions(change, stored, {now, changeId, writer}) {
  const {type, deleted = false} = change;
  const previous = stored ?? makeUnwritten(type);
  const updatedAt = nextUpdatedAt(previous, now);
  const stamps = {type, updatedAt, changeId, deleted};
  if (!previous) {
    return [{...stamps, record: check(type, change.record)}];
  }
  if (isLocked(type, previous.record)) {
    throw new LockedError(strings.report.locked);
  }
  const version = {...stamps, record: editRecord(change, previous)};
  const changed = listChangedFields(
    type,
    // What was deleted and is entered again keeps nothing of its past.
    previous.deleted && !change.base ? {} : previous.record,
    version.record,
  );
  return changed.length === 0 && deleted === previous.deleted
    ? []
    : [{...version, clock: advanceClock(previous, version, changed, writer)}];
}

/** The statements that store edits and queue them for sync, stamped by the server's clock as last seen. */
async function editStatements(db, edits) {
  const [stored, {clockOffset}] = await Promise.all([
    readVersions(
      db,
      edits.map(({type, record}) => ({type, id: record.id})),
    ),
    readSyncState(db),
  ]);
  const context = {
    now: Date.now() + clockOffset,
    changeId: newId(),
    writer: db.writer,
  };
  const versions = edits.flatMap(change =>
    makeVersions(
      change,
      stored.get(keyOf(change.type, change.record.id)),
      context,
    ),
  );
  return [
    ...(await versionStatements(db, versions)),
    ...queueStatements(versions),
  ];
}

/**
 * The one way in which the tester changes records. `plan` may read, and returns
 * the edits; no other write comes between. All are stored, or none.
 *
 * An edit is `{type, record, base, deleted}`. `base` is the record as the tester
 * first saw it, if that was before `plan` ran: only what differs from it is written.
 */
export const edit = (db, plan, {onProgress, ...news} = {}) =>
  db.exclusively(async () => {
    const statements = [];
    await inSlices(
      await plan(),
      async edits => statements.push(...(await editStatements(db, edits))),
      onProgress,
    );
    if (statements.length > 0) {
      await db.batch(statements, {edited: true, ...news});
    }
  });

export const saveRecord = (db, type, record, base) =>
  edit(db, () => [{type, record, base}]);

/** Sets some fields of a stored record. */
export const updateRecord = (db, type, id, fields) =>
  edit(db, async () => [
    {type, record: {...(await readRecord(db, type, id)), ...fields}},
  ]);
