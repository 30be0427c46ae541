import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import union from 'lodash/union.js';
import {RECORD_TYPES} from '../schemas/recordTypes.js';
import {getClock, NO_WRITE} from './clock.js';
import {joinRecord, splitRecord} from './parts.js';

/** The fields of some records, with those that change as one in a group. */
export function groupFields(type, ...records) {
  const {fieldGroups} = RECORD_TYPES[type];
  const grouped = fieldGroups.flat();
  return [
    ...fieldGroups,
    ...union(...records.map(Object.keys))
      .filter(field => !grouped.includes(field))
      .map(field => [field]),
  ];
}

export const differIn = (fields, one, other) =>
  fields.some(field => !isEqual(one[field], other[field]));

/** The fields and parts that differ between two records, each with the rest of its group. */
export function listChangedFields(type, ...records) {
  const [before, after] = records.map(record => splitRecord(type, record));
  return groupFields(type, before, after)
    .filter(group => differIn(group, before, after))
    .flat();
}

/** What a tester changed from `base` to `edited`, made to the `latest` record. */
export function applyChanges(type, {base, edited, latest}) {
  const changed = listChangedFields(type, base, edited);
  const [mine, theirs] = [edited, latest].map(it => splitRecord(type, it));
  const entries = union(Object.keys(mine), Object.keys(theirs)).flatMap(field =>
    Object.entries(pickOwn(changed.includes(field) ? mine : theirs, [field])),
  );
  return joinRecord(type, Object.fromEntries(entries));
}

// Every pushed record is walked whole, and lodash's own checks take several times as long.
const isObject = value => typeof value === 'object' && value !== null;
const hasOwn = (object, key) =>
  Object.prototype.hasOwnProperty.call(object, key);

/**
 * `record` with the fields, at any depth, that a schema took out of `sent` when
 * it made `parsed`. They are a newer version's, and not ours to drop.
 */
export function keepUnknownFields(record, sent, parsed = record) {
  if (!isObject(record) || !isObject(sent) || !isObject(parsed)) {
    return record;
  }
  let kept = record;
  for (const field of Object.keys(sent)) {
    const known = hasOwn(parsed, field);
    const value = sent[field];
    if (known && !isObject(value)) {
      continue;
    }
    const whole = known
      ? keepUnknownFields(record[field], value, parsed[field])
      : value;
    if (!known || whole !== record[field]) {
      kept = Array.isArray(kept)
        ? Object.assign([...kept], {[field]: whole})
        : {...kept, [field]: whole};
    }
  }
  return kept;
}

const pickOwn = (object, fields) =>
  Object.fromEntries(
    fields.filter(it => hasOwn(object, it)).map(it => [it, object[it]]),
  );

/**
 * What a change writes, so that nothing `stored` is lost for being left out: only
 * the groups with a field among those `given`, and each of them whole.
 */
export function keepOmitted({type, record}, given, stored) {
  const {fieldGroups, parts} = RECORD_TYPES[type];
  const alongside = [...fieldGroups, parts?.fields ?? []]
    .filter(group => group.some(field => given.includes(field)))
    .flat()
    .filter(field => field in getDefaults(type));
  return {...pickOwn(stored, alongside), ...pickOwn(record, given)};
}

/** The values that a type's fields have until they are set. */
export const getDefaults = memoize(type =>
  Object.fromEntries(
    Object.entries(RECORD_TYPES[type].schema.shape ?? {})
      .map(([field, schema]) => [field, schema.safeParse(undefined).data])
      .filter(([, value]) => value !== undefined),
  ),
);

/** A version from an earlier release, with the defaults of the fields added since. */
export function fillDefaults(version) {
  const {type, record} = version;
  const defaults = getDefaults(type);
  const missing = Object.keys(defaults).filter(field => !(field in record));
  if (missing.length === 0) {
    return version;
  }
  const clock = getClock(version);
  const unwritten = Object.fromEntries(missing.map(field => [field, NO_WRITE]));
  return {
    ...version,
    record: {...defaults, ...record},
    clock: {...clock, fields: {...clock.fields, ...unwritten}},
  };
}
