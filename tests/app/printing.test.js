import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {saveRecord} from 'services/storage/edits';
import {readSignature} from 'services/records/settings/tester';
import {shareReports} from 'services/shareReports';
import {readPdfText} from '../support/pdf';
import {aReport} from '../support/samples';
import {files} from './phone/files';
import {storage} from './phone/storage';
import {touchView} from './phone/touches';
import {launch, sees, signedInPhone, tap} from './tester';

async function withReports(count, fields) {
  const {db, world} = await signedInPhone(fields);
  const reports = Array.from({length: count}, () => aReport(world));
  for (const report of reports) {
    await saveRecord(db, 'report', report);
  }
  return {db, reports};
}

async function openReport() {
  launch();
  await tap(/^Reports/);
  await tap(/2 Nov 2026/);
}

test('with no signal, Share hands the report’s PDF to the share sheet', async () => {
  await withReports(1, {site: {address: '#2 Phố Huế, 100%'}});
  await openReport();
  await tap('Share');
  await waitFor(() => expect(files.shared).not.toBeNull());
  const {
    options,
    all: [{fileName, bytes}],
  } = files.shared;
  expect(fileName).toBe('backflow-test_2-Phố-Huế-100_A4471_2026-11-02.pdf');
  expect(files.shared.offersPrint).toBe(true);
  expect(options.subject).toBe(
    'Backflow test report (Pass): #2 Phố Huế, 100%, A4471, 2 Nov 2026',
  );
  expect(readPdfText(bytes)).toMatch(/#2 Phố Huế, 100%.*Held at 6\.0 psid/);
});

test('a share that fails says so, and can be tried again', async () => {
  await withReports(1);
  await openReport();
  await screen.findByRole('button', {name: 'Share'});
  storage.full = true;
  await tap('Share');
  await sees('Not shared');
  storage.full = false;
  await tap('OK');
  await tap('Share');
  await waitFor(() => expect(files.shared).not.toBeNull());
});

test('many reports are shared together with their progress, and cleared away by the next share', async () => {
  const {db, reports} = await withReports(3);
  const ids = reports.map(it => it.id);
  const progress = [];
  await shareReports(db, ids, done => progress.push(done));
  expect(progress).toEqual([1, 2]);
  expect(files.shared.all.map(it => readPdfText(it.bytes))).toEqual(
    reports.map(it => expect.stringContaining(it.frozen.number)),
  );
  files.willCancel = true;
  await shareReports(db, [ids[0]]);
  expect(files.cache.size).toBe(1);
});

test('the pad keeps what a finger draws, at the pad’s own scale, and nothing of a resting thumb', async () => {
  const {db} = await signedInPhone();
  launch();
  await tap('Settings');
  await tap('Add signature');
  const pad = await screen.findByLabelText('Signature pad');
  const {down, move, up} = touchView(pad);
  const [finger, thumb] = [0, 1];
  fireEvent(pad, 'layout', {nativeEvent: {layout: {width: 300}}});
  down(finger, 5, 5);
  up(finger);
  await tap('Clear');
  down(finger, 20, 100);
  down(thumb, 290, 110);
  move(finger, 80, 30);
  move(finger, 350, 60);
  up(finger);
  move(thumb, 280, 105);
  down(finger, 50, 10);
  await tap('Save');
  await sees(/Completing a test signs its report/);
  expect((await readSignature(db)).path).toBe(
    'M40 200L40 200L160 60L600 120M100 20L100 20',
  );
});
