import {randomUUID} from 'node:crypto';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {removalObstacle, removeRecord} from 'services/records/entry/removal';
import {completeDraft, readCurrent} from 'services/records/reports/testing';
import {aCustomer, aDevice, aDraft, aSite} from '../../support/samples.js';

let counter = 0;
const unique = () => `text ${++counter}`;

// Ids come from the seed and lists are sorted, so that a seed always plays alike.
const makeId = random =>
  `${String(random.below(1e8)).padStart(8, '0')}${randomUUID().slice(8)}`;

/** For each type, a field that only one phone edits, by that phone's place; and one that all do. */
const FIELDS = {
  customer: {own: ['contactName', 'phone', 'address'], shared: 'notes'},
  site: {own: ['city', 'postcode', 'accountNo'], shared: 'accessNotes'},
  device: {own: ['model', 'meterNo', 'locationDesc'], shared: 'make'},
};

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

  async change({db, any, random, place, log}) {
    const type = random.pick(Object.keys(FIELDS));
    const [record, customer] = [await any(type), await any('customer')];
    if (record && customer) {
      const {own, shared} = FIELDS[type];
      const value = unique();
      await updateRecord(db, type, record.id, {
        [own[place]]: value,
        ...(random.chance(0.5) && {[shared]: value, customerId: customer.id}),
      });
      log.ownEdit({id: record.id, field: own[place], value});
    }
  },

  async remove({db, any, random, log}) {
    const type = random.pick(['customer', 'site', 'device', 'report']);
    const record = await any(
      type,
      type === 'report' ? "AND status = 'draft'" : '',
    );
    if (record && !(await removalObstacle(db, type, record.id))) {
      await removeRecord(db, type, record.id);
      log.replaced(record);
    }
  },

  /** Starts or goes on with a draft, which other phones may hold too, and may complete it. */
  async test({db, any, save, random, id, log}) {
    const stored =
      random.chance(0.7) && (await any('report', "AND status = 'draft'"));
    const current = await readCurrent(
      db,
      stored?.deviceId ?? (await any('device'))?.id,
    );
    if (!current?.gauges[0]) {
      return;
    }
    const world = {...current, gauge: current.gauges[0], tester: {unit: 'psi'}};
    const draft = aDraft(world, {
      id: stored?.id ?? id,
      testDate: `2026-0${1 + random.below(9)}-15`,
      repairs: unique(),
      typed: {cv1: random.pick(['4', '6']), relief: log.nextReading()},
    });
    const report = await (random.chance(0.55)
      ? save('report', draft).then(() => draft)
      : completeDraft(db, draft, current));
    log.replaced(stored);
    log.tested(report);
  },
};

const CHOICES = [
  ...Object.keys(ACTIONS),
  ...['test', 'test', 'test', 'change', 'change', 'remove'],
];

/** What the testers have done that no sync may undo. */
export function createLog() {
  let readings = 200;
  const getReading = report => report?.readings?.relief.text;
  const log = {
    /** The last value of each field that one phone alone edits. */
    ownEdits: new Map(),
    completed: [],
    /** The readings that no tester has typed over or discarded. Each is typed once. */
    readings: new Set(),
    nextReading: () => (++readings / 100).toFixed(2),
    ownEdit: edit => log.ownEdits.set(`${edit.id} ${edit.field}`, edit),
    replaced: report => log.readings.delete(getReading(report)),
    tested(report) {
      log.readings.add(getReading(report));
      log.completed.push(...(report.status === 'complete' ? [report] : []));
    },
  };
  return log;
}

/** Does one thing that a tester might, on the phone at `place`. */
export const doSomething = ({db, random, place, log}) =>
  ACTIONS[random.pick(CHOICES)]({
    db,
    random,
    place,
    log,
    id: makeId(random),
    save: (type, record) => saveRecord(db, type, record),
    any: async (type, rest = '') =>
      random.pick(await readRecords(db, type, `${rest} ORDER BY id`)),
  });
