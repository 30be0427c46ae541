import {randomUUID} from 'node:crypto';
import {newCorrection, withReading} from 'domain/index';
import {removalObstacle, removeRecord} from 'services/records/entry/removal';
import {completeDraft, readCurrent} from 'services/records/reports/testing';
import {saveRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {aCustomer, aDevice, aDraft, aSite} from '../../support/samples.js';

// Ids come from the seed and lists are sorted, so that a seed always plays alike.
const makeId = random =>
  `${String(random.below(1e8)).padStart(8, '0')}${randomUUID().slice(8)}`;

/** For each type, a field that only one phone edits, by that phone's place; and one that all do. */
const FIELDS = {
  customer: {own: ['contactName', 'phone', 'address'], shared: 'notes'},
  site: {own: ['city', 'postcode', 'accountNo'], shared: 'accessNotes'},
  device: {own: ['model', 'meterNo', 'locationDesc'], shared: 'make'},
};

const DRAFTS = "AND status = 'draft'";

/** A new test or correction, or nothing if the phone has no device yet. */
async function beginDraft({any, random, id}) {
  const [device, gauge] = [await any('device'), await any('gauge')];
  const report =
    random.chance(0.25) && (await any('report', "AND state = 'standing'"));
  if (report) {
    return newCorrection({id, report});
  }
  return (
    device &&
    gauge &&
    aDraft(
      {device, gauge, tester: {unit: 'psi'}},
      {
        id,
        testDate: `2026-0${1 + random.below(9)}-15`,
        typed: {cv1: random.pick(['4.0', '6.0'])},
      },
    )
  );
}

const ACTIONS = {
  addCustomer: ({save, id, model}) =>
    save('customer', null, aCustomer({id, name: model.newText()})),

  async addSite({any, save, id, model}) {
    const customer = await any('customer');
    return (
      customer &&
      save(
        'site',
        null,
        aSite({id, customerId: customer.id, label: model.newText()}),
      )
    );
  },

  async addDevice({any, save, id, model}) {
    const site = await any('site');
    return (
      site &&
      save(
        'device',
        null,
        aDevice({id, siteId: site.id, serial: model.newText()}),
      )
    );
  },

  async change({any, save, random, place, model}) {
    const type = random.pick(Object.keys(FIELDS));
    const [record, customer] = [await any(type), await any('customer')];
    if (record && customer) {
      const {own, shared} = FIELDS[type];
      const text = model.newText();
      const edited = {
        ...record,
        [own[place]]: text,
        ...(random.chance(0.5) && {[shared]: model.newText()}),
        ...(type === 'site' && random.chance(0.5) && {customerId: customer.id}),
      };
      await save(type, record, edited, text);
    }
  },

  async remove({db, any, random, place, model}) {
    const type = random.pick(['customer', 'site', 'device', 'report']);
    const record = await any(type, type === 'report' ? DRAFTS : '');
    if (record && !(await removalObstacle(db, type, record.id))) {
      await removeRecord(db, type, record.id);
      model.noteDeletion(place, record);
    }
  },

  /** Starts or goes on with a draft, which other phones may hold too, and may complete it. */
  async test(context) {
    const {db, any, save, random, place, model} = context;
    const stored = random.chance(0.7) && (await any('report', DRAFTS));
    const start = stored || (await beginDraft(context));
    const current = start && (await readCurrent(db, start.deviceId));
    if (!current?.gauges[0]) {
      return;
    }
    const field = random.pick(['readings', 'repairs', 'comments']);
    const draft =
      field === 'readings'
        ? withReading(start, 'relief', model.newReading())
        : {...start, [field]: model.newText()};
    if (random.chance(0.6)) {
      await save('report', stored, draft, draft);
    } else {
      const report = await completeDraft(db, draft, current, makeId(random));
      model.noteEdit(place, stored, report, report);
    }
  },
};

const CHOICES = [
  ...Object.keys(ACTIONS),
  ...['test', 'test', 'test', 'change', 'change', 'remove', 'remove'],
];

/** Does one thing that a tester might, on the phone at `place`. */
export const doSomething = ({db, random, place, model}) =>
  ACTIONS[random.pick(CHOICES)]({
    db,
    random,
    place,
    model,
    id: makeId(random),
    async save(type, before, after, kept) {
      await saveRecord(db, type, after);
      model.noteEdit(place, before, after, kept);
    },
    any: async (type, rest = '') =>
      random.pick(await readRecords(db, type, `${rest} ORDER BY id`)),
  });
