import {NOTE_LENGTH} from '../schemas/fields.js';
import {fold} from '../search.js';
import {inSlices} from '../slices.js';

// How an import tells that two rows, or a row and a record, mean the same.

export const keyOf = (...parts) => fold(parts.join(' |~| '));

/** A blank agrees with anything. */
export const agree = (one, other) =>
  !one || !other || fold(one) === fold(other);

export async function groupsOf(records, groupKey) {
  const groups = new Map();
  const add = record => {
    const key = groupKey(record);
    (groups.get(key) ?? groups.set(key, []).get(key)).push(record);
  };
  await inSlices(records, slice => slice.forEach(add));
  return groups;
}

const NOTES = ['notes', 'accessNotes'];

/** Gives a new record what a later row says of it: values that it lacks, and further notes. */
export function fillIn(record, fields) {
  for (const [name, value] of Object.entries(fields)) {
    if (!record[name]) {
      record[name] = value;
    } else if (NOTES.includes(name) && !record[name].includes(value)) {
      record[name] = `${record[name]}\n${value}`.slice(0, NOTE_LENGTH);
    }
  }
  return record;
}
