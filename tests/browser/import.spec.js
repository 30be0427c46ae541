import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {formatDay} from '../../domain/index.js';
import {makeCsv, deviceRows, makeSerial} from '../support/deviceList.js';
import {makeWorkbook} from '../support/workbook.js';
import {expect, test} from './fixtures.js';
import {today} from './tester.js';

const CASES = fileURLToPath(new URL('../domain/cases/import', import.meta.url));

test('1,500 devices are imported, and one is found by part of its serial and tested', async ({
  tester,
}) => {
  await tester.signUp();
  await tester.setUp();
  const rows = deviceRows(1500, today());
  await tester.tap('Import a spreadsheet');
  await tester.chooseFile(makeCsv(rows));
  await tester.sees(/^\S+" \(\d+ mm\)/);
  await tester.tap('Import 1,500 devices');
  await tester.sees('1,500 devices imported');

  const serial = makeSerial(rows.findLastIndex(row => row.includes('RPZ')) - 1);
  await tester.tap('New test');
  await tester.fill({Search: serial.slice(3)});
  await tester.open(serial);
  await tester.recordPass();
  await tester.sees(serial, {exact: true});

  await tester.page.goto(`${tester.url}/import`);
  await tester.chooseFile(makeWorkbook({Devices: rows}));
  await tester.sees('Devices already here');
  await tester.sees('1,500', {exact: true});
  await expect(
    tester.page.getByRole('button', {name: /^Import \d/}),
  ).toHaveCount(0);
});

test('a long list keeps only some rows on the page, and reads more as it scrolls', async ({
  tester,
  page,
}) => {
  await tester.signUp();
  await tester.tap('Import a spreadsheet');
  await tester.chooseFile(
    makeCsv([
      ['Customer', 'Serial', 'Type'],
      ...Array.from({length: 150}, (_, n) => [`Firm ${1000 + n}`, n, 'RP']),
    ]),
  );
  await tester.tap('Import 150 devices');
  await tester.tap('Customers');
  await tester.text('Firm 1000').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(tester.text('Firm 1149')).toBeVisible({timeout: 200});
  }).toPass({intervals: [50]});
  await expect(tester.text('Firm 1050')).toHaveCount(0);
});

test('known files show their answers on screen', async ({tester, page}) => {
  await tester.signUp();
  for (const name of [
    'hidden-sheet.xlsx',
    'merged-cells.xlsx',
    'town-form.csv',
    'two-years.csv',
    'type-words.csv',
    'typed-by-hand.csv',
    'untidy-cells.csv',
  ]) {
    const {
      devices,
      problemRows,
      warningRows = [],
    } = JSON.parse(
      readFileSync(`${CASES}/${name.replace(/\w+$/, 'expected.json')}`),
    );
    await page.goto(`${tester.url}/import`);
    await tester.chooseFile(`${CASES}/${name}`);
    await expect(
      tester.button(
        `Import ${devices.length} device${devices.length > 1 ? 's' : ''}`,
      ),
    ).toBeVisible();
    if (devices.length > 3) {
      await tester.tap('Show more');
    }
    await expect(tester.text(/^Row \d+$/)).toHaveText(
      [...problemRows, ...warningRows].map(row => `Row ${row}`),
    );
    for (const {serial, customer = '', address = '', nextDue} of devices) {
      const sample = tester.text(new RegExp(` · ${serial}$`)).locator('..');
      for (const text of [
        customer,
        address,
        nextDue ? formatDay(nextDue) : '',
      ]) {
        await expect(sample).toContainText(text);
      }
    }
  }
});

test('the tester answers what the file leaves open, imports again, and undoes both', async ({
  tester,
  page,
}) => {
  const file = Buffer.from(
    'Who,Serial,Type,Go back,Route\nAcme,1,RP,03/04/2030,West\nAcme,2,Unit 7X,,\n',
  );
  async function openFile() {
    await page.goto(`${tester.url}/import`);
    await tester.chooseFile(file);
    await tester.sees('Which column holds “Customer”?');
    await tester.choose('Customer', 'Who');
    await tester.sees('1 device will have no due date');
    await tester.sees('2 columns not used');
  }
  await tester.signUp();
  await openFile();
  await tester.sees('“Unit 7X”: not a known type');
  await page.getByRole('checkbox', {name: 'Route'}).click();
  await tester.tap('Import 1 device');
  await tester.sees('1 device imported');
  await tester.tap('Customers');
  await tester.open('Acme');
  await tester.open('Main site');
  await tester.open('RPZ · 1');
  await tester.sees('Route: West');

  await openFile();
  await tester.choose('Due dates are in', 'Go back');
  await tester.pick('Month first');
  await expect(tester.button('Fill in 1 record')).toBeVisible();
  await tester.choose('The type “Unit 7X”', 'Air gap');
  await tester.tap('Import 1 device');
  await tester.sees('1 device imported, 1 record filled in');

  await page.goto(`${tester.url}/import`);
  for (const filledRows of [1, 0]) {
    await expect(tester.text('Records filled in')).toHaveCount(filledRows);
    await tester.tap('Undo this import');
    await tester.tap('Undo import', tester.sheet);
    await tester.sees('Import undone, 1 device removed', {exact: true});
  }
  await expect(tester.text('Last import')).toHaveCount(0);
});
