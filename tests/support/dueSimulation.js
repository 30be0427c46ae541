import {randomUUID} from 'node:crypto';
import {applyEntry, applyTest, DAY_MS, RULES, toText} from './dueModel.js';
import {aDevice, aReport, aSite} from './samples.js';

// A tester's working years, and the reminders that they are owed.

export const DEVICES = 1500;

export class DueSimulation {
  leadDays = 30;
  devices = [];

  /** How often each thing happened, so that a test can tell that it did. */
  counts = {reminded: 0, retest: 0, failed: 0, replaced: 0, leadDays: 0};

  #clock = 0;
  #edits = [];

  constructor(world, random, start) {
    Object.assign(this, {world, random});
    const places = RULES.map(rules => {
      const authority = {...world.authority, ...rules, id: randomUUID()};
      const site = aSite({
        customerId: world.customer.id,
        authorityId: authority.id,
      });
      this.#store('authority', authority);
      this.#store('site', site);
      return {site, ...rules};
    });
    for (let count = 0; count < DEVICES; count++) {
      const months = random.chance(0.2) ? 24 : 12;
      const due = start - 20 + random.below(30 * months);
      this.#add({place: random.pick(places), months}, due, start);
    }
  }

  /** The `{type, record}` edits made since the last call. */
  takeEdits() {
    return this.#edits.splice(0);
  }

  #store(type, record) {
    this.#edits.push({type, record});
  }

  /** An instant on a day, later than every one before it. */
  #now(today) {
    this.#clock = Math.max(this.#clock + 1, today * DAY_MS);
    return new Date(this.#clock).toISOString();
  }

  #enterDue(device, due, today, old) {
    applyEntry(device, due, old?.owed).report = null;
    this.#change(device, {
      enteredDue: {
        dueOn: toText(due),
        enteredOn: toText(today),
        knownTestIds: device.testIds.slice(-20),
        inheritedDueOn: old ? toText(old.owed) : null,
      },
    });
  }

  #change(device, fields) {
    device.record = {...device.record, ...fields};
    this.#store('device', device.record);
  }

  #add({place, months}, due, today, old) {
    const record = aDevice({
      siteId: place.site.id,
      intervalMonths: months,
      replacesId: old?.record.id,
    });
    const device = {
      place,
      months,
      record,
      testedOn: 0,
      testIds: [],
      given: new Set(),
    };
    this.devices.push(device);
    this.#enterDue(device, due, today, old);
  }

  #test(device, {testedOn, today, fails, replacesId = null}) {
    const retestOfId = device.retestBy
      ? device.testIds[device.testIds.length - 1]
      : null;
    applyTest(device, testedOn, fails);
    const report = aReport(
      {...this.world, device: device.record},
      {testDate: toText(testedOn), typed: fails ? {cv1: '4'} : {}},
    );
    device.report = {
      ...report,
      replacesId,
      retestOfId,
      completedAt: this.#now(today),
    };
    if (!replacesId) {
      device.testIds.push(report.id);
    }
    this.#store('report', device.report);
  }

  #correctADate(today) {
    const device = this.random.pick(
      this.devices.filter(
        it =>
          it.report?.result === 'pass' &&
          it.isFirstTry &&
          !it.place.fixedDueDates &&
          it.testedOn > today - 20,
      ),
    );
    if (device) {
      const replacesId = device.report.id;
      this.#test(device, {testedOn: device.testedOn - 1, today, replacesId});
    }
  }

  /** One working day: tests, failures, replacements, corrections and changes of mind. */
  work(today) {
    const {chance, pick, below} = this.random;
    const waiting = this.devices.filter(
      it =>
        !it.record.archived &&
        it.testedOn < today &&
        (it.retestBy || it.due < today + 10),
    );
    for (const device of waiting.filter(() => chance(0.15))) {
      if (chance(device.retestBy ? 0.3 : 0.01)) {
        this.#change(device, {archived: true});
        this.#add(device, today, today, device);
        this.counts.replaced += 1;
      } else {
        device.isFirstTry = device.testedOn < today - 60;
        this.#test(device, {testedOn: today, today, fails: chance(0.1)});
        this.counts.failed += Number(Boolean(device.retestBy));
      }
    }
    if (chance(0.3)) {
      this.#correctADate(today);
    }
    const chosen = pick(this.devices.filter(it => !waiting.includes(it)));
    const togglesArchive = chance(0.3);
    if (togglesArchive) {
      this.#change(chosen, {archived: !chosen.record.archived});
    } else if (chance(0.3)) {
      this.#enterDue(chosen, today + below(90), today);
    }
    if (chance(0.03)) {
      this.leadDays = pick([0, 7, 30, 45, 60]);
      this.#store('tester', {...this.world.tester, leadDays: this.leadDays});
      this.counts.leadDays += 1;
    }
  }

  /** The `{kind, id, due}` of each reminder that is owed by a day and was not given. */
  listOwed(day) {
    const owed = [];
    for (const device of this.devices.filter(it => !it.record.archived)) {
      const {due, retestBy, given, record} = device;
      const stage = day >= due ? 'day' : 'early';
      if (day >= due - this.leadDays && !given.has(`test ${due} ${stage}`)) {
        owed.push({kind: 'test', id: record.id, due, given});
      }
      if (retestBy && day >= retestBy && !given.has(`retest ${retestBy} day`)) {
        owed.push({kind: 'retest', id: record.id, due: retestBy, given});
      }
    }
    return owed;
  }

  /** Notes all that is owed on a day as given, and returns it. */
  give(day) {
    const owed = this.listOwed(day);
    for (const {kind, due, given} of owed) {
      given.add(`${kind} ${due} early`);
      if (day >= due) {
        given.add(`${kind} ${due} day`);
      }
      this.counts[kind === 'test' ? 'reminded' : 'retest'] += 1;
    }
    return owed;
  }

  /** The things that happened too seldom for the run to prove much. */
  listGaps() {
    const least = {
      reminded: 3 * DEVICES,
      retest: 50,
      failed: 200,
      replaced: 50,
      leadDays: 5,
    };
    return Object.keys(least).filter(name => this.counts[name] < least[name]);
  }
}
