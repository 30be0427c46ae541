import {randomUUID} from 'node:crypto';
import {mock} from 'node:test';
import {reportText} from 'domain/index';
import pick from 'lodash/pick.js';
import {
  newWithdrawal,
  readReportView,
  saveWithdrawal,
} from 'services/records/reports/reports';
import {
  completeDraft,
  readCurrent,
  readTestStart,
} from 'services/records/reports/testing';
import {openPhoneDatabase, storeWorld} from './phone.js';
import {aDraft} from './samples.js';

export const FAILING = {cv1: '4.2'};

/** Records tests of one world's device on a phone, by the calls that the screens make. */
export function reportingOn(db, world) {
  const deviceId = world.device.id;

  /** The form's template with readings typed in: passing ones, but for `typed`. */
  async function begin({corrects, typed, ...fields} = {}) {
    const start = {reportId: randomUUID(), deviceId, corrects: corrects?.id};
    const {report} = await readTestStart(db, start);
    const filled = aDraft(world, {typed, ...pick(fields, 'testDate')});
    const entered = corrects
      ? typed && pick(filled, 'readings')
      : pick(filled, ['readings', 'testDate', 'gaugeId']);
    return {...report, ...entered, gaugeCertDate: '2026-06-01', ...fields};
  }

  async function complete(draft) {
    mock.timers.tick(1000);
    return completeDraft(db, draft, await readCurrent(db, deviceId));
  }

  const view = ({id}, today = '2027-01-06') => readReportView(db, id, today);

  return {
    begin,
    complete,
    view,
    record: async fields => complete(await begin(fields)),
    withdraw: (report, reason = 'Wrong device') =>
      saveWithdrawal(db, {...newWithdrawal(report), reason}),
    print: async report => reportText((await view(report)).description),
  };
}

/** The same on a new phone, with its `db` and `world`. */
export async function openReporting(fields) {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, fields);
  return {db, world, ...reportingOn(db, world)};
}

/** Stops the clock at noon on 6 January 2027. Each report is completed a second later. */
export const stopClock = () =>
  mock.timers.enable({apis: ['Date'], now: new Date(2027, 0, 6, 12)});
