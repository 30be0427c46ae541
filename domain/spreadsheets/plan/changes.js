import pick from 'lodash/pick.js';
import {getDefaults} from '../../sync/fields.js';
import {isBlank} from './merging.js';

const listGiven = fields =>
  Object.keys(fields).filter(name => !isBlank(fields[name]));

/** Collects what an import does: new `records` by type, and stored ones that are `filled` in. */
export function createChanges(newId) {
  const records = {authority: [], customer: [], site: [], device: []};
  const filled = [];

  function add(type, fields) {
    const record = {id: newId(), ...getDefaults(type)};
    listGiven(fields).forEach(name => (record[name] = fields[name]));
    records[type].push(record);
    return record;
  }

  /** Gives a stored record those of `fields` that it has blank, and returns it with them. */
  function fill(type, base, fields) {
    const names = listGiven(fields).filter(name => isBlank(base[name]));
    if (names.length === 0) {
      return base;
    }
    const added = pick(fields, names);
    filled.push({type, base, fields: added});
    return {...base, ...added};
  }

  return {records, filled, add, fill};
}
