import {act, screen, waitFor} from '@testing-library/react-native';
import {planUnsentReminder, plusDays} from 'domain/index';
import {AppState, Linking, Platform} from 'react-native';
import {edit} from 'services/storage/edits';
import {notifier} from 'services/reminders/notifier';
import {rebuildSchedule} from 'services/reminders/schedule';
import {aDevice} from '../support/samples';
import {fakeTheDateOnly} from './phone/clock';
import {notifications} from './phone/notifications';
import {system} from './phone/system';
import {launch, relaunch, sees, signedInPhone, tap} from './tester';

const TODAY = '2027-01-06';
const at = (day, hour) => new Date(`${day}T${hour}:00`).getTime();
const dueOn = day => ({enteredDue: {dueOn: day, enteredOn: TODAY}});
const pending = () =>
  [...notifications.pending.values()].sort(
    (one, other) => one.timestamp - other.timestamp,
  );

const phoneWith = (day, fields) =>
  signedInPhone({device: dueOn(day), gauge: {intervalMonths: 60}, ...fields});

const comeToFront = () => act(() => system.setAppState('active'));

beforeEach(() => {
  fakeTheDateOnly(at(TODAY, '10'));
  AppState.addEventListener.mockClear();
});

test('permission is asked for once there is a due date, with the reason', async () => {
  await phoneWith('2027-03-01', {
    customer: {name: 'Tom & <Co>', contactName: 'Dana', phone: '555-0100'},
  });
  launch();
  await sees('Never miss a due date');
  expect(pending()).toEqual([]);
  await tap('Turn on reminders');
  await waitFor(() => expect(pending()).toHaveLength(3));
  expect(screen.queryByText('Never miss a due date')).not.toBeOnTheScreen();
  const name =
    Platform.OS === 'android' ? 'Tom &amp; &lt;Co&gt;' : 'Tom & <Co>';
  expect(pending()).toMatchObject([
    {
      timestamp: at('2027-01-30', '08'),
      notification: {
        title: 'Test due in 30 days',
        body: `${name}, 14 Dock St. RPZ · A4471, due 1 Mar 2027. Call Dana on 555-0100.`,
      },
    },
    {
      timestamp: at('2027-03-01', '08'),
      notification: {title: 'Test due today'},
    },
    {
      notification: {
        title: 'Gauge calibration due in 30 days',
        body: expect.stringContaining('Open the app'),
      },
    },
  ]);
});

test('choosing the US in Settings rewords the waiting notifications, and Home', async () => {
  await phoneWith('2027-03-01', {
    customer: {contactName: 'Dana', phone: '555-0100'},
  });
  launch();
  await tap('Turn on reminders');
  await waitFor(() => expect(pending()).toHaveLength(3));
  await tap('Settings');
  await tap('US', {role: 'radio'});
  await waitFor(() =>
    expect(pending()[0].notification.body).toContain(
      'due Mar 1, 2027. Call Dana at 555-0100.',
    ),
  );
  await tap('Back');
  await sees('Jan 6, 2027');
});

test('when it is denied, Home says so and the tiles still work', async () => {
  notifications.willAllow = false;
  await phoneWith('2027-01-20');
  launch();
  await tap('Turn on reminders');
  await sees('Notifications are off');
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Due in 30 days: 1')).toBeOnTheScreen();
  notifications.allow();
  comeToFront();
  await waitFor(() =>
    expect(notifications.shown).toMatchObject([{title: 'Test due in 14 days'}]),
  );
});

test('1,500 devices make 50 daily notifications, topped up, and a second rebuild changes nothing', async () => {
  notifications.allow();
  const {db, world} = await phoneWith('2027-03-01');
  await edit(db, () =>
    Array.from({length: 1500}, (_, n) => ({
      type: 'device',
      record: aDevice({
        siteId: world.site.id,
        ...dueOn(plusDays('2027-02-06', n % 300)),
      }),
    })),
  );
  const days = first =>
    Array.from({length: 50}, (_, n) => at(plusDays(first, n), '08'));
  await rebuildSchedule(db, notifier);
  expect(pending().map(it => it.timestamp)).toEqual(days('2027-01-07'));
  expect(pending()[0].notification).toMatchObject({
    title: '5 coming up',
    body: 'First: Harbor Laundry, 14 Dock St. Email office@harbor.example.',
  });
  await rebuildSchedule(db, notifier);
  expect(notifications.created).toBe(50);
  notifications.passTimeTo(at('2027-01-16', '10'));
  await rebuildSchedule(db, notifier);
  expect(pending().map(it => it.timestamp)).toEqual(days('2027-01-17'));
});

test('a reminder missed while the phone was off shows once at start, and a tap opens the device', async () => {
  notifications.allow();
  await phoneWith('2027-02-07');
  launch();
  await waitFor(() => expect(pending()).toHaveLength(3));
  screen.unmount();
  notifications.passTimeTo(at('2027-01-10', '09'), {off: true});
  launch();
  await waitFor(() =>
    expect(notifications.shown).toMatchObject([{title: 'Test due in 28 days'}]),
  );
  await waitFor(() => expect(pending()).toHaveLength(2));

  const {created} = notifications;
  notifications.passTimeTo(at('2027-01-11', '09'));
  notifications.launchedBy = notifications.shown[0];
  relaunch();
  await sees('Test history');
  await waitFor(() => expect(notifications.created).toBe(created + 2));
  expect(notifications.shown).toHaveLength(1);
});

test('a tap on a counted notification opens the list, and signing out cancels them all', async () => {
  notifications.allow();
  const {db, world} = await phoneWith('2027-01-01');
  await edit(db, () => [
    {
      type: 'device',
      record: aDevice({
        siteId: world.site.id,
        serial: 'B2',
        ...dueOn('2027-01-25'),
      }),
    },
  ]);
  launch();
  await waitFor(() =>
    expect(notifications.shown).toMatchObject([
      {title: '1 overdue, 1 coming up'},
    ]),
  );
  act(() => notifications.tap(notifications.shown[0]));
  await sees('Due by 25 Jan 2027');
  await sees('2 devices at 1 site');
  await tap('Back');
  await tap('Settings');
  await sees('On, at 08:00');
  expect(pending()).toHaveLength(2);
  await tap('Sign out');
  await sees('Sign out?');
  await tap('Sign out');
  await sees('Sign in with email');
  expect(pending()).toEqual([]);
});

test('an edit moves the schedule, and a new day moves Home’s counts', async () => {
  notifications.allow();
  await phoneWith('2027-02-06');
  launch();
  await screen.findByLabelText('Due in 30 days: 0');
  await waitFor(() => expect(pending()).toHaveLength(3));
  notifications.passTimeTo(at('2027-01-07', '01'));
  comeToFront();
  await tap('Due in 30 days: 1');
  await tap(/^Harbor Laundry/);
  await tap(/^RPZ · A4471/);
  await tap('More actions');
  await tap('Archive');
  await waitFor(() => expect(pending()).toHaveLength(1));
});

test('a failed device that is also overdue is counted once, and reminded of once', async () => {
  notifications.allow();
  const failed = {
    ...dueOn('2026-12-01'),
    importedTest: {testDate: '2026-12-02', result: 'fail'},
  };
  const {db, world} = await phoneWith(null, {device: failed});
  const addDevices = list =>
    edit(db, () =>
      list.map(fields => ({
        type: 'device',
        record: aDevice({siteId: world.site.id, ...fields}),
      })),
    );
  await rebuildSchedule(db, notifier);
  await addDevices([failed, failed, dueOn('2026-12-01')]);
  await rebuildSchedule(db, notifier);
  notifications.passTimeTo(at('2027-01-07', '10'));
  await rebuildSchedule(db, notifier);
  notifications.passTimeTo(at('2027-01-08', '10'));
  expect(notifications.shown).toMatchObject([
    {title: 'Retest overdue'},
    {title: '3 overdue', body: expect.stringContaining('2 failed devices')},
  ]);
});

test('leaving the app with work unsent sets a reminder that opens Sync, and coming back drops it', async () => {
  const {db} = await phoneWith('2027-03-01');
  const findReminder = () => notifications.pending.get('unsent');
  async function leaveAndReturn() {
    system.setAppState('background');
    for (let round = 0; round < 20 && !findReminder(); round++) {
      await global.machine.pause(10);
    }
    const reminder = findReminder();
    comeToFront();
    return reminder;
  }
  await db.batch([
    [
      "INSERT INTO unsent (type, id, changeId, position) VALUES ('customer', 'a', 'b', 0)",
      [],
    ],
  ]);
  notifications.allow();
  launch();
  await waitFor(() => expect(pending()).toHaveLength(3));

  const {notification, timestamp} = await leaveAndReturn();
  expect(notification.title).toBe('Some work has not been sent');
  expect(timestamp).toBe(at(TODAY, '13'));
  await waitFor(() => expect(findReminder()).toBeUndefined());
  act(() => notifications.tap(notification));
  await sees(/while this app is open/);

  await db.batch([['DELETE FROM unsent', []]]);
  expect(await leaveAndReturn()).toBeUndefined();
});

test.each(['18', '23'])(
  'work left at %s:00 is recalled in the morning',
  hour => {
    expect(planUnsentReminder(at(TODAY, hour))).toBe(at('2027-01-07', '08'));
  },
);
