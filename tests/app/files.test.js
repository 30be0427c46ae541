import {screen, waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {pickFile, saveFile} from 'services/files';
import {deviceRows} from '../support/deviceList';
import {makeWorkbook} from '../support/workbook';
import {files} from './phone/files';
import {storage} from './phone/storage';
import {launch, sees, signedInPhone, tap, today} from './tester';

async function pick(bytes) {
  files.toPick = bytes;
  await signedInPhone();
  launch();
  await tap('Settings');
  await tap('Import devices');
  await tap('Choose a file');
}

test('a large workbook imports with no Buffer, DOMParser or worker, and exports again', async () => {
  await pick(makeWorkbook({Devices: deviceRows(1500, today())}));
  await tap('Import 1,500 devices');
  await sees('1,500 devices imported');
  await tap('Settings');
  await tap('Export devices');
  await waitFor(() =>
    expect(files.saved?.fileName).toBe(`backflow-devices-${today()}.csv`),
  );
  expect(files.saved.text.trim().split('\r\n')).toHaveLength(1502);
  expect(files.saved.text).toContain('Élan Laundry');
  expect([files.cache.size, files.folders.size]).toEqual([0, 1]);
});

test('a CSV file is read as UTF-8, and an open question is asked', async () => {
  await pick(
    strToU8('\uFEFFCustomer;Serial;Type;Due\nCafé Élan;1;RP;03/04/2030'),
  );
  await tap('Day first', {role: 'radio'});
  await sees('Due 3 Apr 2030');
  expect(screen.getByText('Café Élan')).toBeOnTheScreen();
});

test('a file that is not UTF-8 is refused with the way out', async () => {
  await pick(Uint8Array.of(0x43, 0xe9, 0x2c));
  expect(await sees(/not UTF-8 text. Save it as/)).toBeOnTheScreen();
});

const aFile = {name: 'No. #4 at 100%?.csv', type: 'text/csv', text: 'Élan'};

test('a file is saved under a name that has characters special to an address', async () => {
  await saveFile(aFile);
  expect(files.saved).toMatchObject({fileName: aFile.name, text: 'Élan'});
});

test('closing the dialog saves nothing, leaves nothing behind and is no failure', async () => {
  files.willCancel = true;
  await saveFile(aFile);
  expect([files.saved, files.cache.size]).toEqual([null, 0]);
});

test('with no room, saving and picking a file say that storage is full', async () => {
  storage.full = true;
  files.toPick = strToU8('Customer');
  const full = {code: 'storageFull'};
  await expect(saveFile(aFile)).rejects.toMatchObject(full);
  await expect((await pickFile()).read()).rejects.toMatchObject(full);
});
