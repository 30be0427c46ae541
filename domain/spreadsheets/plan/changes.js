import pickBy from 'lodash/pickBy.js';
import {getDefaults} from '../../sync/fields.js';
import {isBlank, withoutBlanks} from './merging.js';

/** Collects what an import does: new `records` by type, and stored ones that are `filled` in. */
export function createChanges(newId) {
  const records = {authority: [], customer: [], site: [], device: []};
  const filled = [];

  function add(type, fields) {
    const record = {
      id: newId(),
      ...getDefaults(type),
      ...withoutBlanks(fields),
    };
    records[type].push(record);
    return record;
  }

  /** Gives a stored record those of `fields` that it has blank, and returns it with them. */
  function fill(type, base, fields) {
    const added = pickBy(withoutBlanks(fields), (value, name) =>
      isBlank(base[name]),
    );
    if (Object.keys(added).length > 0) {
      filled.push({type, base, fields: added});
    }
    return {...base, ...added};
  }

  return {records, filled, add, fill};
}
