import {screen, waitFor} from '@testing-library/react-native';
import {openDatabase} from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import {edit, saveRecord} from 'services/storage/edits';
import {createStore} from 'store/index';
import {selectSync} from 'store/sync/slice';
import {aCustomer, aWorld, toEdits} from '../support/samples';
import {system} from './phone/system';
import {signUp, stored, withServer} from './signedUp';
import {sees, signedInPhone, startTest, tap, typeReading} from './tester';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** From now on, `whenIdle()` resolves once no `setImmediate` callback is waiting. */
function watchImmediates() {
  const schedule = setImmediate;
  let waiting = 0;
  jest.spyOn(global, 'setImmediate').mockImplementation((callback, ...args) => {
    waiting += 1;
    return schedule(() => {
      waiting -= 1;
      callback(...args);
    });
  });
  return {
    async whenIdle() {
      do {
        await new Promise(schedule);
      } while (waiting > 0);
    },
  };
}

test('an edit counts as pending from the instant that it is stored', async () => {
  const {db: seeded} = await signedInPhone();
  await seeded.batch([['DELETE FROM unsent', []]]);
  const {store, start} = createStore();
  const sync = () => selectSync(store.getState());
  let db;
  const stop = start(opened => (db = opened));
  await waitFor(() =>
    expect(sync().failure?.message).toMatch(/cannot be reached/),
  );
  expect(sync().counts.pending).toBe(0);

  await saveRecord(db, 'customer', aCustomer());
  const {pending} = sync().counts;
  stop();
  expect(pending).toBe(1);
});

test('with no answer, sync backs off to five minutes, never gives up, and wakes for the network', async () => {
  await signedInPhone();
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  const immediates = watchImmediates();
  // SQLite answers outside the fake clock, which stands still until the app is idle.
  async function nextTimer() {
    await immediates.whenIdle();
    jest.advanceTimersToNextTimer();
    await immediates.whenIdle();
  }
  const tries = [];
  jest
    .spyOn(XMLHttpRequest.prototype, 'open')
    .mockImplementation(() => tries.push(Date.now()));
  const stop = createStore().start(() => {});

  while (tries.length < 12) {
    await nextTimer();
  }
  const waits = tries
    .slice(1)
    .map((time, place) => (time - tries[place]) / 1000);
  waits.forEach((wait, place) => {
    const longest = Math.min(300, 2 ** (place + 1));
    expect(wait).toBeGreaterThanOrEqual(0.75 * longest);
    expect(wait).toBeLessThan(longest + 1);
  });

  system.setOnline(true);
  system.online = false;
  while (tries.length < 13) {
    await nextTimer();
  }
  expect(tries[12] - tries[11]).toBeLessThan(60_000);
  stop();
});

describe('with a server', () => {
  const {onServer} = withServer();
  const count = type =>
    onServer(`SELECT id FROM records WHERE type = '${type}'`).length;

  test('Save draft sends the draft at once', async () => {
    await signUp();
    const {id} = JSON.parse(stored().password).account;
    const db = await openDatabase(id, openDriver);
    await edit(db, () => toEdits(aWorld({tester: {id}})));
    screen.unmount();
    await startTest();
    await sees('Computed result');
    await waitFor(() => expect(count('device')).toBe(1));
    typeReading('Check valve 1', '6.2');
    await tap('Save draft');
    await waitFor(() => expect(count('report')).toBe(1), {timeout: 10_000});
  });
});
