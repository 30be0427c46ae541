import pick from 'lodash/pick.js';
import {v5} from 'uuid';

// What the app and the server agree on about sync. See docs/sync.md.
//
// A version is a record with what sync needs to know of it:
// {type, record, updatedAt, changeId, deleted, clock}. A tombstone keeps its
// record until that is erased. Only a record that was edited has a clock.

/** Rises with each release that adds a record type, a field or an allowed value. */
export const RECORD_FORMAT = 3;

/** The most changes in one push. */
export const PUSH_SIZE = 500;

/** All that a tombstone keeps of its record for good. A snapshot finds a draft's by its device. */
const TOMBSTONE_FIELDS = ['id', 'deviceId', 'mergedInto'];

export const isErased = ({deleted, record}) =>
  deleted && Object.keys(record).every(it => TOMBSTONE_FIELDS.includes(it));

/** A tombstone without its record's details. Its clock still says which writes it knew of. */
export const toErased = ({record, clock, ...tombstone}) => ({
  ...tombstone,
  record: pick(record, TOMBSTONE_FIELDS),
  ...(clock && {clock: {...clock, fields: {}}}),
});

/** Names a record among all types. */
export const toRecordKey = (type, id) => `${type}/${id}`;

/** The `updatedAt` of a write at `now`: always later than the version that it replaces. */
export const nextUpdatedAt = (previous, now) =>
  Math.max(now, (previous?.updatedAt ?? 0) + 1);

/**
 * A report's version as a record of its own, beside another with the same id. The
 * copy is the same wherever it is made, and its id still starts as its number ends.
 */
export function copyVersion(version) {
  const {id, draftId = id} = version.record;
  const ending = v5(`${id}/${version.changeId}`, v5.URL).slice(8);
  return {
    ...version,
    record: {...version.record, id: id.slice(0, 8) + ending, draftId},
  };
}

/** A row of either database as a version's JSON. Its record need not be parsed. */
export const versionJson = ({
  type,
  updatedAt,
  changeId,
  deleted,
  clock,
  body,
}) =>
  `{"type":"${type}","updatedAt":${updatedAt},"changeId":"${changeId}","deleted":${Boolean(deleted)},${clock ? `"clock":${clock},` : ''}"record":${body}}`;

/** A row of either database as a version. */
export const parseVersion = ({
  type,
  updatedAt,
  changeId,
  deleted,
  clock,
  body,
}) => ({
  type,
  record: JSON.parse(body),
  updatedAt,
  changeId,
  deleted: Boolean(deleted),
  ...(clock && {clock: JSON.parse(clock)}),
});

/** The columns that both databases have for a version. */
export const serializeVersion = ({
  record,
  updatedAt,
  changeId,
  deleted,
  clock,
}) => ({
  id: record.id,
  updatedAt,
  changeId,
  deleted: Number(deleted),
  clock: clock ? JSON.stringify(clock) : null,
  body: JSON.stringify(record),
});
