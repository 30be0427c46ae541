import {
  DEVICE_TYPES,
  mainLimitsFor,
  optionsFor,
  passRuleId,
  UNITS,
} from 'domain/index';
import isEmpty from 'lodash/isEmpty';
import {edit} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {readTester} from './tester';

/** Each device type's limits and options, in the tester's unit unless another is chosen. */
export async function readLimitTable(db, chosenUnit) {
  const unit = chosenUnit ?? (await readTester(db)).unit ?? UNITS[0];
  const passRules = await readRecords(db, 'passRule');
  const passOptions = await readRecords(db, 'passOption');
  return DEVICE_TYPES.map(deviceType => {
    const options = optionsFor({deviceType, unit, passOptions});
    return {
      deviceType,
      unit,
      limits: mainLimitsFor({deviceType, unit, passRules}),
      options,
      edited:
        !isEmpty(options) ||
        passRules.some(rule => rule.deviceType === deviceType),
    };
  });
}

async function planOptions(db, deviceType, changes) {
  if (isEmpty(changes)) {
    return [];
  }
  const stored = await readRecord(db, 'passOption', deviceType);
  return [
    {
      type: 'passOption',
      record: {id: deviceType, deviceType, ...stored, ...changes},
    },
  ];
}

/**
 * Saves what differs from `shown`, an entry of the table. The rest is not
 * rounded twice, and keeps whatever another phone has set meanwhile.
 */
export const saveCriteria = (db, shown, {limits, cv2MarkOnly, buffer}) =>
  edit(db, async () => {
    const {deviceType, unit, options} = shown;
    const rules = Object.entries(limits)
      .filter(([field, minValue]) => minValue !== shown.limits[field])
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
    const changes = {
      ...(cv2MarkOnly !== Boolean(options.cv2MarkOnly) && {cv2MarkOnly}),
      ...(buffer !== (options.buffer ?? null) && {
        buffer: buffer && {value: buffer, unit},
      }),
    };
    return [...rules, ...(await planOptions(db, deviceType, changes))];
  });

export const resetCriteria = (db, deviceType) =>
  edit(db, async () => {
    const planRemoval = async type =>
      (await readRecords(db, type))
        .filter(record => record.deviceType === deviceType)
        .map(record => ({type, record, deleted: true}));
    return [
      ...(await planRemoval('passRule')),
      ...(await planRemoval('passOption')),
    ];
  });
