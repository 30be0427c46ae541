import {newCorrection} from 'domain/index';
import {newId} from 'services/ids';
import {setArchived} from 'services/records/devices';
import {edit} from 'services/records/edits';
import {updateTester} from 'services/records/tester';
import {notifier} from 'services/reminders/notifier';
import {rebuildSchedule} from 'services/reminders/schedule';
import {randomFrom} from '../support/random';
import {aDevice, aReport, completed} from '../support/samples';
import {fakeTheDateOnly} from './phone/clock';
import {notifications} from './phone/notifications';
import {signedInPhone} from './tester';

const DEVICES = 1500;
const DAYS = 3 * 365;
const ZONES = ['America/Los_Angeles', 'Pacific/Auckland', 'Europe/London'];

// The expected dates are worked out here as day numbers, with none of the app's code.
const dayNumber = instant => {
  const date = new Date(instant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / 864e5;
};
const textOf = day => new Date(day * 864e5).toISOString().slice(0, 10);
const yearAfter = day =>
  Date.parse(
    textOf(day)
      .replace(/^\d+/, year => Number(year) + 1)
      .replace('-02-29', '-02-28'),
  ) / 864e5;

function nextTenOClock() {
  const date = new Date();
  date.setDate(date.getDate() + Number(date.getHours() >= 10));
  return date.setHours(10, 0, 0, 0);
}

test('three years of 1,500 devices: no reminder is missed, doubled or for a replaced date', async () => {
  const random = randomFrom(5);
  global.machine.setTimeZone(ZONES[0]);
  fakeTheDateOnly(new Date(2027, 0, 6, 9));
  notifications.allow();
  const {db, world} = await signedInPhone({gauge: {active: false}});
  const start = dayNumber(Date.now());
  const devices = Array.from({length: DEVICES}, () => {
    const due = start - 20 + random.below(365);
    return {
      due,
      record: aDevice({
        siteId: world.site.id,
        enteredDue: {dueOn: textOf(due), enteredOn: textOf(start - 30)},
      }),
    };
  });
  await edit(db, () => devices.map(({record}) => ({type: 'device', record})));

  let leadDays = 30;
  let lastNotice = 0;
  let reminded = 0;
  const owedOn = day =>
    devices.filter(
      ({due, told, archived}) =>
        !archived &&
        [due - leadDays, due].some(
          date => date <= day && !(told?.due === due && told.day >= date),
        ),
    );

  /** Each notice has to count exactly those that are owed, and be its day's only one. */
  function checkShown() {
    for (const {title, at} of notifications.shown.splice(0)) {
      const day = dayNumber(at);
      const owed = owedOn(day);
      expect([
        textOf(day),
        parseInt(title.replace(',', ''), 10) || 1,
        day > lastNotice,
      ]).toEqual([textOf(day), owed.length, true]);
      owed.forEach(device => (device.told = {due: device.due, day}));
      lastNotice = day;
      reminded += owed.length;
    }
  }

  async function work(today) {
    const edits = [];
    const tested = device => ({...world, device: device.record});
    const corrected = random.pick(
      devices.filter(
        device => device.testedOn > today - 20 && device.testedOn < today,
      ),
    );
    if (corrected && random.chance(0.3)) {
      const testDate = textOf(--corrected.testedOn);
      const draft = {
        ...newCorrection({id: newId(), report: corrected.report}),
        testDate,
        gaugeCertDate: testDate,
      };
      Object.assign(corrected, {
        report: completed(draft, tested(corrected)),
        due: yearAfter(corrected.testedOn),
      });
      edits.push({type: 'report', record: corrected.report});
    }
    for (const device of devices.filter(
      it => it.due < today + 10 && !it.archived && random.chance(0.15),
    )) {
      Object.assign(device, {
        report: aReport(tested(device), {testDate: textOf(today)}),
        testedOn: today,
        due: yearAfter(today),
      });
      edits.push({type: 'report', record: device.report});
    }
    await edit(db, () => edits);
    const chosen = random.pick(devices);
    if (random.chance(0.3)) {
      chosen.archived = !chosen.archived;
      await setArchived(db, chosen.record.id, chosen.archived);
    }
    if (random.chance(0.03)) {
      leadDays = random.pick([0, 7, 30, 60]);
      await updateTester(db, {leadDays});
    }
  }

  async function rebuild(afresh) {
    await rebuildSchedule(db, notifier, {afresh});
    checkShown();
    expect(notifications.pending.size).toBeLessThanOrEqual(50);
  }

  await rebuild(true);
  while (dayNumber(Date.now()) < start + DAYS) {
    // The app stays shut for a while, with the phone on or off.
    const off = random.chance(0.1);
    for (
      let shut = random.chance(0.02) ? 70 : 1 + random.below(4);
      shut > 0;
      shut--
    ) {
      const covered = notifications.pending.size > 0;
      notifications.passTimeTo(nextTenOClock(), {off});
      checkShown();
      expect(
        !off && covered && lastNotice < dayNumber(Date.now())
          ? owedOn(dayNumber(Date.now())).length
          : 0,
      ).toBe(0);
    }
    if (random.chance(0.05)) {
      global.machine.setTimeZone(random.pick(ZONES));
    }
    const today = dayNumber(Date.now());
    await rebuild(off || random.chance(0.1));
    expect(
      new Date().getHours() >= 8 && lastNotice < today
        ? owedOn(today).length
        : 0,
    ).toBe(0);
    await work(today);
    await rebuild(false);
  }
  expect(reminded).toBeGreaterThan(3 * DEVICES);
});
