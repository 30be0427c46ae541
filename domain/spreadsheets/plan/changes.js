import pick from 'lodash/pick.js';
import {getDefaults} from '../../sync/fields.js';
import {isBlank} from './merging.js';

const listGiven = fields =>
  Object.keys(fields).filter(name => !isBlank(fields[name]));

/** A file takes no stored record out of service. */
const NEVER_FILLED = ['archived', 'former'];

/** A default, such as an interval of 12 months, is as good as blank. */
const canFill = (type, name, stored, given) =>
  !NEVER_FILLED.includes(name) &&
  (isBlank(stored) || (stored === getDefaults(type)[name] && given !== stored));

/** Collects what an import does: new `records` by type, and stored ones that are `filled` in. */
export function createChanges(newId) {
  const records = {authority: [], customer: [], site: [], device: []};
  const filled = [];
  const filledIds = new Set();

  function add(type, fields) {
    const record = {id: newId(), ...getDefaults(type)};
    listGiven(fields).forEach(name => (record[name] = fields[name]));
    records[type].push(record);
    return record;
  }

  /**
   * Gives a stored record those of `fields` that it has blank, and any `updates`, and returns
   * it with them. A merged record may have two of the file's, and takes from one.
   */
  function fill(type, base, fields, updates) {
    const names = listGiven(fields).filter(name =>
      canFill(type, name, base[name], fields[name]),
    );
    const added = {...pick(fields, names), ...updates};
    if (Object.keys(added).length === 0 || filledIds.has(base.id)) {
      return base;
    }
    filledIds.add(base.id);
    filled.push({type, base: base.keeper ?? base, fields: added});
    return {...base, ...added};
  }

  return {records, filled, add, fill};
}
