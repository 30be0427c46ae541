import assert from 'node:assert/strict';
import {mock, test} from 'node:test';
import {makeEnteredDue} from 'domain/index';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import {bookVisits} from 'services/records/due/bookingEdits';
import {noteContact} from 'services/records/due/contacts';
import {readHome} from 'services/records/due/home';
import {listDueSites} from 'services/records/due/lists';
import {planNotices} from 'services/records/due/notices';
import {saveSkips} from 'services/records/due/skips';
import {saveDevice} from 'services/records/entry/devices';
import {saveRecord} from 'services/storage/edits';
import {readRecord} from 'services/storage/reads';
import {
  applyEntry,
  applyTest,
  DAY_MS,
  DAYS,
  RULES,
  toText,
} from '../support/dueModel.js';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {FAILING, reportingOn, stopClock} from '../support/reporting.js';
import {aDevice, aSite} from '../support/samples.js';

// A tester works for three years through the calls that the screens make. The
// model is their paper diary: a line for each device booked, ticked off as they go.

stopClock();

const SEEDS = Math.ceil(Number(process.env.SEEDS ?? 1) / 50);
const START = Date.UTC(2027, 0, 6) / DAY_MS;
const SITES = 12;
const DEVICES = 30;

const getDeadline = ({due, retestBy}) => Math.min(due, retestBy ?? Infinity);
const getRound = device => toText(getDeadline(device));

class Tester {
  devices = [];
  places = [];
  diary = [];
  today = START;
  seen = new Set();

  constructor(db, world, random) {
    Object.assign(this, {db, world, random});
  }

  async addSite(house) {
    const rules = RULES[house % RULES.length];
    const authority = {
      ...this.world.authority,
      ...rules,
      id: crypto.randomUUID(),
    };
    const site = aSite({
      customerId: this.world.customer.id,
      authorityId: authority.id,
      address: `${house} Elm St`,
    });
    await saveRecord(this.db, 'authority', authority);
    await saveRecord(this.db, 'site', site);
    this.places.push({...rules, siteId: site.id, house, times: {}});
  }

  async addDevice(place, fields) {
    const record = aDevice({siteId: place.siteId, ...fields});
    await saveDevice(this.db, record);
    const device = {
      ...pick(record, 'id', 'siteId', 'type'),
      place,
      months: 12,
      told: {},
    };
    this.devices.push(device);
    return device;
  }

  listOpen = device =>
    this.diary.filter(
      line =>
        line.state === 'remaining' &&
        line.day >= this.today - 90 &&
        line.device === device,
    );

  /** Writes a line for a device, in place of any on that day. */
  pencilIn(device, day) {
    this.diary = this.diary.filter(
      line => line.device !== device || line.day !== day,
    );
    this.diary.push({device, day, state: 'remaining'});
  }

  async book({place}) {
    const {chance, pick: choose} = this.random;
    const day = this.today + choose([0, 0, 1, 3, 20]);
    const time = choose([null, null, '08:30', '14:00']);
    const devices = this.devices.filter(
      it =>
        it.place === place &&
        (getDeadline(it) <= this.today + 30 || chance(0.1)),
    );
    await bookVisits(this.db, {
      devices,
      bookedFor: toText(day),
      time,
      today: toText(this.today),
    });
    if (
      time ||
      !this.diary.some(line => line.day === day && line.device.place === place)
    ) {
      place.times[day] = time;
    }
    const moved = devices.flatMap(this.listOpen);
    this.diary = this.diary.filter(line => !moved.includes(line));
    devices.forEach(device => this.pencilIn(device, day));
  }

  async contact(device) {
    const way = this.random.pick(['call', 'text', 'email', 'letter']);
    const dueKey = getRound(device);
    await noteContact(this.db, {
      devices: [{...device, dueKey}],
      way,
      today: toText(this.today),
    });
    device.told[dueKey] = way;
  }

  /** Tells the sites on the 30-day list that have a device not told. */
  async notify() {
    const today = toText(this.today);
    const near = this.devices.filter(it => getDeadline(it) <= this.today + 30);
    const untold = near.filter(
      it => getDeadline(it) >= this.today && !it.told[getRound(it)],
    );
    const expected = near.filter(
      it =>
        untold.some(other => other.place === it.place) &&
        !this.listOpen(it).some(line => line.day >= this.today),
    );
    const {email} = await planNotices(this.db, {
      list: 'soon',
      told: false,
      today,
    });
    const devices = email
      .flatMap(it => it.devices)
      .map(({id, dueOn}) => ({id, dueKey: dueOn}));
    assert.deepEqual(
      devices.map(it => it.id).sort(),
      expected.map(it => it.id).sort(),
      today,
    );
    await noteContact(this.db, {devices, way: 'email', today});
    expected.forEach(it => (it.told[getRound(it)] = 'email'));
  }

  async test(device) {
    const fails = this.random.chance(0.25);
    await reportingOn(this.db, {...this.world, device}).record({
      testDate: toText(this.today),
      typed: fails ? FAILING : {},
    });
    applyTest(device, this.today, fails);
    for (const line of this.diary.filter(it => it.device === device)) {
      line.state = fails && line.day > this.today ? 'remaining' : 'tested';
    }
  }

  async skip(device) {
    const day = this.random.pick([null, this.today, this.today + 1]);
    await saveSkips(this.db, {
      siteId: device.siteId,
      deviceIds: [device.id],
      visitedOn: toText(this.today),
      reason: 'No access',
      returnOn: day && toText(day),
    });
    this.listOpen(device)
      .filter(line => line.day <= this.today)
      .forEach(line => (line.state = 'skipped'));
    if (day) {
      if (
        !this.diary.some(
          line => line.day === day && line.device.place === device.place,
        )
      ) {
        device.place.times[day] = null;
      }
      this.pencilIn(device, day);
    }
  }

  async replace(old) {
    const device = await this.addDevice(old.place, {replacesId: old.id});
    applyEntry(device, this.today, old.owed);
    this.listOpen(old).forEach(line => (line.device = device));
    this.devices = this.devices.filter(it => it !== old);
  }

  async redate(device) {
    const due = this.today - 10 + this.random.below(90);
    const base = await readRecord(this.db, 'device', device.id);
    await saveDevice(
      this.db,
      {...base, enteredDue: makeEnteredDue(toText(due))},
      base,
    );
    applyEntry(device, due);
  }

  async work() {
    const {chance, pick: choose} = this.random;
    const isBookedToday = it =>
      this.listOpen(it).some(line => line.day === this.today);
    const isDue = it => getDeadline(it) <= this.today + 30;
    for (const [isWanted, odds, actions] of [
      [isBookedToday, 0.7, ['test', 'test', 'test', 'skip', 'replace']],
      [
        isDue,
        0.08,
        ['book', 'book', 'book', 'contact', 'notify', 'skip', 'redate', 'test'],
      ],
      [isBookedToday, 0.4, ['test', 'skip']],
      [it => it.retestBy, 0.1, ['book', 'book', 'replace']],
    ]) {
      for (const device of this.devices.filter(
        it => isWanted(it) && chance(odds),
      )) {
        const action = choose(actions);
        await this[action](device);
        this.seen.add(action);
        await checkHome(this);
      }
    }
  }
}

function expectCounts({devices, today, listOpen}) {
  const count = wanted => devices.filter(wanted).length;
  const countSites = wanted =>
    new Set(
      devices
        .flatMap(listOpen)
        .filter(wanted)
        .map(line => line.device.place),
    ).size;
  return {
    overdue: count(it => getDeadline(it) < today),
    soon: count(
      it => getDeadline(it) >= today && getDeadline(it) <= today + 30,
    ),
    failed: count(it => it.retestBy),
    booked: countSites(line => line.day >= today),
    missed: countSites(line => line.day < today),
  };
}

const expectVisits = ({places, diary, today}) =>
  sortBy(places, [place => place.times[today] ?? 'any', 'house']).flatMap(
    place => {
      const lines = diary.filter(
        line => line.day === today && line.device.place === place,
      );
      const counts = ['tested', 'skipped', 'remaining'].map(
        state => lines.filter(line => line.state === state).length,
      );
      return lines.length > 0 ? [[`${place.house} Elm St`, ...counts]] : [];
    },
  );

async function checkHome(tester) {
  const today = toText(tester.today);
  const {counts, visits} = await readHome(tester.db, today);
  const expected = expectCounts(tester);
  assert.deepEqual(
    {
      today,
      ...pick(counts, Object.keys(expected)),
      visits: visits.map(it => [
        it.site.address,
        it.tested,
        it.skipped,
        it.remaining,
      ]),
    },
    {today, ...expected, visits: expectVisits(tester)},
  );
  Object.keys(expected).forEach(
    name => counts[name] > 0 && tester.seen.add(name),
  );
}

async function checkContacts({db, devices, today, seen}) {
  for (const row of await listDueSites(db, {
    list: 'soon',
    today: toText(today),
    page: 0,
  })) {
    const ways = devices
      .filter(it => it.siteId === row.id && getRound(it) === row.firstDue)
      .map(it => it.told[row.firstDue]);
    assert.ok(ways.includes(row.contact?.way), toText(today));
    seen.add(row.contact ? 'told' : 'not told');
  }
}

for (let seed = 0; seed < SEEDS; seed++) {
  test(`Home agrees with a paper diary on every day of three years, seed ${seed}`, async () => {
    const db = await openPhoneDatabase();
    const random = randomFrom(`home ${seed}`);
    const tester = new Tester(db, await storeWorld(db), random);
    for (let house = 1; house <= SITES; house++) {
      await tester.addSite(house);
    }
    while (tester.devices.length < DEVICES) {
      const due = START - 250 + random.below(500);
      const enteredDue = makeEnteredDue(toText(due));
      applyEntry(
        await tester.addDevice(random.pick(tester.places), {enteredDue}),
        due,
      );
    }
    for (; tester.today < START + DAYS; tester.today++) {
      mock.timers.setTime(Date.parse(`${toText(tester.today)}T09:00`));
      await checkHome(tester);
      await tester.work();
      await checkContacts(tester);
    }
    assert.equal(
      [...tester.seen].sort().join(),
      'book,booked,contact,failed,missed,not told,notify,overdue,redate,replace,skip,soon,test,told',
    );
  });
}
