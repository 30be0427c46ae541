import {
  configure,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {toLocalDay, plusMonths, TYPE_NAMES} from 'domain/index';
import * as databases from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import {writeSecret} from 'services/keychain';
import {edit, saveRecord} from 'services/storage/edits';
import {syncStateStatements} from 'services/storage/syncState';
import App from '../../src/app';
import {aWorld, toEdits} from '../support/samples';
import {hasToolbar} from './phone/keyboard';

configure({asyncUtilTimeout: 20_000});

const ACCOUNT = {
  id: '7b0e6d0a-3f5c-4a57-9a4e-0c1d2e3f4a5b',
  email: 'tester@example.com',
  verified: true,
};

export const today = () => toLocalDay(new Date());
export const monthsAway = months => plusMonths(today(), months);

const openAccountDatabase = () =>
  databases.openDatabase(ACCOUNT.id, openDriver);

beforeEach(() => {
  jest.spyOn(databases, 'openDatabase');
});

/** The running app's own connection. Its screens hear of a write to this one, as they do of sync's. */
export const appDatabase = () =>
  databases.openDatabase.mock.results.at(-1).value;

/** A phone with no signal, a cached session and one of each record. */
export async function signedInPhone(fields = {}) {
  await writeSecret('session', {token: 'cached', account: ACCOUNT});
  const db = await openAccountDatabase();
  const world = aWorld({
    ...fields,
    gauge: {lastCalibrated: monthsAway(-2), ...fields.gauge},
    tester: {id: ACCOUNT.id, ...fields.tester},
  });
  await edit(db, () => toEdits(world));
  await db.batch(syncStateStatements({types: TYPE_NAMES}));
  return {db, world};
}

export const launch = () => render(<App />);

export function relaunch() {
  screen.unmount();
  launch();
}

/** The strings outside any Text. A browser draws them, and a phone cannot. */
const strayText = nodes =>
  nodes.flatMap(node => {
    if (typeof node === 'string') {
      return [node];
    }
    return node.type === 'Text' ? [] : strayText(node.children ?? []);
  });

export async function sees(text) {
  const [found] = await screen.findAllByText(text);
  expect(strayText([screen.toJSON()].flat())).toEqual([]);
  return found;
}

export async function tap(name, {role = 'button', within: area = screen} = {}) {
  const controls = await area.findAllByRole(role, {name});
  fireEvent.press(controls[controls.length - 1]);
}

export async function type(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs[inputs.length - 1], text);
}

export const PASSING = {
  'Check valve 1': '6.0',
  'Relief valve': '2.5',
  'Check valve 2': '1.4',
};

export const card = valve => within(screen.getByLabelText(`${valve} reading`));

export const reading = valve => card(valve).getByLabelText(/\((psi|kPa)\)$/);

export function typeReading(valve, text) {
  // The form has its own Next, and needs the room.
  expect(hasToolbar(reading(valve))).toBe(false);
  fireEvent.changeText(reading(valve), text);
}

/** A relief valve's or air inlet's marks are in a sheet. */
export async function mark(valve, name = 'Closed tight') {
  if (/relief|inlet/i.test(valve)) {
    await tap(/ mark/, {within: card(valve)});
  }
  await tap(name, {role: 'radio', within: card(valve)});
}

/** Types readings by valve, and marks each closed tight. */
export async function enterReadings(readings = PASSING) {
  for (const [valve, text] of Object.entries(readings)) {
    await screen.findByLabelText(`${valve} reading`);
    typeReading(valve, text);
    await mark(valve);
  }
}

/** Sets today, confirms the certification date and enters the readings. */
export async function fillIn(readings) {
  await tap(/^Set today and confirm/);
  await enterReadings(readings);
}

/** Launches the app, and goes from Home to the test form. */
export async function startTest(serial = /A4471/) {
  launch();
  await tap('New test');
  await tap(serial);
}

/** The test form on a new phone, which has the reports that `makeReports(world)` gives. */
export async function openForm(fields, makeReports = () => []) {
  const phone = await signedInPhone(fields);
  for (const report of makeReports(phone.world)) {
    await saveRecord(phone.db, 'report', report);
  }
  await startTest();
  await sees(
    fields?.tester?.unit === null ? 'Pressure unit' : 'Computed result',
  );
  return phone;
}
