import {
  DEVICE_TYPES,
  editableLimitsFor,
  isInspected,
  listOwnRules,
  optionsFor,
  passOptionId,
  passRuleId,
  UNITS,
} from 'domain/index';
import isEmpty from 'lodash/isEmpty';
import {readAuthorities} from 'services/records/entry/authorities';
import {edit} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {readTester} from './tester';

/**
 * Each tested type's limits and options: those that hold under one authority, or with none
 * the tester's. They are in the tester's unit unless another is chosen.
 */
export async function readLimitTable(db, chosenUnit, authorityId = null) {
  const unit = chosenUnit ?? (await readTester(db)).unit ?? UNITS[0];
  const passRules = await readRecords(db, 'passRule');
  const passOptions = await readRecords(db, 'passOption');
  return DEVICE_TYPES.filter(type => !isInspected(type)).map(deviceType => {
    const entry = {authorityId, deviceType, unit};
    return {
      ...entry,
      limits: editableLimitsFor({...entry, passRules}),
      options: optionsFor({...entry, passOptions}),
      edited: listOwnRules([...passRules, ...passOptions], entry).length > 0,
    };
  });
}

/** Each authority's `id` and `name`, and whether it `hasOwn` limits or options. */
export async function listLimitOwners(db) {
  const [authorities, ...rules] = await Promise.all([
    readAuthorities(db),
    readRecords(db, 'passRule'),
    readRecords(db, 'passOption'),
  ]);
  const owners = new Set(rules.flat().map(rule => rule.authorityId));
  return authorities.map(({id, name}) => ({id, name, hasOwn: owners.has(id)}));
}

async function planOptions(db, owner, changes) {
  if (isEmpty(changes)) {
    return [];
  }
  const id = passOptionId(owner);
  const stored = await readRecord(db, 'passOption', id);
  return [{type: 'passOption', record: {id, ...owner, ...stored, ...changes}}];
}

/**
 * Saves what differs from `shown`, an entry of the table. The rest is not
 * rounded twice, and keeps whatever another phone has set meanwhile.
 */
export const saveCriteria = (db, shown, {limits, cv2MarkOnly, buffer}) =>
  edit(db, async () => {
    const {authorityId, deviceType, unit, options} = shown;
    const owner = {authorityId, deviceType};
    const rules = Object.entries(limits)
      .filter(([field, minValue]) => minValue !== shown.limits[field])
      .map(([field, minValue]) => ({...owner, field, minValue, unit}))
      .map(rule => ({
        type: 'passRule',
        record: {id: passRuleId(rule), ...rule},
      }));
    const changes = {
      ...(cv2MarkOnly !== Boolean(options.cv2MarkOnly) && {cv2MarkOnly}),
      ...(buffer !== (options.buffer ?? null) && {
        buffer: buffer ? {value: buffer, unit} : false,
      }),
    };
    return [...rules, ...(await planOptions(db, owner, changes))];
  });

/** Removes what the owner of this `entry` of the table has set for its type. */
export const resetCriteria = (db, entry) =>
  edit(db, async () => {
    const planRemoval = async type =>
      listOwnRules(await readRecords(db, type), entry).map(record => ({
        type,
        record,
        deleted: true,
      }));
    return [
      ...(await planRemoval('passRule')),
      ...(await planRemoval('passOption')),
    ];
  });
