import uniqBy from 'lodash/uniqBy';
import {edit} from 'services/storage/edits';
import {notifier} from 'services/reminders/notifier';
import {rebuildSchedule} from 'services/reminders/schedule';
import {DAYS, toText} from '../support/dueModel';
import {DueSimulation} from '../support/dueSimulation';
import {randomFrom} from '../support/random';
import {fakeTheDateOnly} from './phone/clock';
import {notifications} from './phone/notifications';
import {signedInPhone} from './tester';

const ZONES = ['America/Los_Angeles', 'Pacific/Auckland', 'Europe/London'];

const dayNumber = instant => {
  const date = new Date(instant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / 864e5;
};

function nextTenOClock() {
  const date = new Date();
  date.setDate(date.getDate() + Number(date.getHours() >= 10));
  return date.setHours(10, 0, 0, 0);
}

/** How many a title says are overdue, due today and coming. One that names its device has no count. */
const readTitle = title =>
  ['overdue', 'due today', '(?:coming up|due in)'].map(words => {
    const found = new RegExp(`(\\d+ )?${words}`).exec(title);
    return found ? Number(found[1] ?? 1) : 0;
  });

test('three years of 1,500 devices on a phone: no reminder is missed, doubled or for a replaced date', async () => {
  const random = randomFrom(5);
  global.machine.setTimeZone(ZONES[0]);
  fakeTheDateOnly(new Date(2027, 0, 6, 9));
  notifications.allow();
  const {db, world} = await signedInPhone({gauge: {active: false}});
  const start = dayNumber(Date.now());
  const simulation = new DueSimulation(world, random, start);
  await edit(db, () => simulation.takeEdits());
  let lastShown = 0;

  /** Each notification has to count those that are owed, a failed one by its retest, and be its day's only one. */
  function checkShown() {
    for (const {title, at} of notifications.shown.splice(0)) {
      const day = dayNumber(at);
      const owed = uniqBy(simulation.give(day).reverse(), 'id');
      const counts = [-1, 0, 1].map(
        sign => owed.filter(({due}) => Math.sign(due - day) === sign).length,
      );
      expect([toText(day), readTitle(title), day > lastShown]).toEqual([
        toText(day),
        counts,
        true,
      ]);
      lastShown = day;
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
        !off && covered && lastShown < dayNumber(Date.now())
          ? simulation.listOwed(dayNumber(Date.now())).length
          : 0,
      ).toBe(0);
    }
    if (random.chance(0.05)) {
      global.machine.setTimeZone(random.pick(ZONES));
    }
    const today = dayNumber(Date.now());
    await rebuild(off || random.chance(0.1));
    expect(
      new Date().getHours() >= 8 && lastShown < today
        ? simulation.listOwed(today).length
        : 0,
    ).toBe(0);
    simulation.work(today);
    await edit(db, () => simulation.takeEdits());
    await rebuild(false);
  }
  expect(simulation.listGaps()).toEqual([]);
});
