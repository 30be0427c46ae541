import {fireEvent, screen} from '@testing-library/react-native';
import omit from 'lodash/omit';
import {moveDevice} from 'services/records/entry/moves';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {aReport, aWorld, toEdits} from '../support/samples';
import {appDatabase, launch, sees, signedInPhone, tap} from './tester';

test('To file lists an authority with a deadline before one with none, whose report is older', async () => {
  const {db, world} = await signedInPhone();
  const other = aWorld({
    tester: world.tester,
    authority: {name: 'Ashby Water', filingDays: 5},
  });
  await edit(db, () => toEdits(other));
  await saveRecord(db, 'report', aReport(world, {testDate: '2026-11-02'}));
  await saveRecord(db, 'report', aReport(other, {testDate: '2026-12-02'}));
  launch();
  await tap('To file: 2');
  await sees('Ashby Water');
  expect(screen.getAllByText(/ Water$/).map(it => it.props.children)).toEqual([
    'Ashby Water',
    'Eastport Water',
  ]);
});

test('a report of 0.1.0, which may have been filed on paper, is not called “Not filed”', async () => {
  const {db, world} = await signedInPhone();
  const report = aReport(world);
  await saveRecord(db, 'report', omit(report, 'frozen.rulesVersion'));
  launch();
  await tap('Reports');
  await sees('Not sent to customer');
  expect(screen.queryByText('Not filed')).toBeNull();
});

test('Reports leaves out a report whose device has not arrived yet', async () => {
  const {db, world} = await signedInPhone();
  const other = aWorld({tester: world.tester, device: {serial: 'B2'}});
  await edit(db, () => toEdits(other));
  await saveRecord(db, 'report', aReport(world));
  await saveRecord(db, 'report', aReport(other));
  await db.batch([['DELETE FROM devices WHERE id = ?', [other.device.id]]]);
  launch();
  await tap('Reports');
  await sees('RPZ · A4471');
  expect(screen.queryByText('RPZ · B2')).toBeNull();
});

test('Mark filed leaves out a report that arrives after the choice', async () => {
  const {db, world} = await signedInPhone();
  const chosen = aReport(world);
  await saveRecord(db, 'report', chosen);
  launch();
  await tap('To file: 1');
  await tap(/Eastport Water/);
  fireEvent.press(await screen.findByRole('checkbox'));
  await sees('Choose none');
  await saveRecord(await appDatabase(), 'report', aReport(world));
  await sees('Choose all');
  await tap('Mark filed');
  await sees('Mark 1 report filed');
  fireEvent.press(screen.getAllByRole('button', {name: 'Mark filed'}).pop());
  await sees('0 chosen');
  expect((await readRecords(db, 'filing')).map(it => it.id)).toEqual([
    chosen.id,
  ]);
});

test('a report’s row says what it printed, after a move and a change of type', async () => {
  const {db, world} = await signedInPhone();
  const other = aWorld({
    tester: world.tester,
    customer: {name: 'Quay Holdings'},
    site: {address: '9 Mill Ln'},
  });
  await edit(db, () => toEdits(other));
  await saveRecord(db, 'report', aReport(world));
  await moveDevice(db, world.device.id, other.site.id);
  await updateRecord(db, 'device', world.device.id, {type: 'DC'});
  launch();
  await tap('Reports');
  await sees('RPZ · A4471');
  await sees(world.customer.name);
  expect(screen.getByText(/^14 Dock/)).toBeTruthy();
  expect(screen.queryByText(/Quay Holdings|Mill Ln|DC/)).toBeNull();
});
