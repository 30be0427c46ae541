import pick from 'lodash/pick.js';
import {getDefaults} from '../../sync/fields.js';
import {isBlank} from './merging.js';

const listGiven = fields =>
  Object.keys(fields).filter(name => !isBlank(fields[name]));

/** A default, such as an interval of 12 months, is as good as blank. */
const canFill = (type, name, stored, given) =>
  isBlank(stored) || (stored === getDefaults(type)[name] && given !== stored);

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
    const names = listGiven(fields).filter(name =>
      canFill(type, name, base[name], fields[name]),
    );
    if (names.length === 0) {
      return base;
    }
    const added = pick(fields, names);
    filled.push({type, base, fields: added});
    return {...base, ...added};
  }

  return {records, filled, add, fill};
}
