import {
  DEVICE_TYPES,
  DUE_SOON_DAYS,
  limitsFor,
  passRuleId,
  plusDays,
  testerSchema,
  UNITS,
} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {edit} from './edits';
import {readRecord, readRecords} from './reads';

export const readTester = async db =>
  (await readRecord(db, 'tester', db.accountId)) ??
  testerSchema.parse({id: db.accountId});

export const updateTester = (db, change) =>
  edit(db, async () => [
    {type: 'tester', record: {...(await readTester(db)), ...change}},
  ]);

/** A gauge counts as due when its calibration runs out by this day. */
export const gaugeHorizon = ({leadDays}, today) =>
  plusDays(today, Math.max(leadDays, DUE_SOON_DAYS));

/** A page of gauges: those in use first, soonest due first. */
export async function listGauges(db, {dueOnly, today, page}) {
  const order = `ORDER BY active DESC, calDue, sortKey, id ${pageClause(page)}`;
  return dueOnly
    ? readRecords(db, 'gauge', `AND active = 1 AND calDue <= ? ${order}`, [
        gaugeHorizon(await readTester(db), today),
      ])
    : readRecords(db, 'gauge', order);
}

export const readAuthorities = (db, rest = '') =>
  readRecords(db, 'authority', `ORDER BY sortKey, id ${rest}`);

export const listAuthorities = (db, {page}) =>
  readAuthorities(db, pageClause(page));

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
