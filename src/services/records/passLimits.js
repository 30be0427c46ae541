import {DEVICE_TYPES, limitsFor, passRuleId, UNITS} from 'domain/index';
import {edit} from './edits';
import {readRecords} from './reads';
import {readTester} from './tester';

/** Each device type's limits, in the tester's unit unless another is chosen. */
export async function readLimitTable(db, chosenUnit) {
  const unit = chosenUnit ?? (await readTester(db)).unit ?? UNITS[0];
  const passRules = await readRecords(db, 'passRule');
  return DEVICE_TYPES.map(deviceType => ({
    deviceType,
    unit,
    limits: limitsFor({deviceType, unit, passRules}),
    edited: passRules.some(rule => rule.deviceType === deviceType),
  }));
}

/** Saves only the limits that changed, so the others are never rounded twice. */
export const saveLimits = (db, {deviceType, unit, limits}) =>
  edit(db, async () => {
    const passRules = await readRecords(db, 'passRule');
    const before = limitsFor({deviceType, unit, passRules});
    return Object.entries(limits)
      .filter(([field, minValue]) => minValue !== before[field])
      .map(([field, minValue]) => ({
        type: 'passRule',
        record: {
          id: passRuleId(deviceType, field),
          deviceType,
          field,
          minValue,
          unit,
        },
      }));
  });

export const resetLimits = (db, deviceType) =>
  edit(db, async () =>
    (await readRecords(db, 'passRule'))
      .filter(rule => rule.deviceType === deviceType)
      .map(record => ({type: 'passRule', record, deleted: true})),
  );
