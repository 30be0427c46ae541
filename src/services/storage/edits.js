import {
  advanceClock,
  applyChanges,
  explainIssue,
  getDefaults,
  inSlices,
  isErased,
  isLocked,
  keepUnknownFields,
  toErased,
  toRecordKey,
  listChangedFields,
  nextUpdatedAt,
  RECORD_TYPES,
} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {readSyncState} from './syncState';
import {twinStatements} from './twins';
import {queueStatements} from './unsent';
import {readRecord} from './reads';
import {indexUnstored} from './unstored';
import {followMerges} from './followMerges';
import {partStatements, readVersions} from './versions';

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
  if (isErased(previous)) {
    return check(type, record);
  }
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
  const {type, deleted = false, reopened} = change;
  const previous = stored ?? makeUnwritten(type);
  const updatedAt = nextUpdatedAt(previous, now);
  const stamps = {type, updatedAt, changeId, deleted, reopened};
  if (!previous) {
    return [{...stamps, record: check(type, change.record)}];
  }
  if (isLocked(type, previous.record) && !reopened) {
    throw new Error(strings.report.locked);
  }
  const version = {...stamps, record: editRecord(change, previous)};
  const changed = listChangedFields(
    type,
    // What is entered again, or unlocked, is written in every field.
    (previous.deleted && !change.base) || reopened ? {} : previous.record,
    version.record,
  );
  if (
    changed.length === 0 &&
    deleted === previous.deleted &&
    !change.evenUnchanged
  ) {
    return [];
  }
  version.clock = advanceClock(previous, version, changed, writer);
  // Nothing lies under a draft, so nothing will need its details back.
  return [deleted && type === 'report' ? toErased(version) : version];
}

/** The versions that edits make, stamped by the server's clock as last seen. */
async function stampEdits(db, edits) {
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
  return edits.flatMap(change =>
    makeVersions(
      change,
      stored.get(toRecordKey(change.type, change.record.id)),
      context,
    ),
  );
}

/**
 * The one way in which the tester changes records. `plan` may read, and returns
 * the edits; no other write comes between. All are stored and queued for sync,
 * or none. It resolves with the new versions.
 *
 * An edit is `{type, record, base, deleted, reopened, evenUnchanged}`. `base` is the
 * record as the tester first saw it, if that was before `plan` ran: only what differs from
 * it is written. `reopened` replaces a locked record, which the server has refused.
 * `alongside` gives further statements for the same batch, once `plan` has run.
 */
export const edit = (db, plan, {onProgress, alongside, ...news} = {}) =>
  db.exclusively(async () => {
    const inHalf = start => done => onProgress?.(start + done / 2);
    const written = [];
    await inSlices(
      await plan(),
      async edits => written.push(...(await stampEdits(db, edits))),
      inHalf(0),
    );
    const followed = await followMerges(db, written);
    const unstored = indexUnstored(followed);
    const statements = queueStatements(written);
    await inSlices(
      followed,
      async versions =>
        statements.push(...(await partStatements(db, versions, unstored))),
      inHalf(0.5),
    );
    statements.push(...twinStatements(written));
    if (written.length > 0) {
      await db.batch([...statements, ...(alongside?.() ?? [])], {
        edited: true,
        ...news,
      });
    }
    return written;
  });

export const saveRecord = (db, type, record, base) =>
  edit(db, () => [{type, record, base}]);

/** Sets some fields of a stored record. */
export const updateRecord = (db, type, id, fields) =>
  edit(db, async () => [
    {type, record: {...(await readRecord(db, type, id)), ...fields}},
  ]);
