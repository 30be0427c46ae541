import {randomUUID} from 'node:crypto';
import {saveRecord} from 'services/records/edits';
import {readRecord, readRecords} from 'services/records/reads';
import {removalObstacle, removeRecord} from 'services/records/removal';
import {completeDraft, readCurrent, saveDraft} from 'services/records/testing';
import {aCustomer, aDevice, aDraft, aSite} from '../../support/samples.js';

let counter = 0;
const unique = () => `text ${++counter}`;

// Ids come from the seed and lists are sorted, so that a seed always plays alike.
const idFrom = random =>
  `${String(random.below(1e8)).padStart(8, '0')}${randomUUID().slice(8)}`;

const ACTIONS = {
  addCustomer: ({save, id}) =>
    save('customer', aCustomer({id, name: unique()})),

  async addSite({any, save, id}) {
    const customer = await any('customer');
    return customer && save('site', aSite({id, customerId: customer.id}));
  },

  async addDevice({any, save, id}) {
    const site = await any('site');
    return (
      site && save('device', aDevice({id, siteId: site.id, serial: unique()}))
    );
  },

  async change({any, save, random}) {
    const type = random.pick(['customer', 'site', 'device']);
    const [record, customer] = [await any(type), await any('customer')];
    return (
      record &&
      customer &&
      save(type, {
        ...record,
        notes: unique(),
        make: unique(),
        customerId: customer.id,
      })
    );
  },

  async remove({db, any, random}) {
    const type = random.pick(['customer', 'site', 'device', 'report']);
    const record = await any(
      type,
      type === 'report' ? "AND status = 'draft'" : '',
    );
    if (record && !(await removalObstacle(db, type, record.id))) {
      await removeRecord(db, type, record.id);
    }
  },

  /** Starts or goes on with a draft, which other phones may hold too, and may complete it. */
  async test({db, any, random, id}) {
    const stored =
      random.chance(0.7) && (await any('report', "AND status = 'draft'"));
    const current = await readCurrent(
      db,
      stored?.deviceId ?? (await any('device'))?.id,
    );
    if (!current?.gauges[0]) {
      return null;
    }
    const world = {...current, gauge: current.gauges[0], tester: {unit: 'psi'}};
    const testDate = `2026-0${1 + random.below(9)}-15`;
    const draft = aDraft(world, {
      id: stored?.id ?? id,
      testDate,
      repairs: unique(),
      typed: {cv1: random.pick(['4', '6'])},
    });
    if (random.chance(0.55)) {
      return saveDraft(db, draft);
    }
    await completeDraft(db, draft, current);
    return readRecord(db, 'report', draft.id);
  },
};

const CHOICES = [...Object.keys(ACTIONS), 'test', 'test', 'test', 'remove'];

/** Does one thing that a tester might. Gives the report if that completed one. */
export function doSomething(db, random) {
  return ACTIONS[random.pick(CHOICES)]({
    db,
    random,
    id: idFrom(random),
    save: (type, record) => saveRecord(db, type, record),
    any: async (type, rest = '') =>
      random.pick(await readRecords(db, type, `${rest} ORDER BY id`)),
  });
}
