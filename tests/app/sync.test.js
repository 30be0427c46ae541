import {waitFor} from '@testing-library/react-native';
import {saveRecord} from 'services/records/edits';
import {createStore} from 'store/index';
import {selectSync} from 'store/sync/slice';
import {aCustomer} from '../support/samples';
import {system} from './phone/system';
import {signedInPhone} from './tester';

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
  // SQLite answers outside the fake clock, so it gets its turns after each timer.
  async function nextTimer() {
    jest.advanceTimersToNextTimer();
    for (let turn = 0; turn < 200; turn++) {
      await new Promise(setImmediate);
    }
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
